import { msToSamples, samplesToMs } from './units';

const OBSERVATION_COUNT = 50;

/** Maps clock times to sample positions by counting samples; buffer timestamps are unreliable. */
export class CaptureClock {
  private startTimesMs: number[] = [];

  /** Records that `totalSampleCount` samples had arrived by `timeMs`. */
  observeArrival(totalSampleCount: number, timeMs: number): void {
    this.startTimesMs = [...this.startTimesMs, timeMs - samplesToMs(totalSampleCount)].slice(
      -OBSERVATION_COUNT,
    );
  }

  getSampleAt(timeMs: number): number {
    // Delivery is only ever late, so the earliest implied start is the most accurate.
    return Math.max(0, msToSamples(timeMs - Math.min(...this.startTimesMs)));
  }
}
