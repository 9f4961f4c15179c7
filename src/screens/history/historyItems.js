import { getDayNumber } from '../../domain/time';

/** Returns the list items of `rows`: a `day` heading before the `session` items of each day. */
export function buildHistoryItems(rows) {
  const dayNumbers = rows.map((row) => getDayNumber(row.startTime));
  const items = [];
  rows.forEach((row, index) => {
    const isFirstOfDay = dayNumbers[index] !== dayNumbers[index - 1];
    const isLastOfDay = dayNumbers[index] !== dayNumbers[index + 1];
    if (isFirstOfDay) items.push({ type: 'day', key: `day:${row.id}`, row });
    items.push({ type: 'session', key: row.id, row, isFirstOfDay, isLastOfDay });
  });
  return items;
}
