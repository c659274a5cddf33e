import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { fileStore } from '../fileStore';
import { mediaPicker } from '../mediaPicker';
import { disk, listTree, resetDisk, writeCacheFile, writeDiskFile } from './doubles/disk';
import { bitmapPixelCounts } from './doubles/mediaLibraries';
import { liveObjects } from './doubles/sharedObject';

jest.mock('expo-crypto', () => jest.requireActual('./doubles/expoCrypto'));
jest.mock('expo-file-system', () => jest.requireActual('./doubles/expoFileSystem'));
jest.mock('expo-image', () => jest.requireActual('./doubles/mediaLibraries').expoImage);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./doubles/mediaLibraries').expoImageManipulator,
);
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-video', () => jest.requireActual('./doubles/mediaLibraries').expoVideo);

const CAMERA_PHOTO = { width: 8064, height: 6048, isRotated: true, location: '35.68,139.77' };
const PORTRAIT_VIDEO = { width: 720, height: 1280 };

beforeEach(() => {
  resetDisk();
  liveObjects.clear();
  bitmapPixelCounts.length = 0;
});

function setPickedAsset(asset) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: !asset, assets: asset && [asset] });
}

async function pickFile(name: string, mimeType: string, properties: object | null) {
  const uri = writeCacheFile(name, JSON.stringify(properties));
  setPickedAsset({ uri, mimeType, type: mimeType.split('/')[0], duration: 3000, ...properties });
  return (await mediaPicker.pickMedia(['image', 'video'])).media;
}

const readProperties = async (path: string) => JSON.parse(await fileStore.readText(path));

test('reports a cancelled picker', async () => {
  setPickedAsset(null);
  expect(await mediaPicker.pickMedia(['image'])).toEqual({ status: 'cancelled' });
});

test('attributes a failed pick to a refused permission', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Cannot load representation'));
  jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValueOnce({ status: 'denied' });
  expect(await mediaPicker.pickMedia(['image'])).toEqual({ status: 'denied' });
});

test('offers only the allowed kinds', async () => {
  setPickedAsset(null);
  await mediaPicker.pickMedia(['image']);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ['images'] }),
  );
});

test('a rotated 48-megapixel HEIC photo becomes an upright JPEG without its location', async () => {
  const media = await pickFile('a.heic', 'image/heic', CAMERA_PHOTO);
  expect(media).toEqual({
    kind: 'image',
    path: expect.stringMatching(/^tmp\/.+\.jpg$/),
    posterPath: null,
    mimeType: 'image/jpeg',
    width: 1200,
    height: 1600,
  });
  expect(await readProperties(media.path)).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
});

test('a camera photo is never decoded at full size', async () => {
  await pickFile('a.jpg', 'image/jpeg', CAMERA_PHOTO);
  expect(Math.max(...bitmapPixelCounts)).toBe(1200 * 1600);
});

test.each(['png', 'gif', 'webp'])(
  'a small %s image becomes a PNG of the same size',
  async (format) => {
    const media = await pickFile(`a.${format}`, `image/${format}`, { width: 300, height: 200 });
    expect(media).toMatchObject({
      path: expect.stringMatching(/\.png$/),
      mimeType: 'image/png',
      width: 300,
      height: 200,
    });
  },
);

test('a very thin image keeps at least one pixel', async () => {
  const media = await pickFile('a.png', 'image/png', { width: 8000, height: 1 });
  expect(media).toMatchObject({ width: 1600, height: 1 });
});

test('a video gets a JPEG poster', async () => {
  const media = await pickFile('a.mp4', 'video/mp4', PORTRAIT_VIDEO);
  expect(media).toMatchObject({ kind: 'video', mimeType: 'video/mp4', ...PORTRAIT_VIDEO });
  expect(await readProperties(media.posterPath)).toEqual({ format: 'jpeg', ...PORTRAIT_VIDEO });
});

test("a video's extension follows its MIME type, not the picker's file name", async () => {
  const media = await pickFile('a.mp4', 'video/webm', PORTRAIT_VIDEO);
  expect(media.path).toMatch(/^tmp\/.+\.webm$/);
});

describe.each([
  ['a.jpg', 'image/jpeg'],
  ['a.png', 'image/png'],
  ['a.mp4', 'video/mp4'],
])('%s leaves no cache file or native object', (name, mimeType) => {
  test('when it is imported', async () => {
    await pickFile(name, mimeType, { width: 4000, height: 3000 });
    expect([listTree('/cache'), liveObjects.size]).toEqual([['/cache'], 0]);
  });

  test('when it cannot be decoded', async () => {
    await expect(pickFile(name, mimeType, null)).rejects.toThrow();
    expect([listTree('/cache'), liveObjects.size]).toEqual([['/cache'], 0]);
  });
});

test('rejects a kind that is not allowed', async () => {
  setPickedAsset({ type: 'video', uri: writeCacheFile('a.mp4', JSON.stringify(PORTRAIT_VIDEO)) });
  await expect(mediaPicker.pickMedia(['image'])).rejects.toThrow('allowedKinds');
});

test("rejects an item of unknown type without deleting the user's original", async () => {
  writeDiskFile('/external/original', 'content');
  setPickedAsset({ type: null, uri: 'content:///external/original' });
  await expect(mediaPicker.pickMedia(['image'])).rejects.toThrow('Unsupported');
  expect(disk.entries.has('/external/original')).toBe(true);
});
