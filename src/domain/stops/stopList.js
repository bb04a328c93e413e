/** The format of the bundled stop list: one array per stop, ordered by latitude for range search. */
export const ID_COLUMN = 0;
export const LATITUDE_COLUMN = 1;
export const MODE_COLUMN = 3;

function encodeStop(stop) {
  return [
    stop.id,
    stop.lat,
    stop.lon,
    stop.mode,
    stop.name,
    stop.routeDirections.join(','),
    stop.direction,
    stop.stepFree,
    stop.fareZone,
    stop.parentStationId,
  ];
}

export function decodeStop(row) {
  const [id, lat, lon, mode, name, joinedKeys, direction, stepFree, fareZone, parentStationId] =
    row;
  // Each key is "<routeId>|<direction of travel>".
  const routeDirections = joinedKeys.split(',');
  const routeIds = [...new Set(routeDirections.map((key) => key.slice(0, key.indexOf('|'))))];
  return {
    id,
    name,
    lat,
    lon,
    mode,
    parentStationId,
    stepFree,
    routeIds,
    routeDirections,
    direction,
    fareZone,
  };
}

export function encodeStopList({ routes, stops }) {
  return { routes, stopRows: [...stops].sort((a, b) => a.lat - b.lat).map(encodeStop) };
}
