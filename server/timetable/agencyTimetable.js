import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { describeError } from '../feeds/fetchUpstream.js';
import { createRepeatingTask } from '../feeds/repeatingTask.js';
import { fetchGtfsZip } from './fetchGtfsZip.js';
import { importTimetableInBackground } from './importTimetable.js';
import { getChicagoDate, MINUTE_MS } from './serviceDates.js';
import { createTimetableCache } from './timetableCache.js';

const RETRY_DELAY_MS = MINUTE_MS;
const MIN_REQUESTED_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Whether a timetable's service period includes an instant. */
export const isTimetableCurrent = (timetable, now) =>
  Boolean(timetable) && timetable.startsAt <= now && now < timetable.expiresAt;

/**
 * Returns the service dates that a replacement of `timetable` must also have: today, and yesterday
 * while its trips run past midnight. A timetable with no service today requires none.
 */
function getRequiredDates(timetable, now) {
  const today = getChicagoDate(now);
  if (!timetable?.hasServiceOn(today)) return [];
  const runningDates = timetable.getServiceDays(now, now).map(({ date }) => date);
  return [...new Set([today, ...runningDates])].filter(timetable.hasServiceOn);
}

/** Builds the current trip instances between requests, rather than all in the first one. */
async function preloadTrips(timetable, now) {
  for (const serviceDay of timetable.getServiceDays(now, now)) {
    for (const pattern of timetable.patterns) {
      serviceDay.getInstances(pattern);
      await setImmediate();
    }
  }
}

/** Holds one agency's timetable, and replaces it whole when the source has a valid new version. */
export function createAgencyTimetable({ agencyId, source, config, clock, logger }) {
  const cache = createTimetableCache({ cacheDirectory: config.cacheDirectory, agencyId, source });
  const shutdown = new AbortController();
  let current = null;
  /** A version that lacked one of `requiredDates`. It is tried again when they change. */
  let deferred = null;
  let checkedAt = 0;
  let lastError = null;
  let failureCount = 0;

  async function importZip(zipPath) {
    const timetable = await importTimetableInBackground({
      agencyId,
      zipPath,
      signal: shutdown.signal,
    });
    await preloadTrips(timetable, clock.now());
    return timetable;
  }

  function install(timetable, version) {
    current = { timetable, version };
    const { lastDate, stopTimeCount, skippedRowCount } = timetable;
    logger.info({ agencyId, lastDate, stopTimeCount, skippedRowCount }, 'Timetable loaded');
  }

  function reportError(error) {
    lastError = describeError(error);
    if (!shutdown.signal.aborted)
      logger.warn({ agencyId, reason: lastError }, 'Timetable rejected');
  }

  async function loadCachedZip() {
    const version = await cache.readVersion();
    if (version) install(await importZip(cache.zipPath), version);
  }

  async function loadSourceZip(outputPath, signal) {
    const requiredDates = getRequiredDates(current?.timetable, clock.now());
    const isDeferred = isDeepStrictEqual(deferred?.requiredDates, requiredDates);
    const previous = isDeferred ? deferred.version : current?.version;
    const version = await fetchGtfsZip({ source, outputPath, previous, signal });
    if (version === null || version.hash === previous?.hash) {
      if (version) Object.assign(previous, version);
      return;
    }

    const timetable = await importZip(outputPath);
    const missingDate = requiredDates.find((date) => !timetable.hasServiceOn(date));
    if (missingDate) {
      deferred = { version, requiredDates };
      throw new Error(`The new version has no service on ${missingDate}`);
    }
    deferred = null;
    install(timetable, version);
    await cache.save(outputPath, version);
  }

  const task = createRepeatingTask(async (signal) => {
    checkedAt = clock.now();
    try {
      await cache.withTemporaryPath((outputPath) => loadSourceZip(outputPath, signal));
      lastError = null;
      failureCount = 0;
      return config.timetableRefreshMs;
    } catch (error) {
      reportError(error);
      failureCount += 1;
      return Math.min(RETRY_DELAY_MS * 2 ** (failureCount - 1), config.timetableRefreshMs);
    }
  });

  return {
    /** Resolves when the first import has ended. A current cached zip does not wait for the source. */
    async start() {
      await loadCachedZip().catch(reportError);
      const firstCheck = task.start();
      if (!isTimetableCurrent(current?.timetable, clock.now())) await firstCheck;
    },

    async stop() {
      shutdown.abort();
      await task.stop();
    },

    refresh: task.runNow,

    requestRefresh() {
      if (clock.now() - checkedAt >= MIN_REQUESTED_REFRESH_INTERVAL_MS) task.start();
    },

    getTimetable: () => current?.timetable ?? null,

    getHealth() {
      if (!current) return { status: 'missing', lastDate: null, lastError };
      const { timetable } = current;
      const now = clock.now();
      const outOfPeriodStatus = now < timetable.startsAt ? 'future' : 'expired';
      const status = isTimetableCurrent(timetable, now) ? 'current' : outOfPeriodStatus;
      return { status, lastDate: timetable.lastDate, lastError };
    },
  };
}
