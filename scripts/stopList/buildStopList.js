import { encodeStopList } from '../../src/domain/stops/stopList.js';
import { getMetraWheelchairBoarding } from './metraAccess.js';

/** Indexed by GTFS wheelchair_boarding: unknown, accessible, not accessible. */
const STEP_FREE_VALUES = [null, true, false];

/** CTA gives a bus stop's direction in stop_desc: "State & Balbo, Northbound, Southeast Corner". */
const DIRECTION_PATTERN = /(?:North|South|East|West)(?:east|west)?bound/;

const MODE_ORDER = ['rail', 'commuter', 'bus'];

/** The order of CTA's signs and maps. */
const L_LINE_ORDER = ['Red', 'Blue', 'Brn', 'G', 'Org', 'P', 'Pink', 'Y'];

function getRouteRank({ mode, gtfsId, shortName }) {
  return mode === 'rail' ? L_LINE_ORDER.indexOf(gtfsId) : Number(shortName.match(/\d+/)?.[0] ?? 0);
}

/** Orders routes by mode, then as a route map lists them: Red, Blue; 8, 8A, 9, X9, 12, J14. */
function compareRoutes(first, second) {
  return (
    MODE_ORDER.indexOf(first.mode) - MODE_ORDER.indexOf(second.mode) ||
    getRouteRank(first) - getRouteRank(second) ||
    first.shortName.localeCompare(second.shortName, 'en')
  );
}

/** Returns a Map from stop id to its mode and its "<routeId>|<directionId>" keys, in route order. */
function collectStopServices(timetable) {
  const servicesByStopId = new Map();
  for (const { route, directionId, stopIds } of timetable.patterns.toSorted((a, b) =>
    compareRoutes(a.route, b.route),
  )) {
    for (const stopId of stopIds) {
      if (!servicesByStopId.has(stopId))
        servicesByStopId.set(stopId, { mode: route.mode, keys: new Set() });
      servicesByStopId.get(stopId).keys.add(`${route.id}|${directionId ?? ''}`);
    }
  }
  return servicesByStopId;
}

function getStepFree(stop, mode) {
  // Every CTA bus is accessible.
  if (mode === 'bus') return true;
  return STEP_FREE_VALUES[
    mode === 'commuter' ? getMetraWheelchairBoarding(stop) : stop.wheelchairBoarding
  ];
}

const roundCoordinate = (degrees) => Number(degrees.toFixed(6));

function listStops(timetable) {
  return [...collectStopServices(timetable)].map(([stopId, { mode, keys }]) => {
    const stop = timetable.getStop(stopId);
    return {
      id: stop.id,
      name: stop.name,
      lat: roundCoordinate(stop.lat),
      lon: roundCoordinate(stop.lon),
      mode,
      parentStationId: stop.parentStationId,
      stepFree: getStepFree(stop, mode),
      routeDirections: [...keys],
      direction: (mode === 'bus' && stop.description?.match(DIRECTION_PATTERN)?.[0]) || null,
      fareZone: (mode === 'commuter' && Number(stop.zoneId)) || null,
    };
  });
}

/** Returns the app's bundled stop list: each route, bus stop and station that a trip serves. */
export function buildStopList({ cta, metra }) {
  const timetables = [cta, metra];
  const servedRoutes = new Set(
    timetables.flatMap(({ patterns }) => patterns.map(({ route }) => route)),
  );
  const routes = [...servedRoutes]
    .sort(compareRoutes)
    .map(({ id, shortName, longName, mode, color }) => ({ id, shortName, longName, mode, color }));
  return encodeStopList({ routes, stops: timetables.flatMap(listStops) });
}
