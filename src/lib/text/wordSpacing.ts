import type { BookText } from '../../types/text';

const SAMPLE_LENGTH = 3000;
const JAPANESE_LETTERS = /[ぁ-ヺー\u3400-\u9FFF]/g;
const SPACES_BETWEEN_JAPANESE_LETTERS = /[ぁ-ヺー\u3400-\u9FFF][ \u3000](?=[ぁ-ヺ\u3400-\u9FFF])/g;
const MAX_LETTERS_PER_SPACE = 15;

/** Whether this is Japanese for early readers, written with spaces between words (分かち書き). */
export function isWordSpaced(text: BookText): boolean {
  let sample = '';
  for (const line of text.lines) {
    for (const segment of line.segments) sample += segment.runs.map((run) => run.text).join('');
    sample = `${sample.slice(0, SAMPLE_LENGTH)}\n`;
    if (sample.length > SAMPLE_LENGTH) break;
  }
  const letterCount = sample.match(JAPANESE_LETTERS)?.length ?? 0;
  const spaceCount = sample.match(SPACES_BETWEEN_JAPANESE_LETTERS)?.length ?? 0;
  return spaceCount > 0 && letterCount / spaceCount <= MAX_LETTERS_PER_SPACE;
}
