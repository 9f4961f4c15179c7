// Replays recorded PVT sessions through the trial reducer and the summary.
// Usage: npm run test:reference -- <directory>
import fs from 'node:fs';
import path from 'node:path';

import { DEFAULT_CONFIGS } from '../../src/domain/protocols';
import { computeSummary } from '../../src/domain/summary';
import { RunSimulator } from '../support/RunSimulator';

const TOLERANCES = { 'pvt192_sessions.json': 1e-5, 'published_summaries.json': 0.01 };
const EARLY_TAP_DELAY_MS = 500;

function replaySession({ lapseMs, falseStartMs, reactionTimesMs }) {
  // The files hold no ISIs, so the duration is long enough for any of their sessions.
  const config = { ...DEFAULT_CONFIGS.pvtb, durationSec: 3600, lapseMs, falseStartMs };
  const simulator = new RunSimulator({ config, random: () => 0 });
  for (const rtMs of reactionTimesMs) {
    if (rtMs === null) simulator.touchAt(simulator.nowMs + EARLY_TAP_DELAY_MS);
    else simulator.respondAfter(rtMs);
  }
  return computeSummary(simulator.trials);
}

function listMismatches(session, tolerance) {
  const summary = replaySession(session);
  const isMatch = (actual, expected) =>
    actual === expected || (actual !== null && Math.abs(actual - expected) <= tolerance);
  return Object.entries(session.expected)
    .filter(([field, expected]) => !isMatch(summary[field], expected))
    .map(
      ([field, expected]) => `${session.id}: ${field} is ${summary[field]}, expected ${expected}`,
    );
}

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('Missing directory. Usage: npm run test:reference -- <directory>');

const results = Object.entries(TOLERANCES).flatMap(([fileName, tolerance]) => {
  const sessions = JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8'));
  return sessions.map((session) => listMismatches(session, tolerance));
});
const failedCount = results.filter((mismatches) => mismatches.length > 0).length;

results.flat().forEach((mismatch) => console.error(mismatch));
console.log(`reference: ${results.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount === 0 ? 0 : 1;
