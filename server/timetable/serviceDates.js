import { TZDate } from '@date-fns/tz';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIME_ZONE = 'America/Chicago';

// A date is 'YYYY-MM-DD' outside this directory and a day number (days since 1970-01-01) inside.
export const toDayNumber = (date) => Date.parse(date) / DAY_MS;
export const toDate = (dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

/** Returns the day number of a 'YYYYMMDD' date, or null if it is not a date. */
export function parseGtfsDate(text) {
  const date = text.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  const dayNumber = toDayNumber(date);
  return Number.isInteger(dayNumber) && toDate(dayNumber) === date ? dayNumber : null;
}

const GTFS_TIME = /^\d\d?:[0-5]\d:[0-5]\d$/;

const readDigit = (text, index) => (index < 0 ? 0 : text.charCodeAt(index) - '0'.charCodeAt(0));
const readTwoDigits = (text, index) => readDigit(text, index) * 10 + readDigit(text, index + 1);

/** Returns the seconds of an 'HH:MM:SS' time, which can be past 24:00, or null if it is not one. */
export function parseGtfsTime(text) {
  if (!GTFS_TIME.test(text)) return null;
  // Reading digits in place is several times faster than capture groups, for millions of rows.
  const { length } = text;
  return (
    readTwoDigits(text, length - 8) * 3600 +
    readTwoDigits(text, length - 5) * 60 +
    readTwoDigits(text, length - 2)
  );
}

/** Returns the calendar date in Chicago at an instant. */
export function getChicagoDate(epochMs) {
  return new TZDate(epochMs, TIME_ZONE).toISOString().slice(0, 10);
}

/**
 * Returns the instant from which a service date's GTFS times count: noon minus 12 hours, which is
 * an hour from midnight on the two clock-change days.
 */
export function getServiceDayStart(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, 12, TIME_ZONE).getTime() - 12 * HOUR_MS;
}
