import { COUNTDOWN_MS } from './reducer';
import { getTimeSinceOnsetMs, isTimedOut } from './trials';

const BLANK = { layer: 'none', value: null };

function selectCountdown({ frame, countdownEndMs }) {
  'worklet';
  const remainingMs = frame ? Math.min(countdownEndMs - frame.endMs, COUNTDOWN_MS) : COUNTDOWN_MS;
  return { layer: 'countdown', value: Math.ceil(remainingMs / 1000) };
}

function selectStimulus(run) {
  'worklet';
  const { pendingResponse, frame, config } = run;
  // A frozen counter is an RT number, which must not show when feedback is off.
  if (pendingResponse && !config.feedback) return BLANK;
  const counterTimeMs = pendingResponse ? pendingResponse.frameEndMs : frame.endMs;
  if (isTimedOut(run, counterTimeMs)) return { layer: 'timeout', value: null };
  return { layer: 'stimulus', value: Math.floor(getTimeSinceOnsetMs(run, counterTimeMs) ?? 0) };
}

function selectFeedback({ finishedTrials, feedbackEndMs, frame, config }) {
  'worklet';
  if (feedbackEndMs === null || frame.endMs >= feedbackEndMs) return BLANK;
  const { outcome, rtMs } = finishedTrials[finishedTrials.length - 1];
  if (outcome === 'falseStart' || outcome === 'timeout') return { layer: outcome, value: null };
  return config.feedback ? { layer: 'feedback', value: Math.floor(rtMs) } : BLANK;
}

/**
 * Returns the one visible `layer` of the fixation box (`countdown`, `stimulus`, `feedback`,
 * `falseStart`, `timeout` or `none`) and the number that it shows.
 */
export function selectDisplay(run) {
  'worklet';
  if (run.phase === 'ended') return BLANK;
  if (run.phase === 'countdown') return selectCountdown(run);
  return run.trial.onsetMs === null ? selectFeedback(run) : selectStimulus(run);
}
