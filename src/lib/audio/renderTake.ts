import { dbToAmplitude, FULL_SCALE, msToSamples } from './units';
import type { TakeEdits } from './takeAnalysis';

const FADE_LENGTH = msToSamples(8);
const LIMITER_THRESHOLD = FULL_SCALE * dbToAmplitude(-6);
// MP3 decoding overshoots, so the ceiling leaves some headroom.
const LIMITER_RANGE = FULL_SCALE * dbToAmplitude(-1.5) - LIMITER_THRESHOLD;

/** Applies a take's edits, in place, to a block of its master that starts at `blockStartSample`. */
export function applyTakeEdits(block: Int16Array, blockStartSample: number, take: TakeEdits): void {
  function scaleRange(start: number, end: number, startGain: number, endGain: number): void {
    const lastSample = Math.min(end, blockStartSample + block.length);
    for (let sample = Math.max(start, blockStartSample); sample < lastSample; sample++) {
      const progress = (sample - start) / Math.max(1, end - start - 1);
      block[sample - blockStartSample] *= startGain + (endGain - startGain) * progress;
    }
  }

  for (const { startSample, endSample, gainDb } of take.thumps) {
    const gain = dbToAmplitude(gainDb);
    scaleRange(startSample - FADE_LENGTH, startSample, 1, gain);
    scaleRange(startSample, endSample, gain, gain);
    scaleRange(endSample, endSample + FADE_LENGTH, gain, 1);
  }
  applyLimitedGain(block, dbToAmplitude(take.gainDb));
  scaleRange(take.trimStartSample, take.trimStartSample + FADE_LENGTH, 0, 1);
  scaleRange(take.trimEndSample - FADE_LENGTH, take.trimEndSample, 1, 0);
}

function applyLimitedGain(block: Int16Array, gain: number): void {
  for (let index = 0; index < block.length; index++) {
    const value = block[index] * gain;
    if (value > LIMITER_THRESHOLD) block[index] = limitMagnitude(value);
    else if (value < -LIMITER_THRESHOLD) block[index] = -limitMagnitude(-value);
    else block[index] = value;
  }
}

function limitMagnitude(magnitude: number): number {
  return (
    LIMITER_THRESHOLD + LIMITER_RANGE * Math.tanh((magnitude - LIMITER_THRESHOLD) / LIMITER_RANGE)
  );
}
