import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import type { LongTask } from './useLongTask';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { exportProjects } from '../services/archives/exportProjects';
import { importProjects } from '../services/archives/importProjects';
import type { ProjectSummary } from '../types/project';

interface ProjectTransfer {
  readonly shareProjects: (summaries: readonly ProjectSummary[]) => void;
  readonly importArchive: (onImported: () => void) => void;
}

export function useProjectTransfer({ runTask }: LongTask): ProjectTransfer {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useAction();
  const openDialog = useDialog();

  return {
    shareProjects: (summaries) =>
      void runAction(async () => {
        const file = await runTask(t('transfer.exporting'), (control) =>
          exportProjects(services, summaries, control),
        );
        await services.device.fileSharer.shareFile(file.path, file.mimeType);
      }),
    importArchive: (onImported) =>
      void runAction(async () => {
        const path = await services.device.documentPicker.pickFile();
        if (path === null) return;
        const projectIds = await runTask(t('transfer.importing'), (control) =>
          importProjects(services, path, control),
        );
        await openDialog({
          tone: 'success',
          title: t('transfer.imported_title', { count: projectIds.length }),
          message: t('transfer.imported_message'),
          confirmLabel: t('common.ok'),
        });
        onImported();
      }),
  };
}
