const { defineConfig } = require('@playwright/test');

const { createLaunchOptions } = require('./scripts/chromium');

const PORT = 4173;
const SCREEN_STATES = 'screenStates/*.spec.js';

/** The screen states run in each of these variants. */
const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'spanish-small': { locale: 'es-ES', viewport: { width: 320, height: 568 } },
};

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    launchOptions: createLaunchOptions(),
  },
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: SCREEN_STATES },
    ...Object.entries(VARIANTS).map(([name, options]) => ({
      name: `e2e-${name}`,
      testDir: 'e2e',
      testMatch: SCREEN_STATES,
      use: { ...options, deviceScaleFactor: 2 },
    })),
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '*.bench.js', timeout: 0 },
  ],
});
