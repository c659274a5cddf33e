import { parseMarkup } from './markup';
import type { Language, ProjectContent } from '../../types/project';

const JAPANESE_CHARACTERS = /[\u3001-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF01-\uFF20\uFF61-\uFF9F]/g;
const JAPANESE_RUN = new RegExp(`(${JAPANESE_CHARACTERS.source}+)`);
const LATIN_WORDS = /[A-Za-zＡ-Ｚａ-ｚ]+/g;
const SAMPLE_LENGTH = 5000;

export function containsJapanese(text: string): boolean {
  return text.search(JAPANESE_CHARACTERS) >= 0;
}

/** Alternating runs of Japanese and other text. */
export function splitByScript(text: string): string[] {
  return text.split(JAPANESE_RUN).filter((run) => run !== '');
}

/** Detects the language from the start of the text. One Latin word weighs as one Japanese character. */
export function detectLanguage(content: Pick<ProjectContent, 'title' | 'body'>): Language {
  const source = `${content.title}\n${content.body.slice(0, SAMPLE_LENGTH)}`;
  // Kana readings over English words must not make the book Japanese.
  const { baseText } = parseMarkup(source);
  const japaneseCount = baseText.match(JAPANESE_CHARACTERS)?.length ?? 0;
  const latinWordCount = baseText.match(LATIN_WORDS)?.length ?? 0;
  return latinWordCount > japaneseCount ? 'en' : 'ja';
}

export function getBookLanguage(
  content: Pick<ProjectContent, 'title' | 'body' | 'language'>,
): Language {
  return content.language ?? detectLanguage(content);
}
