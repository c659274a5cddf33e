// Renders every icon from assets/icon.svg. Run it after editing that file.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');

const ROUNDED_TILE = '#background { rx: 224px }';
/** An Android launcher may crop to a circle of 66/108 of the width, so the mark is shrunk into it. */
const ADAPTIVE_MARK = '#background { display: none } #mark { scale: 0.62 }';

const ICONS = [
  { fileName: 'icon.png', size: 1024, css: '' },
  { fileName: 'adaptive-foreground.png', size: 1024, css: ADAPTIVE_MARK },
  { fileName: 'adaptive-background.png', size: 432, css: '#mark { display: none }' },
  { fileName: 'splash.png', size: 512, css: ROUNDED_TILE },
  { fileName: 'favicon.png', size: 96, css: `${ROUNDED_TILE} #mark { scale: 1.15 }` },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const baseCss = 'body { margin: 0 } svg { display: block } #mark { transform-origin: center }';
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { fileName, size, css } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<style>${baseCss} ${css}</style>${svg}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
      console.log(`Wrote assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
