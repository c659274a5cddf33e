import { getFileName } from '../../src/lib/paths';
import { downloadBlob } from './downloadBlob';
import type { BrowserFileStore } from './browserFileStore';
import type { FileSharer } from '../../src/services/device/transfer';

export function createBrowserFileSharer(files: BrowserFileStore): FileSharer {
  return {
    async shareFile(path, mimeType) {
      downloadBlob(await files.readBlob(path, mimeType), getFileName(path));
    },
  };
}
