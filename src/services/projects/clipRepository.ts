import { ClipJournal, type ClipList } from './clipJournal';
import type { PhraseHasher } from './phraseHasher';
import {
  findUnreferencedPaths,
  listClipPaths,
  readSidecars,
  removePaths,
  writeSidecars,
} from './takeFiles';
import type { StorageDevice } from './types';
import { ignoreError } from '../../lib/async';
import { applyClipChanges, type ClipChange } from '../../lib/clips/clipChanges';
import type { Clip } from '../../types/clip';
import type { Phrase } from '../../types/text';

export const COMPACTION_CHANGE_COUNT = 50;

/** Keeps one project's clip list, sidecars and audio files consistent with each other. */
export class ClipRepository {
  private readonly journal: ClipJournal;
  private storedTextRevision: number | null = null;

  constructor(
    private readonly device: StorageDevice,
    private readonly projectId: string,
    private readonly hasher: PhraseHasher,
  ) {
    this.journal = new ClipJournal(device.keyValueStore, projectId);
  }

  readList(): Promise<ClipList | null> {
    return this.journal.readList();
  }

  /** The clips of `list`, after rebuilding a lost list or finishing an interrupted edit. */
  async restoreClips(
    list: ClipList | null,
    phrases: readonly Phrase[],
    textRevision: number,
  ): Promise<readonly Clip[]> {
    const { files } = this.device;
    this.storedTextRevision = list?.textRevision ?? null;
    const clips = list?.clips ?? (await readSidecars(files, this.projectId));

    if (this.storedTextRevision !== textRevision) {
      const matchedClips = await this.hasher.matchClipsToPhrases(clips, null, phrases);
      await this.writeClips(matchedClips, textRevision).catch(ignoreError);
      return matchedClips;
    }
    await this.compactIfDue(clips, textRevision);
    return clips;
  }

  /** Merges the stored changes into the list once there are many. A failure leaves both valid. */
  async compactIfDue(clips: readonly Clip[], textRevision: number): Promise<void> {
    if (this.journal.changeCount >= COMPACTION_CHANGE_COUNT)
      await this.writeClips(clips, textRevision).catch(ignoreError);
  }

  /** Safe to leave failed: the next change or load writes the list again. */
  async writeClips(clips: readonly Clip[], textRevision: number): Promise<void> {
    await this.journal.writeList({ clips, textRevision });
    this.storedTextRevision = textRevision;
  }

  /** Stores the change, and only then deletes the files that it made obsolete. */
  async commitChange(
    clips: readonly Clip[],
    textRevision: number,
    change: ClipChange,
  ): Promise<Clip[]> {
    const { files } = this.device;
    if (this.storedTextRevision !== textRevision) await this.writeClips(clips, textRevision);
    await writeSidecars(files, change.savedClips);
    await this.journal.appendChange(change);

    const changedTakeIds = new Set([
      ...change.removedTakeIds,
      ...change.savedClips.map((clip) => clip.takeId),
    ]);
    const oldPaths = clips.filter((clip) => changedTakeIds.has(clip.takeId)).flatMap(listClipPaths);
    await removePaths(files, findUnreferencedPaths(oldPaths, change.savedClips)).catch(ignoreError);
    return applyClipChanges(clips, [change]);
  }
}
