export const MAX_PARTICIPANT_LENGTH = 32;
export const MAX_NOTE_LENGTH = 2000;

const MAX_SUGGESTION_COUNT = 4;
// Also zero-width and bidirectional marks, with which two different labels would look the same.
const CONTROL_CHARACTER_PATTERN =
  /[\u0000-\u001f\u007f-\u009f\u200b\u200e\u200f\u2028-\u202e\u2060\ufeff]/;
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;

/** Counts code points, so that an emoji outside the BMP is one character. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** True when a spreadsheet would evaluate `text` as a formula. */
export function hasFormulaPrefix(text) {
  return FORMULA_PREFIX_PATTERN.test(text);
}

function findParticipantError(label) {
  if (CONTROL_CHARACTER_PATTERN.test(label)) return 'controlCharacter';
  // The CSV would prefix such a label with an apostrophe, which would alter the join key.
  if (hasFormulaPrefix(label)) return 'formulaPrefix';
  return countCharacters(label) > MAX_PARTICIPANT_LENGTH ? 'tooLong' : null;
}

/** Returns the normalized `participant` (null when empty) and an `error` code or null. */
export function parseParticipant(text) {
  const label = text.normalize('NFC').trim();
  return { participant: label === '' ? null : label, error: findParticipantError(label) };
}

/**
 * Matches `text` against `knownLabels`, ignoring case. `caseVariant` is the known label that
 * differs from `text` only by case, or null. `suggestions` are the labels that contain `text`,
 * or the other labels when `text` is itself known.
 */
export function suggestParticipants(text, knownLabels) {
  const label = parseParticipant(text).participant ?? '';
  const isKnown = knownLabels.includes(label);
  const query = isKnown ? '' : label.toLowerCase();
  const matches = knownLabels.filter(
    (knownLabel) => knownLabel !== label && knownLabel.toLowerCase().includes(query),
  );
  return {
    caseVariant: matches.find((match) => match.toLowerCase() === query) ?? null,
    suggestions: matches.slice(0, MAX_SUGGESTION_COUNT),
  };
}
