import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printer } from '../printer';
import { resetDisk, writeCacheFile } from './doubles/disk';
import { File } from './doubles/expoFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('./doubles/expoCrypto'));
jest.mock('expo-file-system', () => jest.requireActual('./doubles/expoFileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

beforeEach(resetDisk);

function rejectPrinting(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('printHtml resolves when the user closes the dialog', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');
  await expect(printer.printHtml('<p>')).resolves.toBeUndefined();
});

test('printHtml rejects when the job fails', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');
  await expect(printer.printHtml('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('sharePdf shares an A4 file named after baseName', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html, width = 612, height = 792 }) => ({
    uri: writeCacheFile('random.pdf', JSON.stringify({ html, width, height })),
    numberOfPages: 1,
  }));
  await printer.sharePdf('<p>', '記録 1');
  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  expect(sharedFile.name).toBe('記録 1.pdf');
  expect(JSON.parse(await sharedFile.text())).toEqual({ html: '<p>', width: 595, height: 842 });
});
