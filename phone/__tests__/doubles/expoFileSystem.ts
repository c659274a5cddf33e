// Follows the library's FileSystemPath, FileSystemFile and FileSystemDirectory in Swift and Kotlin.
import { posix } from 'node:path';
import { Platform } from 'react-native';
import {
  assertParentExists,
  createDiskDirectories,
  disk,
  getFreeBytes,
  listTree,
  normalizeDiskPath,
  readDiskFile,
  sumBytes,
  writeDiskFile,
} from './disk';

const IS_ANDROID = Platform.OS === 'android';

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', Append: 'wa', Truncate: 'wt' };

class Entry {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get path() {
    if (IS_ANDROID && /[[\]|^{} ]/.test(this.uri))
      throw new Error(`Illegal character in ${this.uri}`);
    return normalizeDiskPath(decodeURIComponent(this.uri.replace(/^\w+:\/\/|[?#].*/g, '')));
  }

  get name() {
    return posix.basename(this.path);
  }

  get size() {
    return disk.entries.has(this.path) ? sumBytes(this.path) : null;
  }

  delete() {
    if (!disk.entries.has(this.path)) throw new Error(`Path does not exist: ${this.path}`);
    listTree(this.path).forEach((path) => disk.entries.delete(path));
  }

  async copy(destination: Entry) {
    writeDiskFile(this.resolveDestination(destination), readDiskFile(this.path));
  }

  async move(destination: Entry) {
    const targetPath = this.resolveDestination(destination);
    for (const path of listTree(this.path)) {
      disk.entries.set(targetPath + path.slice(this.path.length), disk.entries.get(path));
      disk.entries.delete(path);
    }
    this.uri = destination.uri;
  }

  protected prepareCreation(intermediates: boolean) {
    if (this.uri.startsWith('content:'))
      throw new Error('create does not work with content:// URIs');
    if (disk.entries.has(this.path)) throw new Error(`Already exists: ${this.path}`);
    if (intermediates) createDiskDirectories(posix.dirname(this.path));
    assertParentExists(this.path);
  }

  private resolveDestination(destination: Entry) {
    if (!disk.entries.has(this.path)) throw new Error(`Path does not exist: ${this.path}`);
    if (this instanceof Directory && destination instanceof File) {
      throw new Error('Unable to copy or move a directory to a file');
    }
    const isNested =
      destination instanceof Directory && (this instanceof File || destination.exists);
    const targetPath = isNested ? `${destination.path}/${this.name}` : destination.path;
    if (disk.entries.has(targetPath)) throw new Error(`Already exists: ${targetPath}`);
    assertParentExists(targetPath);
    return targetPath;
  }
}

export const openHandles = new Set<object>();

export class File extends Entry {
  get exists() {
    return Boolean(disk.entries.get(this.path));
  }

  create({ intermediates = false } = {}) {
    this.prepareCreation(intermediates);
    writeDiskFile(this.path, '');
  }

  async bytes() {
    return new Uint8Array(readDiskFile(this.path));
  }

  async text() {
    const text = readDiskFile(this.path).toString();
    return IS_ANDROID ? text : text.replace(/^\uFEFF/, '');
  }

  write(content: Uint8Array | string, { append = false } = {}) {
    let bytes = Buffer.from(content);
    if (bytes.length > getFreeBytes()) {
      if (!IS_ANDROID && append) throw new Error('Uncaught NSFileHandleOperationException');
      const isChannelWrite =
        IS_ANDROID && typeof content !== 'string' && this.uri.startsWith('file:');
      if (isChannelWrite) bytes = bytes.subarray(0, getFreeBytes());
    }
    writeDiskFile(
      this.path,
      append && this.exists ? Buffer.concat([readDiskFile(this.path), bytes]) : bytes,
    );
  }

  open(mode: string) {
    const { path } = this;
    // RandomAccessFile creates a missing file; FileHandle throws.
    if (IS_ANDROID && mode !== FileMode.ReadOnly && !this.exists) writeDiskFile(path, '');
    const { length } = readDiskFile(path);
    if (mode === FileMode.Truncate) writeDiskFile(path, '');
    const handle = {
      offset: mode === FileMode.Append ? length : 0,
      readBytes(byteCount: number) {
        const bytes = readDiskFile(path).subarray(handle.offset, handle.offset + byteCount);
        handle.offset += bytes.length;
        return new Uint8Array(bytes);
      },
      writeBytes(bytes: Uint8Array) {
        if (mode === FileMode.ReadOnly) throw new Error('File opened read-only');
        const content = readDiskFile(path);
        const end = handle.offset + bytes.length;
        writeDiskFile(
          path,
          Buffer.concat([content.subarray(0, handle.offset), bytes, content.subarray(end)]),
        );
        handle.offset = end;
      },
      close: () => void openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn(
    async () => new Directory(IS_ANDROID ? 'content:///external' : 'file:///external'),
  );

  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }

  get exists() {
    return disk.entries.get(this.path) === null;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (idempotent && this.exists) return;
    this.prepareCreation(intermediates);
    createDiskDirectories(this.path);
  }

  list() {
    if (!this.exists) throw new Error(`No such directory: ${this.path}`);
    return listTree(this.path)
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => {
        const uri = this.uri + encodeURIComponent(posix.basename(path));
        return disk.entries.get(path) ? new File(uri) : new Directory(uri);
      });
  }

  createDirectory(name: string) {
    const directory = new Directory(this.uri + encodeURIComponent(name));
    createDiskDirectories(directory.path);
    return directory;
  }

  createFile(name: string, mimeType: string | null) {
    // The default type is text/plain, whose extension Android's storage provider appends.
    const suffix = IS_ANDROID && mimeType === null ? '.txt' : '';
    const file = new File(this.uri + encodeURIComponent(name + suffix));
    writeDiskFile(file.path, '');
    return file;
  }
}

/** From `expo-file-system/legacy`. */
export async function readDirectoryAsync(uri: string) {
  return new Directory(uri).list().map((entry) => entry.name);
}

export const Paths = {
  document: new Directory('file:///documents'),
  get availableDiskSpace() {
    return getFreeBytes();
  },
};
