import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { getTempPath } from '../src/lib/paths';
import { toSafeFileName } from '../src/lib/text/safeFileName';
import { importCacheFile } from './documentFiles';
import { pickDirectory } from './externalDirectory';
import type { DocumentPicker } from '../src/services/device/transfer';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    // The name comes from another app, so it is not trusted as a path segment.
    const path = getTempPath(`${randomUUID()}/${toSafeFileName(asset.name)}`);
    await importCacheFile(asset.uri, path);
    return path;
  },
  pickDirectory,
};
