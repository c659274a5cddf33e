import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useStore } from './useStore';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import type { EarlierDurations } from '../lib/assessment/readCsv';
import type { MiscueMap } from '../lib/assessment/readingMetrics';
import { createStore } from '../lib/store';
import { shareResultsCsv } from '../services/assessmentFiles';
import type { OpenProject } from '../services/projects/openProject';
import type { Transport } from '../services/recording/transport';
import type { AssessmentSession } from '../types/assessment';

/** A timed reading and what the assessor has added to it. None of it is stored. */
export interface ReadingResults {
  readonly session: AssessmentSession;
  readonly miscues: MiscueMap;
  readonly readerCode: string;
  readonly earlierDurations: EarlierDurations | null;
  /** The share sheet was opened. It does not say whether the user went through with it. */
  readonly wasShared: boolean;
}

export interface Assessment {
  readonly results: ReadingResults | null;
  readonly updateResults: (changes: Partial<ReadingResults>) => void;
  readonly discardResults: () => void;
  /** Resolves with whether the reading gave results. */
  readonly timeReading: (startTimeMs: number) => Promise<boolean>;
  readonly exportCsv: () => Promise<void>;
  /** Asks "Export before leaving?". Resolves with true once there are no results left to lose. */
  readonly releaseResults: () => Promise<boolean>;
}

export function useAssessment(
  project: OpenProject,
  transport: Transport,
  showResults: () => void,
): Assessment {
  const { t } = useTranslation();
  const { device } = useServices();
  const runAction = useAction();
  const openDialog = useDialog();
  // A store, so that a press that arrives before the next render already sees the results.
  const [resultsStore] = useState(() => createStore<ReadingResults | null>(null));
  const { setState: setResults } = resultsStore;
  const results = useStore(resultsStore);

  function updateResults(changes: Partial<ReadingResults>): void {
    const current = resultsStore.getState();
    setResults(current && { ...current, ...changes });
  }

  async function exportCsv(): Promise<void> {
    if (!results) return;
    const title = project.snapshot.getState().text.phrases[0].text;
    if (await runAction(() => shareResultsCsv(device, title, results.session)))
      updateResults({ wasShared: true });
  }

  return {
    results,
    updateResults,
    exportCsv,
    discardResults: () => setResults(null),
    timeReading: async (startTimeMs) => {
      if (resultsStore.getState()) return false;
      const session = await transport.timeReading(startTimeMs);
      if (session)
        setResults({
          session,
          miscues: new Map(),
          readerCode: '',
          earlierDurations: null,
          wasShared: false,
        });
      return session !== null;
    },
    releaseResults: async () => {
      if (!results) return true;
      const hasAnnotations = results.miscues.size > 0 || results.readerCode !== '';
      const answer = await openDialog({
        tone: 'warning',
        title: t(results.wasShared ? 'results.leave_shared_title' : 'results.leave_title'),
        message:
          t(results.wasShared ? 'results.leave_shared_message' : 'results.leave_message') +
          (hasAnnotations ? `\n${t('results.leave_annotations')}` : ''),
        confirmLabel: t(results.wasShared ? 'results.leave_saved' : 'results.export'),
        alternativeLabel: t(results.wasShared ? 'results.export' : 'results.leave_discard'),
        cancelLabel: t('common.cancel'),
      });
      if (answer === 'cancel') return false;
      if (answer === (results.wasShared ? 'confirm' : 'alternative')) {
        setResults(null);
        return true;
      }
      showResults();
      await exportCsv();
      return false;
    },
  };
}
