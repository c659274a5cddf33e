import { getPartialBookDirectory, getTempPath } from '../../lib/paths';
import type { FileStore } from '../device/storage';

// Holds an empty file named after each project that is being built. Opening a book waits for the
// start-up sweep, which thus finds an interrupted build without visiting every project.
const MARKER_DIRECTORY = getTempPath('builds');

/** Call before writing into the project's partial book directory. */
export async function beginPartialBook(files: FileStore, projectId: string): Promise<void> {
  await files.writeFile(`${MARKER_DIRECTORY}/${projectId}`, '');
  await files.removePath(getPartialBookDirectory(projectId));
}

export async function removePartialBook(files: FileStore, projectId: string): Promise<void> {
  await files.removePath(getPartialBookDirectory(projectId));
  await files.removePath(`${MARKER_DIRECTORY}/${projectId}`);
}

export async function removeAllPartialBooks(files: FileStore): Promise<void> {
  for (const projectId of await files.listNames(MARKER_DIRECTORY))
    await removePartialBook(files, projectId);
}
