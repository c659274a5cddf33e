import { diffHashes } from './diffHashes';
import { hasSameReadings } from './spokenText';
import { NO_PHRASE_INDEX, type Clip } from '../../types/clip';
import type { Phrase } from '../../types/text';

const MAX_REPLACEMENT_CANDIDATES = 8;

export interface TextChange {
  /** By old phrase index; undefined where the old text is unknown. */
  readonly oldHashes: readonly (string | undefined)[];
  readonly newHashes: readonly string[];
  readonly newPhrases: readonly Phrase[];
}

/**
 * Assigns clips to the phrases of an edited text. A clip lands only on a phrase with its hash and
 * readings. Every other clip is kept as stale, so that a later edit can restore it.
 */
export function matchClips(clips: readonly Clip[], change: TextChange): Clip[] {
  const newIndexByOld = diffHashes(change.oldHashes, change.newHashes);
  const assignedIndices = new Array<number>(clips.length).fill(NO_PHRASE_INDEX);
  // A phrase can hold a good clip and an unaccepted silent one, so the two are assigned apart.
  for (const isSilent of [false, true]) {
    const slots = new PhraseSlots(change);
    // Clips that were in use choose before stale ones, and the diff's choices come before any other.
    for (const isStale of [false, true]) {
      const isInGroup = (clip: Clip): boolean =>
        clip.stale === isStale && (clip.warning === 'silent') === isSilent;
      clips.forEach((clip, position) => {
        if (isInGroup(clip))
          assignedIndices[position] = slots.claimPhrase(clip, newIndexByOld[clip.phraseIndex]);
      });
      clips.forEach((clip, position) => {
        if (isInGroup(clip) && assignedIndices[position] === NO_PHRASE_INDEX)
          assignedIndices[position] = slots.claimAnyPhrase(clip);
      });
    }
  }
  const staleClips = clips.filter((_, position) => assignedIndices[position] === NO_PHRASE_INDEX);
  const replacements = findReplacementPhrases(staleClips, change, newIndexByOld);

  return clips.map((clip, position) => {
    const stale = assignedIndices[position] === NO_PHRASE_INDEX;
    const staleIndex =
      newIndexByOld[clip.phraseIndex] ?? replacements.get(clip.phraseIndex) ?? NO_PHRASE_INDEX;
    return { ...clip, stale, phraseIndex: stale ? staleIndex : assignedIndices[position] };
  });
}

/** Gives each new phrase to at most one clip. Claims return its index, or `NO_PHRASE_INDEX`. */
class PhraseSlots {
  private readonly isTaken: boolean[];
  private freeIndicesByHash: Map<string, Set<number>> | null = null;

  constructor(private readonly change: TextChange) {
    this.isTaken = change.newHashes.map(() => false);
  }

  claimPhrase(clip: Clip, index: number | undefined): number {
    const { newHashes, newPhrases } = this.change;
    const isFree =
      index !== undefined && !this.isTaken[index] && newHashes[index] === clip.phraseHash;
    if (!isFree || !hasSameReadings(clip.readings, newPhrases[index])) return NO_PHRASE_INDEX;
    this.isTaken[index] = true;
    this.freeIndicesByHash?.get(clip.phraseHash)?.delete(index);
    return index;
  }

  claimAnyPhrase(clip: Clip): number {
    this.freeIndicesByHash ??= this.groupFreeIndices();
    for (const index of this.freeIndicesByHash.get(clip.phraseHash) ?? []) {
      if (this.claimPhrase(clip, index) === index) return index;
    }
    return NO_PHRASE_INDEX;
  }

  private groupFreeIndices(): Map<string, Set<number>> {
    const groups = new Map<string, Set<number>>();
    this.change.newHashes.forEach((hash, index) => {
      if (!this.isTaken[index])
        groups.set(hash, (groups.get(hash) ?? new Set<number>()).add(index));
    });
    return groups;
  }
}

/** Maps the old index of each changed phrase to the most similar new phrase in the same diff gap. */
function findReplacementPhrases(
  staleClips: readonly Clip[],
  { oldHashes, newPhrases }: TextChange,
  newIndexByOld: readonly (number | undefined)[],
): Map<number, number> {
  const excerpts = new Map(staleClips.map((clip) => [clip.phraseIndex, clip.phraseExcerpt]));
  const unchangedIndices = new Set(newIndexByOld);
  const replacements = new Map<number, number>();
  let gapStart = 0;

  for (let oldIndex = 0; oldIndex < oldHashes.length; oldIndex++) {
    const newIndex = newIndexByOld[oldIndex];
    const excerpt = excerpts.get(oldIndex);
    if (newIndex !== undefined) gapStart = newIndex + 1;
    if (newIndex !== undefined || excerpt === undefined) continue;

    let bestScore = -1;
    for (const phrase of newPhrases.slice(gapStart, gapStart + MAX_REPLACEMENT_CANDIDATES)) {
      if (unchangedIndices.has(phrase.index)) break;
      const score = countSharedAffixLength(excerpt, phrase.text);
      if (score <= bestScore) continue;
      bestScore = score;
      replacements.set(oldIndex, phrase.index);
      gapStart = phrase.index + 1;
    }
  }
  return replacements;
}

function countSharedAffixLength(left: string, right: string): number {
  const maxLength = Math.min(left.length, right.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && left[prefixLength] === right[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (suffixLength < maxLength && left.at(-1 - suffixLength) === right.at(-1 - suffixLength)) {
    suffixLength++;
  }
  return prefixLength + suffixLength;
}
