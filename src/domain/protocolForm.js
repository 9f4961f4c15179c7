import { boolean, object, string } from 'yup';

import { TIMING_FIELDS, TIMING_LIMITS } from './protocols';

const WHOLE_NUMBER_PATTERN = /^\d+$/;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}([.,' ]\d{3})+$/;
const DECIMAL_NUMBER_PATTERN = /^\d*[.,]\d*$/;

/** NFKC maps full-width digits and no-break spaces to ASCII. */
function normalizeNumberText(text = '') {
  return text.normalize('NFKC').trim();
}

/** Returns `{ value }` for whole digits, or `{ error }` with the code of the cause. */
function parseWholeNumber(text) {
  const normalizedText = normalizeNumberText(text);
  if (WHOLE_NUMBER_PATTERN.test(normalizedText)) return { value: Number(normalizedText) };
  if (normalizedText === '') return { error: 'empty' };
  if (GROUPED_NUMBER_PATTERN.test(normalizedText)) return { error: 'separator' };
  if (DECIMAL_NUMBER_PATTERN.test(normalizedText)) return { error: 'decimal' };
  return { error: 'notDigits' };
}

/** Returns the error code of `field` in the form `values`, or null. */
function findFieldError(field, values) {
  const { value, error } = parseWholeNumber(values[field]);
  if (error) return error;
  const { min, max } = TIMING_LIMITS[field];
  if (value < min || value > max) return 'outOfRange';
  const isBelowIsiMin = field === 'isiMaxMs' && value < parseWholeNumber(values.isiMinMs).value;
  return isBelowIsiMin ? 'belowIsiMin' : null;
}

function createFieldSchema(field) {
  return string().test((_text, context) => {
    const error = findFieldError(field, context.parent);
    return error === null || context.createError({ message: error });
  });
}

function mapTimingFields(getValue) {
  return Object.fromEntries(TIMING_FIELDS.map((field) => [field, getValue(field)]));
}

/** Validates the form's strings. Each error message is a code that the catalogs translate. */
export const protocolFormSchema = object({
  ...mapTimingFields(createFieldSchema),
  feedback: boolean().required(),
});

export function createFormValues(config) {
  return { ...mapTimingFields((field) => String(config[field])), feedback: config.feedback };
}

/** Converts `values`, which passed `protocolFormSchema`, to the editable fields of a config. */
export function parseFormValues(values) {
  return {
    ...mapTimingFields((field) => parseWholeNumber(values[field]).value),
    feedback: values.feedback,
  };
}
