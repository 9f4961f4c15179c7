import { fireEvent, screen } from '@testing-library/react-native';

import { parseCsv } from '../support/parseCsv';
import { pressBack } from '../support/pressBack';
import { readStoredRecords } from '../support/records';
import { renderApp } from '../support/renderApp';

let app;

async function takeShortTest(...rtsMs) {
  await app.startTest();
  for (const rtMs of rtsMs) await app.respondAfter(rtMs);
  await app.interrupt();
}

function readStoredNote() {
  return readStoredRecords(app.storage)[0].session.note;
}

beforeEach(async () => {
  app = await renderApp();
});

test('shows a second session its own results', async () => {
  await takeShortTest(250, 270);
  await app.pressTestId('done-button');
  await takeShortTest(320);
  expect(screen.getByText('320 ms median')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trials: 1')).toBeOnTheScreen();
});

test('shows a dash for the RT statistics of a session without an RT', async () => {
  await takeShortTest(60);
  expect(screen.getByLabelText('Mean: —')).toBeOnTheScreen();
});

test('shows a timing notice when more than 5% of trials lack the OS timestamp', async () => {
  await app.startTest();
  await app.advanceTo((await app.advanceToOnset()) + 250);
  app.sendHandlerEvent();
  await app.interrupt();
  expect(screen.getByText('Some timing was less precise')).toBeOnTheScreen();
});

describe('after a saved session', () => {
  beforeEach(() => takeShortTest(250, 270));

  test('goes Home on Back', async () => {
    await pressBack(app);
    expect(screen.getByTestId('last-session-card')).toBeOnTheScreen();
  });

  test('explains a metric on a tap', async () => {
    await app.press('Mean: 260 ms');
    expect(screen.getByText(/The average reaction time/)).toBeOnTheScreen();
  });

  test('opens the trial table with View trials', async () => {
    await app.press('View trials');
    expect(screen.getAllByTestId('trial-row')).toHaveLength(2);
  });

  test.each([
    ['Save note', () => app.pressTestId('save-note-button')],
    ['Done', () => app.pressTestId('done-button')],
    ['Back', () => pressBack(app)],
    ['Export CSV', () => app.pressTestId('export-csv-button')],
    ['View trials', () => app.press('View trials')],
    ['leaving the app', () => app.interrupt()],
  ])('stores a typed note on %s', async (_name, triggerSave) => {
    await app.typeText('note-input', 'Slept 5 h');
    await triggerSave();
    expect(readStoredNote()).toBe('Slept 5 h');
  });

  test('keeps a note that Session detail changed', async () => {
    await app.typeText('note-input', 'First');
    await app.press('View trials');
    await app.press('Summary', 'tab');
    await app.typeText('note-input', 'Second');
    await app.press('Back');
    await app.pressTestId('done-button');
    expect(readStoredNote()).toBe('Second');
  });

  test('asks before Done drops a note that could not be saved', async () => {
    await app.typeText('note-input', 'Slept 5 h');
    app.storage.failWrites();
    await app.pressTestId('done-button');
    await app.press('Keep editing');
    expect(screen.getByText(/Could not save the note/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Slept 5 h')).toBeOnTheScreen();
  });

  test('counts the characters of a note at the limit', async () => {
    await app.typeText('note-input', '😴'.repeat(2000));
    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
  });

  test('refuses a note over the limit without cutting it', async () => {
    await app.typeText('note-input', 'x'.repeat(2001));
    expect(screen.getByText(/Remove 1 character /)).toBeOnTheScreen();
    expect(screen.getByTestId('save-note-button')).toBeDisabled();
    expect(screen.getByTestId('note-input').props.value).toHaveLength(2001);
  });

  test('goes Home when the session is deleted from its trial table', async () => {
    await app.press('View trials');
    await app.press('Delete session');
    await app.press('Delete');
    expect(screen.getByText('No sessions yet – start a test')).toBeOnTheScreen();
  });

  test.each([
    ['the write fails', { remainingAppendCount: 0 }, /Could not export/],
    ['sharing is unavailable', { isAvailable: false }, /Sharing is not available/],
    ['the share sheet closes', {}, /Share sheet closed/],
  ])('shows a message and changes nothing when %s', async (_name, fileOptions, expectedMessage) => {
    const storedValues = new Map(app.storage.values);
    Object.assign(app.files, fileOptions);
    await app.pressTestId('export-csv-button');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.storage.values).toEqual(storedValues);
  });

  test('opens one share sheet for a double tap on Export CSV', async () => {
    const button = screen.getByTestId('export-csv-button');
    fireEvent.press(button);
    await app.pressElement(button);
    expect(app.files.sharedFiles).toHaveLength(1);
  });
});

describe('when storage fills up after the first trial', () => {
  beforeEach(async () => {
    await app.startTest();
    await app.respondAfter(250);
    await app.advanceBy(900);
    app.storage.failWrites();
    await app.respondAfter(260);
    await app.respondAfter(270);
    await app.interrupt();
  });

  test('keeps offering Retry while there is no room', async () => {
    await app.press('Retry');
    expect(screen.getByText('Could not save session')).toBeOnTheScreen();
  });

  test('stores every trial on Retry once there is room', async () => {
    app.storage.allowWrites();
    await app.press('Retry');
    expect(screen.queryByText('Could not save session')).toBeNull();
    expect(readStoredRecords(app.storage)[0].trials.map((trial) => trial.rtMs)).toEqual([
      250, 260, 270,
    ]);
  });

  test('stores a note typed in the meantime on Retry', async () => {
    await app.typeText('note-input', 'Slept 5 h');
    await app.pressTestId('save-note-button');
    app.storage.allowWrites();
    await app.press('Retry');
    expect(readStoredNote()).toBe('Slept 5 h');
  });

  test('exports every trial from memory', async () => {
    await app.pressTestId('export-csv-button');
    expect(parseCsv(app.files.sharedFiles[0].content)).toHaveLength(3);
  });

  test('keeps the trials already written, as Aborted, after the message is dismissed', async () => {
    await app.press('Dismiss');
    await app.press('Leave without saving');
    await app.pressTestId('history-link');
    expect(screen.getByLabelText(/Aborted · Median: 250 ms/)).toBeOnTheScreen();
  });
});
