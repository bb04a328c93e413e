import { STALE_AFTER_MS } from '../../config/constants.js';
import { getExpectedTime } from '../departures.js';
import { isTripInProgress } from './tripState.js';

/** The clock never passes the alighting stop: only live data confirms an arrival. */
function estimatePassedSequence(trip, now) {
  const lastDue = trip.stopTimes.findLast(
    (stopTime) => stopTime.sequence < trip.alightSequence && getExpectedTime(stopTime) < now,
  );
  return Math.max(trip.passedSequence, lastDue?.sequence ?? trip.passedSequence);
}

function getPhase(trip, hasBoarded) {
  if (!isTripInProgress(trip)) return trip.state;
  if (trip.cancelled) return 'cancelled';
  return hasBoarded ? 'riding' : 'waiting';
}

function getTimeSource(trip, alightStop, isFresh) {
  if (trip.state === 'lost' || alightStop.predictedAt === null) return 'scheduled';
  return isFresh ? 'live' : 'stale';
}

/**
 * Returns what is shown of a FollowedTrip at `now`. Each stop is a TripStopTime plus `time` (the
 * one to show), `expectedAt` (the last known one) and `isBehind` (passed, or estimated to be).
 */
export function getTripProgress(trip, now) {
  const isLost = trip.state === 'lost';
  const isFresh = trip.liveAt !== null && now - Date.parse(trip.liveAt) <= STALE_AFTER_MS;
  const isEstimated = !isFresh && isTripInProgress(trip) && !trip.cancelled;
  const behindSequence = isEstimated ? estimatePassedSequence(trip, now) : trip.passedSequence;

  const stops = trip.stopTimes.map((stopTime) => {
    const expectedAt = stopTime.predictedAt ?? stopTime.scheduledAt;
    return {
      ...stopTime,
      time: isLost ? stopTime.scheduledAt : expectedAt,
      expectedAt,
      isBehind: stopTime.sequence <= behindSequence,
    };
  });
  const boardStop = stops.find(({ sequence }) => sequence === trip.boardSequence);
  const alightStop = stops.find(({ sequence }) => sequence === trip.alightSequence);
  const rideStops = stops.filter(
    ({ sequence }) => sequence > trip.boardSequence && sequence <= trip.alightSequence,
  );
  const stopsAhead = rideStops.filter(
    (stop) => !stop.isBehind && (!stop.skipped || stop === alightStop),
  );
  const previousStop = stops.findLast((stop) => stop.isBehind) ?? null;

  return {
    phase: getPhase(trip, boardStop.isBehind),
    route: trip.route,
    // A Loop train changes its sign on the way.
    headsign: (boardStop.isBehind ? previousStop : boardStop).headsign,
    isLost,
    isEstimated,
    timeSource: getTimeSource(trip, alightStop, isFresh),
    boardStop,
    alightStop,
    previousStop,
    nextStop: stopsAhead[0] ?? null,
    rideStops,
    remainingStops: rideStops.filter((stop) => !stop.passed),
    stopCount: stopsAhead.length,
    approachStopCount: stops.filter(
      (stop) => !stop.isBehind && !stop.skipped && stop.sequence <= trip.boardSequence,
    ).length,
    arrivesAt: alightStop.time,
  };
}
