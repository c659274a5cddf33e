import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { CancellationError, CodedError } from '../../lib/errors';
import { exportProjects } from '../../services/archives/exportProjects';
import { importProjects } from '../../services/archives/importProjects';
import { buildBook } from '../../services/books/buildBook';
import { getDaisyZip } from '../../services/books/exportBook';
import {
  createBook,
  createControl,
  createRecordedBook,
  launchApp,
  listFiles,
  readPhrasePitches,
  recordPhrase,
} from '../support/app';

let app;
beforeEach(async () => {
  app = await launchApp();
});

async function exportLibrary() {
  const { path } = await exportProjects(
    app,
    app.library.state.getState().projects,
    createControl(),
  );
  return app.device.files.readBytes(path);
}

async function importArchive(bytes, control = createControl()) {
  await app.device.files.writeFile('tmp/picked', bytes);
  return importProjects(app, 'tmp/picked', control);
}

async function buildAndUnzip(project) {
  await buildBook(app, project, createControl());
  const zipBytes = await app.device.files.readBytes(
    (await getDaisyZip(app.device.files, project)).path,
  );
  // The NCC and the SMIL hold the identifier, which is unique to each project.
  return unzipSync(zipBytes, { filter: ({ name }) => !/ncc|smil/.test(name) });
}

function replaceEntries(archive, entries) {
  return zipSync({ ...unzipSync(archive), ...entries });
}

/** Overwrites the uncompressed size that the central directory declares for the last entry. */
function declareLastSize(archive, byteCount) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

describe('a project archive', () => {
  it('builds the same text, media and audio bytes after export, delete and import', async () => {
    const original = await createRecordedBook(app, {
      body: '{雨|あめ}。かぜ。',
      direction: 'vertical',
      mediaKinds: ['image', 'video'],
    });
    const archive = await exportLibrary();
    const expected = await buildAndUnzip(original);
    await app.library.deleteProject(original.id);
    const [id] = await importArchive(archive);
    expect(await buildAndUnzip(await app.library.openProject(id))).toEqual(expected);
  });

  it('carries the take kept for undo', async () => {
    await recordPhrase(app, await createRecordedBook(app), 1, 900);
    const copy = await app.library.openProject((await importArchive(await exportLibrary()))[0]);
    await copy.undoRetake(1);
    expect(await readPhrasePitches(app, copy)).toEqual([300, 400, 500]);
  });

  it('adds all its books, in order, and overwrites none', async () => {
    await createBook(app, { title: 'A' });
    await createBook(app, { title: 'B' });
    await importArchive(await exportLibrary());
    expect(app.library.state.getState().projects.map((project) => project.title)).toEqual([
      'B',
      'A',
      'B',
      'A',
    ]);
  });

  it('still imports after a tool has compressed it', async () => {
    await createRecordedBook(app);
    const [id] = await importArchive(replaceEntries(await exportLibrary(), {}));
    expect(await readPhrasePitches(app, await app.library.openProject(id))).toEqual([
      300, 400, 500,
    ]);
  });
});

describe('import', () => {
  let archive;
  beforeEach(async () => {
    await createBook(app);
    await createRecordedBook(app);
    archive = await exportLibrary();
    app = await launchApp();
  });

  function expectNothingImported() {
    expect([app.library.state.getState().projects, listFiles(app)]).toEqual([[], []]);
    expect([...app.device.keyValueStore.rows.keys()].filter((key) => key !== 'order')).toEqual([]);
  }

  it.each([
    ['a truncated file', 'import_truncated', () => archive.slice(0, archive.length / 2)],
    [
      'a newer version',
      'import_newer_version',
      () => replaceEntries(archive, { 'koeori.json': strToU8('{"version":2}') }),
    ],
    ['a DAISY zip', 'import_finished_book', () => zipSync({ 'ncc.html': strToU8('<html/>') })],
    ['a text file', 'import_not_archive', () => strToU8('hello')],
    [
      'an entry outside its directory',
      'import_unsafe_path',
      () => replaceEntries(archive, { 'projects/0/../../x.wav': strToU8('x') }),
    ],
    ['a size past the limit', 'import_too_large', () => declareLastSize(archive, 4_100_000_000)],
    [
      'an entry larger than it declares',
      'import_damaged',
      () =>
        declareLastSize(
          replaceEntries(archive, { 'projects/0/clips/x.wav': new Uint8Array(5_000_000) }),
          10,
        ),
    ],
    [
      'a changed audio byte',
      'import_damaged',
      () => archive.map((byte, index) => (index === 20_000 ? byte ^ 1 : byte)),
    ],
    [
      'one invalid project among valid ones',
      'import_damaged',
      () => replaceEntries(archive, { 'projects/0/project.json': strToU8('{}') }),
    ],
  ])('refuses %s and leaves nothing behind', async (_name, code, createArchive) => {
    await expect(importArchive(createArchive())).rejects.toThrow(code);
    expectNothingImported();
  });

  it('refuses an archive that would unpack past the free space', async () => {
    app.device.files.capacityBytes = 50_000_000;
    await expect(importArchive(declareLastSize(archive, 60_000_000))).rejects.toThrow(
      'storage_low',
    );
    expectNothingImported();
  });

  it('can be cancelled', async () => {
    await expect(
      importArchive(
        archive,
        createControl((_progress, controller) => controller.abort()),
      ),
    ).rejects.toThrow(CancellationError);
    expectNothingImported();
  });

  it('imports everything or nothing, whatever byte of the directory is damaged', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 600 }),
        fc.integer({ min: 1, max: 255 }),
        async (distanceFromEnd, mask) => {
          app = await launchApp();
          const damagedArchive = archive.slice();
          damagedArchive[archive.length - distanceFromEnd] ^= mask;
          const result = await importArchive(damagedArchive).catch((error) => error);
          if (Array.isArray(result)) {
            expect(await readPhrasePitches(app, await app.library.openProject(result[0]))).toEqual([
              300, 400, 500,
            ]);
          } else {
            expect(result).toBeInstanceOf(CodedError);
            expectNothingImported();
          }
        },
      ),
    );
  });
});
