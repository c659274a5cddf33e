import {
  createAudioPlaylist,
  setAudioModeAsync,
  type AudioPlaylist,
  type AudioPlaylistStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import { subscribeToForeground } from './appState';
import { getExistingFile } from './documentFiles';
import { startPolling } from './polling';
import type { AudioPlayer, Playback, PlaybackListener } from '../src/services/device/audio';

type EndReason = Parameters<PlaybackListener['onEnd']>[0];

const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 5000;
const PAUSE_TIMEOUT_MS = 750;

export const audioPlayer: AudioPlayer = {
  async startPlayback(paths, rate, listener) {
    const sources = paths.map(toAudioSource);
    // A capture leaves the iOS session record-only. Android's defaults are already these, and the
    // call would switch its speakerphone on.
    if (Platform.OS === 'ios') {
      await setAudioModeAsync({
        playsInSilentMode: true,
        allowsRecording: false,
        interruptionMode: 'doNotMix',
      });
    }
    const playlist = createAudioPlaylist({ sources });
    const playback = observePlaylist(playlist, listener);
    try {
      playlist.playbackRate = rate;
      // Throws on iOS if the session cannot be activated, as during a call.
      playlist.play();
    } catch (error) {
      playback.stopPlayback();
      throw error;
    }
    return playback;
  },
};

/** Throws for a missing file, which iOS would skip without an error. */
function toAudioSource(path: string): { uri: string } {
  return { uri: getExistingFile(path).uri };
}

function observePlaylist(playlist: AudioPlaylist, listener: PlaybackListener): Playback {
  let trackIndex = 0;
  let hasEnded = false;

  const trackSubscription = playlist.addListener('trackChanged', ({ currentIndex }) => {
    while (!hasEnded && trackIndex < currentIndex) listener.onTrackStart(++trackIndex);
  });
  const statusSubscription = playlist.addListener('playlistStatusUpdate', handleStatus);
  const stopWatchdog = startPauseWatchdog(playlist, endPlayback);
  // The library would resume by itself when the app returns.
  const unsubscribeFromForeground = subscribeToForeground((isForeground) => {
    if (!isForeground) endPlayback('interrupted');
  });

  function handleStatus(status: AudioPlaylistStatus): void {
    // Android adds `error`, which the library's type omits.
    if ('error' in status) return endPlayback('failed');
    if (!status.didJustFinish) return;
    if (status.trackCount === playlist.trackCount) return endPlayback('finished');
    // A track was appended after the native queue ran out but before this event arrived.
    playlist.skipTo(status.trackCount);
    playlist.play();
  }

  function stopPlayback(): void {
    if (hasEnded) return;
    hasEnded = true;
    trackSubscription.remove();
    statusSubscription.remove();
    stopWatchdog();
    unsubscribeFromForeground();
    // `pause` gives up Android's audio focus, `destroy` unregisters, and `release` frees the player.
    playlist.pause();
    playlist.destroy();
    playlist.release();
  }

  function endPlayback(reason: EndReason): void {
    if (hasEnded) return;
    stopPlayback();
    listener.onEnd(reason);
  }

  async function appendTrack(path: string): Promise<void> {
    if (hasEnded) return;
    try {
      playlist.add(toAudioSource(path));
    } catch {
      endPlayback('failed');
    }
  }

  return { appendTrack, stopPlayback };
}

/**
 * The library pauses for a call or an unplugged headset without saying so, and iOS reports no
 * decoding error. Both show only as a playlist that is not playing.
 */
function startPauseWatchdog(
  playlist: AudioPlaylist,
  onPause: (reason: EndReason) => void,
): () => void {
  let remainingMs = START_TIMEOUT_MS;
  let hasPlayed = false;
  return startPolling(POLL_INTERVAL_MS, () => {
    const isPlaying = playlist.playing;
    hasPlayed ||= isPlaying;
    remainingMs = isPlaying ? PAUSE_TIMEOUT_MS : remainingMs - POLL_INTERVAL_MS;
    if (remainingMs <= 0) onPause(hasPlayed ? 'interrupted' : 'failed');
  });
}
