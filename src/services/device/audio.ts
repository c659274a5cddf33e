export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export type CaptureInterruption = 'call' | 'routeChange' | 'background' | 'permission';

export interface CaptureListener {
  /** Consecutive mono buffers. The sample rate is the device's choice. */
  onBuffer(samples: Int16Array, sampleRate: number): void;
  /** Called at most once, after the capture has stopped itself. */
  onInterruption(reason: CaptureInterruption): void;
}

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** Resolves with the function that stops the capture. Rejects if the input cannot be opened. */
  startCapture(listener: CaptureListener): Promise<() => void>;
}

export interface PlaybackListener {
  /** Called as each track after the first begins. `trackIndex` counts from the first track. */
  onTrackStart(trackIndex: number): void;
  /** Called at most once, and never after `stopPlayback`. The player is already released. */
  onEnd(reason: 'finished' | 'interrupted' | 'failed'): void;
}

export interface Playback {
  /** Queues a file after the last one. Does nothing once playback has ended. */
  appendTrack(path: string): Promise<void>;
  stopPlayback(): void;
}

export interface AudioPlayer {
  /** Plays WAV files from the `FileStore` without gaps, at `rate` times their speed and own pitch. */
  startPlayback(
    paths: readonly string[],
    rate: number,
    listener: PlaybackListener,
  ): Promise<Playback>;
}
