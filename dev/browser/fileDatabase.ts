import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';
import { toDirectoryPrefix } from '../flatPaths';

// A file is a row that points at a run of chunks. An append adds one chunk; a copy or a move
// writes only rows. Copies share their chunks until one of them is modified.

export interface FileRow {
  readonly path: string;
  readonly contentId: string;
  readonly size: number;
  /** Incremented by each write into existing content. */
  readonly revision: number;
}

export interface ChunkRow {
  readonly contentId: string;
  readonly start: number;
  readonly end: number;
  /** A Blob for an imported file, whose bytes stay outside the JavaScript heap. */
  readonly data: Uint8Array<ArrayBuffer> | Blob;
}

interface FileSchema extends DBSchema {
  files: { key: string; value: FileRow; indexes: { contentId: string } };
  chunks: { key: [string, number]; value: ChunkRow };
}

export type FileDatabase = IDBPDatabase<FileSchema>;
export type WriteTransaction = IDBPTransaction<FileSchema, ['files', 'chunks'], 'readwrite'>;
export type ReadTransaction = IDBPTransaction<FileSchema, ['files', 'chunks'], 'readonly'>;
type AnyTransaction = ReadTransaction | WriteTransaction;

/** Bounds the bytes that a range read loads outside its range. */
const MAX_CHUNK_BYTES = 1024 * 1024;
const KEY_BATCH_SIZE = 20_000;

export function openFileDatabase(): Promise<FileDatabase> {
  return openDB<FileSchema>('koeori-files', 1, {
    upgrade(database) {
      const files = database.createObjectStore('files', { keyPath: 'path' });
      files.createIndex('contentId', 'contentId');
      database.createObjectStore('chunks', { keyPath: ['contentId', 'end'] });
    },
  });
}

/** The keys of the chunks that end after `offset`. */
export function getChunkKeyRange(contentId: string, offset = 0): IDBKeyRange {
  return IDBKeyRange.bound([contentId, offset], [contentId, Infinity], true);
}

export async function getFileRow(transaction: AnyTransaction, path: string): Promise<FileRow> {
  const row = await transaction.objectStore('files').get(path);
  if (!row) throw new Error(`File "${path}" does not exist`);
  return row;
}

/** The file at `path`, or every file under the directory at `path`. */
export async function findFileRows(transaction: AnyTransaction, path: string): Promise<FileRow[]> {
  const files = transaction.objectStore('files');
  const row = await files.get(path);
  const prefix = toDirectoryPrefix(path);
  return row ? [row] : files.getAll(IDBKeyRange.bound(prefix, `${prefix}\uffff`));
}

/** Every file directly in `directory`, and at least one file from each of its subdirectories. */
export async function findChildPaths(
  transaction: AnyTransaction,
  directory: string,
): Promise<string[]> {
  const prefix = toDirectoryPrefix(directory);
  const paths: string[] = [];
  let lowerBound = prefix;
  let batchSize = 1;
  for (;;) {
    const range = IDBKeyRange.bound(lowerBound, `${prefix}\uffff`, true);
    const batch = await transaction.objectStore('files').getAllKeys(range, batchSize);
    paths.push(...batch);
    if (batch.length < batchSize) return paths;
    // A subdirectory is skipped after its first file, so that listing the root reads no takes.
    const lastPath = batch[batch.length - 1];
    const subdirectoryEnd = lastPath.indexOf('/', prefix.length);
    lowerBound = subdirectoryEnd < 0 ? lastPath : `${lastPath.slice(0, subdirectoryEnd)}/\uffff`;
    batchSize = subdirectoryEnd < 0 ? KEY_BATCH_SIZE : 1;
  }
}

/** The chunks that overlap the bytes from `start` up to `end`. */
export async function findChunks(
  transaction: AnyTransaction,
  { contentId, size }: FileRow,
  start: number,
  end: number,
): Promise<ChunkRow[]> {
  if (start >= end) return [];
  const chunks = transaction.objectStore('chunks');
  if (end >= size) return chunks.getAll(getChunkKeyRange(contentId, start));
  const [leadingChunks, lastChunk] = await Promise.all([
    chunks.getAll(IDBKeyRange.bound([contentId, start], [contentId, end], true, true)),
    chunks.getAll(getChunkKeyRange(contentId, end - 1), 1),
  ]);
  return [...leadingChunks, ...lastChunk];
}

/** Stores `data` after the content of `row`, and the row with its new size. */
export async function appendContent(
  transaction: WriteTransaction,
  row: FileRow,
  data: ChunkRow['data'],
): Promise<void> {
  const byteCount = getByteCount(data);
  const chunkSize = data instanceof Blob ? byteCount : MAX_CHUNK_BYTES;
  const updatedRow = { ...row, size: row.size + byteCount, revision: row.revision + 1 };
  const requests: Promise<unknown>[] = [transaction.objectStore('files').put(updatedRow)];
  for (let offset = 0; offset < byteCount; offset += chunkSize) {
    const part = data.slice(offset, offset + chunkSize);
    const start = row.size + offset;
    const chunk = { contentId: row.contentId, start, end: start + getByteCount(part), data: part };
    requests.push(transaction.objectStore('chunks').put(chunk));
  }
  await Promise.all(requests);
}

/** Returns `row` with content that no other file shares, copying the chunks if necessary. */
export async function unshareContent(
  transaction: WriteTransaction,
  row: FileRow,
): Promise<FileRow> {
  if ((await countReferences(transaction, row.contentId)) === 1) return row;
  const contentId = crypto.randomUUID();
  const chunks = await findChunks(transaction, row, 0, row.size);
  await Promise.all(
    chunks.map((chunk) => transaction.objectStore('chunks').put({ ...chunk, contentId })),
  );
  return { ...row, contentId };
}

/** Deletes the rows, and the chunks that no remaining row points at. */
export async function deleteFiles(
  transaction: WriteTransaction,
  rows: readonly FileRow[],
): Promise<void> {
  await Promise.all(rows.map((row) => transaction.objectStore('files').delete(row.path)));
  await Promise.all(
    rows.map(async ({ contentId }) => {
      if ((await countReferences(transaction, contentId)) > 0) return;
      await transaction.objectStore('chunks').delete(getChunkKeyRange(contentId));
    }),
  );
}

export function getByteCount(data: ChunkRow['data']): number {
  return data instanceof Blob ? data.size : data.length;
}

function countReferences(transaction: WriteTransaction, contentId: string): Promise<number> {
  return transaction.objectStore('files').index('contentId').count(contentId);
}
