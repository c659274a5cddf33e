import { toDirectoryEntries } from '../flatPaths';
import {
  appendContent,
  deleteFiles,
  findChildPaths,
  findChunks,
  findFileRows,
  getByteCount,
  getChunkKeyRange,
  getFileRow,
  openFileDatabase,
  unshareContent,
  type ChunkRow,
  type FileRow,
  type ReadTransaction,
  type WriteTransaction,
} from './fileDatabase';
import type { DirectoryEntry, FileStore } from '../../src/services/device/storage';

/** Fails to load in any view, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

/** Files in IndexedDB. A directory exists while it contains a file. */
export class BrowserFileStore implements FileStore {
  /** Simulates a nearly full disk. Writes lower it and deletions raise it; null is no limit. */
  simulatedFreeBytes: number | null = null;

  private readonly database = openFileDatabase();
  private readonly objectUrls = new Map<string, Promise<string>>();
  private lastRead: { readonly version: string; readonly chunk: ChunkRow } | null = null;

  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return this.readRange(path, 0, Infinity);
  }

  async readRange(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    const transaction = await this.beginRead();
    const row = await getFileRow(transaction, path);
    const end = Math.min(row.size, offset + length);
    const bytes = new Uint8Array(Math.max(0, end - offset));
    for (const { start, data } of await this.readChunks(transaction, row, offset, end)) {
      const part = data.slice(Math.max(0, offset - start), end - start);
      const partBytes = part instanceof Blob ? new Uint8Array(await part.arrayBuffer()) : part;
      bytes.set(partBytes, Math.max(0, start - offset));
    }
    return bytes;
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(path));
  }

  /** Holds one chunk at a time in the JavaScript heap. */
  async readBlob(path: string, mimeType = ''): Promise<Blob> {
    const transaction = await this.beginRead();
    const { contentId } = await getFileRow(transaction, path);
    const parts: Blob[] = [];
    let cursor = await transaction.objectStore('chunks').openCursor(getChunkKeyRange(contentId));
    while (cursor) {
      parts.push(new Blob([cursor.value.data]));
      cursor = await cursor.continue();
    }
    return new Blob(parts, { type: mimeType });
  }

  writeFile(path: string, content: Uint8Array | string): Promise<void> {
    const isText = typeof content === 'string';
    return this.replaceFile(
      path,
      isText ? new TextEncoder().encode(content) : new Uint8Array(content),
    );
  }

  writeBlob(path: string, blob: Blob): Promise<void> {
    return this.replaceFile(path, blob);
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    // Copied before the first await, because the caller may reuse its buffer.
    const data = new Uint8Array(bytes);
    return this.runWrite(async (transaction) => {
      const existing = await transaction.objectStore('files').get(path);
      this.reserveBytes(data.length);
      const row = existing ? await unshareContent(transaction, existing) : createEmptyRow(path);
      await appendContent(transaction, row, data);
    });
  }

  writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const data = new Uint8Array(bytes);
    const end = offset + data.length;
    return this.runWrite(async (transaction) => {
      const existing = await getFileRow(transaction, path);
      if (end > existing.size) {
        throw new RangeError(`Range ends at ${end}, but "${path}" has ${existing.size} bytes`);
      }
      const row = await unshareContent(transaction, existing);
      const chunks = await findChunks(transaction, row, offset, end);
      const chunkStore = transaction.objectStore('chunks');
      await Promise.all([
        ...chunks.map((chunk) => chunkStore.put(patchChunk(chunk, offset, data))),
        transaction.objectStore('files').put({ ...row, revision: row.revision + 1 }),
      ]);
    });
  }

  copyFile(sourcePath: string, targetPath: string): Promise<void> {
    return this.runWrite(async (transaction) => {
      const [source, target] = await Promise.all([
        getFileRow(transaction, sourcePath),
        transaction.objectStore('files').get(targetPath),
      ]);
      this.reserveBytes(source.size - (target?.size ?? 0));
      if (target) await deleteFiles(transaction, [target]);
      await transaction.objectStore('files').put({ ...source, path: targetPath });
    });
  }

  movePath(sourcePath: string, targetPath: string): Promise<void> {
    return this.runWrite(async (transaction) => {
      const [sources, targets] = await Promise.all([
        findFileRows(transaction, sourcePath),
        findFileRows(transaction, targetPath),
      ]);
      if (sources.length === 0) throw new Error(`sourcePath "${sourcePath}" does not exist`);
      this.reserveBytes(-sumSizes(targets));
      await deleteFiles(transaction, targets);
      const files = transaction.objectStore('files');
      await Promise.all(
        sources.flatMap((row) => [
          files.delete(row.path),
          files.put({ ...row, path: targetPath + row.path.slice(sourcePath.length) }),
        ]),
      );
    });
  }

  removePath(path: string): Promise<void> {
    return this.runWrite(async (transaction) => {
      const rows = await findFileRows(transaction, path);
      this.reserveBytes(-sumSizes(rows));
      await deleteFiles(transaction, rows);
    });
  }

  /** The file at `path`, or every file at any depth under the directory at `path`. */
  async listFiles(path: string): Promise<FileRow[]> {
    return findFileRows(await this.beginRead(), path);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    return toDirectoryEntries(path, await findChildPaths(await this.beginRead(), path));
  }

  async listNames(directory: string): Promise<string[]> {
    return (await this.listDirectory(directory)).map((entry) => entry.name);
  }

  async getSize(path: string): Promise<number | null> {
    const rows = await this.listFiles(path);
    return rows.length === 0 ? null : sumSizes(rows);
  }

  async getFreeBytes(): Promise<number> {
    if (this.simulatedFreeBytes !== null) return this.simulatedFreeBytes;
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  async resolveUri(path: string): Promise<string> {
    const row = await (await this.database).get('files', path);
    if (!row) return MISSING_FILE_URI;
    const version = getVersion(row);
    const objectUrl = this.objectUrls.get(version) ?? this.readBlob(path).then(URL.createObjectURL);
    this.objectUrls.set(version, objectUrl);
    return objectUrl;
  }

  /** An import reads thousands of ranges of one Blob, which IndexedDB is slow to return. */
  private async readChunks(
    transaction: ReadTransaction,
    row: FileRow,
    start: number,
    end: number,
  ): Promise<ChunkRow[]> {
    const version = getVersion(row);
    const cachedChunk = this.lastRead?.version === version ? this.lastRead.chunk : null;
    if (cachedChunk && cachedChunk.start <= start && end <= cachedChunk.end) return [cachedChunk];
    const chunks = await findChunks(transaction, row, start, end);
    if (chunks.length === 1) this.lastRead = { version, chunk: chunks[0] };
    return chunks;
  }

  private replaceFile(path: string, data: ChunkRow['data']): Promise<void> {
    return this.runWrite(async (transaction) => {
      const existing = await transaction.objectStore('files').get(path);
      this.reserveBytes(getByteCount(data) - (existing?.size ?? 0));
      if (existing) await deleteFiles(transaction, [existing]);
      await appendContent(transaction, createEmptyRow(path), data);
    });
  }

  /** A negative `byteCount` frees space. */
  private reserveBytes(byteCount: number): void {
    if (this.simulatedFreeBytes === null) return;
    if (byteCount > this.simulatedFreeBytes) {
      throw new Error(`No space left on device for ${byteCount} more bytes`);
    }
    this.simulatedFreeBytes -= byteCount;
  }

  private async beginRead(): Promise<ReadTransaction> {
    return (await this.database).transaction(['files', 'chunks']);
  }

  private async runWrite(write: (transaction: WriteTransaction) => Promise<void>): Promise<void> {
    const database = await this.database;
    const transaction: WriteTransaction = database.transaction(['files', 'chunks'], 'readwrite', {
      durability: 'relaxed',
    });
    await Promise.all([write(transaction), transaction.done]);
  }
}

function createEmptyRow(path: string): FileRow {
  return { path, contentId: crypto.randomUUID(), size: 0, revision: 0 };
}

function getVersion({ contentId, revision }: FileRow): string {
  return `${contentId}:${revision}`;
}

function sumSizes(rows: readonly FileRow[]): number {
  return rows.reduce((sum, row) => sum + row.size, 0);
}

/** Overwrites the part of `chunk` that `bytes` covers. `offset` counts from the file's start. */
function patchChunk(chunk: ChunkRow, offset: number, bytes: Uint8Array<ArrayBuffer>): ChunkRow {
  const { start, end, data } = chunk;
  const patch = bytes.subarray(Math.max(0, start - offset), end - offset);
  const index = Math.max(0, offset - start);
  if (data instanceof Blob) {
    const parts = [data.slice(0, index), patch, data.slice(index + patch.length)];
    return { ...chunk, data: new Blob(parts) };
  }
  data.set(patch, index);
  return chunk;
}
