export const MS_PER_MINUTE = 60 * 1000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/**
 * A zoned time is `{ epochMs, utcOffsetMin }`. It keeps the offset at which a session started,
 * so the session's time of day does not change when the device changes time zone.
 */
export function createZonedTime(date) {
  return { epochMs: date.getTime(), utcOffsetMin: 0 - date.getTimezoneOffset() };
}

/** Returns the wall-clock time as milliseconds since 1970-01-01T00:00 on that wall clock. */
export function getWallClockMs({ epochMs, utcOffsetMin }) {
  return epochMs + utcOffsetMin * MS_PER_MINUTE;
}

export function getDayNumber(zonedTime) {
  return Math.floor(getWallClockMs(zonedTime) / MS_PER_DAY);
}

export function getHourOfDay(zonedTime) {
  return (getWallClockMs(zonedTime) % MS_PER_DAY) / MS_PER_HOUR;
}

/** Formats as `2027-01-11T07:42:10.123+01:00`. */
export function formatIsoTime(zonedTime) {
  const { utcOffsetMin } = zonedTime;
  const wallClockText = new Date(getWallClockMs(zonedTime)).toISOString().slice(0, -1);
  const offsetText = new Date(Math.abs(utcOffsetMin) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${wallClockText}${utcOffsetMin < 0 ? '-' : '+'}${offsetText}`;
}

/** The inverse of `formatIsoTime`. */
export function parseIsoTime(isoText) {
  const epochMs = Date.parse(isoText);
  const wallClockMs = Date.parse(`${isoText.slice(0, -6)}Z`);
  return { epochMs, utcOffsetMin: (wallClockMs - epochMs) / MS_PER_MINUTE };
}
