import fc from 'fast-check';

import { createNoise } from '../../../dev/signals';
import { buildBook } from '../../services/books/buildBook';
import {
  createBook,
  createControl,
  createUtterance,
  editBook,
  launchApp,
  readPhrasePitches,
  recordPhrase,
  recordSamples,
  restartApp,
} from '../support/app';

const SENTENCES = ['あめ。', 'かぜ。', 'ゆき。'];

/** The app beside a model that knows only, for each text, the pitches of its last two takes. */
class ModelRun {
  nextPitch = 300;

  async createProject() {
    this.app ??= await launchApp();
    this.project = await createBook(this.app, { body: SENTENCES[0] });
    this.texts = ['だい', SENTENCES[0]];
    this.takesByText = new Map();
    this.builtState = null;
  }

  addTake(phraseIndex) {
    const text = this.texts[phraseIndex];
    this.nextPitch += 50;
    this.takesByText.set(text, [this.nextPitch, ...(this.takesByText.get(text) ?? [])].slice(0, 2));
    return this.nextPitch;
  }

  getExpectedPitches() {
    return this.texts.map((text) => this.takesByText.get(text)?.[0] ?? null);
  }

  describeState() {
    return JSON.stringify([this.texts, this.getExpectedPitches()]);
  }

  getExpectedStatus() {
    if (this.getExpectedPitches().includes(null)) return 'draft';
    return this.builtState === this.describeState() ? 'built' : 'recorded';
  }
}

const STEPS = {
  async editText(run, _phraseIndex, sentences) {
    run.texts = ['だい', ...sentences];
    await editBook(run.app, run.project, { body: sentences.join('') });
  },
  recordOne: (run, phraseIndex) =>
    recordPhrase(run.app, run.project, phraseIndex, run.addTake(phraseIndex)),
  recordAll: (run) =>
    recordSamples(
      run.app,
      run.project,
      run.texts.map((_, index) => [index, createUtterance(run.addTake(index))]),
    ),
  // The second tap closes the title before a word of it is read.
  tapTwice: (run) =>
    recordSamples(run.app, run.project, [
      [0, createNoise(120)],
      [1, createUtterance(run.addTake(1))],
    ]),
  async undoRetake(run, phraseIndex) {
    const takes = run.takesByText.get(run.texts[phraseIndex]);
    if (takes?.length !== 2) return;
    takes.reverse();
    await run.project.undoRetake(phraseIndex);
  },
  async deleteClip(run, phraseIndex) {
    if (run.takesByText.delete(run.texts[phraseIndex]))
      await run.project.deleteClip(run.project.getGoodClip(phraseIndex).takeId);
  },
  async createDaisyBook(run) {
    if (run.getExpectedStatus() === 'draft') return;
    await buildBook(run.app, run.project, createControl());
    run.builtState = run.describeState();
  },
  async deleteProject(run) {
    await run.app.library.deleteProject(run.project.id);
    await run.createProject();
  },
  async restartProcess(run) {
    run.app = await restartApp(run.app);
    run.project = await run.app.library.openProject(run.project.id);
  },
};

const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS)),
  fc.nat(11),
  fc.shuffledSubarray(SENTENCES, { minLength: 1 }),
);

it('agrees with the model through any mix of edits, takes, builds, deletes and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 20 }), async (steps) => {
      const run = new ModelRun();
      await run.createProject();
      for (const [name, seed, sentences] of steps) {
        await STEPS[name](run, seed % run.texts.length, sentences);
        expect(await readPhrasePitches(run.app, run.project)).toEqual(run.getExpectedPitches());
        expect(run.app.library.state.getState().projects).toMatchObject([
          { status: run.getExpectedStatus() },
        ]);
      }
    }),
    { numRuns: 30 },
  );
});
