import * as fc from 'fast-check';

import {
  createIndexAxis,
  createLinearAxis,
  createLogAxis,
  createScale,
} from '../../src/domain/axis';

test('covers any range with three to seven linear ticks', () => {
  fc.assert(
    fc.property(fc.nat(60_000), fc.integer({ min: 2, max: 60_000 }), (minValue, span) => {
      const { min, max, ticks } = createLinearAxis(minValue, minValue + span, 1);
      expect([
        min <= minValue,
        max >= minValue + span,
        ticks.length >= 3,
        ticks.length <= 7,
      ]).toEqual([true, true, true, true]);
    }),
  );
});

test.each([
  [300, 5, [295, 300, 305]],
  [0, 1, [0, 1]],
])('gives equal values of %i a linear axis with an extent', (value, minStep, expected) => {
  expect(createLinearAxis(value, value, minStep).ticks).toEqual(expected);
});

test('thins the logarithmic ticks for a 29 s lapse', () => {
  expect(createLogAxis(200, 29_000).ticks).toEqual([300, 1000, 3000, 10_000, 30_000]);
});

test('labels the first trial and round positions on an index axis', () => {
  expect(createIndexAxis(64).ticks).toEqual([1, 20, 40, 60]);
});

test('maps the geometric mean to the middle of a logarithmic scale', () => {
  expect(createScale({ min: 100, max: 10_000, isLogarithmic: true }, 0, 200)(1000)).toBeCloseTo(
    100,
  );
});
