import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { test as appTest, expect } from './fixtures';

export { expect };

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
/** Longer than the slide of a sheet or snackbar. */
const SETTLE_MS = 400;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

/** Returns the controls that are too small for a thumb or reach outside the screen. */
function findMisplacedControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          const isTooSmall = Math.round(Math.min(width, height)) < minSize;
          return width > 0 && (isTooSmall || left < 0 || right > window.innerWidth);
        })
        .map((control) => control.outerHTML.slice(0, 200)),
    MIN_TARGET_SIZE,
  );
}

/**
 * Adds `checkState(name, locator)`: waits for `locator`, checks the screen's accessibility, and
 * saves a screenshot when SCREENSHOT_DIRECTORY is set.
 */
export const test = appTest.extend({
  checkState: async ({ app, page }, provideFixture, testInfo) => {
    const variant = testInfo.project.name.replace('e2e-', '');
    await provideFixture(async (name, locator) => {
      await expect(locator.first()).toBeVisible();
      await page.waitForTimeout(SETTLE_MS);
      if (process.env.SCREENSHOT_DIRECTORY) {
        await page.screenshot({
          path: path.join(process.env.SCREENSHOT_DIRECTORY, variant, `${name}.png`),
        });
      }
      expect.soft(await findMisplacedControls(page), name).toEqual([]);
      // axe needs timers, so the Test screen is analysed once, with the clock running.
      if (!app.isClockPaused) expect.soft(await findSeriousViolations(page), name).toEqual([]);
    });
  },
});
