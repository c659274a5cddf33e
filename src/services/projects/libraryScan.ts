import type { ProjectContext } from './openProject';
import { removeAllPartialBooks } from './partialBooks';
import { purgeProject } from './projectLifecycle';
import { salvageFields } from './salvage';
import { listTakeDirectory } from './takeFiles';
import type { StorageDevice } from './types';
import { TEMP_DIRECTORY } from '../../lib/paths';
import type { ProjectSummary } from '../../types/project';
import type { FileStore } from '../device/storage';
import { listProjectIds } from '../storage/keys';
import type { UnreadableReason } from '../storage/recordTable';

/** A project that cannot be opened. Its stored data is left untouched. */
export interface UnreadableProject {
  readonly id: string;
  readonly reason: UnreadableReason;
  /** Empty if it is unreadable too. */
  readonly title: string;
}

export interface LibraryContent {
  /** In Home's order. */
  readonly projects: readonly ProjectSummary[];
  readonly unreadableProjects: readonly UnreadableProject[];
}

/** Lists every project from its head row alone, so that the size of a book does not matter. */
export async function scanLibrary({ device, records }: ProjectContext): Promise<LibraryContent> {
  const [keys, order] = await Promise.all([device.keyValueStore.listKeys(), records.readOrder()]);
  const deletedIds = new Set(listProjectIds(keys, 'tombstone'));
  const projectIds = listProjectIds(keys, 'project').filter((id) => !deletedIds.has(id));
  const [results, unindexedIds] = await Promise.all([
    records.readSummaries(projectIds),
    findUnindexedProjectIds(device.files, new Set([...projectIds, ...deletedIds])),
  ]);

  const projects: ProjectSummary[] = [];
  const unreadableProjects = unindexedIds.map((id): UnreadableProject => ({
    id,
    reason: 'damaged',
    title: '',
  }));
  for (const [index, result] of results.entries()) {
    const id = projectIds[index];
    if (result.status === 'ok') {
      projects.push(result.value);
    } else if (result.status !== 'missing') {
      const { title } = salvageFields((await records.readPartialRecord(id)).summary);
      unreadableProjects.push({ id, reason: result.status, title });
    }
  }
  return { projects: sortProjects(projects, order), unreadableProjects };
}

/** Clears what an interrupted run left behind. It never touches a take or a finished book. */
export async function sweepTemporaryData(device: StorageDevice): Promise<void> {
  await removeAllPartialBooks(device.files);
  await device.files.removePath(TEMP_DIRECTORY);
  const keys = await device.keyValueStore.listKeys();
  for (const projectId of listProjectIds(keys, 'tombstone')) await purgeProject(device, projectId);
}

/** Directories that hold recordings although the index has no record of them. */
async function findUnindexedProjectIds(
  files: FileStore,
  knownIds: ReadonlySet<string>,
): Promise<string[]> {
  const projectIds: string[] = [];
  for (const { name, isDirectory } of await files.listDirectory('')) {
    if (!isDirectory || name === TEMP_DIRECTORY || knownIds.has(name)) continue;
    const paths = await listTakeDirectory(files, name);
    if (paths.some((path) => path.endsWith('.wav'))) projectIds.push(name);
  }
  return projectIds;
}

/** Projects that the stored order lacks go first, newest at the top. */
function sortProjects(projects: ProjectSummary[], order: readonly string[]): ProjectSummary[] {
  const positions = new Map(order.map((id, index) => [id, index]));
  const getPosition = (project: ProjectSummary): number => positions.get(project.id) ?? -1;
  return projects.sort(
    (left, right) =>
      getPosition(left) - getPosition(right) || (left.createdAt < right.createdAt ? 1 : -1),
  );
}
