import { Platform } from 'react-native';
import { audioPlayer } from '../audioPlayer';
import { fileStore } from '../fileStore';
import { microphone } from '../microphone';
import { testAudioPlayerContract } from './contracts/audioPlayerContract';
import { resetDisk } from './doubles/disk';
import {
  audioDevice,
  EVENT_DELAY_MS,
  resetAudioDevice,
  simulateInterruption,
} from './doubles/expoAudio';
import { liveObjects } from './doubles/sharedObject';

jest.mock('expo-audio', () => jest.requireActual('./doubles/expoAudio'));
jest.mock('expo-file-system', () => jest.requireActual('./doubles/expoFileSystem'));

const listener = { onTrackStart: jest.fn(), onEnd: jest.fn() };

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetAudioDevice();
  resetDisk();
  await fileStore.writeFile('a.wav', 'RIFF');
});
afterEach(() => jest.useRealTimers());

describe('contract', () => {
  testAudioPlayerContract(() => ({ player: audioPlayer, files: fileStore, simulateInterruption }));
});

test('plays at the given rate', async () => {
  await audioPlayer.startPlayback(['a.wav'], 2, listener);
  await jest.advanceTimersByTimeAsync(600);
  expect(listener.onEnd.mock.calls).toEqual([['finished']]);
});

test('plays after a capture has changed the audio session', async () => {
  const stopCapture = await microphone.startCapture({ onBuffer() {}, onInterruption() {} });
  stopCapture();
  await audioPlayer.startPlayback(['a.wav'], 1, listener);
  await jest.advanceTimersByTimeAsync(1100);
  expect(listener.onEnd.mock.calls).toEqual([['finished']]);
});

test('plays a track appended between the native end and its event', async () => {
  const playback = await audioPlayer.startPlayback(['a.wav'], 1, listener);
  await jest.advanceTimersByTimeAsync(1000 + EVENT_DELAY_MS - 1);
  await playback.appendTrack('a.wav');
  await jest.advanceTimersByTimeAsync(1100);
  expect(listener.onTrackStart.mock.calls).toEqual([[1]]);
  expect(listener.onEnd.mock.calls).toEqual([['finished']]);
});

test('reports failed for a file that cannot be decoded', async () => {
  audioDevice.canDecodeTracks = false;
  await audioPlayer.startPlayback(['a.wav'], 1, listener);
  await jest.advanceTimersByTimeAsync(6000);
  expect(listener.onEnd.mock.calls).toEqual([['failed']]);
});

test('releases the playlist before onEnd', async () => {
  listener.onEnd.mockImplementationOnce(() => liveObjects.size);
  await audioPlayer.startPlayback(['a.wav'], 1, listener);
  await jest.advanceTimersByTimeAsync(1100);
  expect(listener.onEnd).toHaveReturnedWith(0);
});

if (Platform.OS === 'ios') {
  test('releases the playlist when a call prevents the start', async () => {
    simulateInterruption('call');
    await expect(audioPlayer.startPlayback(['a.wav'], 1, listener)).rejects.toThrow();
    expect(liveObjects.size).toBe(0);
  });
}
