import type { Clip, PhraseStatus } from '../../types/clip';

export interface ClipIndex {
  /** By phrase index: the clip that goes into the book. */
  readonly goodClips: readonly (Clip | undefined)[];
  /** By phrase index. */
  readonly phraseStatuses: readonly PhraseStatus[];
  /** Phrases without a good clip, ascending. */
  readonly missingIndices: readonly number[];
  /** Phrases with a take that has a warning, ascending. */
  readonly flaggedIndices: readonly number[];
}

export function isGoodClip(clip: Clip): boolean {
  return !clip.stale && clip.warning !== 'silent';
}

export function indexClips(clips: readonly Clip[], phraseCount: number): ClipIndex {
  const goodClips = new Array<Clip | undefined>(phraseCount).fill(undefined);
  const phraseStatuses = new Array<PhraseStatus>(phraseCount).fill('missing');
  const flagged = new Set<number>();

  for (const clip of clips) {
    const index = clip.phraseIndex;
    if (index < 0 || index >= phraseCount) continue;
    if (isGoodClip(clip)) {
      goodClips[index] = clip;
      phraseStatuses[index] = 'recorded';
    } else if (clip.stale && clip.warning !== 'silent' && !goodClips[index]) {
      phraseStatuses[index] = 'stale';
    }
    if (!clip.stale && clip.warning !== null) flagged.add(index);
  }
  for (const index of flagged) phraseStatuses[index] = goodClips[index] ? 'flagged' : 'silent';

  const missingIndices: number[] = [];
  for (let index = 0; index < phraseCount; index++) {
    if (!goodClips[index]) missingIndices.push(index);
  }
  const flaggedIndices = [...flagged].sort((left, right) => left - right);
  return { goodClips, phraseStatuses, missingIndices, flaggedIndices };
}

/** The clip of a phrase that awaits the user's decision: silent, then flagged, then stale. */
export function findClipToReview(clips: readonly Clip[], phraseIndex: number): Clip | undefined {
  const phraseClips = clips.filter((clip) => clip.phraseIndex === phraseIndex);
  const silentClip = phraseClips.find((clip) => !clip.stale && clip.warning === 'silent');
  if (silentClip) return silentClip;
  const goodClip = phraseClips.find(isGoodClip);
  if (goodClip) return goodClip.warning === null ? undefined : goodClip;
  return phraseClips.filter((clip) => clip.warning !== 'silent').at(-1);
}
