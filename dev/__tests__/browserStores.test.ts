import 'fake-indexeddb/auto';
import { testFileStoreContract } from '../../phone/__tests__/contracts/fileStoreContract';
import { testKeyValueStoreContract } from '../../phone/__tests__/contracts/keyValueStoreContract';
import { testZipArchiverContract } from '../../phone/__tests__/contracts/zipArchiverContract';
import { BrowserFileStore } from '../browser/browserFileStore';
import { createBrowserKeyValueStore } from '../browser/browserKeyValueStore';
import { createBrowserZipArchiver } from '../browser/browserZipArchiver';
import { openFileDatabase } from '../browser/fileDatabase';

let files: BrowserFileStore;

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
  files = new BrowserFileStore();
});

describe('browser key-value store', () => testKeyValueStoreContract(createBrowserKeyValueStore));

describe('browser zip archiver', () => {
  testZipArchiverContract(() => ({ files, archiver: createBrowserZipArchiver(files) }));
});

describe('BrowserFileStore', () => {
  const countChunks = async () => (await openFileDatabase()).count('chunks');

  testFileStoreContract(() => ({
    files,
    limitFreeBytes(byteCount) {
      files.simulatedFreeBytes = byteCount;
    },
  }));

  test('a new instance reads the files of the previous one', async () => {
    await files.writeFile('a', 'text');
    expect(await new BrowserFileStore().readText('a')).toBe('text');
  });

  test('a copy shares the chunks of its source', async () => {
    await files.writeFile('a', 'text');
    await files.copyFile('a', 'b');
    expect(await countChunks()).toBe(1);
  });

  test('chunks are deleted with the last file that shares them', async () => {
    await files.writeFile('book/a', 'text');
    await files.copyFile('book/a', 'book/b');
    await files.removePath('book');
    expect(await countChunks()).toBe(0);
  });

  test('an imported Blob can be modified and read by range', async () => {
    await files.writeBlob('a', new Blob([Uint8Array.of(0, 1, 2, 3)]));
    await files.appendBytes('a', Uint8Array.of(4, 5));
    await files.writeRange('a', 3, Uint8Array.of(8, 9));
    expect([...(await files.readRange('a', 2, 4))]).toEqual([2, 8, 9, 5]);
  });

  test('the URI of a file changes with its content', async () => {
    await files.writeFile('a', 'text');
    const previousUri = await files.resolveUri('a');
    await files.writeRange('a', 0, Uint8Array.of(1));
    expect(await files.resolveUri('a')).not.toBe(previousUri);
  });
});
