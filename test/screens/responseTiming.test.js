import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readStoredRecords } from '../support/records';
import { isLayerVisible, renderApp } from '../support/renderApp';

const NINE_HOURS_MS = 9 * 60 * 60 * 1000;

async function startAtOnset(options) {
  const app = await renderApp(options);
  await app.startTest();
  return { app, onsetMs: await app.advanceToOnset() };
}

describe.each([0, NINE_HOURS_MS])('with performance.now() %i ms ahead', (performanceOffsetMs) => {
  test.each([60, 90, 120])('records the injected RT at %i Hz', async (frameRateHz) => {
    const { app, onsetMs } = await startAtOnset({ frameRateHz, performanceOffsetMs });
    await app.touchAt(onsetMs + 247.3);
    expect(await app.collectTrials()).toMatchObject([{ rtMs: 247.3, timestampSource: 'os' }]);
  });

  test.each([60, 90, 120])(
    'records the handler time at %i Hz when the OS timestamp is missing',
    async (frameRateHz) => {
      const { app, onsetMs } = await startAtOnset({ frameRateHz, performanceOffsetMs });
      await app.advanceTo(onsetMs + 261.4);
      app.sendHandlerEvent();
      expect(await app.collectTrials()).toMatchObject([
        { rtMs: 261.4, timestampSource: 'handler' },
      ]);
    },
  );
});

test('records the injected RT when the wall clock jumps during the stimulus', async () => {
  const { app, onsetMs } = await startAtOnset();
  jest.setSystemTime(Date.now() - NINE_HOURS_MS);
  await app.touchAt(onsetMs + 247.3);
  expect(await app.collectTrials()).toMatchObject([{ rtMs: 247.3 }]);
});

test('derives endedAt from the duration when the wall clock jumps', async () => {
  const { app } = await startAtOnset();
  jest.setSystemTime(Date.now() + NINE_HOURS_MS);
  await app.interrupt();
  const [{ session }] = readStoredRecords(app.storage);
  expect(Date.parse(session.endedAt) - Date.parse(session.startedAt)).toBe(
    session.actualDurationMs,
  );
});

test('records the handler time once when the OS timestamp arrives 200 ms late', async () => {
  const { app, onsetMs } = await startAtOnset();
  await app.advanceTo(onsetMs + 260);
  app.sendHandlerEvent();
  await app.advanceBy(200);
  app.sendOsEvent(onsetMs + 250);
  expect(await app.collectTrials()).toMatchObject([{ rtMs: 260, timestampSource: 'handler' }]);
});

test.each([
  ['200 ms in the future', (touchMs) => touchMs + 200],
  ['on the wall clock', () => Date.now()],
  ['zero', () => 0],
  ['undefined', () => undefined],
])('records the handler time once when the OS timestamp is %s', async (_name, getTimestamp) => {
  const { app, onsetMs } = await startAtOnset();
  await app.advanceTo(onsetMs + 260);
  app.sendHandlerEvent();
  app.sendOsEvent(getTimestamp(onsetMs + 260));
  expect(await app.collectTrials()).toMatchObject([{ rtMs: 260, timestampSource: 'handler' }]);
});

test('records the touch-down at 250 ms and not the release at 700 ms', async () => {
  const { app, onsetMs } = await startAtOnset();
  await app.touchAt(onsetMs + 250);
  await app.advanceTo(onsetMs + 700);
  getByGestureTestId('response-gesture').handlers.onTouchesUp(
    { numberOfTouches: 0 },
    { fail() {} },
  );
  fireEvent(screen.getByTestId('response-surface'), 'touchEnd', {
    nativeEvent: { timestamp: onsetMs + 700 },
  });
  expect(await app.collectTrials()).toMatchObject([{ rtMs: 250 }]);
});

test.each([
  ['handler', 'handler', 'os', 'os'],
  ['handler', 'os', 'handler', 'os'],
  ['os', 'handler', 'os', 'handler'],
  ['os', 'os', 'handler', 'handler'],
])(
  'records one trial for two fingers 5 ms apart, arriving as %s, %s, %s, %s',
  async (...sources) => {
    const { app, onsetMs } = await startAtOnset();
    const timestampsMs = [onsetMs + 250, onsetMs + 255];
    await app.advanceTo(onsetMs + 262);
    for (const source of sources) {
      if (source === 'os') app.sendOsEvent(timestampsMs.shift());
      else app.sendHandlerEvent();
      await app.advanceBy(3);
    }
    expect(await app.collectTrials()).toMatchObject([{ rtMs: 250 }]);
  },
);

test('records one false start, and shows no RT, for a handler time of 110 ms refined to 95 ms', async () => {
  const { app, onsetMs } = await startAtOnset();
  await app.advanceTo(onsetMs + 110);
  app.sendHandlerEvent();
  await app.advanceBy(40);
  expect(isLayerVisible('feedback')).toBe(false);
  app.sendOsEvent(onsetMs + 95);
  expect(await app.collectTrials()).toMatchObject([{ rtMs: 95, outcome: 'falseStart' }]);
});

test('accepts a second finger while the first rests', async () => {
  const { app, onsetMs } = await startAtOnset();
  await app.touchAt(onsetMs + 250);
  await app.advanceTo((await app.advanceToOnset()) + 300);
  app.sendHandlerEvent(2);
  expect(await app.collectTrials()).toMatchObject([{ rtMs: 250 }, { rtMs: 300 }]);
});

test.each([
  [0, 1],
  [1, 0],
])(
  'with %i fingers left, fails the response gesture %i times',
  async (numberOfTouches, expectedCount) => {
    await startAtOnset();
    const fail = jest.fn();
    getByGestureTestId('response-gesture').handlers.onTouchesUp({ numberOfTouches }, { fail });
    expect(fail).toHaveBeenCalledTimes(expectedCount);
  },
);

test('records a tap during the first stimulus frame as a false start', async () => {
  const { app, onsetMs } = await startAtOnset();
  await app.touchAt(onsetMs - 5);
  expect(await app.collectTrials()).toMatchObject([{ rtMs: null, outcome: 'falseStart' }]);
});

test('records a tap at 29,999 ms as the one outcome of its stimulus', async () => {
  const { app, onsetMs } = await startAtOnset();
  await app.touchAt(onsetMs + 29_999);
  expect(await app.collectTrials()).toMatchObject([{ rtMs: 29_999, outcome: 'lapse' }]);
});

test('records a timeout, then a tap before the next stimulus, for a tap at 30,001 ms', async () => {
  const { app, onsetMs } = await startAtOnset();
  await app.touchAt(onsetMs + 30_001);
  expect(await app.collectTrials()).toMatchObject([
    { rtMs: null, outcome: 'timeout' },
    { rtMs: null, outcome: 'falseStart' },
  ]);
});
