import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { parseCsv } from '../support/parseCsv';
import { pressBack } from '../support/pressBack';
import { buildRecord, createStorageWith, readStoredRecords } from '../support/records';
import { renderApp } from '../support/renderApp';

const RECORDS = [
  buildRecord({ hour: -72, participant: null }),
  buildRecord({
    hour: -71,
    participant: 'P012',
    config: { ...DEFAULT_CONFIGS.pvt5, lapseMs: 450 },
  }),
  buildRecord({ hour: -70, participant: 'P007', status: 'aborted' }),
];

let app;

function listRowLabels() {
  return screen.getAllByTestId('history-row').map((row) => row.props.accessibilityLabel);
}

function listStoredParticipants() {
  return readStoredRecords(app.storage).map(({ session }) => session.participant);
}

async function pickFilter(label, title) {
  await app.press(new RegExp(`^${label}: `));
  const { children, onValueChange } = screen.UNSAFE_getByType(Picker).props;
  const index = children.findIndex((item) => item.props.label === title);
  await act(async () => onValueChange(String(index), index));
  await app.press('Done');
}

beforeEach(async () => {
  app = await renderApp({ storage: await createStorageWith(RECORDS) });
  await app.pressTestId('history-link');
});

test('lists the sessions newest first', () => {
  expect(listRowLabels()).toEqual([
    'Fri 8 Jan 09:42 · 3 min · P007 · Aborted · Median: 300 ms · 1 lapse',
    'Fri 8 Jan 08:42 · 5 min Custom · P012 · Completed · Median: 300 ms · 0 lapses',
    'Fri 8 Jan 07:42 · 3 min · Completed · Median: 300 ms · 1 lapse',
  ]);
});

test.each([
  ['Protocol', '5 min', '08:42'],
  ['Participant', 'P007', '09:42'],
  ['Participant', 'No label', '07:42'],
])('filters by %s %s', async (label, title, expectedTime) => {
  await pickFilter(label, title);
  expect(listRowLabels()).toEqual([expect.stringContaining(expectedTime)]);
});

describe('with everything selected', () => {
  beforeEach(async () => {
    await app.press('Select');
    await app.press('Select all');
  });

  test('deletes no row that a later filter hides', async () => {
    await pickFilter('Participant', 'P012');
    await app.press('Delete');
    await app.press('Delete');
    expect(listStoredParticipants()).toEqual([null, 'P007']);
  });

  test('does not select a hidden row again when the filter is removed', async () => {
    await pickFilter('Protocol', '3 min');
    await pickFilter('Protocol', 'All protocols');
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('deletes nothing on Cancel', async () => {
    await app.press('Delete');
    await app.press('Cancel');
    expect(listStoredParticipants()).toHaveLength(3);
  });

  test('leaves the selection, not the screen, on Back', async () => {
    await pressBack(app);
    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });

  test('exports only the selected sessions', async () => {
    await app.press(/P012/, 'checkbox');
    await app.press('Export CSV');
    await app.pressTestId('share-sessions-button');
    expect(parseCsv(app.files.sharedFiles[0].content).map((row) => row.participant)).toEqual([
      '',
      'P007',
    ]);
  });

  test('writes the timing file on request', async () => {
    await app.press('Export CSV');
    await app.press('Add timing file');
    await app.pressTestId('share-timing-button');
    expect(parseCsv(app.files.sharedFiles[0].content)).toHaveLength(9);
  });

  test('opens one share sheet, without an error, for a double tap on Share', async () => {
    await app.press('Export CSV');
    app.files.closeShareSheet = () => new Promise(() => {});
    fireEvent.press(screen.getByTestId('share-trials-button'));
    await app.pressTestId('share-trials-button');
    expect(app.files.sharedFiles).toHaveLength(1);
    expect(screen.queryByText(/Could not/)).toBeNull();
  });

  test('reports a share sheet that fails to open', async () => {
    await app.press('Export CSV');
    app.files.closeShareSheet = () => Promise.reject(new Error('No activity found'));
    await app.pressTestId('share-trials-button');
    expect(screen.getByText(/Could not open the share sheet/)).toBeOnTheScreen();
  });

  test('says how many sessions an export could not read', async () => {
    app.storage.values.set('wakemark:session:session--72', '{');
    await app.press('Export CSV');
    expect(screen.getByText('Left out: 1 session that could not be read.')).toBeOnTheScreen();
  });
});

describe('correcting a participant', () => {
  beforeEach(async () => {
    await app.pressTestId('history-row');
    await app.press('Setup', 'tab');
    await app.press(/Change participant/);
    await app.typeText('session-participant-input', 'P017');
  });

  test('shows the new label in History', async () => {
    await app.press('Save');
    await app.press('Back');
    expect(listRowLabels()[0]).toContain('P017');
  });

  test('reports a failed write', async () => {
    app.storage.failNextWrite();
    await app.press('Save');
    expect(screen.getByText(/Could not change the participant/)).toBeOnTheScreen();
  });
});
