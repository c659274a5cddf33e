// Word processors paste a soft line break as U+000B and a page break as U+000C.
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const NO_BREAK_SPACES = /[\u00A0\u2007\u202F]/g;
// Includes every character that XML forbids. U+200D stays because it joins emoji.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0E-\x1F\x7F-\x9F\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFC\uFFFE\uFFFF]/g;
// Without the u flag, which Babel rewrites for Hermes into a pattern that also takes the neighbour.
const UNPAIRED_SURROGATES =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;
// NFC on the whole text would also replace the compatibility kanji used in personal names.
const DECOMPOSED_LETTERS = /[A-Za-z\u3041-\u3096\u309D\u30A1-\u30FD][\u0300-\u036F\u3099\u309A]+/g;

/** Removes the invisible differences between pasted text and typed text. Idempotent. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(NO_BREAK_SPACES, ' ')
    .replace(UNPAIRED_SURROGATES, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DECOMPOSED_LETTERS, (letter) => letter.normalize('NFC'));
}

/** Normalises a title, name or description. */
export function normalizeSingleLine(text: string): string {
  return normalizeText(text).replace(/\n+/g, ' ').trim();
}
