import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CardSlice } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { describeMetric, Quantity } from '../../../components/MetricGrid';
import { StatusPill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { formatMetric } from '../../../components/summary/formatMetric';
import { Touchable } from '../../../components/Touchable';
import { FLEX, SPACING } from '../../../constants/layout';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../hooks/useLocale';

/** One session. It is a checkbox while `isSelecting`, and a button otherwise. */
export function HistoryRow({ item, isSelecting, isSelected, onPress, onLongPress }) {
  const locale = useLocale();
  const { strings, format } = locale;
  const isLargeText = useIsLargeText();
  const { row } = item;
  const median = formatMetric('medianRt', row.medianRt, locale);
  const lapses = strings.outcomeCounts.lapse(row.lapses);
  const label = format.details(
    format.dayAndTime(row.startTime),
    format.protocol(row.config),
    row.participant,
    strings.statuses[row.status],
    describeMetric(median),
    lapses,
  );

  return (
    <CardSlice isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
      <Touchable
        testID="history-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        label={label}
        style={styles.row}
        onPress={() => onPress(row)}
        onLongPress={() => onLongPress(row)}
      >
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accentFill' : 'inputBorder'}
          />
        )}
        <View style={styles.description}>
          <AppText variant="bodyStrong">
            {format.details(format.time(row.startTime), format.protocol(row.config))}
          </AppText>
          <Row isWrapping={isLargeText}>
            {row.participant && (
              <AppText variant="caption" color="mutedText" numberOfLines={1} style={FLEX.shrink}>
                {row.participant}
              </AppText>
            )}
            <View>
              <StatusPill status={row.status} isQuiet />
            </View>
          </Row>
        </View>
        <View style={styles.result}>
          <Quantity value={median.value} unit={median.unit} />
          <AppText variant="caption" color="mutedText">
            {lapses}
          </AppText>
        </View>
      </Touchable>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  description: { flex: 1, gap: 2 },
  result: { alignItems: 'flex-end' },
});
