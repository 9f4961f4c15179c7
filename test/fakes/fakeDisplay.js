const INITIAL_TIME_MS = 5000;

/**
 * Drives Jest's fake timers, `requestAnimationFrame` and `performance.now()` like a display at
 * `frameRateHz`. `nowMs` is the clock of frames and touches; `performance.now()` is ahead of it
 * by `performanceOffsetMs`.
 */
export function createFakeDisplay({
  isFrameStampedAtEnd,
  frameRateHz = 60,
  performanceOffsetMs = 0,
}) {
  const frameIntervalMs = 1000 / frameRateHz;
  const callbacks = new Map();
  let callbackCount = 0;
  let nextFrameMs = INITIAL_TIME_MS + frameIntervalMs;

  function moveClockTo(timeMs) {
    const wholeMsCount = Math.floor(timeMs) - Math.floor(display.nowMs);
    display.nowMs = timeMs;
    jest.advanceTimersByTime(wholeMsCount);
  }

  const display = {
    nowMs: INITIAL_TIME_MS,
    frameIntervalMs,

    async drawFrame() {
      moveClockTo(nextFrameMs);
      nextFrameMs += frameIntervalMs;
      const timestampMs = isFrameStampedAtEnd ? nextFrameMs : display.nowMs;
      const dueCallbacks = Array.from(callbacks.values());
      callbacks.clear();
      dueCallbacks.forEach((callback) => callback(timestampMs));
      await Promise.resolve();
    },

    async advanceTo(timeMs) {
      while (nextFrameMs <= timeMs) await display.drawFrame();
      moveClockTo(timeMs);
    },

    /** Lets `durationMs` pass without a frame. */
    stall(durationMs) {
      moveClockTo(display.nowMs + durationMs);
      while (nextFrameMs <= display.nowMs) nextFrameMs += frameIntervalMs;
    },
  };

  performance.now = () => display.nowMs + performanceOffsetMs;
  global.cancelAnimationFrame = (callbackId) => callbacks.delete(callbackId);
  global.requestAnimationFrame = (callback) => {
    callbackCount += 1;
    callbacks.set(callbackCount, callback);
    return callbackCount;
  };
  return display;
}
