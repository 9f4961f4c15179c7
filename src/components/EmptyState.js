import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { RADII, SPACING } from '../constants/layout';
import { useLocale } from '../hooks/useLocale';
import { usePalette } from '../hooks/usePalette';

/** Fills the space of missing content. `action` holds the props of an optional button. */
export function EmptyState({ icon, tone = 'accent', title, message, action }) {
  const { tint } = usePalette().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tile, { backgroundColor: tint }]}>
        <Icon name={icon} size={34} tone={tone} />
      </View>
      <AppText variant="sheetTitle" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {action && <Button variant="primary" style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState() {
  const { strings } = useLocale();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={palette.accentFill}
        aria-label={strings.common.loading}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: 2 * SPACING.xl,
  },
  tile: {
    width: 72,
    height: 72,
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 180, marginTop: SPACING.md },
});
