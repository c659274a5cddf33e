import { z } from 'zod';

import { ignoreError } from '../../lib/async';
import { applyClipChanges, type ClipChange } from '../../lib/clips/clipChanges';
import { clipListSchema, type Clip } from '../../types/clip';
import type { KeyValueStore } from '../device/storage';
import { getKey } from '../storage/keys';
import { RecordTable, unwrapResult } from '../storage/recordTable';

const listHeaderSchema = z.object({
  /** The `Project.textRevision` that the phrase indices refer to, or null if they need matching. */
  textRevision: z.int().nullable(),
  /** Changes with a lower sequence number are already part of the list. */
  firstSequence: z.int().nonnegative(),
});
const changeSchema = z.object({
  removedTakeIds: z.array(z.string()),
  savedClips: clipListSchema,
});

export interface ClipList {
  readonly clips: readonly Clip[];
  readonly textRevision: number | null;
}

/** A project's stored clip list: one full record, followed by one small record per change. */
export class ClipJournal {
  private readonly listTable: RecordTable<z.infer<typeof listHeaderSchema>, readonly Clip[]>;
  private readonly changeTable: RecordTable<null, ClipChange>;
  private readonly listKey: string;
  private readonly changeKeyPrefix: string;
  private storedSequences: number[] = [];
  private nextSequence = 0;

  constructor(
    private readonly store: KeyValueStore,
    projectId: string,
  ) {
    this.listTable = new RecordTable(store, listHeaderSchema, clipListSchema);
    this.changeTable = new RecordTable(store, z.null(), changeSchema);
    this.listKey = getKey('clips', projectId);
    this.changeKeyPrefix = `${this.listKey}:change:`;
  }

  get changeCount(): number {
    return this.storedSequences.length;
  }

  /** Returns null if the list or one of its changes is lost, and throws if one is unreadable. */
  async readList(): Promise<ClipList | null> {
    const [keys, listResult] = await Promise.all([
      this.store.listKeys(),
      this.listTable.readRecord(this.listKey),
    ]);
    const list = unwrapResult(listResult);
    const firstSequence = list?.header.firstSequence ?? 0;
    this.storedSequences = keys
      .filter((key) => key.startsWith(this.changeKeyPrefix))
      .map((key) => Number(key.slice(this.changeKeyPrefix.length)))
      .filter(Number.isInteger)
      .sort((left, right) => left - right);
    this.nextSequence = Math.max(firstSequence, (this.storedSequences.at(-1) ?? -1) + 1);

    const sequences = this.storedSequences.filter((sequence) => sequence >= firstSequence);
    if (!list || sequences.length !== this.nextSequence - firstSequence) return null;
    const results = await this.changeTable.readRecords(
      sequences.map((sequence) => this.getChangeKey(sequence)),
    );
    const changes = results.flatMap((result) => unwrapResult(result)?.payload ?? []);
    return {
      clips: applyClipChanges(list.payload, changes),
      textRevision: list.header.textRevision,
    };
  }

  async writeList({ clips, textRevision }: ClipList): Promise<void> {
    await this.listTable.writeRecord(
      this.listKey,
      { textRevision, firstSequence: this.nextSequence },
      clips,
    );
    const obsoleteKeys = this.storedSequences
      .splice(0)
      .map((sequence) => this.getChangeKey(sequence));
    await this.store.removeItems(obsoleteKeys).catch(ignoreError);
  }

  async appendChange(change: ClipChange): Promise<void> {
    await this.changeTable.writeRecord(this.getChangeKey(this.nextSequence), null, change);
    this.storedSequences.push(this.nextSequence++);
  }

  private getChangeKey(sequence: number): string {
    return `${this.changeKeyPrefix}${sequence}`;
  }
}
