import {
  chooseFile,
  clickControls,
  downloadFile,
  expect,
  getHighlight,
  openNewBook,
  test,
} from './support/app';

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openNewBook(page);
  await clickControls(page, 'recording-mode-assessment');
});

async function timeReading(page, intervalMs) {
  for (let count = 0; count < 4; count++) await page.keyboard.press('Space', { delay: intervalMs });
  await expect(page.getByTestId('results')).toBeVisible();
}

test('a held key counts once', async ({ page }) => {
  for (let count = 0; count < 5; count++) await page.keyboard.down('Space');
  await page.keyboard.up('Space');
  await expect(getHighlight(page, 0)).toBeVisible();
});

test('a press counts when it lands, and not again on release', async ({ page }) => {
  await page.getByTestId('recording-record').hover();
  await page.mouse.down();
  await expect(getHighlight(page, 0)).toBeVisible();
  await page.waitForTimeout(800);
  await page.mouse.up();
  await expect(getHighlight(page, 0)).toBeVisible();
});

test('a touch counts once', async ({ page }) => {
  await page.getByTestId('recording-record').tap();
  await page.getByTestId('recording-record').tap();
  await expect(getHighlight(page, 1)).toBeVisible();
});

test('one tap too many at the end does nothing', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  const { x, y, width, height } = await page.getByTestId('recording-record').boundingBox();
  for (let count = 0; count < 5; count++) await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(1000);
  await expect(page.getByTestId(/^results-row-/)).toHaveCount(3);
  expect(downloads).toEqual([]);
});

test('a reading is compared with a CSV exported before', async ({ page }) => {
  await timeReading(page, 1200);
  const earlier = await downloadFile(page, 'results-export');
  await clickControls(page, 'results-discard');
  await timeReading(page, 100);
  await chooseFile(page, 'results-compare', earlier.path);
  await expect(page.getByTestId('results-change')).toContainText('ms shorter');
  await expect(page.getByTestId('results-row-1')).toContainText('ms shorter');
});
