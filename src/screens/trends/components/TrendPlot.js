import minBy from 'lodash/minBy';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Polyline, Rect } from 'react-native-svg';

import { Marks, OutcomeMarks } from '../../../components/plot/Marks';
import { PlotFrame } from '../../../components/plot/PlotFrame';
import { createLinearAxis } from '../../../domain/axis';
import { useLocale } from '../../../hooks/useLocale';
import { usePalette } from '../../../hooks/usePalette';

const PLOT_HEIGHT = 168;
const MIN_TICK_STEPS = { medianRt: 5, meanReciprocal: 0.1, lapses: 1 };
/** Above this count the connecting line is dropped, and the marks get smaller and translucent. */
const DENSE_POINT_COUNT = 60;
const MIN_BAND_HEIGHT = 2;
const BAND_OPACITY = 0.12;

function locatePoints(points, getX, { scaleX, scaleY }) {
  return points.map((point) => ({ point, x: scaleX(getX(point.row)), y: scaleY(point.value) }));
}

function TrendMarks({ trend, positions, selectedPoint, isConnected, plot }) {
  const palette = usePalette();
  const { mark } = palette.tones.accent;
  const { area, scaleY } = plot;
  const isDense = positions.length > DENSE_POINT_COUNT;
  const bandTop = scaleY(trend.upperQuartile);
  const bandHeight = Math.max(scaleY(trend.lowerQuartile) - bandTop, MIN_BAND_HEIGHT);
  const selected = positions.find((position) => position.point === selectedPoint);

  return (
    <>
      <Rect
        x={area.left}
        y={bandTop}
        width={area.right - area.left}
        height={bandHeight}
        fill={mark}
        opacity={BAND_OPACITY}
      />
      {isConnected && !isDense && (
        <Polyline
          points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={mark}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      <Marks
        positions={positions.filter(({ point }) => point.row.timeouts === 0)}
        radius={isDense ? 1.5 : 3.5}
        color={mark}
        opacity={isDense ? 0.6 : 1}
      />
      <OutcomeMarks
        outcome="timeout"
        positions={positions.filter(({ point }) => point.row.timeouts > 0)}
        radius={isDense ? 2.5 : 4}
      />
      <Circle
        cx={selected.x}
        cy={selected.y}
        r={7}
        fill="none"
        stroke={palette.primaryText}
        strokeWidth={1.75}
      />
    </>
  );
}

/** Selects the point nearest to a tap, so that a dense plot needs no precise aim. */
function TapArea({ testID, getPositions, onSelect }) {
  const gesture = Gesture.Tap()
    .withTestId(testID)
    .runOnJS(true)
    .onStart((tap) => {
      onSelect(minBy(getPositions(), ({ x, y }) => Math.hypot(x - tap.x, y - tap.y)).point);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID={testID} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Plots `trend` (from `computeTrend`) with its interquartile band, at `getX(row)` on `xAxis`. */
export function TrendPlot({
  testID,
  trend,
  metric,
  xAxis,
  getX,
  description,
  onSelect,
  ...marksProps
}) {
  const { format } = useLocale();
  const yAxis = createLinearAxis(trend.minValue, trend.maxValue, MIN_TICK_STEPS[metric]);
  const decimalCount = metric === 'meanReciprocal' ? 1 : 0;

  return (
    <PlotFrame
      xAxis={xAxis}
      yAxis={{ ...yAxis, formatTick: (tick) => format.number(tick, decimalCount) }}
      height={PLOT_HEIGHT}
      description={description}
      renderOverlay={(plot) => (
        <TapArea
          testID={testID}
          getPositions={() => locatePoints(trend.points, getX, plot)}
          onSelect={onSelect}
        />
      )}
    >
      {(plot) => (
        <TrendMarks
          trend={trend}
          positions={locatePoints(trend.points, getX, plot)}
          plot={plot}
          {...marksProps}
        />
      )}
    </PlotFrame>
  );
}
