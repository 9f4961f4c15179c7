import { advanceFrame } from './frameClock';
import {
  agePendingResponse,
  finalizePendingResponse,
  openPendingResponse,
  refineTouch,
} from './touches';
import {
  flagDelayedOnset,
  getSessionOffsetMs,
  isPastDuration,
  recordTimeoutIfDue,
  showStimulusIfDue,
  startTrial,
} from './trials';

export const COUNTDOWN_MS = 3000;

const MAX_FRAME_GAP_MS = 1000;
/** A touch stamped before the timeout can arrive after it, so the timeout is final this late. */
const TIMEOUT_GRACE_MS = 100;

/** Returns the state of a run before its first frame. Its times are on the frame clock. */
export function createRun({ config, isFrameStampedAtEnd }) {
  return {
    config,
    isFrameStampedAtEnd,
    phase: 'countdown',
    frame: null,
    countdownEndMs: null,
    startMs: null,
    trial: null,
    finishedTrials: [],
    feedbackEndMs: null,
    pendingResponse: null,
    lastTouchMs: null,
    lastOsArrivalMs: null,
    endReason: null,
    durationMs: 0,
  };
}

/** Ends the run at `endOffsetMs`, or at the end of its last trial when that is later. */
function endRun(run, endReason, endOffsetMs) {
  'worklet';
  const durationMs = Math.max(endOffsetMs, getSessionOffsetMs(run, run.trial.isiStartMs));
  return { ...run, phase: 'ended', endReason, durationMs };
}

/** Keeps the finished trials and a pending response, and drops an unanswered stimulus. */
function abortRun(run, endReason, random) {
  'worklet';
  if (run.phase === 'countdown') return { ...run, phase: 'ended', endReason };
  const abortMs = run.frame.startMs;
  const settledRun = recordTimeoutIfDue(finalizePendingResponse(run, random), abortMs, random);
  return endRun(settledRun, endReason, getSessionOffsetMs(run, abortMs));
}

function advanceCountdown(run, random) {
  'worklet';
  const frameEndMs = run.frame.endMs;
  const countdownEndMs = run.countdownEndMs ?? frameEndMs + COUNTDOWN_MS;
  if (frameEndMs < countdownEndMs) return { ...run, countdownEndMs };
  return startTrial({ ...run, phase: 'running', startMs: frameEndMs }, frameEndMs, random);
}

function advanceTrials(run, random) {
  'worklet';
  const agedRun = agePendingResponse(run, random);
  // The timeout, the session end and the onset all depend on the time of a pending response.
  if (agedRun.pendingResponse !== null) return agedRun;

  const currentRun = recordTimeoutIfDue(agedRun, run.frame.startMs - TIMEOUT_GRACE_MS, random);
  if (currentRun.trial.onsetMs !== null) return currentRun;
  if (isPastDuration(currentRun, run.frame.startMs)) {
    return endRun(currentRun, 'completed', run.config.durationSec * 1000);
  }
  return showStimulusIfDue(currentRun);
}

function reduceFrame(run, event, random) {
  'worklet';
  const frame = advanceFrame(run.frame, event, run.isFrameStampedAtEnd);
  if (frame.gapMs > MAX_FRAME_GAP_MS) return abortRun(run, 'interrupted', random);
  if (run.phase === 'countdown') return advanceCountdown({ ...run, frame }, random);
  return advanceTrials(flagDelayedOnset({ ...run, frame }, run.frame), random);
}

/** False during the countdown, and during a frame gap that will abort the run. */
function isAcceptingTouches(run, nowMs) {
  'worklet';
  return run.phase === 'running' && nowMs - run.frame.callbackNowMs <= MAX_FRAME_GAP_MS;
}

/**
 * Returns the state of `run` after `event`. `nowMs` is `performance.now()` on arrival.
 *
 * - `{ type: 'frame', timestampMs, nowMs }`
 * - `{ type: 'touchStart', nowMs }`, from gesture-handler
 * - `{ type: 'osTouch', timestampMs, nowMs }`
 * - `{ type: 'abort', endReason: 'stopped' | 'interrupted' }`
 */
export function reduceRun(run, event, random) {
  'worklet';
  if (run.phase === 'ended') return run;
  switch (event.type) {
    case 'frame':
      return reduceFrame(run, event, random);
    case 'touchStart':
      return isAcceptingTouches(run, event.nowMs) ? openPendingResponse(run, event) : run;
    case 'osTouch':
      return isAcceptingTouches(run, event.nowMs) ? refineTouch(run, event, random) : run;
    case 'abort':
      return abortRun(run, event.endReason, random);
    default:
      throw new Error(`Unknown event.type "${event.type}"`);
  }
}
