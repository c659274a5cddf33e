import type { FileStore } from '../device/storage';

// Checksumming one chunk takes about 25 ms without a JIT.
export const CHUNK_BYTES = 256 * 1024;

export interface ByteRange {
  readonly offset: number;
  readonly byteCount: number;
}

/** Streams part of a file, so that a large one never sits in memory. */
export async function readFileChunks(
  files: FileStore,
  path: string,
  { offset, byteCount }: ByteRange,
  consumeChunk: (chunk: Uint8Array) => Promise<void>,
  chunkBytes = CHUNK_BYTES,
): Promise<void> {
  for (let position = 0; position < byteCount; position += chunkBytes) {
    const length = Math.min(chunkBytes, byteCount - position);
    const chunk = await files.readRange(path, offset + position, length);
    if (chunk.length < length)
      throw new RangeError(`"${path}" ends before byte ${offset + byteCount}`);
    await consumeChunk(chunk);
  }
}
