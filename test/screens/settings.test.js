import { screen } from '@testing-library/react-native';

import { buildRecord, createStorageWith, openStore, readStoredRecords } from '../support/records';
import { renderApp } from '../support/renderApp';

const RECORD = buildRecord();

let app;

async function readConfigs() {
  return (await openStore(app.storage)).getConfigs();
}

async function saveLapseMs(text) {
  await app.typeText('lapseMs-input', text);
  await app.press('Save');
}

beforeEach(async () => {
  app = await renderApp({ storage: await createStorageWith([RECORD]) });
  await app.pressTestId('settings-link');
});

test('stores a value typed with spaces as a number', async () => {
  await saveLapseMs(' 400 ');
  expect((await readConfigs()).pvtb.lapseMs).toBe(400);
});

test.each([
  ['355.5', /use whole milliseconds/],
  ['1,000', /leave out the thousands separator/],
  ['1e3', /use only the digits/],
  ['', /needs a number from 200 to 1000/],
])('names the cause and disables Save for "%s"', async (text, expectedMessage) => {
  await app.typeText('lapseMs-input', text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByTestId('save-protocol-button')).toBeDisabled();
});

test('leaves a stored session unchanged when its protocol is edited', async () => {
  await saveLapseMs('200');
  expect(readStoredRecords(app.storage)).toMatchObject([RECORD]);
});

test('keeps an edit while another protocol shows', async () => {
  await app.typeText('lapseMs-input', '400');
  await app.press('5 min', 'tab');
  await app.press('3 min, unsaved changes', 'tab');
  expect(screen.getByTestId('lapseMs-input')).toHaveDisplayValue('400');
});

test('asks before leaving with an edit in a protocol that is not showing', async () => {
  await app.typeText('lapseMs-input', '400');
  await app.press('5 min', 'tab');
  await app.press('Back');
  expect(screen.getByText('Your changes to 3 min are not saved.')).toBeOnTheScreen();
});

test('drops the edit after Discard changes', async () => {
  await app.typeText('lapseMs-input', '400');
  await app.press('Back');
  await app.press('Discard changes');
  await app.pressTestId('settings-link');
  expect(screen.getByTestId('lapseMs-input')).toHaveDisplayValue('355');
});

test('sets feedback in all three protocols with the toggle', async () => {
  await app.press('Show reaction time', 'switch');
  expect(Object.values(await readConfigs()).map((config) => config.feedback)).toEqual([
    false,
    false,
    false,
  ]);
});

test('keeps an edit when the feedback toggle changes', async () => {
  await app.typeText('lapseMs-input', '400');
  await app.press('Show reaction time', 'switch');
  await app.press('Save');
  expect((await readConfigs()).pvtb).toMatchObject({ lapseMs: 400, feedback: false });
});

test('resets to the default timing and the feedback default', async () => {
  await app.press('Show reaction time', 'switch');
  await app.press('Feedback', 'switch');
  await saveLapseMs('400');
  await app.press('Reset to defaults');
  await app.press('Save');
  expect((await readConfigs()).pvtb).toMatchObject({ lapseMs: 355, feedback: false });
});

test.each([
  ['a protocol', () => saveLapseMs('400')],
  ['the feedback toggle', () => app.press('Show reaction time', 'switch')],
  ['the appearance', () => app.press('Dark', 'radio')],
])('reports a failed write of %s', async (_name, changeSetting) => {
  app.storage.failWrites();
  await changeSetting();
  expect(screen.getByText('Could not save this setting. Try again.')).toBeOnTheScreen();
});

test('switches to Spanish', async () => {
  await app.press('Español', 'radio');
  expect(screen.getByText('Ajustes')).toBeOnTheScreen();
});

test('applies the dark appearance to the system UI', async () => {
  await app.press('Dark', 'radio');
  expect(app.systemUi.applyTheme).toHaveBeenLastCalledWith({
    appearance: 'dark',
    backgroundColor: '#0E1117',
  });
});

describe('Delete all data', () => {
  async function deleteAllData() {
    await app.press('Delete all data');
    await app.typeText('delete-all-input', 'DELETE ');
    await app.press('Delete');
  }

  test.each(['', 'delete', 'DELET'])('stays disabled for "%s"', async (text) => {
    await app.press('Delete all data');
    await app.typeText('delete-all-input', text);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('removes the export files', async () => {
    await app.pressTestId('export-all-button');
    await app.press('Close');
    expect(app.files.directories.size).toBe(1);
    await deleteAllData();
    expect(app.files.directories.size).toBe(0);
  });

  test('returns the form to the defaults', async () => {
    await saveLapseMs('400');
    await deleteAllData();
    expect(screen.getByTestId('lapseMs-input')).toHaveDisplayValue('355');
  });

  test('reports a failure', async () => {
    app.storage.failWrites();
    await deleteAllData();
    expect(screen.getByText(/Could not delete everything/)).toBeOnTheScreen();
  });
});
