import { getClipMp3Path, type Mp3Cache } from './mp3Cache';
import { createSerialQueue, ignoreError } from '../../lib/async';
import { getFileName } from '../../lib/paths';
import type { Clip } from '../../types/clip';
import { createCheckpoint } from '../progress';
import type { OpenProject } from '../projects/openProject';
import type { Transport } from '../recording/transport';

// A tap waits for the slice that is running. Without a JIT, this is one MP3 frame.
const BACKGROUND_SLICE_MS = 3;
// Lets the screen finish opening before a novel's directory is listed.
const START_DELAY_MS = 1000;
// Lets the highlight be painted first.
const TAP_DELAY_MS = 100;

/**
 * Encodes the project's good clips as they arrive, until the returned function is called. During a
 * recording a new take waits for the next tap, because that is when another tap is least likely.
 */
export function startBackgroundEncoding(
  mp3Cache: Mp3Cache,
  project: OpenProject,
  { activity, cursor }: Transport,
): () => void {
  const controller = new AbortController();
  const enqueue = createSerialQueue();
  const yieldIfDue = createCheckpoint(controller.signal, BACKGROUND_SLICE_MS);
  let visitedClips: readonly (Clip | undefined)[] = [];
  let fileNames: ReadonlySet<string> | null = null;
  let isScheduled = false;

  async function encodeNewClips(): Promise<void> {
    isScheduled = false;
    fileNames ??= await project.scanTakeFiles();
    const { goodClips } = project.snapshot.getState();
    const changedClips = goodClips.filter((clip, index) => clip !== visitedClips[index]);
    visitedClips = goodClips;
    for (const clip of changedClips) {
      await yieldIfDue();
      if (!clip || fileNames.has(getFileName(getClipMp3Path(clip)))) continue;
      // A clip that fails here is tried again by Create, which can tell the user why.
      await mp3Cache.getMp3(clip, yieldIfDue).catch(ignoreError);
    }
  }

  function schedulePass(): void {
    if (isScheduled) return;
    isScheduled = true;
    enqueue(encodeNewClips).catch(ignoreError);
  }

  function schedulePassAfterTap(): void {
    clearTimeout(timer);
    timer = setTimeout(schedulePass, TAP_DELAY_MS);
  }

  let timer = setTimeout(schedulePass, START_DELAY_MS);
  const subscriptions = [
    project.snapshot.subscribe(() => {
      if (activity.getState() !== 'recording') schedulePass();
    }),
    cursor.subscribe(schedulePassAfterTap),
    activity.subscribe(schedulePassAfterTap),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    controller.abort();
  };
}
