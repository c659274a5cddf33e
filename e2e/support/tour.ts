import {
  addMedia,
  clickControls,
  expect,
  IMAGE_PATH,
  readPhrases,
  VIDEO_PATH,
  waitUntilIdle,
} from './app';

/** Goes through every screen, sheet and kind of dialog, and calls `inspect(name)` on each. */
export async function tourApp(page, inspect) {
  async function visit(name, ...testIds) {
    await clickControls(page, ...testIds);
    await expect(page.getByTestId(name).first()).toBeVisible();
    await inspect(name);
  }

  await page.goto('/?synthetic-mic');
  await visit('home-empty');
  await visit('help-making', 'home-help');
  await visit('settings-back', 'help-back', 'home-settings');
  await visit('about-version', 'settings-about');
  await visit('license', 'about-license-0');

  await clickControls(page, 'license-close', 'about-back', 'settings-back', 'home-add');
  await page.getByTestId('editor-body').fill('川《かわ》だ{。A{山|やま}');
  await visit('dialog', 'editor-back');
  await visit('editor-title-error', 'dialog-cancel');
  await page.getByTestId('editor-title').fill('山の本');
  await page.getByTestId('editor-body').press('ArrowLeft');
  await visit('ruby', 'editor-ruby');
  await clickControls(page, 'ruby-close', 'editor-direction-vertical');
  await addMedia(page, [IMAGE_PATH, VIDEO_PATH]);
  await visit('editor-half-width-warning');
  const hasPreviewSheet = await page.getByTestId('editor-preview').isVisible();
  if (hasPreviewSheet) await clickControls(page, 'editor-preview');
  await visit('preview-token-1', 'preview-split-1');
  if (hasPreviewSheet) await clickControls(page, 'preview-close');

  await visit('home-row-0', 'editor-back');
  await visit('home-delete-0', 'home-edit');
  await visit('recording-intro', 'home-edit', 'home-row-0');
  await visit('review', 'recording-missing');
  await visit('reader-button', 'review-close', 'recording-reader');
  await visit('recording-live', 'reader-lock', 'reader-exit', 'recording-record');
  await readPhrases(page, [0, 1, 2]);
  await waitUntilIdle(page);
  await visit('phrase', 'recording-options');
  await visit('waveform', 'phrase-waveform');
  await visit('display', 'waveform-close', 'recording-display');
  await visit('more', 'display-close', 'recording-more');
  await visit('keys', 'more-keys');

  await clickControls(page, 'keys-close');
  await blockFileStore(page);
  await visit('progress', 'recording-create');
  await page.evaluate(() => (window.isFileStoreBlocked = false));
  await visit('build');
  await visit('share', 'build-share');

  await clickControls(
    page,
    'share-close',
    'recording-mode-assessment',
    'recording-record',
    'recording-record',
    'recording-stop',
  );
  await visit('results');
  await visit('results-mark-misread', 'results-row-0');
  await visit('dialog-alternative', 'results-close', 'recording-back');
}

/** Keeps a transaction open, so that the progress panel stays up long enough to be inspected. */
function blockFileStore(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        window.isFileStoreBlocked = true;
        indexedDB.open('koeori-files').onsuccess = ({ target }) => {
          const store = target.result.transaction('files', 'readwrite').objectStore('files');
          const keepBusy = () => window.isFileStoreBlocked && (store.count().onsuccess = keepBusy);
          resolve(Boolean(keepBusy()));
        };
      }),
  );
}
