import { arrangeStrands } from './arrangeStrands.js';
import { findTerminals, orderStations } from './orderStations.js';
import { getDistance, toCoordinate, toPlane, toSimplifiedCoordinates } from './plane.js';
import { traceRoute } from './traceRoute.js';

/** Lines closer than this share a track. Metra's main lines are up to six tracks wide. */
const SHARE_METERS = { rail: 35, commuter: 60, bus: 30 };
const TOLERANCE_METERS = { rail: 6, commuter: 8, bus: 6 };

/** A station farther than this from its lines keeps its own position. */
const MAX_SNAP_METERS = 150;

/** Side by side in this order, the L lines cross least. Any other line comes first. */
const STRAND_ORDER = ['Brn', 'P', 'Org', 'Pink', 'G', 'Red', 'Blue', 'Y'];

function listRoutes(timetable, mode) {
  return timetable.routes
    .filter((route) => route.mode === mode && timetable.getRoutePatterns(route.id).length > 0)
    .sort((a, b) => STRAND_ORDER.indexOf(a.gtfsId) - STRAND_ORDER.indexOf(b.gtfsId));
}

function buildRailLines(timetable, mode) {
  const routes = listRoutes(timetable, mode);
  const pathsByLine = routes.map(({ id }) => traceRoute(timetable, id, SHARE_METERS[mode]));
  const strandsByLine = arrangeStrands(pathsByLine, SHARE_METERS[mode]);

  const stations = {};
  const lines = routes.map((route, lineIndex) => {
    const strands = strandsByLine[lineIndex];
    const patterns = timetable.getRoutePatterns(route.id);
    const stationIds = orderStations(patterns);
    const points = strands.flatMap((strand) => strand.points);
    for (const id of stationIds) stations[id] ??= snapStation(timetable.getStop(id), points);
    return {
      routeId: route.id,
      stationIds,
      terminalIds: findTerminals(patterns),
      strands: strands.map((strand) => ({
        offset: strand.offset,
        coordinates: toSimplifiedCoordinates(strand.points, TOLERANCE_METERS[mode]),
      })),
    };
  });
  return { lines, stations };
}

/** Puts a station on its line, and describes the track there for its marker and its label. */
function snapStation(stop, linePoints) {
  const position = { ...toPlane(stop), strandCount: 1, isEastWest: false };
  const nearest = linePoints.reduce((best, point) =>
    getDistance(position, point) < getDistance(position, best) ? point : best,
  );
  const point = getDistance(position, nearest) <= MAX_SNAP_METERS ? nearest : position;
  const { strandCount, isEastWest } = point;
  return { coordinate: toCoordinate(point), strandCount, isEastWest };
}

function buildBusLines(timetable) {
  return listRoutes(timetable, 'bus').map(({ id }) => ({
    routeId: id,
    paths: traceRoute(timetable, id, SHARE_METERS.bus).map((samples) =>
      toSimplifiedCoordinates(samples, TOLERANCE_METERS.bus),
    ),
  }));
}

/** Returns the contents of systemMap.json, whose format is in docs/data.md. */
export function buildSystemMap({ cta, metra }) {
  const rail = buildRailLines(cta, 'rail');
  const commuter = buildRailLines(metra, 'commuter');
  return {
    railLines: [...rail.lines, ...commuter.lines],
    stations: { ...rail.stations, ...commuter.stations },
    busLines: buildBusLines(cta),
  };
}
