import { ActivityIndicator, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { CONTROL_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout';
import { createStyleHook, usePalette } from '../hooks/usePalette';

const CONTENT_COLORS = {
  primary: { color: 'onAccentFill' },
  secondary: { color: 'primaryText' },
  destructive: { tone: 'error' },
  link: { tone: 'accent' },
};
const DISABLED_CONTENT_COLOR = { color: 'mutedText' };

/** `variant` is a key of `CONTENT_COLORS`. A busy button keeps its size and ignores presses. */
export function Button({
  title,
  icon,
  variant = 'secondary',
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const palette = usePalette();
  const contentColor = isDisabled ? DISABLED_CONTENT_COLOR : CONTENT_COLORS[variant];
  const hasDisabledFill = isDisabled && variant !== 'link';

  return (
    <Touchable
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], hasDisabledFill && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} {...contentColor} />}
        <AppText variant="bodyStrong" style={styles.title} {...contentColor}>
          {title}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          style={styles.spinner}
          color={variant === 'primary' ? palette.onAccentFill : palette.secondaryText}
        />
      )}
    </Touchable>
  );
}

export function IconButton({ icon, tone, isDisabled = false, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.iconButton, isDisabled && styles.dimmed]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => {
  const outline = { backgroundColor: palette.card, borderColor: palette.border };
  const frame = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
  };
  return {
    button: {
      ...frame,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    primary: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
    secondary: outline,
    destructive: { backgroundColor: palette.tones.error.tint, borderWidth: 0 },
    link: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.xs, borderWidth: 0 },
    disabled: { backgroundColor: palette.inset, borderColor: palette.inset },
    content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: { flexShrink: 1, textAlign: 'center' },
    hidden: { opacity: 0 },
    spinner: { position: 'absolute' },
    iconButton: { ...frame, ...outline },
    dimmed: { opacity: 0.4 },
  };
});
