import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { LOCALES, selectLocale } from '../../src/i18n/locales';
import { BASE_EPOCH_MS } from '../support/records';

/** Replaces each entry with its type, and a function also with its parameter count. */
function describeShape(entry) {
  if (typeof entry === 'string') return 'string';
  if (typeof entry === 'function') return `function/${entry.length}`;
  return Object.fromEntries(
    Object.entries(entry).map(([key, value]) => [key, describeShape(value)]),
  );
}

test('has the same keys and parameters in both catalogs', () => {
  expect(describeShape(es)).toEqual(describeShape(en));
});

test.each([
  ['en', 1, '1 session'],
  ['en', 10_000, '10,000 sessions'],
  ['es', 1, '1 sesión'],
  ['es', 10_000, '10.000 sesiones'],
])('counts in %s: %i as %s', (language, count, expected) => {
  expect(LOCALES[language].strings.trends.sessionCount(count)).toBe(expected);
});

test.each([
  ['en', '3.56', 'Mon 11 Jan 2027, 07:42'],
  ['es', '3,56', 'lun 11 ene 2027, 07:42'],
])('formats numbers and dates in %s', (language, ...expected) => {
  const { format } = LOCALES[language];
  expect([
    format.number(3.556, 2),
    format.fullDateTime({ epochMs: BASE_EPOCH_MS, utcOffsetMin: 60 }),
  ]).toEqual(expected);
});

test.each([
  ['system', ['de', 'es', 'en'], 'es'],
  ['system', ['de'], 'en'],
  ['en', ['es'], 'en'],
])(
  'for the preference %s and the device languages %j, selects %s',
  (language, languageCodes, expected) => {
    expect(
      selectLocale(
        language,
        languageCodes.map((languageCode) => ({ languageCode })),
      ),
    ).toBe(LOCALES[expected]);
  },
);
