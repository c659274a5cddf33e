import type { SpeechActivity } from './captureSegmenter';

const MIN_SPEAKING_MS = 80;
const QUIET_TIMEOUT_MS = 2000;
// A reader who has said only part of the phrase is probably stuck on a word.
const HESITATION_TIMEOUT_MS = 5000;
const COMPLETE_SHARE_OF_EXPECTED_DURATION = 0.55;

/** Whether the last phrase of a recording has been read and should close by itself. */
export function shouldStopAutomatically(
  { speakingMs, quietMs }: SpeechActivity,
  expectedSpeechMs: number,
): boolean {
  if (speakingMs < MIN_SPEAKING_MS) return false;
  const seemsComplete = speakingMs >= expectedSpeechMs * COMPLETE_SHARE_OF_EXPECTED_DURATION;
  return quietMs >= (seemsComplete ? QUIET_TIMEOUT_MS : HESITATION_TIMEOUT_MS);
}
