import Constants from 'expo-constants';

/** Browser stand-ins for the phone's adapters in src/adapters, apart from storage and files. */
export const browserAdapters = {
  device: { description: 'Browser preview', appVersion: Constants.expoConfig.version },

  haptics: { signalResponse: async () => {}, signalFalseStart: async () => {} },

  subscribeToInterruptions(onInterrupt) {
    function handleVisibilityChange() {
      if (document.visibilityState === 'hidden') onInterrupt();
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },

  systemUi: {
    hideSplash: () => performance.mark('splash-hidden'),
    applyTheme({ appearance, backgroundColor }) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
      document.body.style.backgroundColor = backgroundColor;
    },
  },

  timing: {
    isFrameStampedAtEnd: false,
    // A pointer event has the OS timestamp of a mouse press as well as that of a touch.
    createTouchProps: (onTouch) => ({
      onPointerDown: ({ nativeEvent }) =>
        onTouch({
          timestampMs: nativeEvent.timeStamp,
          x: nativeEvent.offsetX,
          y: nativeEvent.offsetY,
        }),
    }),
  },
};
