import { useTranslation } from 'react-i18next';

import { useStableCallback } from './useStableCallback';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { CancellationError, CodedError, translateError } from '../lib/errors';
import { explainWriteError } from '../services/storage/freeSpace';

/** Resolves with whether the action succeeded. It never rejects. */
export type RunAction = (action: () => unknown) => Promise<boolean>;

/** Returns a function that runs a user's action and explains any failure in a dialog. */
export function useAction(): RunAction {
  const { t } = useTranslation();
  const { crashQueue, device } = useServices();
  const openDialog = useDialog();

  return useStableCallback(async (action) => {
    try {
      await action();
      return true;
    } catch (error) {
      if (error instanceof CancellationError) return false;
      if (!(error instanceof CodedError)) void crashQueue.reportError(error);
      const explainedError = await explainWriteError(device.files, error, 'unexpected');
      await openDialog({
        tone: 'warning',
        ...translateError(explainedError, t),
        confirmLabel: t('common.ok'),
      });
      return false;
    }
  });
}
