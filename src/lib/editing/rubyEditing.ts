import { replaceRange, type TextEdit } from './textEdit';
import { CodedError } from '../errors';
import { formatRuby, mapMarkup, MARKUP_PATTERN, parseMarkup, type TextRange } from '../text/markup';
import { normalizeSingleLine } from '../text/normalizeText';

const RESERVED_CHARACTER = /[{}|\r\n\u2028\u2029]/;
const KANJI = /^[々\u3400-\u9FFF\uF900-\uFAFF]$/;
const LATIN_LETTER = /^[A-Za-z]$/;

/** The part of the body that the ruby sheet edits. `reading` is empty if it has no ruby yet. */
export interface RubyTarget extends TextRange {
  readonly base: string;
  readonly reading: string;
}

/** The selected text, grown to cover any ruby that the selection or the cursor touches. */
export function findRubyTarget(body: string, selection: TextRange): RubyTarget {
  let { start, end } = selection;
  let reading = '';
  for (const match of body.matchAll(MARKUP_PATTERN)) {
    const matchEnd = match.index + match[0].length;
    if (match.index > end) break;
    const isTouched =
      start === end
        ? match.index <= start && start <= matchEnd
        : match.index < end && start < matchEnd;
    if (!isTouched) continue;
    reading = start >= match.index && end <= matchEnd ? (match[2] ?? '') : '';
    start = Math.min(start, match.index);
    end = Math.max(end, matchEnd);
  }
  const source = body.slice(start, end);
  const base = parseMarkup(source.trim()).baseText;
  if (base === '') throw new CodedError('ruby_no_selection');
  if (RESERVED_CHARACTER.test(base)) throw new CodedError('ruby_invalid_selection');
  return {
    start: end - source.trimStart().length,
    end: start + source.trimEnd().length,
    base,
    reading,
  };
}

export function isValidReading(reading: string): boolean {
  return normalizeSingleLine(reading) !== '' && !RESERVED_CHARACTER.test(reading);
}

/** Sets the target's reading, or removes its ruby if `reading` is null. */
export function applyRuby(
  body: string,
  target: RubyTarget,
  reading: string | null,
  appliesToAll: boolean,
): TextEdit {
  const { base } = target;
  const replacement = reading === null ? base : formatRuby(base, normalizeSingleLine(reading));
  if (!appliesToAll) return replaceRange(body, target, replacement);

  const replaceAll = (source: string): string =>
    mapMarkup(
      source,
      (text) =>
        text.replaceAll(base, (_, offset: number) =>
          isWholeWord(text, offset, base) ? replacement : base,
        ),
      // The same characters with another reading are another word.
      (otherBase, otherReading) =>
        otherBase === base && otherReading === target.reading
          ? replacement
          : formatRuby(otherBase, otherReading),
    );
  const head = replaceAll(body.slice(0, target.start)) + replacement;
  return { body: head + replaceAll(body.slice(target.end)), cursorOffset: head.length };
}

/** A single kanji is read differently inside a compound: 生 is not the same word in 先生. */
function isWholeWord(text: string, offset: number, word: string): boolean {
  const neighbors = [text.charAt(offset - 1), text.charAt(offset + word.length)];
  if (KANJI.test(word)) return !neighbors.some((character) => KANJI.test(character));
  return (
    !LATIN_LETTER.test(word[0]) || !neighbors.some((character) => LATIN_LETTER.test(character))
  );
}
