import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildRecord, createStorageWith } from '../support/records';
import { renderApp } from '../support/renderApp';

const RECORDS = [
  buildRecord({ hour: 0, responses: [250, 'timeout'] }),
  buildRecord({ hour: 1, responses: [400], status: 'aborted' }),
  buildRecord({ hour: 2, responses: [200] }),
];

async function openTrends(records = RECORDS) {
  const app = await renderApp({ storage: await createStorageWith(records) });
  app.storage.operations.length = 0;
  await app.pressTestId('trends-link');
  return app;
}

async function tapOldestPoint() {
  fireEvent(screen.getAllByRole('img')[0], 'layout', { nativeEvent: { layout: { width: 320 } } });
  await act(async () => getByGestureTestId('over-time-plot').handlers.onStart({ x: 50, y: 20 }));
}

test.each([0, 1])('asks for more sessions when there are %i', async (recordCount) => {
  await openTrends(RECORDS.slice(0, recordCount));
  expect(screen.getByText('Not enough sessions yet')).toBeOnTheScreen();
});

test('reads nothing from storage', async () => {
  const app = await openTrends();
  expect(app.storage.operations).toEqual([]);
});

test('says how many sessions it leaves out', async () => {
  await openTrends();
  expect(screen.getByText('Left out: 1 aborted session.')).toBeOnTheScreen();
});

test('describes both plots of the chosen metric in words', async () => {
  const app = await openTrends();
  await app.press('Speed', 'tab');
  expect(screen.getAllByRole('img').map((plot) => plot.props['aria-label'])).toEqual([
    'Speed of 2 sessions over time, from 4.00 /s in the first to 5.00 /s in the latest.',
    'Speed by time of day: lowest 4.00 /s at 07:42, highest 5.00 /s at 09:42.',
  ]);
});

test('shows the value and the timeout of a tapped point', async () => {
  await openTrends();
  await tapOldestPoint();
  expect(screen.getByTestId('selected-point')).toHaveTextContent(/250 ms.*07:42 · 1 timeout/);
});

test('opens the session of the selected point', async () => {
  const app = await openTrends();
  await tapOldestPoint();
  await app.pressTestId('selected-point');
  expect(screen.getByText('250 ms median')).toBeOnTheScreen();
});
