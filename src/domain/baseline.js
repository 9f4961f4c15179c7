import { hasSameTiming } from './protocols';
import { filterRows } from './sessionRows';
import { computeMedian } from './statistics';

const MIN_SESSION_COUNT = 3;
const MAX_SESSION_COUNT = 10;
const MIN_RT_COUNT = 10;
const MIN_DIFFERENCE_MS = 5;

/** Timeouts are outside the median, so a session with one could otherwise read as faster. */
function isComparable(row) {
  return row.status === 'completed' && row.timeouts === 0 && row.rtCount >= MIN_RT_COUNT;
}

function listBaselineRows(row, rows) {
  return filterRows(rows, { protocolId: row.config.id, participant: row.participant })
    .filter(
      (candidate) =>
        candidate.startTime.epochMs < row.startTime.epochMs &&
        candidate.status === 'completed' &&
        candidate.medianRt !== null &&
        candidate.config.feedback === row.config.feedback &&
        hasSameTiming(candidate.config, row.config),
    )
    .slice(0, MAX_SESSION_COUNT);
}

/**
 * Compares `row` with the same participant's earlier sessions in `rows` (newest first). Returns
 * null when `row` is not comparable, `{ comparison: 'pending', missingCount }` with too few
 * earlier sessions, or `{ comparison: 'same' | 'faster' | 'slower', usualRtMs, differenceMs }`.
 */
export function computeBaseline(row, rows) {
  if (!isComparable(row)) return null;

  const baselineRows = listBaselineRows(row, rows);
  if (baselineRows.length < MIN_SESSION_COUNT) {
    return { comparison: 'pending', missingCount: MIN_SESSION_COUNT - baselineRows.length };
  }

  const usualRtMs = computeMedian(baselineRows.map((baselineRow) => baselineRow.medianRt));
  const differenceMs = Math.abs(row.medianRt - usualRtMs);
  if (differenceMs < MIN_DIFFERENCE_MS) return { comparison: 'same', usualRtMs, differenceMs };
  return { comparison: row.medianRt < usualRtMs ? 'faster' : 'slower', usualRtMs, differenceMs };
}
