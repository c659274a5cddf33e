import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { documentPicker } from '../documentPicker';
import { fileStore } from '../fileStore';
import { listTree, readDiskFile, resetDisk, writeCacheFile } from './doubles/disk';
import { Directory } from './doubles/expoFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('./doubles/expoCrypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./doubles/expoFileSystem'));

beforeEach(resetDisk);

describe('pickFile', () => {
  function pickFileNamed(name: string) {
    const asset = { name, uri: writeCacheFile('copy', 'content'), lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    return documentPicker.pickFile();
  }

  test('returns a readable file in the temporary directory', async () => {
    const path = await pickFileNamed('がちょう [1].zip');
    expect(path).toMatch(/^tmp\/[^/]+\/がちょう \[1\]\.zip$/);
    expect(await fileStore.readText(path)).toBe('content');
  });

  test('keeps a name with path separators to one segment', async () => {
    expect((await pickFileNamed('../../a.zip')).split('/')).toHaveLength(3);
  });

  test('returns null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await documentPicker.pickFile()).toBeNull();
  });
});

describe('pickDirectory', () => {
  test('returns null on cancel', async () => {
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));
    expect(await documentPicker.pickDirectory()).toBeNull();
  });

  test('rejects for any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('No view controller'));
    await expect(documentPicker.pickDirectory()).rejects.toThrow('No view controller');
  });

  test('listNames includes a created directory under its exact name', async () => {
    const directory = await documentPicker.pickDirectory();
    await directory.createDirectory('がちょう');
    expect(await directory.listNames()).toEqual(['がちょう']);
  });

  test.each([0, 10, 9_000_000])(
    'copyFileFrom copies a file of %i bytes under its name',
    async (size) => {
      const content = Buffer.alloc(size, '1234567');
      await fileStore.writeFile('book/a.smil', content);
      const directory = await (await documentPicker.pickDirectory()).createDirectory('copy');
      await directory.copyFileFrom('book/a.smil');
      expect(readDiskFile('/external/copy/a.smil').equals(content)).toBe(true);
    },
  );

  test('removeDirectory deletes the directory with its content', async () => {
    const directory = await (await documentPicker.pickDirectory()).createDirectory('copy');
    await directory.createDirectory('audio');
    await directory.removeDirectory();
    expect(listTree('/external')).toEqual(['/external']);
  });
});
