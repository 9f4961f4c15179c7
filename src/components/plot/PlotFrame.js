import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../constants/typeScale';
import { createScale } from '../../domain/axis';
import { usePalette } from '../../hooks/usePalette';

const Y_LABEL_WIDTH = 40;
const X_LABEL_HEIGHT = 22;
const MARK_PADDING = 8;
const LABEL_FONT_SIZE = 11;
/** The distance from the middle of a label to its baseline. */
export const LABEL_BASELINE_OFFSET = 4;

export function PlotLabel({ isStrong = false, color, ...textProps }) {
  const palette = usePalette();
  return (
    <SvgText
      fontFamily={isStrong ? FONTS.semibold : FONTS.regular}
      fontSize={LABEL_FONT_SIZE}
      fill={color ?? palette.mutedText}
      {...textProps}
    />
  );
}

function Axes({ xAxis, yAxis, plot, height }) {
  const palette = usePalette();
  const { area, scaleX, scaleY } = plot;
  return (
    <>
      {yAxis.ticks.map((tick) => (
        <Fragment key={tick}>
          <Line
            x1={area.left}
            x2={area.right}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={palette.border}
          />
          <PlotLabel x={0} y={scaleY(tick) + LABEL_BASELINE_OFFSET}>
            {yAxis.formatTick(tick)}
          </PlotLabel>
        </Fragment>
      ))}
      {xAxis.ticks.map((tick) => (
        <PlotLabel
          key={tick}
          x={scaleX(tick)}
          y={height - LABEL_BASELINE_OFFSET}
          textAnchor={scaleX(tick) > area.right - 2 * MARK_PADDING ? 'end' : 'middle'}
        >
          {xAxis.formatTick(tick)}
        </PlotLabel>
      ))}
    </>
  );
}

/**
 * The axes and scales that every plot shares. An axis comes from `domain/axis` and has a
 * `formatTick`. `insets` reserves `top` and `bottom` space outside the y axis. `children` and
 * `renderOverlay` are functions of `{ area, scaleX, scaleY }`; `description` is the text alternative.
 */
export function PlotFrame({
  xAxis,
  yAxis,
  height,
  description,
  hasAxes = true,
  insets = { top: 0, bottom: 0 },
  renderOverlay,
  children,
}) {
  const [width, setWidth] = useState(0);
  const area = {
    left: hasAxes ? Y_LABEL_WIDTH : 0,
    right: width,
    top: insets.top + MARK_PADDING,
    bottom: height - insets.bottom - (hasAxes ? X_LABEL_HEIGHT : MARK_PADDING),
  };
  const plot = {
    area,
    scaleX: createScale(xAxis, area.left + MARK_PADDING, area.right - MARK_PADDING),
    scaleY: createScale(yAxis, area.bottom, area.top),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            {hasAxes && <Axes xAxis={xAxis} yAxis={yAxis} plot={plot} height={height} />}
            {children(plot)}
          </Svg>
          {renderOverlay?.(plot)}
        </>
      )}
    </View>
  );
}
