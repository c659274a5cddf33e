// Renews the README's screenshots from the sample books.
import type { Page } from '@playwright/test';

import { clickControls, withWebApp } from './webApp';

const SETTLE_MS = 1200;

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function tapRecord(page: Page, intervalsMs: readonly number[]): Promise<void> {
  for (const intervalMs of intervalsMs) {
    await page.waitForTimeout(intervalMs);
    await clickControls(page, 'recording-record');
  }
}

void withWebApp(async (openPage) => {
  async function openSamples(locale: string): Promise<Page> {
    const page = await openPage('samples&synthetic-mic', { locale, deviceScaleFactor: 1.5 });
    await page.getByTestId('home-row-2').waitFor();
    return page;
  }

  const japanese = await openSamples('ja-JP');
  await clickControls(japanese, 'home-row-0', 'recording-intro-dismiss');
  await tapRecord(japanese, [0, 1200, 1200, 1200, 1200]);
  await saveScreenshot(japanese, 'recording-vertical');
  await clickControls(japanese, 'recording-stop', 'recording-edit');
  await saveScreenshot(japanese, 'editor');

  const english = await openSamples('en-US');
  await clickControls(english, 'home-row-1', 'recording-intro-dismiss');
  await tapRecord(english, [0, 1200, 2300]);
  await saveScreenshot(english, 'recording-horizontal');
  await clickControls(english, 'recording-stop', 'recording-mode-assessment');
  await tapRecord(english, [0, 1500, 7200, 3000, 2600, 1100, 4400, 3000, 900, 2800, 4100]);
  await saveScreenshot(english, 'results');
});
