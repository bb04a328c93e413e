import { createAlertFeed } from '../feeds/alerts/alertFeed.js';
import { ctaAlerts } from '../feeds/alerts/ctaAlerts.js';
import { mergeDuplicates } from '../feeds/alerts/mergeDuplicates.js';
import { metraAlerts } from '../feeds/alerts/metraAlerts.js';
import { SECOND_MS } from '../timetable/serviceDates.js';

const SOURCES = [ctaAlerts, metraAlerts];

/** Metra's feed fails often for one poll, which is no reason to warn riders. */
const STALE_FAILURE_COUNT = 2;

const toIsoTime = (epochMs) => (epochMs === null ? null : new Date(epochMs).toISOString());

const toAlertRecord = ({ startsAt, endsAt, summary, ...fields }) => ({
  ...fields,
  activeFrom: toIsoTime(startsAt),
  activeTo: toIsoTime(endsAt),
});

function listActiveAlerts(alertLists, now) {
  const isActive = ({ startsAt, endsAt }) => startsAt <= now && (endsAt === null || now < endsAt);
  return alertLists
    .flatMap((alerts) => mergeDuplicates(alerts.filter(isActive)))
    .sort((a, b) => b.startsAt - a.startsAt)
    .map(toAlertRecord);
}

function getFeedStatus(feed) {
  if (!feed) return 'unconfigured';
  const { fetchedAt, failureCount } = feed.getState();
  if (fetchedAt === null) return 'unavailable';
  return failureCount < STALE_FAILURE_COUNT ? 'live' : 'stale';
}

function getFeedHealth(feed) {
  const { fetchedAt = null, lastError = null } = feed?.getState() ?? {};
  return { status: getFeedStatus(feed), updatedAt: toIsoTime(fetchedAt), lastError };
}

/** Serves both agencies' alerts. */
export function createAlertService(context) {
  const feedEntries = SOURCES.map((source) => [
    source.agencyId,
    createAlertFeed({ ...context, source }),
  ]);
  const feeds = feedEntries.flatMap(([, feed]) => feed ?? []);
  const mapAgencies = (getValue) =>
    Object.fromEntries(feedEntries.map(([agencyId, feed]) => [agencyId, getValue(feed)]));

  let cache = { inputs: [], report: null };

  /**
   * Returns { alerts, feedStatuses }: the alerts in effect, newest first, and for each agency "live",
   * "stale" (failing), "unavailable" (never read) or "unconfigured". Every board polls this, so one
   * object serves until a feed's state changes or a second has passed.
   */
  function getReport() {
    const now = context.clock.now();
    const alertLists = feeds.map((feed) => feed.getAlerts());
    const inputs = [
      Math.floor(now / SECOND_MS),
      ...alertLists,
      ...feeds.map((feed) => feed.getState()),
    ];
    if (inputs.some((input, index) => input !== cache.inputs[index])) {
      const report = {
        alerts: listActiveAlerts(alertLists, now),
        feedStatuses: mapAgencies(getFeedStatus),
      };
      cache = { inputs, report };
    }
    return cache.report;
  }

  return {
    start: () => Promise.all(feeds.map((feed) => feed.start())),
    stop: () => Promise.all(feeds.map((feed) => feed.stop())),
    poll: () => Promise.all(feeds.map((feed) => feed.poll())),
    getReport,
    getHealth: () => mapAgencies(getFeedHealth),
  };
}
