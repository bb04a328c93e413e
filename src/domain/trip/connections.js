import { describeTime, isMissed } from '../boards/catchStatus.js';
import { getWalk } from '../boards/walkTime.js';
import { getExpectedTime, getHeadsignKey, isDependable } from '../departures.js';

const MAX_CONNECTION_COUNT = 3;
const TIMES_PER_CONNECTION = 2;

/**
 * Returns the first connections that a rider makes from a vehicle of routeId that reaches stops[0]
 * at arrivesAt (epoch ms), as [{ key, routeId, headsign, departures }]. `stops` is in distance order,
 * and each route and headsign is taken at the nearest stop that has it. Every route gets a row
 * before any route gets a second.
 */
export function findConnections({ stops, entriesByStopId, routeId, arrivesAt, settings }) {
  const connectionsByKey = new Map();
  for (const stop of stops) {
    const walk = getWalk(stops[0], stop, settings.walkSpeedMps);
    const isReachable = (departure) =>
      departure.routeId !== routeId &&
      isDependable(departure) &&
      !isMissed(
        describeTime(departure, { now: arrivesAt, walk, tightMinutes: settings.tightMinutes }),
      );

    for (const departure of entriesByStopId[stop.id]?.departures.filter(isReachable) ?? []) {
      const key = getHeadsignKey(departure);
      if (!connectionsByKey.has(key)) {
        connectionsByKey.set(key, {
          key,
          routeId: departure.routeId,
          headsign: departure.headsign,
          departures: [],
        });
      }
      const { departures } = connectionsByKey.get(key);
      const isSameStop = departures.length === 0 || departures[0].stopId === stop.id;
      if (isSameStop && departures.length < TIMES_PER_CONNECTION) departures.push(departure);
    }
  }

  const connections = [...connectionsByKey.values()];
  const isFirstOfRoute = (connection) =>
    connections.find((other) => other.routeId === connection.routeId) === connection;
  return [
    ...connections.filter(isFirstOfRoute),
    ...connections.filter((connection) => !isFirstOfRoute(connection)),
  ]
    .slice(0, MAX_CONNECTION_COUNT)
    .sort(
      (first, second) =>
        getExpectedTime(first.departures[0]) - getExpectedTime(second.departures[0]),
    );
}
