import { shareAsync } from 'expo-sharing';
import { fileSharer } from '../fileSharer';
import { fileStore } from '../fileStore';
import { resetDisk } from './doubles/disk';

jest.mock('expo-file-system', () => jest.requireActual('./doubles/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

beforeEach(resetDisk);

test('shares a percent-encoded file URI with its MIME type', async () => {
  await fileStore.writeFile('tmp/a [1].csv', '');
  await fileSharer.shareFile('tmp/a [1].csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///documents/tmp/a%20%5B1%5D.csv', {
    mimeType: 'text/csv',
  });
});

test('rejects for a missing file', async () => {
  await expect(fileSharer.shareFile('missing.csv', 'text/csv')).rejects.toThrow('missing.csv');
});
