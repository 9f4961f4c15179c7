import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { DARK_PALETTE, TEST_COLORS } from '../constants/palette';

/** The geometry matches assets/mark.svg. */
export function Logo({ size = 40 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect
          x={1}
          y={1}
          width={98}
          height={98}
          rx={26}
          fill={DARK_PALETTE.card}
          stroke={DARK_PALETTE.border}
          strokeWidth={2}
        />
        <Path
          d="M20 38L34 71L48 45L62 71L72.5 46"
          fill="none"
          stroke={DARK_PALETTE.accentFill}
          strokeWidth={8.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={79} cy={30.5} r={7} fill={TEST_COLORS.stimulus} />
      </Svg>
    </View>
  );
}
