import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  chromium,
  type BrowserContextOptions,
  type FileChooser,
  type Page,
} from '@playwright/test';
import sirv from 'sirv';

import { getChromiumLaunchOptions } from './chromium';

/** Opens the app with empty storage. `query` holds the dev entry's switches. */
export type OpenPage = (query: string, options?: BrowserContextOptions) => Promise<Page>;

/** Serves dist/web on a loopback port while `drivePages` runs. */
export async function withWebApp(drivePages: (openPage: OpenPage) => Promise<void>): Promise<void> {
  const server = createServer(sirv('dist/web')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await drivePages(async (query, options) => {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
      // tsx wraps named functions in this helper, also those that are sent to the page.
      await page.addInitScript('globalThis.__name = (target) => target');
      await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/?${query}`);
      return page;
    });
  } finally {
    await browser.close();
    server.close();
  }
}

export async function clickControls(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

export async function chooseFile(
  page: Page,
  testId: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickControls(page, testId),
  ]);
  await chooser.setFiles(file);
}
