import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Quantity } from '../MetricGrid';
import { Pill } from '../Pill';

const COMPARISON_STYLES = {
  faster: { tone: 'valid', icon: 'arrow-down' },
  slower: { tone: 'lapse', icon: 'arrow-up' },
  same: { icon: 'reorder-two' },
  pending: { icon: 'hourglass-outline' },
};

/** The median RT, and how it compares with `baseline` (from `computeBaseline`). */
export function MedianHeadline({ medianRt, baseline }) {
  const { strings, format } = useLocale();
  return (
    <View style={styles.container}>
      <Quantity
        variant="headline"
        unitVariant="bodyStrong"
        value={format.number(medianRt)}
        unit={strings.summary.medianUnit}
      />
      {medianRt === null && (
        <AppText variant="caption" color="mutedText">
          {strings.summary.noRts}
        </AppText>
      )}
      {baseline && (
        <Pill
          text={strings.baseline[baseline.comparison](
            baseline.missingCount ?? format.number(baseline.differenceMs),
          )}
          {...COMPARISON_STYLES[baseline.comparison]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-start', gap: SPACING.xs } });
