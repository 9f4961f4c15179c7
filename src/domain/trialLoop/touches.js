import { convertToFrameClock } from './frameClock';
import { isPastDuration, recordResponse, recordTimeoutIfDue } from './trials';

// One physical touch arrives twice, in either order: from gesture-handler, without a timestamp,
// and from React Native's touch event, with the timestamp of the OS.

/** Touches closer than this are one physical tap: two fingers, a bounce, or the second event. */
const DEBOUNCE_MS = 100;
const MAX_OS_TIMESTAMP_AGE_MS = 1000;
const MAX_OS_TIMESTAMP_LEAD_MS = 100;
const OS_TIMESTAMP_TIMEOUT_MS = 100;
const OS_TIMESTAMP_TIMEOUT_FRAME_COUNT = 2;

function isWithinDebounce(previousMs, timeMs) {
  'worklet';
  return previousMs !== null && timeMs < previousMs + DEBOUNCE_MS;
}

/** Classifies the touch by `touchMs`, whatever was on screen when it arrived. */
function finalizeTouch(run, touchMs, timestampSource, random) {
  'worklet';
  const settledRun = { ...run, pendingResponse: null };
  if (isWithinDebounce(run.lastTouchMs, touchMs) || touchMs < run.trial.isiStartMs) {
    return settledRun;
  }

  const currentRun = recordTimeoutIfDue(settledRun, touchMs, random);
  if (currentRun.trial.onsetMs === null && isPastDuration(currentRun, touchMs)) return currentRun;
  return recordResponse({ ...currentRun, lastTouchMs: touchMs }, touchMs, timestampSource, random);
}

/** Opens a pending response, which `refineTouch` or `finalizePendingResponse` makes final. */
export function openPendingResponse(run, { nowMs }) {
  'worklet';
  const handlerMs = convertToFrameClock(run.frame, nowMs);
  const isDuplicate =
    run.pendingResponse !== null ||
    isWithinDebounce(run.lastTouchMs, handlerMs) ||
    isWithinDebounce(run.lastOsArrivalMs, handlerMs);
  if (isDuplicate) return run;
  return { ...run, pendingResponse: { handlerMs, frameEndMs: run.frame.endMs, frameCount: 0 } };
}

/** Finalizes the pending response, or the touch alone, at a plausible OS `timestampMs`. */
export function refineTouch(run, { timestampMs, nowMs }, random) {
  'worklet';
  const arrivalMs = convertToFrameClock(run.frame, nowMs);
  const referenceMs = run.pendingResponse ? run.pendingResponse.handlerMs : arrivalMs;
  const isPlausible =
    timestampMs >= referenceMs - MAX_OS_TIMESTAMP_AGE_MS &&
    timestampMs <= referenceMs + MAX_OS_TIMESTAMP_LEAD_MS;
  if (!isPlausible) return run;
  return finalizeTouch({ ...run, lastOsArrivalMs: arrivalMs }, timestampMs, 'os', random);
}

export function finalizePendingResponse(run, random) {
  'worklet';
  if (run.pendingResponse === null) return run;
  return finalizeTouch(run, run.pendingResponse.handlerMs, 'handler', random);
}

/** Counts a frame against the pending response, and stops waiting for an overdue OS timestamp. */
export function agePendingResponse(run, random) {
  'worklet';
  if (run.pendingResponse === null) return run;
  const frameCount = run.pendingResponse.frameCount + 1;
  const isOverdue =
    frameCount >= OS_TIMESTAMP_TIMEOUT_FRAME_COUNT &&
    run.frame.startMs >= run.pendingResponse.handlerMs + OS_TIMESTAMP_TIMEOUT_MS;
  if (isOverdue) return finalizePendingResponse(run, random);
  return { ...run, pendingResponse: { ...run.pendingResponse, frameCount } };
}
