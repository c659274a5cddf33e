import { CHUNK_BYTES } from '../archives/fileChunks';
import type { FileStore } from '../device/storage';

// An MP4 or QuickTime file is a tree of boxes (ISO/IEC 14496-12). Phones write the place of
// recording into `udta` or `meta`, neither of which playback needs.
const METADATA_BOX_TYPES = ['udta', 'meta'];
const CONTAINER_BOX_TYPES = ['moov', 'trak'];
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

/** Blanks a video's metadata in place. No offset moves, so the media data is left untouched. */
export async function eraseVideoMetadata(files: FileStore, path: string): Promise<void> {
  await eraseMetadataBoxes(files, path, 0, (await files.getSize(path)) ?? 0);
}

async function eraseMetadataBoxes(
  files: FileStore,
  path: string,
  start: number,
  end: number,
): Promise<void> {
  for (let offset = start; offset + LARGE_HEADER_BYTES <= end;) {
    const header = await files.readRange(path, offset, LARGE_HEADER_BYTES);
    const view = new DataView(header.buffer, header.byteOffset);
    const type = String.fromCharCode(...header.subarray(4, HEADER_BYTES));
    const isLarge = view.getUint32(0) === 1;
    const declaredBytes = isLarge
      ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
      : view.getUint32(0);
    const contentStart = offset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
    const boxEnd = declaredBytes === 0 ? end : offset + declaredBytes;
    // Not a box, as in a WebM file.
    if (boxEnd < contentStart || boxEnd > end) return;

    if (CONTAINER_BOX_TYPES.includes(type))
      await eraseMetadataBoxes(files, path, contentStart, boxEnd);
    if (METADATA_BOX_TYPES.includes(type)) {
      await files.writeRange(path, offset + 4, new TextEncoder().encode('free'));
      for (let position = contentStart; position < boxEnd; position += CHUNK_BYTES) {
        await files.writeRange(
          path,
          position,
          new Uint8Array(Math.min(CHUNK_BYTES, boxEnd - position)),
        );
      }
    }
    offset = boxEnd;
  }
}
