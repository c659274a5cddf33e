import { CUT_CONTEXT_FRAMES, findCutFrame } from './cutPoint';
import { FrameAnalyzer, type Frame } from './frames';
import {
  countSpeakingFrames,
  detectSounds,
  estimateNoiseFloor,
  type NoiseFloor,
} from './speechDetection';
import { FRAME_LENGTH, framesToMs, msToFrames } from './units';
import { clamp } from '../math';
import { concatSamples } from '../typedArrays';

// Audio is held back this long, because a tap can be reported late and its cut can move earlier.
const RETAINED_FRAMES = msToFrames(2500);
const MIN_FLUSH_FRAMES = msToFrames(1000);
const NOISE_HISTORY_FRAMES = msToFrames(12_000);
const ACTIVITY_HISTORY_FRAMES = msToFrames(30_000);

/** The audio between two cuts. */
export interface Segment {
  /** Offset of the first sample in the capture. */
  readonly startSample: number;
  readonly sampleCount: number;
  readonly frames: readonly Frame[];
  /** The taps that opened and closed it, relative to its first frame. */
  readonly tapFrames: readonly number[];
  readonly noise: NoiseFloor;
}

export interface SegmentSink {
  /** The next samples of the open segment. */
  appendSamples(samples: Int16Array): void;
  closeSegment(segment: Segment): void;
}

export interface SpeechActivity {
  readonly speakingMs: number;
  /** Time since speech was last heard. */
  readonly quietMs: number;
}

/** Cuts a continuous capture into one segment per tap. Every sample goes to exactly one segment. */
export class CaptureSegmenter {
  private readonly analyzer = new FrameAnalyzer();
  private unsentSamples: Int16Array = new Int16Array();
  private sentSampleCount = 0;
  private earlierFrames: Frame[] = [];
  // All frame indices below are relative to the open segment, whose first sample is `startSample`.
  private startSample = 0;
  private frames: Frame[] = [];
  private openingTap = 0;
  private pendingTaps: number[] = [];

  constructor(private readonly sink: SegmentSink) {}

  get sampleCount(): number {
    return this.sentSampleCount + this.unsentSamples.length;
  }

  /** Returns the new frames, for a level meter. */
  pushSamples(samples: Int16Array): Frame[] {
    const newFrames = this.analyzer.analyzeSamples(samples);
    for (const frame of newFrames) this.frames.push(frame);
    this.unsentSamples = concatSamples([this.unsentSamples, samples]);

    while (
      this.pendingTaps.length > 0 &&
      this.pendingTaps[0] + CUT_CONTEXT_FRAMES <= this.frames.length
    ) {
      this.cutNearNextTap();
    }
    const settledFrame = this.frames.length - RETAINED_FRAMES;
    if (settledFrame - this.getSentFrameCount() >= MIN_FLUSH_FRAMES)
      this.sendSamplesUntil(this.toSample(settledFrame));
    return newFrames;
  }

  /** `tapSample` may be ahead of the samples received so far. */
  addTap(tapSample: number): void {
    this.pendingTaps.push(
      Math.max(this.toFrame(tapSample), this.pendingTaps.at(-1) ?? this.getSentFrameCount()),
    );
  }

  /** Ends the capture. The last segment takes all remaining audio, so an early tap loses no word. */
  finishCapture(finalTapSample: number): void {
    this.addTap(finalTapSample);
    while (this.pendingTaps.length > 1) this.cutNearNextTap();
    this.closeSegmentAt(this.frames.length, this.sampleCount);
  }

  /** Ends an interrupted capture: cuts at each pending tap and drops the audio after the last. */
  abortCapture(): void {
    while (this.pendingTaps.length > 0) {
      this.closeSegmentAt(clamp(this.pendingTaps[0], this.getSentFrameCount(), this.frames.length));
    }
  }

  /** What has been heard in the open segment. Null until its opening cut is decided. */
  measureActivity(): SpeechActivity | null {
    if (this.pendingTaps.length > 0) return null;
    const skippedCount = Math.max(0, this.frames.length - ACTIVITY_HISTORY_FRAMES);
    const frames = this.frames.slice(skippedCount);
    const { speech } = detectSounds(frames, this.estimateNoise(), [this.openingTap - skippedCount]);
    return {
      speakingMs: framesToMs(countSpeakingFrames(speech)),
      quietMs: framesToMs(frames.length - (speech.at(-1)?.end ?? 0)),
    };
  }

  private cutNearNextTap(): void {
    const [tap, followingTap = Infinity] = this.pendingTaps;
    const contextStart = clamp(tap - CUT_CONTEXT_FRAMES, 0, this.frames.length);
    const context = this.frames.slice(contextStart, Math.max(0, tap + CUT_CONTEXT_FRAMES));
    // Stopping halfway to the following tap leaves audio for the phrase between two quick taps.
    const latestFrame = Math.min(this.frames.length, Math.floor((tap + followingTap) / 2));
    const limits = {
      start: this.getSentFrameCount() - contextStart,
      end: latestFrame - contextStart,
    };
    this.closeSegmentAt(
      contextStart + findCutFrame(context, this.estimateNoise(), tap - contextStart, limits),
    );
  }

  private closeSegmentAt(cutFrame: number, endSample = this.toSample(cutFrame)): void {
    const [closingTap, ...laterTaps] = this.pendingTaps;
    const noise = this.estimateNoise();
    const frames = this.frames.splice(0, cutFrame);
    this.sendSamplesUntil(endSample);
    this.sink.closeSegment({
      startSample: this.startSample,
      sampleCount: endSample - this.startSample,
      frames,
      tapFrames: [this.openingTap, closingTap],
      noise,
    });
    this.earlierFrames = this.earlierFrames.concat(frames).slice(-NOISE_HISTORY_FRAMES);
    this.startSample = endSample;
    this.openingTap = closingTap - cutFrame;
    this.pendingTaps = laterTaps.map((tap) => tap - cutFrame);
  }

  private sendSamplesUntil(endSample: number): void {
    const count = endSample - this.sentSampleCount;
    if (count > 0) this.sink.appendSamples(this.unsentSamples.subarray(0, count));
    this.unsentSamples = this.unsentSamples.subarray(count);
    this.sentSampleCount = endSample;
  }

  private estimateNoise(): NoiseFloor {
    const recentFrames = this.earlierFrames.concat(this.frames.slice(-NOISE_HISTORY_FRAMES));
    return estimateNoiseFloor(recentFrames.slice(-NOISE_HISTORY_FRAMES));
  }

  private getSentFrameCount(): number {
    return this.toFrame(this.sentSampleCount);
  }

  private toFrame(sample: number): number {
    return Math.round((sample - this.startSample) / FRAME_LENGTH);
  }

  private toSample(frame: number): number {
    return this.startSample + frame * FRAME_LENGTH;
  }
}
