/** String rows, as in AsyncStorage. One `setItem` is atomic. A row over about 2 MB is unreadable. */
export interface KeyValueStore {
  /** Values in the order of `keys`, null for a missing key. Rejects if any row is unreadable. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export interface DirectoryEntry {
  readonly name: string;
  readonly isDirectory: boolean;
}

/**
 * Files under the document directory. Paths are relative and use `/`; `''` is the root.
 * Writes create missing parent directories. No write or move is atomic.
 */
export interface FileStore {
  /** Rejects if the file is missing, as do the other reads. */
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Creates or replaces the file. A string is written as UTF-8. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites bytes inside an existing file. */
  writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Replaces any file at `targetPath`. The content does not pass through JavaScript memory. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Renames a file or directory. Whatever is at `targetPath` is deleted first. */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Empty for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Like `listDirectory`, and much faster on a phone for thousands of files with ASCII names. */
  listNames(directory: string): Promise<string[]>;
  /** Bytes in a file, or in all files under a directory. Null for a missing path. */
  getSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** A URI that image, video and audio views can load. Never store it. */
  resolveUri(path: string): Promise<string>;
}

export interface ZipArchiver {
  /** Writes the directory's content at the root of a new zip, replacing any file at `zipPath`. */
  zipDirectory(directory: string, zipPath: string): Promise<void>;
}
