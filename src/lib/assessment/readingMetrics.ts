import type { AssessmentSession, Miscue } from '../../types/assessment';
import type { Language } from '../../types/project';
import type { Phrase } from '../../types/text';
import { sumBy } from '../math';
import { countCharacters, countMorae, countWords } from '../text/textCounts';

const MS_PER_MINUTE = 60_000;

export type MiscueMap = ReadonlyMap<number, Miscue>;

export interface PhraseMeasure {
  readonly phraseIndex: number;
  readonly text: string;
  readonly durationMs: number;
  readonly characterCount: number;
  readonly wordCount: number;
  readonly moraCount: number | null;
  /** Null for a phrase without letters or digits. */
  readonly msPerCharacter: number | null;
}

export interface ReadingSummary {
  readonly totalMs: number;
  /** Characters a minute for Japanese, words a minute for English. Null if only the title was read. */
  readonly ratePerMinute: number | null;
  /** Null unless the text is Japanese and its whole pronunciation is known. */
  readonly moraePerMinute: number | null;
  /** Phrases read unaided and correctly, rounded down. A self-correction counts as correct. */
  readonly accuracyPercent: number | null;
}

export function measurePhrases(
  session: AssessmentSession,
  phrases: readonly Phrase[],
): PhraseMeasure[] {
  return session.marks.map(({ phraseIndex, text, startMs, endMs }) => {
    const durationMs = endMs - startMs;
    const characterCount = countCharacters(text);
    return {
      phraseIndex,
      text,
      durationMs,
      characterCount,
      wordCount: countWords(text),
      moraCount: countMorae(phrases[phraseIndex]),
      msPerCharacter: characterCount > 0 ? durationMs / characterCount : null,
    };
  });
}

/** Rates and accuracy leave out the title. Rates also leave out skipped phrases, which were not read. */
export function summarizeReading(
  measures: readonly PhraseMeasure[],
  miscues: MiscueMap,
  language: Language,
): ReadingSummary {
  const bodyMeasures = measures.filter(({ phraseIndex }) => phraseIndex > 0);
  const readMeasures = bodyMeasures.filter(
    ({ phraseIndex }) => miscues.get(phraseIndex) !== 'skipped',
  );
  const readingMinutes = sumBy(readMeasures, (measure) => measure.durationMs) / MS_PER_MINUTE;
  const computeRate = (getCount: (measure: PhraseMeasure) => number): number | null =>
    readingMinutes > 0 ? sumBy(readMeasures, getCount) / readingMinutes : null;
  const hasMorae = language === 'ja' && readMeasures.every((measure) => measure.moraCount !== null);
  const correctCount = bodyMeasures.filter(({ phraseIndex }) => {
    const miscue = miscues.get(phraseIndex);
    return miscue === undefined || miscue === 'self_corrected';
  }).length;

  return {
    totalMs: sumBy(measures, (measure) => measure.durationMs),
    ratePerMinute: computeRate((measure) =>
      language === 'ja' ? measure.characterCount : measure.wordCount,
    ),
    moraePerMinute: hasMorae ? computeRate((measure) => measure.moraCount ?? 0) : null,
    accuracyPercent:
      bodyMeasures.length > 0 ? Math.floor((100 * correctCount) / bodyMeasures.length) : null,
  };
}
