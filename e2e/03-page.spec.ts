import {
  clickControls,
  expect,
  expectDots,
  getHighlight,
  openNewBook,
  readPhrases,
  test,
  UTTERANCE_MS,
  waitUntilIdle,
} from './support/app';

const PHRASE_COUNT = 37;
const LONG_PARAGRAPH = '{小川|おがわ}のほとりで、「きょうはね」と言った。'.repeat(
  (PHRASE_COUNT - 1) / 2,
);

/** Waits until the phrase is highlighted, wholly in view, and followed by the start of the next. */
function waitUntilInView(page, phraseIndex) {
  const selectors = [
    `recording-highlight-${phraseIndex}`,
    `recording-phrase-${Math.min(phraseIndex + 1, PHRASE_COUNT - 1)}`,
  ];
  return page.waitForFunction((testIds) => {
    const measureAll = (testId) =>
      [...document.querySelectorAll(`[data-testid="${testId}"]`)].map((element) =>
        element.getBoundingClientRect(),
      );
    const [view] = measureAll('recording-page');
    const isInside = (box) =>
      Math.max(
        view.left - box.left,
        view.top - box.top,
        box.right - view.right,
        box.bottom - view.bottom,
      ) < 5;
    return testIds.map(measureAll).every((boxes) => boxes.length > 0 && boxes.every(isInside));
  }, selectors);
}

for (const direction of ['vertical', 'horizontal']) {
  const editorControls = [`editor-direction-${direction}`];

  test(`a long ${direction} text keeps the current phrase in view while recording and playing`, async ({
    page,
  }) => {
    await openNewBook(page, { body: LONG_PARAGRAPH, editorControls });
    for (let phraseIndex = 0; phraseIndex < PHRASE_COUNT; phraseIndex++) {
      await page.keyboard.press('Space');
      await Promise.all([waitUntilInView(page, phraseIndex), page.waitForTimeout(UTTERANCE_MS)]);
    }
    await page.keyboard.press('Enter');
    await waitUntilIdle(page);

    await page.keyboard.press('1');
    for (let phraseIndex = 0; phraseIndex < PHRASE_COUNT; phraseIndex++)
      await waitUntilInView(page, phraseIndex);
  });

  test(`a ${direction} page keeps its position through a rotation`, async ({ page }) => {
    await openNewBook(page, { body: LONG_PARAGRAPH, editorControls });
    await clickControls(page, 'recording-mode-assessment');
    for (let count = 0; count < 25; count++) await page.keyboard.press('Space');
    await waitUntilInView(page, 24);
    await page.setViewportSize({ width: 844, height: 390 });
    await page.waitForTimeout(500);
    await expect(getHighlight(page, 24)).toBeInViewport({ ratio: 0.9 });
  });

  test(`Reader view goes back to the title of a ${direction} page`, async ({ page }) => {
    await openNewBook(page, { body: LONG_PARAGRAPH, editorControls });
    await clickControls(page, 'recording-mode-assessment');
    for (let count = 0; count < 30; count++) await page.keyboard.press('Space');
    await waitUntilInView(page, 29);
    await page.setViewportSize({ width: 390, height: 700 });
    await clickControls(
      page,
      'recording-stop',
      'results-discard',
      'recording-reader',
      'reader-button',
    );
    await expect(getHighlight(page, 0)).toBeInViewport();
  });

  test(`a ${direction} novel mounts only what is near the screen`, async ({ page }) => {
    await openNewBook(page, { body: LONG_PARAGRAPH.repeat(140), editorControls });
    await page.waitForTimeout(1000);
    expect(await page.getByTestId(/^recording-phrase-/).count()).toBeLessThan(80);
  });
}

test('highlights and dots never move the text', async ({ page }) => {
  await openNewBook(page);
  const expectedBox = await page.getByTestId('recording-phrase-2').boundingBox();
  await clickControls(page, 'recording-record');
  await readPhrases(page, [0, 1]);
  await expectDots(page, [0, 1]);
  expect(await page.getByTestId('recording-phrase-2').boundingBox()).toEqual(expectedBox);
});

test('during a reading only the current phrase is coloured', async ({ page }) => {
  await openNewBook(page);
  await clickControls(page, 'recording-mode-assessment', 'recording-record', 'recording-record');
  await expect(getHighlight(page, 1)).toBeVisible();
  const filledTestIds = await page
    .getByTestId('recording-page')
    .locator('div')
    .evaluateAll((views) =>
      views
        .filter((view) => !getComputedStyle(view).backgroundColor.endsWith(', 0)'))
        .map((view) => view.dataset.testid),
    );
  expect(filledTestIds).toEqual(['recording-highlight-1']);
});

test('the counter follows the current phrase', async ({ page }) => {
  await openNewBook(page);
  await clickControls(page, 'recording-mode-assessment', 'recording-record', 'recording-record');
  await expect(page.getByTestId('recording-count')).toHaveText('2 / 3');
});

test('adjacent punctuation marks keep their full width in a row', async ({ page }) => {
  const body = '「『きょう』……」。';
  await openNewBook(page, { body });
  const phrase = page.getByTestId('recording-phrase-1');
  const textWidth = await phrase.getByText(body).evaluate((view) => {
    const range = document.createRange();
    range.selectNodeContents(view);
    return range.getBoundingClientRect().width;
  });
  expect(textWidth).toBeCloseTo((await phrase.boundingBox()).width, 0);
});

test('the text size is saved for each project', async ({ page }) => {
  await openNewBook(page);
  await clickControls(
    page,
    'recording-display',
    'display-font-size-increase',
    'display-close',
    'recording-back',
  );
  await page.reload();
  await clickControls(page, 'home-row-0');
  expect((await page.getByTestId('recording-phrase-0').boundingBox()).width).toBe(2 * 26);
});
