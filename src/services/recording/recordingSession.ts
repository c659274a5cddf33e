import { TakeWriter } from './takeWriter';
import { shouldStopAutomatically } from '../../lib/audio/autoStop';
import { CaptureClock } from '../../lib/audio/captureClock';
import { CaptureSegmenter } from '../../lib/audio/captureSegmenter';
import { MAX_CUT_SHIFT_MS } from '../../lib/audio/cutPoint';
import { getMeterLevel } from '../../lib/audio/levels';
import { Resampler } from '../../lib/audio/resampler';
import { msToSamples } from '../../lib/audio/units';
import { CodedError } from '../../lib/errors';
import { estimateSpeechMs } from '../../lib/text/textCounts';
import type { ErrorCode } from '../../types/errors';
import type { Phrase } from '../../types/text';
import type { DeviceServices } from '../device';
import type { CaptureInterruption, Microphone } from '../device/audio';
import type { OpenProject } from '../projects/openProject';
import type { StorageDevice } from '../projects/types';
import { assertFreeSpace } from '../storage/freeSpace';

// About two minutes of audio.
const MIN_START_BYTES = 5_000_000;

const INTERRUPTION_CODES: Record<CaptureInterruption, ErrorCode> = {
  call: 'interrupted_by_call',
  routeChange: 'interrupted_by_route_change',
  background: 'interrupted_by_background',
  permission: 'interrupted_by_permission',
};

export type RecordingDevice = StorageDevice & Pick<DeviceServices, 'microphone' | 'clock'>;

export interface RecordingListener {
  /** The microphone is live and this phrase is being recorded. */
  onPhraseOpen(phraseIndex: number): void;
  /** No further tap is accepted; the remaining takes are being saved. */
  onFinishing(): void;
  /** Input level, 0–1. */
  onLevel(level: number): void;
}

/**
 * starting → recording → finishing → ended
 *
 * `starting` lasts until the first buffer arrives. `finishing` captures a little past the final
 * tap. Any state can go straight to `ended` on an interruption or a failed write.
 */
type Phase = 'starting' | 'recording' | 'finishing' | 'ended';

export async function requireMicrophonePermission(microphone: Microphone): Promise<void> {
  if ((await microphone.requestPermission()) !== 'granted')
    throw new CodedError('microphone_denied');
}

/** One pass of the microphone over a list of phrases. */
export class RecordingSession {
  private readonly captureClock = new CaptureClock();
  private readonly takeWriter: TakeWriter;
  private readonly segmenter: CaptureSegmenter;
  private readonly lastPhraseSpeechMs: number;
  private resampler: Resampler | null = null;
  private phase: Phase = 'starting';
  private openPosition = 0;
  private finalTapSample = 0;
  private failure: Error | null = null;
  private resolveEnd: (() => void) | null = null;

  constructor(
    private readonly device: RecordingDevice,
    project: OpenProject,
    private readonly phrases: readonly Phrase[],
    private readonly listener: RecordingListener,
  ) {
    this.takeWriter = new TakeWriter(device, project, phrases, (error) => this.endCapture(error));
    this.segmenter = new CaptureSegmenter(this.takeWriter);
    this.lastPhraseSpeechMs = estimateSpeechMs(phrases[phrases.length - 1]);
  }

  /** Resolves when every take is saved. If the recording was cut short, it then rejects with why. */
  async recordPhrases(): Promise<void> {
    const ended = new Promise<void>((resolve) => (this.resolveEnd = resolve));
    const stopCapture = await this.openMicrophone();
    await ended;
    stopCapture();
    await this.takeWriter.finishWriting();
    if (this.failure) throw this.failure;
  }

  /** Closes the open phrase at `timeMs` and opens the next, or stops after the last. */
  advancePhrase(timeMs: number): void {
    if (this.phase !== 'recording') return;
    if (this.isLastPhraseOpen()) {
      this.stopRecording(timeMs);
      return;
    }
    this.segmenter.addTap(this.captureClock.getSampleAt(timeMs));
    this.listener.onPhraseOpen(this.phrases[++this.openPosition].index);
  }

  /** Closes the open phrase as a tap at `timeMs` does, and opens no other. */
  stopRecording(timeMs: number): void {
    if (this.phase === 'starting') this.endCapture(null);
    if (this.phase !== 'recording') return;
    this.finalTapSample = this.captureClock.getSampleAt(timeMs);
    this.phase = 'finishing';
    this.listener.onFinishing();
  }

  private async openMicrophone(): Promise<() => void> {
    const { microphone, files } = this.device;
    await requireMicrophonePermission(microphone);
    await assertFreeSpace(files, MIN_START_BYTES);
    try {
      return await microphone.startCapture({
        onBuffer: (samples, sampleRate) => this.handleBuffer(samples, sampleRate),
        onInterruption: (reason) => this.handleInterruption(reason),
      });
    } catch (error) {
      throw new CodedError('microphone_unavailable', {}, { cause: error });
    }
  }

  private handleBuffer(samples: Int16Array, sampleRate: number): void {
    if (this.phase === 'ended') return;
    const arrivalTimeMs = this.device.clock.getTimeMs();
    if (this.resampler?.inputRate !== sampleRate) this.resampler = new Resampler(sampleRate);
    const frames = this.segmenter.pushSamples(this.resampler.convertSamples(samples));
    this.captureClock.observeArrival(this.segmenter.sampleCount, arrivalTimeMs);
    this.listener.onLevel(getMeterLevel(frames));

    if (this.phase === 'starting') {
      this.phase = 'recording';
      this.listener.onPhraseOpen(this.phrases[0].index);
    } else if (this.phase === 'finishing') {
      if (this.segmenter.sampleCount >= this.finalTapSample + msToSamples(MAX_CUT_SHIFT_MS))
        this.endCapture(null);
    } else if (this.isLastPhraseOpen()) {
      const activity = this.segmenter.measureActivity();
      if (activity && shouldStopAutomatically(activity, this.lastPhraseSpeechMs))
        this.stopRecording(arrivalTimeMs);
    }
  }

  private handleInterruption(reason: CaptureInterruption): void {
    // After the final tap no phrase is open, so there is nothing to report.
    this.endCapture(this.phase === 'finishing' ? null : new CodedError(INTERRUPTION_CODES[reason]));
  }

  private endCapture(failure: Error | null): void {
    this.failure ??= failure;
    if (this.phase === 'ended') return;
    if (this.phase === 'finishing') this.segmenter.finishCapture(this.finalTapSample);
    else this.segmenter.abortCapture();
    this.phase = 'ended';
    this.listener.onFinishing();
    this.resolveEnd?.();
  }

  private isLastPhraseOpen(): boolean {
    return this.openPosition === this.phrases.length - 1;
  }
}
