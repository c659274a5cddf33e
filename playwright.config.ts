import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 8090);

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  // Recording flows run in real time; more workers would starve them on two cores.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    permissions: ['microphone'],
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: `sirv dist/web --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
