import { randomUUID } from 'expo-crypto';
import { printAsync, printToFileAsync } from 'expo-print';
import { getTempPath } from '../src/lib/paths';
import { importCacheFile } from './documentFiles';
import { fileSharer } from './fileSharer';
import { hasErrorCode } from './nativeError';
import type { Printer } from '../src/services/device/transfer';

/** In points. `margins` applies on iOS; Android takes them from the page's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_PAGE });
    } catch (error) {
      // iOS rejects when the user closes the dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async sharePdf(html, baseName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    // The file stays until the next start-up, because the share target may read it later.
    const path = getTempPath(`${randomUUID()}/${baseName}.pdf`);
    await importCacheFile(uri, path);
    await fileSharer.shareFile(path, 'application/pdf');
  },
};
