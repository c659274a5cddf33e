import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createNoise, createTone, detectPitches } from '../../dev/signals';
import { getChromiumLaunchOptions } from '../../scripts/chromium';
import { encodeWav } from '../../src/lib/audio/wav';
import { concatSamples } from '../../src/lib/typedArrays';

const TONE_MS = 900;
// Long, so that a tap lands in the pause even on a busy machine.
const HALF_PAUSE_MS = 750;
const CYCLE_MS = TONE_MS + 2 * HALF_PAUSE_MS;

/** Launch options whose fake microphone reads one tone for each phrase, then falls quiet. */
export function createMicrophoneOptions(pitchesHz) {
  const parts = pitchesHz.flatMap((pitchHz) => [
    createNoise(HALF_PAUSE_MS),
    createTone(pitchHz, TONE_MS),
    createNoise(HALF_PAUSE_MS),
  ]);
  const wavPath = path.resolve('test-results', `microphone-${process.pid}.wav`);
  mkdirSync(path.dirname(wavPath), { recursive: true });
  writeFileSync(wavPath, encodeWav(concatSamples([...parts, createNoise(10_000)])));
  return getChromiumLaunchOptions(wavPath);
}

/** Taps Record to start, then in the pause after each tone but the last. */
export async function tapThroughTones(page, toneCount) {
  const record = page.getByTestId('recording-record');
  await record.click();
  await page.waitForFunction(() => document.querySelector('[data-testid="recording-live"]'));
  const startMs = Date.now();
  for (let index = 1; index < toneCount; index++) {
    await page.waitForTimeout(startMs + index * CYCLE_MS - Date.now());
    await record.click();
  }
}

export async function decodePitches(mp3) {
  const { MPEGDecoder } = await import('mpg123-decoder');
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const [samples] = decoder.decode(mp3).channelData;
  decoder.free();
  return detectPitches(samples);
}
