import type { Glyph } from './glyphs';
import type { PageLayout } from './pageLayout';
import { findRubyGroup, type CellRange, type RubyGroup } from './shapeText';
import type { Direction } from '../../types/project';
import { findFirstIndex, sumBy } from '../math';

/** Glyphs that are drawn as one text view. Lengths are in ems. */
export interface GlyphRun {
  readonly layer: 'base' | 'ruby';
  readonly glyphs: Glyph[];
  /** Font size. */
  readonly size: number;
  /** Added to the advance of each glyph, half on either side. */
  readonly spacing: number;
  /** Relative to the start of the piece. */
  readonly inlineOffset: number;
  inlineSize: number;
}

/** The part of one phrase, or of the unspoken text between phrases, that lies on one line. */
export interface LinePiece {
  readonly phraseIndex: number | null;
  readonly isPhraseStart: boolean;
  readonly inlineOffset: number;
  readonly inlineSize: number;
  readonly runs: readonly GlyphRun[];
}

export function layOutLine(layout: PageLayout, line: CellRange): LinePiece[] {
  const { phrases } = layout.text;
  const pieces: LinePiece[] = [];
  let inlineOffset = 0;
  for (let start = line.start; start < line.end;) {
    const phraseIndex = findFirstIndex(0, phrases.length, (index) => phrases[index].end > start);
    const phrase = phrases.at(phraseIndex) ?? { start: Infinity, end: Infinity };
    const isSpoken = phrase.start <= start;
    const end = Math.min(line.end, isSpoken ? phrase.end : phrase.start);
    // Only hanging spaces can reach past the end of the line.
    const inlineSize = Math.min(
      measureCells(layout, start, end),
      Math.max(0, layout.lineLength - inlineOffset),
    );
    pieces.push({
      phraseIndex: isSpoken ? phraseIndex : null,
      isPhraseStart: phrase.start === start,
      inlineOffset,
      inlineSize,
      runs: layOutRuns(layout, { start, end }),
    });
    inlineOffset += inlineSize;
    start = end;
  }
  return pieces;
}

function layOutRuns(layout: PageLayout, piece: CellRange): GlyphRun[] {
  const baseRuns: GlyphRun[] = [];
  const rubyRuns: GlyphRun[] = [];
  let inlineOffset = 0;
  for (let cell = piece.start; cell < piece.end; cell++) {
    const glyph = layout.text.glyphs[cell];
    const group = layout.metrics.rubySize > 0 ? findRubyGroup(layout.text, cell) : undefined;
    if (group && cell === Math.max(group.start, piece.start)) {
      rubyRuns.push(
        ...layOutRuby(
          layout,
          group,
          { start: cell, end: Math.min(group.end, piece.end) },
          inlineOffset,
        ),
      );
    }
    appendGlyph(baseRuns, glyph, layout.direction, {
      layer: 'base',
      size: 1,
      spacing: layout.advances[cell] - glyph.advance,
      inlineOffset,
    });
    inlineOffset += layout.advances[cell];
  }
  return [...baseRuns, ...rubyRuns];
}

/** Sets a reading within its base's extent. A group longer than a line shares it out by cells. */
function layOutRuby(
  layout: PageLayout,
  group: RubyGroup,
  base: CellRange,
  baseOffset: number,
): GlyphRun[] {
  const { glyphs } = group.reading;
  const toReadingIndex = (cell: number): number =>
    Math.round(((cell - group.start) * glyphs.length) / (group.end - group.start));
  const reading = glyphs.slice(toReadingIndex(base.start), toReadingIndex(base.end));
  const baseLength = measureCells(layout, base.start, base.end);
  const readingAdvance = sumBy(reading, (glyph) => glyph.advance);
  const size = Math.min(layout.metrics.rubySize, baseLength / readingAdvance);
  const freeLength = baseLength - readingAdvance * size;
  const isSpread = base.end - base.start > 1 && reading.every((glyph) => glyph.font !== 'latin');
  const spacing = isSpread ? freeLength / reading.length : 0;

  const runs: GlyphRun[] = [];
  let inlineOffset = baseOffset + (isSpread ? 0 : freeLength / 2);
  for (const glyph of reading) {
    appendGlyph(runs, glyph, layout.direction, { layer: 'ruby', size, spacing, inlineOffset });
    inlineOffset += glyph.advance * size + spacing;
  }
  return runs;
}

/**
 * Extends the last run where the platform's own advances put the glyph in the right place, which
 * saves most of a page's views. Spaced glyphs stay apart: platforms differ in how they add spacing.
 */
function appendGlyph(
  runs: GlyphRun[],
  glyph: Glyph,
  direction: Direction,
  placement: Omit<GlyphRun, 'glyphs' | 'inlineSize'>,
): void {
  const inlineSize = glyph.advance * placement.size + placement.spacing;
  const run = runs.at(-1);
  const isUnspaced = run?.spacing === 0 && placement.spacing === 0;
  if (isUnspaced && canShareRun(run.glyphs[0], glyph, direction)) {
    run.glyphs.push(glyph);
    run.inlineSize += inlineSize;
  } else {
    runs.push({ ...placement, glyphs: [glyph], inlineSize });
  }
}

function canShareRun(first: Glyph, glyph: Glyph, direction: Direction): boolean {
  if (first.font !== glyph.font || first.isSpace || glyph.isSpace) return false;
  if (glyph.font === 'latin') return true;
  if (glyph.font === 'fallback') return false;
  // The Japanese font has no kerning or proportional forms, so full-width glyphs keep their pitch.
  return direction === 'horizontal'
    ? first.advance === 1 && glyph.advance === 1
    : first.verticalForm === 'upright' && glyph.verticalForm === 'upright';
}

function measureCells({ advances }: PageLayout, start: number, end: number): number {
  return advances.subarray(start, end).reduce((sum, advance) => sum + advance, 0);
}
