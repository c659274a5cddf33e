import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useLongTask, type RunningTask } from './useLongTask';
import { useProjectTransfer } from './useProjectTransfer';
import type { RecordingController } from './useRecordingController';
import { useDialog } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { buildBook } from '../services/books/buildBook';
import {
  exportDaisyDirectory,
  exportEpub,
  exportMp3,
  getDaisyZip,
  type BookFormat,
} from '../services/books/exportBook';

export interface BookOutput {
  readonly runningTask: RunningTask | null;
  readonly createBook: () => void;
  readonly shareBook: (format: BookFormat) => void;
  readonly shareProject: () => void;
}

/** Create, and every way in which a book leaves the device. */
export function useBookOutput({ project, transport, openSheet }: RecordingController): BookOutput {
  const { t } = useTranslation();
  const services = useServices();
  const { files, fileSharer, documentPicker } = services.device;
  const runAction = useAction();
  const openDialog = useDialog();
  const longTask = useLongTask();
  const transfer = useProjectTransfer(longTask);
  const { runTask, runningTask } = longTask;

  async function saveDirectory(): Promise<void> {
    const parent = await documentPicker.pickDirectory();
    if (!parent) return;
    const name = await runTask(t('share.preparing'), (control) =>
      exportDaisyDirectory(files, project, parent, control),
    );
    await openDialog({
      tone: 'success',
      title: t('share.directory_saved_title'),
      message: t('share.directory_saved_message', { name }),
      confirmLabel: t('common.ok'),
    });
  }

  async function shareFile(format: Exclude<BookFormat, 'directory'>): Promise<void> {
    const exportFile = format === 'epub' ? exportEpub : exportMp3;
    const file =
      format === 'zip'
        ? await getDaisyZip(files, project)
        : await runTask(t('share.preparing'), (control) => exportFile(services, project, control));
    await fileSharer.shareFile(file.path, file.mimeType);
  }

  return {
    runningTask,
    createBook: () =>
      void runAction(async () => {
        transport.stopPlayback();
        await runTask(t('build.title'), (control) => buildBook(services, project, control));
        openSheet({ name: 'built' });
      }),
    shareBook: (format) =>
      void runAction(() => (format === 'directory' ? saveDirectory() : shareFile(format))),
    shareProject: () => transfer.shareProjects([project.snapshot.getState().project]),
  };
}
