import { BACKOFF_DELAYS_MS } from '../config/constants.js';

/** Returns the delay before the next request: intervalMs, or the backoff after failureCount failures in a row. */
export function getRefreshDelayMs(intervalMs, failureCount) {
  if (failureCount === 0) return intervalMs;
  return BACKOFF_DELAYS_MS[Math.min(failureCount, BACKOFF_DELAYS_MS.length) - 1];
}
