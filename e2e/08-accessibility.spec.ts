import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/app';
import { tourApp } from './support/tour';

/** Phrases are left out: a target inside running text is as large as that text. */
function listSmallTargets(page) {
  return page.locator('button, input, [role="radio"], [role="switch"]').evaluateAll((controls) =>
    controls
      .filter(
        (control) =>
          control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map((control) => control.dataset.testid)
      .filter((testId) => !/^recording-(phrase|continuation)-/.test(testId)),
  );
}

for (const colorScheme of ['light', 'dark']) {
  for (const width of [320, 1024]) {
    test.describe(`${colorScheme} at ${width} wide`, () => {
      test.use({
        colorScheme,
        viewport: { width, height: 720 },
        locale: colorScheme === 'light' ? 'ja-JP' : 'en-US',
        contextOptions: { reducedMotion: 'reduce' },
      });

      test('no screen, sheet or dialog has an axe violation or a small target', async ({
        page,
      }) => {
        await tourApp(page, async (name) => {
          const { violations } = await new AxeBuilder({ page }).analyze();
          const summaries = violations.map(
            ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`,
          );
          expect.soft([...summaries, ...(await listSmallTargets(page))], name).toEqual([]);
        });
      });
    });
  }
}
