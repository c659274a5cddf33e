import { Platform } from 'react-native';
import { subscribeToForeground } from '../appState';
import { microphone } from '../microphone';
import { testMicrophoneContract } from './contracts/microphoneContract';
import { setAppState } from './doubles/appState';
import {
  audioDevice,
  AudioModule,
  resetAudioDevice,
  simulateInterruption,
} from './doubles/expoAudio';
import { findLiveObjects, liveObjects } from './doubles/sharedObject';

jest.mock('expo-audio', () => jest.requireActual('./doubles/expoAudio'));

const listener = { onBuffer: jest.fn(), onInterruption: jest.fn() };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetAudioDevice();
});
afterEach(() => jest.useRealTimers());

async function captureFor(durationMs: number) {
  const stopCapture = await microphone.startCapture(listener);
  await jest.advanceTimersByTimeAsync(durationMs);
  return stopCapture;
}

describe('contract', () => testMicrophoneContract(() => ({ microphone, simulateInterruption })));

describe('before the permission is decided', () => {
  beforeEach(() => {
    audioDevice.permission = { granted: false, canAskAgain: true };
  });

  test('getPermission reports undetermined', async () => {
    expect(await microphone.getPermission()).toBe('undetermined');
  });

  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('requestPermission maps the answer %s to %s', async (isPromptAccepted, expected) => {
    audioDevice.isPromptAccepted = isPromptAccepted;
    expect(await microphone.requestPermission()).toBe(expected);
  });

  test('the prompt does not count as leaving the foreground', async () => {
    const foregroundListener = jest.fn();
    subscribeToForeground(foregroundListener);
    await microphone.requestPermission();
    await jest.advanceTimersByTimeAsync(1000);
    expect(foregroundListener).not.toHaveBeenCalled();
  });

  test('a capture can start before the app is active again after the prompt', async () => {
    await microphone.requestPermission();
    await captureFor(1000);
    expect(listener.onBuffer).toHaveBeenCalledTimes(10);
  });
});

test("the device's fallback format arrives as mono int16 at its own rate", async () => {
  audioDevice.fallbackFormat = Platform.select({
    ios: { sampleRate: 48_000, channels: 2, encoding: 'float32' },
    android: { sampleRate: 48_000, channels: 1, encoding: 'int16' },
  });
  await captureFor(100);
  expect(listener.onBuffer.mock.calls).toEqual([[new Int16Array(4800).fill(8192), 48_000]]);
});

describe('no interruption is reported', () => {
  test('for a JavaScript stall of ten seconds', async () => {
    await captureFor(1000);
    // The clocks jump, and an overdue timer runs before any queued buffer is delivered.
    jest.setSystemTime(Date.now() + 10_000);
    const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 10_000);
    audioDevice.isInputRunning = false;
    await jest.advanceTimersByTimeAsync(100);
    audioDevice.isInputRunning = true;
    await jest.advanceTimersByTimeAsync(1000);
    clockSpy.mockRestore();
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('for an input that takes two seconds to start', async () => {
    audioDevice.isInputRunning = false;
    await captureFor(2000);
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('for repeated four-second pauses through a noise gate', async () => {
    await captureFor(1000);
    for (const sampleValue of [0, 0.25, 0]) {
      audioDevice.sampleValue = sampleValue;
      await jest.advanceTimersByTimeAsync(4000);
    }
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('while the app is inactive', async () => {
    await captureFor(1000);
    setAppState('inactive');
    await jest.advanceTimersByTimeAsync(1000);
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });
});

test('buffers that stop are reported within a second', async () => {
  await captureFor(1000);
  audioDevice.isInputRunning = false;
  await jest.advanceTimersByTimeAsync(1000);
  expect(listener.onInterruption.mock.calls).toEqual([['call']]);
});

test('an input that never starts is reported', async () => {
  audioDevice.isInputRunning = false;
  await captureFor(4000);
  expect(listener.onInterruption.mock.calls).toEqual([['call']]);
});

test('an unplugged headset is a route change', async () => {
  audioDevice.inputIds = ['built-in', 'headset'];
  await captureFor(50);
  audioDevice.inputIds = ['built-in'];
  await jest.advanceTimersByTimeAsync(200);
  expect(listener.onInterruption.mock.calls).toEqual([['routeChange']]);
});

test('a reset of the media services is a route change', async () => {
  await captureFor(1000);
  const [recorder] = findLiveObjects(AudioModule.AudioRecorder);
  recorder.emit('recordingStatusUpdate', { isFinished: true, mediaServicesDidReset: true });
  expect(listener.onInterruption.mock.calls).toEqual([['routeChange']]);
});

test('startCapture rejects if the app leaves the foreground while the stream starts', async () => {
  const capture = microphone.startCapture(listener);
  setAppState('background');
  await expect(capture).rejects.toThrow('left the foreground');
});

test('stopCapture releases the native objects', async () => {
  const stopCapture = await captureFor(1000);
  stopCapture();
  expect(liveObjects.size).toBe(0);
});

test('a failed start releases the native objects', async () => {
  simulateInterruption('permission');
  await expect(microphone.startCapture(listener)).rejects.toThrow();
  expect(liveObjects.size).toBe(0);
});
