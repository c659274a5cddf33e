import { unzipSync, zipSync } from 'fflate';
import { Platform } from 'react-native';
import { disk, listTree, normalizeDiskPath, writeDiskFile } from './disk';

export const BEST_SPEED = 1;

/** The library strips `file://` but does not percent-decode. */
const toDiskPath = (path: string) => normalizeDiskPath(path.replace(/^file:\/\//, ''));

export async function zip(source: string, target: string) {
  const [sourcePath, targetPath] = [source, target].map(toDiskPath);
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !disk.entries.has(sourcePath)) throw new Error('File or folder does not exist');
  const existingZip = disk.entries.get(targetPath);
  const entries = isAndroid && existingZip ? unzipSync(new Uint8Array(existingZip)) : {};
  for (const path of listTree(sourcePath)) {
    const content = disk.entries.get(path);
    if (content) entries[path.slice(sourcePath.length + 1)] = new Uint8Array(content);
  }
  writeDiskFile(targetPath, zipSync(entries));
  return target;
}
