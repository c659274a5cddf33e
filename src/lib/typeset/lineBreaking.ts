import { findRubyGroup, type CellRange, type ShapedText } from './shapeText';

// After JLReq, section 3.1: https://www.w3.org/TR/jlreq/#characters_not_starting_a_line
const CANNOT_START_LINE =
  /^[\p{Pe}\p{Pf}、。，．！？・：；,.!?:;｡､･々ゝゞヽヾーｰ〜～゛゜ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶㇰ-ㇿｧ-ｯ‼⁇-⁉%％℃°]/u;
const CANNOT_END_LINE = /^[\p{Ps}\p{Pi}$¥£€＄￥]/u;
const WORD_CHARACTER = /^[!-~¡-\u1FFF‘’０-９Ａ-Ｚａ-ｚ]/;
const DIGIT = /^[0-9０-９]/;
const DIGIT_SEPARATOR = /^[．，：]/;
const INSEPARABLE_WHEN_DOUBLED = /^[…‥―—─]/;
const LETTER = /^\p{L}/u;
const PUNCTUATION = /^\p{P}/u;
const LENGTH_TOLERANCE = 1e-6;

/** A line breaks at the best-ranked position that fits, and at the last one among equals. */
enum BreakRank {
  Prohibited,
  InsideUnit,
  Allowed,
  Preferred,
}

/** Breaks one paragraph into lines of at most `lineLength` ems. Trailing spaces hang past the end. */
export function breakParagraph(
  text: ShapedText,
  advances: Float64Array,
  paragraph: CellRange,
  lineLength: number,
): CellRange[] {
  const lines: CellRange[] = [];
  let start = paragraph.start;
  do {
    let end = start;
    for (let length = 0; end < paragraph.end; end++) {
      length += advances[end];
      if (length > lineLength + LENGTH_TOLERANCE && end > start && !text.glyphs[end].isSpace) break;
    }
    if (end < paragraph.end) end = findBestBreak(text, start, end);
    lines.push({ start, end });
    start = end;
  } while (start < paragraph.end);
  return lines;
}

function findBestBreak(text: ShapedText, lineStart: number, overflowCell: number): number {
  const highestRank = text.isWordSpaced ? BreakRank.Preferred : BreakRank.Allowed;
  let indentEnd = lineStart;
  while (text.glyphs[indentEnd].isSpace) indentEnd++;

  let bestCell = overflowCell;
  let bestRank = BreakRank.Prohibited;
  for (let cell = overflowCell; cell > lineStart && bestRank < highestRank; cell--) {
    // An indent is not a word space: breaking after it would leave an empty line.
    const rank = Math.min(
      rankBreakBefore(text, cell),
      cell > indentEnd ? highestRank : BreakRank.Allowed,
    );
    if (rank > bestRank) {
      bestCell = cell;
      bestRank = rank;
    }
  }
  return bestCell;
}

function rankBreakBefore(text: ShapedText, cell: number): BreakRank {
  const before = text.glyphs[cell - 1];
  const after = text.glyphs[cell];
  if (after.isSpace || CANNOT_START_LINE.test(after.text) || CANNOT_END_LINE.test(before.text)) {
    return BreakRank.Prohibited;
  }
  if (isInsideUnit(text, cell)) return BreakRank.InsideUnit;
  if (!text.isWordSpaced) return BreakRank.Allowed;
  const isWordBoundary =
    before.isSpace || PUNCTUATION.test(before.text) || CANNOT_END_LINE.test(after.text);
  return isWordBoundary ? BreakRank.Preferred : BreakRank.Allowed;
}

/** A ruby group, a number, a Latin word, `……` and `――` each stay whole. */
function isInsideUnit(text: ShapedText, cell: number): boolean {
  const { glyphs } = text;
  const secondBefore = glyphs[cell - 2]?.text ?? '';
  const before = glyphs[cell - 1].text;
  const after = glyphs[cell].text;
  if ((findRubyGroup(text, cell)?.start ?? cell) < cell) return true;
  if (before === after && INSEPARABLE_WHEN_DOUBLED.test(before)) return true;
  if (DIGIT_SEPARATOR.test(before)) return DIGIT.test(secondBefore) && DIGIT.test(after);
  const followsHyphen = before === '-' && WORD_CHARACTER.test(secondBefore) && LETTER.test(after);
  return WORD_CHARACTER.test(before) && WORD_CHARACTER.test(after) && !followsHyphen;
}
