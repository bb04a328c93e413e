import { DOWNTOWN } from '../../config/map.js';
import { getDistanceMeters } from '../../utils/geometry.js';
import { createCollection, createFeature, toCoordinate } from './features.js';
import { toMapLabel } from './mapLabel.js';

/** Whole numbers, because MapLibre evaluates a filter once per zoom level. */
const LABEL_ZOOMS = {
  commuterTerminal: 0,
  railTerminal: 9,
  station: 11,
  downtownTerminal: 12,
  downtown: 13,
};

/** Names this close to the Loop would cover its lines until the map is closer. */
const DOWNTOWN_RADIUS_METERS = 1200;

function getLabelZoom(station, isTerminal) {
  if (getDistanceMeters(station, DOWNTOWN) < DOWNTOWN_RADIUS_METERS) {
    return isTerminal ? LABEL_ZOOMS.downtownTerminal : LABEL_ZOOMS.downtown;
  }
  if (!isTerminal) return LABEL_ZOOMS.station;
  return station.mode === 'rail' ? LABEL_ZOOMS.railTerminal : LABEL_ZOOMS.commuterTerminal;
}

/** Returns one feature per strand of each L and Metra line. */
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
const getStopCoordinate = (systemMap, stop) =>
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
        labelZoom: getLabelZoom(station, isTerminal),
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

export const createRiderData = (point) =>
  createCollection([createFeature('Point', toCoordinate(point))]);
