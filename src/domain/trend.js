import { hasSameTiming } from './protocols';
import { filterRows } from './sessionRows';
import { computeQuantile, sortAscending } from './statistics';

/**
 * Selects one participant's series of `metric` from `rows` (newest first). `points` are oldest
 * first. `excludedCounts` has one count for each reason that a matching session is left out.
 */
export function computeTrend(rows, { protocolId, participant, metric }) {
  const matchingRows = filterRows(rows, { protocolId, participant });
  const completedRows = matchingRows.filter((row) => row.status === 'completed');
  const sameTimingRows = completedRows.filter((row) =>
    hasSameTiming(row.config, completedRows[0].config),
  );
  const points = sameTimingRows
    .filter((row) => row[metric] !== null)
    .map((row) => ({ row, value: row[metric] }))
    .reverse();
  const sortedValues = sortAscending(points.map((point) => point.value));

  return {
    points,
    minValue: computeQuantile(sortedValues, 0),
    lowerQuartile: computeQuantile(sortedValues, 0.25),
    upperQuartile: computeQuantile(sortedValues, 0.75),
    maxValue: computeQuantile(sortedValues, 1),
    excludedCounts: {
      aborted: matchingRows.length - completedRows.length,
      otherTiming: completedRows.length - sameTimingRows.length,
      noRt: sameTimingRows.length - points.length,
    },
  };
}
