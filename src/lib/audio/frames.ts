import { FRAME_LENGTH, FULL_SCALE } from './units';
import { concatSamples } from '../typedArrays';

const CLIPPING_LEVEL = 32_400;
const FULL_SCALE_ENERGY = FRAME_LENGTH * FULL_SCALE ** 2;

/** Powers are mean squares relative to full scale. */
export interface Frame {
  /** Above about 110 Hz, which leaves out hum and handling rumble. */
  readonly power: number;
  /** Above about 1.7 kHz, where soft consonants stand out from room noise. */
  readonly highPower: number;
  /** Largest absolute sample. */
  readonly peak: number;
  readonly clippedCount: number;
}

/** A range of frame indices; `end` is exclusive. */
export interface FrameRange {
  readonly start: number;
  readonly end: number;
}

/** Reduces a sample stream to frames. This is the only analysis that visits every sample. */
export class FrameAnalyzer {
  private remainder: Int16Array = new Int16Array();
  private lowState = 0;
  private midState = 0;

  analyzeSamples(samples: Int16Array): Frame[] {
    const input = concatSamples([this.remainder, samples]);
    const frames: Frame[] = [];
    let start = 0;
    for (; start + FRAME_LENGTH <= input.length; start += FRAME_LENGTH) {
      frames.push(this.analyzeFrame(input, start));
    }
    this.remainder = input.slice(start);
    return frames;
  }

  private analyzeFrame(input: Int16Array, start: number): Frame {
    const end = start + FRAME_LENGTH;
    let { lowState, midState } = this;
    let energy = 0;
    let highEnergy = 0;
    let peak = 0;
    let clippedCount = 0;
    // Two one-pole low-pass filters in 24.8 fixed point: integer arithmetic is faster without a JIT.
    for (let index = start; index < end; index++) {
      const sample = input[index];
      const scaled = sample << 8;
      lowState += (scaled - lowState) >> 5;
      midState += ((scaled - midState) * 3) >> 3;
      const aboveLow = (scaled - lowState) >> 8;
      const aboveMid = (scaled - midState) >> 8;
      energy += aboveLow * aboveLow;
      highEnergy += aboveMid * aboveMid;
      const magnitude = sample < 0 ? -sample : sample;
      if (magnitude > peak) peak = magnitude;
      if (magnitude >= CLIPPING_LEVEL) clippedCount++;
    }
    this.lowState = lowState;
    this.midState = midState;
    return {
      power: energy / FULL_SCALE_ENERGY,
      highPower: highEnergy / FULL_SCALE_ENERGY,
      peak,
      clippedCount,
    };
  }
}

/** The maximal runs of true values. */
export function findRuns(flags: readonly boolean[]): FrameRange[] {
  const runs: FrameRange[] = [];
  let start = flags.indexOf(true);
  while (start >= 0) {
    const firstFalseIndex = flags.indexOf(false, start);
    const end = firstFalseIndex < 0 ? flags.length : firstFalseIndex;
    runs.push({ start, end });
    start = flags.indexOf(true, end);
  }
  return runs;
}
