/** Returns `{ outcome, text }` for each count. Timeouts are listed only when present. */
export function listOutcomeCounts(summary, strings) {
  const metricKeys = {
    valid: 'validCount',
    lapse: 'lapses',
    falseStart: 'falseStarts',
    ...(summary.timeouts > 0 && { timeout: 'timeouts' }),
  };
  return Object.entries(metricKeys).map(([outcome, metricKey]) => ({
    outcome,
    text: strings.outcomeCounts[outcome](summary[metricKey]),
  }));
}
