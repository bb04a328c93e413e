import { createFeedPoller } from '../feedPoller.js';

/**
 * Polls one agency's alerts. `source` is ctaAlerts or metraAlerts. After a failed poll, the last
 * alerts stay. Returns null when the agency has no credential.
 */
export function createAlertFeed({ source, config, clock, logger, timetableStore }) {
  const request = source.getRequest(config);
  if (!request) return null;
  const name = `${source.agencyId} alerts`;

  function parseFeed(body) {
    const now = clock.now();
    const previousStarts = new Map(
      poller.getState().value?.map(({ id, startsAt }) => [id, startsAt]),
    );
    const entries = source.readEntries(body);
    let skippedCount = 0;
    const alerts = entries.flatMap((entry, index) => {
      try {
        return source.parseEntry(entry, now) ?? [];
      } catch (error) {
        skippedCount += 1;
        logger.warn({ feed: name, index, reason: error.message }, 'Skipped a malformed alert');
        return [];
      }
    });
    // Every entry failing means a changed format, not the end of every alert.
    if (skippedCount > 1 && skippedCount === entries.length) {
      throw new Error(`All ${skippedCount} alerts are malformed`);
    }
    // An alert with no period starts when it is first seen.
    return alerts.map((alert) => ({
      ...alert,
      startsAt: alert.startsAt ?? previousStarts.get(alert.id) ?? now,
    }));
  }

  const poller = createFeedPoller({
    ...request,
    name,
    parse: parseFeed,
    intervalMs: config.alertsPollMs,
    timeoutMs: config.upstreamTimeoutMs,
    clock,
    logger,
  });

  let cache = { value: null, timetable: null, alerts: [] };

  /** Stations are matched on read, because the first poll can end before the timetable's import. */
  function getAlerts() {
    const { value } = poller.getState();
    const timetable = timetableStore.getTimetable(source.agencyId);
    if (value && (value !== cache.value || timetable !== cache.timetable)) {
      cache = {
        value,
        timetable,
        alerts: value.map((alert) => source.attachStation(alert, timetable)),
      };
    }
    return cache.alerts;
  }

  return { ...poller, getAlerts };
}
