import { getClipMp3Path, type Mp3Cache } from './mp3Cache';
import { createSerialQueue, ignoreError } from '../../lib/async';
import type { Clip } from '../../types/clip';
import { createCheckpoint } from '../progress';
import type { OpenProject } from '../projects/openProject';

const BACKGROUND_SLICE_MS = 8;
// Lets the screen finish opening before a novel's directory is listed.
const START_DELAY_MS = 1000;

/** Encodes the project's good clips as they arrive, until the returned function is called. */
export function startBackgroundEncoding(mp3Cache: Mp3Cache, project: OpenProject): () => void {
  const controller = new AbortController();
  const enqueue = createSerialQueue();
  const yieldIfDue = createCheckpoint(controller.signal, BACKGROUND_SLICE_MS);
  const visitedClips = new WeakSet<Clip>();
  let cachedPaths: ReadonlySet<string> | null = null;
  let isScheduled = false;

  async function encodeNewClips(): Promise<void> {
    isScheduled = false;
    cachedPaths ??= await project.scanTakeFiles();
    for (const clip of project.snapshot.getState().goodClips) {
      if (!clip || visitedClips.has(clip)) continue;
      visitedClips.add(clip);
      if (cachedPaths.has(getClipMp3Path(clip))) continue;
      await yieldIfDue();
      // A clip that fails here is tried again by Create, which can tell the user why.
      await mp3Cache.getMp3(clip, yieldIfDue).catch(ignoreError);
    }
  }

  function schedulePass(): void {
    if (isScheduled) return;
    isScheduled = true;
    enqueue(encodeNewClips).catch(ignoreError);
  }

  const timer = setTimeout(schedulePass, START_DELAY_MS);
  const unsubscribe = project.snapshot.subscribe(schedulePass);
  return () => {
    clearTimeout(timer);
    unsubscribe();
    controller.abort();
  };
}
