import type { ReadingComfort } from '../../types/project';

const RUBY_SIZES = { shown: 0.5, hidden: 0, large: 0.65 };
const EXTRA_LEADINGS = { normal: 0, wide: 0.4, widest: 0.8 };
const LETTER_SPACINGS = { normal: 0, wide: 0.125, widest: 0.25 };
const RUBY_GAP = 0.05;
/** Room after the base text for descenders and the phrase's dot. */
const MARKER_BAND = 0.45;

/**
 * A line's cross-section in ems, measured from its ruby side: the top of a row, the right of a
 * column. Every line has the same one, so ruby never changes the pitch.
 */
export interface LineMetrics {
  readonly pitch: number;
  /** 0 when ruby is hidden. */
  readonly rubySize: number;
  readonly rubyStart: number;
  /** The base text takes one em from here. */
  readonly baseStart: number;
  readonly letterSpacing: number;
}

export function getLineMetrics({
  lineSpacing,
  letterSpacing,
  rubyDisplay,
}: Pick<ReadingComfort, 'lineSpacing' | 'letterSpacing' | 'rubyDisplay'>): LineMetrics {
  const rubySize = RUBY_SIZES[rubyDisplay];
  const halfLeading = EXTRA_LEADINGS[lineSpacing] / 2;
  const baseStart = halfLeading + Math.max(rubySize, RUBY_SIZES.shown) + 2 * RUBY_GAP;
  return {
    pitch: baseStart + 1 + MARKER_BAND + halfLeading,
    rubySize,
    rubyStart: baseStart - RUBY_GAP - rubySize,
    baseStart,
    letterSpacing: LETTER_SPACINGS[letterSpacing],
  };
}
