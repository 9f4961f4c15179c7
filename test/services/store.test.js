import uuid from 'react-native-uuid';

import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { createStore } from '../../src/services/store/createStore';
import { encodeIndex } from '../../src/services/store/indexCodec';
import { createFakeStorage } from '../fakes/fakeStorage';
import {
  buildRecord,
  buildRow,
  createStorageWith,
  getRunningSession,
  openStore,
  readStoredRecords,
} from '../support/records';

const RECORDS = [0, 1, 2].map((hour) => buildRecord({ hour }));
const INDEX_KEY = 'wakemark:index';

function listIds(store) {
  return store.listSessions().rows.map((row) => row.id);
}

async function openSavedStore(records = RECORDS) {
  const storage = await createStorageWith(records);
  return { storage, store: await openStore(storage) };
}

describe('a running session', () => {
  const record = buildRecord({ responses: Array(30).fill(250) });

  async function startSession() {
    const { storage, store } = await openSavedStore([]);
    await store.saveSession(getRunningSession(record));
    storage.operations.length = 0;
    return { storage, store };
  }

  test('is written once a second, with a trailing write', async () => {
    const { storage, store } = await startSession();
    for (const trial of record.trials) {
      store.appendTrial(trial);
      await jest.advanceTimersByTimeAsync(100);
    }
    await jest.advanceTimersByTimeAsync(5000);
    expect(storage.operations).toHaveLength(3);
    expect(readStoredRecords(storage)[0].trials).toEqual(record.trials);
  });

  test('is not overwritten by its trailing write after the final save', async () => {
    const { storage, store } = await startSession();
    store.appendTrial(record.trials[0]);
    await store.saveSummary(record);
    await jest.advanceTimersByTimeAsync(5000);
    expect(readStoredRecords(storage)).toMatchObject([record]);
  });

  test('does not return through a slow or queued write after it is discarded', async () => {
    const { storage, store } = await startSession();
    storage.delayWrites(1500);
    for (const trial of record.trials.slice(0, 3)) {
      store.appendTrial(trial);
      await jest.advanceTimersByTimeAsync(1000);
    }
    store.deleteSessions([record.session.id]);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(readStoredRecords(storage)).toEqual([]);
  });

  test('becomes aborted at the next launch, ending at its last trial', async () => {
    const { storage, store } = await startSession();
    store.appendTrial(record.trials[0]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await createStore(storage).open()).toEqual({ recoveredCount: 1 });
    expect(readStoredRecords(storage)).toMatchObject([
      { session: { status: 'aborted', actualDurationMs: 3250 }, summary: { medianRt: 250 } },
    ]);
  });

  test('opens as aborted when storage is too full to rewrite it', async () => {
    const { storage } = await startSession();
    storage.failWrites();
    const store = await openStore(storage);
    expect((await store.getSession(record.session.id)).session.status).toBe('aborted');
  });
});

describe('the final save', () => {
  test('writes the session, the version key and then the index', async () => {
    const { storage, store } = await openSavedStore([]);
    storage.operations.length = 0;
    await store.saveSummary(RECORDS[0]);
    expect(storage.operations.map(([, key]) => key)).toEqual([
      'wakemark:session:session-0',
      'wakemark:version',
      INDEX_KEY,
    ]);
  });

  test('succeeds when only the index write fails', async () => {
    const { storage, store } = await openSavedStore([]);
    storage.failWrites({ keyPattern: /index/ });
    await store.saveSummary(RECORDS[0]);
    expect(listIds(await openStore(storage))).toEqual(['session-0']);
  });

  test('keeps the record readable in memory when it fails', async () => {
    const { storage, store } = await openSavedStore([]);
    storage.failNextWrite();
    await expect(store.saveSummary(RECORDS[0])).rejects.toThrow('Storage is full');
    expect(await store.getSession('session-0')).toEqual(RECORDS[0]);
  });

  test('pads the session and the index past the iOS manifest limit', async () => {
    const { storage } = await openSavedStore([buildRecord({ responses: [] })]);
    const lengths = ['wakemark:session:session-0', INDEX_KEY].map(
      (key) => storage.values.get(key).length,
    );
    expect(Math.min(...lengths)).toBeGreaterThan(1024);
  });

  test('keeps a session of 6,000 trials readable on Android', async () => {
    const record = buildRecord({
      id: uuid.v4(),
      responses: Array(6000).fill('early'),
      spacingMs: 100.1,
    });
    const { store } = await openSavedStore([record]);
    expect((await store.getSession(record.session.id)).trials).toHaveLength(6000);
  });
});

describe('launch', () => {
  test('reads the index and no session', async () => {
    const { storage, store } = await openSavedStore();
    expect(listIds(store)).toEqual(['session-2', 'session-1', 'session-0']);
    expect(storage.operations).toEqual([['getItem', INDEX_KEY]]);
  });

  test.each([
    ['truncated', '{"formatVersion":1,"conf'],
    ['of the wrong shape', '{"formatVersion":1,"configs":[],"rows":[["session-0"]]}'],
    ['of a newer version', '{"formatVersion":2}'],
    ['too large to read', ' '.repeat(3e6)],
  ])('rebuilds an index that is %s', async (_name, json) => {
    const storage = await createStorageWith(RECORDS);
    const expected = storage.values.get(INDEX_KEY);
    storage.values.set(INDEX_KEY, json);
    await openStore(storage);
    expect(storage.values.get(INDEX_KEY)).toBe(expected);
  });
});

describe.each([
  ['truncated', '{"formatVersion":1,"sess'],
  ['of the wrong shape', JSON.stringify({ formatVersion: 1, ...RECORDS[1], trials: [{}] })],
  ['of a newer version', JSON.stringify({ formatVersion: 2, ...RECORDS[1] })],
  ['too large to read', ' '.repeat(3e6)],
])('a session that is %s', (_name, json) => {
  const key = 'wakemark:session:session-1';

  async function openDamagedStore({ hasIndex }) {
    const storage = await createStorageWith(RECORDS);
    storage.values.set(key, json);
    if (!hasIndex) storage.values.delete(INDEX_KEY);
    return { storage, store: await openStore(storage) };
  }

  test('is reported at launch while the others are listed', async () => {
    const { store } = await openDamagedStore({ hasIndex: false });
    expect([listIds(store), store.listSessions().unreadableCount]).toEqual([
      ['session-2', 'session-0'],
      1,
    ]);
  });

  test('is reported when it is read while the others open', async () => {
    const { store } = await openDamagedStore({ hasIndex: true });
    expect(await store.getSessions(listIds(store))).toEqual([RECORDS[2], RECORDS[0]]);
    expect(store.listSessions().unreadableCount).toBe(1);
  });

  test('is left untouched by a launch and an edit', async () => {
    const { storage, store } = await openDamagedStore({ hasIndex: false });
    await expect(store.saveNote('session-1', 'Edited')).rejects.toThrow('No readable record');
    expect(storage.values.get(key)).toBe(json);
  });
});

describe('edits and deletion', () => {
  test('lists the sessions that remain after a deletion fails halfway', async () => {
    const { storage, store } = await openSavedStore();
    storage.failWrites({ keyPattern: /session-1/ });
    await expect(store.deleteSessions(['session-0', 'session-1'])).rejects.toThrow();
    expect(listIds(store)).toEqual(['session-2', 'session-1']);
  });

  test('keeps the row when a participant edit fails', async () => {
    const { storage, store } = await openSavedStore([RECORDS[0]]);
    storage.failWrites({ keyPattern: /session/ });
    await expect(store.saveParticipant('session-0', 'P012')).rejects.toThrow();
    expect(store.listSessions().rows).toMatchObject([{ participant: 'P007' }]);
  });

  test('removes every key with deleteAll', async () => {
    const { storage, store } = await openSavedStore();
    await store.setPrefs({ lastParticipant: 'P007' });
    await store.saveConfig({ ...DEFAULT_CONFIGS.pvtb, lapseMs: 400 });
    await store.deleteAll();
    expect(Array.from(storage.values.keys())).toEqual([]);
  });

  test('uses the defaults for malformed protocols', async () => {
    const storage = createFakeStorage(
      new Map([['wakemark:configs', '{"formatVersion":1,"pvtb":{}}']]),
    );
    expect(await createStore(storage).getConfigs()).toEqual(DEFAULT_CONFIGS);
  });
});

describe('limits', () => {
  function buildRows(rowCount, participant) {
    const row = buildRow({
      participant,
      responses: Array.from({ length: 65 }, (_, index) => 300.35 + 7 * index),
    });
    return Array.from({ length: rowCount }, () => ({ ...row, id: uuid.v4() }));
  }

  test('keeps the index under 1.5 MB at 10,000 sessions', () => {
    expect(Buffer.byteLength(encodeIndex(buildRows(10_000, 'P0000007')))).toBeLessThan(1.5e6);
  });

  test.each([
    [9999, 'P007', false],
    [10_000, 'P007', true],
    [9000, '😴'.repeat(32), true],
  ])('with %i sessions of %s, sets isFull to %s', async (rowCount, participant, expected) => {
    const rows = buildRows(rowCount, participant);
    const values = new Map(rows.map((row) => [`wakemark:session:${row.id}`, '']));
    const store = await openStore(createFakeStorage(values.set(INDEX_KEY, encodeIndex(rows))));
    expect(store.listSessions().isFull).toBe(expected);
  });
});
