import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const START_OFFSET = 24;
const TIMING_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Slides its content up when it mounts. `withTiming` skips this under Reduce Motion. */
export function SlideIn({ style, ...viewProps }) {
  const offset = useSharedValue(START_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING_CONFIG)), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
