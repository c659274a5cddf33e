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
  // A phrase can hold a good clip and an unaccepted silent one, so the two are assigned apart.
  const assignments = new Map([
    ...assignPhrases(
      clips.filter((clip) => clip.warning !== 'silent'),
      change,
      newIndexByOld,
    ),
    ...assignPhrases(
      clips.filter((clip) => clip.warning === 'silent'),
      change,
      newIndexByOld,
    ),
  ]);
  const staleClips = clips.filter((clip) => !assignments.has(clip));
  const replacements = findReplacementPhrases(staleClips, change, newIndexByOld);

  return clips.map((clip) => {
    const assignedIndex = assignments.get(clip);
    const phraseIndex =
      assignedIndex ??
      newIndexByOld.get(clip.phraseIndex) ??
      replacements.get(clip.phraseIndex) ??
      NO_PHRASE_INDEX;
    return { ...clip, phraseIndex, stale: assignedIndex === undefined };
  });
}

function assignPhrases(
  clips: readonly Clip[],
  { newHashes, newPhrases }: TextChange,
  newIndexByOld: ReadonlyMap<number, number>,
): Map<Clip, number> {
  const assignments = new Map<Clip, number>();
  const freeIndicesByHash = new Map(clips.map((clip) => [clip.phraseHash, new Set<number>()]));
  newHashes.forEach((hash, index) => freeIndicesByHash.get(hash)?.add(index));

  function tryAssign(clip: Clip, index: number | undefined): boolean {
    const freeIndices = freeIndicesByHash.get(clip.phraseHash);
    if (index === undefined || !freeIndices?.has(index)) return false;
    if (!hasSameReadings(clip.readings, newPhrases[index])) return false;
    freeIndices.delete(index);
    assignments.set(clip, index);
    return true;
  }

  // Clips that were in use choose before stale ones.
  for (const isStale of [false, true]) {
    const unassignedClips: Clip[] = [];
    for (const clip of clips.filter((candidate) => candidate.stale === isStale)) {
      if (!tryAssign(clip, newIndexByOld.get(clip.phraseIndex))) unassignedClips.push(clip);
    }
    for (const clip of unassignedClips) {
      for (const index of freeIndicesByHash.get(clip.phraseHash) ?? []) {
        if (tryAssign(clip, index)) break;
      }
    }
  }
  return assignments;
}

/** Maps the old index of each changed phrase to the most similar new phrase in the same diff gap. */
function findReplacementPhrases(
  staleClips: readonly Clip[],
  { oldHashes, newPhrases }: TextChange,
  newIndexByOld: ReadonlyMap<number, number>,
): Map<number, number> {
  const excerpts = new Map(staleClips.map((clip) => [clip.phraseIndex, clip.phraseExcerpt]));
  const unchangedIndices = new Set(newIndexByOld.values());
  const replacements = new Map<number, number>();
  let gapStart = 0;

  for (let oldIndex = 0; oldIndex < oldHashes.length; oldIndex++) {
    const newIndex = newIndexByOld.get(oldIndex);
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
