import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';

/** Lays children out horizontally. `gap` is a key of `SPACING`. */
export function Row({ gap = 'sm', isWrapping = false, isSpread = false, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
