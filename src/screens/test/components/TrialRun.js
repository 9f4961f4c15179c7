import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/layout';
import { TEST_COLORS } from '../../../constants/palette';
import { TYPE_SCALE } from '../../../constants/typeScale';
import { createRun } from '../../../domain/trialLoop/reducer';
import { useInterruption } from '../../../hooks/useInterruption';
import { useLocale } from '../../../hooks/useLocale';
import { useRuntime } from '../../../hooks/useRuntime';
import { createTrialLoopDriver } from '../trialLoopDriver';
import { FixationBox } from './FixationBox';
import { StopControl } from './StopControl';

/** From the insets at launch: the live ones change with the system bars and would cause a commit. */
const CONTROL_TOP = (initialWindowMetrics?.insets.top ?? 0) + SPACING.md;

/**
 * Runs the countdown and the trials of `config`. It renders once, and reads `config` and
 * `listeners` (see `createTrialLoopDriver`) only when it mounts.
 */
export function TrialRun({ config, isPractice, listeners }) {
  const { test } = useLocale().strings;
  const { timing } = useRuntime().adapters;
  const run = useSharedValue(
    createRun({ config, isFrameStampedAtEnd: timing.isFrameStampedAtEnd }),
  );
  const [driver] = useState(() => createTrialLoopDriver(run, listeners));

  useFrameCallback(driver.handleFrame);
  useInterruption(driver.interruptRun);

  return (
    <>
      <GestureDetector gesture={driver.responseGesture}>
        <View
          testID="response-surface"
          accessible
          role="button"
          aria-label={test.responseSurface}
          style={styles.surface}
          {...timing.createTouchProps(driver.sendOsTouch)}
        />
      </GestureDetector>
      <FixationBox run={run} />
      {isPractice && (
        <View style={styles.practiceBadge}>
          <Text allowFontScaling={false} style={styles.practiceLabel}>
            {test.practiceLabel}
          </Text>
        </View>
      )}
      <StopControl
        run={run}
        top={CONTROL_TOP}
        onStop={driver.stopRun}
        onLayout={({ nativeEvent }) => driver.setStopRectangle(nativeEvent.layout)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  practiceBadge: {
    position: 'absolute',
    top: CONTROL_TOP,
    left: SPACING.xl,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  practiceLabel: { ...TYPE_SCALE.bodyStrong, color: TEST_COLORS.control },
});
