import { BUS_ROUTES } from './busRoutes.js';
import { RAIL_LINES } from './railLines.js';
import { RAIL_TRACKS, STATION_IDS_WITHOUT_STEP_FREE_ACCESS } from './railTracks.js';
import { computeStopTimes } from './schedule.js';
import { traceStreet } from './streets.js';

const FIRST_BUS_STOP_ID = 1001;
const FIRST_PLATFORM_ID = 30001;
const RAIL_MOTION = { speedMps: 15, dwellSeconds: 45, precisionSeconds: 30 };
const BUS_MOTION = { speedMps: 7, dwellSeconds: 25, precisionSeconds: 1 };

/** A bus stop stands at the right-hand curb before the intersection; offsets are in degrees. */
const CURB_OFFSETS = {
  Northbound: { lat: -0.00018, lon: 0.00012 },
  Southbound: { lat: 0.00018, lon: -0.00012 },
  Eastbound: { lat: -0.00009, lon: -0.00024 },
  Westbound: { lat: 0.00009, lon: 0.00024 },
};

/** Gives each distinct key one stop, numbered from `firstId`, so that routes share their stops. */
function createStopRegistry(firstId) {
  const stopsByKey = new Map();
  return {
    registerStop(key, stop) {
      if (!stopsByKey.has(key)) {
        stopsByKey.set(key, { id: String(firstId + stopsByKey.size), ...stop });
      }
      return stopsByKey.get(key).id;
    },
    listStops: () => [...stopsByKey.values()],
  };
}

const isStepFree = (stationId) => !STATION_IDS_WITHOUT_STEP_FREE_ACCESS.has(stationId);

function listStations() {
  const stations = Object.values(RAIL_TRACKS).flatMap((track) => track.filter(({ id }) => id));
  return [...new Set(stations)].map((station) => ({
    ...station,
    isStation: true,
    isStepFree: isStepFree(station.id),
  }));
}

function traceRailLeg({ track, isReversed, stopsAt, headsign }, platforms) {
  const nodes = isReversed ? RAIL_TRACKS[track].toReversed() : RAIL_TRACKS[track];
  return nodes.map(({ id, name, lat, lon }) => {
    if (!id || (stopsAt && !stopsAt.includes(name))) return { lat, lon };
    const platform = { name, lat, lon, parentId: id, isStepFree: isStepFree(id) };
    const stopId = platforms.registerStop(`${id}|${track}|${isReversed}`, platform);
    return { lat, lon, stopId, headsign };
  });
}

/** Consecutive legs both hold their junction. The copy that is a stop is kept. */
function joinLegs(legs) {
  return legs.reduce((points, [junction, ...rest]) =>
    junction.stopId ? [...points.slice(0, -1), junction, ...rest] : [...points, ...rest],
  );
}

function createRailPatterns(platforms) {
  return RAIL_LINES.flatMap((line) =>
    line.patterns.map(({ legs, ...pattern }) => {
      const points = joinLegs(legs.map((leg) => traceRailLeg(leg, platforms)));
      const stops = computeStopTimes(points, RAIL_MOTION);
      return { routeId: line.id, headwayMinutes: line.headwayMinutes, points, stops, ...pattern };
    }),
  );
}

function traceBusLeg(leg, headsign, busStops) {
  const { direction, intersections } = traceStreet(leg);
  const offset = CURB_OFFSETS[direction];
  return intersections.map(({ crossStreet, lat, lon }) => {
    const name = `${leg.street} & ${crossStreet}`;
    const description = `${name}, ${direction}, Near side of the intersection`;
    const stop = { name, description, lat: lat + offset.lat, lon: lon + offset.lon };
    const stopId = busStops.registerStop(description, { ...stop, isStepFree: true });
    return { lat, lon, stopId, headsign };
  });
}

function createBusPatterns(busStops) {
  return BUS_ROUTES.flatMap(({ id, headwayMinutes, headsigns, legs }, routeIndex) => {
    const returnLegs = legs.map((leg) => ({ ...leg, from: leg.to, to: leg.from })).reverse();
    return [legs, returnLegs].map((directionLegs, index) => {
      const points = directionLegs.flatMap((leg) => traceBusLeg(leg, headsigns[index], busStops));
      return {
        routeId: id,
        // CTA's direction_id 1 is north or east.
        directionId: 1 - index,
        headwayMinutes,
        offsetMinutes: routeIndex % headwayMinutes,
        points,
        stops: computeStopTimes(points, BUS_MOTION),
      };
    });
  });
}

/** Returns every stop, and every pattern: a route's path with its timed stops and its headway. */
export function createCtaPatterns() {
  const platforms = createStopRegistry(FIRST_PLATFORM_ID);
  const busStops = createStopRegistry(FIRST_BUS_STOP_ID);
  const patterns = [...createRailPatterns(platforms), ...createBusPatterns(busStops)];
  return {
    patterns,
    stops: [...busStops.listStops(), ...platforms.listStops(), ...listStations()],
  };
}
