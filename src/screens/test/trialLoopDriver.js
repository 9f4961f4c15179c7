import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { reduceRun } from '../../domain/trialLoop/reducer';

function isInsideRectangle({ x, y }, rectangle) {
  const isInsideX = x >= rectangle.x && x < rectangle.x + rectangle.width;
  return isInsideX && y >= rectangle.y && y < rectangle.y + rectangle.height;
}

/**
 * Feeds frames and touches to the reducer, whose state is the shared value `run`, on the UI
 * runtime. `onStart()`, `onTrial(trial)` and `onEnd(finalRun)` are called on the JavaScript thread;
 * `onEnd` is called once, and last.
 */
export function createTrialLoopDriver(run, { onStart, onTrial, onEnd }) {
  let hasEnded = false;
  let stopRectangle = null;

  function reportStart() {
    if (!hasEnded) onStart();
  }

  function reportTrial(trial) {
    if (!hasEnded) onTrial(trial);
  }

  function reportEnd(finalRun) {
    if (hasEnded) return;
    hasEnded = true;
    onEnd(finalRun);
  }

  function dispatchEvent(event) {
    'worklet';
    const previousRun = run.get();
    const nextRun = reduceRun(previousRun, event, Math.random);
    if (nextRun === previousRun) return;
    run.set(nextRun);

    if (previousRun.phase === 'countdown' && nextRun.phase === 'running') scheduleOnRN(reportStart);
    nextRun.finishedTrials
      .slice(previousRun.finishedTrials.length)
      .forEach((trial) => scheduleOnRN(reportTrial, trial));
    if (nextRun.phase === 'ended') scheduleOnRN(reportEnd, nextRun);
  }

  function handleFrame({ timestamp }) {
    'worklet';
    dispatchEvent({ type: 'frame', timestampMs: timestamp, nowMs: performance.now() });
  }

  function handleTouchesDown() {
    'worklet';
    dispatchEvent({ type: 'touchStart', nowMs: performance.now() });
  }

  function handleTouchesUp({ numberOfTouches }, stateManager) {
    'worklet';
    if (numberOfTouches === 0) stateManager.fail();
  }

  function handleOsTouch(timestampMs) {
    'worklet';
    dispatchEvent({ type: 'osTouch', timestampMs, nowMs: performance.now() });
  }

  function stopRun() {
    'worklet';
    dispatchEvent({ type: 'abort', endReason: 'stopped' });
  }

  return {
    handleFrame,
    stopRun,

    // This gesture never activates: activation would cancel React Native's own touch events,
    // which carry the OS timestamp.
    responseGesture: Gesture.Manual()
      .withTestId('response-gesture')
      .onTouchesDown(handleTouchesDown)
      .onTouchesUp(handleTouchesUp),

    setStopRectangle(rectangle) {
      stopRectangle = rectangle;
    },

    sendOsTouch(touch) {
      // Android sends every finger to the first finger's view, including one that lands on Stop.
      if (stopRectangle && isInsideRectangle(touch, stopRectangle)) return;
      scheduleOnUI(handleOsTouch, touch.timestampMs);
    },

    /** Reduces on the JavaScript thread, because a paused app gets no further frame. */
    interruptRun() {
      const finalRun = reduceRun(
        run.get(),
        { type: 'abort', endReason: 'interrupted' },
        Math.random,
      );
      run.set(finalRun);
      reportEnd(finalRun);
    },
  };
}
