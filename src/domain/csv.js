import sumBy from 'lodash/sumBy';

import { roundTo } from './statistics';
import { hasFormulaPrefix } from './textInput';

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const QUOTED_CHARACTER_PATTERN = /[",\r\n]/;

function formatText(text) {
  if (text === null) return '';
  const literalText = hasFormulaPrefix(text) ? `'${text}` : text;
  return QUOTED_CHARACTER_PATTERN.test(literalText)
    ? `"${literalText.replaceAll('"', '""')}"`
    : literalText;
}

function formatMilliseconds(valueMs) {
  return valueMs === null ? '' : valueMs.toFixed(1);
}

function formatStatistic(value) {
  return value === null ? '' : String(roundTo(value, 4));
}

const SESSION_COLUMNS = {
  session_id: ({ session }) => session.id,
  participant: ({ session }) => formatText(session.participant),
  protocol: ({ session }) => session.protocolId,
  started_at: ({ session }) => session.startedAt,
  ended_at: ({ session }) => session.endedAt,
  local_start_time: ({ session }) => session.startedAt.slice(11, 19),
  status: ({ session }) => session.status,
  planned_duration_sec: ({ session }) => session.plannedDurationSec,
  actual_duration_ms: ({ session }) => session.actualDurationMs,
  trials: ({ summary }) => summary.trials,
  valid_count: ({ summary }) => summary.validCount,
  mean_rt: ({ summary }) => formatStatistic(summary.meanRt),
  median_rt: ({ summary }) => formatStatistic(summary.medianRt),
  sd_rt: ({ summary }) => formatStatistic(summary.sdRt),
  fastest10_mean: ({ summary }) => formatStatistic(summary.fastest10Mean),
  slowest10_mean: ({ summary }) => formatStatistic(summary.slowest10Mean),
  mean_reciprocal: ({ summary }) => formatStatistic(summary.meanReciprocal),
  lapses: ({ summary }) => summary.lapses,
  false_starts: ({ summary }) => summary.falseStarts,
  timeouts: ({ summary }) => summary.timeouts,
  performance_score: ({ summary }) => formatStatistic(summary.performanceScore),
  lapse_probability: ({ summary }) => formatStatistic(summary.lapseProbability),
  slowest10_mean_reciprocal: ({ summary }) => formatStatistic(summary.slowest10MeanReciprocal),
  time_on_task_slope: ({ summary }) => formatStatistic(summary.timeOnTaskSlope),
  isi_min_ms: ({ session }) => session.configSnapshot.isiMinMs,
  isi_max_ms: ({ session }) => session.configSnapshot.isiMaxMs,
  lapse_ms: ({ session }) => session.configSnapshot.lapseMs,
  false_start_ms: ({ session }) => session.configSnapshot.falseStartMs,
  timeout_ms: ({ session }) => session.configSnapshot.timeoutMs,
  feedback: ({ session }) => session.configSnapshot.feedback,
  frame_interval_ms: ({ summary }) => formatStatistic(summary.frameIntervalMs),
  delayed_onset_count: ({ summary }) => summary.delayedOnsetCount,
  handler_timestamp_count: ({ summary }) => summary.handlerTimestampCount,
  device_info: ({ session }) => formatText(session.deviceInfo),
  app_version: ({ session }) => formatText(session.appVersion),
  note: ({ session }) => formatText(session.note),
};

const TRIAL_COLUMNS = {
  trial_index: (trial) => trial.index,
  isi_ms: (trial) => trial.isiMs,
  rt_ms: (trial) => formatMilliseconds(trial.rtMs),
  outcome: (trial) => trial.outcome,
  stimulus_at_ms: (trial) => formatMilliseconds(trial.stimulusAtMs),
  response_at_ms: (trial) => formatMilliseconds(trial.responseAtMs),
  timestamp_source: (trial) => trial.timestampSource ?? '',
  frame_interval_ms: (trial) => formatStatistic(trial.frameIntervalMs),
  is_onset_delayed: (trial) => trial.isOnsetDelayed,
};

/** A table with `trialColumns` has one line per trial; any other has one line per session. */
const TABLES = {
  trials: {
    sessionColumns: ['session_id', 'participant', 'protocol', 'started_at'],
    trialColumns: ['trial_index', 'isi_ms', 'rt_ms', 'outcome'],
  },
  sessions: { sessionColumns: Object.keys(SESSION_COLUMNS), trialColumns: [] },
  timing: {
    sessionColumns: ['session_id'],
    trialColumns: [
      'trial_index',
      'stimulus_at_ms',
      'response_at_ms',
      'timestamp_source',
      'frame_interval_ms',
      'is_onset_delayed',
    ],
  },
};

export function buildCsvHeader(tableName) {
  const { sessionColumns, trialColumns } = TABLES[tableName];
  return BYTE_ORDER_MARK + [...sessionColumns, ...trialColumns].join(',') + LINE_END;
}

function buildTrialRows(sessionFields, trials, trialFormatters) {
  const rows = trials.map((trial) => {
    let row = sessionFields;
    for (const formatField of trialFormatters) row += `,${formatField(trial)}`;
    return row + LINE_END;
  });
  return rows.join('');
}

/** Returns the rows of `records` in the table `tableName` as text, each with its line end. */
export function buildCsvRows(tableName, records) {
  const { sessionColumns, trialColumns } = TABLES[tableName];
  const trialFormatters = trialColumns.map((column) => TRIAL_COLUMNS[column]);
  const recordTexts = records.map((record) => {
    const sessionFields = sessionColumns.map((column) => SESSION_COLUMNS[column](record)).join(',');
    if (trialColumns.length === 0) return sessionFields + LINE_END;
    return buildTrialRows(sessionFields, record.trials, trialFormatters);
  });
  return recordTexts.join('');
}

export function countCsvRows(tableName, records) {
  if (TABLES[tableName].trialColumns.length === 0) return records.length;
  return sumBy(records, (record) => record.trials.length);
}
