import { computeMedian } from '../statistics';

const INITIAL_INTERVAL_MS = 1000 / 60;
const INTERVAL_SAMPLE_COUNT = 5;

/**
 * Returns the frame that follows `previousFrame` (null for the first). iOS stamps a frame with
 * its end (`isStampedAtEnd`); Android and browsers stamp it with its start. `nowMs` is
 * `performance.now()` in the frame's callback.
 */
export function advanceFrame(previousFrame, { timestampMs, nowMs }, isStampedAtEnd) {
  'worklet';
  const gapMs = previousFrame ? timestampMs - previousFrame.timestampMs : 0;
  const recentGapsMs = previousFrame
    ? previousFrame.recentGapsMs.concat(gapMs).slice(-INTERVAL_SAMPLE_COUNT)
    : [];
  const intervalMs = computeMedian(recentGapsMs) ?? INITIAL_INTERVAL_MS;
  return {
    timestampMs,
    startMs: isStampedAtEnd ? timestampMs - intervalMs : timestampMs,
    endMs: isStampedAtEnd ? timestampMs : timestampMs + intervalMs,
    intervalMs,
    gapMs,
    recentGapsMs,
    callbackNowMs: nowMs,
  };
}

/**
 * Converts a `performance.now()` reading to the clock of frames and touches. The two have
 * different origins: on iOS the UI runtime's `performance.now()` also counts device sleep.
 */
export function convertToFrameClock(frame, nowMs) {
  'worklet';
  return frame.startMs + (nowMs - frame.callbackNowMs);
}
