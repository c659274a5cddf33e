import type { TFunction } from 'i18next';

import type { EarlierDurations } from './readCsv';
import { summarizeReading, type MiscueMap, type PhraseMeasure } from './readingMetrics';
import type { AssessmentSession, Miscue } from '../../types/assessment';
import type { Language } from '../../types/project';

const NO_VALUE = '–';

export interface ResultsInput {
  readonly session: AssessmentSession;
  readonly measures: readonly PhraseMeasure[];
  readonly phraseCount: number;
  readonly language: Language;
  readonly miscues: MiscueMap;
  readonly earlierDurations: EarlierDurations | null;
}

export interface ResultFigure {
  readonly id: string;
  readonly value: string;
  readonly label: string;
}

export interface ResultRow {
  readonly phraseIndex: number;
  readonly text: string;
  readonly duration: string;
  readonly pace: string;
  /** Time per character, as a share of the slowest phrase's. */
  readonly barFraction: number;
  readonly miscue: Miscue | undefined;
  /** The difference from the earlier reading, if that has the phrase. */
  readonly change: string | null;
}

/** A reading's results as translated text. The results sheet and the report both show it. */
export interface ResultsView {
  readonly headline: ResultFigure;
  readonly figures: readonly ResultFigure[];
  readonly partialNotice: string | null;
  readonly rowCount: number;
  /** Rows are formatted on demand, because a novel has thousands. */
  getRow(index: number): ResultRow;
}

export function createResultsView(input: ResultsInput, t: TFunction): ResultsView {
  const { session, measures, phraseCount, language, miscues, earlierDurations } = input;
  const summary = summarizeReading(measures, miscues, language);
  const rateLabel = t(`results.rate_${language}`);
  const formatRate = (rate: number | null): string =>
    rate === null ? NO_VALUE : t('units.number', { value: Math.round(rate) });
  const slowestPace = measures.reduce(
    (slowest, measure) => Math.max(slowest, measure.msPerCharacter ?? 0),
    1,
  );

  const figures: ResultFigure[] = [
    {
      id: 'accuracy',
      label: t('results.accuracy'),
      value: summary.accuracyPercent === null ? NO_VALUE : `${summary.accuracyPercent}%`,
    },
    {
      id: 'total',
      label: t('results.total_time', { totalMs: summary.totalMs }),
      value: formatDuration(summary.totalMs, t),
    },
  ];
  if (summary.moraePerMinute !== null) {
    figures.push({
      id: 'morae',
      label: t('results.morae_per_minute'),
      value: formatRate(summary.moraePerMinute),
    });
  }
  if (earlierDurations) {
    // Only the phrases that both readings reached are compared.
    const sharedMeasures = measures.filter(({ phraseIndex }) => earlierDurations.has(phraseIndex));
    const earlierMeasures = sharedMeasures.map((measure) => ({
      ...measure,
      durationMs: earlierDurations.get(measure.phraseIndex) ?? 0,
    }));
    const current = summarizeReading(sharedMeasures, miscues, language);
    const earlier = summarizeReading(earlierMeasures, miscues, language);
    figures.push(
      {
        id: 'rate-change',
        label: t('results.rate_change', { unit: rateLabel }),
        value: `${formatRate(earlier.ratePerMinute)} → ${formatRate(current.ratePerMinute)}`,
      },
      {
        id: 'change',
        label: t('results.overall_change', { count: sharedMeasures.length }),
        value: describeChange(current.totalMs - earlier.totalMs, t),
      },
    );
  }

  return {
    headline: {
      id: 'rate',
      label: rateLabel,
      value: formatRate(summary.ratePerMinute),
    },
    figures,
    partialNotice:
      session.ending === 'complete'
        ? null
        : t(`results.partial_${session.ending}`, { read: measures.length, total: phraseCount }),
    rowCount: measures.length,
    getRow: (index) => {
      const { phraseIndex, text, durationMs, msPerCharacter } = measures[index];
      const earlierMs = earlierDurations?.get(phraseIndex);
      return {
        phraseIndex,
        text,
        duration: t('units.milliseconds', { value: durationMs }),
        pace:
          msPerCharacter === null
            ? NO_VALUE
            : t('units.ms_per_character', { value: Math.round(msPerCharacter) }),
        barFraction: (msPerCharacter ?? 0) / slowestPace,
        miscue: miscues.get(phraseIndex),
        change: earlierMs === undefined ? null : describeChange(durationMs - earlierMs, t),
      };
    },
  };
}

function formatDuration(durationMs: number, t: TFunction): string {
  const tenths = Math.round(durationMs / 100);
  const minutes = Math.floor(tenths / 600);
  const seconds = ((tenths % 600) / 10).toFixed(1);
  return minutes > 0
    ? t('units.minutes_and_seconds', { minutes, seconds })
    : t('units.seconds', { value: seconds });
}

function describeChange(differenceMs: number, t: TFunction): string {
  if (differenceMs === 0) return t('results.change_none');
  return t(differenceMs < 0 ? 'results.change_shorter' : 'results.change_longer', {
    value: Math.abs(differenceMs),
  });
}
