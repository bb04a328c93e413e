import { MINUTE_MS, STALE_AFTER_MS } from '../../config/constants.js';
import { listAllDepartures, WINDOW_MS } from '../departures.js';
import { buildRouteRows, buildTrainRows } from './boardRows.js';
import { describeTime, isCatchable } from './catchStatus.js';

/** An empty window that was fetched earlier than this no longer shows that nothing is coming. */
const EMPTY_WINDOW_TTL_MS = 15 * MINUTE_MS;

const MAX_TIME_COUNT = 3;

/** An entry from the offline schedule has no fetchedAt, and is never stale. */
export const isEntryStale = (entry, now) =>
  entry.fetchedAt !== null && now - entry.fetchedAt > STALE_AFTER_MS;

/** Returns `entry` with the other trips of laterEntry, a later window, among its next departures. */
export function appendLaterDepartures(entry, laterEntry) {
  if (!entry || !laterEntry) return entry;
  const knownTripIds = new Set(listAllDepartures(entry).map(({ tripId }) => tripId));
  const laterDepartures = listAllDepartures(laterEntry).filter(
    ({ tripId }) => !knownTripIds.has(tripId),
  );
  return { ...entry, nextDepartures: [...entry.nextDepartures, ...laterDepartures] };
}

/** The state of a stop whose entry has no upcoming departure in the window. */
function getEmptyState(entry, now, isUnreachable) {
  if (entry?.status === 'unknownStop' || entry?.status === 'scheduleExpired') return entry.status;
  if (entry?.status === 'noTimetable') return 'unavailable';
  const isKnownEmpty =
    entry &&
    (!isEntryStale(entry, now) ||
      (entry.departures.length === 0 && now - entry.fetchedAt < EMPTY_WINDOW_TTL_MS));
  if (isKnownEmpty) return 'empty';
  return isUnreachable ? 'unavailable' : 'loading';
}

function getUpcomingTimes(entry, { routeIds, excludedTripId }, timeOptions) {
  return listAllDepartures(entry)
    .filter((departure) => !routeIds || routeIds.includes(departure.routeId))
    .filter((departure) => departure.tripId !== excludedTripId)
    .map((departure) => describeTime(departure, timeOptions))
    .filter((time) => time.departsAt >= timeOptions.now)
    .sort((a, b) => a.departsAt - b.departsAt);
}

function orderRows(rows, sort, favoriteRouteIds) {
  const sortedRows =
    sort === 'earliest'
      ? [...rows].sort((a, b) => a.times[0].departsAt - b.times[0].departsAt)
      : rows;
  const isPinned = (row) => favoriteRouteIds.includes(row.routeId);
  return [...sortedRows.filter(isPinned), ...sortedRows.filter((row) => !isPinned(row))];
}

/**
 * Builds what one stop shows from its departures `entry`, which is undefined before the first
 * response. routeIds limits the routes, and the rows of favoriteRouteIds come first. readyAt is when
 * the rider's walk starts. isUnreachable says that no response is on its way.
 *
 * `state` is 'ready', 'loading', 'empty', 'filtered' (nothing is catchable), 'unavailable',
 * 'scheduleExpired' or 'unknownStop'.
 */
export function buildStopBoard({
  stop,
  entry,
  walk,
  now,
  tightMinutes,
  readyAt = now,
  routeIds,
  excludedTripId,
  favoriteRouteIds = [],
  sort = 'distance',
  catchableOnly = false,
  maxTimeCount = MAX_TIME_COUNT,
  isUnreachable = false,
}) {
  const isStale = Boolean(entry) && isEntryStale(entry, now);
  const board = {
    stop,
    walk,
    favoriteRouteIds,
    isStale,
    fetchedAt: entry?.fetchedAt ?? null,
    rows: [],
    nextDeparture: null,
  };
  const windowEndsAt = readyAt + WINDOW_MS;
  const times = getUpcomingTimes(
    entry,
    { routeIds, excludedTripId },
    { now, readyAt, walk, tightMinutes, isStale },
  );
  // A stale entry's next departure is not the next one if others have left since.
  const hasDepartures = isStale
    ? times.some((time) => time.departsAt <= entry.fetchedAt + WINDOW_MS)
    : times[0]?.departsAt <= windowEndsAt;
  const state = hasDepartures ? 'ready' : getEmptyState(entry, now, isUnreachable);
  if (state !== 'ready' && state !== 'empty') return { ...board, state };

  const buildRows = stop.mode === 'commuter' ? buildTrainRows : buildRouteRows;
  const rows = buildRows(catchableOnly ? times.filter(isCatchable) : times, {
    windowEndsAt,
    routeOrder: stop.routeIds,
    maxTimeCount,
  });
  return {
    ...board,
    state: state === 'ready' && rows.length === 0 ? 'filtered' : state,
    rows: orderRows(rows, sort, favoriteRouteIds),
    nextDeparture: times.find(isCatchable)?.departure ?? null,
  };
}
