import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { parseCsv } from '../test/support/parseCsv';

/** Opens the stored data of `context` on a device with other settings, and exports all of it. */
async function exportOnDevice(browser, context, deviceOptions) {
  const storageState = await context.storageState();
  const deviceContext = await browser.newContext({ storageState, ...deviceOptions });
  const app = new AppDriver(await deviceContext.newPage(), deviceOptions.locale);
  await app.open();
  await app.tap('settings-link');
  await app.tap('export-all-button');
  const trialsFile = await app.shareFile('share-trials-button');
  const sessionsFile = await app.shareFile('share-sessions-button');
  await deviceContext.close();
  return [trialsFile.text, sessionsFile.text];
}

test.describe('a session recorded in Madrid', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.getByTestId('participant-input').fill('Müller 李');
    await app.startTest();
    for (const rtMs of [251, 298, 412]) await app.respond(rtMs);
    await app.stopAndSave();
  });

  test('exports the same bytes in English, Spanish and German locales', async ({
    browser,
    context,
  }) => {
    const expected = await exportOnDevice(browser, context, { locale: 'en-US' });
    expect(expected[1]).toContain(',320.3333,');
    expect(await exportOnDevice(browser, context, { locale: 'es-ES' })).toEqual(expected);
    expect(await exportOnDevice(browser, context, { locale: 'de-DE' })).toEqual(expected);
  });

  test('keeps its UTC offset after the device moves to Tokyo', async ({ browser, context }) => {
    const [, sessionsText] = await exportOnDevice(browser, context, { timezoneId: 'Asia/Tokyo' });
    expect(parseCsv(sessionsText)[0].started_at).toMatch(/^2027-01-11T08:24:.*\+01:00$/);
  });
});

test('Cancel ends a running export with a message', async ({ app }) => {
  await app.open('?sessionCount=1000');
  await app.tap('settings-link');
  await app.pauseClock();
  await app.tap('export-all-button');
  await expect(app.getByText('Writing 50 of 1,000 sessions')).toBeVisible();
  await app.press('Cancel');
  await app.resumeClock();
  await expect(app.getByText('Export cancelled. Nothing was changed.')).toBeVisible();
});
