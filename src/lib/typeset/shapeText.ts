import { GlyphTable, type Glyph } from './glyphs';
import type { Language } from '../../types/project';
import type { BookText } from '../../types/text';
import { isWordSpaced } from '../text/wordSpacing';

/** A range of indices into `ShapedText.glyphs`; `end` is exclusive. */
export interface CellRange {
  readonly start: number;
  readonly end: number;
}

export interface RubyGroup extends CellRange {
  readonly reading: readonly Glyph[];
}

/** A book as one sequence of cells, one per grapheme. It does not depend on size or direction. */
export interface ShapedText {
  readonly glyphs: readonly Glyph[];
  /** One per source line; the first is the title. */
  readonly paragraphs: readonly (CellRange & { readonly paragraphIndex: number | null })[];
  /** By phrase index. */
  readonly phrases: readonly CellRange[];
  /** By the index of each cell that has ruby. */
  readonly rubyGroups: ReadonlyMap<number, RubyGroup>;
  readonly isWordSpaced: boolean;
}

export function shapeText(text: BookText, language: Language): ShapedText {
  const bodyTable = new GlyphTable(language, false);
  const titleTable = new GlyphTable(language, true);
  const glyphs: Glyph[] = [];
  const phrases: CellRange[] = [];
  const rubyGroups = new Map<number, RubyGroup>();

  const paragraphs = text.lines.map(({ paragraphIndex, segments }) => {
    const table = paragraphIndex === 0 ? titleTable : bodyTable;
    const paragraphStart = glyphs.length;
    for (const segment of segments) {
      const segmentStart = glyphs.length;
      for (const run of segment.runs) {
        const start = glyphs.length;
        const end = table.appendGlyphs(run.text, glyphs).length;
        if (run.reading === null) continue;
        const group = { start, end, reading: bodyTable.appendGlyphs(run.reading, []) };
        for (let cell = start; cell < end; cell++) rubyGroups.set(cell, group);
      }
      if (segment.phraseIndex !== null) phrases.push({ start: segmentStart, end: glyphs.length });
    }
    return { start: paragraphStart, end: glyphs.length, paragraphIndex };
  });
  return { glyphs, paragraphs, phrases, rubyGroups, isWordSpaced: isWordSpaced(text) };
}
