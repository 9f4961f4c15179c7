import { parseParticipant, suggestParticipants } from '../../src/domain/textInput';

test.each([
  ['  P007\n', 'P007'],
  ['Müller 李', 'Müller 李'],
  ['Mu\u0308ller', 'Müller'],
  ['😴'.repeat(32), '😴'.repeat(32)],
  ['A,"B"', 'A,"B"'],
  ['   ', null],
])('parses %j as %j', (text, participant) => {
  expect(parseParticipant(text)).toEqual({ participant, error: null });
});

test.each([
  ['=1+1', 'formulaPrefix'],
  [' +34', 'formulaPrefix'],
  ['-1', 'formulaPrefix'],
  ['@lab', 'formulaPrefix'],
  ['P\t007', 'controlCharacter'],
  ['P007\u200b', 'controlCharacter'],
  ['x'.repeat(33), 'tooLong'],
])('refuses %j as %s', (text, error) => {
  expect(parseParticipant(text).error).toBe(error);
});

test('offers the earlier label that differs only by case', () => {
  expect(suggestParticipants('p007', ['P0071', 'P007']).caseVariant).toBe('P007');
});

test('suggests the earlier labels that contain the text', () => {
  expect(suggestParticipants('p01', ['P007', 'P012', 'P017']).suggestions).toEqual([
    'P012',
    'P017',
  ]);
});

test('suggests the other labels when the text is an earlier label', () => {
  expect(suggestParticipants('P007', ['P007', 'P012']).suggestions).toEqual(['P012']);
});
