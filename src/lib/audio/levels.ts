import type { Frame } from './frames';
import { powerToDb } from './units';
import { clamp } from '../math';

const METER_RANGE_DB = 60;
const METER_TOP_DB = -8;

/** The level meter's fill, 0–1, for the loudest of `frames`. */
export function getMeterLevel(frames: readonly Frame[]): number {
  const power = frames.reduce((highest, frame) => Math.max(highest, frame.power), 0);
  return clamp(1 + (powerToDb(power) - METER_TOP_DB) / METER_RANGE_DB, 0, 1);
}

/** Raises each of `peaks` to the largest magnitude among the block's samples in its bar. */
export function accumulatePeaks(
  peaks: number[],
  samplesPerBar: number,
  block: Int16Array,
  blockStartSample: number,
): void {
  for (let start = 0; start < block.length;) {
    const barIndex = Math.floor((blockStartSample + start) / samplesPerBar);
    const end = Math.min(block.length, (barIndex + 1) * samplesPerBar - blockStartSample);
    let peak = peaks[barIndex] ?? 0;
    for (; start < end; start++) {
      const magnitude = block[start] < 0 ? -block[start] : block[start];
      if (magnitude > peak) peak = magnitude;
    }
    peaks[barIndex] = peak;
  }
}
