import { getDocumentAsync } from 'expo-document-picker';
import { getFileName, getTempPath } from '../../src/lib/paths';
import type { BrowserFileStore } from './browserFileStore';
import type { DocumentPicker, ExternalDirectory } from '../../src/services/device/transfer';

// Parts of Chromium's File System Access API that TypeScript's DOM library omits.
declare global {
  interface Window {
    showDirectoryPicker(options: { mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
  }
  interface FileSystemDirectoryHandle {
    remove(options: { recursive: boolean }): Promise<void>;
  }
}

export function createBrowserDocumentPicker(files: BrowserFileStore): DocumentPicker {
  function toExternalDirectory(handle: FileSystemDirectoryHandle): ExternalDirectory {
    return {
      listNames: () => Array.fromAsync(handle.keys()),
      async createDirectory(name) {
        return toExternalDirectory(await handle.getDirectoryHandle(name, { create: true }));
      },
      async copyFileFrom(sourcePath) {
        const source = await files.readBlob(sourcePath);
        const target = await handle.getFileHandle(getFileName(sourcePath), { create: true });
        await source.stream().pipeTo(await target.createWritable());
      },
      removeDirectory: () => handle.remove({ recursive: true }),
    };
  }

  return {
    async pickFile() {
      const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
      if (!asset?.file) return null;
      URL.revokeObjectURL(asset.uri);
      const path = getTempPath(`${crypto.randomUUID()}/${asset.name}`);
      await files.writeBlob(path, asset.file);
      return path;
    },
    async pickDirectory() {
      try {
        return toExternalDirectory(await window.showDirectoryPicker({ mode: 'readwrite' }));
      } catch (error) {
        if (error instanceof DOMException && error.name === 'AbortError') return null;
        throw error;
      }
    },
  };
}
