import { MASTER_SAMPLE_RATE } from '../../src/config/limits';
import type {
  AudioPlayer,
  CaptureInterruption,
  CaptureListener,
  Microphone,
  MicrophonePermission,
  Playback,
  PlaybackListener,
} from '../../src/services/device/audio';
import type { Clock } from '../../src/services/device/input';
import type { FileStore } from '../../src/services/device/storage';

export class ManualClock implements Clock {
  timeMs = 0;

  getTimeMs(): number {
    return this.timeMs;
  }

  convertTouchTime(touchTimestamp: number): number {
    return touchTimestamp;
  }
}

/** Delivers the samples that it is given, and advances the clock by their duration. */
export class ScriptedMicrophone implements Microphone {
  permission: MicrophonePermission = 'granted';
  private listener: CaptureListener | null = null;

  constructor(private readonly clock: ManualClock) {}

  get isCapturing(): boolean {
    return this.listener !== null;
  }

  async getPermission(): Promise<MicrophonePermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MicrophonePermission> {
    return this.permission;
  }

  async startCapture(listener: CaptureListener): Promise<() => void> {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  deliverSamples(samples: Int16Array, sampleRate = MASTER_SAMPLE_RATE): void {
    const bufferLength = sampleRate / 10;
    for (let start = 0; start < samples.length; start += bufferLength) {
      const buffer = samples.slice(start, start + bufferLength);
      this.clock.timeMs += (buffer.length * 1000) / sampleRate;
      this.listener?.onBuffer(buffer, sampleRate);
    }
  }

  interruptCapture(reason: CaptureInterruption): void {
    const { listener } = this;
    this.listener = null;
    listener?.onInterruption(reason);
  }
}

/** Queues tracks, and moves on only when told to. */
export class ScriptedPlayer implements AudioPlayer {
  /** The content of every track of the latest playback. */
  tracks: Uint8Array[] = [];
  rate = 1;
  private trackIndex = 0;
  private listener: PlaybackListener | null = null;

  constructor(private readonly files: FileStore) {}

  get isPlaying(): boolean {
    return this.listener !== null;
  }

  async startPlayback(
    paths: readonly string[],
    rate: number,
    listener: PlaybackListener,
  ): Promise<Playback> {
    this.tracks = await Promise.all(paths.map((path) => this.files.readBytes(path)));
    this.rate = rate;
    this.trackIndex = 0;
    this.listener = listener;
    return {
      appendTrack: async (path) => {
        this.tracks.push(await this.files.readBytes(path));
      },
      stopPlayback: () => {
        this.listener = null;
      },
    };
  }

  finishTrack(): void {
    if (++this.trackIndex < this.tracks.length) this.listener?.onTrackStart(this.trackIndex);
    else this.listener?.onEnd('finished');
  }
}
