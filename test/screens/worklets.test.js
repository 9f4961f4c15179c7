import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as Reanimated from 'react-native-reanimated';
import * as Worklets from 'react-native-worklets';

import { renderApp } from '../support/renderApp';

// Jest runs worklets on one runtime, so a missing directive would fail only on a phone.

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...actual,
    useFrameCallback: jest.fn(actual.useFrameCallback),
    useAnimatedStyle: jest.fn(actual.useAnimatedStyle),
    useAnimatedProps: jest.fn(actual.useAnimatedProps),
  };
});

jest.mock('react-native-worklets', () => {
  const actual = jest.requireActual('react-native-worklets');
  return { __esModule: true, ...actual, scheduleOnUI: jest.fn(actual.scheduleOnUI) };
});

/** Worklets pass these to `scheduleOnRN`, which itself is a worklet only in the native build. */
const JAVASCRIPT_THREAD_FUNCTIONS = ['reportEnd', 'reportStart', 'reportTrial', 'scheduleOnRN'];

/** Returns every function that `roots` capture, directly or through other worklets. */
function collectFunctions(roots) {
  const functions = new Set(roots);
  for (const reachedFunction of functions) {
    Object.values(reachedFunction.__closure ?? {})
      .filter((value) => typeof value === 'function')
      .forEach((value) => functions.add(value));
  }
  return Array.from(functions);
}

function listFirstArguments(mockFunction) {
  return mockFunction.mock.calls.map(([firstArgument]) => firstArgument);
}

async function collectUiRuntimeFunctions() {
  const app = await renderApp();
  await app.startTest();
  Worklets.scheduleOnUI.mockClear();
  app.sendOsEvent(app.display.nowMs);
  const gestureCallbacks = ['response-gesture', 'stop-gesture']
    .flatMap((testId) => Object.values(getByGestureTestId(testId).handlers))
    .filter((value) => typeof value === 'function');
  const { useFrameCallback, useAnimatedStyle, useAnimatedProps } = Reanimated;
  const schedulers = [useFrameCallback, useAnimatedStyle, useAnimatedProps, Worklets.scheduleOnUI];
  return collectFunctions([...gestureCallbacks, ...schedulers.flatMap(listFirstArguments)]);
}

test('reaches the reducer, the display and the OS touch from the UI runtime', async () => {
  const names = (await collectUiRuntimeFunctions()).map(({ name }) => name);
  expect(names).toEqual(
    expect.arrayContaining(['classifyResponse', 'computeMedian', 'selectDisplay', 'handleOsTouch']),
  );
});

test('runs only worklets on the UI runtime', async () => {
  const plainFunctions = (await collectUiRuntimeFunctions()).filter(
    ({ __workletHash }) => !__workletHash,
  );
  expect(plainFunctions.map(({ name }) => name).sort()).toEqual(JAVASCRIPT_THREAD_FUNCTIONS);
});

test('captures every helper after it is defined', async () => {
  const undefinedCaptures = (await collectUiRuntimeFunctions()).flatMap(({ __closure = {} }) =>
    Object.keys(__closure).filter((name) => __closure[name] === undefined),
  );
  expect(undefinedCaptures).toEqual([]);
});
