import { toDirectoryEntries, toDirectoryPrefix } from '../flatPaths';
import type { DirectoryEntry, FileStore } from '../../src/services/device/storage';

const DEFAULT_CAPACITY_BYTES = 8 * 1024 ** 3;

/** A file tree in a Map. A directory exists while it contains a file. */
export class MemoryFileStore implements FileStore {
  capacityBytes = DEFAULT_CAPACITY_BYTES;
  /** Tests change it to simulate iOS moving the document directory. */
  rootUri = 'file:///documents';

  constructor(readonly contents = new Map<string, Uint8Array>()) {}

  async readBytes(path: string): Promise<Uint8Array> {
    return this.getContent(path).slice();
  }

  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    return this.getContent(path).slice(offset, offset + length);
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(this.getContent(path));
  }

  async writeFile(path: string, content: Uint8Array | string): Promise<void> {
    const isText = typeof content === 'string';
    this.setContent(path, isText ? new TextEncoder().encode(content) : new Uint8Array(content));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const existing = this.contents.get(path) ?? new Uint8Array();
    const combined = new Uint8Array(existing.length + bytes.length);
    combined.set(existing);
    combined.set(bytes, existing.length);
    this.setContent(path, combined);
  }

  async writeRange(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const updated = this.getContent(path).slice();
    updated.set(bytes, offset);
    this.setContent(path, updated);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    this.setContent(targetPath, this.getContent(sourcePath));
  }

  async movePath(sourcePath: string, targetPath: string): Promise<void> {
    const sourceFiles = this.listFilesUnder(sourcePath);
    if (sourceFiles.length === 0) throw new Error(`sourcePath "${sourcePath}" does not exist`);
    this.listFilesUnder(targetPath).forEach((path) => this.contents.delete(path));
    for (const path of sourceFiles) {
      this.contents.set(targetPath + path.slice(sourcePath.length), this.getContent(path));
      this.contents.delete(path);
    }
  }

  async removePath(path: string): Promise<void> {
    this.listFilesUnder(path).forEach((filePath) => this.contents.delete(filePath));
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    return toDirectoryEntries(path, this.contents.keys());
  }

  async listNames(directory: string): Promise<string[]> {
    return (await this.listDirectory(directory)).map((entry) => entry.name);
  }

  async getSize(path: string): Promise<number | null> {
    return this.listFilesUnder(path).length === 0 ? null : this.sumBytesUnder(path);
  }

  async getFreeBytes(): Promise<number> {
    return Math.max(0, this.capacityBytes - this.sumBytesUnder(''));
  }

  async resolveUri(path: string): Promise<string> {
    return `${this.rootUri}/${path}`;
  }

  private getContent(path: string): Uint8Array {
    const content = this.contents.get(path);
    if (!content) throw new Error(`File "${path}" does not exist`);
    return content;
  }

  private setContent(path: string, content: Uint8Array): void {
    const addedBytes = content.length - (this.contents.get(path)?.length ?? 0);
    // Summing every file is linear, so it runs only when a test has lowered the capacity.
    const isLimited = this.capacityBytes < DEFAULT_CAPACITY_BYTES;
    if (isLimited && addedBytes > 0 && this.sumBytesUnder('') + addedBytes > this.capacityBytes) {
      throw new Error(`No space left on device for ${addedBytes} more bytes in "${path}"`);
    }
    this.contents.set(path, content);
  }

  private listFilesUnder(path: string): string[] {
    if (this.contents.has(path)) return [path];
    const prefix = toDirectoryPrefix(path);
    return [...this.contents.keys()].filter((filePath) => filePath.startsWith(prefix));
  }

  private sumBytesUnder(path: string): number {
    return this.listFilesUnder(path).reduce((sum, file) => sum + this.getContent(file).length, 0);
  }
}
