import { applyTakeEdits } from '../../lib/audio/renderTake';
import { msToSamples } from '../../lib/audio/units';
import {
  BYTES_PER_SAMPLE,
  bytesToSamples,
  createWavHeader,
  parseWavHeader,
  samplesToBytes,
  WAV_HEADER_BYTES,
} from '../../lib/audio/wav';
import { CodedError } from '../../lib/errors';
import type { TakeAudio } from '../../types/clip';
import type { FileStore } from '../device/storage';

// Audio is processed in blocks so that memory does not grow with the length of a take.
const BLOCK_LENGTH = msToSamples(3000);

/** A take and the path of its master. A `Clip` is one. */
export interface StoredAudio extends TakeAudio {
  readonly filePath: string;
}

export type BlockConsumer = (block: Int16Array, blockStartSample: number) => void | Promise<void>;

/** Streams the master's samples in `[startSample, endSample)`, as captured. */
export async function readMasterBlocks(
  files: FileStore,
  audio: StoredAudio,
  startSample: number,
  endSample: number,
  consumeBlock: BlockConsumer,
): Promise<void> {
  const header = await files.readRange(audio.filePath, 0, WAV_HEADER_BYTES);
  if (parseWavHeader(header) !== audio.sampleCount) throw new CodedError('clip_damaged');
  const lastSample = Math.min(endSample, audio.sampleCount);
  for (let start = Math.max(0, startSample); start < lastSample; start += BLOCK_LENGTH) {
    const byteCount = Math.min(BLOCK_LENGTH, lastSample - start) * BYTES_PER_SAMPLE;
    const bytes = await files.readRange(
      audio.filePath,
      WAV_HEADER_BYTES + start * BYTES_PER_SAMPLE,
      byteCount,
    );
    if (bytes.length < byteCount) throw new CodedError('clip_damaged');
    await consumeBlock(bytesToSamples(bytes), start);
  }
}

/** Streams the take as it sounds in the book: trimmed, levelled and faded. */
export function readEditedBlocks(
  files: FileStore,
  audio: StoredAudio,
  consumeBlock: BlockConsumer,
): Promise<void> {
  return readMasterBlocks(
    files,
    audio,
    audio.trimStartSample,
    audio.trimEndSample,
    (block, blockStartSample) => {
      applyTakeEdits(block, blockStartSample, audio);
      return consumeBlock(block, blockStartSample);
    },
  );
}

/** Writes a WAV block by block. The caller awaits each call before the next. */
export class WavFileWriter {
  private sampleCount = 0;

  private constructor(
    private readonly files: FileStore,
    readonly path: string,
  ) {}

  static async createFile(files: FileStore, path: string): Promise<WavFileWriter> {
    await files.writeFile(path, createWavHeader(0));
    return new WavFileWriter(files, path);
  }

  async appendSamples(samples: Int16Array): Promise<void> {
    await this.files.appendBytes(this.path, samplesToBytes(samples));
    this.sampleCount += samples.length;
  }

  finishFile(): Promise<void> {
    return this.files.writeRange(this.path, 0, createWavHeader(this.sampleCount));
  }
}
