/** An axis is `{ min, max, ticks, isLogarithmic }`, with `min < max`. */

const MAX_TICK_COUNT = 6;
/** Tick positions within one power of ten, from dense to sparse. */
const LOG_TICK_SETS = [[1, 1.5, 2, 3, 4, 5, 7], [1, 2, 5], [1, 3], [1]];
const LOG_PADDING_FACTOR = 1.06;

/** Covers `minValue` to `maxValue` with round ticks that are at least `minStep` apart. */
export function createLinearAxis(minValue, maxValue, minStep) {
  const roughStep = Math.max((maxValue - minValue) / 4, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude >= roughStep);
  // Equal values get a step on each side, unless that would go below zero.
  const paddingCount = minValue === maxValue ? 1 : 0;
  const firstIndex = Math.max(0, Math.floor(minValue / step) - paddingCount);
  const lastIndex = Math.ceil(maxValue / step) + paddingCount;
  const ticks = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => (firstIndex + offset) * step,
  );
  return { min: ticks[0], max: ticks.at(-1), ticks, isLogarithmic: false };
}

function listLogTicks(min, max, factors) {
  const ticks = [];
  for (let magnitude = 1; magnitude <= max; magnitude *= 10) {
    ticks.push(...factors.map((factor) => factor * magnitude));
  }
  return ticks.filter((tick) => tick >= min && tick <= max);
}

/** Covers `minValue` to `maxValue`, both at least 1, with a small margin. */
export function createLogAxis(minValue, maxValue) {
  const min = minValue / LOG_PADDING_FACTOR;
  const max = maxValue * LOG_PADDING_FACTOR;
  const ticks = LOG_TICK_SETS.map((factors) => listLogTicks(min, max, factors)).find(
    (candidateTicks) => candidateTicks.length <= MAX_TICK_COUNT,
  );
  return { min, max, ticks, isLogarithmic: true };
}

/** Centres each of the positions 1 to `count` in a slot of equal width. */
export function createIndexAxis(count) {
  const lastIndex = Math.max(count, 1);
  const roundTicks = createLinearAxis(0, lastIndex, 1).ticks;
  const ticks = [1, ...roundTicks.filter((tick) => tick > 1 && tick <= lastIndex)];
  return { min: 0.5, max: lastIndex + 0.5, ticks, isLogarithmic: false };
}

/** Returns the function that maps `axis.min` to `startPosition` and `axis.max` to `endPosition`. */
export function createScale({ min, max, isLogarithmic }, startPosition, endPosition) {
  const transform = isLogarithmic ? Math.log : (value) => value;
  const origin = transform(min);
  const slope = (endPosition - startPosition) / (transform(max) - origin);
  return (value) => startPosition + (transform(value) - origin) * slope;
}
