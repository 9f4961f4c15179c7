import { assessTiming, computeSpeedPerMinute, computeSummary } from '../../src/domain/summary';
import { buildRecord, buildTrials } from '../support/records';

function summarizeResponses(responses, options) {
  return computeSummary(buildTrials(responses, options));
}

const MIXED_RESPONSES = [200, 250, 400, 500, 60, 'early', 'timeout', 300];

test('counts timeouts as lapses and both kinds of false start', () => {
  expect(summarizeResponses(MIXED_RESPONSES)).toMatchObject({
    trials: 8,
    validCount: 3,
    lapses: 3,
    falseStarts: 2,
    timeouts: 1,
  });
});

test('computes the RT statistics over valid and lapse trials only', () => {
  expect(summarizeResponses(MIXED_RESPONSES)).toMatchObject({
    meanRt: 330,
    medianRt: 300,
    sdRt: expect.closeTo(120.4159, 4),
    meanReciprocal: expect.closeTo(3.3667, 4),
  });
});

test('computes the score over all trials and the lapse probability without false starts', () => {
  expect(summarizeResponses(MIXED_RESPONSES)).toMatchObject({
    performanceScore: 3 / 8,
    lapseProbability: 0.5,
  });
});

test('averages the two middle RTs of an even count', () => {
  expect(summarizeResponses([1000, 200, 300, 250]).medianRt).toBe(275);
});

test('rounds the decile size up', () => {
  expect(summarizeResponses([200, 210, ...Array(7).fill(300), 400, 500])).toMatchObject({
    fastest10Mean: 205,
    slowest10Mean: 450,
    slowest10MeanReciprocal: 2.25,
  });
});

test('has no SD for one RT', () => {
  expect(summarizeResponses([250]).sdRt).toBeNull();
});

test('has counts but no RT statistics without an RT', () => {
  expect(summarizeResponses(['early', 'timeout'])).toMatchObject({
    trials: 2,
    meanRt: null,
    medianRt: null,
    fastest10Mean: null,
    slowest10Mean: null,
    meanReciprocal: null,
  });
});

test('has no score without trials', () => {
  expect(computeSummary([]).performanceScore).toBeNull();
});

test('computes the slope of speed on onset time in minutes', () => {
  const responses = Array.from({ length: 10 }, (_, minute) => 1000 / (5 - 0.1 * minute));
  expect(summarizeResponses(responses, { spacingMs: 60_000 }).timeOnTaskSlope).toBeCloseTo(
    -0.1,
    10,
  );
});

test('has no slope below ten RTs', () => {
  expect(summarizeResponses(Array(9).fill(250)).timeOnTaskSlope).toBeNull();
});

test('computes the mean speed of each minute, with null for a minute without an RT', () => {
  const record = buildRecord({ responses: [250, 500, 'timeout', 'early', 200], spacingMs: 25_000 });
  expect(computeSpeedPerMinute(record)).toEqual([3, null, 5]);
});

test.each([
  [5, false],
  [6, true],
])('with %i of 100 trials affected, sets isDegraded to %s', (affectedCount, expected) => {
  const trials = buildTrials(Array(100).fill(250)).map((trial) =>
    trial.index <= affectedCount
      ? { ...trial, isOnsetDelayed: true, timestampSource: 'handler' }
      : trial,
  );
  expect(assessTiming(trials)).toEqual({ affectedCount, isDegraded: expected });
});
