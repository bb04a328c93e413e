import { groupBy } from '../../utils/collections.js';
import { getHeadsignKey, isDependable } from '../departures.js';
import { describeTime, isCatchable, isMissed } from './catchStatus.js';

/** Metra's feed has no direction in a departure; a train to one of these is inbound. */
const DOWNTOWN_TERMINAL = /^(Union Station|Ogilvie|LaSalle Street|Millennium)/;

const getDirectionKey = ({ departure }) =>
  `${departure.routeId}|${DOWNTOWN_TERMINAL.test(departure.headsign)}`;

/** The time that a rider would plan on. */
const isPlannable = (time) => !isMissed(time) && isDependable(time.departure);

/** Keeps only the last missed time, unless all are missed. `times` is in departure order. */
function omitEarlierMisses(times) {
  const reachableIndex = times.findIndex((time) => !isMissed(time));
  return reachableIndex > 1 ? times.slice(reachableIndex - 1) : times;
}

/** Returns the first maxCount times. If none is plannable, the first plannable time replaces the last. */
function selectVisibleTimes(allTimes, maxCount) {
  const times = omitEarlierMisses(allTimes);
  const plannableIndex = times.findIndex(isPlannable);
  return plannableIndex < maxCount
    ? times.slice(0, maxCount)
    : [...times.slice(0, maxCount - 1), times[plannableIndex]];
}

function createRow(key, allTimes, maxTimeCount) {
  const times = selectVisibleTimes(allTimes, maxTimeCount);
  const { routeId, headsign } = times[0].departure;
  return { key, routeId, headsign, times, allTimes, leadTime: times.find(isPlannable) ?? null };
}

/**
 * Returns one row per route and headsign that has a time up to windowEndsAt, ordered as routeOrder
 * and then by headsign, so that a refresh does not move a row.
 */
export function buildRouteRows(times, { windowEndsAt, routeOrder, maxTimeCount }) {
  const getRank = ({ routeId }) =>
    routeOrder.includes(routeId) ? routeOrder.indexOf(routeId) : routeOrder.length;

  return [...groupBy(times, ({ departure }) => getHeadsignKey(departure))]
    .filter(([, rowTimes]) => rowTimes[0].departsAt <= windowEndsAt)
    .map(([key, rowTimes]) => createRow(key, rowTimes, maxTimeCount))
    .sort((a, b) => getRank(a) - getRank(b) || (a.key < b.key ? -1 : 1));
}

/**
 * Returns one row per train, in departure order. A line and direction with no catchable train up to
 * windowEndsAt adds its next one. Each shows at most one missed train.
 */
export function buildTrainRows(times, { windowEndsAt }) {
  return [...groupBy(times, getDirectionKey).values()]
    .flatMap((lineTimes) => {
      const firstCatchableTime = lineTimes.find(isCatchable);
      if (lineTimes.every(isMissed)) return [lineTimes[0]];
      return omitEarlierMisses(lineTimes).filter(
        (time) => time.departsAt <= windowEndsAt || time === firstCatchableTime,
      );
    })
    .sort((a, b) => a.departsAt - b.departsAt)
    .map((time) => createRow(time.key, [time], 1));
}

/**
 * True when a Metra station's entry has a line and direction whose trains in the window are all out
 * of reach. The server adds a later train only for a headsign with fewer than two in the window.
 */
export function hasUnreachableLine(entry, timeOptions) {
  if (!entry) return false;
  const times = entry.departures.map((departure) => describeTime(departure, timeOptions));
  return [...groupBy(times, getDirectionKey).values()].some(
    (lineTimes) => !lineTimes.some(isCatchable),
  );
}
