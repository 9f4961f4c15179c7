import { createSessionRow, sortNewestFirst } from '../../src/domain/sessionRows';
import { createFakeStorage } from '../fakes/fakeStorage';
import {
  buildRecord,
  createStorageWith,
  getRunningSession,
  openStore,
  readStoredRecords,
} from '../support/records';

const SAVED_RECORDS = [0, 1, 2].map((hour) => buildRecord({ hour }));
const SAVED_IDS = SAVED_RECORDS.map(({ session }) => session.id);
const NEW_RECORD = buildRecord({ hour: 3 });
const NEW_ID = NEW_RECORD.session.id;

// Each scenario updates `ledger` with what the Store has confirmed or was asked to delete.

async function recordTrials(store, ledger) {
  await store.saveSession(getRunningSession(NEW_RECORD));
  ledger.trialCounts.set(NEW_ID, 0);
  for (const trial of NEW_RECORD.trials) {
    const write = store.appendTrial(trial);
    jest.advanceTimersByTime(1000);
    await write;
    ledger.trialCounts.set(NEW_ID, trial.index);
  }
}

async function trackDeletion(ledger, sessionIds, deletion) {
  sessionIds.forEach((id) => ledger.trialCounts.delete(id));
  await deletion;
  ledger.deletedIds.push(...sessionIds);
}

const SCENARIOS = {
  'start, append and finish': async (store, ledger) => {
    await recordTrials(store, ledger);
    await store.saveSummary(NEW_RECORD);
  },
  'note edit': (store) => store.saveNote(SAVED_IDS[1], 'Edited'),
  'participant edit': (store) => store.saveParticipant(SAVED_IDS[1], 'P012'),
  discard: async (store, ledger) => {
    await recordTrials(store, ledger);
    store.saveSummary(NEW_RECORD);
    await trackDeletion(ledger, [NEW_ID], store.deleteSessions([NEW_ID]));
  },
  delete: (store, ledger) =>
    trackDeletion(ledger, SAVED_IDS.slice(1), store.deleteSessions(SAVED_IDS.slice(1))),
  'delete all': (store, ledger) => trackDeletion(ledger, SAVED_IDS, store.deleteAll()),
};

/** Runs `scenario` once per storage operation, stopping there, and once to its end. */
async function relaunchAfterEachCrash(scenario) {
  const relaunches = [];
  for (let mutationCount = 0, hasCrashed = true; hasCrashed; mutationCount += 1) {
    const storage = await createStorageWith(SAVED_RECORDS);
    const store = await openStore(storage);
    const ledger = { trialCounts: new Map(SAVED_IDS.map((id) => [id, 3])), deletedIds: [] };
    const crash = storage.crashAfter(mutationCount).then(() => true);
    hasCrashed = await Promise.race([crash, scenario(store, ledger).then(() => false)]);

    const survivingStorage = createFakeStorage(new Map(storage.values));
    const { rows } = (await openStore(survivingStorage)).listSessions();
    const keysAtCrash = Array.from(storage.values.keys());
    relaunches.push({ ledger, rows, keysAtCrash, records: readStoredRecords(survivingStorage) });
  }
  return relaunches;
}

describe.each(Object.entries(SCENARIOS))(
  'a crash at any storage operation of %s',
  (_name, scenario) => {
    let relaunches;

    beforeEach(async () => {
      relaunches = await relaunchAfterEachCrash(scenario);
    });

    test('is exercised at several operations', () => {
      expect(relaunches.length).toBeGreaterThanOrEqual(3);
    });

    test('loses no trial whose write had resolved', () => {
      for (const { ledger, records } of relaunches) {
        for (const [sessionId, trialCount] of ledger.trialCounts) {
          const record = records.find(({ session }) => session.id === sessionId);
          expect(record.trials.length).toBeGreaterThanOrEqual(trialCount);
        }
      }
    });

    test('leaves no stale index row', () => {
      for (const { rows, records } of relaunches) {
        expect(rows).toEqual(sortNewestFirst(records.map(createSessionRow)));
      }
    });

    test('brings back no deleted session', () => {
      for (const { ledger, rows, keysAtCrash } of relaunches) {
        const isDeleted = ({ id }) =>
          ledger.deletedIds.includes(id) || !keysAtCrash.includes(`wakemark:session:${id}`);
        expect(rows.filter(isDeleted)).toEqual([]);
      }
    });

    test('leaves no session running', () => {
      const statuses = relaunches.flatMap(({ records }) =>
        records.map(({ session }) => session.status),
      );
      expect(statuses).not.toContain('running');
    });
  },
);
