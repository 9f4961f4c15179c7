import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { attachTrial, createSession, finishRecord } from '../../src/domain/sessionRecord';
import { roundTo } from '../../src/domain/statistics';
import { createZonedTime, getHourOfDay, MS_PER_HOUR } from '../../src/domain/time';
import { classifyResponse } from '../../src/domain/trialLoop/trials';

const MEAN_SESSION_SPACING_MS = 7 * MS_PER_HOUR;
const NOTES = ['After the night shift', 'Slept 5 h', 'Two coffees, noisy room'];

/** The Park–Miller generator. The first outputs of neighbouring seeds are alike, so it skips them. */
function createRandom(seed) {
  let state = ((seed + 1) * 2654435761) % 2147483647;
  function drawRandom() {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  }
  drawRandom();
  drawRandom();
  return drawRandom;
}

function pickProtocolId(random) {
  const draw = random();
  if (draw < 0.8) return 'pvtb';
  return draw < 0.92 ? 'pvt5' : 'pvt10';
}

/** Returns the RT in ms, or null for a tap before the stimulus. `fatigue` is from 0 to 1. */
function drawRtMs({ baseRtMs, fatigue }, elapsedRatio, random) {
  if (random() < 0.02) return null;
  if (random() < 0.002 * fatigue) return Infinity;
  const noiseMs = 44 * (random() + random() + random() - 1.5);
  const tailMs = -Math.log(random()) * (18 + 30 * fatigue);
  const lapseDelayMs = random() < 0.04 * fatigue ? 900 * random() : 0;
  return roundTo(
    baseRtMs + fatigue * (20 + 24 * elapsedRatio) + noiseMs + tailMs + lapseDelayMs,
    1,
  );
}

function createResponse(config, rtMs, isiStartMs, isiMs) {
  const stimulusAtMs = roundTo(isiStartMs + isiMs, 1);
  if (rtMs >= config.timeoutMs) {
    return {
      stimulusAtMs,
      responseAtMs: null,
      rtMs: null,
      outcome: 'timeout',
      timestampSource: null,
    };
  }
  return {
    stimulusAtMs,
    responseAtMs: roundTo(rtMs === null ? isiStartMs + isiMs / 2 : stimulusAtMs + rtMs, 1),
    rtMs,
    outcome: rtMs === null ? 'falseStart' : classifyResponse(rtMs, config),
    timestampSource: 'os',
  };
}

function createTrial(index, isiMs, response) {
  return { index, isiMs, ...response, frameIntervalMs: 16.67, isOnsetDelayed: false };
}

function simulateTrials(config, durationMs, profile, random) {
  const trials = [];
  let isiStartMs = 0;
  for (;;) {
    const isiMs = config.isiMinMs + Math.floor(random() * (config.isiMaxMs - config.isiMinMs + 1));
    if (isiStartMs + isiMs >= durationMs) return trials;
    const rtMs = drawRtMs(profile, isiStartMs / durationMs, random);
    const response = createResponse(config, rtMs, isiStartMs, isiMs);
    trials.push(createTrial(trials.length + 1, isiMs, response));
    isiStartMs = response.responseAtMs ?? response.stimulusAtMs + config.timeoutMs;
  }
}

/** Someone who taps as fast as the trial loop accepts: one false start every 100 ms. */
function createFalseStarts(config, trialCount) {
  return Array.from({ length: trialCount }, (_, index) => {
    const response = createResponse(config, null, 100 * index, config.isiMinMs);
    return createTrial(index + 1, config.isiMinMs, {
      ...response,
      responseAtMs: 100 * (index + 1),
    });
  });
}

/**
 * Returns the plausible, repeatable record of session `ageIndex`, where 0 is the newest. With
 * `falseStartCount` it is a 10-minute session of that many false starts.
 */
export function createSampleRecord({ ageIndex, nowMs, participants, protocolId, falseStartCount }) {
  const random = createRandom(ageIndex);
  const id = `00000000-0000-4000-8000-${String(ageIndex).padStart(12, '0')}`;
  const ageMs = (ageIndex + 0.1 + (ageIndex === 0 ? 0 : 0.8 * random())) * MEAN_SESSION_SPACING_MS;
  const startTime = createZonedTime(new Date(nowMs - Math.round(ageMs)));
  const config =
    DEFAULT_CONFIGS[falseStartCount ? 'pvt10' : (protocolId ?? pickProtocolId(random))];
  // Every other session is the first participant's, so that one series is long.
  const participantIndex = ageIndex % 2 === 0 ? 0 : Math.ceil(ageIndex / 2) % participants.length;
  const isAborted = ageIndex % 13 === 3;
  const durationMs = config.durationSec * 1000 * (isAborted ? 0.2 + 0.6 * random() : 1);
  // Alertness is lowest at about 04:00.
  const circadianFatigue = (1 + Math.cos(((getHourOfDay(startTime) - 4) * Math.PI) / 12)) / 2;
  const profile = {
    baseRtMs: 232 + 9 * (participantIndex % 5) + 10 * random(),
    fatigue: circadianFatigue ** 2,
  };

  const session = createSession({
    id,
    config,
    participant: participants[participantIndex],
    startTime,
    deviceInfo: 'Sample phone',
    appVersion: '1.0.0',
  });
  const trials = falseStartCount
    ? createFalseStarts(config, falseStartCount)
    : simulateTrials(config, durationMs, profile, random);

  return finishRecord(
    {
      session: { ...session, note: NOTES[ageIndex % 9] ?? '' },
      trials: trials.map((trial) => attachTrial(id, trial)),
    },
    { status: isAborted ? 'aborted' : 'completed', durationMs },
  );
}
