import { unzipSync } from 'fflate';

import {
  addMedia,
  chooseFile,
  clickControls,
  createAndShare,
  downloadFile,
  expect,
  IMAGE_PATH,
  openNewBook,
  recordPhrases,
  saveAndOpenBook,
  startBook,
  test,
  VIDEO_PATH,
} from './support/app';
import { listDaisyPhrases, listEpubPhrases } from './support/thorium';

// .ci/run passes the EPUB files that these flows download to EPUBCheck.

const listTexts = (phrases) => phrases.filter((phrase) => phrase.mp3).map((phrase) => phrase.text);

async function recordIllustratedBook(page) {
  await startBook(page, {
    title: '{山|やま}の本',
    body: '　{小川|おがわ}へ行く。\n\n「おーい！」',
  });
  await clickControls(page, 'editor-direction-vertical');
  await addMedia(page, [IMAGE_PATH, IMAGE_PATH, IMAGE_PATH, IMAGE_PATH, VIDEO_PATH]);
  for (let index = 0; index < 5; index++)
    await page.getByTestId(`editor-media-${index}-description`).fill(`さし絵${index + 1}`);
  await clickControls(page, 'editor-media-4-paragraph-increase');
  await saveAndOpenBook(page);
  await recordPhrases(page);
}

test('Thorium finds every phrase of a horizontal English EPUB', async ({ page }) => {
  await openNewBook(page, { title: 'Q&A <1/2>', body: 'A fox ran. It hid.' });
  await recordPhrases(page);
  const { path } = await createAndShare(page, 'share-epub');
  expect(listTexts(await listEpubPhrases(path))).toEqual(['Q&A <1/2>', 'A fox ran.', 'It hid.']);
});

test('Thorium finds every phrase of a vertical EPUB with ruby, images and a video', async ({
  page,
}) => {
  await recordIllustratedBook(page);
  const { path } = await createAndShare(page, 'share-epub');
  expect(listTexts(await listEpubPhrases(path))).toEqual([
    '山の本',
    '小川へ行く。',
    '「おーい！」',
  ]);
});

test('a shared book has its video, without the place where it was filmed', async ({ page }) => {
  await recordIllustratedBook(page);
  const video = Buffer.from(unzipSync((await createAndShare(page)).bytes)['media5.mp4']);
  expect([video.includes('mdat'), video.includes('loci')]).toEqual([true, false]);
});

test('the per-phrase SMIL layout plays through in Thorium', async ({ page }) => {
  await page.goto('/');
  await clickControls(page, 'home-settings', 'settings-smil-per-phrase', 'settings-back');
  await openNewBook(page);
  await recordPhrases(page);
  const { path, bytes } = await createAndShare(page);
  expect(Object.keys(unzipSync(bytes)).filter((name) => name.endsWith('.smil'))).toHaveLength(3);
  expect(listTexts(await listDaisyPhrases(path))).toEqual(['日記', '今日は晴れ。', '外で遊んだ。']);
});

test('the folder is saved beside an earlier copy, never over it', async ({ page }) => {
  // A test cannot operate the browser's own directory picker.
  await page.addInitScript(
    () => (window.showDirectoryPicker = () => navigator.storage.getDirectory()),
  );
  await openNewBook(page);
  await recordPhrases(page);
  await clickControls(
    page,
    'recording-create',
    'build-share',
    'share-folder',
    'dialog-confirm',
    'share-folder',
  );
  await expect(page.getByTestId('dialog')).toContainText('日記-2');
});

test('a project exported, deleted and imported builds the same book', async ({ page }) => {
  const unzipContent = ({ bytes }) =>
    unzipSync(bytes, { filter: ({ name }) => !/ncc|smil/.test(name) });
  await recordIllustratedBook(page);
  const expected = unzipContent(await createAndShare(page));
  await clickControls(page, 'share-close', 'recording-more');
  const archive = await downloadFile(page, 'more-export');
  await clickControls(
    page,
    'more-close',
    'recording-back',
    'home-edit',
    'home-delete-0',
    'dialog-confirm',
    'home-settings',
  );
  await chooseFile(page, 'settings-import', archive.path);
  await clickControls(page, 'dialog-confirm', 'home-row-0');
  expect(unzipContent(await createAndShare(page))).toEqual(expected);
});
