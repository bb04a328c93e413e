import { MINUTE_MS, SECOND_MS } from '../timetable/serviceDates.js';

const MAX_CACHED_MINUTE_COUNT = 20_000;
const SECOND_SUFFIXES = Array.from(
  { length: 60 },
  (_, second) => `${String(second).padStart(2, '0')}.000Z`,
);
const minutePrefixes = new Map();

/**
 * Returns an instant as ISO 8601, truncated to the second, or null for null. A board formats
 * hundreds of instants in the same few minutes, and Date#toISOString would be most of its cost.
 */
export function formatInstant(epochMs) {
  if (epochMs === null) return null;
  const minute = Math.floor(epochMs / MINUTE_MS);
  let prefix = minutePrefixes.get(minute);
  if (prefix === undefined) {
    if (minutePrefixes.size === MAX_CACHED_MINUTE_COUNT) minutePrefixes.clear();
    prefix = new Date(minute * MINUTE_MS).toISOString().slice(0, -'00.000Z'.length);
    minutePrefixes.set(minute, prefix);
  }
  return prefix + SECOND_SUFFIXES[Math.floor((epochMs - minute * MINUTE_MS) / SECOND_MS)];
}
