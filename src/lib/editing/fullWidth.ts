import { formatRuby, mapMarkup, MARKUP_PATTERN } from '../text/markup';

// Braces and the bar are left out, so that malformed ruby can still be found and repaired.
const HALF_WIDTH_ASCII = /[!-z~]/g;
const HALF_WIDTH_KANA = /[\uFF61-\uFF9F][ﾞﾟ]?/g;
const HALF_WIDTH_CHARACTERS = new RegExp(
  `${HALF_WIDTH_ASCII.source}|${HALF_WIDTH_KANA.source}`,
  'g',
);
const FULL_WIDTH_OFFSET = 0xfee0;

/** The distinct characters that vertical writing would turn on their side. */
export function listHalfWidthCharacters(source: string): string[] {
  return [...new Set(source.replace(MARKUP_PATTERN, '$1$2').match(HALF_WIDTH_CHARACTERS))];
}

export function convertToFullWidth(source: string): string {
  return mapMarkup(source, widenText, (base, reading) =>
    formatRuby(widenText(base), widenText(reading)),
  );
}

function widenText(text: string): string {
  return text
    .replace(HALF_WIDTH_ASCII, (character) =>
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
    )
    .replace(HALF_WIDTH_KANA, (kana) =>
      kana.normalize('NFKC').replace('\u3099', '゛').replace('\u309A', '゜'),
    )
    .replaceAll(' ', '\u3000');
}
