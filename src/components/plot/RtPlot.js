import { memo } from 'react';
import { Line, Rect } from 'react-native-svg';

import { OutcomeMarks } from './Marks';
import { LABEL_BASELINE_OFFSET, PlotFrame, PlotLabel } from './PlotFrame';
import { createIndexAxis, createLogAxis } from '../../domain/axis';
import { hasScoredRt } from '../../domain/summary';
import { useLocale } from '../../hooks/useLocale';
import { usePalette } from '../../hooks/usePalette';
import { listOutcomeCounts } from '../summary/outcomeCounts';

const FULL_AXIS_HEIGHT = 148;
const COMPACT_AXIS_HEIGHT = 64;
const LANE_HEIGHT = 18;
const LANE_GAP = 6;
const LEGEND_HEIGHT = 16;
const LEGEND_LINE_WIDTH = 20;
const MAX_AXIS_START_MS = 200;
const DENSE_TRIAL_COUNT = 100;

/** The axis always includes the lapse line, and starts at 200 ms or lower. */
function createRtAxis(scoredTrials, lapseMs) {
  const rtsMs = scoredTrials.map((trial) => trial.rtMs);
  return createLogAxis(Math.min(MAX_AXIS_START_MS, ...rtsMs), Math.max(1.2 * lapseMs, ...rtsMs));
}

/** A strip outside the RT axis for an outcome that has no RT to plot. */
function Lane({ outcome, trials, centerY, label, plot, radius }) {
  const tone = usePalette().tones[outcome];
  const { area, scaleX } = plot;
  if (trials.length === 0) return null;
  return (
    <>
      {label && (
        <>
          <Rect
            x={area.left}
            y={centerY - LANE_HEIGHT / 2}
            width={area.right - area.left}
            height={LANE_HEIGHT}
            rx={LANE_HEIGHT / 2}
            fill={tone.tint}
          />
          <PlotLabel x={0} y={centerY + LABEL_BASELINE_OFFSET} color={tone.text}>
            {label}
          </PlotLabel>
        </>
      )}
      <OutcomeMarks
        outcome={outcome}
        radius={radius}
        positions={trials.map((trial) => ({ x: scaleX(trial.index), y: centerY }))}
      />
    </>
  );
}

function LapseLine({ y, left, right }) {
  const { mark } = usePalette().tones.lapse;
  return <Line x1={left} x2={right} y1={y} y2={y} stroke={mark} strokeDasharray="4 4" />;
}

/** Names the lapse line above the plot, where no mark can cover the text. */
function LapseLegend({ text, right }) {
  const { lapse } = usePalette().tones;
  const y = LEGEND_HEIGHT / 2;
  return (
    <>
      <PlotLabel
        isStrong
        x={right - LEGEND_LINE_WIDTH - 6}
        y={y + LABEL_BASELINE_OFFSET}
        textAnchor="end"
        color={lapse.text}
      >
        {text}
      </PlotLabel>
      <LapseLine y={y} left={right - LEGEND_LINE_WIDTH} right={right} />
    </>
  );
}

/**
 * RT by trial on a logarithmic axis, with the lapse line. `isCompact` omits axes and labels. It is
 * memoized, because each of its screens renders again on every keystroke in a text field.
 */
export const RtPlot = memo(function RtPlot({ record, isCompact = false }) {
  const { strings, format } = useLocale();
  const { trials, summary } = record;
  const { lapseMs, timeoutMs } = record.session.configSnapshot;
  const selectTrials = (outcome) => trials.filter((trial) => trial.outcome === outcome);
  const getLabel = (label) => (isCompact ? null : label);

  const laneGap = isCompact ? 0 : LANE_GAP;
  const laneSpace = LANE_HEIGHT + laneGap;
  const legendHeight = isCompact ? 0 : LEGEND_HEIGHT;
  const insets = {
    top: legendHeight + (summary.timeouts > 0 ? laneSpace : 0),
    bottom: summary.falseStarts > 0 ? laneSpace : 0,
  };
  const radius = isCompact || trials.length > DENSE_TRIAL_COUNT ? 2.25 : 3;
  const outcomeCounts = listOutcomeCounts(summary, strings).map((count) => count.text);

  return (
    <PlotFrame
      xAxis={{ ...createIndexAxis(trials.length), formatTick: format.number }}
      yAxis={{ ...createRtAxis(trials.filter(hasScoredRt), lapseMs), formatTick: format.number }}
      height={(isCompact ? COMPACT_AXIS_HEIGHT : FULL_AXIS_HEIGHT) + insets.top + insets.bottom}
      hasAxes={!isCompact}
      insets={insets}
      description={strings.summary.plotDescription(
        trials.length,
        lapseMs,
        outcomeCounts.join(', '),
      )}
    >
      {(plot) => (
        <>
          {!isCompact && (
            <LapseLegend text={strings.summary.lapseLine(lapseMs)} right={plot.area.right} />
          )}
          <LapseLine y={plot.scaleY(lapseMs)} left={plot.area.left} right={plot.area.right} />
          {['valid', 'lapse'].map((outcome) => (
            <OutcomeMarks
              key={outcome}
              outcome={outcome}
              radius={radius}
              positions={selectTrials(outcome).map((trial) => ({
                x: plot.scaleX(trial.index),
                y: plot.scaleY(trial.rtMs),
              }))}
            />
          ))}
          <Lane
            outcome="timeout"
            trials={selectTrials('timeout')}
            centerY={plot.area.top - laneGap - LANE_HEIGHT / 2}
            label={getLabel(`${format.number(timeoutMs / 1000)} ${strings.units.seconds}`)}
            plot={plot}
            radius={radius}
          />
          <Lane
            outcome="falseStart"
            trials={selectTrials('falseStart')}
            centerY={plot.area.bottom + laneGap + LANE_HEIGHT / 2}
            label={getLabel(strings.summary.falseStartLane)}
            plot={plot}
            radius={radius}
          />
        </>
      )}
    </PlotFrame>
  );
});
