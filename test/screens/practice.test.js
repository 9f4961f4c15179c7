import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../support/records';
import { renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp();
  await app.startTest({ buttonId: 'practice-button' });
  await app.respondAfter(250);
});

/** The next stimulus times out after the 30 s have passed, which ends the practice. */
async function completePractice() {
  await app.advanceTo((await app.advanceToOnset()) + 30_200);
  await app.settle();
}

test('ends after 30 s', async () => {
  const endMs = app.display.nowMs + 30_000;
  while (screen.queryByTestId('response-surface') && app.display.nowMs < endMs) {
    app.sendOsEvent(app.display.nowMs);
    await app.advanceBy(500);
  }
  expect(app.display.nowMs).toBeGreaterThan(endMs - 5000);
  expect(screen.getByText('Practice complete')).toBeOnTheScreen();
});

test('shows a short result', async () => {
  await completePractice();
  expect(screen.getByLabelText('Median: 250 ms')).toBeOnTheScreen();
});

test.each([
  ['completed', completePractice],
  ['stopped', () => app.holdStop()],
  ['interrupted', () => app.interrupt()],
])('writes nothing when it is %s', async (_name, endPractice) => {
  await endPractice();
  expect(screen.getByText('Start the test')).toBeOnTheScreen();
  expect(app.storage.operations.filter(([methodName]) => methodName === 'setItem')).toEqual([]);
});

test('starts a full-length test from its result', async () => {
  await app.holdStop();
  await app.press('Start the test');
  await app.advanceBy(3000);
  expect(readStoredRecords(app.storage)).toMatchObject([
    { session: { plannedDurationSec: 180 }, trials: [] },
  ]);
});
