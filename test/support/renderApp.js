import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Modal } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { readStoredRecords } from './records';
import { App } from '../../App';
import { timing } from '../../src/adapters/timing';
import { createFakeDisplay } from '../fakes/fakeDisplay';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createFakeStorage } from '../fakes/fakeStorage';

/** Longer than a stack transition and than Results' touch guard. */
const SETTLE_MS = 800;

export function getHiddenElement(testId) {
  return screen.getByTestId(testId, { includeHiddenElements: true });
}

export function isLayerVisible(testId) {
  return getAnimatedStyle(getHiddenElement(testId)).opacity === 1;
}

export function getLayerText(testId) {
  return getHiddenElement(`${testId}-number`).props.jestAnimatedProps.value.text;
}

/** Renders the whole app on fakes, with the platform's real timing adapter, and drives it. */
export async function renderApp({
  storage = createFakeStorage(),
  files = createFakeFiles(),
  ...displayOptions
} = {}) {
  const display = createFakeDisplay({
    isFrameStampedAtEnd: timing.isFrameStampedAtEnd,
    ...displayOptions,
  });
  const interruptListeners = new Set();
  const adapters = {
    storage,
    files,
    timing,
    device: { description: 'Test phone', appVersion: '1.0.0' },
    haptics: { signalResponse: jest.fn(async () => {}), signalFalseStart: jest.fn(async () => {}) },
    systemUi: { hideSplash: jest.fn(), applyTheme: jest.fn() },
    subscribeToInterruptions(listener) {
      interruptListeners.add(listener);
      return () => interruptListeners.delete(listener);
    },
  };
  const onCommit = jest.fn();

  const app = {
    ...adapters,
    display,
    onCommit,
    advanceTo: (timeMs) => act(() => display.advanceTo(timeMs)),
    advanceBy: (durationMs) => app.advanceTo(display.nowMs + durationMs),

    /** In two steps, because what the first step renders can start more work. */
    async settle() {
      await app.advanceBy(SETTLE_MS / 2);
      await app.advanceBy(SETTLE_MS / 2);
    },

    async pressElement(element) {
      fireEvent.press(element);
      await app.settle();
    },
    pressTestId: (testId) => app.pressElement(screen.getAllByTestId(testId)[0]),
    /** Looks in the open sheet when there is one. */
    press(name, role = 'button') {
      const sheet = screen.UNSAFE_queryByType(Modal);
      return app.pressElement((sheet ? within(sheet) : screen).getByRole(role, { name }));
    },

    async typeText(testId, text) {
      fireEvent.changeText(screen.getByTestId(testId), text);
      await app.advanceBy(20);
    },

    async startCountdown({ protocolId = 'pvtb', buttonId = 'start-button' } = {}) {
      await app.pressTestId(`protocol-card-${protocolId}`);
      fireEvent.press(screen.getByTestId(buttonId));
    },

    /** Returns just after the countdown, in the first ISI. */
    async startTest(options) {
      await app.startCountdown(options);
      await app.advanceBy(3200);
    },

    /** Resolves with the end time of the frame that draws the next stimulus. */
    async advanceToOnset() {
      const stimulus = getHiddenElement('stimulus');
      const deadlineMs = display.nowMs + 11_000;
      await act(async () => {
        while (getAnimatedStyle(stimulus).opacity !== 1) {
          if (display.nowMs > deadlineMs) throw new Error(`No stimulus by ${deadlineMs} ms`);
          await display.drawFrame();
        }
      });
      return display.nowMs + display.frameIntervalMs;
    },

    sendHandlerEvent: (numberOfTouches = 1) =>
      getByGestureTestId('response-gesture').handlers.onTouchesDown({ numberOfTouches }),

    sendOsEvent(timestamp, position = { pageX: 100, pageY: 400 }) {
      fireEvent(screen.getByTestId('response-surface'), 'touchStart', {
        nativeEvent: { timestamp, ...position },
      });
      jest.advanceTimersByTime(0);
    },

    /** A touch at `touchMs`: the handler's event arrives 12 ms later, and the OS event 9 ms after it. */
    async touchAt(touchMs) {
      await app.advanceTo(touchMs + 12);
      app.sendHandlerEvent();
      await app.advanceBy(9);
      app.sendOsEvent(touchMs);
      await app.advanceBy(display.frameIntervalMs);
    },

    async respondAfter(rtMs) {
      await app.touchAt((await app.advanceToOnset()) + rtMs);
    },

    async holdStop() {
      await act(async () => getByGestureTestId('stop-gesture').handlers.onStart());
      await app.settle();
    },

    async interrupt() {
      await act(async () => interruptListeners.forEach((listener) => listener()));
      await app.settle();
    },

    /** Ends the running test, and resolves with its stored trials. */
    async collectTrials() {
      await app.advanceBy(400);
      await app.interrupt();
      return readStoredRecords(storage).at(-1).trials;
    },
  };

  render(
    <Profiler id="app" onRender={onCommit}>
      <App adapters={adapters} />
    </Profiler>,
  );
  await app.settle();
  return app;
}
