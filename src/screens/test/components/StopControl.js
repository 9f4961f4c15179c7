import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { Icon } from '../../../components/Icon';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { TEST_COLORS } from '../../../constants/palette';
import { TYPE_SCALE } from '../../../constants/typeScale';
import { useLocale } from '../../../hooks/useLocale';

const HOLD_DURATION_MS = 1000;
const HINT_DURATION_MS = 1500;
const CONTROL_WIDTH = 92;

/** `withTiming` would be skipped under Reduce Motion, so the hold follows the frame clock. */
function getFrameTimeMs(run) {
  'worklet';
  return run.get().frame?.startMs ?? 0;
}

/** `hold` is the shared value `{ isHeld, changedAtMs }`, or null before the first press. */
function createStopGesture(run, hold, onStop) {
  return Gesture.LongPress()
    .withTestId('stop-gesture')
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(TOUCH_TARGET_SIZE)
    .onBegin(() => {
      'worklet';
      hold.set({ isHeld: true, changedAtMs: getFrameTimeMs(run) });
    })
    .onStart(onStop)
    .onFinalize(() => {
      'worklet';
      hold.set({ isHeld: false, changedAtMs: getFrameTimeMs(run) });
    });
}

/** Calls the worklet `onStop` after a 1 s long-press. A shorter press shows how to stop. */
export function StopControl({ run, top, onStop, onLayout }) {
  const { test } = useLocale().strings;
  const hold = useSharedValue(null);
  const gesture = useMemo(() => createStopGesture(run, hold, onStop), [hold, onStop, run]);

  const progressStyle = useAnimatedStyle(() => {
    const heldMs = hold.get()?.isHeld ? getFrameTimeMs(run) - hold.get().changedAtMs : 0;
    // A number, unlike a transform array, compares equal and so causes no update while idle.
    return { width: Math.min(heldMs / HOLD_DURATION_MS, 1) * CONTROL_WIDTH };
  });

  const hintStyle = useAnimatedStyle(() => {
    if (hold.get() === null) return { opacity: 0 };
    const { isHeld, changedAtMs } = hold.get();
    return { opacity: isHeld || getFrameTimeMs(run) < changedAtMs + HINT_DURATION_MS ? 1 : 0 };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="stop-button"
          accessible
          role="button"
          aria-label={test.stop}
          accessibilityHint={test.holdToStop}
          accessibilityActions={[{ name: 'activate' }]}
          style={[styles.control, { top }]}
          onAccessibilityAction={() => scheduleOnUI(onStop)}
          onLayout={onLayout}
        >
          <Animated.View style={[styles.progress, progressStyle]} />
          <Icon name="stop-circle-outline" color="mutedText" />
          <Text allowFontScaling={false} selectable={false} style={styles.label}>
            {test.stop}
          </Text>
        </View>
      </GestureDetector>
      <Animated.View
        testID="stop-hint"
        aria-hidden
        style={[styles.hint, { top: top + TOUCH_TARGET_SIZE }, hintStyle]}
      >
        <Text allowFontScaling={false} style={styles.label}>
          {test.holdToStop}
        </Text>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    right: SPACING.lg,
    width: CONTROL_WIDTH,
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  progress: { position: 'absolute', left: 0, height: '100%', backgroundColor: TEST_COLORS.box },
  label: { ...TYPE_SCALE.bodyStrong, color: TEST_COLORS.control },
  hint: { position: 'absolute', right: SPACING.xl, paddingTop: SPACING.sm, pointerEvents: 'none' },
});
