import { PROTOCOL_IDS, TIMING_FIELDS } from '../../domain/protocols';
import { OUTCOMES } from '../../domain/summary';
import { parseIsoTime } from '../../domain/time';

export const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'wakemark:';
export const SESSION_KEY_PREFIX = `${KEY_PREFIX}session:`;
export const INDEX_KEY = `${KEY_PREFIX}index`;
export const PREFS_KEY = `${KEY_PREFIX}prefs`;
export const CONFIGS_KEY = `${KEY_PREFIX}configs`;
export const VERSION_KEY = `${KEY_PREFIX}version`;

// iOS keeps a value of up to 1,024 characters in its manifest and a longer one in a file. A value
// that shrinks below the limit loses its file before the manifest is written.
const MIN_FILE_BACKED_LENGTH = 1025;

export function getSessionKey(sessionId) {
  return SESSION_KEY_PREFIX + sessionId;
}

export function serializeValue(fields) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields });
}

/** For values whose length varies across the iOS manifest limit: sessions and the index. */
export function serializeFileBackedValue(fields) {
  return serializeValue(fields).padEnd(MIN_FILE_BACKED_LENGTH);
}

/** Throws unless `json` holds an object of the current `formatVersion`. */
export function parseValue(json) {
  const { formatVersion, ...fields } = JSON.parse(json);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Unsupported formatVersion ${formatVersion}, expected ${FORMAT_VERSION}`);
  }
  return fields;
}

const isString = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isNumber = Number.isFinite;
const isIsoTime = (value) => isString(value) && isNumber(parseIsoTime(value).utcOffsetMin);
const allowNull = (isValid) => (value) => value === null || isValid(value);
const allowValues = (values) => (value) => values.includes(value);
const mapFields = (fields, isValid) => Object.fromEntries(fields.map((field) => [field, isValid]));

/** Plain predicates, because an export validates up to a million trials. */
function createValidator(fieldValidators) {
  const entries = Object.entries(fieldValidators);
  return (value) => Boolean(value) && entries.every((entry) => entry[1](value[entry[0]]));
}

export const isConfig = createValidator({
  id: allowValues(PROTOCOL_IDS),
  ...mapFields(['durationSec', ...TIMING_FIELDS], isNumber),
  feedback: isBoolean,
});

const isSession = createValidator({
  ...mapFields(['id', 'note', 'deviceInfo', 'appVersion'], isString),
  ...mapFields(['plannedDurationSec', 'actualDurationMs'], isNumber),
  protocolId: allowValues(PROTOCOL_IDS),
  configSnapshot: isConfig,
  participant: allowNull(isString),
  startedAt: isIsoTime,
  endedAt: allowNull(isIsoTime),
  status: allowValues(['running', 'completed', 'aborted']),
});

const isTrial = createValidator({
  ...mapFields(['index', 'isiMs', 'stimulusAtMs', 'frameIntervalMs'], isNumber),
  ...mapFields(['responseAtMs', 'rtMs'], allowNull(isNumber)),
  outcome: allowValues(OUTCOMES),
  timestampSource: allowValues(['os', 'handler', null]),
  isOnsetDelayed: isBoolean,
});

const isSummary = createValidator({
  ...mapFields(['trials', 'validCount', 'lapses', 'falseStarts', 'timeouts'], isNumber),
  ...mapFields(['meanRt', 'medianRt', 'sdRt', 'meanReciprocal'], allowNull(isNumber)),
});

/** Throws unless `json` holds a well-formed record of the session `sessionId`. */
export function parseRecord(json, sessionId) {
  const record = parseValue(json);
  const { session, trials, summary } = record;
  const isWellFormed =
    isSession(session) &&
    session.id === sessionId &&
    trials.every(isTrial) &&
    (session.status === 'running' || isSummary(summary));
  if (!isWellFormed) throw new Error(`Malformed record for sessionId "${sessionId}"`);
  return record;
}
