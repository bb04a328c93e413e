import { getDistanceMeters } from '../../utils/geometry.js';

const NEAREST_STATION_COUNT = 2;

/** Every CTA bus is accessible, so the step-free filter removes only stations. */
export const passesStepFreeFilter = (stop) => stop.mode === 'bus' || stop.stepFree === true;

/**
 * Returns the step-free stations with no outage to use instead of `stop`, nearest first: the two
 * nearest that share a line with it, and the nearest on each of its lines that those do not serve.
 * `outages` is a Map keyed by stopId. With routeId, only stations of that line qualify.
 */
export function findStepFreeAlternatives({ catalog, stop, outages, routeId }) {
  const routeIds = routeId ? [routeId] : stop.routeIds;
  const candidates = catalog.stations
    .filter(
      (station) =>
        station.id !== stop.id &&
        station.stepFree === true &&
        !outages.has(station.id) &&
        station.routeIds.some((stationRouteId) => routeIds.includes(stationRouteId)),
    )
    .sort((a, b) => getDistanceMeters(stop, a) - getDistanceMeters(stop, b));
  const nearestOnEachLine = routeIds.map((id) =>
    candidates.find((station) => station.routeIds.includes(id)),
  );
  return candidates.filter(
    (station, index) => index < NEAREST_STATION_COUNT || nearestOnEachLine.includes(station),
  );
}
