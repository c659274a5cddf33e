import { readFileSync } from 'node:fs';

import { MemoryDevice } from '../../../dev/memory/memoryDevice';
import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { MemoryKeyValueStore } from '../../../dev/memory/memoryKeyValueStore';
import { importProjects } from '../../services/archives/importProjects';
import storage from '../fixtures/format-1/storage.json';
import { createControl, editBook, launchApp, listFiles, readPhrasePitches } from '../support/app';

// The fixtures are data as version 1 wrote it. Never regenerate them: add a migration instead.

function launchOnStoredData() {
  const files = Object.entries(storage.base64Files).map(([path, base64]) => [
    path,
    new Uint8Array(Buffer.from(base64, 'base64')),
  ]);
  return launchApp(
    new MemoryDevice(
      new MemoryFileStore(new Map(files)),
      new MemoryKeyValueStore(new Map(Object.entries(storage.rows))),
    ),
  );
}

async function launchAndImportArchive() {
  const app = await launchApp();
  await app.device.files.writeFile(
    'tmp/picked',
    readFileSync(require.resolve('../fixtures/format-1/archive.koeori')),
  );
  await importProjects(app, 'tmp/picked', createControl());
  return app;
}

const openFirstProject = ({ library }) =>
  library.openProject(library.state.getState().projects[0].id);

describe.each([
  ['storage', launchOnStoredData],
  ['an archive', launchAndImportArchive],
])('a project from %s in format version 1', (_name, launchWithFixture) => {
  let app;
  let project;
  beforeEach(async () => {
    app = await launchWithFixture();
    project = await openFirstProject(app);
  });

  it('has its text and display settings', () => {
    expect(project.snapshot.getState().project).toMatchObject({
      title: '{空|そら}',
      author: '二組',
      body: `{雨|あめ}。かぜ。\n${'*'.repeat(2000)}`,
      direction: 'vertical',
      fontSize: 32,
      comfort: { paperColor: 'cream' },
    });
  });

  it('has its image', () => {
    expect(listFiles(app)).toContain(project.snapshot.getState().media[0].localPath);
  });

  it('has its clips', async () => {
    expect(await readPhrasePitches(app, project)).toEqual([300, 400, 900]);
  });

  it('has the take kept for undo', async () => {
    await project.undoRetake(2);
    expect(await readPhrasePitches(app, project)).toEqual([300, 400, 600]);
  });

  it('has its stale take', async () => {
    await editBook(app, project, { body: 'ゆき。' });
    expect(await readPhrasePitches(app, project)).toEqual([300, 500]);
  });
});

describe('storage in format version 1', () => {
  it('has its built book', async () => {
    expect(
      (await openFirstProject(await launchOnStoredData())).snapshot.getState().project.status,
    ).toBe('built');
  });

  it('has its settings', async () => {
    expect((await launchOnStoredData()).settings.state.getState()).toMatchObject({
      publisher: 'こえおり',
      defaultFontSize: 30,
    });
  });

  it('has its draft', async () => {
    expect(await (await launchOnStoredData()).library.drafts.readDraft('draft-1')).toMatchObject({
      body: 'かきかけ',
    });
  });
});
