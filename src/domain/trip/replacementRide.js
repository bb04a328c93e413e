import { MINUTE_MS } from '../../config/constants.js';
import { getExpectedTime, isDependable } from '../departures.js';
import { findAlightStopTime } from './alighting.js';
import { findMatchingStopTime } from './tripState.js';

const CANDIDATES_PER_HEADSIGN = 2;
const MAX_CANDIDATE_COUNT = 8;

const LIKELY_MISS_WINDOW_MS = 1.5 * MINUTE_MS;
const POSSIBLE_MISS_WINDOW_MS = 10 * MINUTE_MS;

/** Returns 'likely' around the boarding time, 'possible' for longer on both sides, and otherwise null. */
export function getMissLikelihood({ boardStop }, now) {
  const offsetMs = Math.abs(now - Date.parse(boardStop.expectedAt));
  if (offsetMs <= LIKELY_MISS_WINDOW_MS) return 'likely';
  return offsetMs <= POSSIBLE_MISS_WINDOW_MS ? 'possible' : null;
}

/** True when the followed vehicle will not take the rider, or will take them no further. */
export const needsReplacement = ({ phase, boardStop }) =>
  phase === 'cancelled' || (phase === 'waiting' && boardStop.skipped);

/** A vehicle that is cancelled during the ride leaves the rider at its last stop. */
export const getReplacementOrigin = ({ phase, boardStop, previousStop }) =>
  phase === 'cancelled' && boardStop.passed ? previousStop : boardStop;

/** Returns the route's first departures from earliestTime on. Any headsign can serve the rider's stop. */
export function getReplacementCandidates(departures, { routeId, tripId }, earliestTime) {
  const laterDepartures = departures.filter(
    (departure) =>
      departure.routeId === routeId &&
      departure.tripId !== tripId &&
      isDependable(departure) &&
      getExpectedTime(departure) >= earliestTime,
  );
  const countEarlier = ({ headsign }, index) =>
    laterDepartures.slice(0, index).filter((other) => other.headsign === headsign).length;
  return laterDepartures
    .filter((departure, index) => countEarlier(departure, index) < CANDIDATES_PER_HEADSIGN)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Of [{ departure, update }], returns the ride that reaches alightStopId first, as { departure,
 * update, boardStopTime, alightStopTime }. An express can skip the stop, and a Loop train can
 * reach it the long way round.
 */
export function chooseReplacementRide(candidates, alightStopId) {
  const rides = candidates.flatMap(({ departure, update }) => {
    const boardStopTime =
      update && !update.cancelled && findMatchingStopTime(update.stopTimes, departure);
    const alightStopTime =
      boardStopTime && findAlightStopTime(update.stopTimes, boardStopTime.sequence, alightStopId);
    return alightStopTime ? [{ departure, update, boardStopTime, alightStopTime }] : [];
  });
  return (
    rides.sort(
      (first, second) =>
        getExpectedTime(first.alightStopTime) - getExpectedTime(second.alightStopTime),
    )[0] ?? null
  );
}
