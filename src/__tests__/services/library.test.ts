import { DEFAULT_SETTINGS } from '../../config/defaults';
import { createEmptyDraft } from '../../lib/project/draft';
import { ClipJournal } from '../../services/projects/clipJournal';
import { COMPACTION_CHANGE_COUNT } from '../../services/projects/clipRepository';
import { loadEditorSource } from '../../services/projects/draftEditing';
import { pickMediaItem } from '../../services/projects/mediaFiles';
import { eraseVideoMetadata } from '../../services/projects/videoMetadata';
import {
  createBook,
  createRecordedBook,
  editBook,
  launchApp,
  listFiles,
  readPhrasePitches,
  recordPhrase,
  restartApp,
} from '../support/app';

let app;
let rows;
beforeEach(async () => {
  app = await launchApp();
  rows = app.device.keyValueStore.rows;
});

const listTitles = () => app.library.state.getState().projects.map((project) => project.title);

async function reopenBook({ id }) {
  app = await restartApp(app);
  return app.library.openProject(id);
}

describe('the library', () => {
  it('stores a project under the keys of the specification', async () => {
    const { id } = await createBook(app);
    expect([...rows.keys()].sort()).toEqual([
      `clips:${id}`,
      `media:${id}`,
      'order',
      `project:${id}`,
    ]);
  });

  it('keeps an order set by hand, with a new book on top', async () => {
    const first = await createBook(app, { title: 'A' });
    await createBook(app, { title: 'B' });
    await app.library.moveProject(first.id, 0);
    await createBook(app, { title: 'C' });
    app = await restartApp(app);
    expect(listTitles()).toEqual(['C', 'A', 'B']);
  });

  it('lists status and progress after a restart', async () => {
    await recordPhrase(app, await createBook(app), 0, 300);
    app = await restartApp(app);
    expect(app.library.state.getState().projects).toMatchObject([
      { status: 'draft', recordedCount: 1, phraseCount: 3 },
    ]);
  });

  it('deletes every row and file of a project', async () => {
    await app.library.deleteProject(
      (await createRecordedBook(app, { body: `あ。${' '.repeat(5000)}`, mediaKinds: ['image'] }))
        .id,
    );
    expect([[...rows.keys()], listFiles(app)]).toEqual([['order'], []]);
  });

  it('gives a duplicate its own recordings', async () => {
    const original = await createRecordedBook(app);
    const id = await app.library.duplicateProject(original.id);
    await app.library.deleteProject(original.id);
    expect(await readPhrasePitches(app, await reopenBook({ id }))).toEqual([300, 400, 500]);
  });

  it('offers a draft again after a crash', async () => {
    const draft = { ...createEmptyDraft('new', DEFAULT_SETTINGS), body: 'かきかけ' };
    await app.library.drafts.saveDraft(draft);
    expect((await loadEditorSource(await restartApp(app), 'new')).recoveredDraft).toEqual(draft);
  });
});

describe('media', () => {
  it.each([
    ['a sixth item', ['video', 'image', 'image', 'image', 'image', 'image']],
    ['a second video', ['video', 'video']],
  ])('refuses %s', async (_name, mediaKinds) => {
    await expect(createBook(app, { mediaKinds })).rejects.toThrow('media_limit');
  });

  it('moves to the last paragraph when the text gets shorter', async () => {
    const project = await createBook(app, { body: 'あ\nい\nう', mediaKinds: ['image'] });
    await editBook(app, project, {
      body: 'あ\nい',
      media: [{ ...project.snapshot.getState().media[0], paragraphIndex: 3 }],
    });
    expect(project.snapshot.getState().media).toMatchObject([{ paragraphIndex: 2 }]);
  });

  it('keeps only the committed files when a draft is discarded', async () => {
    const project = await createBook(app, { mediaKinds: ['image'] });
    const committedFiles = listFiles(app);
    await pickMediaItem(app.device, { projectId: project.id, media: [] });
    await app.library.discardDraft(project.id);
    expect(listFiles(app)).toEqual(committedFiles);
  });

  it('erases the location from a video and moves nothing', async () => {
    const createBox = (type, ...contents) => {
      const content = Buffer.concat(contents.map((part) => Buffer.from(part)));
      return Buffer.concat([Buffer.of(0, 0, 0, content.length + 8), Buffer.from(type), content]);
    };
    const createVideo = (metadataBox) =>
      Buffer.concat([
        createBox('moov', createBox('mvhd', 'header00'), metadataBox),
        createBox('mdat', 'udta frames'),
      ]);
    await app.device.files.writeFile('video.mp4', createVideo(createBox('udta', '+35.68+139.76/')));
    await eraseVideoMetadata(app.device.files, 'video.mp4');
    expect(Buffer.from(await app.device.files.readBytes('video.mp4'))).toEqual(
      createVideo(createBox('free', Buffer.alloc(14))),
    );
  });
});

describe('the limits of a phone', () => {
  it.each([
    ['kana', 'あ'],
    ['surrogate pairs', '𠮷'],
  ])('stores and records a million %s as one phrase', async (_name, character) => {
    const body = character.repeat(1_000_000);
    const project = await reopenBook(await createRecordedBook(app, { body }));
    expect(project.snapshot.getState().project.body === body).toBe(true);
    expect([...rows.values()].every((row) => row.isWellFormed())).toBe(true);
    expect(await readPhrasePitches(app, project)).toEqual([300, 400]);
  });

  describe('with a clip for each phrase of a million characters', () => {
    const PHRASE_COUNT = 20_001;
    let project;
    beforeEach(async () => {
      project = await createBook(app, { body: `${'あ'.repeat(49)}。`.repeat(PHRASE_COUNT - 1) });
      await recordPhrase(app, project, 1, 300);
      const clips = Array.from({ length: PHRASE_COUNT }, (_, phraseIndex) => ({
        ...project.getGoodClip(1),
        takeId: `take${phraseIndex}`,
        phraseIndex,
      }));
      const journal = new ClipJournal(app.device.keyValueStore, project.id);
      await journal.readList();
      await journal.writeList({ clips, textRevision: 0 });
      project = await reopenBook(project);
    });

    it('reads the whole clip list back', () => {
      expect(project.snapshot.getState().project.recordedCount).toBe(PHRASE_COUNT);
    });

    it('writes only a few kilobytes to save one more take', async () => {
      const setItem = jest.spyOn(app.device.keyValueStore, 'setItem');
      await recordPhrase(app, project, 5, 900);
      expect(setItem.mock.calls.map(([, value]) => value).join('').length).toBeLessThan(5000);
    });
  });

  it('finds its files after the document directory has moved', async () => {
    const project = await createRecordedBook(app, { mediaKinds: ['image'] });
    app.device.files.rootUri = 'file:///moved';
    const { media, clips } = (await reopenBook(project)).snapshot.getState();
    for (const path of [media[0].localPath, clips[0].filePath]) {
      expect(await app.device.files.resolveUri(path)).toMatch(`file:///moved/${project.id}/`);
    }
  });
});

describe('after a long recording', () => {
  let project;
  beforeEach(async () => {
    project = await createRecordedBook(app, { body: 'あめ。'.repeat(COMPACTION_CHANGE_COUNT) });
    await project.waitUntilIdle();
  });

  it('leaves no change records for the next load to read', () => {
    expect([...rows.keys()].filter((key) => key.includes(':change:'))).toEqual([]);
  });

  it('reopens with every take, including a later retake', async () => {
    await recordPhrase(app, project, 1, 900);
    const { clips } = (await reopenBook(project)).snapshot.getState();
    expect(clips).toHaveLength(COMPACTION_CHANGE_COUNT + 1);
    expect(clips).toEqual(project.snapshot.getState().clips);
  });
});

describe('start-up', () => {
  it('removes nothing from the directory of a book that was not being built', async () => {
    await createRecordedBook(app);
    const removePath = jest.spyOn(app.device.files, 'removePath');
    await restartApp(app);
    expect(removePath.mock.calls).toEqual([['tmp']]);
  });
});

describe('damage', () => {
  it('reports a clip with an invalid field when its book is opened', async () => {
    const project = await createRecordedBook(app);
    const key = `clips:${project.id}:change:1`;
    rows.set(key, rows.get(key).replace('"phraseIndex":1', '"phraseIndex":"1"'));
    await expect(reopenBook(project)).rejects.toThrow('data_damaged');
  });

  it('shows a missing clip file as a missing phrase', async () => {
    const project = await createRecordedBook(app);
    await app.device.files.removePath(project.getGoodClip(1).filePath);
    await project.scanTakeFiles();
    expect(await readPhrasePitches(app, project)).toEqual([300, null, 500]);
  });

  it('rebuilds a lost clip list from the takes', async () => {
    const project = await createRecordedBook(app, { body: 'はい。あめ。はい。' });
    await recordPhrase(app, project, 2, 900);
    await editBook(app, project, { body: 'さて。はい。あめ。はい。' });
    [...rows.keys()].filter((key) => key.startsWith('clips:')).forEach((key) => rows.delete(key));
    expect(await readPhrasePitches(app, await reopenBook(project))).toEqual([
      300,
      null,
      400,
      900,
      600,
    ]);
  });

  it.each([
    ['malformed', '{"version":1,"hea', 'damaged'],
    ['invalid', '{"version":1,"header":{"title":7}}', 'damaged'],
    ['too large to read', 'x'.repeat(3_000_000), 'damaged'],
    ['from a newer version', '{"version":2}', 'newerVersion'],
  ])('lists a record that is %s beside the other books, untouched', async (_name, row, reason) => {
    const { id } = await createRecordedBook(app);
    await createBook(app, { title: 'Other' });
    rows.set(`project:${id}`, row);
    app = await restartApp(app);
    await expect(
      app.library.commitDraft({ ...createEmptyDraft(id, DEFAULT_SETTINGS), title: 'x', body: 'x' }),
    ).rejects.toThrow();
    expect(app.library.state.getState()).toMatchObject({
      projects: [{ title: 'Other' }],
      unreadableProjects: [{ id, reason }],
    });
    expect(rows.get(`project:${id}`) === row).toBe(true);
  });

  it('reports a damaged clip list when its book is opened', async () => {
    const project = await createRecordedBook(app);
    rows.set(`clips:${project.id}`, '{');
    await expect(reopenBook(project)).rejects.toThrow('data_damaged');
    expect(app.library.state.getState().unreadableProjects).toEqual([
      { id: project.id, reason: 'damaged', title: 'だい' },
    ]);
  });

  it('salvages the text and audio of a directory that the index lacks', async () => {
    await createRecordedBook(app);
    rows.clear();
    app = await restartApp(app);
    const copy = await app.library.openProject(
      await app.library.salvageProject(
        app.library.state.getState().unreadableProjects[0].id,
        'Untitled',
      ),
    );
    expect(copy.snapshot.getState().project).toMatchObject({
      title: 'だい',
      body: 'あめ。\nかぜ。',
    });
    expect(await readPhrasePitches(app, copy)).toEqual([300, 400, 500]);
  });

  it('leaves the settings of a newer version untouched', async () => {
    rows.set('settings', '{"version":2}');
    await expect(app.settings.updateSettings({ appearance: 'dark' })).rejects.toThrow(
      'data_newer_version',
    );
    expect(rows.get('settings')).toBe('{"version":2}');
  });
});
