import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { classifyResponse } from '../../src/domain/trialLoop/trials';
import { RunSimulator } from '../support/RunSimulator';

const { pvtb } = DEFAULT_CONFIGS;
/** The ISI that the simulator's default random source draws for PVT-B. */
const ISI_MS = 2500;
const DURATION_MS = 180_000;

/** A run whose first stimulus is due at `isiMs`. */
function createFixedIsiRun(isiMs, changes) {
  return new RunSimulator({ config: { ...pvtb, isiMinMs: isiMs, isiMaxMs: isiMs, ...changes } });
}

describe('classification', () => {
  test.each([
    [99.9, 'falseStart'],
    [100, 'valid'],
    [354.9, 'valid'],
    [355, 'lapse'],
  ])('classifies %d ms as %s', (rtMs, expected) => {
    expect(classifyResponse(rtMs, pvtb)).toBe(expected);
  });

  test('classifies the RT after rounding it to 0.1 ms', () => {
    const simulator = new RunSimulator();
    simulator.respondAfter(354.96);
    expect(simulator.trials).toMatchObject([{ rtMs: 355, outcome: 'lapse' }]);
  });

  test('classifies a touch at 30000.0 ms as a timeout', () => {
    const simulator = new RunSimulator();
    simulator.respondAfter(30_000);
    expect(simulator.trials[0]).toMatchObject({
      outcome: 'timeout',
      rtMs: null,
      responseAtMs: null,
      timestampSource: null,
    });
  });

  test('classifies a touch stamped before the onset as a false start when it arrives after it', () => {
    const simulator = new RunSimulator();
    simulator.respondAfter(-30, 200);
    expect(simulator.trials).toMatchObject([{ outcome: 'falseStart', rtMs: null }]);
  });

  test('stores the drawn ISI and the scheduled onset for a tap before the stimulus', () => {
    const simulator = new RunSimulator();
    simulator.touchAt(simulator.sessionStartMs + 700);
    expect(simulator.trials).toMatchObject([
      { index: 1, isiMs: ISI_MS, stimulusAtMs: ISI_MS, responseAtMs: 700 },
    ]);
  });
});

describe('schedule', () => {
  test.each([
    [0, 1000],
    [0.999999, 4000],
  ])('draws %d as an ISI of %i ms', (draw, expected) => {
    const simulator = new RunSimulator({ random: () => draw });
    simulator.respondAfter(250);
    expect(simulator.trials[0].isiMs).toBe(expected);
  });

  test.each([
    ['response', (simulator) => simulator.advanceToOnset() + 250],
    ['false start', (simulator) => simulator.sessionStartMs + 2400],
  ])('starts the next ISI at the %s', (_name, getTouchMs) => {
    const simulator = new RunSimulator();
    const touchMs = getTouchMs(simulator);
    simulator.touchAt(touchMs);
    const excessMs = simulator.advanceToOnset() - touchMs - ISI_MS;
    expect(excessMs).toBeGreaterThanOrEqual(-1e-6);
    expect(excessMs).toBeLessThanOrEqual(simulator.frameIntervalMs + 1e-6);
  });

  test('starts the next ISI at onset + timeoutMs after a timeout', () => {
    const simulator = new RunSimulator();
    const onsetMs = simulator.advanceToOnset();
    simulator.advanceBy(30_500);
    expect(simulator.run.trial.isiStartMs).toBeCloseTo(onsetMs + 30_000);
  });

  test('holds back the onset while a response is pending', () => {
    const simulator = new RunSimulator();
    simulator.advanceTo(simulator.sessionStartMs + ISI_MS - 40);
    simulator.sendHandlerEvent();
    simulator.advanceBy(80);
    expect(simulator.display.layer).toBe('none');
  });

  test('ends at the duration when no stimulus is showing', () => {
    const simulator = createFixedIsiRun(DURATION_MS);
    simulator.advanceBy(DURATION_MS + 100);
    expect(simulator.run).toMatchObject({
      endReason: 'completed',
      durationMs: DURATION_MS,
      finishedTrials: [],
    });
  });

  test('lets a stimulus that is showing at the duration finish', () => {
    const simulator = createFixedIsiRun(DURATION_MS - 100);
    simulator.respondAfter(600);
    simulator.advanceBy(50);
    expect(simulator.run).toMatchObject({
      endReason: 'completed',
      durationMs: simulator.trials[0].responseAtMs,
    });
  });
});

describe('duplicate touches', () => {
  test.each([
    [99, 1],
    [101, 2],
  ])('gives, for two taps %i ms apart, %i trials', (gapMs, expectedCount) => {
    const simulator = new RunSimulator();
    simulator.touchAt(simulator.sessionStartMs + 500);
    simulator.touchAt(simulator.sessionStartMs + 500 + gapMs);
    expect(simulator.trials).toHaveLength(expectedCount);
  });

  test('gives one trial when both events arrive 150 ms late, the OS event first', () => {
    const simulator = new RunSimulator();
    const touchMs = simulator.advanceToOnset() + 250;
    simulator.advanceTo(touchMs + 150);
    simulator.sendOsEvent(touchMs);
    simulator.sendHandlerEvent();
    simulator.advanceBy(300);
    expect(simulator.trials).toMatchObject([{ rtMs: 250 }]);
  });
});

describe('display', () => {
  test('shows the feedback for 1 s', () => {
    const simulator = new RunSimulator();
    simulator.respondAfter(250);
    const layers = [980, 40].map((durationMs) => {
      simulator.advanceBy(durationMs);
      return simulator.display.layer;
    });
    expect(layers).toEqual(['feedback', 'none']);
  });

  test('replaces the feedback with the stimulus when the ISI is shorter', () => {
    const simulator = createFixedIsiRun(500);
    simulator.respondAfter(250);
    simulator.advanceBy(520);
    expect(simulator.display.layer).toBe('stimulus');
  });

  test('freezes the counter at the touch', () => {
    const simulator = new RunSimulator();
    simulator.advanceTo(simulator.advanceToOnset() + 250);
    simulator.sendHandlerEvent();
    const frozenDisplay = simulator.display;
    simulator.advanceBy(60);
    expect(simulator.display).toEqual(frozenDisplay);
  });

  test('hides the counter at the touch when feedback is off', () => {
    const simulator = createFixedIsiRun(1000, { feedback: false });
    simulator.advanceTo(simulator.advanceToOnset() + 250);
    simulator.sendHandlerEvent();
    expect(simulator.display.layer).toBe('none');
  });

  test('shows "Too early" when feedback is off', () => {
    const simulator = createFixedIsiRun(1000, { feedback: false });
    simulator.respondAfter(60);
    expect(simulator.display.layer).toBe('falseStart');
  });
});

describe('abort', () => {
  const ABORT = { type: 'abort', endReason: 'interrupted' };

  test('drops an unanswered stimulus', () => {
    const simulator = new RunSimulator();
    simulator.advanceTo(simulator.advanceToOnset() + 900);
    simulator.dispatchEvent(ABORT);
    expect(simulator.trials).toEqual([]);
  });

  test('keeps a pending response at its handler time', () => {
    const simulator = new RunSimulator();
    simulator.advanceTo(simulator.advanceToOnset() + 250);
    simulator.sendHandlerEvent();
    simulator.dispatchEvent(ABORT);
    expect(simulator.trials).toMatchObject([{ rtMs: 250, timestampSource: 'handler' }]);
  });

  test('treats a frame gap longer than the timeout as an interruption, not as a timeout', () => {
    const simulator = new RunSimulator();
    simulator.advanceToOnset();
    simulator.dropFrames(2400);
    simulator.drawFrame();
    expect(simulator.run).toMatchObject({ endReason: 'interrupted', finishedTrials: [] });
  });
});
