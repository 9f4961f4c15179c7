import { KEY_PREFIX } from './format';
import { reconcileIndex } from './reconcile';
import { createRecordStorage } from './recordStorage';
import { createSessionIndex } from './sessionIndex';
import { createSettingsStorage } from './settingsStorage';
import { createThrottledWriter } from './throttledWriter';
import { recoverRecord } from '../../domain/sessionRecord';
import { createSessionRow } from '../../domain/sessionRows';

const RUNNING_WRITE_INTERVAL_MS = 1000;

/** Returns `enqueue(task)`, which runs `task` after every earlier task has settled. */
function createQueue() {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}

/**
 * Creates the Store on `storage`, which has AsyncStorage's interface. Call `open` first. Every
 * call rejects when its write fails. docs/storage.md describes the format and the write order.
 */
export function createStore(storage) {
  const enqueue = createQueue();
  const recordStorage = createRecordStorage(storage);
  const index = createSessionIndex(storage);
  let unreadableIds = new Set();
  let runningRecord = null;
  /** A finished record whose final write has not succeeded. Reads and edits use this copy. */
  let unsavedRecord = null;

  const runningWriter = createThrottledWriter(
    () => enqueue(() => runningRecord && recordStorage.writeRecord(runningRecord)),
    RUNNING_WRITE_INTERVAL_MS,
  );

  function stopRunningWrites(replacementWrite) {
    runningRecord = null;
    runningWriter.cancelWrite(replacementWrite);
  }

  async function reconcile() {
    await index.load();
    const result = await reconcileIndex(index, recordStorage);
    unreadableIds = result.unreadableIds;
    return { recoveredCount: result.recoveredCount };
  }

  /** Skips the sessions that cannot be read, and drops their rows. */
  async function readRecords(sessionIds) {
    const records = [];
    const removedIds = [];
    await recordStorage.visitRecords(sessionIds, ({ sessionId, status, record }) => {
      if (sessionId === unsavedRecord?.session.id) {
        records.push(unsavedRecord);
      } else if (status === 'found') {
        records.push(record.session.status === 'running' ? recoverRecord(record) : record);
      } else {
        removedIds.push(sessionId);
        if (status === 'unreadable') unreadableIds.add(sessionId);
      }
    });
    if (removedIds.length > 0) await index.update({ removedIds });
    return records;
  }

  async function commitRecord(record) {
    await recordStorage.writeFinalRecord(record);
    if (unsavedRecord?.session.id === record.session.id) unsavedRecord = null;
    await index.update({ addedRows: [createSessionRow(record)] });
  }

  /** Returns the record with `changes` applied to its session. An unsaved copy keeps them. */
  async function editRecord(sessionId, changes) {
    const [record] = await readRecords([sessionId]);
    if (!record) throw new Error(`No readable record for sessionId "${sessionId}"`);
    const editedRecord = { ...record, session: { ...record.session, ...changes } };
    if (record === unsavedRecord) unsavedRecord = editedRecord;
    return editedRecord;
  }

  /** `changeKeys` can reject after a partial change, which the index must then reflect. */
  async function runOrReconcile(changeKeys) {
    try {
      await changeKeys();
    } catch (error) {
      await reconcile();
      throw error;
    }
  }

  return {
    ...createSettingsStorage(storage, enqueue),

    /** Loads the state from storage alone, and resolves with `{ recoveredCount }`. */
    open() {
      stopRunningWrites();
      unsavedRecord = null;
      return enqueue(reconcile);
    },

    /** Starts the record of a running `session`. */
    saveSession(session) {
      stopRunningWrites();
      runningRecord = { session, trials: [], summary: null };
      return runningWriter.requestWrite();
    },

    /** Resolves once a write that holds `trial` has succeeded. */
    appendTrial(trial) {
      runningRecord.trials.push(trial);
      return runningWriter.requestWrite();
    },

    /** The final save of a finished `record`. Call it again to retry. */
    saveSummary(record) {
      unsavedRecord = record;
      const finalWrite = enqueue(() => commitRecord(record));
      stopRunningWrites(finalWrite);
      return finalWrite;
    },

    saveNote: (sessionId, note) =>
      enqueue(async () => {
        const record = await editRecord(sessionId, { note });
        // The index holds no note, so it needs a write only for a session that has no row yet.
        if (record === unsavedRecord) await commitRecord(record);
        else await recordStorage.writeFinalRecord(record);
      }),

    saveParticipant: (sessionId, participant) =>
      enqueue(async () => {
        const record = await editRecord(sessionId, { participant });
        await index.invalidateStoredRow(sessionId);
        await runOrReconcile(() => commitRecord(record));
      }),

    /** Reads no session record. `rows` are newest first. */
    listSessions: () => ({
      rows: index.getRows(),
      unreadableCount: unreadableIds.size,
      isFull: index.isFull(),
      unsavedSessionId: unsavedRecord?.session.id ?? null,
    }),

    /** Resolves with the record, or with null when it is missing or unreadable. */
    getSession: (sessionId) => enqueue(async () => (await readRecords([sessionId]))[0] ?? null),

    /** Resolves with the readable records among `sessionIds`, in order. */
    getSessions: (sessionIds) => enqueue(() => readRecords(sessionIds)),

    deleteSessions(sessionIds) {
      if (sessionIds.includes(runningRecord?.session.id)) stopRunningWrites();
      return enqueue(async () => {
        await runOrReconcile(() => recordStorage.removeRecords(sessionIds));
        if (sessionIds.includes(unsavedRecord?.session.id)) unsavedRecord = null;
        await index.update({ removedIds: sessionIds });
      });
    },

    /** Avoids `clear()`, which on iOS drops the iCloud backup exclusion until the next launch. */
    deleteAll() {
      stopRunningWrites();
      return enqueue(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
        if (keys.length > 0) await runOrReconcile(() => storage.multiRemove(keys));
        unsavedRecord = null;
        await reconcile();
      });
    },
  };
}
