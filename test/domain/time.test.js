import * as fc from 'fast-check';

import { formatIsoTime, getHourOfDay, parseIsoTime } from '../../src/domain/time';
import { BASE_EPOCH_MS } from '../support/records';

test.each([
  [0, '2027-01-11T06:42:10.000+00:00'],
  [345, '2027-01-11T12:27:10.000+05:45'],
  [-570, '2027-01-10T21:12:10.000-09:30'],
])('formats an offset of %i min as %s', (utcOffsetMin, expected) => {
  expect(formatIsoTime({ epochMs: BASE_EPOCH_MS, utcOffsetMin })).toBe(expected);
});

test('parses every time that it formats', () => {
  const zonedTimeArbitrary = fc.record({
    epochMs: fc.integer({ min: 0, max: 4e12 }),
    utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  });
  fc.assert(
    fc.property(zonedTimeArbitrary, (zonedTime) => {
      expect(parseIsoTime(formatIsoTime(zonedTime))).toEqual(zonedTime);
    }),
  );
});

test('takes the hour of day from the stored offset', () => {
  expect(getHourOfDay(parseIsoTime('2027-01-10T21:30:00.000-09:30'))).toBe(21.5);
});
