import { readEditedBlocks } from './wavFiles';
import { createSerialQueue, ignoreError } from '../../lib/async';
import { getMp3DurationMs, Mp3StreamEncoder, type Mp3File } from '../../lib/audio/mp3';
import { getRenderKey } from '../../lib/clips/renderKey';
import { getFileName, getMp3Path, getTempPath } from '../../lib/paths';
import type { Clip } from '../../types/clip';
import type { FileStore } from '../device/storage';

export function getClipMp3Path(clip: Clip): string {
  return getMp3Path(clip.projectId, getRenderKey(clip));
}

/** Encodes each clip once and keeps the MP3 beside its master. */
export class Mp3Cache {
  private readonly enqueue = createSerialQueue();

  constructor(private readonly files: FileStore) {}

  /** `yieldIfDue` is awaited between MP3 frames; it may throw to abandon the encoding. */
  async getMp3(clip: Clip, yieldIfDue: () => Promise<void>): Promise<Mp3File> {
    return (
      (await this.findCachedMp3(clip)) ??
      // The clip may be the one that the queue is encoding right now, so look again.
      this.enqueue(
        async () => (await this.findCachedMp3(clip)) ?? this.encodeClip(clip, yieldIfDue),
      )
    );
  }

  private async findCachedMp3(clip: Clip): Promise<Mp3File | null> {
    const path = getClipMp3Path(clip);
    const mp3 = describeMp3(path, (await this.files.getSize(path)) ?? 0);
    // A complete MP3 is longer than its clip, because the encoder pads it.
    return mp3.durationMs > clip.durationMs ? mp3 : null;
  }

  private async encodeClip(clip: Clip, yieldIfDue: () => Promise<void>): Promise<Mp3File> {
    await yieldIfDue();
    const path = getClipMp3Path(clip);
    const tempPath = getTempPath(getFileName(path));
    const encoder = new Mp3StreamEncoder(yieldIfDue);
    let byteCount = 0;
    const appendFrames = (bytes: Uint8Array): Promise<void> => {
      byteCount += bytes.length;
      return this.files.appendBytes(tempPath, bytes);
    };

    try {
      await this.files.removePath(tempPath);
      await readEditedBlocks(this.files, clip, async (block) =>
        appendFrames(await encoder.encodeSamples(block)),
      );
      await appendFrames(await encoder.flushFrames());
      await this.files.movePath(tempPath, path);
      return describeMp3(path, byteCount);
    } catch (error) {
      await this.files.removePath(tempPath).catch(ignoreError);
      throw error;
    }
  }
}

function describeMp3(path: string, byteCount: number): Mp3File {
  return { path, byteCount, durationMs: getMp3DurationMs(byteCount) };
}
