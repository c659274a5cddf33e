import type { ProjectData, ProjectSnapshot, StorageDevice } from './types';
import { indexClips } from '../../lib/clips/clipIndex';
import { parseJson } from '../../lib/json';
import { getBookDirectory, getBuildManifestPath } from '../../lib/paths';
import { getBuildSettingsKey, serializeBuildInputs } from '../../lib/project/buildInputs';
import { buildManifestSchema, type BuildManifest } from '../../types/build';
import type { Settings } from '../../types/settings';
import type { BookText } from '../../types/text';
import type { FileStore } from '../device/storage';

export type SnapshotSource = ProjectData & { readonly text: BookText };

export async function readBuildManifest(
  files: FileStore,
  projectId: string,
): Promise<BuildManifest | undefined> {
  const json = await files
    .readText(getBuildManifestPath(getBookDirectory(projectId)))
    .catch(() => '');
  return parseJson(json, buildManifestSchema);
}

/** Indexes the clips and derives the project's status from them and from the book on disk. */
export async function deriveSnapshot(
  device: StorageDevice,
  settings: Settings,
  { project, media, clips, text }: SnapshotSource,
): Promise<ProjectSnapshot> {
  const phraseCount = text.phrases.length;
  const snapshot = { project, media, clips, text, ...indexClips(clips, phraseCount) };
  const isRecorded = snapshot.missingIndices.length === 0;
  const manifest = isRecorded ? await readBuildManifest(device.files, project.id) : undefined;
  const isBuilt =
    manifest !== undefined &&
    manifest.fingerprint ===
      (await device.crypto.hashText(serializeBuildInputs(snapshot, settings)));
  const unbuiltStatus = isRecorded ? 'recorded' : 'draft';

  return {
    ...snapshot,
    project: {
      ...project,
      phraseCount,
      recordedCount: phraseCount - snapshot.missingIndices.length,
      status: isBuilt ? 'built' : unbuiltStatus,
      builtPath: isBuilt ? getBookDirectory(project.id) : null,
      builtAt: isBuilt ? manifest.builtAt : null,
      builtSettingsKey: isBuilt ? getBuildSettingsKey(settings) : null,
    },
  };
}
