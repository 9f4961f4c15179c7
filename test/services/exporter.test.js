import { createExporter } from '../../src/services/exporter';
import { createFakeFiles } from '../fakes/fakeFiles';
import { parseCsv } from '../support/parseCsv';
import { buildRecord, createStorageWith, openStore } from '../support/records';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Sessions of 0 to 36 trials, with every outcome and RTs from 60 to 700 ms. */
const RECORDS = Array.from({ length: 120 }, (_, hour) => {
  const responses = Array.from({ length: hour % 37 }, (_trial, index) => {
    const draw = (hour * 7919 + index * 104729) % 6400;
    if (draw % 17 === 0) return 'early';
    return draw % 23 === 0 ? 'timeout' : (600 + draw) / 10;
  });
  return buildRecord({ hour, responses });
});

let storage;
let files;
let exporter;
let rows;

beforeEach(async () => {
  storage = await createStorageWith(RECORDS);
  const store = await openStore(storage);
  files = createFakeFiles();
  exporter = createExporter({ store, files });
  ({ rows } = store.listSessions());
});

async function exportAll(options) {
  const result = exporter.writeBulkFiles({
    rows,
    tableNames: ['trials', 'sessions'],
    exportDate: new Date(2027, 0, 11, 8, 5),
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });
  await Promise.allSettled([result, jest.advanceTimersByTimeAsync(100)]);
  return result;
}

async function exportTables() {
  const { tableFiles } = await exportAll();
  return tableFiles.map((file) => parseCsv(files.readText(file)));
}

/** Follows docs/export.md without the app's statistics code. */
function recomputeStatistics(trialRows) {
  const count = (...outcomes) => trialRows.filter((row) => outcomes.includes(row.outcome)).length;
  const average = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
  const rts = trialRows
    .filter((row) => ['valid', 'lapse'].includes(row.outcome))
    .map((row) => Number(row.rt_ms))
    .sort((first, second) => first - second);
  const decileSize = Math.ceil(rts.length / 10);
  const slowestRts = rts.slice(rts.length - decileSize);
  const squaredDeviations = rts.map((rt) => (rt - average(rts)) ** 2);
  return {
    trials: trialRows.length,
    valid_count: count('valid'),
    lapses: count('lapse', 'timeout'),
    false_starts: count('falseStart'),
    timeouts: count('timeout'),
    mean_rt: average(rts),
    median_rt: (rts[(rts.length - 1) >> 1] + rts[rts.length >> 1]) / 2,
    sd_rt: Math.sqrt((average(squaredDeviations) * rts.length) / (rts.length - 1)),
    fastest10_mean: average(rts.slice(0, decileSize)),
    slowest10_mean: average(slowestRts),
    mean_reciprocal: average(rts.map((rt) => 1000 / rt)),
    slowest10_mean_reciprocal: average(slowestRts.map((rt) => 1000 / rt)),
    performance_score: 1 - count('lapse', 'timeout', 'falseStart') / trialRows.length,
    lapse_probability: count('lapse', 'timeout') / count('valid', 'lapse', 'timeout'),
  };
}

test('names the two files after the export time', async () => {
  const { tableFiles } = await exportAll();
  expect(tableFiles.map((file) => file.fileName)).toEqual([
    'pvt_export_20270111-0805_trials.csv',
    'pvt_export_20270111-0805_sessions.csv',
  ]);
});

test('writes every session, oldest first', async () => {
  const [, sessionRows] = await exportTables();
  expect(sessionRows.map((row) => row.session_id)).toEqual(
    RECORDS.map(({ session }) => session.id),
  );
});

test('writes statistics that can be recomputed from the trials file', async () => {
  const [trialRows, sessionRows] = await exportTables();
  for (const sessionRow of sessionRows) {
    const expected = recomputeStatistics(
      trialRows.filter((row) => row.session_id === sessionRow.session_id),
    );
    for (const [column, value] of Object.entries(expected)) {
      const exportedValue = sessionRow[column] === '' ? null : Number(sessionRow[column]);
      expect([column, exportedValue]).toEqual([
        column,
        Number.isNaN(value) ? null : expect.closeTo(value, 3),
      ]);
    }
  }
});

test('reports progress after each chunk of 50 sessions', async () => {
  const onProgress = jest.fn();
  await exportAll({ onProgress });
  expect(onProgress.mock.calls).toEqual([[50], [100], [120]]);
});

test('makes smaller chunks of sessions with many trials', async () => {
  const onProgress = jest.fn();
  await exportAll({
    rows: rows.slice(0, 3).map((row) => ({ ...row, trialCount: 6000 })),
    onProgress,
  });
  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

test('skips and counts an unreadable session', async () => {
  storage.values.set('wakemark:session:session-60', '{');
  expect(await exportAll()).toMatchObject({ skippedCount: 1, tableFiles: [{}, { rowCount: 119 }] });
});

test('leaves no file when it is cancelled', async () => {
  const controller = new AbortController();
  await expect(
    exportAll({ signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow('aborted');
  expect(files.directories.size).toBe(0);
});

test.each([
  ['bulk', 4, () => exportAll()],
  ['single', 1, () => exporter.writeSessionFile('session-5')],
])('leaves no file when a write of a %s export fails', async (_name, appendCount, runExport) => {
  files.remainingAppendCount = appendCount;
  await expect(runExport()).rejects.toThrow('Disk is full');
  expect(files.directories.size).toBe(0);
});

test('deletes only the exports older than a day', async () => {
  await exporter.writeSessionFile('session-5');
  jest.setSystemTime(Date.now() + DAY_MS);
  const { directoryName } = await exporter.writeSessionFile('session-6');
  jest.setSystemTime(Date.now() + 1);
  await exporter.deleteExpiredFiles();
  expect(await files.listDirectories()).toEqual([directoryName]);
});
