import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { attachTrial, createSession, finishRecord } from '../../src/domain/sessionRecord';
import { createSessionRow } from '../../src/domain/sessionRows';
import { MS_PER_HOUR } from '../../src/domain/time';
import { classifyResponse } from '../../src/domain/trialLoop/trials';
import { createStore } from '../../src/services/store/createStore';
import { createFakeStorage } from '../fakes/fakeStorage';

/** 2027-01-11T07:42:10.000+01:00 */
export const BASE_EPOCH_MS = Date.UTC(2027, 0, 11, 6, 42, 10);

function getOutcome(response, config) {
  if (response === 'timeout') return 'timeout';
  return response === 'early' ? 'falseStart' : classifyResponse(response, config);
}

/** Each of `responses` is an RT in ms, `early` or `timeout`. Stimuli are `spacingMs` apart. */
export function buildTrials(responses, { config = DEFAULT_CONFIGS.pvtb, spacingMs = 3000 } = {}) {
  return responses.map((response, position) => {
    const stimulusAtMs = (position + 1) * spacingMs;
    const rtMs = typeof response === 'number' ? response : null;
    const isTimeout = response === 'timeout';
    return {
      index: position + 1,
      isiMs: 2000,
      stimulusAtMs,
      responseAtMs: isTimeout ? null : stimulusAtMs + (rtMs ?? -50),
      rtMs,
      outcome: getOutcome(response, config),
      timestampSource: isTimeout ? null : 'os',
      frameIntervalMs: 16.67,
      isOnsetDelayed: false,
    };
  });
}

/** Returns a finished record that starts `hour` hours after `BASE_EPOCH_MS`. */
export function buildRecord({
  hour = 0,
  id = `session-${hour}`,
  responses = [250, 300, 400],
  config = DEFAULT_CONFIGS.pvtb,
  participant = 'P007',
  note = '',
  status = 'completed',
  utcOffsetMin = 60,
  spacingMs,
} = {}) {
  const startTime = { epochMs: BASE_EPOCH_MS + hour * MS_PER_HOUR, utcOffsetMin };
  const session = createSession({
    id,
    config,
    participant,
    startTime,
    deviceInfo: 'Test phone',
    appVersion: '1.0.0',
  });
  const trials = buildTrials(responses, { config, spacingMs }).map((trial) =>
    attachTrial(id, trial),
  );
  return finishRecord(
    { session: { ...session, note }, trials },
    { status, durationMs: config.durationSec * 1000 },
  );
}

/** Returns the row of a session with ten responses of `medianRt`. */
export function buildRow({ medianRt = 300, ...options } = {}) {
  return createSessionRow(buildRecord({ responses: Array(10).fill(medianRt), ...options }));
}

/** Returns the session of `record` as it was before its first trial. */
export function getRunningSession({ session }) {
  return { ...session, status: 'running', endedAt: null, actualDurationMs: 0 };
}

export async function openStore(storage) {
  const store = createStore(storage);
  await store.open();
  return store;
}

/** Returns a fake storage in which the real Store has saved `records`. */
export async function createStorageWith(records) {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  for (const record of records) await store.saveSummary(record);
  storage.operations.length = 0;
  return storage;
}

/** Parses the session keys of `storage` without the Store, in the order of their first write. */
export function readStoredRecords(storage) {
  return Array.from(storage.values)
    .filter(([key]) => key.startsWith('wakemark:session:'))
    .map(([, json]) => JSON.parse(json));
}
