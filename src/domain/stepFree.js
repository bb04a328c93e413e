import { getDistanceMeters } from '../utils/geometry.js';

const MAX_ALTERNATIVE_COUNT = 2;

/**
 * Returns the nearest step-free stations that share a line with `stop` and have no outage.
 * `outages` is a Map keyed by stopId. With routeId, only stations of that line qualify.
 */
export function findStepFreeAlternatives({ catalog, stop, outages, routeId }) {
  const routeIds = routeId ? [routeId] : stop.routeIds;
  return catalog.stations
    .filter(
      (station) =>
        station.id !== stop.id &&
        station.stepFree === true &&
        !outages.has(station.id) &&
        station.routeIds.some((stationRouteId) => routeIds.includes(stationRouteId)),
    )
    .sort((a, b) => getDistanceMeters(stop, a) - getDistanceMeters(stop, b))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}
