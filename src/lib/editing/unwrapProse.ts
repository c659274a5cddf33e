import { getPercentile } from '../math';
import { containsJapanese } from '../text/language';
import { isSentencePeriod } from '../text/sentencePeriod';

// A line break is a hard wrap if the next word would not have fitted on the line. Verse gives
// itself away by short lines, by indents, or by a capital at the start of every line.

const MIN_WRAP_WIDTH = 50;
const MAX_WRAP_WIDTH = 130;
// Text copied from a proportional font wraps at a character count that varies.
const FULL_LINE_RATIO = 0.85;
const LOWERCASE_START = /^["'“‘(_]*[a-z]/;
// The second line of a long numbered item, which hangs under its text.
const HANGING_INDENT = /^(\d{1,2}[.)]\s.{45,130}\n)[ \t]+(?=[a-z](?![.)]))/gm;
// Neither an indent nor a bullet nor a list number.
const PROSE_START = /^(?!(?:[A-Za-z]|\d{1,2})[.)]\s)["'“‘(_$]*[A-Za-z\d]/;

/** Joins the lines of hard-wrapped English prose. */
export function unwrapProse(source: string): string {
  const text = source.replace(HANGING_INDENT, (_, firstLine: string) => `${firstLine.trimEnd()} `);
  const wrapWidth = estimateWrapWidth(text.split('\n'));
  if (wrapWidth < MIN_WRAP_WIDTH || wrapWidth > MAX_WRAP_WIDTH) return text;
  // The separators are captured, and pass through unchanged because none of their lines is full.
  return text
    .split(/(\n\s*\n)/)
    .map((block) => unwrapBlock(block.split('\n'), wrapWidth))
    .join('');
}

/** The width of the lines that break in mid-sentence; 0 if there are none. */
function estimateWrapWidth(lines: readonly string[]): number {
  const brokenLines = lines.filter(
    (line, index) =>
      LOWERCASE_START.test(lines[index + 1] ?? '') && line !== '' && !containsJapanese(line),
  );
  return getPercentile(
    brokenLines.map((line) => line.trimEnd().length),
    0.9,
  );
}

function unwrapBlock(lines: readonly string[], wrapWidth: number): string {
  const hasLowercaseStart = lines.some((line) => LOWERCASE_START.test(line));
  const parts = lines.slice(0, -1).map((untrimmedLine, index) => {
    const line = untrimmedLine.trimEnd();
    const nextLine = lines[index + 1];
    const isFull = line.length + 1 + nextLine.split(' ', 1)[0].length > wrapWidth * FULL_LINE_RATIO;
    const isProse = hasLowercaseStart || endsWithAbbreviation(line, nextLine);
    const isWrapped =
      isFull &&
      isProse &&
      line.length <= MAX_WRAP_WIDTH &&
      PROSE_START.test(nextLine) &&
      !containsJapanese(line + nextLine);
    if (!isWrapped) return `${untrimmedLine}\n`;
    return /\S-$/.test(line) ? line : `${line} `;
  });
  return parts.join('') + lines[lines.length - 1];
}

function endsWithAbbreviation(line: string, nextLine: string): boolean {
  return (
    line.endsWith('.') && !isSentencePeriod(`${line} ${nextLine}`, line.length - 1, line.length)
  );
}
