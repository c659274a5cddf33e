import { strFromU8, unzipSync } from 'fflate';

import {
  addMedia,
  clickControls,
  createAndShare,
  downloadFile,
  expect,
  expectDots,
  getHighlight,
  IMAGE_PATH,
  openNewBook,
  startBook,
  test,
  VIDEO_PATH,
  waitUntilIdle,
} from './support/app';
import { createMicrophoneOptions, decodePitches, tapThroughTones } from './support/microphone';
import { listDaisyPhrases } from './support/thorium';

// The specification's twelve checks, with sound fed through Chromium's fake microphone.

const PITCHES = [300, 500, 700];
test.use({ launchOptions: createMicrophoneOptions(PITCHES) });

async function openRecordedBook(page, book = {}) {
  await openNewBook(page, { ...book, url: '/' });
  await tapThroughTones(page, 3);
  await waitUntilIdle(page);
}

async function readStoredClips(page) {
  await clickControls(page, 'recording-more');
  const entries = unzipSync((await downloadFile(page, 'more-export')).bytes);
  await clickControls(page, 'more-close');
  return JSON.parse(strFromU8(entries['projects/0/project.json']))
    .clips.sort((left, right) => left.phraseIndex - right.phraseIndex)
    .map((clip) => ({
      ...clip,
      wav: Buffer.from(entries[`projects/0/clips/${clip.takeId}.wav`]).toString('base64'),
    }));
}

function countStoredFiles(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('koeori-files'));
    return waitForResult(database.transaction('files').objectStore('files').count());
  });
}

test('check 1: an empty app shows the empty message and the + button', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('home-empty')).toContainText('No books yet — tap + to start.');
  await expect(page.getByTestId('home-add')).toBeEnabled();
});

test('check 2: two sentences are listed as the title and two phrases', async ({ page }) => {
  await openNewBook(page);
  await expect(page.getByTestId(/^recording-phrase-/)).toHaveText([
    '日記',
    '今日は晴れ。',
    '外で遊んだ。',
  ]);
});

test('check 3: space splitting makes three phrases of "I like cats"', async ({ page }) => {
  await openNewBook(page, { body: 'I like cats', editorControls: ['editor-split-space'] });
  await expect(page.getByTestId(/^recording-phrase-/)).toHaveText(['日記', 'I', 'like', 'cats']);
});

test('check 4: a sixth media item is blocked with the limit message', async ({ page }) => {
  await startBook(page);
  await addMedia(page, [VIDEO_PATH, IMAGE_PATH, IMAGE_PATH, IMAGE_PATH, IMAGE_PATH]);
  await clickControls(page, 'editor-media');
  await expect(page.getByTestId('dialog')).toContainText(
    'Limit reached (5 images/videos, 1 video)',
  );
});

test('check 5: three taps record everything, and recording stops by itself', async ({ page }) => {
  await openRecordedBook(page);
  await expect(page.getByTestId('recording-live')).toBeHidden();
  await expectDots(page, [0, 1, 2]);
});

test('check 6: re-recording phrase 2 changes only its clip', async ({ page }) => {
  await openRecordedBook(page);
  const before = await readStoredClips(page);
  await page.getByTestId('recording-phrase-2').click({ delay: 1000 });
  await clickControls(page, 'phrase-rerecord');
  await expect(getHighlight(page, 2)).toBeVisible();
  await waitUntilIdle(page);

  const after = await readStoredClips(page);
  expect(after.slice(0, 2)).toEqual(before.slice(0, 2));
  expect(after[2].filePath).not.toBe(before[2].filePath);
  expect(after[2].recordedAt).not.toBe(before[2].recordedAt);
});

test('check 7: Play continues from a tapped phrase, with highlight and scrolling', async ({
  page,
}) => {
  await openRecordedBook(page, { body: `今日は晴れ。${'\n'.repeat(30)}外で遊んだ。` });
  await page.reload();
  await clickControls(page, 'home-row-0', 'recording-phrase-1', 'recording-play');
  await expect(getHighlight(page, 1)).toBeInViewport();
  await expect(getHighlight(page, 2)).toBeInViewport();
});

test('check 8: an edited phrase disables Create and is listed as missing', async ({ page }) => {
  await openRecordedBook(page);
  await clickControls(page, 'recording-back', 'home-edit', 'home-row-0');
  await page.getByTestId('editor-body').fill('今日は雨。外で遊んだ。');
  await clickControls(page, 'editor-back', 'home-edit', 'home-row-0');
  await expect(page.getByTestId('recording-create')).toBeDisabled();
  await expect(page.getByTestId('recording-missing')).toContainText('1 missing: 今日は雨。');
});

test('check 9: Create builds a book that Thorium plays with each phrase’s own sound', async ({
  page,
}) => {
  await openRecordedBook(page, { title: 'Q&A <1/2> 100%', body: '髙﨑①𠮷😀。\u0007外で遊んだ。' });
  const zip = await createAndShare(page);
  expect(Object.keys(unzipSync(zip.bytes))).toEqual(
    expect.arrayContaining(['ncc.html', 'p00000.smil', 'p00002.mp3']),
  );

  const phrases = await listDaisyPhrases(zip.path);
  expect(phrases.map((phrase) => phrase.text)).toEqual([
    'Q&A <1/2> 100%',
    '髙﨑①𠮷😀。',
    '外で遊んだ。',
  ]);
  expect(await Promise.all(phrases.map((phrase) => decodePitches(phrase.mp3)))).toEqual(
    PITCHES.map((pitch) => [pitch]),
  );
});

test('check 10: three spaces and a return give three durations and a CSV with a BOM', async ({
  page,
}) => {
  await openNewBook(page, { body: '一。二。三。' });
  await clickControls(page, 'recording-mode-assessment');
  for (const key of ['Space', 'Space', 'Space', 'Enter'])
    await page.keyboard.press(key, { delay: 100 });
  await expect(page.getByTestId(/^results-row-/)).toHaveText([/\d ms/, /\d ms/, /\d ms/]);

  const csv = await downloadFile(page, 'results-export');
  expect(csv.name).toMatch(/^日記_\d{8}-\d{4}\.csv$/);
  expect([...csv.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('check 11: a vertical book warns about "ABC" and converts it', async ({ page }) => {
  await startBook(page, { body: 'ABC' });
  await clickControls(page, 'editor-direction-vertical');
  await expect(page.getByTestId('editor-half-width-warning')).toContainText('A B C');
  await clickControls(page, 'editor-convert');
  await expect(page.getByTestId('editor-body')).toHaveValue('ＡＢＣ');
});

test('check 12: a deleted project and its files are gone after a restart', async ({ page }) => {
  await openRecordedBook(page);
  expect(await countStoredFiles(page)).toBeGreaterThan(0);
  await clickControls(page, 'recording-back', 'home-edit', 'home-delete-0', 'dialog-confirm');
  await expect(page.getByTestId('home-empty')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('home-empty')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});
