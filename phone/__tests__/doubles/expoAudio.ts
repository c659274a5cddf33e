// Follows the library's AudioModule, AudioStream and AudioPlaylist in Swift and Kotlin. Like them,
// it sends no event for an interruption. It runs on Jest's fake timers.
import { Platform } from 'react-native';
import { resetAppState, setAppState } from './appState';
import { findLiveObjects, liveObjects, SharedObject } from './sharedObject';

const IS_IOS = Platform.OS === 'ios';
const BUFFER_MS = 100;
const TRACK_MS = 1000;
export const EVENT_DELAY_MS = 5;

const INITIAL_STATE = {
  permission: { granted: true, canAskAgain: true },
  isPromptAccepted: true,
  /** The last one is the current input. */
  inputIds: ['built-in'],
  isInputRunning: true,
  isInCall: false,
  /** Every captured sample, from -1 to 1. */
  sampleValue: 0.25,
  /** What the stream sends if the device cannot provide the requested format. */
  fallbackFormat: null as { sampleRate: number; channels: number; encoding: string } | null,
  sessionCategory: 'soloAmbient',
  canDecodeTracks: true,
};

export const audioDevice = { ...INITIAL_STATE };

export function resetAudioDevice() {
  Object.assign(audioDevice, INITIAL_STATE);
  liveObjects.clear();
  resetAppState();
}

/** iOS stops the audio engine. Android keeps the recorder running and silences it. */
function revokeInput() {
  if (IS_IOS) audioDevice.isInputRunning = false;
  else audioDevice.sampleValue = 0;
}

export function simulateInterruption(reason: string) {
  if (reason === 'routeChange') {
    audioDevice.inputIds = [...audioDevice.inputIds, 'headset'];
    if (IS_IOS) revokeInput();
    return;
  }
  revokeInput();
  findLiveObjects(AudioPlaylist).forEach((playlist) => playlist.pause());
  if (reason === 'call') audioDevice.isInCall = true;
  if (reason === 'permission') audioDevice.permission = { granted: false, canAskAgain: false };
  if (reason === 'background') setAppState('background');
}

export async function getRecordingPermissionsAsync() {
  return audioDevice.permission;
}

export async function requestRecordingPermissionsAsync() {
  const { granted, canAskAgain } = audioDevice.permission;
  if (granted || !canAskAgain) return audioDevice.permission;
  setAppState(IS_IOS ? 'inactive' : 'background');
  const { isPromptAccepted } = audioDevice;
  audioDevice.permission = { granted: isPromptAccepted, canAskAgain: isPromptAccepted || !IS_IOS };
  // The answer can arrive before the app is active again.
  setTimeout(() => setAppState('active'), 50);
  return audioDevice.permission;
}

export async function setAudioModeAsync({ playsInSilentMode, allowsRecording }) {
  const audibleCategory = allowsRecording ? 'playAndRecord' : 'playback';
  audioDevice.sessionCategory = playsInSilentMode ? audibleCategory : 'ambient';
}

class AudioStream extends SharedObject {
  private timer: ReturnType<typeof setInterval> | null = null;

  constructor(private readonly requestedFormat) {
    super();
  }

  async start() {
    if (!audioDevice.permission.granted)
      throw new Error('Recording permission has not been granted');
    if (IS_IOS) audioDevice.sessionCategory = 'record';
    this.timer = setInterval(() => this.emitBuffer(), BUFFER_MS);
  }

  stop() {
    this.assertLive();
    if (this.timer === null) return;
    clearInterval(this.timer);
    this.timer = null;
    if (!IS_IOS) this.emitBuffer();
  }

  private emitBuffer() {
    if (!audioDevice.isInputRunning) return;
    const { sampleRate, channels, encoding } = audioDevice.fallbackFormat ?? this.requestedFormat;
    const frameCount = (sampleRate * BUFFER_MS) / 1000;
    const samples =
      encoding === 'int16'
        ? new Int16Array(frameCount * channels).fill(audioDevice.sampleValue * 32_768)
        : new Float32Array(frameCount * channels).fill(audioDevice.sampleValue, 0, frameCount);
    this.emit('audioStreamBuffer', { data: samples.buffer, sampleRate, channels, timestamp: 0 });
  }
}

class AudioRecorder extends SharedObject {
  constructor(options) {
    super();
    if (!options.extension || !options.outputFormat) throw new Error('Failed to create recorder');
  }

  /** Synchronous on iOS, despite its declared type. */
  getCurrentInput() {
    this.assertLive();
    if (!IS_IOS) return Promise.resolve({ uid: 'built-in' });
    if (audioDevice.isInCall) throw new Error('No input port found');
    return { uid: audioDevice.inputIds.at(-1) };
  }

  getAvailableInputs() {
    this.assertLive();
    return audioDevice.inputIds.map((uid) => ({ uid }));
  }
}

export class AudioPlaylist extends SharedObject {
  playbackRate = 1;
  playing = false;
  private currentIndex = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sources: { uri: string }[]) {
    super();
  }

  get trackCount() {
    this.assertLive();
    return this.sources.length;
  }

  play() {
    this.assertLive();
    if (IS_IOS && audioDevice.isInCall) throw new Error('Session activation failed');
    if (!audioDevice.canDecodeTracks && !IS_IOS) this.postStatus({ error: { code: 3003 } });
    this.playing = audioDevice.canDecodeTracks && audioDevice.sessionCategory !== 'record';
    if (this.playing)
      this.timer = setTimeout(() => this.finishTrack(), TRACK_MS / this.playbackRate);
  }

  pause() {
    this.assertLive();
    this.playing = false;
    clearTimeout(this.timer);
  }

  add(source: { uri: string }) {
    this.sources.push(source);
    this.postStatus({});
  }

  skipTo(index: number) {
    this.postEvent('trackChanged', { previousIndex: this.currentIndex, currentIndex: index });
    this.currentIndex = index;
  }

  destroy() {
    this.assertLive();
  }

  private finishTrack() {
    this.pause();
    if (this.currentIndex === this.trackCount - 1) return this.postStatus({ didJustFinish: true });
    this.skipTo(this.currentIndex + 1);
    this.play();
  }

  private postStatus(fields: object) {
    const { currentIndex, trackCount, playing } = this;
    this.postEvent('playlistStatusUpdate', {
      currentIndex,
      trackCount,
      playing,
      didJustFinish: false,
      ...fields,
    });
  }

  private postEvent(name: string, event: object) {
    setTimeout(() => this.emit(name, event), EVENT_DELAY_MS);
  }
}

export const AudioModule = { AudioStream, AudioRecorder };

export function createAudioPlaylist({ sources }) {
  return new AudioPlaylist([...sources]);
}

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: '.m4a',
    ios: { outputFormat: 'aac ' },
    android: { outputFormat: 'mpeg4' },
  },
};
