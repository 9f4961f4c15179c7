import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { RtPlot } from '../../src/components/plot/RtPlot';
import { sortNewestFirst } from '../../src/domain/sessionRows';
import { computeTrend } from '../../src/domain/trend';
import { LocaleContext } from '../../src/hooks/useLocale';
import { LOCALES } from '../../src/i18n/locales';
import { SpeedPerMinuteCard } from '../../src/screens/sessionDetail/components/SpeedPerMinuteCard';
import { TrendPlot } from '../../src/screens/trends/components/TrendPlot';
import { buildRecord, buildRow } from '../support/records';

const PLOT_WIDTH = 320;

const RESPONSE_CASES = [
  ['no point', []],
  ['one point', [250]],
  ['equal values', [300, 300, 300]],
  ['a 29 s lapse', [250, 29_000, 260]],
  ['6,000 false starts', Array(6000).fill('early')],
];

function renderPlot(element) {
  render(<LocaleContext value={LOCALES.en}>{element}</LocaleContext>);
  const plot = screen.getByRole('img');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: PLOT_WIDTH } } });
  return plot;
}

function listMarkCenters() {
  return screen
    .UNSAFE_queryAllByType(Path)
    .flatMap(({ props }) => Array.from(props.d.matchAll(/M(\S+) (.+?)m/g)))
    .map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

function listMarksOutside(plot) {
  const isInside = ({ x, y }) =>
    x >= 0 && x <= PLOT_WIDTH && y >= 0 && y <= plot.props.style.height;
  return listMarkCenters().filter((center) => !isInside(center));
}

function renderRtPlot(responses) {
  return renderPlot(<RtPlot record={buildRecord({ responses })} />);
}

describe('the RT plot', () => {
  test.each(RESPONSE_CASES)('draws %s inside its frame', (_name, responses) => {
    expect(listMarksOutside(renderRtPlot(responses))).toEqual([]);
    expect(listMarkCenters().length).toBeGreaterThanOrEqual(Math.min(responses.length, 3));
  });

  test('draws 6,000 false starts with no more marks than it has half-points', () => {
    renderRtPlot(Array(6000).fill('early'));
    expect(listMarkCenters().length).toBeLessThanOrEqual(2 * PLOT_WIDTH);
  });

  test('keeps 250 and 350 ms apart beside a 29 s lapse', () => {
    renderRtPlot([250, 350, 29_000]);
    const [fastMark, slowMark] = listMarkCenters();
    expect(fastMark.y - slowMark.y).toBeGreaterThan(6);
  });

  test('draws timeouts above and false starts below every RT', () => {
    renderRtPlot(['timeout', 29_000, 100, 'early']);
    const ysByTrial = listMarkCenters()
      .sort((first, second) => first.x - second.x)
      .map(({ y }) => y);
    expect(ysByTrial).toEqual(
      Array.from(new Set(ysByTrial)).sort((first, second) => first - second),
    );
  });

  test('has a text alternative', () => {
    expect(renderRtPlot([250, 400, 'timeout'])).toHaveAccessibleName(
      'Reaction time of 3 trials, with the lapse line at 355 ms: 1 valid, 2 lapses, 0 false starts, 1 timeout.',
    );
  });
});

describe('the speed plot', () => {
  test.each(RESPONSE_CASES)('draws %s with finite coordinates', (_name, responses) => {
    renderPlot(<SpeedPerMinuteCard record={buildRecord({ responses })} />);
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|Infinity|"(x|y|height)":null/);
  });

  test('has a text alternative', () => {
    expect(
      renderPlot(<SpeedPerMinuteCard record={buildRecord({ responses: [250] })} />),
    ).toHaveAccessibleName('Mean response speed in each minute: 4.00; —; —.');
  });
});

describe('a trend plot', () => {
  test.each(RESPONSE_CASES.slice(1, 4))('draws %s inside its frame', (_name, mediansMs) => {
    const rows = sortNewestFirst(mediansMs.map((medianRt, hour) => buildRow({ hour, medianRt })));
    const trend = computeTrend(rows, { metric: 'medianRt' });
    const plot = renderPlot(
      <TrendPlot
        trend={trend}
        metric="medianRt"
        selectedPoint={trend.points[0]}
        xAxis={{ min: 0, max: 2, ticks: [], formatTick: String }}
        getX={(row) => rows.indexOf(row)}
      />,
    );
    expect(listMarksOutside(plot)).toEqual([]);
    expect(listMarkCenters()).toHaveLength(mediansMs.length);
  });
});
