import { FULL_SCALE } from './units';
import { MASTER_SAMPLE_RATE } from '../../config/limits';
import { clamp, createRange, sumBy } from '../math';
import { concatSamples } from '../typedArrays';

const HALF_TAP_COUNT = 12;
const TAP_COUNT = HALF_TAP_COUNT * 2;
const PHASE_COUNT = 256;
// The cutoff is below the Nyquist frequency so that the short filter's transition band aliases little.
const CUTOFF_RATIO = 0.85;

/** Converts a stream to the master sample rate with a windowed-sinc polyphase filter. */
export class Resampler {
  private readonly kernels: number[][];
  private pendingSamples: Int16Array = new Int16Array(HALF_TAP_COUNT - 1);
  /** Position of the next output in `pendingSamples`, in 1/MASTER_SAMPLE_RATE of a sample. */
  private position = 0;

  constructor(readonly inputRate: number) {
    const cutoff = CUTOFF_RATIO * Math.min(1, MASTER_SAMPLE_RATE / inputRate);
    const phases = inputRate === MASTER_SAMPLE_RATE ? [] : createRange(0, PHASE_COUNT);
    this.kernels = phases.map((phase) => createKernel(phase / PHASE_COUNT, cutoff));
  }

  convertSamples(samples: Int16Array): Int16Array {
    if (this.inputRate === MASTER_SAMPLE_RATE) return samples;
    const input = concatSamples([this.pendingSamples, samples]);
    const endPosition = (input.length - TAP_COUNT + 1) * MASTER_SAMPLE_RATE;
    const output = new Int16Array(
      Math.max(0, Math.ceil((endPosition - this.position) / this.inputRate)),
    );

    for (let index = 0; index < output.length; index++, this.position += this.inputRate) {
      const exactStart = this.position / MASTER_SAMPLE_RATE;
      const start = Math.floor(exactStart);
      const kernel = this.kernels[Math.floor((exactStart - start) * PHASE_COUNT)];
      let sum = 0;
      for (let tap = 0; tap < TAP_COUNT; tap++) sum += input[start + tap] * kernel[tap];
      output[index] = clamp(Math.round(sum), -FULL_SCALE, FULL_SCALE - 1);
    }

    const consumedCount = Math.floor(this.position / MASTER_SAMPLE_RATE);
    this.pendingSamples = input.slice(consumedCount);
    this.position -= consumedCount * MASTER_SAMPLE_RATE;
    return output;
  }
}

function createKernel(fractionalOffset: number, cutoff: number): number[] {
  const weights = createRange(0, TAP_COUNT).map((tap) => {
    const angle = Math.PI * (tap - (HALF_TAP_COUNT - 1) - fractionalOffset);
    const sinc = angle === 0 ? 1 : Math.sin(angle * cutoff) / (angle * cutoff);
    const hannWindow = 0.5 + 0.5 * Math.cos(angle / HALF_TAP_COUNT);
    return sinc * hannWindow;
  });
  const totalWeight = sumBy(weights, (weight) => weight);
  return weights.map((weight) => weight / totalWeight);
}
