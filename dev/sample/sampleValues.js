import { createSampleRecord } from './sampleRecord';
import { createSessionRow } from '../../src/domain/sessionRows';
import {
  getSessionKey,
  INDEX_KEY,
  serializeFileBackedValue,
} from '../../src/services/store/format';
import { encodeIndex } from '../../src/services/store/indexCodec';
import { MAX_SESSION_COUNT } from '../../src/services/store/sessionIndex';

function createParticipants(participantCount, labelLength) {
  return Array.from({ length: participantCount }, (_, index) =>
    `P${String(7 + 5 * index).padStart(3, '0')}`.padEnd(labelLength, '-Müller李'),
  );
}

/** Returns the storage Map of a sample. docs/development.md lists the options. */
export function createSampleValues({
  sessionCount,
  participantCount = 4,
  labelLength = 4,
  protocolId,
  falseStartSessionCount = 0,
  falseStartCount = 6000,
  corruptCount = 0,
  nowMs = Date.now(),
}) {
  const participants = createParticipants(participantCount, labelLength);
  const values = new Map();
  const rows = [];

  for (let ageIndex = 0; ageIndex < Math.min(sessionCount, MAX_SESSION_COUNT); ageIndex += 1) {
    const options = {
      ageIndex,
      nowMs,
      participants,
      protocolId,
      falseStartCount: ageIndex < falseStartSessionCount ? falseStartCount : 0,
    };
    const row = createSessionRow(createSampleRecord(options));
    // The oldest records are corrupt but keep their rows, as after damage on a phone.
    const isCorrupt = ageIndex >= sessionCount - corruptCount;
    rows.push(row);
    values.set(
      getSessionKey(row.id),
      isCorrupt
        ? '{"formatVersion":1,"sess'
        : () => serializeFileBackedValue(createSampleRecord(options)),
    );
  }
  return values.set(INDEX_KEY, encodeIndex(rows));
}
