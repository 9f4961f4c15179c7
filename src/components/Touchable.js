import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../constants/layout';

/** The base of every control: a role, a full-size touch target and a pressed state. */
export function Touchable({ role = 'button', label, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
