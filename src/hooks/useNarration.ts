import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';
import { useServices } from '../context/ServicesContext';
import { ignoreError } from '../lib/async';
import { createRange } from '../lib/math';
import type { OpenProject } from '../services/projects/openProject';
import type { Transport } from '../services/recording/transport';

export interface Narration {
  readonly isMicrophoneDenied: boolean;
  /** The phrases that Record reads: the missing ones, or all if the user confirms a fresh start. */
  readonly choosePhrasesToRecord: () => Promise<readonly number[]>;
  readonly recordPhrases: (phraseIndices: readonly number[]) => Promise<void>;
  readonly playPhrase: (phraseIndex: number) => void;
  /** From the selected phrase, or else from the title. */
  readonly playOnward: () => Promise<void>;
}

/** Authoring mode's recording, and playback. */
export function useNarration(project: OpenProject, transport: Transport): Narration {
  const { t } = useTranslation();
  const { device, settings } = useServices();
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const reloadPermission = useCallback(() => {
    device.microphone
      .getPermission()
      .then((permission) => setIsMicrophoneDenied(permission === 'denied'), ignoreError);
  }, [device]);

  useEffect(() => {
    reloadPermission();
    // The user may come back from granting it in the system settings.
    return device.environment.subscribeToForeground(reloadPermission);
  }, [device, reloadPermission]);

  function playPhrases(startIndex: number, endIndex: number): Promise<boolean> {
    return runAction(() =>
      transport.playPhrases(startIndex, endIndex, settings.state.getState().playbackRate),
    );
  }

  return {
    isMicrophoneDenied,
    choosePhrasesToRecord: async () => {
      const { missingIndices, text } = project.snapshot.getState();
      if (missingIndices.length > 0) return missingIndices;
      const isConfirmed = await confirmAction({
        tone: 'warning',
        title: t('recording.restart_title'),
        message: t('recording.restart_message'),
        confirmLabel: t('recording.restart_confirm'),
      });
      return isConfirmed ? createRange(0, text.phrases.length) : [];
    },
    recordPhrases: async (phraseIndices) => {
      if (phraseIndices.length === 0) return;
      const isComplete = await runAction(() =>
        transport.recordPhrases(phraseIndices).finally(reloadPermission),
      );
      const { recordedCount, phraseCount } = project.snapshot.getState().project;
      if (!isComplete) return;
      device.accessibility.announceMessage(t('book.progress', { recordedCount, phraseCount }));
      // Play and the phrase menu then apply to the retake.
      if (phraseIndices.length === 1) transport.selectPhrase(phraseIndices[0]);
    },
    playPhrase: (phraseIndex) => void playPhrases(phraseIndex, phraseIndex + 1),
    playOnward: async () => {
      const { goodClips } = project.snapshot.getState();
      const hasClipFrom = (startIndex: number): boolean =>
        goodClips.slice(startIndex).some(Boolean);
      const getCursorIndex = (): number => transport.cursor.getState()?.phraseIndex ?? 0;
      await playPhrases(hasClipFrom(getCursorIndex()) ? getCursorIndex() : 0, goodClips.length);
      // Once the book has played through, the next Play starts at the title.
      if (transport.activity.getState() === 'idle' && !hasClipFrom(getCursorIndex() + 1))
        transport.selectPhrase(null);
    },
  };
}
