import { Zip, ZipPassThrough } from 'fflate';
import { toDirectoryPrefix } from '../flatPaths';
import type { BrowserFileStore } from './browserFileStore';
import type { FileRow } from './fileDatabase';
import type { ZipArchiver } from '../../src/services/device/storage';

const SEGMENT_BYTES = 256 * 1024;
/** Segments are read concurrently in batches, which bounds the memory in use. */
const SEGMENTS_PER_BATCH = 64;

interface Segment {
  readonly path: string;
  readonly entry: ZipPassThrough;
  readonly offset: number;
  readonly isLast: boolean;
}

export function createBrowserZipArchiver(files: BrowserFileStore): ZipArchiver {
  return {
    async zipDirectory(directory, zipPath) {
      await files.removePath(zipPath);
      const rows = await files.listFiles(directory);
      if (rows.length === 0) throw new Error(`directory "${directory}" does not exist`);
      const segments = rows.flatMap((row) => splitIntoSegments(row, directory));

      const output: Uint8Array[] = [];
      const zip = new Zip((error, bytes) => {
        if (error) throw error;
        output.push(bytes);
      });
      const flushOutput = (): Promise<void> =>
        files.appendBytes(zipPath, concatenateBytes(output.splice(0)));

      for (let start = 0; start < segments.length; start += SEGMENTS_PER_BATCH) {
        const batch = segments.slice(start, start + SEGMENTS_PER_BATCH);
        const contents = await Promise.all(
          batch.map(({ path, offset }) => files.readRange(path, offset, SEGMENT_BYTES)),
        );
        batch.forEach(({ entry, offset, isLast }, index) => {
          if (offset === 0) zip.add(entry);
          entry.push(contents[index], isLast);
        });
        await flushOutput();
      }
      zip.end();
      await flushOutput();
    },
  };
}

function splitIntoSegments({ path, size }: FileRow, directory: string): Segment[] {
  const entry = new ZipPassThrough(path.slice(toDirectoryPrefix(directory).length));
  const segmentCount = Math.max(1, Math.ceil(size / SEGMENT_BYTES));
  return Array.from({ length: segmentCount }, (_, index) => ({
    path,
    entry,
    offset: index * SEGMENT_BYTES,
    isLast: index === segmentCount - 1,
  }));
}

function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
