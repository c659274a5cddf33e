import type { Direction, Language, MediaItem, Project } from '../../types/project';
import type { BookText } from '../../types/text';
import type { Mp3File } from '../audio/mp3';
import { sumBy } from '../math';
import { getExtension } from '../paths';
import { getBookLanguage } from '../text/language';
import { normalizeSingleLine } from '../text/normalizeText';
import { getPlainTitle } from '../text/parseBookText';

export const GENERATOR_NAME = 'Koeori';
export const STYLESHEET_NAME = 'style.css';

// Some players refuse a book without an author. These follow the book's language, not the app's.
const UNKNOWN_AUTHORS: Record<Language, string> = { ja: '作者不明', en: 'Unknown author' };

/** What the DAISY and EPUB writers both read. */
export interface BookModel {
  /** Stays the same across rebuilds, since players tell books apart by it. */
  readonly identifier: string;
  /** Without ruby. */
  readonly title: string;
  readonly author: string;
  readonly publisher: string;
  readonly language: Language;
  readonly direction: Direction;
  readonly builtAt: Date;
  readonly text: BookText;
  readonly media: readonly MediaItem[];
  /** By phrase index. */
  readonly audio: readonly Mp3File[];
}

/** A file of a book: generated text, or a copy of a stored file. */
export type BookFile =
  | { readonly name: string; readonly text: string }
  | { readonly name: string; readonly sourcePath: string };

export interface BookAsset {
  readonly name: string;
  readonly sourcePath: string;
  readonly mimeType: string;
}

export function createBookModel(
  { project, text, media }: { project: Project } & Pick<BookModel, 'text' | 'media'>,
  { audio, publisher, builtAt }: Pick<BookModel, 'audio' | 'publisher' | 'builtAt'>,
): BookModel {
  const language = getBookLanguage(project);
  return {
    identifier: `urn:uuid:${project.id}`,
    title: text.phrases[0].text,
    author: getPlainTitle(project.author ?? '') || UNKNOWN_AUTHORS[language],
    publisher: normalizeSingleLine(publisher) || GENERATOR_NAME,
    language,
    direction: project.direction,
    builtAt,
    text,
    media,
    audio,
  };
}

// Names and IDs are fixed ASCII, because players lose files named after titles or picked media.

export function getPhraseId(phraseIndex: number): string {
  return `p${String(phraseIndex).padStart(5, '0')}`;
}

export function getAudioName(phraseIndex: number): string {
  return `${getPhraseId(phraseIndex)}.mp3`;
}

export function getMediaName(item: MediaItem): string {
  return `media${item.order + 1}${getExtension(item.localPath)}`;
}

export function getPosterName(item: MediaItem): string {
  return `poster${item.order + 1}.jpg`;
}

export function listBookAssets(book: BookModel): BookAsset[] {
  const assets = book.audio.map(({ path }, index) => ({
    name: getAudioName(index),
    sourcePath: path,
    mimeType: 'audio/mpeg',
  }));
  for (const item of book.media) {
    assets.push({ name: getMediaName(item), sourcePath: item.localPath, mimeType: item.mimeType });
    if (item.posterPath)
      assets.push({
        name: getPosterName(item),
        sourcePath: item.posterPath,
        mimeType: 'image/jpeg',
      });
  }
  return assets;
}

export function getTotalDurationMs(book: BookModel): number {
  return sumBy(book.audio, (clip) => clip.durationMs);
}
