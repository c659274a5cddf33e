import { unzipSync } from 'fflate';
import type { FileStore, ZipArchiver } from '../../../src/services/device/storage';

export function testZipArchiverContract(
  createFixture: () => { files: FileStore; archiver: ZipArchiver },
) {
  let files: FileStore;
  let archiver: ZipArchiver;
  beforeEach(() => {
    ({ files, archiver } = createFixture());
  });

  async function readEntries(zipPath: string) {
    const entries = Object.entries(unzipSync(await files.readBytes(zipPath)));
    return Object.fromEntries(
      entries.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]),
    );
  }

  test("puts the directory's content at the root of the zip", async () => {
    await files.writeFile('book/ncc.html', '目次');
    await files.writeFile('book/audio/empty.mp3', '');
    await archiver.zipDirectory('book', 'output/book.zip');
    expect(await readEntries('output/book.zip')).toEqual({
      'ncc.html': '目次',
      'audio/empty.mp3': '',
    });
  });

  test('replaces an existing zip', async () => {
    await files.writeFile('first/a', '1');
    await files.writeFile('second/b', '2');
    await archiver.zipDirectory('first', 'book.zip');
    await archiver.zipDirectory('second', 'book.zip');
    expect(await readEntries('book.zip')).toEqual({ b: '2' });
  });

  test('accepts paths that a URI would escape', async () => {
    await files.writeFile('本 [1]/a', '1');
    await archiver.zipDirectory('本 [1]', '本 100%.zip');
    expect(await readEntries('本 100%.zip')).toEqual({ a: '1' });
  });

  test('keeps the content of a file of over a megabyte', async () => {
    const content = Array.from({ length: 200_000 }, (_, index) => index).join();
    await files.writeFile('book/large', content);
    await archiver.zipDirectory('book', 'book.zip');
    expect(await readEntries('book.zip')).toEqual({ large: content });
  });

  test('rejects for a missing directory', async () => {
    await expect(archiver.zipDirectory('missing', 'book.zip')).rejects.toThrow();
  });
}
