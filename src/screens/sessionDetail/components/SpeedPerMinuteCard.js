import { Fragment } from 'react';
import { Rect } from 'react-native-svg';

import { Card, Divider } from '../../../components/Card';
import { PlotFrame, PlotLabel } from '../../../components/plot/PlotFrame';
import { StatisticsGrid } from '../../../components/summary/StatisticsGrid';
import { createIndexAxis } from '../../../domain/axis';
import { computeSpeedPerMinute } from '../../../domain/summary';
import { useLocale } from '../../../hooks/useLocale';
import { usePalette } from '../../../hooks/usePalette';

const PLOT_HEIGHT = 132;
const VALUE_LABEL_SPACE = 12;
const MAX_BAR_WIDTH = 44;
const MIN_TWO_DECIMAL_SLOT_WIDTH = 34;
const ADDED_STATISTIC_KEYS = ['timeOnTaskSlope', 'slowest10MeanReciprocal', 'lapseProbability'];

function SpeedBars({ speeds, plot }) {
  const palette = usePalette();
  const { format } = useLocale();
  const { area, scaleX, scaleY } = plot;
  const slotWidth = scaleX(2) - scaleX(1);
  const barWidth = Math.min(0.7 * slotWidth, MAX_BAR_WIDTH);

  return speeds.map((speed, minuteIndex) => {
    const centerX = scaleX(minuteIndex + 1);
    const top = scaleY(speed ?? 0);
    return (
      <Fragment key={minuteIndex}>
        <Rect
          x={centerX - barWidth / 2}
          y={top}
          width={barWidth}
          height={area.bottom - top}
          rx={4}
          fill={palette.tones.valid.mark}
        />
        <PlotLabel
          isStrong

          x={centerX}
          y={top - 5}
          textAnchor="middle"
          color={palette.secondaryText}
        >
          {format.number(speed, slotWidth < MIN_TWO_DECIMAL_SLOT_WIDTH ? 1 : 2)}
        </PlotLabel>
      </Fragment>
    );
  });
}

/** Mean response speed in each minute, and the statistics of change within the session. */
export function SpeedPerMinuteCard({ record }) {
  const { strings, format } = useLocale();
  const { detail } = strings;
  const speeds = computeSpeedPerMinute(record);
  const minutes = speeds.map((_, minuteIndex) => minuteIndex + 1);
  const speedTexts = speeds.map((speed) => format.number(speed, 2));

  return (
    <Card title={detail.perMinuteTitle} caption={detail.perMinuteHint}>
      <PlotFrame
        xAxis={{ ...createIndexAxis(speeds.length), ticks: minutes, formatTick: format.number }}
        // Each bar carries its value, so only the zero line is drawn.
        yAxis={{
          min: 0,
          max: Math.max(1, ...speeds),
          ticks: [0],
          formatTick: (tick) => `${tick} ${strings.units.perSecond}`,
        }}
        height={PLOT_HEIGHT}
        insets={{ top: VALUE_LABEL_SPACE, bottom: 0 }}
        description={detail.perMinuteDescription(speedTexts.join('; '))}
      >
        {(plot) => <SpeedBars speeds={speeds} plot={plot} />}
      </PlotFrame>
      <Divider />
      <StatisticsGrid record={record} metricKeys={ADDED_STATISTIC_KEYS} />
    </Card>
  );
}
