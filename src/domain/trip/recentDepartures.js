import { MINUTE_MS } from '../../config/constants.js';
import { getExpectedTime } from '../departures.js';

/** The furthest back that the server's window can start. */
export const RECENT_WINDOW_MS = 15 * MINUTE_MS;

const MAX_RECENT_COUNT = 6;

/**
 * Returns the departures before `now`, latest first. Each route and headsign gets its latest one
 * before any gets a second. An untracked one stays, since the rider may well be on it.
 */
export function getRecentDepartures(departures, now) {
  const latestFirst = departures
    .filter((departure) => !departure.cancelled && getExpectedTime(departure) < now)
    .reverse();
  const countLater = ({ routeId, headsign }, index) =>
    latestFirst
      .slice(0, index)
      .filter((other) => other.routeId === routeId && other.headsign === headsign).length;
  const chosen = latestFirst
    .map((departure, index) => ({ departure, rank: countLater(departure, index) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_RECENT_COUNT)
    .map(({ departure }) => departure);
  return latestFirst.filter((departure) => chosen.includes(departure));
}
