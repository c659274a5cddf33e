import {
  clickControls,
  expect,
  expectDots,
  getHighlight,
  openNewBook,
  readPhrases,
  recordPhrases,
  simulateEvent,
  test,
} from './support/app';

const INTERRUPTIONS = [
  ['a call', 'koeori:interrupt', 'call', 'A call or another app'],
  ['a route change', 'koeori:interrupt', 'routeChange', 'A headset or microphone'],
  ['the background', 'koeori:interrupt', 'background', 'went to the background'],
  ['a lost permission', 'koeori:interrupt', 'permission', 'permission was withdrawn'],
  ['a full disk', 'koeori:free-bytes', 1_000_000, 'ran out of space'],
];

for (const [name, eventName, detail, message] of INTERRUPTIONS) {
  test(`${name} drops only the open phrase, stops, and says why`, async ({ page }) => {
    await openNewBook(page);
    await clickControls(page, 'recording-record');
    await readPhrases(page, [0]);
    await simulateEvent(page, eventName, detail);
    await expect(page.getByTestId('dialog')).toContainText(message);
    await expect(page.getByTestId('recording-live')).toBeHidden();
    await expectDots(page, [0]);
  });
}

test('a resize during recording loses nothing', async ({ page }) => {
  await openNewBook(page);
  await clickControls(page, 'recording-record');
  for (const [phraseIndex, [width, height]] of [
    [320, 700],
    [844, 390],
    [1366, 1024],
  ].entries()) {
    await page.setViewportSize({ width, height });
    await readPhrases(page, [phraseIndex]);
  }
  await expectDots(page, [0, 1, 2]);
});

test('every phrase with a dot survives a restart in mid-recording', async ({ page }) => {
  await openNewBook(page);
  await clickControls(page, 'recording-record');
  await readPhrases(page, [0, 1]);
  await expectDots(page, [0, 1]);
  await page.reload();
  await clickControls(page, 'home-row-0', 'recording-record');
  await expect(getHighlight(page, 2)).toBeVisible();
});

test('extra presses after the last phrase overwrite nothing', async ({ page }) => {
  await openNewBook(page);
  await recordPhrases(page);
  for (const key of ['Space', 'Space', 'Enter']) await page.keyboard.press(key, { delay: 200 });
  await expect(page.getByTestId('dialog')).toContainText('Record the whole book again?');
  await expect(page.getByTestId('recording-live')).toBeHidden();
});

test('a moved cut is there when the waveform is opened again', async ({ page }) => {
  const openCut = () =>
    clickControls(
      page,
      'recording-phrase-0',
      'recording-options',
      'phrase-waveform',
      'waveform-target-after',
    );
  await openNewBook(page);
  await recordPhrases(page);
  await openCut();
  await clickControls(page, 'waveform-cut-increase', 'waveform-cut-increase');
  const expectedCut = await page.getByTestId('waveform-cut-value').textContent();
  await clickControls(page, 'waveform-save');
  await openCut();
  await expect(page.getByTestId('waveform-cut-value')).toHaveText(expectedCut);
});

test('Create on low storage says how much is needed', async ({ page }) => {
  await openNewBook(page);
  await recordPhrases(page);
  await simulateEvent(page, 'koeori:free-bytes', 1000);
  await clickControls(page, 'recording-create');
  await expect(page.getByTestId('dialog')).toContainText('About 11 MB more is needed');
});
