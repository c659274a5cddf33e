import { shareAsync } from 'expo-sharing';
import { getExistingFile } from './documentFiles';
import type { FileSharer } from '../src/services/device/transfer';

export const fileSharer: FileSharer = {
  // Android would open the sheet for a missing file. iOS takes the type from the extension.
  shareFile: async (path, mimeType) => shareAsync(getExistingFile(path).uri, { mimeType }),
};
