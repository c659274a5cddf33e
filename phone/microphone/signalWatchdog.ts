import { Platform } from 'react-native';
import { startPolling } from '../polling';

const POLL_INTERVAL_MS = 100;
/** An input can be slow to start, but then sends a buffer about every 100 ms. */
const FIRST_BUFFER_TIMEOUT_MS = 3000;
const NEXT_BUFFER_TIMEOUT_MS = 800;
/** Longer than a reader's pause, in which a headset with a noise gate also sends exact zeros. */
const MAX_ZERO_RUN_SECONDS = 5;

export interface SignalWatchdog {
  inspectBuffer(samples: Int16Array, sampleRate: number): void;
  stopWatchdog(): void;
}

/**
 * Reports that the system took the microphone, for which `AudioStream` has no event. iOS stops
 * sending buffers; Android keeps sending them, filled with zeros.
 */
export function startSignalWatchdog(onSignalLoss: () => void): SignalWatchdog {
  let remainingMs = FIRST_BUFFER_TIMEOUT_MS;
  let zeroSampleCount = 0;

  // Polls are counted instead of reading a clock, because buffers queue up during a stall.
  const stopWatchdog = startPolling(POLL_INTERVAL_MS, () => {
    remainingMs -= POLL_INTERVAL_MS;
    if (remainingMs <= 0) onSignalLoss();
  });

  return {
    inspectBuffer(samples, sampleRate) {
      remainingMs = NEXT_BUFFER_TIMEOUT_MS;
      if (Platform.OS !== 'android') return;
      const isAllZeros = samples.every((sample) => sample === 0);
      zeroSampleCount = isAllZeros ? zeroSampleCount + samples.length : 0;
      if (zeroSampleCount >= MAX_ZERO_RUN_SECONDS * sampleRate) onSignalLoss();
    },
    stopWatchdog,
  };
}
