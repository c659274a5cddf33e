import { findRuns, type Frame, type FrameRange } from './frames';
import { dbToPower, msToFrames } from './units';
import { clamp, getPercentile, sumBy } from '../math';

const NOISE_PERCENTILE = 0.05;
const MIN_NOISE_POWER = dbToPower(-80);
// Anything steadier and louder than this is signal, as in a stretch of speech with no pause.
const MAX_NOISE_POWER = dbToPower(-36);
const POWER_THRESHOLD = dbToPower(7);
const HIGH_POWER_THRESHOLD = dbToPower(4);
const MIN_SOUND_FRAMES = 2;

const MAX_THUMP_FRAMES = msToFrames(130);
const THUMP_ATTACK_FRAMES = 2;
// The microphone's latency is unknown, and lifting the finger makes a second thump.
const THUMP_FRAMES_BEFORE_TAP = msToFrames(150);
const THUMP_FRAMES_AFTER_TAP = msToFrames(300);
const MAX_THUMP_HIGH_POWER_SHARE = 0.2;
const MAX_STOP_CLOSURE_FRAMES = msToFrames(140);

export type NoiseFloor = Pick<Frame, 'power' | 'highPower'>;

export interface SoundRanges {
  readonly speech: FrameRange[];
  readonly thumps: FrameRange[];
}

export function estimateNoiseFloor(frames: readonly Frame[]): NoiseFloor {
  // Microphones send exact zeros while they start, which says nothing about the room.
  const liveFrames = frames.slice(
    Math.max(
      0,
      frames.findIndex((frame) => frame.peak > 0),
    ),
  );
  const estimatePower = (powers: number[]): number =>
    clamp(getPercentile(powers, NOISE_PERCENTILE), MIN_NOISE_POWER, MAX_NOISE_POWER);
  return {
    power: estimatePower(liveFrames.map((frame) => frame.power)),
    highPower: estimatePower(liveFrames.map((frame) => frame.highPower)),
  };
}

/** Finds what rises above the room noise, and tells speech from the sound of the taps themselves. */
export function detectSounds(
  frames: readonly Frame[],
  noise: NoiseFloor,
  tapFrames: readonly number[],
): SoundRanges {
  const sounds = findRuns(
    frames.map(
      (frame) =>
        frame.power > noise.power * POWER_THRESHOLD ||
        frame.highPower > noise.highPower * HIGH_POWER_THRESHOLD,
    ),
  );
  const speech: FrameRange[] = [];
  const thumps: FrameRange[] = [];
  sounds.forEach((sound, index) => {
    const gapBefore = index > 0 ? sound.start - sounds[index - 1].end : Infinity;
    const gapAfter = index + 1 < sounds.length ? sounds[index + 1].start - sound.end : Infinity;
    const isNearTap = tapFrames.some(
      (tap) =>
        sound.start >= tap - THUMP_FRAMES_BEFORE_TAP && sound.start <= tap + THUMP_FRAMES_AFTER_TAP,
    );
    if (isNearTap && isThump(frames.slice(sound.start, sound.end), Math.min(gapBefore, gapAfter))) {
      thumps.push(sound);
    } else if (sound.end - sound.start >= MIN_SOUND_FRAMES) {
      speech.push(sound);
    }
  });
  return { speech, thumps };
}

/** A thump is short and decays from its start. A bright one next to speech may be a "t" or "k". */
function isThump(frames: readonly Frame[], nearestGapFrames: number): boolean {
  if (frames.length > MAX_THUMP_FRAMES) return false;
  const totalPower = sumBy(frames, (frame) => frame.power);
  const attackPower = sumBy(frames.slice(0, THUMP_ATTACK_FRAMES), (frame) => frame.power);
  const isDull =
    sumBy(frames, (frame) => frame.highPower) < totalPower * MAX_THUMP_HIGH_POWER_SHARE;
  return attackPower > totalPower / 2 && (isDull || nearestGapFrames > MAX_STOP_CLOSURE_FRAMES);
}

/** Merges ranges that are at most `maxGapFrames` apart. */
export function bridgeGaps(ranges: readonly FrameRange[], maxGapFrames: number): FrameRange[] {
  const bridged: { start: number; end: number }[] = [];
  for (const range of ranges) {
    const previous = bridged.at(-1);
    if (previous && range.start - previous.end <= maxGapFrames) previous.end = range.end;
    else bridged.push({ ...range });
  }
  return bridged;
}

/** Frames spent speaking, counting the silences inside words but not hesitations. */
export function countSpeakingFrames(speech: readonly FrameRange[]): number {
  return sumBy(bridgeGaps(speech, MAX_STOP_CLOSURE_FRAMES), ({ start, end }) => end - start);
}
