import { computeSummary } from './summary';
import { formatIsoTime, parseIsoTime } from './time';

/** A record is `{ session, trials, summary }`. `summary` is null while the session runs. */

export function createSession({ id, config, participant, startTime, deviceInfo, appVersion }) {
  return {
    id,
    protocolId: config.id,
    configSnapshot: config,
    participant,
    startedAt: formatIsoTime(startTime),
    endedAt: null,
    plannedDurationSec: config.durationSec,
    actualDurationMs: 0,
    status: 'running',
    note: '',
    deviceInfo,
    appVersion,
  };
}

/** Adds the keys that identify a trial of the trial loop in storage. */
export function attachTrial(sessionId, trial) {
  return { id: trial.index, sessionId, ...trial };
}

/** `endedAt` derives from the monotonic `durationMs`, so a wall clock change cannot affect it. */
export function finishRecord({ session, trials }, { status, durationMs }) {
  const startTime = parseIsoTime(session.startedAt);
  const actualDurationMs = Math.round(durationMs);
  const endedAt = formatIsoTime({ ...startTime, epochMs: startTime.epochMs + actualDurationMs });
  return {
    session: { ...session, status, actualDurationMs, endedAt },
    trials,
    summary: { sessionId: session.id, ...computeSummary(trials) },
  };
}

/** Finishes a record whose process ended while it ran: aborted, ending at its last trial. */
export function recoverRecord(record) {
  const lastTrial = record.trials.at(-1);
  const { timeoutMs } = record.session.configSnapshot;
  const durationMs = lastTrial ? (lastTrial.responseAtMs ?? lastTrial.stimulusAtMs + timeoutMs) : 0;
  return finishRecord(record, { status: 'aborted', durationMs });
}
