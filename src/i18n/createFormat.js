import { format } from 'date-fns/format';

import { createNumberFormatters } from './numbers';
import { isCustomConfig } from '../domain/protocols';
import { createZonedTime, formatIsoTime, getDayNumber, getWallClockMs } from '../domain/time';

/** Returns local noon of the calendar day of `zonedTime`, which every time zone has. */
function getCalendarDate(zonedTime) {
  const date = new Date(getWallClockMs(zonedTime));
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

/** Returns the formatters of `language`. Times show the wall clock at the session's start. */
export function createFormat(language, strings, dateLocale) {
  const { formatCount, formatFixed } = createNumberFormatters(language);
  const formatDate = (zonedTime, pattern) =>
    format(getCalendarDate(zonedTime), pattern, { locale: dateLocale });

  const formatTime = (zonedTime) => formatIsoTime(zonedTime).slice(11, 16);

  /** `Today`, `Yesterday`, or the date in `pattern`, with the year unless it is the current one. */
  function formatRelativeDay(zonedTime, pattern) {
    const now = new Date();
    const ageInDays = getDayNumber(createZonedTime(now)) - getDayNumber(zonedTime);
    if (ageInDays === 0) return strings.common.today;
    if (ageInDays === 1) return strings.common.yesterday;
    const isCurrentYear = getCalendarDate(zonedTime).getFullYear() === now.getFullYear();
    return formatDate(zonedTime, isCurrentYear ? pattern : `${pattern} yyyy`);
  }

  const formatDay = (zonedTime) => formatRelativeDay(zonedTime, 'EEE d MMM');
  const formatMinutes = (config) => strings.protocols.minutes(config.durationSec / 60);

  return {
    count: formatCount,
    number: formatFixed,
    time: formatTime,
    day: formatDay,
    shortDay: (zonedTime) => formatRelativeDay(zonedTime, 'd MMM'),
    dayAndTime: (zonedTime) => `${formatDay(zonedTime)} ${formatTime(zonedTime)}`,
    fullDateTime: (zonedTime) =>
      `${formatDate(zonedTime, 'EEE d MMM yyyy')}, ${formatTime(zonedTime)}`,

    duration(durationMs) {
      const secondCount = Math.floor(durationMs / 1000);
      return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
    },

    minutes: formatMinutes,
    protocol: (config) =>
      isCustomConfig(config)
        ? `${formatMinutes(config)} ${strings.protocols.custom}`
        : formatMinutes(config),
    protocolTitle: (config) =>
      `${formatMinutes(config)} · ${strings.protocols[isCustomConfig(config) ? 'custom' : config.id]}`,

    /** Joins the non-empty `parts` into one line. */
    details: (...parts) => parts.filter(Boolean).join(' · '),
  };
}
