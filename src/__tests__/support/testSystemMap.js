import { toCoordinate } from '../../domain/map/features.js';
import { createStopCatalog } from '../../domain/stops/stopCatalog.js';

/** Returns the system map of a stop list, with each route drawn straight through its stops. */
export function createSystemMap(stopList) {
  const catalog = createStopCatalog(stopList);
  const lines = catalog.routes.map((route) => ({
    route,
    stops: catalog.getAllStops().filter((stop) => stop.routeIds.includes(route.id)),
  }));

  return {
    railLines: lines
      .filter(({ route }) => route.mode !== 'bus')
      .map(({ route, stops }) => ({
        routeId: route.id,
        stationIds: stops.map((stop) => stop.id),
        terminalIds: [],
        strands: [{ offset: 0, coordinates: stops.map(toCoordinate) }],
      })),
    busLines: lines
      .filter(({ route }) => route.mode === 'bus')
      .map(({ route, stops }) => ({ routeId: route.id, paths: [stops.map(toCoordinate)] })),
    stations: {},
  };
}
