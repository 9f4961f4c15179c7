import { computeBaseline } from '../../src/domain/baseline';
import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { sortNewestFirst } from '../../src/domain/sessionRows';
import { buildRow } from '../support/records';

const { pvtb, pvt5 } = DEFAULT_CONFIGS;
const EARLIER_ROWS = [290, 300, 340].map((medianRt, hour) => buildRow({ hour, medianRt }));

function compareWithRows(rowOptions, otherRows = EARLIER_ROWS) {
  const row = buildRow({ hour: 100, ...rowOptions });
  return computeBaseline(row, sortNewestFirst([row, ...otherRows]));
}

test.each([
  [295, 'faster'],
  [295.1, 'same'],
  [304.9, 'same'],
  [305, 'slower'],
])('reads %d ms against a usual of 300 ms as %s', (medianRt, comparison) => {
  expect(compareWithRows({ medianRt })).toMatchObject({ comparison, usualRtMs: 300 });
});

test.each([0, 1, 2])('says how many sessions are missing with %i earlier ones', (rowCount) => {
  expect(compareWithRows({}, EARLIER_ROWS.slice(0, rowCount))).toEqual({
    comparison: 'pending',
    missingCount: 3 - rowCount,
  });
});

test('uses the ten most recent earlier sessions', () => {
  const rows = Array.from({ length: 30 }, (_, hour) => buildRow({ hour, medianRt: 200 + hour }));
  expect(compareWithRows({}, rows).usualRtMs).toBe(224.5);
});

test.each([
  ['another participant', { participant: 'P012' }],
  ['no participant', { participant: null }],
  ['another protocol with the same timing', { config: { ...pvtb, id: pvt5.id } }],
  ['Custom parameters', { config: { ...pvtb, isiMaxMs: 5000 } }],
  ['another feedback setting', { config: { ...pvtb, feedback: false } }],
  ['an aborted status', { status: 'aborted' }],
  ['a later start', { hour: 101 }],
  ['no RT', { responses: ['timeout'] }],
])('leaves out a session with %s', (_name, options) => {
  const otherRow = buildRow({ hour: 50, medianRt: 900, ...options });
  expect(compareWithRows({}, [...EARLIER_ROWS, otherRow]).usualRtMs).toBe(300);
});

test.each([
  ['was aborted', { status: 'aborted' }],
  ['has a timeout', { responses: [...Array(20).fill(200), 'timeout'] }],
  ['has nine RTs', { responses: [...Array(9).fill(200), 'early'] }],
])('gives no comparison for a session that %s', (_name, options) => {
  expect(compareWithRows(options)).toBeNull();
});
