import type { TakeAudio } from '../../types/clip';
import { clamp } from '../math';

/** Whether the second master continues the first, sample for sample. */
export function areContiguous(
  first: TakeAudio | undefined,
  second: TakeAudio | undefined,
): boolean {
  if (!first?.capture || !second?.capture) return false;
  return (
    first.capture.id === second.capture.id &&
    first.capture.startSample + first.sampleCount === second.capture.startSample
  );
}

/** The two takes that result from cutting two contiguous masters at `cutSample` instead. */
export function planRecut(first: TakeAudio, second: TakeAudio, cutSample: number): TakeAudio[] {
  const shift = cutSample - first.sampleCount;
  const thumps = [...first.thumps, ...shiftThumps(second.thumps, first.sampleCount)];
  return [
    {
      ...first,
      sampleCount: cutSample,
      trimEndSample: cutSample,
      thumps: thumps.filter((thump) => thump.startSample < cutSample),
      warning: null,
    },
    {
      ...second,
      sampleCount: second.sampleCount - shift,
      trimStartSample: 0,
      trimEndSample: second.trimEndSample - shift,
      thumps: shiftThumps(
        thumps.filter((thump) => thump.endSample > cutSample),
        -cutSample,
      ),
      warning: null,
      capture: second.capture && {
        ...second.capture,
        startSample: second.capture.startSample + shift,
      },
    },
  ];
}

/** Trims masters, placed end to end, to `[startSample, endSample)` and drops those outside it. */
export function trimJoinedTakes<Audio extends TakeAudio>(
  takes: readonly Audio[],
  startSample: number,
  endSample: number,
): Audio[] {
  const trimmedTakes: Audio[] = [];
  let takeStart = 0;
  for (const take of takes) {
    const trimStartSample = clamp(startSample - takeStart, 0, take.sampleCount);
    const trimEndSample = clamp(endSample - takeStart, 0, take.sampleCount);
    if (trimStartSample < trimEndSample)
      trimmedTakes.push({ ...take, trimStartSample, trimEndSample });
    takeStart += take.sampleCount;
  }
  return trimmedTakes;
}

function shiftThumps(thumps: TakeAudio['thumps'], offset: number): TakeAudio['thumps'] {
  return thumps.map((thump) => ({
    ...thump,
    startSample: thump.startSample + offset,
    endSample: thump.endSample + offset,
  }));
}
