import type { AudioPlayer } from '../../../src/services/device/audio';
import type { FileStore } from '../../../src/services/device/storage';

interface AudioPlayerFixture {
  /** Its decoder takes one second to play any file. */
  player: AudioPlayer;
  files: FileStore;
  simulateInterruption(reason: 'call' | 'background'): void;
}

/** Needs fake timers. */
export function testAudioPlayerContract(createFixture: () => AudioPlayerFixture) {
  let listener: { onTrackStart: jest.Mock; onEnd: jest.Mock };
  let fixture: AudioPlayerFixture;

  beforeEach(async () => {
    listener = { onTrackStart: jest.fn(), onEnd: jest.fn() };
    fixture = createFixture();
    await fixture.files.writeFile('a.wav', 'RIFF');
  });

  const startPlayback = (paths: string[]) => fixture.player.startPlayback(paths, 1, listener);

  test('reports each later track when it begins', async () => {
    await startPlayback(['a.wav', 'a.wav', 'a.wav', 'a.wav']);
    await jest.advanceTimersByTimeAsync(2500);
    expect(listener.onTrackStart.mock.calls).toEqual([[1], [2]]);
  });

  test('reports finished once, after the last track', async () => {
    await startPlayback(['a.wav', 'a.wav']);
    await jest.advanceTimersByTimeAsync(1900);
    expect(listener.onEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listener.onEnd.mock.calls).toEqual([['finished']]);
  });

  test('continues into an appended track', async () => {
    const playback = await startPlayback(['a.wav']);
    await playback.appendTrack('a.wav');
    await jest.advanceTimersByTimeAsync(1500);
    expect(listener.onTrackStart.mock.calls).toEqual([[1]]);
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('ignores a track appended after the end', async () => {
    const playback = await startPlayback(['a.wav']);
    await jest.advanceTimersByTimeAsync(1500);
    await playback.appendTrack('a.wav');
    await jest.advanceTimersByTimeAsync(1500);
    expect(listener.onTrackStart).not.toHaveBeenCalled();
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  test('calls no listener method after stopPlayback', async () => {
    const playback = await startPlayback(['a.wav', 'a.wav']);
    playback.stopPlayback();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(listener.onTrackStart).not.toHaveBeenCalled();
    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  test('stopPlayback may be called after the end', async () => {
    const playback = await startPlayback(['a.wav']);
    await jest.advanceTimersByTimeAsync(1500);
    expect(playback.stopPlayback).not.toThrow();
  });

  test.each(['call', 'background'] as const)('reports %s as interrupted', async (reason) => {
    await startPlayback(['a.wav', 'a.wav']);
    await jest.advanceTimersByTimeAsync(500);
    fixture.simulateInterruption(reason);
    await jest.advanceTimersByTimeAsync(1000);
    expect(listener.onEnd.mock.calls).toEqual([['interrupted']]);
  });

  test('startPlayback rejects for a missing file', async () => {
    await expect(startPlayback(['a.wav', 'missing.wav'])).rejects.toThrow('missing.wav');
  });

  test('reports failed when an appended file is missing', async () => {
    const playback = await startPlayback(['a.wav']);
    await playback.appendTrack('missing.wav');
    expect(listener.onEnd.mock.calls).toEqual([['failed']]);
  });
}
