import { ClipJournal } from './clipJournal';
import type { ProjectContext } from './openProject';
import { listAudioPaths, writeSidecars } from './takeFiles';
import type { ProjectData, StorageDevice } from './types';
import { FILE_BATCH_SIZE, ignoreError, mapInBatches } from '../../lib/async';
import { sumBy } from '../../lib/math';
import { getFileName, getMasterPath, getMediaDirectory, getTempPath } from '../../lib/paths';
import { listMediaPaths } from '../../lib/project/media';
import type { FileStore } from '../device/storage';
import { assertFreeSpace } from '../storage/freeSpace';
import { getKey, type KeyPrefix } from '../storage/keys';
import { removeRecords } from '../storage/recordTable';

// Adding and deleting a project take many writes. A tombstone row makes each atomic: a project
// that has one is hidden, and is purged at the next start-up.

const RECORD_PREFIXES: readonly KeyPrefix[] = ['project', 'clips', 'media', 'draft'];

export interface ProjectFile {
  readonly path: string;
  /** Relative to the project's directory. */
  readonly relativePath: string;
  readonly byteCount: number;
}

export function writeTombstone(device: StorageDevice, projectId: string): Promise<void> {
  return device.keyValueStore.setItem(getKey('tombstone', projectId), 'true');
}

/** Removes a project that has a tombstone, and the tombstone last. */
export async function purgeProject(device: StorageDevice, projectId: string): Promise<void> {
  await removeRecords(
    device.keyValueStore,
    RECORD_PREFIXES.map((prefix) => getKey(prefix, projectId)),
  );
  await device.files.removePath(projectId);
  await device.keyValueStore.removeItems([getKey('tombstone', projectId)]);
}

/** Stores `data` under a new ID, with `stagingDirectory` as its directory, and returns the ID. */
export async function insertProject(
  { device, records }: ProjectContext,
  data: ProjectData,
  stagingDirectory: string,
): Promise<string> {
  const projectId = device.crypto.createUuid();
  const { project, media, clips } = reassignProjectId(data, projectId);
  await writeTombstone(device, projectId);
  try {
    const hasFiles = (await device.files.listDirectory(stagingDirectory)).length > 0;
    if (hasFiles) await device.files.movePath(stagingDirectory, projectId);
    await writeSidecars(device.files, clips);
    await new ClipJournal(device.keyValueStore, projectId).writeList({ clips, textRevision: null });
    await records.writeMedia(projectId, media);
    await records.writeProject(project);
    await device.keyValueStore.removeItems([getKey('tombstone', projectId)]);
    return projectId;
  } catch (error) {
    await purgeProject(device, projectId).catch(ignoreError);
    throw error;
  }
}

/** The audio and media files that `data` refers to and that exist. */
export async function listProjectFiles(
  files: FileStore,
  data: ProjectData,
): Promise<ProjectFile[]> {
  const paths = [...data.clips.flatMap(listAudioPaths), ...data.media.flatMap(listMediaPaths)];
  const sizes = await mapInBatches(paths, FILE_BATCH_SIZE, (path) => files.getSize(path));
  return paths.flatMap((path, index) => {
    const byteCount = sizes[index];
    const relativePath = path.slice(path.indexOf('/') + 1);
    return byteCount === null ? [] : [{ path, relativePath, byteCount }];
  });
}

/** Stores `data` as a new project with its own copy of every file, and returns the new ID. */
export async function copyProject(context: ProjectContext, data: ProjectData): Promise<string> {
  const { files, crypto } = context.device;
  const projectFiles = await listProjectFiles(files, data);
  await assertFreeSpace(
    files,
    sumBy(projectFiles, (file) => file.byteCount),
  );
  const stagingDirectory = getTempPath(crypto.createUuid());
  try {
    await mapInBatches(projectFiles, FILE_BATCH_SIZE, (file) =>
      files.copyFile(file.path, `${stagingDirectory}/${file.relativePath}`),
    );
    return await insertProject(context, data, stagingDirectory);
  } finally {
    await files.removePath(stagingDirectory).catch(ignoreError);
  }
}

function reassignProjectId({ project, media, clips }: ProjectData, projectId: string): ProjectData {
  const toMediaPath = (path: string): string =>
    `${getMediaDirectory(projectId)}/${getFileName(path)}`;
  return {
    project: { ...project, id: projectId, createdAt: new Date().toISOString() },
    media: media.map((item) => ({
      ...item,
      projectId,
      localPath: toMediaPath(item.localPath),
      posterPath: item.posterPath && toMediaPath(item.posterPath),
    })),
    clips: clips.map((clip) => ({
      ...clip,
      projectId,
      filePath: getMasterPath(projectId, clip.takeId),
    })),
  };
}
