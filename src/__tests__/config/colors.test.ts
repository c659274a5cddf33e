import { DARK_PALETTE, LIGHT_PALETTE, PAPERS, TONE_TOKENS } from '../../config/colors';

// https://www.w3.org/TR/WCAG22/#dfn-contrast-ratio
function computeContrast(...colors) {
  const [first, second] = colors.map((color) => {
    const [red, green, blue] = [1, 3, 5].map((start) => {
      const channel = parseInt(color.slice(start, start + 2), 16) / 255;
      return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(first / second, second / first);
}

const combineTokens = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...combineTokens(
    ['text', 'textSecondary', 'textTertiary', 'primary', 'danger'],
    ['page', 'header', 'card'],
  ),
  ...combineTokens(['onGradient'], ['gradientStart', 'gradientMiddle', 'gradientEnd']),
  ...Object.values(TONE_TOKENS).map(({ text, fill }) => [text, fill]),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onTint', 'thumb'],
  ['text', 'tint'],
  ['highlightText', 'highlight'],
];
const GRAPHIC_PAIRS = [
  ...combineTokens(['inputEdge', 'done', 'warningText'], ['page', 'card']),
  ['primary', 'border'],
  ['primary', 'track'],
  ['inputEdge', 'track'],
  ['highlightEdge', 'highlight'],
  ['highlight', 'gradientEnd'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('has AA contrast for %s text on %s', (foreground, background) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('has AA contrast for %s graphics on %s', (foreground, background) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(3);
  });
});

describe.each(Object.entries(PAPERS))('%s paper', (_name, { background, palette }) => {
  it.each(['text', 'done', 'danger', 'warningText', 'primary'])(
    'has AA contrast for %s',
    (token) => {
      expect(computeContrast(palette[token], background)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
