import type { BookModel } from './bookModel';
import { LIGHT_PALETTE } from '../../config/colors';
import { isWordSpaced } from '../text/wordSpacing';

/** EPUB players add this class to the phrase being narrated. */
export const ACTIVE_PHRASE_CLASS = 'active-phrase';

// `tb-rl` is for older Windows players. EPUB readers take the page direction from the root element.
const VERTICAL_RULES = `html, .vertical {
  writing-mode: tb-rl;
  -epub-writing-mode: vertical-rl;
  -webkit-writing-mode: vertical-rl;
  writing-mode: vertical-rl;
}
h1 { margin: 0 0 0 1em; }
.media { margin: 0 1em; }
img, video { max-width: 90vw; max-height: 100%; }
`;

const HORIZONTAL_RULES = `h1 { margin: 0 0 1em; }
.media { margin: 1em 0; }
img, video { max-width: 100%; max-height: 90vh; }
`;

/** Sizes are relative and the text has no colour, so that a player's own settings take effect. */
export function writeStylesheet({
  direction,
  text,
}: Pick<BookModel, 'direction' | 'text'>): string {
  return `@charset "utf-8";
body {
  font-family: "BIZ UDGothic", "UD Digi Kyokasho N-R", "Hiragino Sans", sans-serif;
  line-height: 2;
  -epub-line-break: strict;
  -webkit-line-break: strict;
  line-break: strict;
  word-break: ${isWordSpaced(text) ? 'keep-all' : 'normal'};
  word-wrap: break-word;
}
body:lang(en) { font-family: Lexend, Verdana, sans-serif; }
h1 { font-size: 1.25em; }
h1, p { white-space: pre-wrap; }
p { margin: 0; }
rt { font-size: 50%; line-height: 1; }
.media { text-align: center; page-break-inside: avoid; }
.${ACTIVE_PHRASE_CLASS} { background-color: ${LIGHT_PALETTE.highlight}; color: ${LIGHT_PALETTE.highlightText}; }
${direction === 'vertical' ? VERTICAL_RULES : HORIZONTAL_RULES}`;
}
