import { MINUTE_MS, SECOND_MS } from '../../server/timetable/serviceDates.js';
import {
  createStopTimeUpdates,
  createTripDescriptor,
  encodeFeed,
  isUnderway,
  toEpochSeconds,
} from './gtfsRealtime.js';
import { hashText } from './hashText.js';
import { locateVehicle } from './locateVehicle.js';

/** A bus has predictions for the next trip of its block, before that trip has a position. */
const PREDICTION_LEAD_MS = { bus: 15 * MINUTE_MS, rail: 5 * MINUTE_MS };
const BUS_FIX_AGE_MS = 15 * SECOND_MS;
/** Fleet numbers start above the Holiday Bus's. */
const FIRST_FLEET_NUMBER = 5000;

const isRail = (trip) => trip.pattern.route.mode === 'rail';

function describeTrip(trip) {
  const descriptor = createTripDescriptor(trip);
  if (isRail(trip)) return { ...descriptor, directionId: trip.pattern.directionId };
  if (!trip.isDetoured) return descriptor;

  // A detoured bus has no start date, and only modified_trip holds its static trip id.
  const { tripId, routeId, scheduleRelationship } = descriptor;
  return {
    tripId: trip.isCancelled ? undefined : tripId.slice(-8),
    routeId,
    scheduleRelationship,
    modifiedTrip: { modificationsId: `trip_modifications_${routeId}`, affectedTripId: tripId },
  };
}

function describeVehicle(trip) {
  const hash = hashText(trip.id);
  if (!isRail(trip)) {
    return { id: trip.holidayVehicleId ?? String(FIRST_FLEET_NUMBER + (hash % 4000)) };
  }
  const runNumber = trip.holidayVehicleId ?? String(hash % 1000).padStart(3, '0');
  return { id: runNumber, label: `${trip.pattern.route.longName} #${runNumber}` };
}

function createTripUpdate(trip, now) {
  const update = { trip: describeTrip(trip), timestamp: toEpochSeconds(now) };
  if (trip.isCancelled) return update;

  const updates = createStopTimeUpdates(trip);
  return {
    ...update,
    vehicle: describeVehicle(trip),
    stopTimeUpdate: isRail(trip) ? updates.map(({ stopSequence, ...rest }) => rest) : updates,
  };
}

/** A train has its next platform, no bearing and the feed's time. A bus has the time of its fix. */
function createVehiclePosition(timetable, trip, now) {
  const fixTime = isRail(trip) ? now : now - BUS_FIX_AGE_MS;
  const { bearing, ...point } = locateVehicle(timetable, trip, fixTime);
  return {
    trip: describeTrip(trip),
    vehicle: describeVehicle(trip),
    timestamp: toEpochSeconds(fixTime),
    ...(isRail(trip)
      ? { position: point, stopId: trip.pattern.gtfsStopIds[trip.nextPosition] }
      : { position: { ...point, bearing } }),
  };
}

export function buildCtaTripUpdates(trips, { now }) {
  const entities = trips
    .filter(
      (trip) =>
        trip.isCancelled || isUnderway(trip, now, PREDICTION_LEAD_MS[trip.pattern.route.mode]),
    )
    .map((trip) => ({ tripUpdate: createTripUpdate(trip, now) }));
  return encodeFeed(entities, now);
}

export function buildCtaVehiclePositions(trips, { timetable, now }) {
  const entities = trips
    .filter((trip) => isUnderway(trip, now, 0))
    .map((trip) => ({ vehicle: createVehiclePosition(timetable, trip, now) }));
  return encodeFeed(entities, now);
}
