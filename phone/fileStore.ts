import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { findEntry, getExistingFile, prepareTarget, toDocumentUri } from './documentFiles';
import type { FileStore } from '../src/services/device/storage';

// Bytes are written through a handle, which throws on a full disk. `File.write` does not: on iOS an
// append raises an Objective-C exception, and on Android a partial write goes unreported.
export const fileStore: FileStore = {
  readBytes: async (path) => new File(toDocumentUri(path)).bytes(),

  async readRange(path, offset, length) {
    return runWithHandle(getExistingFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
  },

  async readText(path) {
    const text = await new File(toDocumentUri(path)).text();
    // Android keeps a byte-order mark.
    return text.replace(/^\uFEFF/, '');
  },

  async writeFile(path, content) {
    const file = getOrCreateFile(path);
    if (typeof content === 'string') file.write(content);
    else runWithHandle(file, FileMode.Truncate, (handle) => handle.writeBytes(content));
  },

  async appendBytes(path, bytes) {
    runWithHandle(getOrCreateFile(path), FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  async writeRange(path, offset, bytes) {
    runWithHandle(getExistingFile(path), FileMode.ReadWrite, (handle) => {
      handle.offset = offset;
      handle.writeBytes(bytes);
    });
  },

  async copyFile(sourcePath, targetPath) {
    const source = getExistingFile(sourcePath);
    prepareTarget(targetPath);
    await source.copy(new File(toDocumentUri(targetPath)));
  },

  async movePath(sourcePath, targetPath) {
    const source = findEntry(sourcePath);
    if (!source) throw new Error(`sourcePath "${sourcePath}" does not exist`);
    // A directory that is moved onto an existing directory would be nested inside it.
    prepareTarget(targetPath);
    const targetUri = toDocumentUri(targetPath);
    await source.move(source instanceof File ? new File(targetUri) : new Directory(targetUri));
  },

  removePath: async (path) => findEntry(path)?.delete(),

  async listDirectory(path) {
    const directory = new Directory(toDocumentUri(path));
    if (!directory.exists) return [];
    return directory
      .list()
      .map((entry) => ({ name: getEntryName(entry), isDirectory: entry instanceof Directory }));
  },

  async listNames(path) {
    // `Directory` lists only on the JavaScript thread, where it also inspects every entry.
    const uri = toDocumentUri(path);
    return new Directory(uri).exists ? readDirectoryAsync(uri) : [];
  },

  // iOS also counts the few bytes of each subdirectory's own entry.
  getSize: async (path) => findEntry(path)?.size ?? null,
  getFreeBytes: async () => Paths.availableDiskSpace,
  resolveUri: async (path) => toDocumentUri(path),
};

/** iOS lists names decomposed (が as か and a combining mark), and opens either form. */
export function getEntryName(entry: File | Directory): string {
  return Platform.OS === 'ios' ? entry.name.normalize('NFC') : entry.name;
}

function getOrCreateFile(path: string): File {
  const file = new File(toDocumentUri(path));
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}
