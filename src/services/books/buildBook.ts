import { prepareBook } from './bookSource';
import { FILE_BATCH_SIZE, ignoreError, mapInBatches } from '../../lib/async';
import { estimateMp3Bytes } from '../../lib/audio/mp3';
import type { BookFile } from '../../lib/book/bookModel';
import { listDaisyFiles } from '../../lib/daisy/daisyFiles';
import { throwIfCancelled } from '../../lib/errors';
import { sumBy } from '../../lib/math';
import {
  getBookDirectory,
  getBuildManifestPath,
  getDaisyDirectory,
  getDaisyZipPath,
  getMediaDirectory,
  getPartialBookDirectory,
  getTempPath,
} from '../../lib/paths';
import { serializeBuildInputs } from '../../lib/project/buildInputs';
import type { BuildManifest } from '../../types/build';
import type { AppServices } from '../appServices';
import type { FileStore } from '../device/storage';
import type { TaskControl } from '../progress';
import type { OpenProject } from '../projects/openProject';
import { beginPartialBook, removePartialBook } from '../projects/partialBooks';
import type { ProjectSnapshot, StorageDevice } from '../projects/types';
import { assertFreeSpace, explainWriteError } from '../storage/freeSpace';

/** Builds the DAISY directory and its zip. The previous book stays until the new one is complete. */
export async function buildBook(
  services: AppServices,
  project: OpenProject,
  control: TaskControl,
): Promise<void> {
  const { files } = services.device;
  const partialDirectory = getPartialBookDirectory(project.id);
  try {
    await project.scanTakeFiles();
    await beginPartialBook(files, project.id);
    await writeBookDirectory(services, project.snapshot.getState(), partialDirectory, control);
    throwIfCancelled(control.signal);
    await replaceDirectory(services.device, partialDirectory, getBookDirectory(project.id));
  } catch (error) {
    throw await explainWriteError(files, error, 'build_failed');
  } finally {
    await removePartialBook(files, project.id).catch(ignoreError);
    await project.refreshStatus();
  }
}

async function writeBookDirectory(
  services: AppServices,
  snapshot: ProjectSnapshot,
  directory: string,
  control: TaskControl,
): Promise<void> {
  const { files, zipArchiver, crypto } = services.device;
  const settings = services.settings.state.getState();
  const mediaBytes = (await files.getSize(getMediaDirectory(snapshot.project.id))) ?? 0;
  const bookBytes =
    mediaBytes + sumBy(snapshot.goodClips, (clip) => estimateMp3Bytes(clip?.durationMs ?? 0));
  // Once for the directory and once for the zip.
  await assertFreeSpace(files, 2 * bookBytes);

  const { book, audioBytes } = await prepareBook(services, snapshot, control);
  await writeBookFiles(
    files,
    listDaisyFiles(book, settings.smilLayout),
    getDaisyDirectory(directory),
    control,
  );

  control.onProgress({ step: 'zipping', completed: 1, total: 1 });
  try {
    await zipArchiver.zipDirectory(
      getDaisyDirectory(directory),
      getDaisyZipPath(directory, book.title),
    );
  } catch (error) {
    throw await explainWriteError(files, error, 'zip_failed');
  }

  const manifest: BuildManifest = {
    fingerprint: await crypto.hashText(serializeBuildInputs(snapshot, settings)),
    builtAt: book.builtAt.toISOString(),
    audioBytes,
  };
  await files.writeFile(getBuildManifestPath(directory), JSON.stringify(manifest));
}

async function writeBookFiles(
  files: FileStore,
  bookFiles: readonly BookFile[],
  directory: string,
  { signal, onProgress }: TaskControl,
): Promise<void> {
  let completed = 0;
  await mapInBatches(bookFiles, FILE_BATCH_SIZE, async (file) => {
    throwIfCancelled(signal);
    const path = `${directory}/${file.name}`;
    await ('text' in file
      ? files.writeFile(path, file.text)
      : files.copyFile(file.sourcePath, path));
    onProgress({ step: 'writing', completed: ++completed, total: bookFiles.length });
  });
}

/** Renames the old directory away instead of deleting it in place, which could stop half-way. */
async function replaceDirectory(
  { files, crypto }: StorageDevice,
  newDirectory: string,
  targetDirectory: string,
): Promise<void> {
  const backupDirectory = getTempPath(crypto.createUuid());
  const hasOldContent = (await files.listNames(targetDirectory)).length > 0;
  if (hasOldContent) await files.movePath(targetDirectory, backupDirectory);
  try {
    await files.movePath(newDirectory, targetDirectory);
  } catch (error) {
    if (hasOldContent) await files.movePath(backupDirectory, targetDirectory);
    throw error;
  }
  await files.removePath(backupDirectory).catch(ignoreError);
}
