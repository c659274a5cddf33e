import { z, type ZodType } from 'zod';

import { STORAGE_FORMAT_VERSION } from '../../config/limits';
import { ignoreError } from '../../lib/async';
import { CodedError } from '../../lib/errors';
import { parseJson } from '../../lib/json';
import { alignToCodePoint } from '../../lib/text/truncateText';
import type { KeyValueStore } from '../device/storage';

// At three UTF-8 bytes per code unit, a part stays well under Android's 2 MB row limit.
const MAX_PART_LENGTH = 400_000;
// Home reads the head row of every project, so only a short payload is stored in it.
const MAX_INLINE_LENGTH = 2000;

const versionSchema = z.object({ version: z.int() });
const partsSchema = z.object({ slot: z.enum(['a', 'b']), count: z.int().min(1).max(10_000) });
const headSchema = z.object({
  version: z.literal(STORAGE_FORMAT_VERSION),
  header: z.unknown(),
  payload: z.unknown().optional(),
  parts: partsSchema.optional(),
});

type Head = z.infer<typeof headSchema>;
type Parts = z.infer<typeof partsSchema>;

export type UnreadableReason = 'damaged' | 'newerVersion';

export type ReadResult<Value> =
  | { readonly status: 'ok'; readonly value: Value }
  | { readonly status: 'missing' }
  | { readonly status: UnreadableReason };

export interface StoredRecord<Header, Payload> {
  readonly header: Header;
  readonly payload: Payload;
}

/** Returns null for a missing record and throws for an unreadable one. */
export function unwrapResult<Value>(result: ReadResult<Value>): Value | null {
  if (result.status === 'ok') return result.value;
  if (result.status === 'missing') return null;
  throw new CodedError(result.status === 'damaged' ? 'data_damaged' : 'data_newer_version');
}

/**
 * Versioned, validated records. A record has a small header and a payload of any size. A large
 * payload continues in part rows, which alternate between two slots: the head row is written last
 * and switches slots atomically, so an interrupted write leaves the previous record intact.
 */
export class RecordTable<Header, Payload> {
  constructor(
    private readonly store: KeyValueStore,
    private readonly headerSchema: ZodType<Header>,
    private readonly payloadSchema: ZodType<Payload>,
  ) {}

  /** A row that cannot be read is reported as damaged and does not hide the others. */
  async readHeaders(keys: readonly string[]): Promise<ReadResult<Header>[]> {
    try {
      const rows = await this.store.getItems(keys);
      return rows.map((row) => {
        const head = this.parseHead(row);
        return head.status === 'ok' ? { status: 'ok', value: head.value.header } : head;
      });
    } catch {
      if (keys.length === 1) return [{ status: 'damaged' }];
      return (await Promise.all(keys.map((key) => this.readHeaders([key])))).flat();
    }
  }

  async readRecords(keys: readonly string[]): Promise<ReadResult<StoredRecord<Header, Payload>>[]> {
    const rows = await this.store.getItems(keys);
    return Promise.all(
      rows.map(async (row, index): Promise<ReadResult<StoredRecord<Header, Payload>>> => {
        const head = this.parseHead(row);
        if (head.status !== 'ok') return head;
        const payload = await this.readPayload(keys[index], head.value);
        if (payload === undefined) return { status: 'damaged' };
        return { status: 'ok', value: { header: head.value.header, payload } };
      }),
    );
  }

  async readRecord(key: string): Promise<ReadResult<StoredRecord<Header, Payload>>> {
    return (await this.readRecords([key]))[0];
  }

  /** Whatever is left of a damaged record: its unvalidated header, and its payload if valid. */
  async readPartialRecord(key: string): Promise<StoredRecord<unknown, Payload | undefined>> {
    const [row] = await this.store.getItems([key]).catch(() => [null]);
    const head = parseJson(row ?? '', headSchema);
    const payload = head && (await this.readPayload(key, head).catch(() => undefined));
    return { header: head?.header, payload };
  }

  async writeRecord(key: string, header: Header, payload: Payload): Promise<void> {
    const [oldRow] = await this.store.getItems([key]);
    const oldHead = this.parseHead(oldRow);
    if (oldHead.status === 'newerVersion') throw new CodedError('data_newer_version');
    if (oldHead.status === 'damaged') await this.store.setItem(`${key}:damaged`, oldRow ?? '');
    const oldParts = oldHead.status === 'ok' ? oldHead.value.parts : undefined;

    const json = JSON.stringify(payload);
    const content =
      json.length <= MAX_INLINE_LENGTH
        ? { payload }
        : { parts: await this.writeParts(key, json, oldParts?.slot === 'a' ? 'b' : 'a') };
    const head: Head = { version: STORAGE_FORMAT_VERSION, header, ...content };
    await this.store.setItem(key, JSON.stringify(head));
    if (oldParts) await this.store.removeItems(listPartKeys(key, oldParts)).catch(ignoreError);
  }

  /** Replaces the header of an existing record without rewriting its part rows. */
  async writeHeader(key: string, header: Header): Promise<void> {
    const [row] = await this.store.getItems([key]);
    const head = unwrapResult(this.parseHead(row));
    if (!head) throw new Error(`Record "${key}" does not exist`);
    await this.store.setItem(key, JSON.stringify({ ...head, header }));
  }

  private parseHead(row: string | null): ReadResult<Head & { header: Header }> {
    if (row === null) return { status: 'missing' };
    const head = parseJson(row, headSchema);
    if (!head) {
      const version = parseJson(row, versionSchema)?.version ?? 0;
      return { status: version > STORAGE_FORMAT_VERSION ? 'newerVersion' : 'damaged' };
    }
    const header = this.headerSchema.safeParse(head.header);
    if (!header.success) return { status: 'damaged' };
    return { status: 'ok', value: { ...head, header: header.data } };
  }

  private async readPayload(key: string, head: Head): Promise<Payload | undefined> {
    if (!head.parts) return this.payloadSchema.safeParse(head.payload).data;
    const parts = await this.store.getItems(listPartKeys(key, head.parts));
    return parts.includes(null) ? undefined : parseJson(parts.join(''), this.payloadSchema);
  }

  private async writeParts(key: string, json: string, slot: Parts['slot']): Promise<Parts> {
    let count = 0;
    for (let start = 0; start < json.length; count++) {
      // Half a surrogate pair does not survive the conversion to a native string.
      const end = alignToCodePoint(json, start + MAX_PART_LENGTH);
      await this.store.setItem(getPartKey(key, slot, count), json.slice(start, end));
      start = end;
    }
    return { slot, count };
  }
}

/** Removes each record's head row, then every row that continues it. */
export async function removeRecords(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  await store.removeItems(keys);
  const storedKeys = await store.listKeys();
  await store.removeItems(
    storedKeys.filter((storedKey) => keys.some((key) => storedKey.startsWith(`${key}:`))),
  );
}

function getPartKey(key: string, slot: Parts['slot'], index: number): string {
  return `${key}:part:${slot}${index}`;
}

function listPartKeys(key: string, { slot, count }: Parts): string[] {
  return Array.from({ length: count }, (_, index) => getPartKey(key, slot, index));
}
