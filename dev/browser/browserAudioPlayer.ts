import { MASTER_SAMPLE_RATE } from '../../src/config/limits';
import { createGaplessOutput, createTimeStretchedOutput } from './audioOutputs';
import { subscribeToSimulatedEvent } from './simulatedEvents';
import type { BrowserFileStore } from './browserFileStore';
import type { AudioPlayer, PlaybackListener } from '../../src/services/device/audio';

export function createBrowserAudioPlayer(files: BrowserFileStore): AudioPlayer {
  // Created on first use, because a context created before any user gesture starts suspended.
  let context: AudioContext | undefined;

  return {
    async startPlayback(paths, rate, listener) {
      const initialTracks = await Promise.all(paths.map((path) => files.readBytes(path)));
      context ??= new AudioContext({ sampleRate: MASTER_SAMPLE_RATE });
      const output =
        rate === 1
          ? createGaplessOutput(context, handleTrackEnd)
          : createTimeStretchedOutput(rate, handleTrackEnd, () => endPlayback('failed'));
      const unsubscribe = subscribeToSimulatedEvent('koeori:interrupt', (reason) => {
        if (reason !== 'permission') endPlayback('interrupted');
      });
      let trackCount = paths.length;
      let trackIndex = 0;
      let hasEnded = false;
      let lastAppend = Promise.resolve();

      function handleTrackEnd(): void {
        trackIndex += 1;
        if (trackIndex < trackCount) listener.onTrackStart(trackIndex);
        else endPlayback('finished');
      }

      function stopPlayback(): void {
        hasEnded = true;
        unsubscribe();
        output.stopOutput();
      }

      function endPlayback(reason: Parameters<PlaybackListener['onEnd']>[0]): void {
        if (hasEnded) return;
        stopPlayback();
        listener.onEnd(reason);
      }

      async function appendTrack(path: string): Promise<void> {
        if (hasEnded) return;
        trackCount += 1;
        lastAppend = lastAppend
          .then(async () => output.queueTrack((await files.readBytes(path)).buffer))
          .catch(() => endPlayback('failed'));
        await lastAppend;
      }

      try {
        for (const track of initialTracks) await output.queueTrack(track.buffer);
      } catch (error) {
        stopPlayback();
        throw error;
      }
      return { appendTrack, stopPlayback };
    },
  };
}
