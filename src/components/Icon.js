import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '../constants/layout';
import { usePalette } from '../hooks/usePalette';

/** A decorative icon. `color` and `tone` work as in `AppText`. */
export function Icon({ name, size = 20, color = 'primaryText', tone }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Ionicons name={name} size={size} color={tone ? palette.tones[tone].text : palette[color]} />
    </View>
  );
}

export function IconTile({ name, tone = 'accent' }) {
  const { tint } = usePalette().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={name} size={22} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
