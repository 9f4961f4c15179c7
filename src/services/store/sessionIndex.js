import { INDEX_KEY } from './format';
import { decodeIndex, encodeIndex } from './indexCodec';
import { sortNewestFirst } from '../../domain/sessionRows';

export const MAX_SESSION_COUNT = 10000;
/** Android cannot read back a value over about 2 MiB. */
const MAX_INDEX_BYTE_COUNT = 1.9e6;

/** The cache of list rows, newest first, in memory and under `INDEX_KEY`. */
export function createSessionIndex(storage) {
  let rows = [];
  let byteCount = 0;

  function measureIndex(json) {
    byteCount = new TextEncoder().encode(json).length;
  }

  function omitRows(sessionIds) {
    const omittedIds = new Set(sessionIds);
    return rows.filter((row) => !omittedIds.has(row.id));
  }

  /** Applies the change in memory even when its write fails; the next launch reconciles it. */
  async function update({ removedIds = [], addedRows = [] }) {
    const keptRows = omitRows([...removedIds, ...addedRows.map((row) => row.id)]);
    if (keptRows.length === rows.length && addedRows.length === 0) return;
    rows = sortNewestFirst([...addedRows, ...keptRows]);
    const json = encodeIndex(rows);
    measureIndex(json);
    await storage.setItem(INDEX_KEY, json).catch(() => {});
  }

  return {
    getRows: () => rows,
    isFull: () => rows.length >= MAX_SESSION_COUNT || byteCount >= MAX_INDEX_BYTE_COUNT,
    update,

    /** A missing or unreadable index loads as empty, and reconciliation rebuilds it. */
    async load() {
      try {
        const json = await storage.getItem(INDEX_KEY);
        rows = decodeIndex(json);
        measureIndex(json);
      } catch {
        rows = [];
        byteCount = 0;
      }
    },

    /** Removes a row from storage only, so that a crash cannot leave it stale. Can reject. */
    invalidateStoredRow(sessionId) {
      return storage.setItem(INDEX_KEY, encodeIndex(omitRows([sessionId])));
    },
  };
}
