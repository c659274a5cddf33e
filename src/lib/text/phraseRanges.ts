import type { MarkupLine, TextRange } from './markup';
import { isSentencePeriod } from './sentencePeriod';
import type { SplitOptions } from '../../types/text';

// A phrase ends after a run of delimiters and the closing brackets and quotes that follow it.
// Nothing splits inside ruby, and a piece made only of punctuation joins its neighbour.

const BOUNDARY_TOKENS = /[。、．，.!?！？｡､]+|["＂]/g;
const BOUNDARY_TOKENS_WITH_SPACES = /[。、．，.!?！？｡､]+|["＂]|\s+/g;
const CLOSING_PUNCTUATION = /[\p{Pe}\p{Pf},;:]/u;
const SPOKEN_CHARACTER = /[^\p{P}\p{Z}\p{Cc}\p{Cf}]/u;
const DIGIT = /[0-9０-９]/;

/** Returns the trimmed range of each phrase in one line's base text. */
export function findPhraseRanges(line: MarkupLine, options: SplitOptions): TextRange[] {
  const ranges: { start: number; end: number }[] = [];
  let leadingPunctuationStart: number | null = null;
  let pieceStart = 0;

  for (const pieceEnd of findBoundaries(line, options)) {
    const piece = line.baseText.slice(pieceStart, pieceEnd);
    const start = pieceEnd - piece.trimStart().length;
    const end = pieceStart + piece.trimEnd().length;
    pieceStart = pieceEnd;
    if (start >= end) continue;

    const previous = ranges.at(-1);
    const isSpoken = SPOKEN_CHARACTER.test(piece);
    if (previous && (!isSpoken || hasJoinMark(line, previous.end, start))) {
      previous.end = end;
    } else if (isSpoken) {
      ranges.push({ start: leadingPunctuationStart ?? start, end });
      leadingPunctuationStart = null;
    } else {
      leadingPunctuationStart ??= start;
    }
  }
  return ranges;
}

function hasJoinMark(line: MarkupLine, gapStart: number, gapEnd: number): boolean {
  for (let offset = gapStart; offset <= gapEnd; offset++) {
    if (line.joinOffsets.has(offset)) return true;
  }
  return false;
}

/** Returns the offsets at which a piece ends, ascending, with the end of the line last. */
function findBoundaries(line: MarkupLine, options: SplitOptions): number[] {
  const offsets = [
    ...findDelimiterBoundaries(line.baseText, options),
    ...line.splitOffsets,
    ...line.joinOffsets,
  ];
  offsets.sort((left, right) => left - right);

  const boundaries: number[] = [];
  let runIndex = 0;
  for (const offset of offsets) {
    while (runIndex < line.runs.length && line.runs[runIndex].end <= offset) runIndex++;
    const run = line.runs.at(runIndex);
    const isInsideRuby = run !== undefined && run.reading !== null && run.start < offset;
    if (!isInsideRuby) boundaries.push(offset);
  }
  boundaries.push(line.baseText.length);
  return boundaries;
}

function findDelimiterBoundaries(text: string, options: SplitOptions): number[] {
  const pattern = options.splitOnSpace ? BOUNDARY_TOKENS_WITH_SPACES : BOUNDARY_TOKENS;
  const boundaries: number[] = [];
  let isQuoteOpen = false;

  for (const match of text.matchAll(pattern)) {
    const token = match[0];
    const end = match.index + token.length;
    if (isDoubleQuote(token)) {
      isQuoteOpen = !isQuoteOpen;
    } else if (token.trim() === '') {
      boundaries.push(end);
    } else if (isPhraseDelimiter(text, match.index, end, options)) {
      boundaries.push(skipClosingPunctuation(text, end, isQuoteOpen));
    }
  }
  return boundaries;
}

function isPhraseDelimiter(
  text: string,
  start: number,
  end: number,
  options: SplitOptions,
): boolean {
  const delimiter = text.slice(start, end);
  if (delimiter === '，')
    return !(DIGIT.test(text.charAt(start - 1)) && DIGIT.test(text.charAt(end)));
  if (options.splitOnPeriod || /[^.．]/.test(delimiter)) return true;
  return isSentencePeriod(text, start, end);
}

function skipClosingPunctuation(text: string, start: number, isQuoteOpen: boolean): number {
  let expectsClosingQuote = isQuoteOpen;
  let offset = start;
  for (; offset < text.length; offset++) {
    const character = text[offset];
    if (isDoubleQuote(character) && expectsClosingQuote) {
      expectsClosingQuote = false;
    } else if (!isClosingCharacter(character, text.charAt(offset + 1))) {
      break;
    }
  }
  return offset;
}

/** A straight quote has no direction of its own: it opens when a word follows it directly. */
function isClosingCharacter(character: string, nextCharacter: string): boolean {
  if (isDoubleQuote(character)) return !SPOKEN_CHARACTER.test(nextCharacter);
  if (character === "'" || character === '＇') return !/[A-Za-z0-9Ａ-Ｚａ-ｚ]/.test(nextCharacter);
  return CLOSING_PUNCTUATION.test(character);
}

function isDoubleQuote(character: string): boolean {
  return character === '"' || character === '＂';
}
