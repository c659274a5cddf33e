import { MASTER_SAMPLE_RATE } from '../../src/config/limits';
import type { Microphone } from '../../src/services/device/audio';

const BUFFER_MS = 100;
const BUFFER_SAMPLE_COUNT = (MASTER_SAMPLE_RATE * BUFFER_MS) / 1000;

const PAUSE_SECONDS = 0.25;
const SYLLABLE_SECONDS = 0.18;
const SYLLABLES_PER_BURST = 5;
const CYCLE_SECONDS = PAUSE_SECONDS + SYLLABLE_SECONDS * SYLLABLES_PER_BURST;
const PITCHES_HZ = [196, 220, 247, 208, 185, 233, 175];
const HARMONIC_AMPLITUDES = [4200, 2600, 3000, 1400, 700, 400];
const NOISE_AMPLITUDE = 30;

/** Speech-like bursts between short pauses, over faint noise, delivered in real time. */
export const syntheticMicrophone: Microphone = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  async startCapture(listener) {
    const startMs = performance.now();
    let bufferCount = 0;
    let isStopped = false;
    // Timers drift and can be throttled, so the clock decides how many buffers are due.
    const timer = setInterval(() => {
      const dueCount = Math.floor((performance.now() - startMs) / BUFFER_MS);
      while (!isStopped && bufferCount < dueCount) {
        listener.onBuffer(synthesizeBuffer(bufferCount++), MASTER_SAMPLE_RATE);
      }
    }, BUFFER_MS / 5);
    return () => {
      isStopped = true;
      clearInterval(timer);
    };
  },
};

function synthesizeBuffer(bufferIndex: number): Int16Array {
  return new Int16Array(BUFFER_SAMPLE_COUNT).map((_, index) => {
    const seconds = (bufferIndex * BUFFER_SAMPLE_COUNT + index) / MASTER_SAMPLE_RATE;
    return synthesizeVoice(seconds) + (Math.random() * 2 - 1) * NOISE_AMPLITUDE;
  });
}

function synthesizeVoice(seconds: number): number {
  const burstSeconds = (seconds % CYCLE_SECONDS) - PAUSE_SECONDS;
  if (burstSeconds < 0) return 0;
  const syllableIndex =
    Math.floor(seconds / CYCLE_SECONDS) * SYLLABLES_PER_BURST +
    Math.floor(burstSeconds / SYLLABLE_SECONDS);
  const syllableSeconds = burstSeconds % SYLLABLE_SECONDS;
  const phase = 2 * Math.PI * PITCHES_HZ[syllableIndex % PITCHES_HZ.length] * syllableSeconds;
  const envelope = Math.sqrt(Math.sin((Math.PI * syllableSeconds) / SYLLABLE_SECONDS));
  const tone = HARMONIC_AMPLITUDES.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
    0,
  );
  return envelope * tone;
}
