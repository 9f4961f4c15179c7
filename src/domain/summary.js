import {
  computeMean,
  computeMedian,
  computeSampleSd,
  computeSlope,
  sortAscending,
} from './statistics';
import { MS_PER_MINUTE } from './time';

export const OUTCOMES = ['valid', 'lapse', 'falseStart', 'timeout'];

const MIN_SLOPE_RT_COUNT = 10;
const MAX_IMPRECISE_TRIAL_RATIO = 0.05;

/** True for the trials whose `rtMs` enters the RT statistics. */
export function hasScoredRt(trial) {
  return trial.outcome === 'valid' || trial.outcome === 'lapse';
}

function computeSpeed(rtMs) {
  return 1000 / rtMs;
}

function computeRatio(numerator, denominator) {
  return denominator === 0 ? null : numerator / denominator;
}

function countOutcomes(trials) {
  const countOutcome = (outcome) => trials.filter((trial) => trial.outcome === outcome).length;
  const validCount = countOutcome('valid');
  const falseStarts = countOutcome('falseStart');
  const timeouts = countOutcome('timeout');
  const lapses = countOutcome('lapse') + timeouts;
  return {
    trials: trials.length,
    validCount,
    lapses,
    falseStarts,
    timeouts,
    // Equal to 1 − (lapses + falseStarts) / trials.
    performanceScore: computeRatio(validCount, trials.length),
    lapseProbability: computeRatio(lapses, trials.length - falseStarts),
  };
}

function computeTimeOnTaskSlope(scoredTrials) {
  if (scoredTrials.length < MIN_SLOPE_RT_COUNT) return null;
  return computeSlope(
    scoredTrials.map((trial) => ({
      x: trial.stimulusAtMs / MS_PER_MINUTE,
      y: computeSpeed(trial.rtMs),
    })),
  );
}

function computeRtStatistics(scoredTrials) {
  const sortedRtsMs = sortAscending(scoredTrials.map((trial) => trial.rtMs));
  const decileSize = Math.ceil(sortedRtsMs.length / 10);
  const slowestRtsMs = sortedRtsMs.slice(-decileSize);
  return {
    meanRt: computeMean(sortedRtsMs),
    medianRt: computeMedian(sortedRtsMs),
    sdRt: computeSampleSd(sortedRtsMs),
    fastest10Mean: computeMean(sortedRtsMs.slice(0, decileSize)),
    slowest10Mean: computeMean(slowestRtsMs),
    meanReciprocal: computeMean(sortedRtsMs.map(computeSpeed)),
    slowest10MeanReciprocal: computeMean(slowestRtsMs.map(computeSpeed)),
    timeOnTaskSlope: computeTimeOnTaskSlope(scoredTrials),
  };
}

function hasHandlerTimestamp(trial) {
  return trial.timestampSource === 'handler';
}

function computeTimingQuality(trials) {
  return {
    frameIntervalMs: computeMedian(trials.map((trial) => trial.frameIntervalMs)),
    delayedOnsetCount: trials.filter((trial) => trial.isOnsetDelayed).length,
    handlerTimestampCount: trials.filter(hasHandlerTimestamp).length,
  };
}

export function computeSummary(trials) {
  return {
    ...countOutcomes(trials),
    ...computeRtStatistics(trials.filter(hasScoredRt)),
    ...computeTimingQuality(trials),
  };
}

/** Returns how many trials have imprecise timing, and whether that is more than 5% of them. */
export function assessTiming(trials) {
  const affectedCount = trials.filter(
    (trial) => trial.isOnsetDelayed || hasHandlerTimestamp(trial),
  ).length;
  return { affectedCount, isDegraded: affectedCount > trials.length * MAX_IMPRECISE_TRIAL_RATIO };
}

/** Returns the mean of 1000/RT for each started minute, by onset time; null where no RT exists. */
export function computeSpeedPerMinute({ session, trials }) {
  const durationMs = Math.min(session.actualDurationMs, session.plannedDurationSec * 1000);
  const scoredTrials = trials.filter(hasScoredRt);
  return Array.from({ length: Math.ceil(durationMs / MS_PER_MINUTE) }, (_, minuteIndex) =>
    computeMean(
      scoredTrials
        .filter((trial) => Math.floor(trial.stimulusAtMs / MS_PER_MINUTE) === minuteIndex)
        .map((trial) => computeSpeed(trial.rtMs)),
    ),
  );
}
