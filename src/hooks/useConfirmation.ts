import { useTranslation } from 'react-i18next';

import { useDialog, type DialogRequest } from '../context/DialogContext';

type Question = Pick<DialogRequest, 'title' | 'message' | 'confirmLabel'> & Partial<DialogRequest>;

/** Returns a function that asks a yes-or-no question, by default about a destructive action. */
export function useConfirmation(): (question: Question) => Promise<boolean> {
  const { t } = useTranslation();
  const openDialog = useDialog();
  return async (question) =>
    (await openDialog({
      tone: 'error',
      isDestructive: true,
      cancelLabel: t('common.cancel'),
      ...question,
    })) === 'confirm';
}
