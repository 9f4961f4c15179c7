import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Quantity } from '../../../components/MetricGrid';
import { Row } from '../../../components/Row';
import { formatMetric } from '../../../components/summary/formatMetric';
import { Touchable } from '../../../components/Touchable';
import { FLEX, RADII, SPACING } from '../../../constants/layout';
import { SCREEN_NAMES } from '../../../constants/screenNames';
import { useLocale } from '../../../hooks/useLocale';
import { createStyleHook } from '../../../hooks/usePalette';

/** The value of the selected `point`, which opens its session, between steps to its neighbours. */
export function SelectedPoint({ points, point, metric, onSelect }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  const { strings, format } = locale;
  const { row } = point;
  const index = points.indexOf(point);
  const { value, unit } = formatMetric(metric, point.value, locale);

  return (
    <Row style={FLEX.fill}>
      <IconButton
        icon="arrow-back"
        label={strings.trends.previous}
        isDisabled={index === 0}
        onPress={() => onSelect(points[index - 1])}
      />
      <Touchable
        testID="selected-point"
        accessibilityHint={strings.trends.openSession}
        style={styles.value}
        onPress={() => navigation.navigate(SCREEN_NAMES.sessionDetail, { sessionId: row.id })}
      >
        <View style={FLEX.fill}>
          {metric === 'lapses' ? (
            <AppText variant="cardTitle">{strings.outcomeCounts.lapse(point.value)}</AppText>
          ) : (
            <Quantity variant="cardTitle" value={value} unit={unit} />
          )}
          <AppText variant="caption" color="secondaryText">
            {format.details(
              format.dayAndTime(row.startTime),
              row.timeouts > 0 && strings.outcomeCounts.timeout(row.timeouts),
            )}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      </Touchable>
      <IconButton
        icon="arrow-forward"
        label={strings.trends.next}
        isDisabled={index === points.length - 1}
        onPress={() => onSelect(points[index + 1])}
      />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: palette.inset,
  },
}));
