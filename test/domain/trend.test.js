import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { sortNewestFirst } from '../../src/domain/sessionRows';
import { computeTrend } from '../../src/domain/trend';
import { buildRow } from '../support/records';

function computeMedianTrend(rowOptions) {
  const rows = sortNewestFirst(rowOptions.map((options, hour) => buildRow({ hour, ...options })));
  return computeTrend(rows, { protocolId: 'pvtb', participant: 'P007', metric: 'medianRt' });
}

test('lists the values of one participant and protocol, oldest first', () => {
  const { points } = computeMedianTrend([
    { medianRt: 280 },
    { participant: 'P012' },
    { config: DEFAULT_CONFIGS.pvt5 },
    { medianRt: 260 },
  ]);
  expect(points.map((point) => point.value)).toEqual([280, 260]);
});

test('computes the quartiles of the values', () => {
  const trend = computeMedianTrend([200, 220, 240, 260, 400].map((medianRt) => ({ medianRt })));
  expect(trend).toMatchObject({ lowerQuartile: 220, upperQuartile: 260 });
});

test('counts each session that it leaves out under one reason', () => {
  const config = { ...DEFAULT_CONFIGS.pvtb, lapseMs: 400 };
  const trend = computeMedianTrend([
    {},
    {},
    { config, responses: ['early'] },
    { config },
    { status: 'aborted' },
  ]);
  expect(trend.excludedCounts).toEqual({ aborted: 1, otherTiming: 2, noRt: 1 });
});
