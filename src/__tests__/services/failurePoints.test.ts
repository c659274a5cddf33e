import { unzipSync } from 'fflate';

import { FAULT_KINDS, FaultInjector } from '../../../dev/memory/faultInjector';
import { MemoryDevice } from '../../../dev/memory/memoryDevice';
import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { MemoryKeyValueStore } from '../../../dev/memory/memoryKeyValueStore';
import { DEFAULT_SETTINGS } from '../../config/defaults';
import { msToSamples } from '../../lib/audio/units';
import { createEmptyDraft } from '../../lib/project/draft';
import { exportProjects } from '../../services/archives/exportProjects';
import { importProjects } from '../../services/archives/importProjects';
import { moveCut } from '../../services/audio/takeEditing';
import { buildBook } from '../../services/books/buildBook';
import { getDaisyZip } from '../../services/books/exportBook';
import { COMPACTION_CHANGE_COUNT } from '../../services/projects/clipRepository';
import {
  createBook,
  createControl,
  createRecordedBook,
  editBook,
  flushPromises,
  launchApp,
  listFiles,
  readPhrasePitches,
  recordMissingPhrases,
  recordPhrase,
} from '../support/app';

// Long enough to continue in further rows.
const PADDING = `\n${'＊'.repeat(3000)}`;
/** The pitches in which each phrase is ever read. */
const PITCHES_BY_TEXT = {
  だい: [300],
  しろ: [300],
  'あめ。': [400, 800, 900],
  'かぜ。': [500],
  'ゆき。': [400],
};

/**
 * `built` has a finished book, `recorded` an outdated one and an undo take, `blank` no clips, and
 * `changed` a clip list that its next take will compact.
 */
let ids;
let seedDevice;
let archive;

beforeAll(async () => {
  const app = await launchApp();
  const built = await createRecordedBook(app, {
    body: `あめ。かぜ。${PADDING}`,
    mediaKinds: ['image'],
  });
  await buildBook(app, built, createControl());
  archive = await app.device.files.readBytes(
    (await exportProjects(app, app.library.state.getState().projects, createControl())).path,
  );
  const recorded = await createRecordedBook(app);
  await buildBook(app, recorded, createControl());
  await recordPhrase(app, recorded, 1, 800);
  const changed = await createRecordedBook(app);
  const { clips } = changed.snapshot.getState();
  for (let changeCount = clips.length; changeCount < COMPACTION_CHANGE_COUNT - 1; changeCount++)
    await changed.acceptClip(clips[0].takeId);
  ids = {
    changed: changed.id,
    built: built.id,
    recorded: recorded.id,
    blank: (await createBook(app, { title: 'しろ', body: 'ゆき。' })).id,
  };
  seedDevice = app.device;
});

const SCENARIOS = {
  'saving a new book': async (app) => {
    const draft = {
      ...createEmptyDraft('new', DEFAULT_SETTINGS),
      title: 'だい',
      body: `あめ。${PADDING}`,
    };
    await app.library.drafts.saveDraft(draft);
    await createBook(app, { ...draft, mediaKinds: ['video'] });
  },
  recording: async (app, open) => recordMissingPhrases(app, await open(ids.blank)),
  retaking: async (app, open) => recordPhrase(app, await open(ids.recorded), 1, 900),
  'compacting a clip list': async (app, open) => recordPhrase(app, await open(ids.changed), 1, 900),
  'undoing a retake': async (_app, open) => (await open(ids.recorded)).undoRetake(1),
  'moving a cut': async (app, open) =>
    moveCut(app.device, await open(ids.built), 0, msToSamples(900)),
  'removing unused takes': async (_app, open) => (await open(ids.recorded)).removeUnusedTakes(),
  editing: async (app, open) =>
    editBook(app, await open(ids.built), { body: `ゆき。かぜ。あめ。${PADDING}` }),
  building: async (app, open) => buildBook(app, await open(ids.recorded), createControl()),
  duplicating: (app) => app.library.duplicateProject(ids.built),
  importing: async (app) => {
    await app.device.files.writeFile('tmp/picked', archive);
    await importProjects(app, 'tmp/picked', createControl());
  },
  deleting: (app) => app.library.deleteProject(ids.built),
};

function listRecordedTexts({ text, goodClips }) {
  return text.phrases.filter(({ index }) => goodClips[index]).map((phrase) => phrase.text);
}

/** Runs a scenario with one fault, then restarts on the storage that it left. */
async function runWithFault(runScenario, kind, callIndex) {
  const files = new MemoryFileStore(new Map(seedDevice.files.contents));
  const keyValueStore = new MemoryKeyValueStore(new Map(seedDevice.keyValueStore.rows));
  const injector = new FaultInjector();
  const app = await launchApp(
    new MemoryDevice(injector.wrapFileStore(files), injector.wrapKeyValueStore(keyValueStore)),
  );
  let shownProject;
  const open = async (id) => (shownProject = await app.library.openProject(id));

  injector.armFault(kind, callIndex);
  await runScenario(app, open).catch((error) => {
    if (injector.faultedCall === null) throw error;
  });
  await flushPromises();
  return {
    faultedCall: injector.faultedCall,
    shownSnapshot: shownProject?.snapshot.getState(),
    app: await launchApp(new MemoryDevice(files, keyValueStore)),
  };
}

async function expectProjectIsWhole(app, id, shownSnapshot) {
  const project = await app.library.openProject(id);
  const snapshot = project.snapshot.getState();
  (await readPhrasePitches(app, project)).forEach((pitch, index) => {
    expect([null, ...PITCHES_BY_TEXT[snapshot.text.phrases[index].text]]).toContain(pitch);
  });
  // The books with this phrase, and every copy of them, were fully recorded before the scenario.
  if (snapshot.project.body.includes('かぜ。'))
    expect(listRecordedTexts(snapshot).sort()).toEqual(['あめ。', 'かぜ。', 'だい']);
  if (shownSnapshot?.project.id === id) {
    const listTakeIds = ({ goodClips }) => goodClips.flatMap((clip) => clip?.takeId ?? []);
    expect(listTakeIds(snapshot)).toEqual(expect.arrayContaining(listTakeIds(shownSnapshot)));
  }
  for (const item of snapshot.media) expect(listFiles(app)).toContain(item.localPath);
  if (snapshot.project.status === 'built') {
    const zip = unzipSync(
      await app.device.files.readBytes((await getDaisyZip(app.device.files, project)).path),
    );
    expect(Object.keys(zip)).toHaveLength(4 + snapshot.text.phrases.length + snapshot.media.length);
    for (const [name, bytes] of Object.entries(zip))
      expect(await app.device.files.getSize(`${id}/book/daisy/${name}`)).toBe(bytes.length);
  }
}

async function expectNothingLost({ app, shownSnapshot }, requiredIds) {
  const { projects, unreadableProjects } = app.library.state.getState();
  const listedIds = projects.map(({ id }) => id);
  const ownerIds = [
    ...listedIds,
    ...(await app.library.drafts.listDrafts()).map((draft) => draft.projectId),
  ];
  expect(unreadableProjects).toEqual([]);
  expect(listedIds).toEqual(expect.arrayContaining(requiredIds));
  expect(
    listFiles(app).filter(
      (path) => path.includes('partial') || !ownerIds.includes(path.split('/')[0]),
    ),
  ).toEqual([]);
  for (const id of listedIds) await expectProjectIsWhole(app, id, shownSnapshot);
}

let failurePointCount = 0;
afterAll(() => process.stdout.write(`Failure points tried: ${failurePointCount}\n`));

describe.each(Object.keys(SCENARIOS))('%s', (name) => {
  it.each(FAULT_KINDS)('loses nothing with the fault "%s" at any storage call', async (kind) => {
    const requiredIds = Object.values(ids).filter((id) => name !== 'deleting' || id !== ids.built);
    for (let callIndex = 0, hasMoreCalls = true; hasMoreCalls; callIndex++) {
      const outcome = await runWithFault(SCENARIOS[name], kind, callIndex);
      await expectNothingLost(outcome, requiredIds).catch((error) => {
        throw new Error(`After call ${callIndex}, ${outcome.faultedCall}: ${error.message}`, {
          cause: error,
        });
      });
      hasMoreCalls = outcome.faultedCall !== null;
      if (hasMoreCalls) failurePointCount++;
    }
  });
});
