// The only file that uses the LGPL-licensed encoder. See docs/releasing.md before changing that.
import { Mp3Encoder } from '@breezystack/lamejs';

import { samplesToMs } from './units';
import { MASTER_SAMPLE_RATE } from '../../config/limits';
import { concatBytes } from '../typedArrays';

// At this sample rate and bit rate the encoder does not resample; its resampler can output silence.
const BIT_RATE_KBPS = 48;
const SAMPLES_PER_FRAME = 576;
const FRAME_MS = samplesToMs(SAMPLES_PER_FRAME);
const MAX_PADDING_FRAME_COUNT = 3;

export interface Mp3File {
  readonly path: string;
  readonly byteCount: number;
  readonly durationMs: number;
}

/** A constant-rate mono encoder. `yieldIfDue` is awaited between frames. */
export class Mp3StreamEncoder {
  private readonly encoder = new Mp3Encoder(1, MASTER_SAMPLE_RATE, BIT_RATE_KBPS);
  private sampleCount = 0;

  constructor(private readonly yieldIfDue: () => Promise<void>) {}

  async encodeSamples(samples: Int16Array): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    this.sampleCount += samples.length;
    for (let start = 0; start < samples.length; start += SAMPLES_PER_FRAME) {
      await this.yieldIfDue();
      chunks.push(this.encoder.encodeBuffer(samples.subarray(start, start + SAMPLES_PER_FRAME)));
    }
    return concatBytes(chunks);
  }

  /** Gives the bytes of the library's `flush`, which encodes up to four frames without yielding. */
  flushFrames(): Promise<Uint8Array> {
    const frameCount = Math.ceil(this.sampleCount / SAMPLES_PER_FRAME) + MAX_PADDING_FRAME_COUNT;
    return this.encodeSamples(new Int16Array(frameCount * SAMPLES_PER_FRAME - this.sampleCount));
  }
}

/** The length of the frames written, which includes the encoder's delay and padding. */
export function getMp3DurationMs(byteCount: number): number {
  const frameCount = Math.round((byteCount * 8) / BIT_RATE_KBPS / FRAME_MS);
  return Math.floor(frameCount * FRAME_MS);
}

export function estimateMp3Bytes(durationMs: number): number {
  return Math.ceil(((durationMs + MAX_PADDING_FRAME_COUNT * FRAME_MS) * BIT_RATE_KBPS) / 8);
}
