import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../timetable/serviceDates.js';
import { getScheduledEnd } from '../timetable/serviceDay.js';

/*
 * A live trip is what the trip updates have said about one trip instance:
 *   times             by stop position: the prediction, or the time of passing; NaN when unknown
 *   passedCount       the vehicle has left every position below this
 *   skippedPositions  positions that the vehicle will not serve
 *   detourStops       stops served outside the pattern; see detourStops.js
 *   updatedAt         the time of the last prediction, or null
 *   expiresAt         when the predictions stop being served
 *   missingSince      the first feed time without the trip, or null
 */

export const MAX_FEED_AGE_MS = 3 * MINUTE_MS;
export const FINISHED_TRIP_RETENTION_MS = 2 * HOUR_MS;
/** A stop leaves the feed as the vehicle pulls in, a little before the predicted time. */
export const PASSING_TOLERANCE_MS = MINUTE_MS;

export const isFeedLive = (feedTime, now) => feedTime !== null && now - feedTime <= MAX_FEED_AGE_MS;

export function createLiveTrip(instance) {
  return {
    instance,
    isCancelled: false,
    times: new Array(instance.pattern.stopIds.length).fill(NaN),
    passedCount: 0,
    skippedPositions: [],
    detourStops: [],
    vehicleId: null,
    updatedAt: null,
    expiresAt: 0,
    missingSince: null,
  };
}

/** Returns the time at which a stop was passed, given that it was before `feedTime`. */
export const getPassingTime = (estimate, feedTime) => Math.min(estimate, feedTime - SECOND_MS);

/** Returns the time of passing or a current prediction, or null. */
export function getLiveTime({ times, passedCount, expiresAt }, position, now) {
  const isKnown = !Number.isNaN(times[position]) && (position < passedCount || now <= expiresAt);
  return isKnown ? times[position] : null;
}

/** Returns when a trip ends, by the later of its schedule and its last prediction. */
export function getEndTime(instance, liveTrip) {
  return Math.max(getScheduledEnd(instance), liveTrip?.times.at(-1) || 0);
}

/**
 * Returns how many stops a trip's vehicle has passed according to its position. Predictions made
 * after the position expired overrule it: it can be that of a train tagged with the wrong trip.
 */
export function countStopsPassedByVehicle({ instance, liveTrip, vehicle }) {
  if (!vehicle || liveTrip?.updatedAt > vehicle.expiresAt) return 0;
  return instance.pattern.sequences.indexOf(vehicle.passedSequence) + 1;
}

/** Only live data marks a stop as passed: by the timetable, a late vehicle would arrive too soon. */
export const countPassedStops = (trip) =>
  Math.max(trip.liveTrip?.passedCount ?? 0, countStopsPassedByVehicle(trip));
