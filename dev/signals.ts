import { MASTER_SAMPLE_RATE } from '../src/config/limits';

// Test signals. Each phrase is "spoken" as a tone of its own pitch, which identifies it later.

const RAMP_SECONDS = 0.03;
const ROOM_NOISE_AMPLITUDE = 20;

/** A seeded generator of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function createNoise(
  durationMs: number,
  amplitude = ROOM_NOISE_AMPLITUDE,
  sampleRate = MASTER_SAMPLE_RATE,
): Int16Array {
  const random = createRandom(durationMs);
  return new Int16Array(Math.round((durationMs * sampleRate) / 1000)).map(
    () => (random() * 2 - 1) * amplitude,
  );
}

/** A tone over room noise. */
export function createTone(
  pitchHz: number,
  durationMs: number,
  amplitude = 6000,
  sampleRate = MASTER_SAMPLE_RATE,
): Int16Array {
  return createNoise(durationMs, ROOM_NOISE_AMPLITUDE, sampleRate).map((noise, index) => {
    const seconds = index / sampleRate;
    const envelope = Math.min(
      1,
      seconds / RAMP_SECONDS,
      (durationMs / 1000 - seconds) / RAMP_SECONDS,
    );
    return noise + amplitude * envelope * Math.sin(2 * Math.PI * pitchHz * seconds);
  });
}

/** The pitches of the tones in the samples, in order, rounded to 50 Hz. */
export function detectPitches(samples: Int16Array | Float32Array): number[] {
  const windowLength = MASTER_SAMPLE_RATE / 10;
  const threshold = samples instanceof Int16Array ? 600 : 0.02;
  const pitches: number[] = [];
  for (let start = 0; start + windowLength <= samples.length; start += windowLength) {
    const window = Array.from(samples.subarray(start, start + windowLength));
    const isFilled = [window.slice(0, 80), window.slice(-80)].every(
      (edge) => Math.max(...edge) > threshold,
    );
    if (!isFilled) continue;
    const cycleCount = window.filter(
      (sample, index) => sample >= 0 && window[index - 1] < 0,
    ).length;
    const pitchHz = Math.round((cycleCount * 10) / 50) * 50;
    if (pitchHz !== pitches.at(-1)) pitches.push(pitchHz);
  }
  return pitches;
}
