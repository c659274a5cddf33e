import type { FileStore } from './device/storage';
import { explainWriteError } from './storage/freeSpace';
import { ignoreError } from '../lib/async';
import { getTempPath } from '../lib/paths';

const EXPORT_DIRECTORY = getTempPath('export');

export interface ShareableFile {
  readonly path: string;
  readonly mimeType: string;
}

/**
 * Writes a file for the share sheet and returns its path. A share target may read the file after
 * the sheet has closed, so it stays until the next export or the next launch.
 */
export async function createExportFile(
  files: FileStore,
  fileName: string,
  writeContent: (path: string) => Promise<void>,
): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  try {
    await files.removePath(EXPORT_DIRECTORY);
    await writeContent(path);
    return path;
  } catch (error) {
    const explainedError = await explainWriteError(files, error, 'export_failed');
    await files.removePath(EXPORT_DIRECTORY).catch(ignoreError);
    throw explainedError;
  }
}
