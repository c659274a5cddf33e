import { posix } from 'node:path';
import { Platform } from 'react-native';

/** The device's file system, shared by the library doubles. A null entry is a directory. */
export const disk = {
  entries: new Map<string, Buffer | null>(),
  capacityBytes: 0,
};

export function resetDisk() {
  disk.entries = new Map(['/documents', '/cache', '/external'].map((path) => [path, null]));
  disk.capacityBytes = 1024 ** 3;
}

/** Foundation decomposes the names that it passes to the file system. */
export function normalizeDiskPath(path: string) {
  const trimmedPath = path.replace(/\/$/, '');
  return Platform.OS === 'ios' ? trimmedPath.normalize('NFD') : trimmedPath;
}

export function listTree(root: string) {
  return [...disk.entries.keys()].filter((path) => `${path}/`.startsWith(`${root}/`));
}

export function sumBytes(root: string) {
  return listTree(root).reduce((sum, path) => sum + (disk.entries.get(path)?.length ?? 0), 0);
}

export function getFreeBytes() {
  return disk.capacityBytes - sumBytes('');
}

export function readDiskFile(path: string) {
  const content = disk.entries.get(path);
  if (!content) throw new Error(`No such file: ${path}`);
  return content;
}

export function assertParentExists(path: string) {
  if (disk.entries.get(posix.dirname(path)) !== null)
    throw new Error(`No parent directory: ${path}`);
}

export function writeDiskFile(path: string, content: Uint8Array | string) {
  assertParentExists(path);
  const bytes = Buffer.from(content);
  const addedBytes = bytes.length - (disk.entries.get(path)?.length ?? 0);
  if (addedBytes > getFreeBytes()) throw new Error('No space left on device');
  disk.entries.set(path, bytes);
}

export function createDiskDirectories(path: string) {
  if (disk.entries.has(path)) return;
  createDiskDirectories(posix.dirname(path));
  disk.entries.set(path, null);
}

/** Writes a file as a native library would, and returns its URI. */
export function writeCacheFile(name: string, content: string) {
  writeDiskFile(`/cache/${name}`, content);
  return `file:///cache/${name}`;
}
