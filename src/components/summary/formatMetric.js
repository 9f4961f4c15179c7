import { roundTo } from '../../domain/statistics';

const RT = { unit: 'ms' };
const SPEED = { unit: 'perSecond', decimalCount: 2 };
const RATIO = { unit: 'percent', factor: 100 };

/** A metric that is not listed is a count. */
const METRIC_FORMATS = {
  medianRt: RT,
  meanRt: RT,
  sdRt: RT,
  fastest10Mean: RT,
  slowest10Mean: RT,
  meanReciprocal: SPEED,
  slowest10MeanReciprocal: SPEED,
  timeOnTaskSlope: SPEED,
  performanceScore: RATIO,
  lapseProbability: RATIO,
};

/** Returns `{ label, explanation, value, unit }` of `metricKey` for display. */
export function formatMetric(metricKey, value, { strings, format }) {
  const description = strings.metrics[metricKey];
  if (metricKey === 'actualDurationMs') return { ...description, value: format.duration(value) };
  if (value === null) return { ...description, value: format.number(null) };

  const { unit, decimalCount = 0, factor = 1 } = METRIC_FORMATS[metricKey] ?? {};
  // Adding zero turns a rounded −0 into 0.
  const roundedValue = roundTo(value * factor, decimalCount) + 0;
  return {
    ...description,
    value: format.number(roundedValue, decimalCount),
    unit: strings.units[unit],
  };
}

/** Formats each of `metricKeys` from `values`, such as a summary. */
export function formatMetrics(metricKeys, values, locale) {
  return metricKeys.map((metricKey) => formatMetric(metricKey, values[metricKey], locale));
}
