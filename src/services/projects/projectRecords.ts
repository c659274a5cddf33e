import { z } from 'zod';

import {
  mediaItemSchema,
  projectSummarySchema,
  type MediaItem,
  type Project,
  type ProjectSummary,
} from '../../types/project';
import type { KeyValueStore } from '../device/storage';
import { getKey, ORDER_KEY } from '../storage/keys';
import { RecordTable, unwrapResult, type ReadResult } from '../storage/recordTable';

export interface PartialProject {
  /** Unvalidated. */
  readonly summary: unknown;
  readonly body: string | undefined;
  readonly media: MediaItem[];
}

export function toSummary({ body: _body, ...summary }: Project): ProjectSummary {
  return summary;
}

/** The stored records of projects, their media lists and Home's order. */
export class ProjectRecords {
  private readonly projectTable: RecordTable<ProjectSummary, string>;
  private readonly mediaTable: RecordTable<null, readonly MediaItem[]>;
  private readonly orderTable: RecordTable<null, string[]>;

  constructor(store: KeyValueStore) {
    this.projectTable = new RecordTable(store, projectSummarySchema, z.string());
    this.mediaTable = new RecordTable(store, z.null(), z.array(mediaItemSchema));
    this.orderTable = new RecordTable(store, z.null(), z.array(z.string()));
  }

  readSummaries(projectIds: readonly string[]): Promise<ReadResult<ProjectSummary>[]> {
    return this.projectTable.readHeaders(projectIds.map((id) => getKey('project', id)));
  }

  async readProject(projectId: string): Promise<Project | null> {
    const record = unwrapResult(await this.projectTable.readRecord(getKey('project', projectId)));
    return record && { ...record.header, body: record.payload };
  }

  writeProject(project: Project): Promise<void> {
    return this.projectTable.writeRecord(
      getKey('project', project.id),
      toSummary(project),
      project.body,
    );
  }

  /** Stores every field but the body. */
  writeSummary(project: Project): Promise<void> {
    return this.projectTable.writeHeader(getKey('project', project.id), toSummary(project));
  }

  async readMedia(projectId: string): Promise<readonly MediaItem[]> {
    return (
      unwrapResult(await this.mediaTable.readRecord(getKey('media', projectId)))?.payload ?? []
    );
  }

  writeMedia(projectId: string, media: readonly MediaItem[]): Promise<void> {
    return this.mediaTable.writeRecord(getKey('media', projectId), null, media);
  }

  async readPartialRecord(projectId: string): Promise<PartialProject> {
    const project = await this.projectTable.readPartialRecord(getKey('project', projectId));
    const media = await this.mediaTable.readPartialRecord(getKey('media', projectId));
    return { summary: project.header, body: project.payload, media: [...(media.payload ?? [])] };
  }

  /** Empty if no order is readable, in which case Home sorts by date. */
  async readOrder(): Promise<string[]> {
    const result = await this.orderTable.readRecord(ORDER_KEY).catch(() => null);
    return result?.status === 'ok' ? result.value.payload : [];
  }

  writeOrder(projectIds: string[]): Promise<void> {
    return this.orderTable.writeRecord(ORDER_KEY, null, projectIds);
  }
}
