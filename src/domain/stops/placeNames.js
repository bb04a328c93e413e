const NAMING_RADIUS_METERS = 400;
const STATION_NAMING_RADIUS_METERS = 1000;

/** Returns the name of the stop or, in a suburb, the station nearest to `point`; null if none is close. */
export function describePoint(catalog, point) {
  const nearest =
    catalog.findStopsWithin(point, NAMING_RADIUS_METERS)[0] ??
    catalog.findStopsWithin(point, STATION_NAMING_RADIUS_METERS)[0];
  return nearest?.stop.name ?? null;
}
