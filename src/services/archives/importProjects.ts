import { listZipEntries, readZipEntry } from './zipReader';
import {
  ARCHIVE_FORMAT_VERSION,
  ARCHIVE_MANIFEST_NAME,
  archivedProjectSchema,
  archiveManifestSchema,
  archiveVersionSchema,
  getProjectEntryDirectory,
  isProjectFileEntry,
  PROJECT_DATA_NAME,
  validateArchiveEntries,
} from '../../lib/archive/projectArchive';
import type { ZipEntry } from '../../lib/archive/zipDirectory';
import { ignoreError } from '../../lib/async';
import { CodedError, throwIfCancelled } from '../../lib/errors';
import { parseJson } from '../../lib/json';
import { sumBy } from '../../lib/math';
import { getMasterPath, getTempPath } from '../../lib/paths';
import { concatBytes } from '../../lib/typedArrays';
import type { AppServices } from '../appServices';
import type { FileStore } from '../device/storage';
import { createCheckpoint, type TaskControl } from '../progress';
import type { ProjectData } from '../projects/types';
import { assertFreeSpace, explainWriteError } from '../storage/freeSpace';

interface Archive {
  readonly files: FileStore;
  readonly path: string;
  readonly entries: ReadonlyMap<string, ZipEntry>;
}

/**
 * Adds every project of an archive under a new ID, and returns the IDs. It imports all of them or
 * none, and removes the archive, which is a temporary copy.
 */
export async function importProjects(
  { device, library }: AppServices,
  archivePath: string,
  control: TaskControl,
): Promise<string[]> {
  const { files } = device;
  const stagingDirectory = getTempPath(device.crypto.createUuid());
  const projectIds: string[] = [];
  try {
    const entries = await listZipEntries(files, archivePath);
    const totalBytes = validateArchiveEntries(entries);
    const archive = {
      files,
      path: archivePath,
      entries: new Map(entries.map((entry) => [entry.name, entry])),
    };
    const projectCount = await readProjectCount(archive);
    await assertFreeSpace(files, totalBytes);
    await unpackProjectFiles(archive, stagingDirectory, control);

    // Each project goes to the top of Home, so adding the last one first keeps their order.
    for (let index = projectCount - 1; index >= 0; index--) {
      throwIfCancelled(control.signal);
      const data = await readProjectData(archive, index);
      projectIds.unshift(
        await library.addProject(data, `${stagingDirectory}/${getProjectEntryDirectory(index)}`),
      );
    }
    return projectIds;
  } catch (error) {
    const explainedError = await explainWriteError(
      files,
      error,
      error instanceof RangeError ? 'import_damaged' : 'import_failed',
    );
    for (const projectId of projectIds) await library.deleteProject(projectId).catch(ignoreError);
    throw explainedError;
  } finally {
    await files.removePath(stagingDirectory).catch(ignoreError);
    await files.removePath(archivePath).catch(ignoreError);
  }
}

async function readProjectCount(archive: Archive): Promise<number> {
  const json = await readTextEntry(archive, ARCHIVE_MANIFEST_NAME);
  const version = parseJson(json, archiveVersionSchema)?.version ?? 0;
  if (version > ARCHIVE_FORMAT_VERSION) throw new CodedError('import_newer_version');
  const manifest = parseJson(json, archiveManifestSchema);
  if (!manifest) throw new CodedError('import_damaged');
  return manifest.projectCount;
}

async function readProjectData(archive: Archive, projectIndex: number): Promise<ProjectData> {
  const directory = getProjectEntryDirectory(projectIndex);
  const data = parseJson(
    await readTextEntry(archive, `${directory}/${PROJECT_DATA_NAME}`),
    archivedProjectSchema,
  );
  const hasEveryMaster = data?.clips.every((clip) =>
    archive.entries.has(getMasterPath(directory, clip.takeId)),
  );
  if (!data || !hasEveryMaster) throw new CodedError('import_damaged');
  return data;
}

async function readTextEntry({ files, path, entries }: Archive, name: string): Promise<string> {
  const entry = entries.get(name);
  if (!entry) throw new CodedError('import_damaged');
  const chunks: Uint8Array[] = [];
  await readZipEntry(files, path, entry, async (chunk) => {
    chunks.push(chunk);
  });
  return new TextDecoder().decode(concatBytes(chunks));
}

async function unpackProjectFiles(
  { files, path, entries }: Archive,
  directory: string,
  control: TaskControl,
): Promise<void> {
  const fileEntries = [...entries.values()].filter(isProjectFileEntry);
  const total = sumBy(fileEntries, (entry) => entry.uncompressedBytes);
  const checkpoint = createCheckpoint(control.signal);
  let completed = 0;
  for (const entry of fileEntries) {
    await readZipEntry(files, path, entry, async (chunk) => {
      await files.appendBytes(`${directory}/${entry.name}`, chunk);
      completed += chunk.length;
      control.onProgress({ step: 'unpacking', completed, total });
      await checkpoint();
    });
  }
}
