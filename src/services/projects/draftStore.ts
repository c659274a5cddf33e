import { z } from 'zod';

import { createSerialQueue } from '../../lib/async';
import { draftSchema, type Draft } from '../../types/project';
import type { KeyValueStore } from '../device/storage';
import { getKey, listProjectIds } from '../storage/keys';
import { RecordTable, removeRecords } from '../storage/recordTable';

export type DraftSummary = Omit<Draft, 'body'>;

/** Uncommitted Editor state, stored beside its project. */
export class DraftStore {
  private readonly table: RecordTable<DraftSummary, string>;
  // Serialised so that a late autosave cannot bring back a draft that was just removed.
  private readonly enqueue = createSerialQueue();

  constructor(private readonly store: KeyValueStore) {
    this.table = new RecordTable(store, draftSchema.omit({ body: true }), z.string());
  }

  saveDraft({ body, ...summary }: Draft): Promise<void> {
    return this.enqueue(() =>
      this.table.writeRecord(getKey('draft', summary.projectId), summary, body),
    );
  }

  readDraft(projectId: string): Promise<Draft | null> {
    return this.enqueue(async () => {
      const result = await this.table.readRecord(getKey('draft', projectId));
      return result.status === 'ok' ? { ...result.value.header, body: result.value.payload } : null;
    });
  }

  listDrafts(): Promise<DraftSummary[]> {
    return this.enqueue(async () => {
      const projectIds = listProjectIds(await this.store.listKeys(), 'draft');
      const results = await this.table.readHeaders(projectIds.map((id) => getKey('draft', id)));
      return results.flatMap((result) => (result.status === 'ok' ? [result.value] : []));
    });
  }

  removeDraft(projectId: string): Promise<void> {
    const key = getKey('draft', projectId);
    return this.enqueue(async () => {
      const [result] = await this.table.readHeaders([key]);
      if (result.status !== 'newerVersion') await removeRecords(this.store, [key]);
    });
  }
}
