import type { Frame, FrameRange } from './frames';
import { bridgeGaps, type NoiseFloor } from './speechDetection';
import { framesToMs, FULL_SCALE, msToFrames, powerToDb } from './units';
import { sumBy } from '../math';

const TARGET_LOUDNESS_DB = -21;
const MAX_GAIN_DB = 36;
const MAX_NOISE_DB = -36;
// Rendering compresses peaks, so one plosive need not lower a whole clip.
const MAX_PEAK_DB = 3;
// Approximates the treble shelf of the K-weighting in ITU-R BS.1770.
const HIGH_POWER_WEIGHT = 2.5;
// BS.1770 averages 400 ms blocks, so shorter silences count towards loudness.
const MAX_INCLUDED_GAP_FRAMES = msToFrames(400);
const RELIABLE_SPEECH_MS = 1000;
const CAPTURE_LOUDNESS_SMOOTHING = 0.4;

/** Chooses the gain of each take of one capture. */
export class Leveler {
  private captureLoudnessDb: number | null = null;

  computeGainDb(
    frames: readonly Frame[],
    speech: readonly FrameRange[],
    noise: NoiseFloor,
  ): number {
    const speechFrames = bridgeGaps(speech, MAX_INCLUDED_GAP_FRAMES).flatMap(({ start, end }) =>
      frames.slice(start, end),
    );
    const weightedPower = sumBy(
      speechFrames,
      (frame) => frame.power + HIGH_POWER_WEIGHT * frame.highPower,
    );
    const takeLoudnessDb = powerToDb(weightedPower / speechFrames.length);

    // One word is louder or softer than the next by nature. Levelling it on its own would pump, so
    // a short take leans on the loudness of the takes read just before it.
    const confidence = Math.min(1, framesToMs(speechFrames.length) / RELIABLE_SPEECH_MS);
    const referenceDb = this.captureLoudnessDb ?? takeLoudnessDb;
    const deviationDb = confidence * (takeLoudnessDb - referenceDb);
    this.captureLoudnessDb = referenceDb + CAPTURE_LOUDNESS_SMOOTHING * deviationDb;

    const peak = speechFrames.reduce((highest, frame) => Math.max(highest, frame.peak), 1);
    const gainDb = Math.min(
      TARGET_LOUDNESS_DB - (referenceDb + deviationDb),
      MAX_PEAK_DB - powerToDb((peak / FULL_SCALE) ** 2),
      MAX_NOISE_DB - powerToDb(noise.power),
      MAX_GAIN_DB,
    );
    return Math.round(gainDb * 10) / 10;
  }
}
