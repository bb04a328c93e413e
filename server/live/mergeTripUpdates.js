import { parseTripUpdate } from '../feeds/parseEntities.js';
import { MINUTE_MS } from '../timetable/serviceDates.js';
import { getScheduledTime } from '../timetable/serviceDay.js';
import { createAddedInstance, identifyAddedTrip } from './addedTrips.js';
import { applyTripUpdate } from './applyTripUpdate.js';
import { forEachEntity } from './forEachEntity.js';
import {
  FINISHED_TRIP_RETENTION_MS,
  getEndTime,
  getPassingTime,
  MAX_FEED_AGE_MS,
} from './liveTrip.js';
import { matchTrip } from './matchTrip.js';

/** A vehicle leaves the feed as it pulls into its last stop, a little before the predicted time. */
const ARRIVAL_TOLERANCE_MS = MINUTE_MS;

/** Returns a trip's record after a feed that lacks it: unchanged, or finished if it was due to. */
function carryMissingTrip(liveTrip, feedTime) {
  const missingSince = liveTrip.missingSince ?? feedTime;
  const { instance, times, passedCount } = liveTrip;
  const hasArrived =
    passedCount < times.length &&
    feedTime - missingSince <= MAX_FEED_AGE_MS &&
    times.at(-1) <= feedTime + ARRIVAL_TOLERANCE_MS;
  if (!hasArrived) return liveTrip.missingSince ? liveTrip : { ...liveTrip, missingSince };

  return {
    ...liveTrip,
    missingSince,
    passedCount: times.length,
    detourStops: [],
    times: times.map((time, position) =>
      liveTrip.skippedPositions.includes(position)
        ? NaN
        : getPassingTime(time || getScheduledTime(instance, position), feedTime),
    ),
  };
}

function resolveInstance(timetable, update, previousTrips, feedTime) {
  const firstPrediction = update.stopUpdates.find(({ time }) => time !== null)?.time;
  const instance = matchTrip(timetable, update.trip, firstPrediction ?? feedTime);
  if (instance) return instance;

  const addedTrip = identifyAddedTrip(timetable, update, feedTime);
  if (!addedTrip) return null;
  const previousInstance = previousTrips.get(addedTrip.id)?.instance ?? null;
  return (
    createAddedInstance(timetable, addedTrip, update.stopUpdates, previousInstance) ??
    previousInstance
  );
}

/**
 * Merges a trip updates feed into the previous live trips and resolves to a new Map by trip id.
 * A trip that leaves the feed keeps its cancellation and its progress.
 */
export async function mergeTripUpdates({ agency, timetable, encodedEntities, feedTime, previous }) {
  const liveTrips = new Map();
  const detouredTripIds = new Set();
  await forEachEntity(encodedEntities, (entity) => {
    const update = parseTripUpdate(entity, feedTime);
    const instance = update && resolveInstance(timetable, update, previous, feedTime);
    if (!instance) return;
    // A feed can repeat a detoured trip in its unmodified form, for older consumers.
    if (update.trip.isDetoured) detouredTripIds.add(instance.id);
    else if (detouredTripIds.has(instance.id)) return;

    liveTrips.set(
      instance.id,
      applyTripUpdate({
        agency,
        timetable,
        instance,
        update,
        previous: previous.get(instance.id),
        feedTime,
      }),
    );
  });

  for (const [tripId, liveTrip] of previous) {
    const isRetained =
      feedTime <= getEndTime(liveTrip.instance, liveTrip) + FINISHED_TRIP_RETENTION_MS;
    if (isRetained && !liveTrips.has(tripId))
      liveTrips.set(tripId, carryMissingTrip(liveTrip, feedTime));
  }
  return liveTrips;
}
