import { readMasterBlocks, WavFileWriter, type BlockConsumer, type StoredAudio } from './wavFiles';
import { createTimeSlicer, FOREGROUND_SLICE_MS } from '../../lib/async';
import { accumulatePeaks } from '../../lib/audio/levels';
import { planRecut } from '../../lib/audio/recut';
import { msToSamples } from '../../lib/audio/units';
import { encodeWav } from '../../lib/audio/wav';
import { sumBy } from '../../lib/math';
import { getMasterPath } from '../../lib/paths';
import type { FileStore } from '../device/storage';
import type { OpenProject } from '../projects/openProject';
import type { StorageDevice } from '../projects/types';

const NO_READING_SAMPLE_COUNT = msToSamples(600);

/** Gives a phrase with nothing to say a short silence. Its old clip is kept for undo. */
export async function saveNoReading(
  { files, crypto }: StorageDevice,
  project: OpenProject,
  phraseIndex: number,
): Promise<void> {
  const takeId = crypto.createUuid();
  await files.writeFile(
    getMasterPath(project.id, takeId),
    encodeWav(new Int16Array(NO_READING_SAMPLE_COUNT)),
  );
  await project.saveTake({
    phraseIndex,
    audio: {
      takeId,
      sampleCount: NO_READING_SAMPLE_COUNT,
      trimStartSample: 0,
      trimEndSample: NO_READING_SAMPLE_COUNT,
      gainDb: 0,
      thumps: [],
      warning: null,
      isNoReading: true,
      capture: null,
    },
  });
}

/**
 * Moves the cut between a phrase and the next to `cutSample`, counted from the first master's start.
 * Both masters are written anew, and the old ones stay until the change is stored.
 */
export async function moveCut(
  { files, crypto }: StorageDevice,
  project: OpenProject,
  phraseIndex: number,
  cutSample: number,
): Promise<void> {
  const first = project.getGoodClip(phraseIndex);
  const second = project.getGoodClip(phraseIndex + 1);
  const takes = planRecut(first, second, cutSample).map((take) => ({
    ...take,
    takeId: crypto.createUuid(),
  }));

  let startSample = 0;
  for (const take of takes) {
    const writer = await WavFileWriter.createFile(files, getMasterPath(project.id, take.takeId));
    await readJoinedMasters(
      files,
      [first, second],
      startSample,
      startSample + take.sampleCount,
      (block) => writer.appendSamples(block),
    );
    await writer.finishFile();
    startSample += take.sampleCount;
  }
  await project.updateClipAudio(
    takes.map((audio, offset) => ({ phraseIndex: phraseIndex + offset, audio })),
  );
}

/** The waveform of the masters placed end to end: at most `barCount` heights between 0 and 1. */
export async function readWaveform(
  files: FileStore,
  masters: readonly StoredAudio[],
  barCount: number,
): Promise<number[]> {
  const totalSampleCount = sumBy(masters, (master) => master.sampleCount);
  const yieldIfDue = createTimeSlicer(FOREGROUND_SLICE_MS);
  const peaks: number[] = [];
  await readJoinedMasters(files, masters, 0, totalSampleCount, (block, blockStartSample) => {
    accumulatePeaks(peaks, Math.ceil(totalSampleCount / barCount), block, blockStartSample);
    return yieldIfDue();
  });
  const highestPeak = Math.max(1, ...peaks);
  return peaks.map((peak) => peak / highestPeak);
}

async function readJoinedMasters(
  files: FileStore,
  masters: readonly StoredAudio[],
  startSample: number,
  endSample: number,
  consumeBlock: BlockConsumer,
): Promise<void> {
  let masterStart = 0;
  for (const master of masters) {
    await readMasterBlocks(
      files,
      master,
      startSample - masterStart,
      endSample - masterStart,
      (block, blockStart) => consumeBlock(block, masterStart + blockStart),
    );
    masterStart += master.sampleCount;
  }
}
