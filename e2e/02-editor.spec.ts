import { unzipSync } from 'fflate';

import {
  addMedia,
  clickControls,
  downloadFile,
  expect,
  expectDots,
  openNewBook,
  recordPhrases,
  saveAndOpenBook,
  startBook,
  test,
  TWO_PHRASES,
} from './support/app';

async function selectBodyRange(page, start, end) {
  await page.getByTestId('editor-body').press('Control+Home');
  for (let offset = 0; offset < end; offset++)
    await page.keyboard.press(offset < start ? 'ArrowRight' : 'Shift+ArrowRight');
}

/** A 48-megapixel landscape JPEG whose Exif block says "rotate 90°" and holds a marker. */
async function createRotatedPhoto(page, marker) {
  const jpeg = Buffer.from(
    await page.evaluate(
      () =>
        Object.assign(document.createElement('canvas'), { width: 8000, height: 6000 })
          .toDataURL('image/jpeg')
          .split(',')[1],
    ),
    'base64',
  );
  const orientationTag = '4d4d002a00000008000101120003000000010006000000000000';
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(orientationTag, 'hex'),
    Buffer.from(marker),
  ]);
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

test('a full-width space goes in at the cursor, and typing carries on after it', async ({
  page,
}) => {
  await startBook(page, { body: 'あい' });
  await selectBodyRange(page, 1, 1);
  await clickControls(page, 'editor-space');
  await expect(page.getByTestId('editor-body')).toBeFocused();
  await page.keyboard.insertText('ん');
  await expect(page.getByTestId('editor-body')).toHaveValue('あ　んい');
});

test('ruby goes on the selection and on every same word', async ({ page }) => {
  await startBook(page, { body: 'あの山とこの山' });
  await selectBodyRange(page, 2, 3);
  await clickControls(page, 'editor-ruby');
  await expect(page.getByTestId('ruby-reading')).toBeFocused();
  await page.keyboard.insertText('やま');
  await clickControls(page, 'ruby-all', 'ruby-apply');
  await expect(page.getByTestId('editor-body')).toHaveValue('あの{山|やま}とこの{山|やま}');
});

test('an IME composition survives autosave and the text analysis', async ({ page, context }) => {
  await startBook(page, { body: '' });
  const devTools = await context.newCDPSession(page);
  for (const text of ['きょ', 'きょう']) {
    await devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await page.waitForTimeout(700);
  }
  await devTools.send('Input.insertText', { text: '今日' });
  await expect(page.getByTestId('editor-body')).toHaveValue('今日');
});

test('Tidy converts Aozora notation in one tap, and can be undone', async ({ page }) => {
  const body = '小川《おがわ》へ［＃「へ」に傍点］';
  await startBook(page, { body });
  await clickControls(page, 'editor-tidy');
  await expect(page.getByTestId('editor-body')).toHaveValue('{小川|おがわ}へ');
  await clickControls(page, 'editor-tidy-undo');
  await expect(page.getByTestId('editor-body')).toHaveValue(body);
});

test('phrases split and joined in the preview are the phrases to record', async ({ page }) => {
  await startBook(page, { body: 'あ、いう。' });
  await clickControls(
    page,
    'editor-preview',
    'preview-join-1',
    'preview-split-1',
    'preview-token-2',
    'preview-close',
  );
  await saveAndOpenBook(page);
  await expect(page.getByTestId(/^recording-phrase-/)).toHaveText(['日記', 'あ、い', 'う。']);
});

test('typing is offered again after the app is killed', async ({ page }) => {
  await startBook(page);
  await page.waitForTimeout(1500);
  await page.reload();
  await clickControls(page, 'home-draft-open-0');
  await expect(page.getByTestId('editor-body')).toHaveValue(TWO_PHRASES);
});

test('a large rotated photo becomes upright, small and free of metadata', async ({ page }) => {
  await startBook(page);
  await addMedia(page, [await createRotatedPhoto(page, 'SECRET-LOCATION')]);
  const thumbnail = page.getByTestId('editor-media-0').locator('img');
  await expect
    .poll(() => thumbnail.evaluate((image) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([1200, 1600]);

  await saveAndOpenBook(page);
  await clickControls(page, 'recording-more');
  const [photo] = Object.values(
    unzipSync((await downloadFile(page, 'more-export')).bytes, {
      filter: ({ name }) => name.endsWith('.jpg'),
    }),
  );
  expect(Buffer.from(photo).includes('SECRET-LOCATION')).toBe(false);
});

test('a new first sentence keeps every clip, and Record reads only that sentence', async ({
  page,
}) => {
  await openNewBook(page);
  await recordPhrases(page);
  await clickControls(page, 'recording-edit');
  await page.getByTestId('editor-body').fill(`朝だ。${TWO_PHRASES}`);
  await clickControls(page, 'editor-back');
  await expectDots(page, [0, 2, 3]);
  await recordPhrases(page, [1]);
  await expectDots(page, [0, 1, 2, 3]);
});

test('a dragged book keeps its new position after a restart', async ({ page }) => {
  await page.goto('/?samples');
  await expect(page.getByTestId('home-row-2')).toBeVisible();
  await clickControls(page, 'home-edit');
  await page.getByTestId('home-drag-0').hover();
  const target = await page.getByTestId('home-drag-2').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByTestId('home-row-2')).toContainText('月夜のささぶね');
  await page.waitForTimeout(500);
  await page.reload();
  await expect(page.getByTestId('home-row-2')).toContainText('月夜のささぶね');
});
