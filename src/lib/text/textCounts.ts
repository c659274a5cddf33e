import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Phrase } from '../../types/text';

const UNSPOKEN_CHARACTERS = /[^\p{L}\p{N}\p{M}]+/gu;
// A small vowel or ゃゅょ forms one mora with the kana before it; っ, ん and ー are morae themselves.
const MORAE = /(?![ぁぃぅぇぉゃゅょゎァィゥェォャュョヮ])[ぁ-ゖゝゞァ-ヺー-ヾ]/g;
const NOT_KANA = /[^ぁ-ゖゝゞァ-ヺー-ヾ]/;
const KANJI_AND_DIGITS = /[々\u3400-\u9FFF\uF900-\uFAFF\d]/g;
const WORDS = /[\p{L}\p{N}\p{M}]+(?:(?:['’.-]|[,:](?=\d))[\p{L}\p{N}\p{M}]+)*/gu;

// A brisk adult reading.
const MS_PER_MORA = 125;
const MORAE_PER_KANJI = 1.7;
const MS_PER_LATIN_LETTER = 65;

/** Letters and digits, without punctuation, symbols or spaces. */
export function countCharacters(text: string): number {
  return countGraphemes(text.replace(UNSPOKEN_CHARACTERS, ''));
}

export function countWords(text: string): number {
  return text.match(WORDS)?.length ?? 0;
}

/** Null if the phrase has a kanji, digit or Latin letter without a kana reading. */
export function countMorae(phrase: Pick<Phrase, 'runs'>): number | null {
  const pronunciation = getPronunciation(phrase);
  return NOT_KANA.test(pronunciation) ? null : (pronunciation.match(MORAE)?.length ?? 0);
}

export function estimateSpeechMs(phrase: Pick<Phrase, 'runs'>): number {
  const pronunciation = getPronunciation(phrase);
  const countMatches = (pattern: RegExp): number =>
    pronunciation.length - pronunciation.replace(pattern, '').length;
  const moraCount = countMatches(MORAE) + MORAE_PER_KANJI * countMatches(KANJI_AND_DIGITS);
  return moraCount * MS_PER_MORA + countMatches(/[A-Za-z]/g) * MS_PER_LATIN_LETTER;
}

function getPronunciation(phrase: Pick<Phrase, 'runs'>): string {
  const text = phrase.runs.map((run) => run.reading ?? run.text).join('');
  return text.normalize('NFKC').replace(UNSPOKEN_CHARACTERS, '');
}
