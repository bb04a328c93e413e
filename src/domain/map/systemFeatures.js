import { createCollection, createFeature, toCoordinate } from './features.js';
import { toMapLabel } from './mapLabel.js';

/** Whole numbers, because MapLibre evaluates a filter once a zoom level. */
const STATION_LABEL_ZOOM = { commuter: 11, rail: 11 };
const TERMINAL_LABEL_ZOOM = { commuter: 0, rail: 9 };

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

/** A station's position on the map already says what a suffix such as "(O'Hare Branch)" does. */
const getStopLabel = (stop) => toMapLabel(stop.name.replace(/ \(.+\)$/, ''));

/** outages is a Map or Set of the ids of stations with an elevator out. */
export function createStationData(systemMap, stations, outages) {
  const terminalIds = new Set(systemMap.railLines.flatMap((line) => line.terminalIds));

  return createCollection(
    stations.map((station) => {
      const { strandCount = 1, isEastWest = false } = systemMap.stations[station.id] ?? {};
      const isTerminal = terminalIds.has(station.id);
      return createFeature('Point', getStopCoordinate(systemMap, station), {
        stopId: station.id,
        name: getStopLabel(station),
        mode: station.mode,
        strandCount,
        isEastWest,
        hasOutage: outages.has(station.id),
        labelZoom: (isTerminal ? TERMINAL_LABEL_ZOOM : STATION_LABEL_ZOOM)[station.mode],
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
  const { isEastWest = false } = systemMap.stations[stop.id] ?? {};
  const properties = { name: getStopLabel(stop), isEastWest, rank: 0 };
  return createCollection([createFeature('Point', getStopCoordinate(systemMap, stop), properties)]);
}
