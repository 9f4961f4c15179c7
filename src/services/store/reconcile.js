import { recoverRecord } from '../../domain/sessionRecord';
import { createSessionRow } from '../../domain/sessionRows';

/**
 * Makes `index` agree with the session keys, which are the source of truth: drops rows without a
 * key, loads keys without a row, and marks running sessions as aborted. Unreadable records are
 * left untouched.
 */
export async function reconcileIndex(index, recordStorage) {
  const unindexedIds = new Set(await recordStorage.listSessionIds());
  const removedIds = [];
  for (const row of index.getRows()) {
    if (!unindexedIds.delete(row.id)) removedIds.push(row.id);
  }

  const addedRows = [];
  const unreadableIds = new Set();
  let recoveredCount = 0;

  await recordStorage.visitRecords(Array.from(unindexedIds), async (entry) => {
    if (entry.status === 'unreadable') unreadableIds.add(entry.sessionId);
    if (entry.status !== 'found') return;

    let { record } = entry;
    if (record.session.status === 'running') {
      record = recoverRecord(record);
      recoveredCount += 1;
      // Full storage must not block the launch. Reads recover the record again in memory.
      await recordStorage.writeFinalRecord(record).catch(() => {});
    }
    addedRows.push(createSessionRow(record));
  });

  await index.update({ removedIds, addedRows });
  return { unreadableIds, recoveredCount };
}
