import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { readFileChunks } from './fileChunks';
import { MAX_ARCHIVE_ENTRY_COUNT } from '../../config/limits';
import {
  findZipDirectory,
  LOCAL_HEADER_BYTES,
  MAX_ZIP_TAIL_BYTES,
  measureLocalHeader,
  parseZipDirectory,
  type ZipEntry,
} from '../../lib/archive/zipDirectory';
import { CodedError } from '../../lib/errors';
import { concatBytes } from '../../lib/typedArrays';
import type { FileStore } from '../device/storage';

const MAX_DIRECTORY_BYTES = 20_000_000;
// Deflate expands at most about 1,000 times, so one step inflates to no more than 16 MB.
const DEFLATED_CHUNK_BYTES = 16 * 1024;

export async function listZipEntries(files: FileStore, zipPath: string): Promise<ZipEntry[]> {
  if (measureLocalHeader(await files.readRange(zipPath, 0, LOCAL_HEADER_BYTES)) === null) {
    throw new CodedError('import_not_archive');
  }
  const tailOffset = Math.max(0, ((await files.getSize(zipPath)) ?? 0) - MAX_ZIP_TAIL_BYTES);
  const directory = findZipDirectory(
    await files.readRange(zipPath, tailOffset, MAX_ZIP_TAIL_BYTES),
  );
  if (!directory) throw new CodedError('import_truncated');
  if (directory.entryCount > MAX_ARCHIVE_ENTRY_COUNT || directory.byteCount > MAX_DIRECTORY_BYTES) {
    throw new CodedError('import_too_large');
  }
  const entries = parseZipDirectory(
    await files.readRange(zipPath, directory.offset, directory.byteCount),
    directory.entryCount,
  );
  if (!entries) throw new CodedError('import_damaged');
  return entries;
}

/** Streams an entry's content. It stops as soon as the content exceeds its declared size. */
export async function readZipEntry(
  files: FileStore,
  zipPath: string,
  entry: ZipEntry,
  consumeChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const headerBytes = measureLocalHeader(
    await files.readRange(zipPath, entry.localHeaderOffset, LOCAL_HEADER_BYTES),
  );
  if (headerBytes === null) throw new CodedError('import_damaged');
  const range = { offset: entry.localHeaderOffset + headerBytes, byteCount: entry.compressedBytes };
  let byteCount = 0;
  let crc32 = 0;

  function acceptChunk(chunk: Uint8Array): Promise<void> {
    byteCount += chunk.length;
    if (byteCount > entry.uncompressedBytes) throw new CodedError('import_damaged');
    crc32 = updateCrc32(chunk, crc32);
    return consumeChunk(chunk);
  }

  if (entry.isStored) {
    await readFileChunks(files, zipPath, range, acceptChunk);
  } else {
    const inflateChunk = createInflater();
    await readFileChunks(
      files,
      zipPath,
      range,
      (chunk) => acceptChunk(inflateChunk(chunk)),
      DEFLATED_CHUNK_BYTES,
    );
  }
  if (byteCount !== entry.uncompressedBytes || crc32 !== entry.crc32)
    throw new CodedError('import_damaged');
}

function createInflater(): (chunk: Uint8Array) => Uint8Array {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((output) => outputChunks.push(output));
  return (chunk) => {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw new CodedError('import_damaged', {}, { cause: error });
    }
    return concatBytes(outputChunks.splice(0));
  };
}
