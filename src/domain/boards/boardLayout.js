import { groupBy } from '../../utils/collections.js';
import { matchesFilter } from './boardFilter.js';

const SECTIONS = ['favorites', 'nearby', 'farther'];

/** States in which a stop has nothing to show, and moves to the end of its section. */
const IDLE_STATES = ['empty', 'unknownStop'];

function createFavoriteTarget(stop, stopFavorites, { isOnBoard, filterRouteIds }) {
  const favoriteRouteIds = stopFavorites.map(({ routeId }) => routeId).filter(Boolean);
  // A stop that is on the board anyway keeps its other routes, below the favorite ones.
  const showsEveryRoute = isOnBoard || favoriteRouteIds.length < stopFavorites.length;
  const routeIds = showsEveryRoute
    ? filterRouteIds
    : favoriteRouteIds.filter((routeId) => !filterRouteIds || filterRouteIds.includes(routeId));
  return { stop, section: 'favorites', isFavorite: true, routeIds, favoriteRouteIds };
}

/** Returns the targets of useStopBoards: the board's favorites at any distance, then the rest of stopSet. */
export function createBoardTargets({ catalog, stopSet: { nearby, farther }, favorites, filter }) {
  const filterRouteIds = filter.routeIds.length > 0 ? filter.routeIds : undefined;
  const favoritesByStopId = groupBy(favorites, ({ stopId }) => stopId);
  const favoriteTargets = [...favoritesByStopId.keys()]
    .map(catalog.getStop)
    .filter((stop) => stop && matchesFilter(stop, filter))
    .map((stop) =>
      createFavoriteTarget(stop, favoritesByStopId.get(stop.id), {
        isOnBoard: nearby.includes(stop) || farther.includes(stop),
        filterRouteIds,
      }),
    )
    .filter(({ routeIds }) => routeIds?.length !== 0);

  const createTargets = (stops, section) =>
    stops
      .filter((stop) => !favoritesByStopId.has(stop.id))
      .map((stop) => ({ stop, section, routeIds: filterRouteIds }));
  return [
    ...favoriteTargets,
    ...createTargets(nearby, 'nearby'),
    ...createTargets(farther, 'farther'),
  ];
}

const getFirstTime = (board) =>
  Math.min(...board.rows.map((row) => row.times[0].departsAt), Number.MAX_SAFE_INTEGER);

const isIdle = (board) => board.section !== 'favorites' && IDLE_STATES.includes(board.state);

/**
 * Orders boards that arrive in target order, and omits those that the catchable filter emptied.
 * Favorites stay first, in the rider's order under the distance sort.
 */
export function orderBoards(boards, sort) {
  return boards
    .filter(({ state }) => state !== 'filtered')
    .sort(
      (a, b) =>
        SECTIONS.indexOf(a.section) - SECTIONS.indexOf(b.section) ||
        isIdle(a) - isIdle(b) ||
        (sort === 'earliest' ? getFirstTime(a) - getFirstTime(b) : 0),
    );
}

/** True when the catchable filter removed every time on the board. */
export const hasNothingCatchable = (boards) =>
  boards.some(({ state }) => state === 'filtered') &&
  boards.every(({ state }) => state === 'filtered' || IDLE_STATES.includes(state));
