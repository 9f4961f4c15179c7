import { isConfig, parseValue, serializeFileBackedValue } from './format';

// Rows are arrays that refer to a table of distinct configurations. Object rows would exceed
// Android's 2 MiB limit for one value at about 7,000 sessions.

const STATUSES = ['completed', 'aborted'];

function encodeRow(row, configIndex) {
  return [
    row.id,
    row.startTime.epochMs,
    row.startTime.utcOffsetMin,
    configIndex,
    row.participant,
    STATUSES.indexOf(row.status),
    row.trialCount,
    row.rtCount,
    row.medianRt,
    row.meanReciprocal,
    row.lapses,
    row.timeouts,
  ];
}

function decodeRow(fields, configs) {
  const [id, epochMs, utcOffsetMin, configIndex, participant, statusIndex] = fields;
  const [trialCount, rtCount, medianRt, meanReciprocal, lapses, timeouts] = fields.slice(6);
  const config = configs[configIndex];
  const status = STATUSES[statusIndex];
  if (!config || !status || !Number.isFinite(epochMs) || !Number.isFinite(timeouts)) {
    throw new Error(`Malformed index row for sessionId "${id}"`);
  }
  return {
    id,
    startTime: { epochMs, utcOffsetMin },
    config,
    participant,
    status,
    trialCount,
    rtCount,
    medianRt,
    meanReciprocal,
    lapses,
    timeouts,
  };
}

export function encodeIndex(rows) {
  const configs = [];
  const configIndexByKey = new Map();
  const encodedRows = rows.map((row) => {
    const configKey = Object.values(row.config).join();
    if (!configIndexByKey.has(configKey)) {
      configIndexByKey.set(configKey, configs.length);
      configs.push(row.config);
    }
    return encodeRow(row, configIndexByKey.get(configKey));
  });
  return serializeFileBackedValue({ configs, rows: encodedRows });
}

/** Throws unless `json` holds a well-formed index. */
export function decodeIndex(json) {
  const { configs, rows } = parseValue(json);
  if (!configs.every(isConfig)) throw new Error('Malformed configs in the index');
  return rows.map((fields) => decodeRow(fields, configs));
}
