import memoize from 'lodash/memoize';

export const NO_VALUE = '—';

/** Returns the number formatters of `language`. Every supported language has two plural forms. */
export function createNumberFormatters(language) {
  const countFormat = new Intl.NumberFormat(language);
  const getFixedFormat = memoize(
    (decimalCount) =>
      new Intl.NumberFormat(language, {
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
        useGrouping: false,
      }),
  );
  const formatCount = (count) => countFormat.format(count);

  return {
    /** With grouping and up to three decimals. */
    formatCount,
    formatFixed: (value, decimalCount = 0) =>
      value === null ? NO_VALUE : getFixedFormat(decimalCount).format(value),
    pluralize: (count, singular, plural) =>
      `${formatCount(count)} ${count === 1 ? singular : plural}`,
  };
}
