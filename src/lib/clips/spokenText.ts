import type { RecordedReading } from '../../types/clip';
import type { Phrase } from '../../types/text';
import { sumBy } from '../math';

/** The text that a phrase hash covers. Width and white space do not change what is spoken. */
export function toSpokenText(text: string): string {
  return text.normalize('NFKC').replace(/\s+/g, '');
}

export function getReadings(phrase: Pick<Phrase, 'runs'>): RecordedReading[] {
  const readings: RecordedReading[] = [];
  let start = 0;
  for (const run of phrase.runs) {
    const end = start + toSpokenText(run.text).length;
    if (run.reading !== null) readings.push({ start, end, reading: toSpokenText(run.reading) });
    start = end;
  }
  return readings;
}

/**
 * Whether the phrase's ruby still agrees with the readings it had when a take was recorded.
 * Adding or removing ruby agrees, and so does regrouping the same reading over other characters.
 */
export function hasSameReadings(
  recorded: readonly RecordedReading[],
  phrase: Pick<Phrase, 'runs'>,
): boolean {
  if (recorded.length === 0) return true;
  const current = getReadings(phrase);
  let firstIndex = 0;
  return recorded.every(({ start, end, reading }) => {
    while (firstIndex < current.length && current[firstIndex].end <= start) firstIndex++;
    let endIndex = firstIndex;
    while (endIndex < current.length && current[endIndex].start < end) endIndex++;
    if (endIndex === firstIndex) return true;

    const overlapping = current.slice(firstIndex, endIndex);
    const currentReading = overlapping.map((ruby) => ruby.reading).join('');
    const baseLength = sumBy(overlapping, (ruby) => ruby.end - ruby.start);
    if (baseLength === end - start) return currentReading === reading;
    return baseLength > end - start
      ? currentReading.includes(reading)
      : reading.includes(currentReading);
  });
}
