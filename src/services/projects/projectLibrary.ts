import { DraftStore } from './draftStore';
import { scanLibrary, sweepTemporaryData, type LibraryContent } from './libraryScan';
import { removeUnlistedMediaFiles } from './mediaFiles';
import { OpenProject, type ProjectContext } from './openProject';
import { copyProject, insertProject, purgeProject, writeTombstone } from './projectLifecycle';
import { ProjectRecords, toSummary } from './projectRecords';
import { readSalvageableData } from './salvage';
import type { ProjectData, StorageDevice } from './types';
import { createSerialQueue, ignoreError } from '../../lib/async';
import { CodedError } from '../../lib/errors';
import { createProject } from '../../lib/project/draft';
import { createStore, type ReadonlyStore } from '../../lib/store';
import type { Draft, ProjectSummary } from '../../types/project';
import type { Settings } from '../../types/settings';

export interface LibraryState extends LibraryContent {
  readonly status: 'loading' | 'ready' | 'failed';
}

/** The list of projects, and the operations that add to it, reorder it and remove from it. */
export class ProjectLibrary {
  private readonly store = createStore<LibraryState>({
    status: 'loading',
    projects: [],
    unreadableProjects: [],
  });
  private readonly enqueue = createSerialQueue();
  private readonly context: ProjectContext;
  // The screens show one project at a time, and a novel is too large to keep more in memory.
  private currentProject: OpenProject | null = null;
  private hasSwept = false;
  readonly state: ReadonlyStore<LibraryState> = this.store;
  readonly drafts: DraftStore;

  constructor(device: StorageDevice, settings: ReadonlyStore<Settings>) {
    this.context = { device, settings, records: new ProjectRecords(device.keyValueStore) };
    this.drafts = new DraftStore(device.keyValueStore);
    settings.subscribe(() => void this.currentProject?.refreshStatus().catch(ignoreError));
  }

  /** Publishes the list first, then sweeps; operations called meanwhile wait for the sweep. */
  loadLibrary(): Promise<void> {
    return this.enqueue(async () => {
      try {
        this.store.setState({ status: 'ready', ...(await scanLibrary(this.context)) });
      } catch {
        this.updateState({ status: 'failed' });
      }
      if (!this.hasSwept) await sweepTemporaryData(this.context.device).catch(ignoreError);
      this.hasSwept = true;
    });
  }

  hasProject(projectId: string): boolean {
    return this.store.getState().projects.some(({ id }) => id === projectId);
  }

  /** Consecutive calls for one ID return the same instance. */
  openProject(projectId: string): Promise<OpenProject> {
    return this.enqueue(() => this.loadProject(projectId));
  }

  /** Creates or updates the draft's project, then removes the stored draft. */
  commitDraft(draft: Draft): Promise<void> {
    const { records, settings } = this.context;
    return this.enqueue(async () => {
      if (this.hasProject(draft.projectId)) {
        await (await this.loadProject(draft.projectId)).applyDraft(draft);
      } else {
        // Throws for an unreadable project, which a leftover draft must not overwrite.
        await records.readProject(draft.projectId);
        await records.writeMedia(draft.projectId, draft.media);
        await records.writeProject(
          createProject(draft, settings.getState().defaultFontSize, new Date().toISOString()),
        );
        await this.listNewProject(draft.projectId);
      }
      await this.removeDraftData(draft.projectId).catch(ignoreError);
    });
  }

  /** Removes the stored draft and the media files that only it refers to. */
  discardDraft(projectId: string): Promise<void> {
    return this.enqueue(() => this.removeDraftData(projectId));
  }

  /** Adds `data` under a new ID, which it returns. `stagingDirectory` becomes its directory. */
  addProject(data: ProjectData, stagingDirectory: string): Promise<string> {
    return this.enqueue(async () =>
      this.listInsertedProject(await insertProject(this.context, data, stagingDirectory)),
    );
  }

  duplicateProject(projectId: string): Promise<string> {
    return this.enqueue(async () => {
      const data = (await this.loadProject(projectId)).snapshot.getState();
      return this.listInsertedProject(await copyProject(this.context, data));
    });
  }

  /** Copies what is readable of a damaged project into a new one. The original stays as it is. */
  salvageProject(projectId: string, fallbackTitle: string): Promise<string> {
    return this.enqueue(async () => {
      const data = await readSalvageableData(this.context, projectId, fallbackTitle);
      return this.listInsertedProject(await copyProject(this.context, data));
    });
  }

  /** The new order shows at once, so that a dragged row does not jump back while it is stored. */
  moveProject(projectId: string, targetIndex: number): Promise<void> {
    const projects = [...this.store.getState().projects];
    const movedProjects = projects.splice(
      projects.findIndex(({ id }) => id === projectId),
      1,
    );
    projects.splice(Math.max(0, targetIndex), 0, ...movedProjects);
    this.updateState({ projects });
    return this.enqueue(() => this.writeOrder());
  }

  deleteProject(projectId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.currentProject?.waitUntilIdle();
      await writeTombstone(this.context.device, projectId);
      if (this.currentProject?.id === projectId) this.currentProject = null;
      await purgeProject(this.context.device, projectId).catch(ignoreError);
      this.unlistProject(projectId);
    });
  }

  private async loadProject(projectId: string): Promise<OpenProject> {
    if (this.currentProject?.id === projectId) return this.currentProject;
    await this.currentProject?.waitUntilIdle();
    try {
      const project = await OpenProject.loadProject(this.context, projectId);
      const publishSummary = (): void =>
        this.replaceSummary(toSummary(project.snapshot.getState().project));
      publishSummary();
      project.snapshot.subscribe(publishSummary);
      this.currentProject = project;
      return project;
    } catch (error) {
      this.markIfUnreadable(projectId, error);
      throw error;
    }
  }

  private async listNewProject(projectId: string): Promise<void> {
    const { project } = (await this.loadProject(projectId)).snapshot.getState();
    this.updateState({ projects: [toSummary(project), ...this.store.getState().projects] });
    await this.writeOrder().catch(ignoreError);
  }

  /** A copy that cannot be loaded is removed again, since its source still exists. */
  private async listInsertedProject(projectId: string): Promise<string> {
    try {
      await this.listNewProject(projectId);
      return projectId;
    } catch (error) {
      await writeTombstone(this.context.device, projectId);
      await purgeProject(this.context.device, projectId).catch(ignoreError);
      throw error;
    }
  }

  private async removeDraftData(projectId: string): Promise<void> {
    await this.drafts.removeDraft(projectId);
    const media = await this.context.records.readMedia(projectId);
    await removeUnlistedMediaFiles(this.context.device.files, projectId, media);
  }

  /** Home reads only head rows, so damage in the other rows first shows when a project is opened. */
  private markIfUnreadable(projectId: string, error: unknown): void {
    const { projects, unreadableProjects } = this.store.getState();
    const summary = projects.find(({ id }) => id === projectId);
    const code = error instanceof CodedError ? error.code : null;
    if (!summary || (code !== 'data_damaged' && code !== 'data_newer_version')) return;
    const reason = code === 'data_damaged' ? 'damaged' : 'newerVersion';
    this.updateState({
      projects: projects.filter((project) => project !== summary),
      unreadableProjects: [...unreadableProjects, { id: projectId, reason, title: summary.title }],
    });
  }

  private unlistProject(projectId: string): void {
    const { projects, unreadableProjects } = this.store.getState();
    this.updateState({
      projects: projects.filter(({ id }) => id !== projectId),
      unreadableProjects: unreadableProjects.filter(({ id }) => id !== projectId),
    });
  }

  private replaceSummary(summary: ProjectSummary): void {
    const { projects } = this.store.getState();
    this.updateState({
      projects: projects.map((project) => (project.id === summary.id ? summary : project)),
    });
  }

  private writeOrder(): Promise<void> {
    return this.context.records.writeOrder(this.store.getState().projects.map(({ id }) => id));
  }

  private updateState(changes: Partial<LibraryState>): void {
    this.store.setState({ ...this.store.getState(), ...changes });
  }
}
