import { screen } from '@testing-library/react-native';

import {
  buildRecord,
  createStorageWith,
  getRunningSession,
  openStore,
  readStoredRecords,
} from '../support/records';
import { renderApp } from '../support/renderApp';

async function renderWithMedians(mediansMs) {
  const records = mediansMs.map((rtMs, hour) =>
    buildRecord({ hour, responses: Array(10).fill(rtMs) }),
  );
  return renderApp({ storage: await createStorageWith(records) });
}

test('reads no session record but the last at launch', async () => {
  const { storage } = await renderWithMedians([290, 300, 340, 288]);
  const sessionKeys = storage.operations
    .map(([, key]) => key)
    .filter((key) => key.includes(':session:'));
  expect(sessionKeys).toEqual(['wakemark:session:session-3']);
});

test('compares the last session with the usual', async () => {
  await renderWithMedians([290, 300, 340, 288]);
  expect(screen.getByText('12 ms faster than your usual')).toBeOnTheScreen();
});

test('updates the comparison when an earlier session is deleted', async () => {
  const app = await renderWithMedians([290, 300, 340, 288]);
  await app.pressTestId('history-link');
  await app.press(/Median: 300 ms/);
  await app.press('Delete session');
  await app.press('Delete');
  await app.press('Back');
  expect(screen.getByText('1 more session to find your usual')).toBeOnTheScreen();
});

test('files a session under the normalized label', async () => {
  const app = await renderApp();
  await app.typeText('participant-input', ' Mu\u0308ller 李 😴 ');
  await app.startTest();
  expect(readStoredRecords(app.storage)[0].session.participant).toBe('Müller 李 😴');
});

test('remembers the label after a restart', async () => {
  const app = await renderApp();
  await app.typeText('participant-input', 'P007');
  await app.pressTestId('protocol-card-pvtb');
  screen.unmount();
  await renderApp({ storage: app.storage });
  expect(screen.getByDisplayValue('P007')).toBeOnTheScreen();
});

test('offers P007 for p007', async () => {
  const app = await renderWithMedians([300]);
  await app.typeText('participant-input', 'p007');
  await app.press('Use P007');
  expect(screen.getByDisplayValue('P007')).toBeOnTheScreen();
});

test('stays on Home, naming the cause, for the label =1+1', async () => {
  const app = await renderApp();
  await app.typeText('participant-input', '=1+1');
  await app.pressTestId('protocol-card-pvtb');
  expect(screen.getByText(/Spreadsheets read that as a formula/)).toBeOnTheScreen();
});

describe('after the app closed during a test', () => {
  let app;

  beforeEach(async () => {
    const storage = await createStorageWith([]);
    await (await openStore(storage)).saveSession(getRunningSession(buildRecord()));
    app = await renderApp({ storage });
  });

  test('says that the test was cut short', () => {
    expect(screen.getByText('1 test was cut short')).toBeOnTheScreen();
  });

  test('drops that notice when all data is deleted', async () => {
    await app.pressTestId('settings-link');
    await app.press('Delete all data');
    await app.typeText('delete-all-input', 'DELETE');
    await app.press('Delete');
    await app.press('Back');
    expect(screen.queryByText('1 test was cut short')).toBeNull();
  });
});
