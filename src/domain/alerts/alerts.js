import { MINUTE_MS } from '../../config/constants.js';
import { getAgencyId } from '../agencies.js';

/** The server sends only alerts that have started, so a start this far ahead is a slow phone clock. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export function isAlertActive({ activeFrom, activeTo }, now) {
  const hasStarted = Date.parse(activeFrom) <= now + MAX_CLOCK_SKEW_MS;
  return hasStarted && (activeTo === null || now < Date.parse(activeTo));
}

export const isDisruption = ({ effect }) => effect === 'delay' || effect === 'detour';

export const isOutage = ({ effect }) => effect === 'elevator_outage';

export const isSystemWide = ({ routeIds, stopIds }) => routeIds.length + stopIds.length === 0;

/** A scope is { stopIds, routeIds }: what a board, a stop or the rider's favorites cover. */
const isInScope = (alert, { stopIds, routeIds }) =>
  alert.stopIds.some((stopId) => stopIds.includes(stopId)) ||
  (!isOutage(alert) && alert.routeIds.some((routeId) => routeIds.includes(routeId)));

/** A favorite with a route covers that route only; a whole stop covers all of its routes. */
export const getFavoritesScope = (favorites, catalog) => ({
  stopIds: favorites.map(({ stopId }) => stopId),
  routeIds: favorites.flatMap(
    ({ stopId, routeId }) => routeId ?? catalog.getStop(stopId)?.routeIds ?? [],
  ),
});

const compareNewestFirst = (a, b) =>
  Date.parse(b.activeFrom) - Date.parse(a.activeFrom) || a.id.localeCompare(b.id);

/** Orders alerts that affect a favorite first, then by newest start. */
function sortAlerts(alerts, favoritesScope) {
  const getRank = (alert) => (isInScope(alert, favoritesScope) ? 0 : 1);
  return [...alerts].sort((a, b) => getRank(a) - getRank(b) || compareNewestFirst(a, b));
}

/** Returns the detours of routeId that are in effect, newest first. */
export const findRouteDetours = (alerts, routeId, now) =>
  alerts
    .filter(
      (alert) =>
        alert.effect === 'detour' && alert.routeIds.includes(routeId) && isAlertActive(alert, now),
    )
    .sort(compareNewestFirst);

/** Returns, in order, the delays and detours that touch the board, a favorite or the whole system. */
export function findBoardDisruptions(alerts, boardScope, favoritesScope) {
  const isRelevant = (alert) =>
    isSystemWide(alert) || isInScope(alert, boardScope) || isInScope(alert, favoritesScope);
  return sortAlerts(alerts.filter(isDisruption).filter(isRelevant), favoritesScope);
}

function affectsStop(alert, stop) {
  if (isSystemWide(alert)) return alert.modes?.includes(stop.mode) ?? true;
  // A notice that names other stations is local to them, unless it holds up the whole route.
  const routeIds = alert.stopIds.length === 0 || isDisruption(alert) ? stop.routeIds : [];
  return isInScope(alert, { stopIds: [stop.id], routeIds });
}

/** Returns the stop's alerts except elevator outages: delays and detours first, then newest. */
export const findStopAlerts = (alerts, stop) =>
  alerts
    .filter((alert) => !isOutage(alert) && affectsStop(alert, stop))
    .sort((a, b) => isDisruption(b) - isDisruption(a) || compareNewestFirst(a, b));

/** Returns a Map from stopId to that station's elevator outages. */
export function indexOutagesByStopId(alerts) {
  const outagesByStopId = new Map();
  for (const alert of alerts.filter(isOutage)) {
    for (const stopId of alert.stopIds) {
      outagesByStopId.set(stopId, [...(outagesByStopId.get(stopId) ?? []), alert]);
    }
  }
  return outagesByStopId;
}

/** Returns a Map from routeId to "detour" or "delay". A detour wins: the vehicle may skip the stop. */
export function indexDisruptionsByRouteId(alerts) {
  const effectsByRouteId = new Map();
  for (const { effect, routeIds } of alerts.filter(isDisruption)) {
    for (const routeId of routeIds) {
      if (effectsByRouteId.get(routeId) !== 'detour') effectsByRouteId.set(routeId, effect);
    }
  }
  return effectsByRouteId;
}

/** A server that restarts during an agency's outage has none of its alerts, so the stored ones stay. */
export function reconcileAlerts(storedAlerts, { alerts, feedStatuses }) {
  const isUnknownToServer = (alert) => feedStatuses[getAgencyId(alert.id)] === 'unavailable';
  return [...alerts, ...storedAlerts.filter(isUnknownToServer)];
}

/** Splits alerts into the list's sections. `relevant` is what a board's banner counts. */
export function groupAlerts(alerts, boardScope, favoritesScope) {
  const relevant = findBoardDisruptions(alerts, boardScope, favoritesScope);
  const others = sortAlerts(
    alerts.filter((alert) => !relevant.includes(alert)),
    favoritesScope,
  );
  return {
    relevant,
    outages: others.filter(isOutage),
    disruptions: others.filter(isDisruption),
    notices: others.filter(({ effect }) => effect === 'other'),
  };
}
