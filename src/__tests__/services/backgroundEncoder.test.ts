import { createNoise } from '../../../dev/signals';
import { startBackgroundEncoding } from '../../services/audio/backgroundEncoder';
import {
  createBook,
  createUtterance,
  flushPromises,
  launchApp,
  listFiles,
  startRecording,
  waitUntil,
} from '../support/app';

let app;
let project;
let recording;
let stopEncoding;

/** Runs the encoder's timers until it is idle, and counts the MP3s that it has cached. */
async function countCachedMp3s() {
  await flushPromises();
  await jest.runAllTimersAsync();
  return listFiles(app, /clips.*mp3$/).length;
}

// Each test starts while the second phrase is being read, with the title's take just saved.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'Date'] });
  app = await launchApp();
  project = await createBook(app);
  recording = await startRecording(app, project, [0, 1, 2]);
  stopEncoding = startBackgroundEncoding(app.mp3Cache, project, recording.transport);
  recording.deliverSamples(createUtterance(300));
  recording.tapRecord();
  await jest.runAllTimersAsync();
  recording.deliverSamples(createUtterance(400));
  await waitUntil(() => project.snapshot.getState().clips.length === 1);
});

afterEach(() => {
  stopEncoding();
  jest.useRealTimers();
});

it('does not start on a new take in the middle of a phrase', async () => {
  expect(await countCachedMp3s()).toBe(0);
});

it('encodes the take after the next tap', async () => {
  recording.tapRecord();
  expect(await countCachedMp3s()).toBe(1);
});

it('encodes every take after Stop', async () => {
  recording.transport.stopActivity();
  recording.deliverSamples(createNoise(500));
  await recording.finished;
  expect(await countCachedMp3s()).toBe(2);
});

it('encodes the take after an interruption', async () => {
  app.device.microphone.interruptCapture('call');
  await recording.finished;
  expect(await countCachedMp3s()).toBe(1);
});

it('encodes nothing once it is stopped', async () => {
  recording.tapRecord();
  stopEncoding();
  expect(await countCachedMp3s()).toBe(0);
});
