// Reads a zip's central directory, so that an archive can be checked before anything is unpacked.
// fflate has no random access: its streaming reader scans for signatures, which raw audio can contain.
// https://pkware.cachefly.net/webdocs/casestudies/APPNOTE.TXT, section 4.3.

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_BYTES = 46;
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const STORED_METHOD = 0;

export const LOCAL_HEADER_BYTES = 30;
/** The end record is followed by a comment of up to 65,535 bytes. */
export const MAX_ZIP_TAIL_BYTES = END_RECORD_BYTES + 0xffff;

export interface ZipDirectoryLocation {
  readonly offset: number;
  readonly byteCount: number;
  readonly entryCount: number;
}

export interface ZipEntry {
  readonly name: string;
  readonly isStored: boolean;
  /** Signed. */
  readonly crc32: number;
  readonly compressedBytes: number;
  readonly uncompressedBytes: number;
  readonly localHeaderOffset: number;
}

/** Null if `tail`, the last bytes of a file, holds no end record. */
export function findZipDirectory(tail: Uint8Array): ZipDirectoryLocation | null {
  const view = createView(tail);
  for (let start = tail.length - END_RECORD_BYTES; start >= 0; start--) {
    if (view.getUint32(start, true) !== END_RECORD_SIGNATURE) continue;
    return {
      entryCount: view.getUint16(start + 10, true),
      byteCount: view.getUint32(start + 12, true),
      offset: view.getUint32(start + 16, true),
    };
  }
  return null;
}

/** Null if the directory is malformed. */
export function parseZipDirectory(bytes: Uint8Array, entryCount: number): ZipEntry[] | null {
  const view = createView(bytes);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let start = 0;
  while (entries.length < entryCount) {
    const nameStart = start + DIRECTORY_HEADER_BYTES;
    if (nameStart > bytes.length || view.getUint32(start, true) !== DIRECTORY_HEADER_SIGNATURE)
      return null;
    const nameEnd = nameStart + view.getUint16(start + 28, true);
    entries.push({
      name: decoder.decode(bytes.subarray(nameStart, nameEnd)),
      isStored: view.getUint16(start + 10, true) === STORED_METHOD,
      crc32: view.getInt32(start + 16, true),
      compressedBytes: view.getUint32(start + 20, true),
      uncompressedBytes: view.getUint32(start + 24, true),
      localHeaderOffset: view.getUint32(start + 42, true),
    });
    const extraFieldBytes = view.getUint16(start + 30, true);
    const commentBytes = view.getUint16(start + 32, true);
    start = nameEnd + extraFieldBytes + commentBytes;
  }
  return entries;
}

/** The size of a local header with its name and extra field, or null if `bytes` is not one. */
export function measureLocalHeader(bytes: Uint8Array): number | null {
  const view = createView(bytes);
  if (bytes.length < LOCAL_HEADER_BYTES || view.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE)
    return null;
  return LOCAL_HEADER_BYTES + view.getUint16(26, true) + view.getUint16(28, true);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
