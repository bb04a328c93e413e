import { parseTripUpdate } from '../feeds/parseEntities.js';
import { getScheduledTime } from '../timetable/serviceDay.js';
import { createAddedInstance, identifyAddedTrip, indexAddedTrips } from './addedTrips.js';
import { applyTripUpdate } from './applyTripUpdate.js';
import { markDetourStopPassed } from './detourStops.js';
import { forEachEntity } from './forEachEntity.js';
import {
  FINISHED_TRIP_RETENTION_MS,
  getEndTime,
  getPassingTime,
  MAX_FEED_AGE_MS,
  PASSING_TOLERANCE_MS,
} from './liveTrip.js';
import { matchStop } from './matchStops.js';
import { matchTrip } from './matchTrip.js';

/** Returns a trip's record after a feed that lacks it: unchanged, or finished if it was due to. */
function carryMissingTrip(liveTrip, feedTime) {
  const missingSince = liveTrip.missingSince ?? feedTime;
  const { instance, times, passedCount } = liveTrip;
  const hasArrived =
    passedCount < times.length &&
    feedTime - missingSince <= MAX_FEED_AGE_MS &&
    times.at(-1) <= feedTime + PASSING_TOLERANCE_MS;
  if (!hasArrived) return liveTrip.missingSince ? liveTrip : { ...liveTrip, missingSince };

  return {
    ...liveTrip,
    missingSince,
    passedCount: times.length,
    detourStops: liveTrip.detourStops.map((stop) => markDetourStopPassed(stop, feedTime)),
    times: times.map((time, position) =>
      liveTrip.skippedPositions.includes(position)
        ? NaN
        : getPassingTime(time || getScheduledTime(instance, position), feedTime),
    ),
  };
}

const findFirstPrediction = ({ stopUpdates }) => stopUpdates.find(({ time }) => time !== null);

/** CTA sometimes tags a train with another train's trip, so two updates can name one trip. */
const areTwoTrains = (instance, update, otherUpdate) =>
  instance.pattern.route.mode === 'rail' &&
  !instance.isAdded &&
  update.vehicleId !== otherUpdate.vehicleId &&
  [update, otherUpdate].every(findFirstPrediction);

/** Returns how far an update's first prediction is from the schedule, in milliseconds. */
function getDeviation(timetable, instance, update) {
  const prediction = findFirstPrediction(update);
  const position = matchStop(timetable, instance, prediction);
  return position === -1
    ? Infinity
    : Math.abs(prediction.time - getScheduledTime(instance, position));
}

function resolveAddedInstance(timetable, update, previousTrips, feedTime) {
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
  const updatesByTripId = new Map();
  const previousAddedTrips = indexAddedTrips(previous);

  function resolveInstance(update) {
    const scheduled = matchTrip(
      timetable,
      update.trip,
      findFirstPrediction(update)?.time ?? feedTime,
    );
    if (scheduled) return scheduled;
    const added = previousAddedTrips.get(update.trip.gtfsTripId)?.instance;
    return added?.isRetired ? added : resolveAddedInstance(timetable, update, previous, feedTime);
  }

  function storeUpdate(instance, update) {
    const input = { agency, timetable, instance, update, feedTime };
    liveTrips.set(instance.id, applyTripUpdate({ ...input, previous: previous.get(instance.id) }));
    updatesByTripId.set(instance.id, update);
  }

  /** The train that is nearer to the schedule keeps the trip, and the other is an added trip. */
  function storeTwoTrains(instance, updates) {
    const [nearer, farther] = updates.toSorted(
      (a, b) => getDeviation(timetable, instance, a) - getDeviation(timetable, instance, b),
    );
    storeUpdate(instance, nearer);
    const addedInstance = resolveAddedInstance(timetable, farther, previous, feedTime);
    if (addedInstance) storeUpdate(addedInstance, farther);
  }

  await forEachEntity(encodedEntities, (entity) => {
    const update = parseTripUpdate(entity, feedTime);
    const instance = update && resolveInstance(update);
    if (!instance) return;

    const storedUpdate = updatesByTripId.get(instance.id);
    // A feed can repeat a detoured trip in its unmodified form, for older consumers.
    if (storedUpdate?.trip.isDetoured && !update.trip.isDetoured) return;
    if (storedUpdate && areTwoTrains(instance, storedUpdate, update)) {
      storeTwoTrains(instance, [storedUpdate, update]);
    } else {
      storeUpdate(instance, update);
    }
  });

  for (const [tripId, liveTrip] of previous) {
    const isRetained =
      feedTime <= getEndTime(liveTrip.instance, liveTrip) + FINISHED_TRIP_RETENTION_MS;
    if (isRetained && !liveTrips.has(tripId))
      liveTrips.set(tripId, carryMissingTrip(liveTrip, feedTime));
  }
  return liveTrips;
}
