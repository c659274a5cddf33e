import type { DraftStore } from './draftStore';
import type { OpenProject } from './openProject';
import { createDraftOf, createEmptyDraft, isSameDraft } from '../../lib/project/draft';
import { createStore, type ReadonlyStore, type Store } from '../../lib/store';
import type { Draft } from '../../types/project';
import type { AppServices } from '../appServices';

const AUTOSAVE_DELAY_MS = 500;

export interface EditorSource {
  /** Null for a new book. */
  readonly project: OpenProject | null;
  /** The state that "Discard" returns to. */
  readonly committedDraft: Draft;
  /** Edits that an earlier run stored but never committed. */
  readonly recoveredDraft: Draft | null;
}

export async function loadEditorSource(
  { library, settings }: AppServices,
  projectId: string,
): Promise<EditorSource> {
  const project = library.hasProject(projectId) ? await library.openProject(projectId) : null;
  const snapshot = project?.snapshot.getState();
  const committedDraft = snapshot
    ? createDraftOf(snapshot.project, snapshot.media)
    : createEmptyDraft(projectId, settings.state.getState());
  const storedDraft = await library.drafts.readDraft(projectId);
  const recoveredDraft =
    storedDraft && !isSameDraft(storedDraft, committedDraft) ? storedDraft : null;
  return { project, committedDraft, recoveredDraft };
}

/** Holds the draft being edited, and stores it at most `AUTOSAVE_DELAY_MS` after each change. */
export class DraftAutosaver {
  private readonly draftStore: Store<Draft>;
  private readonly failureStore = createStore(false);
  private timer: ReturnType<typeof setTimeout> | null = null;
  readonly draft: ReadonlyStore<Draft>;
  readonly hasFailed: ReadonlyStore<boolean> = this.failureStore;

  constructor(
    private readonly storage: DraftStore,
    initialDraft: Draft,
  ) {
    this.draftStore = createStore(initialDraft);
    this.draft = this.draftStore;
  }

  readonly updateDraft = (changes: Partial<Draft>): void => {
    this.draftStore.setState({ ...this.draftStore.getState(), ...changes });
    // Not restarted by further changes, so that continuous typing is saved too.
    this.timer ??= setTimeout(() => this.savePendingDraft(), AUTOSAVE_DELAY_MS);
  };

  savePendingDraft(): void {
    if (this.timer === null) return;
    this.cancelPendingSave();
    this.storage.saveDraft(this.draftStore.getState()).then(
      () => this.failureStore.setState(false),
      () => this.failureStore.setState(true),
    );
  }

  cancelPendingSave(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }
}
