import { useRef, useState } from 'react';

import { useAction } from './useAction';
import type { RecordingController } from './useRecordingController';
import { useServices, useSettings } from '../context/ServicesContext';
import { requireMicrophonePermission } from '../services/recording/recordingSession';
import { isReadingActive } from '../services/recording/transport';

export type ReaderPhase = 'ready' | 'reading' | 'finished';

export interface ReaderView {
  /** Null outside Reader view. */
  readonly phase: ReaderPhase | null;
  readonly enterView: () => Promise<void>;
  /** The way out takes two steps. It is no dialog, which would be spoken over the microphone. */
  readonly isUnlocked: boolean;
  readonly toggleLock: () => void;
  readonly exitView: () => void;
  readonly pressButton: (timeMs: number) => void;
}

/** The child's view: one button, one reading, and no way to undo it. */
export function useReaderView({
  mode,
  transport,
  narration,
  assessment,
  openSheet,
}: RecordingController): ReaderView {
  const { haptics, microphone } = useServices().device;
  const { readerDebounceMs } = useSettings();
  const runAction = useAction();
  const [phase, setPhase] = useState<ReaderPhase | null>(null);
  const [isUnlocked, setIsUnlocked] = useState(false);
  const phraseIndicesRef = useRef<readonly number[]>([]);
  const lastPressMsRef = useRef(-Infinity);

  /** Puts every question to the adult before the device is handed over. */
  async function prepareReading(): Promise<boolean> {
    if (mode === 'assessment') return assessment.releaseResults();
    phraseIndicesRef.current = await narration.choosePhrasesToRecord();
    return (
      phraseIndicesRef.current.length > 0 &&
      runAction(() => requireMicrophonePermission(microphone))
    );
  }

  async function runReading(timeMs: number): Promise<void> {
    setPhase('reading');
    await (mode === 'assessment'
      ? assessment.timeReading(timeMs)
      : narration.recordPhrases(phraseIndicesRef.current));
    setPhase((current) => current && 'finished');
  }

  return {
    phase,
    enterView: async () => {
      transport.selectPhrase(null);
      if (!(await prepareReading())) return;
      transport.selectPhrase(mode === 'assessment' ? 0 : phraseIndicesRef.current[0]);
      setPhase('ready');
    },
    isUnlocked,
    toggleLock: () => setIsUnlocked(!isUnlocked),
    exitView: () => {
      setIsUnlocked(false);
      transport.stopActivity();
      setPhase(null);
      if (mode === 'assessment' && phase !== 'ready') openSheet({ name: 'results' });
    },
    pressButton: (timeMs) => {
      setIsUnlocked(false);
      if (phase === 'finished' || timeMs - lastPressMsRef.current < readerDebounceMs) return;
      lastPressMsRef.current = timeMs;
      if (isReadingActive(transport.activity.getState())) transport.advancePhrase(timeMs);
      else if (phase === 'ready') void runReading(timeMs);
      haptics.playTap();
    },
  };
}
