import { MASTER_SAMPLE_RATE } from '../../config/limits';

export const FULL_SCALE = 32_768;
/** Samples per analysis frame: about 11.6 ms. */
export const FRAME_LENGTH = 256;

export function samplesToMs(sampleCount: number): number {
  return (sampleCount * 1000) / MASTER_SAMPLE_RATE;
}

export function msToSamples(ms: number): number {
  return Math.round((ms * MASTER_SAMPLE_RATE) / 1000);
}

export function framesToMs(frameCount: number): number {
  return samplesToMs(frameCount * FRAME_LENGTH);
}

export function msToFrames(ms: number): number {
  return Math.round(msToSamples(ms) / FRAME_LENGTH);
}

/** Converts a mean square, or a ratio of two, to decibels. */
export function powerToDb(power: number): number {
  return 10 * Math.log10(power);
}

export function dbToPower(db: number): number {
  return 10 ** (db / 10);
}

export function dbToAmplitude(db: number): number {
  return 10 ** (db / 20);
}
