import { RunSimulator } from '../support/RunSimulator';

/** The ISI that the simulator's default random source draws for PVT-B. */
const ISI_MS = 2500;

/** Returns a run whose next frame is due to draw the stimulus. */
function createRunBeforeOnset(options) {
  const simulator = new RunSimulator(options);
  simulator.advanceTo(simulator.sessionStartMs + ISI_MS - 20);
  simulator.dropFrames(1);
  return simulator;
}

describe('timing quality', () => {
  test.each([
    [0, false],
    [1, true],
  ])(
    'with %i frames dropped after the onset, sets isOnsetDelayed to %s',
    (frameCount, expected) => {
      const simulator = new RunSimulator();
      const onsetMs = simulator.advanceToOnset();
      simulator.dropFrames(frameCount);
      simulator.touchAt(onsetMs + 250);
      expect(simulator.trials[0].isOnsetDelayed).toBe(expected);
    },
  );

  test('stores the frame interval', () => {
    const simulator = new RunSimulator({ frameRateHz: 120 });
    simulator.respondAfter(250);
    expect(simulator.trials[0].frameIntervalMs).toBe(8.33);
  });

  test('keeps the RT within one frame when the rate changes just before the onset', () => {
    const simulator = new RunSimulator({ frameRateHz: 60 });
    simulator.advanceTo(simulator.sessionStartMs + ISI_MS - 25);
    simulator.frameIntervalMs = 1000 / 120;
    simulator.respondAfter(250);
    expect(Math.abs(simulator.trials[0].rtMs - 250)).toBeLessThan(1000 / 60);
  });
});

describe.each([false, true])('under load, with isFrameStampedAtEnd %s', (isFrameStampedAtEnd) => {
  test('draws the stimulus in a frame whose callback is slightly late', () => {
    const simulator = createRunBeforeOnset({ isFrameStampedAtEnd });
    simulator.drawFrame(4);
    expect(simulator.display.layer).toBe('stimulus');
  });

  test('defers the onset past a frame whose callback runs 40 ms late', () => {
    const simulator = createRunBeforeOnset({ isFrameStampedAtEnd });
    simulator.drawFrame(40);
    expect(simulator.display.layer).toBe('none');
    simulator.respondAfter(250);
    expect(simulator.trials).toMatchObject([{ rtMs: 250, isOnsetDelayed: false }]);
  });

  test('defers the onset while dropped frames inflate the interval', () => {
    const simulator = new RunSimulator({ isFrameStampedAtEnd });
    simulator.advanceTo(simulator.sessionStartMs + ISI_MS - 120);
    for (let count = 0; count < 3; count += 1) {
      simulator.dropFrames(1);
      simulator.drawFrame();
    }
    simulator.respondAfter(250);
    expect(simulator.trials).toMatchObject([{ rtMs: 250, frameIntervalMs: 16.67 }]);
  });

  test('shows and flags the stimulus when no frame is reliable for 250 ms', () => {
    const simulator = new RunSimulator({ isFrameStampedAtEnd });
    for (let count = 0; simulator.display.layer !== 'stimulus'; count += 1) {
      simulator.dropFrames(count % 5 === 0 ? 0 : 1);
      simulator.drawFrame();
    }
    simulator.respondAfter(250);
    expect(simulator.trials[0].isOnsetDelayed).toBe(true);
    expect(simulator.trials[0].stimulusAtMs).toBeLessThan(ISI_MS + 300);
  });

  test('adds the lag of the latest frame to a handler time', () => {
    const simulator = new RunSimulator({ isFrameStampedAtEnd });
    const onsetMs = simulator.advanceToOnset();
    simulator.advanceTo(onsetMs + 195);
    simulator.drawFrame(150);
    simulator.sendHandlerEvent();
    simulator.advanceBy(200);
    expect(simulator.trials).toMatchObject([{ rtMs: 350, timestampSource: 'handler' }]);
  });
});
