import { expect, test } from './support/fixtures';
import { parseCsv } from '../test/support/parseCsv';

function getLayer(app, testId) {
  return app.page.getByTestId(testId);
}

async function saveAndReadTrials(app) {
  await app.stopAndSave();
  return (await app.readRecords()).at(-1).trials;
}

test('1. first launch shows the empty states', async ({ app }) => {
  await app.open();
  await expect(app.getByText('No sessions yet – start a test')).toBeVisible();
  await app.tap('history-link');
  await expect(app.getByText('No saved sessions')).toBeVisible();
});

test('2. a full 3-minute run is saved as completed', async ({ app, page }) => {
  await app.open();
  await app.startTest();
  await app.finishTest(() => 280);
  await expect(app.getByText('Completed')).toBeVisible();

  const [{ session, trials }] = await app.readRecords();
  const isisMs = trials.map((trial) => trial.isiMs);
  expect(session.status).toBe('completed');
  expect(session.actualDurationMs).toBeGreaterThanOrEqual(180_000);
  expect(session.actualDurationMs).toBeLessThanOrEqual(180_280);
  expect(Math.min(...isisMs)).toBeGreaterThanOrEqual(1000);
  expect(Math.max(...isisMs)).toBeLessThanOrEqual(4000);

  await page.reload();
  await expect(app.getByTestId('last-session-card')).toContainText('280 ms median');
});

test('3. a tap before the stimulus is a false start and restarts the ISI', async ({ app }) => {
  await app.open();
  await app.startTest();
  await app.advance(500);
  await app.touchSurface();
  await expect(getLayer(app, 'falseStart')).toHaveText('Too early');
  await expect(getLayer(app, 'falseStart')).toHaveCSS('opacity', '1');
  await app.respond(250);

  const [falseStart, nextTrial] = await saveAndReadTrials(app);
  const excessMs = nextTrial.stimulusAtMs - falseStart.responseAtMs - nextTrial.isiMs;
  expect(falseStart).toMatchObject({ outcome: 'falseStart', rtMs: null });
  expect(excessMs).toBeGreaterThanOrEqual(0);
  expect(excessMs).toBeLessThan(17);
});

test('4. no response for 30 s is a timeout and counts as a lapse', async ({ app }) => {
  await app.open();
  await app.startTest();
  await app.waitForStimulus();
  await app.advance(30_200);
  await app.stopAndSave();
  expect(await app.readRecords()).toMatchObject([
    { trials: [{ outcome: 'timeout' }], summary: { lapses: 1, timeouts: 1 } },
  ]);
});

for (const [protocolId, outcome] of [
  ['pvtb', 'lapse'],
  ['pvt5', 'valid'],
]) {
  test(`5. a response at 400 ms in ${protocolId} is ${outcome}`, async ({ app }) => {
    await app.open();
    await app.startTest({ protocolId });
    await app.respond(400);
    expect(await saveAndReadTrials(app)).toMatchObject([{ rtMs: 400, outcome }]);
  });
}

test('6. with feedback off the RT is recorded but not shown', async ({ app }) => {
  await app.open();
  await app.tap('settings-link');
  await app.press('Show reaction time', 'switch');
  await app.goBack();
  await app.startTest();
  await app.respond(250);
  await expect(getLayer(app, 'stimulus')).toHaveCSS('opacity', '0');
  await expect(getLayer(app, 'feedback')).toHaveCSS('opacity', '0');
  expect(await saveAndReadTrials(app)).toMatchObject([{ rtMs: 250 }]);
});

test('7. backgrounding aborts the session and keeps its trials', async ({ app }) => {
  await app.open();
  await app.startTest();
  await app.respond(250);
  await app.respond(270);
  await app.sendToBackground();
  await expect(app.getByText('The test was interrupted')).toBeVisible();
  await app.tap('done-button');
  await app.tap('history-link');
  await expect(app.getByTestId('history-row')).toContainText('Aborted');
  await app.tap('history-row');
  await app.press('Trials', 'tab');
  await expect(app.getByTestId('trial-row')).toContainText(['250.0', '270.0']);
});

test('8. a single-session export has the header and one row per trial', async ({ app }) => {
  await app.open();
  await app.startTest();
  await app.finishTest();
  const { name, text } = await app.shareFile('export-csv-button');
  const [{ trials }] = await app.readRecords();
  expect(name).toBe('pvt_pvtb_20270111-0824.csv');
  expect(text).toMatch(
    /^\uFEFFsession_id,participant,protocol,started_at,trial_index,isi_ms,rt_ms,outcome\r\n/,
  );
  expect(parseCsv(text).map((row) => Number(row.isi_ms))).toEqual(
    trials.map((trial) => trial.isiMs),
  );
});

test('9. an ISI max below the ISI min shows an error and disables Save', async ({ app }) => {
  await app.open();
  await app.tap('settings-link');
  await app.getByTestId('isiMaxMs-input').fill('900');
  await expect(app.getByText('Longest interval must be at least 1000 ms.')).toBeVisible();
  await expect(app.getByTestId('save-protocol-button')).toBeDisabled();
});

test('10. Delete all empties History and the storage itself', async ({ app, page }) => {
  await app.open();
  for (const rtMs of [250, 260, 270]) {
    await app.startTest();
    await app.respond(rtMs);
    await app.stopAndSave();
    await app.tap('done-button');
  }
  expect(await app.readRecords()).toHaveLength(3);

  await app.tap('settings-link');
  await app.press('Delete all data');
  await app.getByTestId('delete-all-input').fill('DELETE');
  await app.press('Delete');
  await expect(app.getByText('All data deleted')).toBeVisible();
  await app.goBack();
  await app.tap('history-link');
  await expect(app.getByText('No saved sessions')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('11. a test and its export work offline, without a request', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await app.getByTestId('history-link').waitFor();
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));

  await app.startTest();
  await app.finishTest();
  const { text } = await app.shareFile('export-csv-button');
  expect(parseCsv(text).length).toBeGreaterThan(40);
  expect(requestUrls).toEqual([]);
});
