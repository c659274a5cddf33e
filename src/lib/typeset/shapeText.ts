import { GlyphTable, type Glyph } from './glyphs';
import type { Language } from '../../types/project';
import type { BookText } from '../../types/text';
import { findFirstIndex, sumBy } from '../math';
import { isWordSpaced } from '../text/wordSpacing';

/** A range of indices into `ShapedText.glyphs`; `end` is exclusive. */
export interface CellRange {
  readonly start: number;
  readonly end: number;
}

interface ShapedReading {
  readonly glyphs: readonly Glyph[];
  /** In ems of the reading's own size. */
  readonly advance: number;
}

export interface RubyGroup extends CellRange {
  readonly reading: ShapedReading;
}

/** A book as one sequence of cells, one per grapheme. It does not depend on size or direction. */
export interface ShapedText {
  readonly glyphs: readonly Glyph[];
  /** One per source line; the first is the title. */
  readonly paragraphs: readonly (CellRange & { readonly paragraphIndex: number | null })[];
  /** By phrase index. */
  readonly phrases: readonly CellRange[];
  /** In text order. */
  readonly rubyGroups: readonly RubyGroup[];
  readonly isWordSpaced: boolean;
}

export function shapeText(text: BookText, language: Language): ShapedText {
  const bodyTable = new GlyphTable(language, false);
  const titleTable = new GlyphTable(language, true);
  const glyphs: Glyph[] = [];
  const phrases: CellRange[] = [];
  const rubyGroups: RubyGroup[] = [];
  const readings = new Map<string, ShapedReading>();

  function addReading(source: string): ShapedReading {
    const readingGlyphs = bodyTable.appendGlyphs(source, []);
    const reading = {
      glyphs: readingGlyphs,
      advance: sumBy(readingGlyphs, (glyph) => glyph.advance),
    };
    readings.set(source, reading);
    return reading;
  }

  const paragraphs = text.lines.map(({ paragraphIndex, segments }) => {
    const table = paragraphIndex === 0 ? titleTable : bodyTable;
    const paragraphStart = glyphs.length;
    for (const segment of segments) {
      const segmentStart = glyphs.length;
      for (const run of segment.runs) {
        const start = glyphs.length;
        const end = table.appendGlyphs(run.text, glyphs).length;
        if (run.reading === null) continue;
        const reading = readings.get(run.reading) ?? addReading(run.reading);
        rubyGroups.push({ start, end, reading });
      }
      if (segment.phraseIndex !== null) phrases.push({ start: segmentStart, end: glyphs.length });
    }
    return { start: paragraphStart, end: glyphs.length, paragraphIndex };
  });
  return { glyphs, paragraphs, phrases, rubyGroups, isWordSpaced: isWordSpaced(text) };
}

/** The ruby group that contains `cell`, if any. */
export function findRubyGroup({ rubyGroups }: ShapedText, cell: number): RubyGroup | undefined {
  const group = rubyGroups.at(
    findFirstIndex(0, rubyGroups.length, (index) => rubyGroups[index].end > cell),
  );
  return group && group.start <= cell ? group : undefined;
}
