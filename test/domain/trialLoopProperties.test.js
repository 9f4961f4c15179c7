import * as fc from 'fast-check';

import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { computeSummary } from '../../src/domain/summary';
import { RunSimulator } from '../support/RunSimulator';

const CONFIG = {
  ...DEFAULT_CONFIGS.pvtb,
  durationSec: 20,
  isiMinMs: 500,
  isiMaxMs: 2000,
  timeoutMs: 5000,
};
const DURATION_MS = CONFIG.durationSec * 1000;

const actionArbitrary = fc.record({
  delayMs: fc.oneof(fc.nat(400), fc.nat(2500), fc.nat(7000)),
  droppedFrameCount: fc.oneof(fc.constant(0), fc.nat(20)),
  deliveryMs: fc.nat(300),
  sources: fc.shuffledSubarray(['handler', 'os']),
});

const scenarioArbitrary = fc.record({
  frameRateHz: fc.constantFrom(60, 90, 120),
  isFrameStampedAtEnd: fc.boolean(),
  draws: fc.array(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), { minLength: 1 }),
  actions: fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
});

/** Returns the final run, and the session offset of every onset that the reducer drew. */
function playScenario({ draws, actions, ...deviceOptions }) {
  let drawCount = 0;
  const random = () => draws[drawCount++ % draws.length];
  const simulator = new RunSimulator({ config: CONFIG, random, ...deviceOptions });
  const onsetsMs = new Set();
  const drawFrame = simulator.drawFrame.bind(simulator);
  simulator.drawFrame = () => {
    drawFrame();
    const { trial, startMs } = simulator.run;
    if (trial.onsetMs !== null) onsetsMs.add(trial.onsetMs - startMs);
  };

  for (const { delayMs, droppedFrameCount, deliveryMs, sources } of actions) {
    simulator.advanceBy(delayMs);
    if (simulator.nextFrameMs - simulator.run.frame.startMs < 500)
      simulator.dropFrames(droppedFrameCount);
    for (const source of sources) {
      if (source === 'handler') simulator.sendHandlerEvent();
      else simulator.sendOsEvent(simulator.nowMs - deliveryMs);
    }
  }
  simulator.advanceTo(
    Math.max(simulator.nowMs, simulator.sessionStartMs + DURATION_MS) + CONFIG.timeoutMs + 1000,
  );
  return { run: simulator.run, trials: simulator.trials, onsetsMs: Array.from(onsetsMs) };
}

function checkScenarios(assertResult) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => assertResult(playScenario(scenario))),
    { numRuns: 40 },
  );
}

test('every ISI is a whole number in range', () => {
  checkScenarios(({ trials }) => {
    const isInRange = ({ isiMs }) =>
      Number.isInteger(isiMs) && isiMs >= CONFIG.isiMinMs && isiMs <= CONFIG.isiMaxMs;
    expect(trials.filter((trial) => !isInRange(trial))).toEqual([]);
  });
});

test('no onset is at or after the duration', () => {
  checkScenarios(({ onsetsMs }) => {
    expect(Math.max(...onsetsMs)).toBeLessThan(DURATION_MS);
  });
});

test('every stimulus has one outcome', () => {
  checkScenarios(({ trials, onsetsMs }) => {
    const outcomeCounts = onsetsMs.map(
      (onsetMs) =>
        trials.filter(({ stimulusAtMs }) => Math.abs(stimulusAtMs - onsetMs) < 0.051).length,
    );
    expect(outcomeCounts).toEqual(onsetsMs.map(() => 1));
  });
});

test('the counts add up to the last index', () => {
  checkScenarios(({ trials }) => {
    const { validCount, lapses, falseStarts } = computeSummary(trials);
    expect(validCount + lapses + falseStarts).toBe(trials.at(-1).index);
  });
});

test('the session ends between the duration and one timeout after it', () => {
  checkScenarios(({ run }) => {
    expect(run.endReason).toBe('completed');
    expect(run.durationMs).toBeGreaterThanOrEqual(DURATION_MS);
    expect(run.durationMs).toBeLessThanOrEqual(DURATION_MS + CONFIG.timeoutMs);
  });
});
