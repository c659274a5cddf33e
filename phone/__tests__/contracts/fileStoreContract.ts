import type { FileStore } from '../../../src/services/device/storage';

interface FileStoreFixture {
  files: FileStore;
  /** Called on an empty store. */
  limitFreeBytes(byteCount: number): void;
}

export function testFileStoreContract(createFixture: () => FileStoreFixture) {
  let files: FileStore;
  let limitFreeBytes: FileStoreFixture['limitFreeBytes'];
  beforeEach(() => {
    ({ files, limitFreeBytes } = createFixture());
  });

  const readByteArray = async (path: string) => [...(await files.readBytes(path))];
  const listNames = async (path: string) =>
    (await files.listDirectory(path)).map((entry) => entry.name).sort();

  test('writeFile creates parent directories', async () => {
    await files.writeFile('a/b/c.txt', '今日は𠮷');
    expect(await files.readText('a/b/c.txt')).toBe('今日は𠮷');
  });

  test('writeFile encodes text as UTF-8, a byte-order mark included', async () => {
    await files.writeFile('a.csv', '\uFEFFあ');
    expect(await readByteArray('a.csv')).toEqual([0xef, 0xbb, 0xbf, 0xe3, 0x81, 0x82]);
  });

  test('readText drops a byte-order mark', async () => {
    await files.writeFile('a.txt', '\uFEFFあ');
    expect(await files.readText('a.txt')).toBe('あ');
  });

  test('writeFile replaces a longer file', async () => {
    await files.writeFile('a', Uint8Array.of(1, 2, 3));
    await files.writeFile('a', Uint8Array.of(9));
    expect(await readByteArray('a')).toEqual([9]);
  });

  test('writeFile writes only the viewed part of a buffer', async () => {
    await files.writeFile('a', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
    expect(await readByteArray('a')).toEqual([2, 3]);
  });

  test('appendBytes creates a file and extends it in call order', async () => {
    await Promise.all([1, 2, 3].map((byte) => files.appendBytes('a/b', Uint8Array.of(byte))));
    expect(await readByteArray('a/b')).toEqual([1, 2, 3]);
  });

  test('the caller may reuse its buffer before appendBytes resolves', async () => {
    const buffer = Uint8Array.of(1);
    const append = files.appendBytes('a', buffer);
    buffer[0] = 9;
    await append;
    expect(await readByteArray('a')).toEqual([1]);
  });

  describe('in a file made by three appends', () => {
    beforeEach(async () => {
      for (const byte of [0, 2, 4]) await files.appendBytes('a', Uint8Array.of(byte, byte + 1));
    });

    test.each([
      [1, 4, [1, 2, 3, 4]],
      [2, 2, [2, 3]],
      [4, 10, [4, 5]],
      [9, 2, []],
      [3, 0, []],
    ])('readRange at offset %i with length %i returns %j', async (offset, length, expected) => {
      expect([...(await files.readRange('a', offset, length))]).toEqual(expected);
    });

    test('writeRange overwrites only its range', async () => {
      await files.writeRange('a', 1, Uint8Array.of(6, 7, 8, 9));
      expect(await readByteArray('a')).toEqual([0, 6, 7, 8, 9, 5]);
    });

    test('a copy is unaffected by an append to its source', async () => {
      await files.copyFile('a', 'copy');
      await files.appendBytes('a', Uint8Array.of(9));
      expect(await readByteArray('copy')).toEqual([0, 1, 2, 3, 4, 5]);
    });

    test('a source is unaffected by a write into its copy', async () => {
      await files.copyFile('a', 'copy');
      await files.writeRange('copy', 0, Uint8Array.of(9));
      expect(await readByteArray('a')).toEqual([0, 1, 2, 3, 4, 5]);
    });

    test('a copy outlives its source', async () => {
      await files.copyFile('a', 'b/copy');
      await files.removePath('a');
      expect(await readByteArray('b/copy')).toEqual([0, 1, 2, 3, 4, 5]);
    });
  });

  test.each([
    ['readBytes', () => files.readBytes('missing')],
    ['readRange', () => files.readRange('missing', 0, 1)],
    ['readText', () => files.readText('missing')],
    ['writeRange', () => files.writeRange('missing', 0, Uint8Array.of(1))],
  ])('%s rejects for a missing file', async (_, callMethod) => {
    await expect(callMethod()).rejects.toThrow();
  });

  describe.each(['copyFile', 'movePath'] as const)('%s', (method) => {
    test('replaces the target file', async () => {
      await files.writeFile('source', 'new');
      await files.writeFile('target', 'previous');
      await files[method]('source', 'target');
      expect(await files.readText('target')).toBe('new');
    });

    test('rejects for a missing source and keeps the target', async () => {
      await files.writeFile('target', 'previous');
      await expect(files[method]('missing', 'target')).rejects.toThrow();
      expect(await files.readText('target')).toBe('previous');
    });
  });

  test('movePath creates parent directories and removes the source', async () => {
    await files.writeFile('source', 'text');
    await files.movePath('source', 'a/b/target');
    expect([await files.getSize('source'), await files.getSize('a/b/target')]).toEqual([null, 4]);
  });

  test('movePath replaces a directory instead of nesting in it', async () => {
    await files.writeFile('book/previous', '1');
    await files.writeFile('book-partial/audio/new', '2');
    await files.movePath('book-partial', 'book');
    expect([await listNames('book'), await listNames('book/audio')]).toEqual([['audio'], ['new']]);
  });

  test('removePath deletes a directory but not a sibling with the same prefix', async () => {
    await files.writeFile('book/audio/a', '1');
    await files.writeFile('book-partial/a', '2');
    await files.removePath('book');
    expect(await listNames('')).toEqual(['book-partial']);
  });

  test('removePath accepts a missing path', async () => {
    await expect(files.removePath('missing')).resolves.toBeUndefined();
  });

  test('listDirectory reports direct children and their types', async () => {
    await files.writeFile('a/directory/nested', '');
    await files.writeFile('a/file', '');
    expect(await files.listDirectory('a')).toEqual([
      { name: 'directory', isDirectory: true },
      { name: 'file', isDirectory: false },
    ]);
  });

  test('a range that is read again shows a write made in between', async () => {
    await files.writeFile('file', Uint8Array.of(1, 2, 3));
    await files.readRange('file', 1, 1);
    await files.writeRange('file', 1, Uint8Array.of(9));
    expect([...(await files.readRange('file', 1, 1))]).toEqual([9]);
  });

  test('listNames gives the direct children, and none for a missing directory', async () => {
    await files.writeFile('a/take.wav', '');
    expect([await files.listNames('a'), await files.listNames('missing')]).toEqual([
      ['take.wav'],
      [],
    ]);
  });

  test('listDirectory is empty for a missing directory', async () => {
    expect(await files.listDirectory('missing')).toEqual([]);
  });

  test.each(['がちょうの たんじょうび.zip', 'Q&A [1] ^{100%}#?.csv', 'a%20b😀'])(
    'the name %s is kept exactly',
    async (name) => {
      await files.writeFile('source', '');
      await files.movePath('source', `${name}/${name}`);
      expect(await listNames(name)).toEqual([name]);
    },
  );

  test('getSize sums the files in a directory', async () => {
    await files.writeFile('a/one', '1');
    await files.writeFile('a/two', '22');
    expect(await files.getSize('a')).toBe(3);
  });

  test('getSize distinguishes an empty file from a missing one', async () => {
    await files.writeFile('empty', new Uint8Array());
    expect([await files.getSize('empty'), await files.getSize('missing')]).toEqual([0, null]);
  });

  test('resolveUri gives an unchanged file the same URI each time', async () => {
    await files.writeFile('a.jpg', '1');
    expect(await files.resolveUri('a.jpg')).toBe(await files.resolveUri('a.jpg'));
  });

  describe('with 10 free bytes', () => {
    beforeEach(() => limitFreeBytes(10));

    test.each(['writeFile', 'appendBytes'] as const)('%s rejects 11 bytes', async (method) => {
      await expect(files[method]('a', new Uint8Array(11))).rejects.toThrow('No space left');
    });

    test('getFreeBytes follows writes and deletions', async () => {
      await files.writeFile('a', new Uint8Array(6));
      await files.writeFile('b', new Uint8Array(3));
      await files.removePath('a');
      expect(await files.getFreeBytes()).toBe(7);
    });
  });
}
