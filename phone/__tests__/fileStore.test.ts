import { fileStore } from '../fileStore';
import { testFileStoreContract } from './contracts/fileStoreContract';
import { disk, resetDisk } from './doubles/disk';
import { openHandles } from './doubles/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./doubles/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./doubles/expoFileSystem'));

beforeEach(resetDisk);

testFileStoreContract(() => ({
  files: fileStore,
  limitFreeBytes(byteCount) {
    disk.capacityBytes = byteCount;
  },
}));

test('a failed write closes its file handle', async () => {
  disk.capacityBytes = 0;
  await expect(fileStore.appendBytes('a', Uint8Array.of(1))).rejects.toThrow();
  expect(openHandles.size).toBe(0);
});
