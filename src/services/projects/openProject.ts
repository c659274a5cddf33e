import { deriveSnapshot, type SnapshotSource } from './buildStatus';
import { ClipRepository } from './clipRepository';
import { PhraseHasher } from './phraseHasher';
import { toSummary, type ProjectRecords } from './projectRecords';
import { findUnreferencedPaths, listTakeDirectory, removePaths } from './takeFiles';
import type { PhraseAudio, ProjectSnapshot, StorageDevice } from './types';
import { createSerialQueue, FILE_BATCH_SIZE, ignoreError, mapInBatches } from '../../lib/async';
import {
  applyClipChanges,
  getUndoTake,
  planAcceptance,
  planAudioUpdates,
  planNewTake,
  planUndo,
  planUnusedRemoval,
  type ClipChange,
  type HashedPhrase,
} from '../../lib/clips/clipChanges';
import { isGoodClip } from '../../lib/clips/clipIndex';
import { CodedError } from '../../lib/errors';
import { sumBy } from '../../lib/math';
import { getClipsDirectory, getFileName } from '../../lib/paths';
import { hasSameText, toProjectContent } from '../../lib/project/draft';
import { arrangeMedia } from '../../lib/project/media';
import { createStore, type ReadonlyStore, type Store } from '../../lib/store';
import { parseBookText, type BookSource } from '../../lib/text/parseBookText';
import type { Clip } from '../../types/clip';
import type { Draft, Project } from '../../types/project';
import type { Settings } from '../../types/settings';

export interface ProjectContext {
  readonly device: StorageDevice;
  readonly records: ProjectRecords;
  readonly settings: ReadonlyStore<Settings>;
}

export interface StorageUsage {
  readonly totalBytes: number;
  readonly unusedBytes: number;
}

export type ProjectDisplay = Pick<Project, 'fontSize' | 'comfort'>;

/** One loaded project. Operations run in call order, and `snapshot` shows only what is stored. */
export class OpenProject {
  private readonly enqueue = createSerialQueue();
  readonly snapshot: ReadonlyStore<ProjectSnapshot>;

  private constructor(
    readonly id: string,
    private readonly context: ProjectContext,
    private readonly hasher: PhraseHasher,
    private readonly clipRepository: ClipRepository,
    private readonly store: Store<ProjectSnapshot>,
  ) {
    this.snapshot = store;
  }

  static async loadProject(context: ProjectContext, projectId: string): Promise<OpenProject> {
    const { device, records, settings } = context;
    const hasher = new PhraseHasher(device.crypto);
    const clipRepository = new ClipRepository(device, projectId, hasher);
    // Concurrent, so that the text is parsed while storage reads the much larger clip list.
    const [{ project, text }, storedMedia, clipList] = await Promise.all([
      records.readProject(projectId).then((storedProject) => {
        if (!storedProject) throw new CodedError('project_missing');
        return { project: storedProject, text: parseBookText(storedProject) };
      }),
      records.readMedia(projectId),
      clipRepository.readList(),
    ]);
    const clips = await clipRepository.restoreClips(clipList, text.phrases, project.textRevision);
    const media = arrangeMedia(storedMedia, text.paragraphCount);
    const snapshot = await deriveSnapshot(device, settings.getState(), {
      project,
      media,
      clips,
      text,
    });

    const openProject = new OpenProject(
      projectId,
      context,
      hasher,
      clipRepository,
      createStore(snapshot),
    );
    await openProject.writeSummaryIfChanged(project);
    return openProject;
  }

  /**
   * Assigns a new take, whose master is complete on disk, to a phrase. The old clip is kept for
   * undo. A silent take displaces no good clip until `acceptClip`.
   */
  saveTake({ phraseIndex, audio }: PhraseAudio): Promise<void> {
    return this.changeClips(async ({ clips }) =>
      planNewTake(clips, await this.getHashedPhrase(phraseIndex), audio, new Date().toISOString()),
    );
  }

  /** Replaces the audio of good clips in one transaction: a new trim, or masters cut anew. */
  updateClipAudio(updates: readonly PhraseAudio[]): Promise<void> {
    return this.changeClips(() =>
      planAudioUpdates(
        updates.map(({ phraseIndex, audio }) => ({ clip: this.getGoodClip(phraseIndex), audio })),
      ),
    );
  }

  /** Makes a silent, flagged or stale clip the good clip of its phrase. */
  acceptClip(takeId: string): Promise<void> {
    return this.changeClips(async ({ clips }) => {
      const clip = clips.find((candidate) => candidate.takeId === takeId);
      if (!clip) throw new Error(`No clip has takeId "${takeId}"`);
      return planAcceptance(clips, await this.getHashedPhrase(clip.phraseIndex), clip);
    });
  }

  undoRetake(phraseIndex: number): Promise<void> {
    return this.changeClips(({ text }) => {
      const clip = this.getGoodClip(phraseIndex);
      const undoTake = getUndoTake(clip, text.phrases[phraseIndex]);
      if (!undoTake) throw new Error(`phraseIndex ${phraseIndex} has no take to restore`);
      return planUndo(clip, undoTake);
    });
  }

  deleteClip(takeId: string): Promise<void> {
    return this.changeClips(() => ({ removedTakeIds: [takeId], savedClips: [] }));
  }

  /** Deletes stale clips, undo takes and files that no clip refers to. */
  async removeUnusedTakes(): Promise<void> {
    await this.changeClips(({ clips }) => planUnusedRemoval(clips));
    await this.enqueue(async () =>
      removePaths(this.context.device.files, await this.listUnusedPaths()),
    );
  }

  async measureStorage(): Promise<StorageUsage> {
    const { files } = this.context.device;
    const sizes = await mapInBatches(await this.listUnusedPaths(), FILE_BATCH_SIZE, (path) =>
      files.getSize(path),
    );
    return {
      totalBytes: (await files.getSize(this.id)) ?? 0,
      unusedBytes: sumBy(sizes, (size) => size ?? 0),
    };
  }

  updateDisplay(display: ProjectDisplay): Promise<void> {
    return this.enqueue(async () => {
      const snapshot = this.store.getState();
      const project = { ...snapshot.project, ...display };
      await this.context.records.writeSummary(project);
      this.store.setState({ ...snapshot, project });
    });
  }

  /** Stores edited content and media, and matches the clips to the new phrases. */
  applyDraft(draft: Draft): Promise<void> {
    return this.enqueue(async () => {
      const old = this.store.getState();
      const content = toProjectContent(draft);
      const { text, clips } = await this.matchClipsTo(content);
      const textRevision = old.project.textRevision + (text === old.text ? 0 : 1);
      const project = {
        ...old.project,
        ...content,
        textRevision,
        updatedAt: new Date().toISOString(),
      };
      const media = arrangeMedia(draft.media, text.paragraphCount);

      await this.context.records.writeMedia(this.id, media);
      await this.context.records.writeProject(project);
      if (text !== old.text)
        await this.clipRepository.writeClips(clips, textRevision).catch(ignoreError);
      await this.publishSnapshot({ project, media, clips, text });
    });
  }

  /** How many phrases would have a good clip if the text were `source`. */
  async countGoodClipsFor(source: BookSource): Promise<number> {
    return (await this.matchClipsTo(source)).clips.filter(isGoodClip).length;
  }

  /** Derives the status again, after a build or a change of settings. */
  refreshStatus(): Promise<void> {
    return this.enqueue(() => this.publishSnapshot(this.store.getState()));
  }

  /**
   * Returns the names of the takes' files, and turns each clip whose master is not among them into
   * a missing phrase. Loading does not wait for this, since a novel has 15,000 files.
   */
  scanTakeFiles(): Promise<ReadonlySet<string>> {
    return this.enqueue(async () => {
      const names = new Set(await this.context.device.files.listNames(getClipsDirectory(this.id)));
      const snapshot = this.store.getState();
      const clips = snapshot.clips.filter((clip) => names.has(getFileName(clip.filePath)));
      if (clips.length < snapshot.clips.length) await this.publishSnapshot({ ...snapshot, clips });
      return names;
    });
  }

  /** Spares the next load from reading a long recording's takes one record at a time. */
  compactClipList(): Promise<void> {
    return this.enqueue(() => {
      const { clips, project } = this.store.getState();
      return this.clipRepository.compactIfDue(clips, project.textRevision);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }

  getGoodClip(phraseIndex: number): Clip {
    const clip = this.store.getState().goodClips[phraseIndex];
    if (!clip) throw new CodedError('clip_missing');
    return clip;
  }

  private changeClips(
    planChange: (snapshot: ProjectSnapshot) => ClipChange | Promise<ClipChange>,
  ): Promise<void> {
    return this.enqueue(async () => {
      const snapshot = this.store.getState();
      const change = await planChange(snapshot);
      const clips = await this.clipRepository.commitChange(
        snapshot.clips,
        snapshot.project.textRevision,
        change,
      );
      await this.publishSnapshot({ ...snapshot, clips });
    });
  }

  private async matchClipsTo(source: BookSource): Promise<Pick<ProjectSnapshot, 'text' | 'clips'>> {
    const old = this.store.getState();
    if (hasSameText(old.project, source)) return old;
    const text = parseBookText(source);
    return {
      text,
      clips: await this.hasher.matchClipsToPhrases(old.clips, old.text.phrases, text.phrases),
    };
  }

  private async getHashedPhrase(phraseIndex: number): Promise<HashedPhrase> {
    const phrase = this.store.getState().text.phrases[phraseIndex];
    return { ...phrase, projectId: this.id, hash: await this.hasher.hashPhrase(phrase) };
  }

  private async listUnusedPaths(): Promise<string[]> {
    const paths = await listTakeDirectory(this.context.device.files, this.id);
    const { clips } = this.store.getState();
    return findUnreferencedPaths(paths, applyClipChanges(clips, [planUnusedRemoval(clips)]));
  }

  private async publishSnapshot(source: SnapshotSource): Promise<void> {
    const { device, settings } = this.context;
    this.store.setState(await deriveSnapshot(device, settings.getState(), source));
    await this.writeSummaryIfChanged(source.project);
  }

  /** The derived fields are only a cache for Home, so a failed write is not an error. */
  private async writeSummaryIfChanged(storedProject: Project): Promise<void> {
    const { project } = this.store.getState();
    if (JSON.stringify(toSummary(project)) === JSON.stringify(toSummary(storedProject))) return;
    await this.context.records.writeSummary(project).catch(ignoreError);
  }
}
