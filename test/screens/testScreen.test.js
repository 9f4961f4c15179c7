import { fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressBack } from '../support/pressBack';
import { readStoredRecords } from '../support/records';
import { getHiddenElement, getLayerText, isLayerVisible, renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp();
});

function pressStopBriefly() {
  const { handlers } = getByGestureTestId('stop-gesture');
  handlers.onBegin();
  handlers.onFinalize();
}

describe('during the countdown', () => {
  beforeEach(() => app.startCountdown());

  test('counts down from 3', async () => {
    const digits = [];
    for (const durationMs of [500, 1000, 1000]) {
      await app.advanceBy(durationMs);
      digits.push(getLayerText('countdown'));
    }
    expect(digits).toEqual(['3', '2', '1']);
  });

  test('hides the status bar and the navigation bar', () => {
    const hiddenBars = [StatusBar, NavigationBar].map(
      (bar) => screen.UNSAFE_getAllByType(bar).at(-1).props.hidden,
    );
    expect(hiddenBars).toEqual([true, true]);
  });

  test('ignores touches', async () => {
    await app.touchAt(app.display.nowMs + 2900);
    expect(await app.collectTrials()).toEqual([]);
  });

  test.each([
    ['an interruption', () => app.interrupt()],
    ['Back', () => pressBack(app)],
    ['Stop', () => app.holdStop()],
  ])('returns to Pre-test without a session after %s', async (_name, leaveTest) => {
    await app.advanceBy(1000);
    await leaveTest();
    await app.advanceBy(4000);
    expect(screen.getByTestId('start-button')).toBeOnTheScreen();
    expect(readStoredRecords(app.storage)).toEqual([]);
  });
});

describe('while trials run', () => {
  beforeEach(() => app.startTest());

  test('keeps touches away from the counter', () => {
    expect(getHiddenElement('fixation-box').props.pointerEvents).toBe('none');
    expect(getHiddenElement('stimulus-number').props.editable).toBe(false);
  });

  test('starts the counter at 0', async () => {
    await app.advanceToOnset();
    expect(getLayerText('stimulus')).toBe('0');
  });

  test('shows the RT rounded down', async () => {
    await app.respondAfter(247.9);
    expect([isLayerVisible('feedback'), getLayerText('feedback')]).toEqual([true, '247']);
  });

  test('gives a light tap for a response and a warning for a false start', async () => {
    await app.respondAfter(250);
    await app.touchAt(app.display.nowMs + 300);
    expect(app.haptics.signalResponse).toHaveBeenCalledTimes(1);
    expect(app.haptics.signalFalseStart).toHaveBeenCalledTimes(1);
  });

  test('records the trial when haptics reject', async () => {
    app.haptics.signalResponse.mockRejectedValue(new Error('No vibrator'));
    await app.respondAfter(250);
    expect(await app.collectTrials()).toMatchObject([{ rtMs: 250 }]);
  });

  test('stores each trial before the session ends', async () => {
    await app.respondAfter(250);
    await app.advanceBy(900);
    expect(readStoredRecords(app.storage)).toMatchObject([
      { session: { status: 'running' }, trials: [{ rtMs: 250 }] },
    ]);
  });

  test('logs no trial for a touch on Stop that Android sends to the response surface', async () => {
    const layout = { x: 282, y: 12, width: 92, height: 44 };
    fireEvent(screen.getByTestId('stop-button'), 'layout', { nativeEvent: { layout } });
    pressStopBriefly();
    app.sendOsEvent(app.display.nowMs, { pageX: 320, pageY: 30 });
    expect(await app.collectTrials()).toEqual([]);
  });

  test('shows "Hold to stop" after a short press on Stop', async () => {
    pressStopBriefly();
    await app.advanceBy(100);
    expect(isLayerVisible('stop-hint')).toBe(true);
  });

  test('needs a 1 s press on Stop', () => {
    expect(getByGestureTestId('stop-gesture').config.minDurationMs).toBe(1000);
  });

  test('stays on the test after Back', async () => {
    await pressBack(app);
    expect(screen.getByTestId('response-surface')).toBeOnTheScreen();
  });

  test('keeps the trials as Aborted after Stop and Save', async () => {
    await app.respondAfter(250);
    await app.holdStop();
    await app.press('Save as Aborted');
    expect(screen.getByText('Aborted')).toBeOnTheScreen();
    expect(readStoredRecords(app.storage)).toMatchObject([
      { session: { status: 'aborted' }, trials: [{ rtMs: 250 }] },
    ]);
  });

  test('removes the session after Stop and Discard', async () => {
    await app.respondAfter(250);
    await app.holdStop();
    await app.press('Discard session');
    await app.advanceBy(2000);
    expect(screen.getByText('No sessions yet – start a test')).toBeOnTheScreen();
    expect(readStoredRecords(app.storage)).toEqual([]);
  });

  test('reports a Discard that fails', async () => {
    await app.holdStop();
    app.storage.failNextWrite();
    await app.press('Discard session');
    expect(screen.getByText(/Could not discard/)).toBeOnTheScreen();
  });

  test('stores an interrupted session without another frame', async () => {
    await app.respondAfter(250);
    global.requestAnimationFrame = () => 0;
    await app.display.drawFrame();
    await app.interrupt();
    expect(readStoredRecords(app.storage)).toMatchObject([
      { session: { status: 'aborted' }, trials: [{ rtMs: 250 }] },
    ]);
  });

  test('shows a notice on Results after a frame gap over 1 s', async () => {
    app.display.stall(1100);
    await app.settle();
    expect(screen.getByText('The test was interrupted')).toBeOnTheScreen();
  });

  test('commits nothing from the first ISI to the last trial', async () => {
    const endMs = app.display.nowMs + 175_000;
    app.onCommit.mockClear();
    await app.respondAfter(250);
    pressStopBriefly();
    app.storage.failNextWrite();
    await app.touchAt(app.display.nowMs + 300);
    await app.advanceTo((await app.advanceToOnset()) + 30_200);
    while (app.display.nowMs < endMs) await app.respondAfter(280);
    await app.advanceTo(Math.max(app.display.nowMs, endMs + 4500));
    expect(app.onCommit).not.toHaveBeenCalled();
  });
});

test('starts one test for a double tap on Start', async () => {
  await app.pressTestId('protocol-card-pvtb');
  const startButton = screen.getByTestId('start-button');
  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await app.advanceBy(3500);
  expect(readStoredRecords(app.storage)).toHaveLength(1);
});
