import { STORAGE_RESERVE_BYTES } from '../../config/limits';
import { createSerialQueue, ignoreError } from '../../lib/async';
import type { Segment, SegmentSink } from '../../lib/audio/captureSegmenter';
import { Leveler } from '../../lib/audio/loudness';
import { analyzeTake } from '../../lib/audio/takeAnalysis';
import { CodedError } from '../../lib/errors';
import { getMasterPath, getTempPath } from '../../lib/paths';
import { estimateSpeechMs } from '../../lib/text/textCounts';
import type { Phrase } from '../../types/text';
import { WavFileWriter } from '../audio/wavFiles';
import type { OpenProject } from '../projects/openProject';
import type { StorageDevice } from '../projects/types';
import { explainWriteError } from '../storage/freeSpace';

/** Streams the segments of one capture to disk and saves each as the take of the next phrase. */
export class TakeWriter implements SegmentSink {
  private readonly enqueue = createSerialQueue();
  private readonly leveler = new Leveler();
  private readonly captureId: string;
  private readonly tempPath: string;
  private openFile: WavFileWriter | null = null;
  /** Set when a write of the open segment fails, so that a take with a hole is never saved. */
  private isSegmentBroken = false;
  private closedCount = 0;

  constructor(
    private readonly device: StorageDevice,
    private readonly project: OpenProject,
    private readonly phrases: readonly Phrase[],
    private readonly onError: (error: Error) => void,
  ) {
    this.captureId = device.crypto.createUuid();
    this.tempPath = getTempPath(`${this.captureId}.wav`);
  }

  appendSamples(samples: Int16Array): void {
    const { files } = this.device;
    this.runTask(async () => {
      if (this.isSegmentBroken) return;
      this.isSegmentBroken = true;
      this.openFile ??= await WavFileWriter.createFile(files, this.tempPath);
      await this.openFile.appendSamples(samples);
      this.isSegmentBroken = false;
      // Stopping early leaves room to save the phrases that were already read.
      if ((await files.getFreeBytes()) < STORAGE_RESERVE_BYTES)
        throw new CodedError('storage_full');
    });
  }

  closeSegment(segment: Segment): void {
    const phrase = this.phrases[this.closedCount++];
    this.runTask(async () => {
      const file = this.isSegmentBroken ? null : this.openFile;
      this.openFile = null;
      this.isSegmentBroken = false;
      if (file) await this.saveTake(file, segment, phrase);
    });
  }

  /** Resolves once every closed segment is saved. The open segment is discarded. */
  finishWriting(): Promise<void> {
    return this.enqueue(() => this.device.files.removePath(this.tempPath).catch(ignoreError));
  }

  private async saveTake(file: WavFileWriter, segment: Segment, phrase: Phrase): Promise<void> {
    const takeId = this.device.crypto.createUuid();
    await file.finishFile();
    await this.device.files.movePath(file.path, getMasterPath(this.project.id, takeId));
    await this.project.saveTake({
      phraseIndex: phrase.index,
      audio: {
        takeId,
        sampleCount: segment.sampleCount,
        ...analyzeTake(segment, estimateSpeechMs(phrase), this.leveler),
        isNoReading: false,
        capture: { id: this.captureId, startSample: segment.startSample },
      },
    });
  }

  private runTask(task: () => Promise<void>): void {
    void this.enqueue(() =>
      task().catch(async (error) =>
        this.onError(await explainWriteError(this.device.files, error, 'take_save_failed')),
      ),
    );
  }
}
