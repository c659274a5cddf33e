import { getFileName } from '../../src/lib/paths';
import type { FileStore } from '../../src/services/device/storage';
import type { ExternalDirectory } from '../../src/services/device/transfer';

export class MemoryExternalDirectory implements ExternalDirectory {
  readonly entries = new Map<string, MemoryExternalDirectory | Uint8Array>();

  constructor(
    private readonly files: FileStore,
    private readonly removeFromParent?: () => void,
  ) {}

  async listNames(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async createDirectory(name: string): Promise<ExternalDirectory> {
    if (this.entries.has(name)) throw new Error(`Directory "${name}" already exists`);
    const directory = new MemoryExternalDirectory(this.files, () => this.entries.delete(name));
    this.entries.set(name, directory);
    return directory;
  }

  async copyFileFrom(sourcePath: string): Promise<void> {
    this.entries.set(getFileName(sourcePath), await this.files.readBytes(sourcePath));
  }

  async removeDirectory(): Promise<void> {
    this.removeFromParent?.();
  }
}
