import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAction } from './useAction';
import { useAssessment, type Assessment } from './useAssessment';
import { useNarration, type Narration } from './useNarration';
import { useStore } from './useStore';
import { useServices } from '../context/ServicesContext';
import { startBackgroundEncoding } from '../services/audio/backgroundEncoder';
import type { OpenProject, ProjectDisplay } from '../services/projects/openProject';
import {
  isReadingActive,
  Transport,
  type TransportActivity,
} from '../services/recording/transport';

export const RECORDING_MODES = ['authoring', 'assessment'] as const;
export type RecordingMode = (typeof RECORDING_MODES)[number];

export type RecordingSheet =
  | { readonly name: 'display' | 'more' | 'review' | 'keys' | 'built' | 'share' | 'results' }
  | { readonly name: 'phrase' | 'waveform'; readonly phraseIndex: number };

/** The state of the Recording screen that its parts share. */
export interface RecordingController {
  /** Each part subscribes to what it needs of the snapshot, so that saving a take renders little. */
  readonly project: OpenProject;
  readonly transport: Transport;
  readonly activity: TransportActivity;
  /** A recording or a timed reading is under way. */
  readonly isReading: boolean;
  readonly narration: Narration;
  readonly assessment: Assessment;
  readonly mode: RecordingMode;
  readonly switchMode: (mode: RecordingMode) => Promise<void>;
  readonly display: ProjectDisplay;
  readonly updateDisplay: (display: ProjectDisplay) => void;
  readonly sheet: RecordingSheet | null;
  readonly openSheet: (sheet: RecordingSheet) => void;
  readonly closeSheet: () => void;
  readonly canRecord: boolean;
  /** Starts a reading, or moves it on to the next phrase. */
  readonly pressRecord: (timeMs: number) => void;
}

export interface ControllerProps {
  readonly controller: RecordingController;
}

export function useRecordingController(project: OpenProject): RecordingController {
  const { device, mp3Cache } = useServices();
  const isFocused = useIsFocused();
  const runAction = useAction();
  const [transport] = useState(() => new Transport(device, project));
  const [mode, setMode] = useState<RecordingMode>('authoring');
  const [sheet, setSheet] = useState<RecordingSheet | null>(null);
  const [display, setDisplay] = useState((): ProjectDisplay => {
    const { fontSize, comfort } = project.snapshot.getState().project;
    return { fontSize, comfort };
  });
  const activity = useStore(transport.activity);
  const narration = useNarration(project, transport);
  const assessment = useAssessment(project, transport, () => setSheet({ name: 'results' }));
  const isReading = isReadingActive(activity);
  const canRecord = mode === 'assessment' || !narration.isMicrophoneDenied;
  // Encoding delays key events, which carry no timestamp, so it pauses throughout an assessment.
  const isEncoding = isFocused && mode === 'authoring';

  useEffect(
    () => (isEncoding ? startBackgroundEncoding(mp3Cache, project, transport) : undefined),
    [mp3Cache, project, transport, isEncoding],
  );
  useEffect(() => () => transport.stopActivity(), [transport]);

  async function startReading(timeMs: number): Promise<void> {
    if (mode === 'authoring') {
      await narration.recordPhrases(await narration.choosePhrasesToRecord());
    } else if (assessment.results) {
      // The clock must not start with a dialog's button, so the user presses Record once more.
      await assessment.releaseResults();
    } else if (await assessment.timeReading(timeMs)) {
      setSheet({ name: 'results' });
    }
  }

  return {
    project,
    transport,
    activity,
    isReading,
    narration,
    assessment,
    mode,
    switchMode: async (nextMode) => {
      transport.selectPhrase(null);
      if (await assessment.releaseResults()) setMode(nextMode);
    },
    display,
    updateDisplay: (nextDisplay) => {
      setDisplay(nextDisplay);
      void runAction(() => project.updateDisplay(nextDisplay));
    },
    sheet,
    openSheet: (nextSheet) => {
      if ('phraseIndex' in nextSheet) transport.selectPhrase(nextSheet.phraseIndex);
      transport.stopPlayback();
      setSheet(nextSheet);
    },
    closeSheet: () => {
      transport.stopPlayback();
      setSheet(null);
    },
    canRecord,
    pressRecord: (timeMs) => {
      if (!canRecord) return;
      if (isReadingActive(transport.activity.getState())) transport.advancePhrase(timeMs);
      else void startReading(timeMs);
      device.haptics.playTap();
    },
  };
}
