import {
  captureDownload,
  clickControls,
  expect,
  expectDots,
  getHighlight,
  openNewBook,
  test,
  UTTERANCE_MS,
  waitUntilIdle,
} from './support/app';

const MAX_TAB_COUNT = 40;

const getFocusedTestId = (page) => page.evaluate(() => document.activeElement.dataset.testid);

async function tabTo(page, testId) {
  await expect(page.getByTestId(testId)).toBeEnabled();
  for (let count = 0; count < MAX_TAB_COUNT && (await getFocusedTestId(page)) !== testId; count++)
    await page.keyboard.press('Tab');
  await expect(page.getByTestId(testId)).toBeFocused();
}

async function activateControl(page, testId, key = 'Enter') {
  await expect(page.getByTestId(testId)).toBeVisible();
  await tabTo(page, testId);
  await page.keyboard.press(key);
}

test('Tab, Space, Return and typing lead from an empty app to a shared book and a CSV', async ({
  page,
}) => {
  await page.goto('/?synthetic-mic');
  await activateControl(page, 'home-add');
  await tabTo(page, 'editor-title');
  await page.keyboard.type('Fox');
  await tabTo(page, 'editor-body');
  await page.keyboard.type('Run away');
  await activateControl(page, 'editor-split-space', 'Space');
  await activateControl(page, 'editor-back');
  await activateControl(page, 'home-row-0');

  for (const phraseIndex of [0, 1, 2]) {
    await expect(page.getByTestId('recording-record')).toBeFocused();
    await page.keyboard.press('Space');
    await expect(getHighlight(page, phraseIndex)).toBeVisible();
    await page.waitForTimeout(UTTERANCE_MS);
  }
  await page.keyboard.press('Enter');
  await waitUntilIdle(page);
  await activateControl(page, 'recording-create', 'Space');
  await activateControl(page, 'build-share');
  expect((await captureDownload(page, () => activateControl(page, 'share-zip'))).name).toBe(
    'Fox.zip',
  );

  await activateControl(page, 'share-close');
  await activateControl(page, 'recording-mode-assessment', 'Space');
  await activateControl(page, 'recording-record', 'Space');
  await page.keyboard.press('Enter');
  expect((await captureDownload(page, () => activateControl(page, 'results-export'))).name).toMatch(
    /^Fox_.*\.csv$/,
  );
});

test('one bouncing key completes a reading in Reader view, and cannot undo it', async ({
  page,
}) => {
  async function pressWithBounce() {
    for (let count = 0; count < 3; count++) await page.keyboard.press('Space');
    await page.waitForTimeout(UTTERANCE_MS);
  }
  await openNewBook(page);
  await clickControls(page, 'recording-reader');
  const button = page.getByTestId('reader-button');
  const expectedBox = await button.boundingBox();
  for (const phraseIndex of [0, 1, 2]) {
    await pressWithBounce();
    await expect(getHighlight(page, phraseIndex)).toBeVisible();
  }
  for (let count = 0; count < 3; count++) await pressWithBounce();

  await expect(button).toContainText('All done!');
  expect(await button.boundingBox()).toEqual(expectedBox);
  await clickControls(page, 'reader-lock', 'reader-exit');
  await expectDots(page, [0, 1, 2]);
});

test('a sheet holds the focus and gives it back', async ({ page }) => {
  await openNewBook(page);
  await activateControl(page, 'recording-more');
  await expect(page.getByTestId('more').getByRole('heading', { name: 'More' })).toBeFocused();
  for (let count = 0; count < 25; count++) {
    await page.keyboard.press('Tab');
    // Between the last control and the first, a browser gives the focus to its own toolbar.
    expect((await getFocusedTestId(page)) ?? 'more').toMatch(/^more/);
  }
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('recording-more')).toBeFocused();
});
