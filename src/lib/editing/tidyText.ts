import { convertAozoraNotation, splitAozoraHeader } from './aozora';
import { unwrapProse } from './unwrapProse';
import type { ProjectContent } from '../../types/project';
import { normalizeText } from '../text/normalizeText';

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

/** Tidies the body. An Aozora file pasted into an untitled book also gives its title and author. */
export function tidyTextFields({ title, author, body }: TextFields): TextFields {
  const tidiedBody = tidyText(body);
  const header = title.trim() === '' && !author ? splitAozoraHeader(tidiedBody) : null;
  return header ?? { title, author, body: tidiedBody };
}
