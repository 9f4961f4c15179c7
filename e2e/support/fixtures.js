import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

/** Adds the `app` driver, and fails a test in which the page throws. */
export const test = baseTest.extend({
  app: async ({ page, locale }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provideFixture(new AppDriver(page, locale));
    expect(pageErrors).toEqual([]);
  },
});
