import type { DirectoryEntry } from '../src/services/device/storage';

// The stand-in file stores key each file by its full path and derive directories from the keys.

export function toDirectoryPrefix(directory: string): string {
  return directory === '' ? '' : `${directory}/`;
}

export function toDirectoryEntries(
  directory: string,
  filePaths: Iterable<string>,
): DirectoryEntry[] {
  const prefix = toDirectoryPrefix(directory);
  const entries = new Map<string, DirectoryEntry>();
  for (const filePath of filePaths) {
    if (!filePath.startsWith(prefix)) continue;
    const nameEnd = filePath.indexOf('/', prefix.length);
    const isDirectory = nameEnd >= 0;
    const name = filePath.slice(prefix.length, isDirectory ? nameEnd : undefined);
    entries.set(name, { name, isDirectory });
  }
  return [...entries.values()];
}
