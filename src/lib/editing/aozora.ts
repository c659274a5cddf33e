// Aozora Bunko's notation: https://www.aozora.gr.jp/annotation/
import jisX0213Rows from './jisX0213Rows.json';
import { formatRuby } from '../text/markup';

/** The geta mark, which Japanese typesetting uses for a character that is not available. */
export const MISSING_CHARACTER = '〓';

// The JIS X 0213 rows that hold characters beyond JIS X 0208: 94 cells each, by `plane-row`.
const JIS_ROWS: Record<string, string | undefined> = jisX0213Rows;

const LEGEND =
  /^-{10,}[ \t]*\n[【《［]テキスト中に現れる記号について[^]{0,3000}?\n-{10,}([ \t]*\n)*/m;
// A note can quote a rare character, which is itself a note.
const RARE_CHARACTER = /※［＃([^［］\n]*)］/g;
const NOTE = /［＃[^［］\n]*］/g;
const NOTE_LINE = new RegExp(`^(?:${NOTE.source})+[ \t]*(?:\n|$)`, 'gm');
const READING = /(?:[｜|]([^｜|《》{}\n]+))?《([^｜|《》{}\n]+)》/g;
// Without ｜, the base is the run of one script that ends at the 《.
const IMPLICIT_BASE =
  /(?:[々〆〇ヶ仝〓\u3400-\u9FFF\uF900-\uFAFF\u{20000}-\u{3FFFF}\u{E0100}-\u{E01EF}]+|[ァ-ヺー]+|[A-Za-zＡ-Ｚａ-ｚ]+|[0-9０-９]+)$/u;
const MAX_IMPLICIT_BASE_LENGTH = 40;
const HEADER = /^([^\n]{1,100})\n([^\n]{1,40})\n(?:[ \t]*\n)+/;
const COLOPHON = /^底本：/m;

/** Converts ruby to our markup, restores rare characters, and drops the notes and the legend. */
export function convertAozoraNotation(text: string): string {
  return convertRuby(
    text
      .replace(LEGEND, '')
      .replace(RARE_CHARACTER, (_, description: string) => restoreCharacter(description))
      .replace(NOTE_LINE, '')
      .replace(NOTE, ''),
  );
}

/** Separates the two header lines of a whole Aozora file. Null for any other text. */
export function splitAozoraHeader(
  text: string,
): { title: string; author: string; body: string } | null {
  const header = HEADER.exec(text);
  if (!header || !COLOPHON.test(text)) return null;
  return { title: header[1].trim(), author: header[2].trim(), body: text.slice(header[0].length) };
}

function restoreCharacter(description: string): string {
  const unicode = /U\+([0-9A-F]{4,5})/i.exec(description);
  if (unicode) return String.fromCodePoint(parseInt(unicode[1], 16));
  const jis = /(?:^|[^\d-])([12])-(\d{1,2})-(\d{1,2})(?![\d-])/.exec(description);
  if (!jis) return MISSING_CHARACTER;
  const [plane, row, cell] = jis.slice(1).map(Number);
  return Array.from(JIS_ROWS[`${plane}-${row}`] ?? '')[cell - 1] ?? MISSING_CHARACTER;
}

function convertRuby(text: string): string {
  let result = '';
  let offset = 0;
  for (const match of text.matchAll(READING)) {
    const [notation, explicitBase, reading] = match;
    const precedingText = text.slice(
      Math.max(offset, match.index - MAX_IMPLICIT_BASE_LENGTH),
      match.index,
    );
    const implicitBase = explicitBase ? '' : IMPLICIT_BASE.exec(precedingText)?.[0];
    // With nothing to attach to, 《…》 are ordinary brackets.
    if (implicitBase === undefined) continue;
    result +=
      text.slice(offset, match.index - implicitBase.length) +
      formatRuby(explicitBase ?? implicitBase, reading);
    offset = match.index + notation.length;
  }
  return result + text.slice(offset);
}
