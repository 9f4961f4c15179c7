import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { FLEX, SPACING } from '../constants/layout';
import { useLocale } from '../hooks/useLocale';
import { NO_VALUE } from '../i18n/numbers';

const MIN_THREE_COLUMN_WIDTH = 360;

/** A number with its smaller unit. */
export function Quantity({ value, unit, variant = 'metric', unitVariant = 'captionStrong' }) {
  return (
    <AppText variant={variant} color={value === NO_VALUE ? 'mutedText' : 'primaryText'}>
      {value}
      {unit && (
        <AppText variant={unitVariant} color="mutedText" style={styles.unit}>
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

/** The text that `Quantity` shows. */
export function describeQuantity({ value, unit }) {
  return unit ? `${value} ${unit}` : value;
}

/** Returns `{ label, value, unit }` as one phrase for screen readers. */
export function describeMetric(metric) {
  return `${metric.label}: ${describeQuantity(metric)}`;
}

/** Shows `metrics`, each `{ label, value, unit }`. With `onSelect` each one is a button. */
export function MetricGrid({ metrics, onSelect }) {
  const { strings } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_THREE_COLUMN_WIDTH;
  // Three metrics stay on one line where they fit, so that none is left alone on a second.
  const narrowCellStyle = metrics.length === 3 ? FLEX.grow : styles.halfWidth;
  const cellStyle = [styles.cell, isNarrow ? narrowCellStyle : styles.thirdWidth];

  return (
    <View style={styles.grid}>
      {metrics.map((metric) => {
        const content = (
          <>
            <Quantity value={metric.value} unit={metric.unit} />
            <AppText variant="caption" color="mutedText">
              {metric.label}
            </AppText>
          </>
        );
        return onSelect ? (
          <Touchable
            key={metric.label}
            label={describeMetric(metric)}
            accessibilityHint={strings.summary.explainAction}
            style={cellStyle}
            onPress={() => onSelect(metric)}
          >
            {content}
          </Touchable>
        ) : (
          <View
            key={metric.label}
            accessible
            role="group"
            aria-label={describeMetric(metric)}
            style={cellStyle}
          >
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: SPACING.xs },
  thirdWidth: { width: '33.33%' },
  halfWidth: { width: '50%', paddingRight: SPACING.md },
  unit: { letterSpacing: 0, fontVariant: [] },
});
