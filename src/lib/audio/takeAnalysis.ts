import type { Segment } from './captureSegmenter';
import { LEAD_IN_MS } from './cutPoint';
import type { FrameRange } from './frames';
import type { Leveler } from './loudness';
import { countSpeakingFrames, detectSounds } from './speechDetection';
import { dbToPower, FRAME_LENGTH, framesToMs, msToSamples, powerToDb } from './units';
import type { TakeAudio, TakeWarning } from '../../types/clip';
import { sumBy } from '../math';

const MAX_TAIL_MS = 1000;
const MIN_SPEECH_MS = 50;
const MIN_SPEECH_POWER = dbToPower(-60);
const MIN_SPEECH_TO_NOISE_RATIO = dbToPower(10);
const MAX_CLIPPED_SHARE = 0.002;
const MIN_SHARE_OF_EXPECTED_DURATION = 0.25;

export type TakeEdits = Pick<
  TakeAudio,
  'trimStartSample' | 'trimEndSample' | 'gainDb' | 'thumps' | 'warning'
>;

/** Derives a take's trims, gain and warning. A take that seems silent is left unedited. */
export function analyzeTake(
  segment: Segment,
  expectedSpeechMs: number,
  leveler: Leveler,
): TakeEdits {
  const { frames, noise, sampleCount } = segment;
  const { speech, thumps } = detectSounds(frames, noise, segment.tapFrames);
  const warning = findWarning(segment, speech, expectedSpeechMs);
  if (warning === 'silent')
    return { trimStartSample: 0, trimEndSample: sampleCount, gainDb: 0, thumps: [], warning };

  return {
    trimStartSample: Math.max(0, speech[0].start * FRAME_LENGTH - msToSamples(LEAD_IN_MS)),
    trimEndSample: Math.min(
      sampleCount,
      speech[speech.length - 1].end * FRAME_LENGTH + msToSamples(MAX_TAIL_MS),
    ),
    gainDb: leveler.computeGainDb(frames, speech, noise),
    thumps: thumps.map(({ start, end }) => ({
      startSample: start * FRAME_LENGTH,
      endSample: end * FRAME_LENGTH,
      gainDb: Math.min(
        0,
        Math.round(
          powerToDb(
            noise.power / Math.max(...frames.slice(start, end).map((frame) => frame.power)),
          ),
        ),
      ),
    })),
    warning,
  };
}

function findWarning(
  { frames, noise }: Segment,
  speech: readonly FrameRange[],
  expectedSpeechMs: number,
): TakeWarning | null {
  const speechFrames = speech.flatMap(({ start, end }) => frames.slice(start, end));
  const audiblePower = Math.max(MIN_SPEECH_POWER, noise.power * MIN_SPEECH_TO_NOISE_RATIO);
  const isAudible = speechFrames.some((frame) => frame.power > audiblePower);
  if (!isAudible || framesToMs(speechFrames.length) < MIN_SPEECH_MS) return 'silent';

  const clippedCount = sumBy(speechFrames, (frame) => frame.clippedCount);
  if (clippedCount > speechFrames.length * FRAME_LENGTH * MAX_CLIPPED_SHARE) return 'distorted';

  const speakingMs = framesToMs(countSpeakingFrames(speech));
  return speakingMs < expectedSpeechMs * MIN_SHARE_OF_EXPECTED_DURATION ? 'short' : null;
}
