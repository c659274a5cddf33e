import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';
import type { DraftEditor } from './useDraft';
import { useStableCallback } from './useStableCallback';
import { useServices } from '../context/ServicesContext';
import { CodedError, translateError } from '../lib/errors';
import { pickMediaItem } from '../services/projects/mediaFiles';

export function useMediaPicker({ draft, updateDraft, deferLeaving }: DraftEditor): {
  isPicking: boolean;
  pickMedia: () => void;
} {
  const { t } = useTranslation();
  const { device } = useServices();
  const runAction = useAction();
  const confirmAction = useConfirmation();
  const [isPicking, setIsPicking] = useState(false);

  async function pickAndAppend(): Promise<void> {
    setIsPicking(true);
    // Stores the draft, so that a crash cannot leave a picked file that nothing refers to.
    updateDraft({});
    try {
      const item = await pickMediaItem(device, draft.getState());
      // Converting a video takes time, during which the list may have been edited.
      if (item) updateDraft({ media: [...draft.getState().media, item] });
    } catch (error) {
      if (!(error instanceof CodedError && error.code === 'photo_access_denied')) throw error;
      const opensSettings = await confirmAction({
        ...translateError(error, t),
        tone: 'warning',
        isDestructive: false,
        confirmLabel: t('common.open_settings'),
      });
      if (opensSettings) await device.environment.openSystemSettings();
    } finally {
      setIsPicking(false);
    }
  }

  return { isPicking, pickMedia: useStableCallback(() => deferLeaving(runAction(pickAndAppend))) };
}
