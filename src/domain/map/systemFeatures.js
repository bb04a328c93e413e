import { createCollection, createFeature, toCoordinate } from './features.js';
import { toMapLabel } from './mapLabel.js';

/** Returns one feature a strand of each L and Metra line. */
export function createRailLineData(systemMap, catalog) {
  return createCollection(
    systemMap.railLines.flatMap(({ routeId, strands }) => {
      const { mode, shortName } = catalog.getRoute(routeId);
      return strands.map(({ offset, coordinates }) =>
        createFeature('LineString', coordinates, { routeId, mode, name: shortName, offset }),
      );
    }),
  );
}

export function createBusLineData(busLines, catalog) {
  return createCollection(
    busLines.map(({ routeId, paths }) =>
      createFeature('MultiLineString', paths, {
        routeId,
        name: toMapLabel(catalog.getRoute(routeId).shortName),
      }),
    ),
  );
}

/** Returns where a stop is drawn: a station sits on its line. */
export const getStopCoordinate = (systemMap, stop) =>
  systemMap.stations[stop.id]?.coordinate ?? toCoordinate(stop);

/** outages is a Map or Set of the ids of stations with an elevator out. */
export function createStationData(systemMap, stations, outages) {
  const terminalIds = new Set(
    systemMap.railLines.flatMap(({ stationIds }) => [stationIds[0], stationIds.at(-1)]),
  );

  return createCollection(
    stations.map((station) => {
      const isTerminal = terminalIds.has(station.id);
      const hasOutage = outages.has(station.id);
      return createFeature('Point', getStopCoordinate(systemMap, station), {
        stopId: station.id,
        name: toMapLabel(station.name),
        mode: station.mode,
        strandCount: systemMap.stations[station.id]?.strandCount ?? 1,
        isTerminal,
        hasOutage,
        // Where labels collide, terminals and stations with more lines win.
        rank: -station.routeIds.length - (isTerminal ? 2 : 0),
      });
    }),
  );
}

export function createBusStopData(stops) {
  return createCollection(
    stops.map((stop) =>
      createFeature('Point', toCoordinate(stop), { name: toMapLabel(stop.name), rank: 0 }),
    ),
  );
}

export function createSelectedStopData(systemMap, stop) {
  const properties = { name: toMapLabel(stop.name), rank: 0 };
  return createCollection([createFeature('Point', getStopCoordinate(systemMap, stop), properties)]);
}
