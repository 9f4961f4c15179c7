import { roundTo } from './statistics';
import { parseIsoTime } from './time';

/** A row holds what History, Trends and the baseline need of a finished session. */
export function createSessionRow({ session, summary }) {
  const { updatedAt, ...config } = session.configSnapshot;
  const rtCount = summary.trials - summary.falseStarts - summary.timeouts;
  return {
    id: session.id,
    startTime: parseIsoTime(session.startedAt),
    config,
    participant: session.participant,
    status: session.status,
    trialCount: summary.trials,
    rtCount,
    medianRt: rtCount === 0 ? null : roundTo(summary.medianRt, 2),
    meanReciprocal: rtCount === 0 ? null : roundTo(summary.meanReciprocal, 6),
    lapses: summary.lapses,
    timeouts: summary.timeouts,
  };
}

export function sortNewestFirst(rows) {
  return rows.slice().sort((first, second) => second.startTime.epochMs - first.startTime.epochMs);
}

/** An undefined criterion matches every row. A null `participant` matches rows without a label. */
export function filterRows(rows, { protocolId, participant }) {
  return rows.filter(
    (row) =>
      (protocolId === undefined || row.config.id === protocolId) &&
      (participant === undefined || row.participant === participant),
  );
}

/** Returns each distinct participant of `rows` in order of appearance, null included. */
export function listParticipants(rows) {
  return Array.from(new Set(rows.map((row) => row.participant)));
}
