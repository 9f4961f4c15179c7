import uuid from 'react-native-uuid';

import { buildCsvHeader, buildCsvRows, countCsvRows } from '../domain/csv';
import { buildBulkFileName, buildSessionFileName } from '../domain/exportFileNames';
import { MS_PER_DAY } from '../domain/time';

const MAX_CHUNK_SESSION_COUNT = 50;
const MAX_CHUNK_TRIAL_COUNT = 5000;

/** Splits `rows` into lists of session ids that are quick to read and format in one task. */
function splitIntoChunks(rows) {
  const chunks = [];
  let trialCount = 0;
  for (const row of rows) {
    trialCount += row.trialCount;
    const chunk = chunks.at(-1);
    if (chunk && chunk.length < MAX_CHUNK_SESSION_COUNT && trialCount <= MAX_CHUNK_TRIAL_COUNT) {
      chunk.push(row.id);
    } else {
      chunks.push([row.id]);
      trialCount = row.trialCount;
    }
  }
  return chunks;
}

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Writes CSV files with the `files` adapter and opens the share sheet on them. */
export function createExporter({ store, files }) {
  /** Runs `writeFiles` in a new directory, and removes that directory when it rejects. */
  async function writeInNewDirectory(writeFiles) {
    const directoryName = `${Date.now()}_${uuid.v4()}`;
    try {
      return await writeFiles(directoryName);
    } catch (error) {
      await files.deleteDirectory(directoryName);
      throw error;
    }
  }

  async function createTableFile(directoryName, fileName, tableName) {
    const file = { directoryName, fileName, tableName, rowCount: 0 };
    await files.createFile(file);
    await files.appendText(file, buildCsvHeader(tableName));
    return file;
  }

  async function appendRecords(file, records) {
    await files.appendText(file, buildCsvRows(file.tableName, records));
    file.rowCount += countCsvRows(file.tableName, records);
  }

  async function deleteDirectories(shouldDelete) {
    const directoryNames = await files.listDirectories();
    await Promise.all(directoryNames.filter(shouldDelete).map(files.deleteDirectory));
  }

  return {
    /** Resolves with the trials file of one session. */
    async writeSessionFile(sessionId) {
      const record = await store.getSession(sessionId);
      if (!record) throw new Error(`No readable record for sessionId "${sessionId}"`);
      return writeInNewDirectory(async (directoryName) => {
        const fileName = buildSessionFileName(record.session);
        const file = await createTableFile(directoryName, fileName, 'trials');
        await appendRecords(file, [record]);
        return file;
      });
    },

    /**
     * Writes one file for each of `tableNames` from `rows` (newest first), oldest session first.
     * Resolves with `{ tableFiles, skippedCount }`. Rejects when `signal` aborts.
     */
    writeBulkFiles: ({ rows, tableNames, exportDate, signal, onProgress }) =>
      writeInNewDirectory(async (directoryName) => {
        const tableFiles = [];
        for (const tableName of tableNames) {
          const fileName = buildBulkFileName(tableName, exportDate);
          tableFiles.push(await createTableFile(directoryName, fileName, tableName));
        }

        let processedCount = 0;
        let skippedCount = 0;
        for (const sessionIds of splitIntoChunks(rows.slice().reverse())) {
          if (processedCount > 0) await yieldToEventLoop();
          const records = await store.getSessions(sessionIds);
          for (const file of tableFiles) await appendRecords(file, records);
          if (signal.aborted) throw new Error(`Export aborted at session ${processedCount}`);
          processedCount += sessionIds.length;
          skippedCount += sessionIds.length - records.length;
          onProgress(processedCount);
        }
        return { tableFiles, skippedCount };
      }),

    /** Resolves with `closed` or `unavailable`. The OS does not report whether a share happened. */
    async shareFile(file) {
      if (!(await files.isSharingAvailable())) return 'unavailable';
      await files.shareFile(file);
      return 'closed';
    },

    /** An Android receiver reads a shared file late, so exports are kept for a day. */
    deleteExpiredFiles: () =>
      deleteDirectories((name) => Math.abs(Date.now() - Number.parseInt(name, 10)) > MS_PER_DAY),

    deleteAllFiles: () => deleteDirectories(() => true),
  };
}
