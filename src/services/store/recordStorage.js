import chunk from 'lodash/chunk';

import {
  FORMAT_VERSION,
  getSessionKey,
  parseRecord,
  serializeFileBackedValue,
  SESSION_KEY_PREFIX,
  VERSION_KEY,
} from './format';

const READ_CHUNK_SIZE = 50;

function parseEntry(sessionId, json) {
  if (json === null) return { sessionId, status: 'missing' };
  try {
    return { sessionId, status: 'found', record: parseRecord(json, sessionId) };
  } catch {
    return { sessionId, status: 'unreadable' };
  }
}

/** Reads and writes the one key of each session. */
export function createRecordStorage(storage) {
  async function readChunk(sessionIds) {
    try {
      const jsonByKey = new Map(await storage.multiGet(sessionIds.map(getSessionKey)));
      return sessionIds.map((id) => parseEntry(id, jsonByKey.get(getSessionKey(id))));
    } catch {
      if (sessionIds.length === 1) return [{ sessionId: sessionIds[0], status: 'unreadable' }];
      // On Android one oversized value fails its whole multiGet, so read each key alone.
      const entries = await Promise.all(sessionIds.map((id) => readChunk([id])));
      return entries.flat();
    }
  }

  function writeRecord(record) {
    return storage.setItem(getSessionKey(record.session.id), serializeFileBackedValue(record));
  }

  return {
    writeRecord,

    /**
     * After a failed manifest write, iOS resolves the retry of a file-backed key without writing
     * the manifest. The short version value lives in the manifest and so forces that write.
     */
    async writeFinalRecord(record) {
      await writeRecord(record);
      await storage.setItem(VERSION_KEY, String(FORMAT_VERSION));
    },

    /**
     * Calls `visitEntry({ sessionId, status, record })` for each id in order, holding one chunk in
     * memory at a time. `status` is `found`, `missing` or `unreadable`.
     */
    async visitRecords(sessionIds, visitEntry) {
      for (const chunkIds of chunk(sessionIds, READ_CHUNK_SIZE)) {
        for (const entry of await readChunk(chunkIds)) await visitEntry(entry);
      }
    },

    async listSessionIds() {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(SESSION_KEY_PREFIX))
        .map((key) => key.slice(SESSION_KEY_PREFIX.length));
    },

    removeRecords: (sessionIds) => storage.multiRemove(sessionIds.map(getSessionKey)),
  };
}
