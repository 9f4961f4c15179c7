const SHARED_DEFAULTS = { falseStartMs: 100, timeoutMs: 30000, feedback: true, updatedAt: null };
const LONG_DEFAULTS = { isiMinMs: 2000, isiMaxMs: 10000, lapseMs: 500, ...SHARED_DEFAULTS };

export const DEFAULT_CONFIGS = {
  pvtb: {
    id: 'pvtb',
    durationSec: 180,
    isiMinMs: 1000,
    isiMaxMs: 4000,
    lapseMs: 355,
    ...SHARED_DEFAULTS,
  },
  pvt5: { id: 'pvt5', durationSec: 300, ...LONG_DEFAULTS },
  pvt10: { id: 'pvt10', durationSec: 600, ...LONG_DEFAULTS },
};

export const PROTOCOL_IDS = Object.keys(DEFAULT_CONFIGS);

/** Inclusive editing limits. Every allowed `timeoutMs` exceeds every allowed `lapseMs`. */
export const TIMING_LIMITS = {
  isiMinMs: { min: 500, max: 20000 },
  isiMaxMs: { min: 500, max: 60000 },
  lapseMs: { min: 200, max: 1000 },
  falseStartMs: { min: 50, max: 200 },
  timeoutMs: { min: 5000, max: 60000 },
};

export const TIMING_FIELDS = Object.keys(TIMING_LIMITS);

export const PRACTICE_DURATION_SEC = 30;

export function hasSameTiming(firstConfig, secondConfig) {
  return TIMING_FIELDS.every((field) => firstConfig[field] === secondConfig[field]);
}

export function isCustomConfig(config) {
  return !hasSameTiming(config, DEFAULT_CONFIGS[config.id]);
}
