import { z } from 'zod';

import { STORAGE_FORMAT_VERSION } from '../../config/limits';
import { FILE_BATCH_SIZE, mapInBatches } from '../../lib/async';
import { listTakes } from '../../lib/clips/clipChanges';
import { getRenderKey } from '../../lib/clips/renderKey';
import { parseJson } from '../../lib/json';
import { getClipsDirectory, getMasterPath, getMp3Path, getSidecarPath } from '../../lib/paths';
import { clipSchema, type Clip } from '../../types/clip';
import type { FileStore } from '../device/storage';

// Each clip is also written to a sidecar beside its master, so that a lost list can be rebuilt.
const sidecarSchema = z.object({
  version: z.literal(STORAGE_FORMAT_VERSION),
  savedAt: z.number(),
  clip: clipSchema,
});

export async function writeSidecars(files: FileStore, clips: readonly Clip[]): Promise<void> {
  await mapInBatches(clips, FILE_BATCH_SIZE, (clip) =>
    files.writeFile(
      getSidecarPath(clip.projectId, clip.takeId),
      JSON.stringify({ version: STORAGE_FORMAT_VERSION, savedAt: Date.now(), clip }),
    ),
  );
}

/** The clips that the sidecars describe, in phrase order and newest first within a phrase. */
export async function readSidecars(files: FileStore, projectId: string): Promise<Clip[]> {
  const paths = (await listTakeDirectory(files, projectId)).filter((path) =>
    path.endsWith('.json'),
  );
  const texts = await mapInBatches(paths, FILE_BATCH_SIZE, (path) => files.readText(path));
  const sidecars = texts.flatMap((text) => parseJson(text, sidecarSchema) ?? []);
  sidecars.sort((left, right) => right.savedAt - left.savedAt);

  // An interrupted retake or undo leaves two sidecars for one pair of takes; the newer one wins.
  const seenTakeIds = new Set<string>();
  const clips: Clip[] = [];
  for (const { clip } of sidecars) {
    if (seenTakeIds.has(clip.takeId)) continue;
    const isPreviousTakeShared = seenTakeIds.has(clip.previousTake?.takeId ?? '');
    clips.push(isPreviousTakeShared ? { ...clip, previousTake: null } : clip);
    listTakes(clip).forEach((take) => seenTakeIds.add(take.takeId));
  }
  return clips.sort((left, right) => left.phraseIndex - right.phraseIndex);
}

/** The masters and cached MP3s that the clip refers to. An MP3 may not exist yet. */
export function listAudioPaths(clip: Clip): string[] {
  return listTakes(clip).flatMap((take) => [
    getMasterPath(clip.projectId, take.takeId),
    getMp3Path(clip.projectId, getRenderKey(take)),
  ]);
}

export function listClipPaths(clip: Clip): string[] {
  return [getSidecarPath(clip.projectId, clip.takeId), ...listAudioPaths(clip)];
}

export async function listTakeDirectory(files: FileStore, projectId: string): Promise<string[]> {
  const directory = getClipsDirectory(projectId);
  return (await files.listNames(directory)).map((name) => `${directory}/${name}`);
}

/** Those of `paths` that none of `clips` refers to. */
export function findUnreferencedPaths(paths: readonly string[], clips: readonly Clip[]): string[] {
  const referencedPaths = new Set(clips.flatMap(listClipPaths));
  return paths.filter((path) => !referencedPaths.has(path));
}

export async function removePaths(files: FileStore, paths: readonly string[]): Promise<void> {
  await mapInBatches(paths, FILE_BATCH_SIZE, (path) => files.removePath(path));
}
