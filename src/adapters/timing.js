import { Platform } from 'react-native';

export const timing = {
  /** Frame callbacks get `CADisplayLink.targetTimestamp` on iOS and the vsync time on Android. */
  isFrameStampedAtEnd: Platform.OS === 'ios',

  /** Returns the View props that call `onTouch({ timestampMs, x, y })` with the time of the OS. */
  createTouchProps: (onTouch) => ({
    onTouchStart: ({ nativeEvent }) =>
      onTouch({ timestampMs: nativeEvent.timestamp, x: nativeEvent.pageX, y: nativeEvent.pageY }),
  }),
};
