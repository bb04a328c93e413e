import { compareByDistance, sortByDistance } from '../../utils/geometry.js';
import { matchesFilter, servesBoard } from './boardFilter.js';
import { getWalkMinutes } from './walkTime.js';

export const NEARBY_RADIUS_METERS = 800;
const MAX_STOP_COUNT = 15;

const FARTHER_RADIUS_METERS = 2000;
const MAX_FARTHER_STOP_COUNT = 3;
const NEAREST_BUS_STOP_COUNT = 4;
const SUGGESTED_STATION_COUNT = 4;

/** Added to the walk in a stop's score, so that a stop 1 minute away does not count double one at 2. */
const SCORE_OFFSET_MINUTES = 2;

const getRouteIds = (stop, { routeIds }) =>
  routeIds.length > 0 ? stop.routeIds.filter((id) => routeIds.includes(id)) : stop.routeIds;

const getRouteDirections = (stop, { routeIds }) =>
  routeIds.length > 0
    ? stop.routeDirections.filter((key) => routeIds.includes(key.split('|')[0]))
    : stop.routeDirections;

/** Returns, nearest first, each of `matches` that serves a route which no earlier one does. */
function selectStopsAddingRoutes(matches, filter) {
  const seenRouteIds = new Set();
  return matches.filter(({ stop }) => {
    const previousSize = seenRouteIds.size;
    getRouteIds(stop, filter).forEach((routeId) => seenRouteIds.add(routeId));
    return seenRouteIds.size > previousSize;
  });
}

/** Returns the unselected candidate that adds the most routes and directions for its walk. */
function findBestCandidate(candidates, selected, shownKeys) {
  let best = null;
  let bestScore = -1;
  for (const candidate of candidates) {
    // The first test is the candidate's highest possible score, which rules out most of them.
    if (candidate.keys.length / candidate.cost <= bestScore || selected.has(candidate)) continue;
    const score = candidate.keys.filter((key) => !shownKeys.has(key)).length / candidate.cost;
    if (score > bestScore) [best, bestScore] = [candidate, score];
  }
  return best;
}

/** Downtown, the 15 nearest stops repeat a few routes and hide the L, so coverage decides. */
function selectCoveringStops(matches, filter, walkSpeedMps) {
  const candidates = matches.map(({ stop, distanceMeters }) => ({
    stop,
    distanceMeters,
    keys: getRouteDirections(stop, filter),
    cost: getWalkMinutes(distanceMeters, walkSpeedMps) + SCORE_OFFSET_MINUTES,
  }));
  const selected = new Set();
  const shownKeys = new Set();
  function selectCandidate(candidate) {
    selected.add(candidate);
    candidate.keys.forEach((key) => shownKeys.add(key));
  }

  const stations = selectStopsAddingRoutes(
    candidates.filter(({ stop }) => stop.mode !== 'bus'),
    filter,
  );
  const busStops = candidates
    .filter(({ stop }) => stop.mode === 'bus')
    .slice(0, NEAREST_BUS_STOP_COUNT);
  [...stations, ...busStops].slice(0, MAX_STOP_COUNT).forEach(selectCandidate);
  while (selected.size < MAX_STOP_COUNT)
    selectCandidate(findBestCandidate(candidates, selected, shownKeys));
  return [...selected].sort(compareByDistance);
}

/** Returns the stations nearest to `point`, then the nearest bus stops within 800 m. */
export function findSuggestedStops(catalog, point) {
  const stations = sortByDistance(catalog.stations, point).slice(0, SUGGESTED_STATION_COUNT);
  const busStops = catalog
    .findStopsWithin(point, NEARBY_RADIUS_METERS)
    .filter(({ stop }) => stop.mode === 'bus');
  return [...stations, ...busStops.slice(0, NEAREST_BUS_STOP_COUNT)].map(({ stop }) => stop);
}

/** Each missing line's nearest station within 2 km; or, with no station so close, the nearest one. */
function findFartherStations(catalog, point, filter) {
  const stations = sortByDistance(
    catalog.stations.filter((stop) => matchesFilter(stop, filter)),
    point,
  );
  const closeStations = stations.filter(
    ({ distanceMeters }) => distanceMeters <= FARTHER_RADIUS_METERS,
  );
  const matches =
    closeStations.length > 0
      ? selectStopsAddingRoutes(closeStations, filter)
      : stations.slice(0, 1);
  return matches.filter(({ distanceMeters }) => distanceMeters > NEARBY_RADIUS_METERS);
}

function findFartherStops(catalog, point, filter) {
  return catalog
    .findStopsWithin(point, FARTHER_RADIUS_METERS)
    .filter(({ stop }) => matchesFilter(stop, filter))
    .slice(0, MAX_FARTHER_STOP_COUNT);
}

/**
 * Returns the stops of filter.board around `point`, nearest first: { nearby, farther, hasCloseStop }.
 * hasCloseStop says whether the board has a stop within 800 m before filtering.
 */
export function findBoardStops(catalog, point, { filter, walkSpeedMps }) {
  const closeMatches = catalog.findStopsWithin(point, NEARBY_RADIUS_METERS);
  const hasCloseStop = closeMatches.some(({ stop }) => servesBoard(stop, filter.board));
  const matches = closeMatches.filter(({ stop }) => matchesFilter(stop, filter));
  const nearby =
    matches.length > MAX_STOP_COUNT ? selectCoveringStops(matches, filter, walkSpeedMps) : matches;

  let farther = [];
  if (filter.board === 'metra')
    farther = findFartherStations(catalog, point, filter).slice(0, MAX_STOP_COUNT - nearby.length);
  else if (!hasCloseStop) farther = findFartherStops(catalog, point, filter);

  return {
    nearby: nearby.map(({ stop }) => stop),
    farther: farther.map(({ stop }) => stop),
    hasCloseStop,
  };
}

/** Returns the routes that a board's filter offers: every Metra line, or those close to `point` and extraRouteIds. */
export function findFilterRoutes(catalog, point, { board, extraRouteIds }) {
  const boardRoutes = catalog.routes.filter((route) => servesBoard(route, board));
  if (board === 'metra') return boardRoutes;
  const findStops = (radiusMeters) =>
    catalog.findStopsWithin(point, radiusMeters).filter(({ stop }) => servesBoard(stop, board));
  const closeMatches = point ? findStops(NEARBY_RADIUS_METERS) : [];
  const matches =
    point && closeMatches.length === 0 ? findStops(FARTHER_RADIUS_METERS) : closeMatches;
  const routeIds = new Set([...matches.flatMap(({ stop }) => stop.routeIds), ...extraRouteIds]);
  return boardRoutes.filter((route) => routeIds.has(route.id));
}
