import Papa from 'papaparse';

import type { Phrase } from '../../types/text';
import { toSpokenText } from '../clips/spokenText';
import { CodedError } from '../errors';
import { normalizeText } from '../text/normalizeText';
import { truncateText } from '../text/truncateText';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['phrase_no', 'text', 'duration_ms'];
// The values are whole numbers, so a separator before three digits can only group thousands.
const WHOLE_NUMBER = /^(\d{1,3}(?:[,.'’]\d{3})+|\d+)(?:[.,]0+)?$/;

/** By phrase index. */
export type EarlierDurations = ReadonlyMap<number, number>;

/** Reads an exported CSV, also one that a spreadsheet has saved again, of a reading of `phrases`. */
export function readEarlierDurations(
  bytes: Uint8Array,
  phrases: readonly Phrase[],
): EarlierDurations {
  const durations = new Map<number, number>();
  for (const [numberCell, text, durationCell] of readRequiredColumns(decodeUtf8(bytes))) {
    const phraseIndex = parseWholeNumber(numberCell);
    // Blank rows, the footer and rows that the user added have no phrase number.
    if (phraseIndex === null) continue;
    const durationMs = parseWholeNumber(durationCell);
    if (!isSamePhrase(text, phrases.at(phraseIndex))) {
      throw new CodedError('csv_other_text', { number: phraseIndex, text: truncateText(text) });
    }
    if (durationMs === null) {
      throw new CodedError('csv_invalid_duration', {
        number: phraseIndex,
        value: truncateText(durationCell),
      });
    }
    if (durations.has(phraseIndex))
      throw new CodedError('csv_repeated_phrase', { number: phraseIndex });
    durations.set(phraseIndex, durationMs);
  }
  if (durations.size === 0) throw new CodedError('csv_no_readings');
  return durations;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return normalizeText(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new CodedError('csv_not_utf8', {}, { cause: error });
  }
}

/** The header row identifies the delimiter. Papa's own guess is misled by rows above the header. */
function readRequiredColumns(csv: string): string[][] {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(csv, { delimiter }).data;
    for (const [rowIndex, row] of rows.entries()) {
      const names = row.map((cell) => cell.trim().toLowerCase().replaceAll(' ', '_'));
      const columnIndices = REQUIRED_COLUMNS.map((name) => names.indexOf(name));
      if (columnIndices.includes(-1)) continue;
      return rows
        .slice(rowIndex + 1)
        .map((cells) => columnIndices.map((index) => cells[index] ?? ''));
    }
  }
  throw new CodedError('csv_no_readings');
}

function parseWholeNumber(cell: string): number | null {
  const match = WHOLE_NUMBER.exec(toSpokenText(cell));
  return match && Number(match[1].replace(/\D/g, ''));
}

function isSamePhrase(cell: string, phrase: Phrase | undefined): boolean {
  if (!phrase) return false;
  // A spreadsheet rewrites a phrase such as "1/2" or "3.10" as a date or a number.
  if (!/\p{L}/u.test(phrase.text)) return true;
  // It may also drop the formula guard's apostrophe, or curl the quotes.
  const toComparable = (text: string): string => toSpokenText(text).replace(/['"‘’“”]/g, '');
  return toComparable(cell) === toComparable(phrase.text);
}
