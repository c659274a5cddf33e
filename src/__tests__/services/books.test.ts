import { strFromU8, unzipSync } from 'fflate';

import { CancellationError } from '../../lib/errors';
import { startBackgroundEncoding } from '../../services/audio/backgroundEncoder';
import { buildBook } from '../../services/books/buildBook';
import {
  exportDaisyDirectory,
  exportEpub,
  exportMp3,
  getDaisyZip,
  measureBookFormats,
} from '../../services/books/exportBook';
import { Transport } from '../../services/recording/transport';
import {
  createBook,
  createControl,
  createRecordedBook,
  editBook,
  launchApp,
  listFiles,
  recordMissingPhrases,
  recordPhrase,
  waitUntil,
} from '../support/app';

let app;
let files;
let project;
beforeEach(async () => {
  app = await launchApp();
  files = app.device.files;
  project = await createRecordedBook(app, { mediaKinds: ['image'] });
  await buildBook(app, project, createControl());
});

const getStatus = () => project.snapshot.getState().project.status;
const cancelAtFirstProgress = () => createControl((_progress, controller) => controller.abort());

async function countEncodedClips(action) {
  const movePath = jest.spyOn(files, 'movePath');
  await action();
  return movePath.mock.calls.filter(([, target]) => target.endsWith('.mp3')).length;
}

describe('building', () => {
  it('zips the whole book at the root', async () => {
    const zip = unzipSync(await files.readBytes((await getDaisyZip(files, project)).path));
    expect(Object.keys(zip).sort()).toEqual([
      'content.html',
      'media1.jpg',
      'ncc.html',
      'p00000.mp3',
      'p00000.smil',
      'p00001.mp3',
      'p00002.mp3',
      'style.css',
    ]);
  });

  it('encodes one clip after one retake', async () => {
    await recordPhrase(app, project, 1, 900);
    expect(await countEncodedClips(() => buildBook(app, project, createControl()))).toBe(1);
  });

  it('encodes nothing that the background has encoded', async () => {
    project = await createBook(app);
    const stopEncoding = startBackgroundEncoding(
      app.mp3Cache,
      project,
      new Transport(app.device, project),
    );
    await recordMissingPhrases(app, project);
    await waitUntil(() => listFiles(app, new RegExp(`^${project.id}.*mp3$`)).length === 3);
    stopEncoding();
    expect(await countEncodedClips(() => buildBook(app, project, createControl()))).toBe(0);
  });

  it.each([
    ['the author', () => editBook(app, project, { author: 'だれか' })],
    ['the direction', () => editBook(app, project, { direction: 'vertical' })],
    ['ruby', () => editBook(app, project, { body: '{あめ|アメ}。かぜ。' })],
    ['media', () => editBook(app, project, { media: [] })],
    ['a take', () => recordPhrase(app, project, 1, 900)],
    ['the SMIL layout', () => app.settings.updateSettings({ smilLayout: 'perPhrase' })],
  ])('does not share the book after a change of %s', async (_name, applyChange) => {
    await applyChange();
    await expect(getDaisyZip(files, project)).rejects.toThrow('book_outdated');
  });

  it('counts as built again when an edit is undone', async () => {
    await editBook(app, project, { body: 'ゆき。かぜ。' });
    await editBook(app, project, { body: 'あめ。かぜ。' });
    expect(getStatus()).toBe('built');
  });

  it.each([
    ['storage_low', () => (files.capacityBytes = 1_000_000)],
    [
      'zip_failed',
      () => jest.spyOn(app.device.zipArchiver, 'zipDirectory').mockRejectedValue(new Error('zip')),
    ],
    ['image_missing', () => files.removePath(project.snapshot.getState().media[0].localPath)],
  ])('keeps the previous book and no partial file after %s', async (code, causeFailure) => {
    await causeFailure();
    const filesBefore = listFiles(app);
    await expect(buildBook(app, project, createControl())).rejects.toThrow(code);
    expect([listFiles(app), getStatus()]).toEqual([filesBefore, 'built']);
  });

  it('can be cancelled', async () => {
    const filesBefore = listFiles(app);
    await expect(buildBook(app, project, cancelAtFirstProgress())).rejects.toThrow(
      CancellationError,
    );
    expect(listFiles(app)).toEqual(filesBefore);
  });

  it('can be cancelled while the background is busy with a long clip', async () => {
    await recordPhrase(app, project, 2, 900);
    app.mp3Cache.getMp3(project.getGoodClip(2), () => new Promise(() => {}));
    await expect(buildBook(app, project, cancelAtFirstProgress())).rejects.toThrow(
      CancellationError,
    );
  });

  it('names the phrase whose master is damaged', async () => {
    await recordPhrase(app, project, 2, 900);
    await files.writeFile(project.getGoodClip(2).filePath, 'not audio');
    await expect(buildBook(app, project, createControl())).rejects.toMatchObject({
      params: { phrase: 'かぜ。' },
    });
  });
});

describe('other forms', () => {
  it('starts the EPUB with its uncompressed mimetype', async () => {
    const { path } = await exportEpub(app, project, createControl());
    expect(strFromU8(await files.readRange(path, 30, 28))).toBe('mimetypeapplication/epub+zip');
  });

  it('writes one MP3 of the size that Share showed', async () => {
    const { path } = await exportMp3(app, project, createControl());
    expect(await files.getSize(path)).toBe((await measureBookFormats(files, project)).mp3);
  });

  it('keeps only the latest temporary export', async () => {
    await exportEpub(app, project, createControl());
    await exportMp3(app, project, createControl());
    expect(listFiles(app, /^tmp/)).toEqual(['tmp/export/だい.mp3']);
  });

  it('leaves nothing of a cancelled export', async () => {
    await expect(exportEpub(app, project, cancelAtFirstProgress())).rejects.toThrow(
      CancellationError,
    );
    expect(listFiles(app, /^tmp/)).toEqual([]);
  });

  it('reads a large video only in small ranges', async () => {
    await files.writeFile(
      project.snapshot.getState().media[0].localPath,
      new Uint8Array(3_000_000),
    );
    const [readBytes, readRange] = [jest.spyOn(files, 'readBytes'), jest.spyOn(files, 'readRange')];
    await exportEpub(app, project, createControl());
    expect(readBytes).not.toHaveBeenCalled();
    expect(Math.max(...readRange.mock.calls.map(([, , length]) => length))).toBeLessThan(300_000);
  });

  it('never copies the directory over another', async () => {
    const { externalDirectory } = app.device;
    await exportDaisyDirectory(files, project, externalDirectory, createControl());
    await exportDaisyDirectory(files, project, externalDirectory, createControl());
    expect(
      [...externalDirectory.entries].map(([name, directory]) => [name, directory.entries.size]),
    ).toEqual([
      ['だい', 8],
      ['だい-2', 8],
    ]);
  });

  it('removes a directory whose copy was cancelled', async () => {
    await expect(
      exportDaisyDirectory(files, project, app.device.externalDirectory, cancelAtFirstProgress()),
    ).rejects.toThrow(CancellationError);
    expect(app.device.externalDirectory.entries.size).toBe(0);
  });
});
