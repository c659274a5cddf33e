import { testFileStoreContract } from '../../phone/__tests__/contracts/fileStoreContract';
import { testKeyValueStoreContract } from '../../phone/__tests__/contracts/keyValueStoreContract';
import { MemoryFileStore } from '../memory/memoryFileStore';
import { MemoryKeyValueStore } from '../memory/memoryKeyValueStore';

describe('MemoryKeyValueStore', () => testKeyValueStoreContract(() => new MemoryKeyValueStore()));

describe('MemoryFileStore', () => {
  testFileStoreContract(() => {
    const files = new MemoryFileStore();
    return {
      files,
      limitFreeBytes(byteCount) {
        files.capacityBytes = byteCount;
      },
    };
  });
});
