import {
  createFormValues,
  parseFormValues,
  protocolFormSchema,
} from '../../src/domain/protocolForm';
import { DEFAULT_CONFIGS } from '../../src/domain/protocols';

const WIDE_VALUES = {
  ...createFormValues(DEFAULT_CONFIGS.pvtb),
  isiMinMs: '500',
  isiMaxMs: '60000',
};

/** Resolves with the error code of `field`, or null. */
function findError(field, changes) {
  return protocolFormSchema.validateAt(field, { ...WIDE_VALUES, ...changes }).then(
    () => null,
    (error) => error.message,
  );
}

describe.each([
  ['isiMinMs', 500, 20000],
  ['isiMaxMs', 500, 60000],
  ['lapseMs', 200, 1000],
  ['falseStartMs', 50, 200],
  ['timeoutMs', 5000, 60000],
])('%s', (field, min, max) => {
  test.each([min, min + 1, max - 1, max])('accepts %i', async (value) => {
    expect(await findError(field, { [field]: String(value) })).toBeNull();
  });

  test.each([min - 1, max + 1])('rejects %i', async (value) => {
    expect(await findError(field, { [field]: String(value) })).toBe('outOfRange');
  });
});

test.each([
  ['1999', 'belowIsiMin'],
  ['2000', null],
  ['2001', null],
])('gives isiMaxMs %s the error %s when isiMinMs is 2000', async (isiMaxMs, expected) => {
  expect(await findError('isiMaxMs', { isiMinMs: '2000', isiMaxMs })).toBe(expected);
});

test.each([
  ['355.5', 'decimal'],
  ['355,5', 'decimal'],
  ['1,000', 'separator'],
  ['1.000', 'separator'],
  ['1\u202f000', 'separator'],
  ['1e3', 'notDigits'],
  ['0x10', 'notDigits'],
  ['-355', 'notDigits'],
  ['355 ms', 'notDigits'],
  ['', 'empty'],
  ['  ', 'empty'],
])('rejects "%s" as %s', async (lapseMs, expected) => {
  expect(await findError('lapseMs', { lapseMs })).toBe(expected);
});

test.each([' 355 ', '0355', '３５５'])('parses "%s" as the number 355', (lapseMs) => {
  expect(parseFormValues({ ...WIDE_VALUES, lapseMs }).lapseMs).toBe(355);
});
