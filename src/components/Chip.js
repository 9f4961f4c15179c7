import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { FLEX, RADII, SPACING } from '../constants/layout';
import { createStyleHook } from '../hooks/usePalette';

export function Chip({ title, icon, isActive = false, ...touchableProps }) {
  const styles = useStyles();
  const tone = isActive ? 'accent' : undefined;
  return (
    <Touchable style={[styles.chip, isActive && styles.active]} {...touchableProps}>
      <AppText variant="captionStrong" tone={tone} numberOfLines={1} style={FLEX.shrink}>
        {title}
      </AppText>
      {icon && <Icon name={icon} size={14} tone={tone} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  active: { borderColor: palette.accentFill, backgroundColor: palette.tones.accent.tint },
}));
