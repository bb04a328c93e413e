export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const METERS_PER_MILE = 1609.344;

/** Countdowns and catch colors are recomputed at this interval. */
export const CLOCK_TICK_MS = 15 * SECOND_MS;

export const BOARD_REFRESH_MS = 30 * SECOND_MS;

/** A board's times or a trip's live data older than this are shown as old. */
export const STALE_AFTER_MS = 2 * MINUTE_MS;

/** The delay after the first, second, and each later consecutive failed request. */
export const BACKOFF_DELAYS_MS = [30 * SECOND_MS, 60 * SECOND_MS, 120 * SECOND_MS];

export const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

export const LINK_PREFIX = 'catch312://';

/** Key of the subscriber's recovery code in secure storage. */
export const RECOVERY_CODE_KEY = 'recoveryCode';

/** Metra's licence requires this statement. */
export const INDEPENDENCE_STATEMENT =
  'Catch 312 is not sponsored or operated by, or affiliated with, CTA or Metra.';
