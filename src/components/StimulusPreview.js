import { StyleSheet, Text, View } from 'react-native';

import { RADII, SPACING } from '../constants/layout';
import { TEST_COLORS } from '../constants/palette';
import { TYPE_SCALE } from '../constants/typeScale';

/** A still picture of the fixation box with `digits` as its counter. */
export function StimulusPreview({ digits }) {
  return (
    <View aria-hidden style={styles.box}>
      <Text allowFontScaling={false} style={styles.digits}>
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: 'center',
    alignItems: 'center',
    width: 168,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: TEST_COLORS.box,
  },
  digits: { ...TYPE_SCALE.headline, letterSpacing: 0, color: TEST_COLORS.stimulus },
});
