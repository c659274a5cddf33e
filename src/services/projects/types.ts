import type { ReadonlyStore } from '../../lib/store';
import type { Clip, PhraseStatus, TakeAudio } from '../../types/clip';
import type {
  Draft,
  MediaItem,
  Project,
  ProjectContent,
  ProjectSummary,
} from '../../types/project';
import type { BookText } from '../../types/text';

export interface ProjectData {
  readonly project: Project;
  readonly media: readonly MediaItem[];
  /** Every clip, stale and silent ones included. */
  readonly clips: readonly Clip[];
}

export interface ProjectSnapshot extends ProjectData {
  /** Keeps its identity until the text or the split options change. */
  readonly text: BookText;
  /** By phrase index: the clip that goes into the book. */
  readonly goodClips: readonly (Clip | undefined)[];
  /** By phrase index. */
  readonly phraseStatuses: readonly PhraseStatus[];
}

export interface PhraseAudio {
  readonly phraseIndex: number;
  readonly audio: TakeAudio;
}

export interface StorageUsage {
  readonly totalBytes: number;
  readonly unusedBytes: number;
}

/**
 * One loaded project. Operations run in call order. Each resolves once its change is stored and
 * `snapshot` shows it, and a rejected one changes nothing.
 */
export interface OpenProject {
  readonly id: string;
  readonly snapshot: ReadonlyStore<ProjectSnapshot>;
  /**
   * Assigns a new take, whose master is complete at `getMasterPath`, to a phrase. The old clip is
   * kept for undo. A `silent` take displaces no good clip until `acceptClip`.
   */
  saveTake(take: PhraseAudio): Promise<void>;
  /** Replaces the audio of good clips in one transaction: a new trim, or masters cut anew. */
  updateClipAudio(updates: readonly PhraseAudio[]): Promise<void>;
  /** Makes a silent, flagged or stale clip the good clip of its phrase. */
  acceptClip(takeId: string): Promise<void>;
  /** Swaps the phrase's good clip with its previous take. */
  undoRetake(phraseIndex: number): Promise<void>;
  deleteClip(takeId: string): Promise<void>;
  updateDisplay(display: Partial<Pick<Project, 'fontSize' | 'comfort'>>): Promise<void>;
  /** Stores edited content and media, and matches the clips to the new phrases. */
  applyDraft(draft: Draft): Promise<void>;
  /** How many good clips `content` would make stale. */
  countClipsMadeStale(content: ProjectContent): Promise<number>;
  /** The fingerprint that a build of the current snapshot and settings writes to its manifest. */
  computeBuildFingerprint(): Promise<string>;
  /** Reads the build manifest again and derives `project.status` from it. */
  refreshBuildStatus(): Promise<void>;
  measureStorage(): Promise<StorageUsage>;
  /** Deletes stale clips, undo takes and files that no clip refers to. */
  removeUnusedTakes(): Promise<void>;
}

/** A project that Home cannot open. Its stored data is left untouched. */
export interface UnreadableProject {
  readonly id: string;
  readonly reason: 'damaged' | 'newerVersion';
  readonly title: string | null;
}

export interface LibraryState {
  readonly status: 'loading' | 'ready' | 'failed';
  /** In Home's order. */
  readonly projects: readonly ProjectSummary[];
  readonly unreadableProjects: readonly UnreadableProject[];
}

export interface ProjectLibrary {
  readonly state: ReadonlyStore<LibraryState>;
  loadLibrary(): Promise<void>;
  /** Repeated calls for one ID share one instance. Rejects with a `CodedError` if unreadable. */
  openProject(projectId: string): Promise<OpenProject>;
  /**
   * Adds `data` at the top of Home under a new ID, which it returns. `stagingDirectory`, under
   * `TEMP_DIRECTORY`, holds `clips/<takeId>.*` and `media/<file name>` and becomes the project's
   * directory. IDs and paths in `data` are rewritten. A failure leaves no project behind.
   */
  addProject(data: ProjectData, stagingDirectory: string): Promise<string>;
  /** Creates or updates the draft's project, then removes the stored draft. */
  commitDraft(draft: Draft): Promise<void>;
  /** Removes the stored draft and the media files that only it refers to. */
  discardDraft(projectId: string): Promise<void>;
  duplicateProject(projectId: string, title: string): Promise<void>;
  moveProject(projectId: string, targetIndex: number): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  /** Copies what is readable of a damaged project into a new one, and returns the new ID. */
  salvageProject(projectId: string, fallbackTitle: string): Promise<string>;
}

/** Uncommitted Editor state, stored beside its project. */
export interface DraftStore {
  saveDraft(draft: Draft): Promise<void>;
  readDraft(projectId: string): Promise<Draft | null>;
  listDrafts(): Promise<Omit<Draft, 'body'>[]>;
  removeDraft(projectId: string): Promise<void>;
}
