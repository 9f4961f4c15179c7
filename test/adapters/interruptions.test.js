import { AppState, Platform } from 'react-native';

import { subscribeToInterruptions } from '../../src/adapters/interruptions';

function emitAppStateEvent(eventName, appState) {
  AppState.addEventListener.mock.calls
    .filter(([subscribedName]) => subscribedName === eventName)
    .forEach(([, listener]) => listener(appState));
}

test.each([
  ['inactive', 1],
  ['background', 1],
  ['active', 0],
])('for the state %s, interrupts %i times', (appState, expectedCount) => {
  const onInterrupt = jest.fn();
  subscribeToInterruptions(onInterrupt);
  emitAppStateEvent('change', appState);
  expect(onInterrupt).toHaveBeenCalledTimes(expectedCount);
});

test('interrupts on blur on Android only', () => {
  const onInterrupt = jest.fn();
  subscribeToInterruptions(onInterrupt);
  emitAppStateEvent('blur');
  expect(onInterrupt).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
