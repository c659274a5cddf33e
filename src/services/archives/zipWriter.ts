import { Zip, ZipPassThrough } from 'fflate';

import { CHUNK_BYTES, readFileChunks } from './fileChunks';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRY_COUNT } from '../../config/limits';
import { FILE_BATCH_SIZE, mapInBatches } from '../../lib/async';
import type { BookFile } from '../../lib/book/bookModel';
import { CodedError } from '../../lib/errors';
import { sumBy } from '../../lib/math';
import { concatBytes } from '../../lib/typedArrays';
import type { FileStore } from '../device/storage';
import { createCheckpoint, type TaskControl } from '../progress';
import { assertFreeSpace } from '../storage/freeSpace';

/**
 * Streams entries into a zip, in order and uncompressed. EPUB needs both, and the native archiver
 * offers neither. Audio and media would hardly compress.
 */
export async function writeZip(
  files: FileStore,
  zipPath: string,
  entries: readonly BookFile[],
  control: TaskControl,
): Promise<void> {
  if (entries.length > MAX_ARCHIVE_ENTRY_COUNT) throw new CodedError('export_too_large');
  const sizes = await mapInBatches(entries, FILE_BATCH_SIZE, (entry) => measureEntry(files, entry));
  const total = sumBy(sizes, (size) => size);
  if (total > MAX_ARCHIVE_BYTES) throw new CodedError('export_too_large');
  await assertFreeSpace(files, total);

  const checkpoint = createCheckpoint(control.signal);
  const outputChunks: Uint8Array[] = [];
  let completed = 0;
  let unflushedBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
    unflushedBytes += chunk.length;
  });

  async function flushOutput(): Promise<void> {
    unflushedBytes = 0;
    await files.appendBytes(zipPath, concatBytes(outputChunks.splice(0)));
  }

  async function pushChunk(zipEntry: ZipPassThrough, chunk: Uint8Array): Promise<void> {
    zipEntry.push(chunk);
    if (unflushedBytes >= CHUNK_BYTES) await flushOutput();
    completed += chunk.length;
    control.onProgress({ step: 'writing', completed, total });
    await checkpoint();
  }

  for (const [index, entry] of entries.entries()) {
    const zipEntry = new ZipPassThrough(entry.name);
    zip.add(zipEntry);
    if ('text' in entry) {
      await pushChunk(zipEntry, new TextEncoder().encode(entry.text));
    } else {
      await readFileChunks(
        files,
        entry.sourcePath,
        { offset: 0, byteCount: sizes[index] },
        (chunk) => pushChunk(zipEntry, chunk),
      );
    }
    zipEntry.push(new Uint8Array(), true);
  }
  zip.end();
  await flushOutput();
}

async function measureEntry(files: FileStore, entry: BookFile): Promise<number> {
  if ('text' in entry) return new TextEncoder().encode(entry.text).length;
  const byteCount = await files.getSize(entry.sourcePath);
  if (byteCount === null) throw new Error(`sourcePath "${entry.sourcePath}" does not exist`);
  return byteCount;
}
