import { StyleSheet, View } from 'react-native';

import { TrendPlot } from './TrendPlot';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { describeQuantity } from '../../../components/MetricGrid';
import { OutcomeSymbol } from '../../../components/plot/Marks';
import { Row } from '../../../components/Row';
import { formatMetric } from '../../../components/summary/formatMetric';
import { FLEX } from '../../../constants/layout';
import { computeBaseline } from '../../../domain/baseline';
import { getHourOfDay } from '../../../domain/time';
import { useLocale } from '../../../hooks/useLocale';
import { usePalette } from '../../../hooks/usePalette';
import { useSessions } from '../../../hooks/useRuntime';

const TIME_OF_DAY_AXIS = {
  min: 0,
  max: 24,
  ticks: [0, 6, 12, 18],
  formatTick: (hour) => `${String(hour).padStart(2, '0')}:00`,
};

function createDateAxis(firstTime, lastTime, format) {
  const min = firstTime.epochMs;
  const max = Math.max(lastTime.epochMs, min + 1);
  const formatTick = (epochMs) => format.shortDay(epochMs === min ? firstTime : lastTime);
  return { min, max, ticks: [min, max], formatTick };
}

function LegendItem({ symbol, text }) {
  return (
    <Row gap="xs" style={FLEX.shrink}>
      {symbol}
      <AppText variant="caption" color="mutedText" style={FLEX.shrink}>
        {text}
      </AppText>
    </Row>
  );
}

function Legend({ hasTimeouts }) {
  const { trends } = useLocale().strings;
  const { tint, mark } = usePalette().tones.accent;
  const bandSymbol = (
    <View style={[styles.bandSymbol, { backgroundColor: tint, borderColor: mark }]} />
  );
  return (
    <Row gap="md" isWrapping style={styles.legend}>
      <LegendItem symbol={bandSymbol} text={trends.band} />
      {hasTimeouts && (
        <LegendItem symbol={<OutcomeSymbol outcome="timeout" />} text={trends.hasTimeout} />
      )}
    </Row>
  );
}

/** The two plots of a `trend` that has at least one point. */
export function TrendCards({ trend, metric, selectedPoint, onSelect }) {
  const locale = useLocale();
  const { strings, format } = locale;
  const { trends } = strings;
  const rows = useSessions((state) => state.rows);
  const { points } = trend;
  const first = points[0];
  const last = points.at(-1);
  const lowest = points.find((point) => point.value === trend.minValue);
  const highest = points.find((point) => point.value === trend.maxValue);
  const usualRtMs = metric === 'medianRt' && computeBaseline(last.row, rows)?.usualRtMs;
  const plotProps = { trend, metric, selectedPoint, onSelect };

  function describeValue(point) {
    return describeQuantity(formatMetric(metric, point.value, locale));
  }

  return (
    <>
      <Card
        title={trends.overTime}
        caption={format.details(
          trends.sessionCount(points.length),
          usualRtMs && trends.usual(format.number(usualRtMs)),
        )}
      >
        <TrendPlot
          testID="over-time-plot"
          isConnected
          xAxis={createDateAxis(first.row.startTime, last.row.startTime, format)}
          getX={(row) => row.startTime.epochMs}
          description={trends.overTimeDescription(
            trends.metrics[metric],
            points.length,
            describeValue(first),
            describeValue(last),
          )}
          {...plotProps}
        />
        <Legend hasTimeouts={points.some((point) => point.row.timeouts > 0)} />
      </Card>
      <Card title={trends.byTimeOfDay}>
        <TrendPlot
          testID="time-of-day-plot"
          xAxis={TIME_OF_DAY_AXIS}
          getX={(row) => getHourOfDay(row.startTime)}
          description={trends.timeOfDayDescription(
            trends.metrics[metric],
            describeValue(lowest),
            format.time(lowest.row.startTime),
            describeValue(highest),
            format.time(highest.row.startTime),
          )}
          {...plotProps}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
  bandSymbol: { width: 14, height: 10, borderRadius: 2, borderWidth: StyleSheet.hairlineWidth },
});
