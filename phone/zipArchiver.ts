import { BEST_SPEED, zip } from 'react-native-zip-archive';
import { findEntry, prepareTarget, toDocumentUri } from './documentFiles';
import type { ZipArchiver } from '../src/services/device/storage';

export const zipArchiver: ZipArchiver = {
  async zipDirectory(directory, zipPath) {
    // Only the library's Android side checks this.
    if (!findEntry(directory)) throw new Error(`directory "${directory}" does not exist`);
    // Android adds to an existing zip instead of replacing it.
    prepareTarget(zipPath);
    // Nearly all of a book is MP3, JPEG and MP4, which a higher level would not shrink.
    await zip(toNativePath(directory), toNativePath(zipPath), BEST_SPEED);
  },
};

/** The library does not percent-decode a URI. */
function toNativePath(path: string): string {
  return decodeURIComponent(toDocumentUri(path).replace(/^file:\/\//, ''));
}
