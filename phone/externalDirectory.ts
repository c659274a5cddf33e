import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { yieldToEventLoop } from '../src/lib/async';
import { getFileName } from '../src/lib/paths';
import { getExistingFile } from './documentFiles';
import { fileStore, getEntryName } from './fileStore';
import { hasErrorCode } from './nativeError';
import type { ExternalDirectory } from '../src/services/device/transfer';

const CANCEL_ERROR_CODE =
  Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
const COPY_CHUNK_BYTES = 4 * 1024 * 1024;

export async function pickDirectory(): Promise<ExternalDirectory | null> {
  try {
    return toExternalDirectory(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (hasErrorCode(error, CANCEL_ERROR_CODE)) return null;
    throw error;
  }
}

function toExternalDirectory(directory: Directory): ExternalDirectory {
  return {
    // On Android a name is the end of a document ID, which some providers make opaque. Nothing is
    // overwritten then, because the provider gives a new entry an unused name.
    listNames: async () => directory.list().map(getEntryName),
    createDirectory: async (name) => toExternalDirectory(directory.createDirectory(name)),
    async copyFileFrom(sourcePath) {
      if (Platform.OS === 'android') await copyToDocumentProvider(sourcePath, directory);
      else await getExistingFile(sourcePath).copy(directory);
    },
    removeDirectory: async () => directory.delete(),
  };
}

/**
 * `File.copy` to a `content://` directory first queries the name of every file in it, which is
 * quadratic over a book's clips. To a `content://` file, it deletes the target before writing.
 */
async function copyToDocumentProvider(sourcePath: string, directory: Directory): Promise<void> {
  const { size } = getExistingFile(sourcePath);
  // With any other MIME type, the provider may append that type's extension to the name.
  const target = directory.createFile(getFileName(sourcePath), 'application/octet-stream');
  for (let offset = 0; offset < size; offset += COPY_CHUNK_BYTES) {
    const bytes = await fileStore.readRange(sourcePath, offset, COPY_CHUNK_BYTES);
    target.write(bytes, { append: offset > 0 });
    await yieldToEventLoop();
  }
}
