import { readEditedBlocks, WavFileWriter, type StoredAudio } from './wavFiles';
import {
  createSerialQueue,
  createTimeSlicer,
  FOREGROUND_SLICE_MS,
  ignoreError,
} from '../../lib/async';
import { CodedError, throwIfCancelled } from '../../lib/errors';
import { getTempPath } from '../../lib/paths';
import type { DeviceServices } from '../device';
import type { Playback } from '../device/audio';

// Enough queued clips that the player never runs dry, even on one-word phrases at double speed.
const LOOKAHEAD_CLIP_COUNT = 3;

export interface PlaybackRequest {
  readonly clips: readonly StoredAudio[];
  readonly rate: number;
  readonly signal: AbortSignal;
  readonly onClipStart?: (clipIndex: number) => void;
}

/**
 * Plays clips in order as they will sound in the book. It renders temporary WAVs rather than wait
 * for MP3s, which take seconds to encode and have padding between them. Resolves when playback
 * ends or is aborted.
 */
export async function playClips(
  { files, crypto, audioPlayer }: Pick<DeviceServices, 'files' | 'crypto' | 'audioPlayer'>,
  { clips, rate, signal, onClipStart }: PlaybackRequest,
): Promise<void> {
  if (signal.aborted) return;
  const directory = getTempPath(crypto.createUuid());
  const getPath = (clipIndex: number): string => `${directory}/${clipIndex}.wav`;
  const enqueue = createSerialQueue();
  const yieldIfDue = createTimeSlicer(FOREGROUND_SLICE_MS);
  let playback: Playback | undefined;
  let renderedCount = 0;

  async function renderNextClip(): Promise<string> {
    const writer = await WavFileWriter.createFile(files, getPath(renderedCount));
    await readEditedBlocks(files, clips[renderedCount], async (block) => {
      throwIfCancelled(signal);
      await writer.appendSamples(block);
      await yieldIfDue();
    });
    await writer.finishFile();
    renderedCount++;
    return writer.path;
  }

  async function refillQueue(playingIndex: number): Promise<void> {
    while (renderedCount < Math.min(clips.length, playingIndex + 1 + LOOKAHEAD_CLIP_COUNT)) {
      await playback?.appendTrack(await renderNextClip());
    }
    if (playingIndex > 0) await files.removePath(getPath(playingIndex - 1));
  }

  try {
    await new Promise<void>((resolve, reject) => {
      function handleClipStart(clipIndex: number): void {
        if (signal.aborted) return;
        onClipStart?.(clipIndex);
        enqueue(() => refillQueue(clipIndex)).catch(reject);
      }

      signal.addEventListener('abort', () => resolve());
      enqueue(async () => {
        const paths = [await renderNextClip()];
        if (clips.length > 1) paths.push(await renderNextClip());
        throwIfCancelled(signal);
        playback = await audioPlayer.startPlayback(paths, rate, {
          onTrackStart: handleClipStart,
          onEnd: (reason) =>
            reason === 'failed' ? reject(new CodedError('playback_failed')) : resolve(),
        });
        handleClipStart(0);
      }).catch(reject);
    });
  } finally {
    await enqueue(async () => playback?.stopPlayback());
    await files.removePath(directory).catch(ignoreError);
  }
}
