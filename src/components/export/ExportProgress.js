import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../hooks/usePalette';
import { AppText } from '../AppText';

export function ExportProgress({ processedCount, sessionCount }) {
  const styles = useStyles();
  const text = useLocale().strings.export.progress(processedCount, sessionCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={sessionCount}
      aria-valuenow={processedCount}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * processedCount) / sessionCount}%` }]} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: palette.inset },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: palette.accentFill },
}));
