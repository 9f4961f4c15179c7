import { computeMedian } from '../statistics';

const INITIAL_INTERVAL_MS = 1000 / 60;
const SAMPLE_COUNT = 5;

/** A gap of more than this many intervals holds a dropped frame. */
export const DROPPED_FRAME_INTERVAL_RATIO = 1.5;
/** A callback that runs later than this share of the interval may miss its display refresh. */
const MAX_LAG_INTERVAL_RATIO = 0.5;

/**
 * Returns how much later in its frame this callback runs than each recent callback ran in its own.
 * Each clock is compared only with itself, so their different origins cancel.
 */
function updateRelativeLags(previousFrame, gapMs, nowMs) {
  'worklet';
  const addedLagMs = nowMs - previousFrame.callbackNowMs - gapMs;
  return previousFrame.relativeLagsMs
    .concat(0)
    .slice(-SAMPLE_COUNT)
    .map((lagMs) => lagMs + addedLagMs);
}

/**
 * Returns the frame that follows `previousFrame` (null for the first). iOS stamps a frame with
 * its end (`isStampedAtEnd`); Android and browsers stamp it with its start. `nowMs` is
 * `performance.now()` in the frame's callback.
 */
export function advanceFrame(previousFrame, { timestampMs, nowMs }, isStampedAtEnd) {
  'worklet';
  const gapMs = previousFrame ? timestampMs - previousFrame.timestampMs : 0;
  const recentGapsMs = previousFrame
    ? previousFrame.recentGapsMs.concat(gapMs).slice(-SAMPLE_COUNT)
    : [];
  const relativeLagsMs = previousFrame ? updateRelativeLags(previousFrame, gapMs, nowMs) : [];
  const intervalMs = computeMedian(recentGapsMs) ?? INITIAL_INTERVAL_MS;
  return {
    timestampMs,
    startMs: isStampedAtEnd ? timestampMs - intervalMs : timestampMs,
    endMs: isStampedAtEnd ? timestampMs : timestampMs + intervalMs,
    intervalMs,
    gapMs,
    lagMs: Math.max(0, ...relativeLagsMs),
    callbackNowMs: nowMs,
    recentGapsMs,
    relativeLagsMs,
  };
}

/** False when the callback ran late, or when dropped frames have inflated `intervalMs`. */
export function hasReliableEnd({ lagMs, intervalMs, recentGapsMs }) {
  'worklet';
  return (
    lagMs <= MAX_LAG_INTERVAL_RATIO * intervalMs &&
    intervalMs <= DROPPED_FRAME_INTERVAL_RATIO * Math.min(...recentGapsMs)
  );
}

/**
 * Converts a `performance.now()` reading to the clock of frames and touches. The two have
 * different origins: on iOS the UI runtime's `performance.now()` also counts device sleep.
 */
export function convertToFrameClock(frame, nowMs) {
  'worklet';
  return frame.startMs + frame.lagMs + (nowMs - frame.callbackNowMs);
}
