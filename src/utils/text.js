import { METERS_PER_MILE } from '../config/constants.js';

/** "1 stop", "4 stops" */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Red", "Red and Blue", "Red, Blue and Pink" */
export function formatList(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "<0.1 mi", "0.4 mi", "12 mi" */
export function formatMiles(distanceMeters) {
  const miles = distanceMeters / METERS_PER_MILE;
  if (miles < 0.1) return '<0.1 mi';
  return `${miles.toFixed(miles < 10 ? 1 : 0)} mi`;
}

/** "640 kB", "1.4 MB" */
export function formatBytes(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
