import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { FLEX, RADII, SPACING } from '../../../constants/layout';
import { LIGHT_PALETTE } from '../../../constants/palette';
import { createStyleHook } from '../../../hooks/usePalette';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TIMING_CONFIG = { duration: 150 };

/** A labelled switch. The whole row is the touch target, which a bare `Switch` is too small for. */
export function SwitchRow({ title, caption, isOn, onChange, style }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING_CONFIG) }],
  }));

  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={caption}
      aria-checked={isOn}
      style={[styles.row, style]}
      onPress={() => onChange(!isOn)}
    >
      <View style={FLEX.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        {caption && (
          <AppText variant="caption" color="mutedText">
            {caption}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: palette.inputBorder,
  },
  activeTrack: { backgroundColor: palette.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_PALETTE.card,
  },
}));
