import { isGoodClip } from './clipIndex';
import { getReadings, hasSameReadings } from './spokenText';
import { takeSchema, type Clip, type Take, type TakeAudio } from '../../types/clip';
import type { Phrase } from '../../types/text';
import { samplesToMs } from '../audio/units';
import { getMasterPath } from '../paths';
import { truncateText } from '../text/truncateText';

const MAX_EXCERPT_LENGTH = 500;

/** One atomic edit of a clip list. Removals apply first. */
export interface ClipChange {
  readonly removedTakeIds: string[];
  readonly savedClips: Clip[];
}

export interface HashedPhrase extends Phrase {
  readonly projectId: string;
  readonly hash: string;
}

export function applyClipChanges(clips: readonly Clip[], changes: readonly ClipChange[]): Clip[] {
  const replacedTakeIds = new Set<string>();
  const savedClips = new Map<string, Clip>();
  for (const change of changes) {
    for (const takeId of change.removedTakeIds) {
      replacedTakeIds.add(takeId);
      savedClips.delete(takeId);
    }
    for (const clip of change.savedClips) {
      replacedTakeIds.add(clip.takeId);
      savedClips.set(clip.takeId, clip);
    }
  }
  return clips.filter((clip) => !replacedTakeIds.has(clip.takeId)).concat([...savedClips.values()]);
}

/** The clip's own take and the one kept for undo. */
export function listTakes(clip: Clip): Take[] {
  return clip.previousTake ? [clip, clip.previousTake] : [clip];
}

export function planNewTake(
  clips: readonly Clip[],
  phrase: HashedPhrase,
  audio: TakeAudio,
  recordedAt: string,
): ClipChange {
  return planAssignment(clips, phrase, { ...audio, ...describeWords(phrase), recordedAt });
}

/** Makes a silent, flagged or stale clip the good clip of `phrase`. */
export function planAcceptance(
  clips: readonly Clip[],
  phrase: HashedPhrase,
  clip: Clip,
): ClipChange {
  if (isGoodClip(clip)) return { removedTakeIds: [], savedClips: [{ ...clip, warning: null }] };
  return planAssignment(clips, phrase, { ...clip, ...describeWords(phrase), warning: null });
}

/** The take that undo restores, unless the phrase's ruby has since contradicted it. */
export function getUndoTake(clip: Clip | undefined, phrase: Phrase): Take | null {
  const take = clip?.previousTake;
  return take && hasSameReadings(take.readings, phrase) ? take : null;
}

/** Swaps the two takes, so that a second undo restores the retake. */
export function planUndo(clip: Clip, undoTake: Take): ClipChange {
  return { removedTakeIds: [clip.takeId], savedClips: [createClip(undoTake, clip, clip)] };
}

export function planAudioUpdates(updates: readonly { clip: Clip; audio: TakeAudio }[]): ClipChange {
  return {
    removedTakeIds: updates.map(({ clip }) => clip.takeId),
    savedClips: updates.map(({ clip, audio }) =>
      createClip({ ...clip, ...audio }, clip, clip.previousTake),
    ),
  };
}

export function planUnusedRemoval(clips: readonly Clip[]): ClipChange {
  return {
    removedTakeIds: clips.filter((clip) => clip.stale).map((clip) => clip.takeId),
    savedClips: clips
      .filter((clip) => !clip.stale && clip.previousTake)
      .map((clip) => ({ ...clip, previousTake: null })),
  };
}

function planAssignment(clips: readonly Clip[], phrase: HashedPhrase, take: Take): ClipChange {
  const displacedClips = clips.filter(
    (clip) =>
      clip.phraseIndex === phrase.index &&
      !clip.stale &&
      (take.warning !== 'silent' || clip.warning === 'silent'),
  );
  const target = { projectId: phrase.projectId, phraseIndex: phrase.index };
  return {
    removedTakeIds: displacedClips.map((clip) => clip.takeId),
    savedClips: [createClip(take, target, displacedClips.find(isGoodClip) ?? null)],
  };
}

function describeWords(
  phrase: HashedPhrase,
): Pick<Take, 'phraseHash' | 'phraseExcerpt' | 'readings'> {
  return {
    phraseHash: phrase.hash,
    phraseExcerpt: truncateText(phrase.text, MAX_EXCERPT_LENGTH),
    readings: getReadings(phrase),
  };
}

function createClip(
  take: Take,
  { projectId, phraseIndex }: Pick<Clip, 'projectId' | 'phraseIndex'>,
  previousTake: Take | null,
): Clip {
  return {
    ...take,
    projectId,
    phraseIndex,
    filePath: getMasterPath(projectId, take.takeId),
    durationMs: Math.round(samplesToMs(take.trimEndSample - take.trimStartSample)),
    stale: false,
    // Parsing strips the Clip fields, which would otherwise nest the whole history.
    previousTake: previousTake && takeSchema.parse(previousTake),
  };
}
