import { AppState, Platform } from 'react-native';

/** Calls `onInterrupt` when the app leaves the foreground. Returns the unsubscribe function. */
export function subscribeToInterruptions(onInterrupt) {
  const subscriptions = [
    AppState.addEventListener('change', (appState) => {
      if (appState === 'inactive' || appState === 'background') onInterrupt();
    }),
  ];
  // Android stays `active` under the notification shade and reports only `blur`.
  if (Platform.OS === 'android') {
    subscriptions.push(AppState.addEventListener('blur', () => onInterrupt()));
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
