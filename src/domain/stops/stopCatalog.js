import {
  compareByDistance,
  getDistanceMeters,
  METERS_PER_DEGREE_LATITUDE,
} from '../../utils/geometry.js';
import { getAgencyId, getUnprefixedId } from '../agencies.js';
import { decodeStop, ID_COLUMN, LATITUDE_COLUMN, MODE_COLUMN } from './stopList.js';

function findFirstRowIndex(stopRows, minLatitude) {
  let low = 0;
  let high = stopRows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (stopRows[middle][LATITUDE_COLUMN] < minLatitude) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Describes a route that the server knows and the bundled list, being older, does not. */
function createUnlistedRoute(routeId) {
  const name = getUnprefixedId(routeId);
  const mode = getAgencyId(routeId) === 'metra' ? 'commuter' : 'bus';
  return { id: routeId, shortName: name, longName: name, mode, color: '#55657B' };
}

/** Lookups on the bundled stop list. A stop is decoded on first use and then keeps its identity. */
export function createStopCatalog({ routes, stopRows }) {
  const routesById = new Map(routes.map((route) => [route.id, route]));
  const rowIndexesById = new Map();
  const decodedStops = new Array(stopRows.length);
  const getStopAt = (rowIndex) => (decodedStops[rowIndex] ??= decodeStop(stopRows[rowIndex]));

  const stations = [];
  stopRows.forEach((row, rowIndex) => {
    rowIndexesById.set(row[ID_COLUMN], rowIndex);
    if (row[MODE_COLUMN] !== 'bus') stations.push(getStopAt(rowIndex));
  });

  /** Returns [{ stop, distanceMeters }], nearest first. */
  function findStopsWithin(point, radiusMeters) {
    const radiusDegrees = radiusMeters / METERS_PER_DEGREE_LATITUDE;
    const endIndex = findFirstRowIndex(stopRows, point.lat + radiusDegrees);
    const matches = [];
    for (
      let index = findFirstRowIndex(stopRows, point.lat - radiusDegrees);
      index < endIndex;
      index++
    ) {
      const stop = getStopAt(index);
      const distanceMeters = getDistanceMeters(point, stop);
      if (distanceMeters <= radiusMeters) matches.push({ stop, distanceMeters });
    }
    return matches.sort(compareByDistance);
  }

  const getStopRange = (startIndex, endIndex) =>
    stopRows.slice(startIndex, endIndex).map((_row, offset) => getStopAt(startIndex + offset));

  return {
    routes,
    stations,
    findStopsWithin,
    getStopRange,
    stopCount: stopRows.length,
    getAllStops: () => getStopRange(0, stopRows.length),
    /** Returns undefined for a stop that is not in the list. */
    getStop: (stopId) =>
      rowIndexesById.has(stopId) ? getStopAt(rowIndexesById.get(stopId)) : undefined,
    getRoute: (routeId) => routesById.get(routeId) ?? createUnlistedRoute(routeId),
  };
}
