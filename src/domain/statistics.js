import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';

export function roundTo(value, decimalCount) {
  'worklet';
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sortAscending(values) {
  'worklet';
  return values.slice().sort((first, second) => first - second);
}

/** Interpolates linearly between ranks (R's type 7). Returns null for no values. */
export function computeQuantile(sortedValues, probability) {
  'worklet';
  if (sortedValues.length === 0) return null;
  const rank = (sortedValues.length - 1) * probability;
  const lowerValue = sortedValues[Math.floor(rank)];
  const upperValue = sortedValues[Math.ceil(rank)];
  return lowerValue + (upperValue - lowerValue) * (rank - Math.floor(rank));
}

export function computeMedian(values) {
  'worklet';
  return computeQuantile(sortAscending(values), 0.5);
}

export function computeMean(values) {
  return values.length === 0 ? null : mean(values);
}

/** Sample standard deviation (n − 1). Returns null below two values. */
export function computeSampleSd(values) {
  if (values.length < 2) return null;
  const meanValue = mean(values);
  return Math.sqrt(sumBy(values, (value) => (value - meanValue) ** 2) / (values.length - 1));
}

/** Least-squares slope of `y` on `x`. `points` must hold two distinct `x` values. */
export function computeSlope(points) {
  const meanX = mean(points.map((point) => point.x));
  const meanY = mean(points.map((point) => point.y));
  const crossProductSum = sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY));
  return crossProductSum / sumBy(points, ({ x }) => (x - meanX) ** 2);
}
