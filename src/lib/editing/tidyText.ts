import { convertAozoraNotation, splitAozoraHeader } from './aozora';
import { unwrapProse } from './unwrapProse';
import type { ProjectContent } from '../../types/project';
import { normalizeText } from '../text/normalizeText';
import { getPlainTitle } from '../text/parseBookText';

// Our own markup, as a Japanese keyboard types it.
const FULL_WIDTH_RUBY = /｛([^｛｝｜{}|\n]+)｜([ぁ-ヺー]+)｝/g;

export type TextFields = Pick<ProjectContent, 'title' | 'author' | 'body'>;

/** Converts notation from elsewhere and joins hard-wrapped prose. It never generates ruby. */
export function tidyText(body: string): string {
  return unwrapProse(
    convertAozoraNotation(normalizeText(body).replace(FULL_WIDTH_RUBY, '{$1|$2}')),
  );
}

/** False if tidying would change only what the parser ignores anyway, such as CRLF. */
export function canTidyText(body: string): boolean {
  return tidyText(body) !== normalizeText(body);
}

/** Tidies the body. An Aozora file's header moves to the title and author, unless they differ. */
export function tidyTextFields({ title, author, body }: TextFields): TextFields {
  const tidiedBody = tidyText(body);
  const header = splitAozoraHeader(tidiedBody);
  const fitsFields = header && ['', getPlainTitle(header.title)].includes(getPlainTitle(title));
  if (!fitsFields) return { title, author, body: tidiedBody };
  return {
    title: title.trim() || header.title,
    author: author || header.author,
    body: header.body,
  };
}
