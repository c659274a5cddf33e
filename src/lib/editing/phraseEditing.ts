import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Phrase } from '../../types/text';
import { containsJapanese } from '../text/language';
import { JOIN_MARK, parseMarkup, SPLIT_MARK } from '../text/markup';
import { normalizeText } from '../text/normalizeText';

// A phrase's source range refers to the normalised body, so each edit normalises the body first.

const WORD_CHARACTER = /[A-Za-zÀ-ɏ\d'’.-]/;
const OPENING_PUNCTUATION = /[\p{Ps}\p{Pi}]/u;
const UNSPOKEN_TEXT = /^[\p{P}\s]*$/u;

/** A character, Latin word or ruby group, with its punctuation. A split can go before any but the first. */
export interface PhraseToken {
  text: string;
  readonly sourceOffset: number;
}

export function listPhraseTokens(body: string, phrase: Phrase, maxCount: number): PhraseToken[] {
  const line = parseMarkup(normalizeText(body).slice(phrase.sourceStart, phrase.sourceEnd));
  const tokens: PhraseToken[] = [];
  for (const run of line.runs) {
    const runText = line.baseText.slice(run.start, run.end);
    let sourceOffset = phrase.sourceStart + run.sourceStart;
    for (const text of run.reading === null ? splitGraphemes(runText) : [runText]) {
      const token = tokens.at(-1);
      if (token && continuesToken(token.text, text)) token.text += text;
      else if (tokens.length === maxCount) return tokens;
      else tokens.push({ text, sourceOffset });
      sourceOffset += text.length;
    }
  }
  return tokens;
}

export function splitPhraseAt(body: string, sourceOffset: number): string {
  const source = normalizeText(body);
  const head = source.slice(0, sourceOffset);
  const trimmedHead = head.trimEnd();
  const unjoinedHead = trimmedHead.endsWith(JOIN_MARK)
    ? trimmedHead.slice(0, -JOIN_MARK.length) + head.slice(trimmedHead.length)
    : head;
  return unjoinedHead + SPLIT_MARK + source.slice(sourceOffset);
}

/** A phrase cannot span paragraphs, so joining across a line break removes the break. */
export function joinPhrases(body: string, phrase: Phrase, nextPhrase: Phrase): string {
  const source = normalizeText(body);
  const gap = source
    .slice(phrase.sourceEnd, nextPhrase.sourceStart)
    .replaceAll(SPLIT_MARK, '')
    .replaceAll(JOIN_MARK, '');
  const lineSeparator = containsJapanese(phrase.text) ? '' : ' ';
  const joinedGap = gap.includes('\n') ? gap.replace(/\s+/g, lineSeparator) : gap;
  // The mark follows any punctuation in the gap, which becomes part of the first phrase.
  const punctuation = joinedGap.trimEnd();
  return (
    source.slice(0, phrase.sourceEnd) +
    punctuation +
    JOIN_MARK +
    joinedGap.slice(punctuation.length) +
    source.slice(nextPhrase.sourceStart)
  );
}

function continuesToken(token: string, text: string): boolean {
  if (UNSPOKEN_TEXT.test(token)) return true;
  const opensQuotation = OPENING_PUNCTUATION.test(text) || (/\s$/.test(token) && /["']/.test(text));
  if (UNSPOKEN_TEXT.test(text)) return !opensQuotation;
  return WORD_CHARACTER.test(token.slice(-1)) && WORD_CHARACTER.test(text[0]);
}
