import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../hooks/usePalette';

/** Each shape is path data relative to its centre, for a nominal `radius`. */
const SHAPES = {
  circle: (radius) =>
    `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`,
  diamond(radius) {
    const size = 1.5 * radius;
    return `m0 ${-size}l${size} ${size}l${-size} ${size}l${-size} ${-size}z`;
  },
  cross(radius) {
    const size = 2 * radius;
    return `m${-radius} ${-radius}l${size} ${size}m0 ${-size}l${-size} ${size}`;
  },
  triangle(radius) {
    const size = 1.5 * radius;
    return `m0 ${-size}l${size} ${1.75 * size}h${-2 * size}z`;
  },
};

const OUTCOME_SHAPES = {
  valid: 'circle',
  lapse: 'diamond',
  falseStart: 'cross',
  timeout: 'triangle',
};

const FINE_GRID_SIZE = 0.5;
/** This many marks overlap so much that a grid of one radius looks the same. */
const COARSE_GRID_MARK_COUNT = 2000;

/**
 * Draws all `positions` (`{ x, y }`) as one path. Positions are snapped to a grid and drawn once
 * each, so the path's size is bounded by the plot's area.
 */
export function Marks({ positions, shape = 'circle', radius, color, ...pathProps }) {
  if (positions.length === 0) return null;
  const gridSize = positions.length > COARSE_GRID_MARK_COUNT ? radius : FINE_GRID_SIZE;
  const snapToGrid = (value) => Math.round(value / gridSize) * gridSize;
  const centers = new Set(positions.map(({ x, y }) => `M${snapToGrid(x)} ${snapToGrid(y)}`));
  const shapeData = SHAPES[shape](radius);
  const paint =
    shape === 'cross'
      ? { fill: 'none', stroke: color, strokeWidth: 1.75, strokeLinecap: 'round' }
      : { fill: color };
  return <Path d={Array.from(centers).join(shapeData) + shapeData} {...paint} {...pathProps} />;
}

export function OutcomeMarks({ outcome, ...marksProps }) {
  const { mark } = usePalette().tones[outcome];
  return <Marks shape={OUTCOME_SHAPES[outcome]} color={mark} {...marksProps} />;
}

/** The mark of `outcome` at text size, for pills and legends. */
export function OutcomeSymbol({ outcome }) {
  return (
    <Svg width={10} height={10}>
      <OutcomeMarks outcome={outcome} positions={[{ x: 5, y: 5 }]} radius={3.25} />
    </Svg>
  );
}
