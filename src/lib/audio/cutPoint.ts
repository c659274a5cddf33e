import { findRuns, type Frame, type FrameRange } from './frames';
import { detectSounds, type NoiseFloor } from './speechDetection';
import { dbToPower, msToFrames } from './units';
import { clamp, getPercentile } from '../math';

export const MAX_CUT_SHIFT_MS = 400;
/** Room tone kept before a phrase's first sound. */
export const LEAD_IN_MS = 150;

const MIN_PAUSE_FRAMES = msToFrames(100);
// A shorter silence may be a stop consonant or a small っ inside a word.
const CERTAIN_PAUSE_FRAMES = msToFrames(250);
// How many frames of distance from the tap weigh as much as one frame of missing pause length.
const SHORT_PAUSE_PENALTY = 3;
// Reverberation, breath and murmur this far below the voice do not fill a pause.
const PAUSE_POWER_RATIO = dbToPower(-32);
const VOICE_PERCENTILE = 0.95;

/** How far on each side of a tap the frames must reach for its pauses to be measured. */
export const CUT_CONTEXT_FRAMES = msToFrames(MAX_CUT_SHIFT_MS) + CERTAIN_PAUSE_FRAMES;

/** Returns the frame at which to cut: in the nearest pause within `limits`, or else at the tap. */
export function findCutFrame(
  frames: readonly Frame[],
  noise: NoiseFloor,
  tapFrame: number,
  limits: FrameRange,
): number {
  const earliest = Math.max(limits.start, tapFrame - msToFrames(MAX_CUT_SHIFT_MS));
  const latest = Math.min(limits.end, tapFrame + msToFrames(MAX_CUT_SHIFT_MS));
  let cutFrame = clamp(tapFrame, limits.start, limits.end);
  let lowestCost = Infinity;

  for (const pause of findPauses(frames, noise, tapFrame)) {
    if (pause.end <= earliest || pause.start >= latest) continue;
    const length = pause.end - pause.start;
    const distance = Math.max(0, pause.start - tapFrame, tapFrame - pause.end);
    const cost = distance + SHORT_PAUSE_PENALTY * Math.max(0, CERTAIN_PAUSE_FRAMES - length);
    if (cost >= lowestCost) continue;
    lowestCost = cost;
    // Cut late: a clip keeps up to a second after its speech but little before it, so this is
    // what preserves the reader's pause.
    const leadInFrames = Math.min(msToFrames(LEAD_IN_MS), Math.ceil(length / 2));
    cutFrame = clamp(pause.end - leadInFrames, earliest, latest);
  }
  return cutFrame;
}

function findPauses(frames: readonly Frame[], noise: NoiseFloor, tapFrame: number): FrameRange[] {
  const voicePower = getPercentile(
    frames.map((frame) => frame.power),
    VOICE_PERCENTILE,
  );
  const quietPower = voicePower * PAUSE_POWER_RATIO;
  const floor = {
    power: Math.max(noise.power, quietPower),
    highPower: Math.max(noise.highPower, quietPower),
  };
  const isQuiet = frames.map(() => true);
  for (const { start, end } of detectSounds(frames, floor, [tapFrame]).speech)
    isQuiet.fill(false, start, end);
  return findRuns(isQuiet).filter(({ start, end }) => end - start >= MIN_PAUSE_FRAMES);
}
