import { passesStepFreeFilter } from '../stops/stepFree.js';

/**
 * A filter is { board, mode, routeIds, stepFreeOnly, catchableOnly }. `board` is 'nearby' or 'metra';
 * a null mode and an empty routeIds let everything through.
 */

/** Takes a stop or a route. */
export const servesBoard = ({ mode }, board) => (mode === 'commuter') === (board === 'metra');

export function matchesFilter(stop, { board, mode, routeIds, stepFreeOnly }) {
  return (
    servesBoard(stop, board) &&
    (mode === null || stop.mode === mode) &&
    (!stepFreeOnly || passesStepFreeFilter(stop)) &&
    (routeIds.length === 0 || stop.routeIds.some((routeId) => routeIds.includes(routeId)))
  );
}

export const isFilterActive = ({ mode, routeIds, stepFreeOnly, catchableOnly }) =>
  mode !== null || routeIds.length > 0 || stepFreeOnly || catchableOnly;
