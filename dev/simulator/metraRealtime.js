import { MINUTE_MS } from '../../server/timetable/serviceDates.js';
import {
  createStopTimeUpdates,
  createTripDescriptor,
  encodeFeed,
  isUnderway,
  toEpochSeconds,
} from './gtfsRealtime.js';
import { hashText } from './hashText.js';
import { locateVehicle } from './locateVehicle.js';

/** A train first appears with NO_DATA stops, and gets its predictions and position later. */
const LISTING_LEAD_MS = 30 * MINUTE_MS;
const PREDICTION_LEAD_MS = 20 * MINUTE_MS;
const LAST_STOP_ERROR_SECONDS = 25 * 60;
const FIRST_EQUIPMENT_NUMBER = 8400;

/** One train in four has each of the feed's faults. */
const hasFault = (trip, faultName) => hashText(`${faultName}${trip.id}`) % 4 === 0;

/** The calendar suffix of a live trip id can differ from that of the active static trip. */
function describeTrip(trip) {
  const descriptor = createTripDescriptor(trip);
  if (!hasFault(trip, 'suffix')) return descriptor;
  return { ...descriptor, tripId: descriptor.tripId.replace(/_A$/, '_B') };
}

const describeVehicle = (trip) => ({
  id: String(FIRST_EQUIPMENT_NUMBER + (hashText(trip.id) % 200)),
  label: trip.trainNumber,
});

function createUpdates(trip, now) {
  const updates = createStopTimeUpdates(trip);
  if (!isUnderway(trip, now, PREDICTION_LEAD_MS)) {
    return updates.map(({ arrival, ...stop }) => ({ ...stop, scheduleRelationship: 'NO_DATA' }));
  }
  // The last stop's prediction can be far too late until that stop is the next one.
  const { arrival } = updates.at(-1);
  if (arrival && updates.length > 1 && hasFault(trip, 'lastStop')) {
    arrival.time += LAST_STOP_ERROR_SECONDS;
  }
  return updates;
}

function createTripUpdate(trip, now) {
  const update = { trip: describeTrip(trip), timestamp: toEpochSeconds(now) };
  if (trip.isCancelled) return update;
  return { ...update, vehicle: describeVehicle(trip), stopTimeUpdate: createUpdates(trip, now) };
}

export function buildMetraTripUpdates(trips, { now }) {
  const entities = trips
    .filter((trip) => trip.isCancelled || isUnderway(trip, now, LISTING_LEAD_MS))
    .map((trip) => ({ tripUpdate: createTripUpdate(trip, now) }));
  return encodeFeed(entities, now);
}

export function buildMetraVehiclePositions(trips, { timetable, now }) {
  const entities = trips
    .filter((trip) => isUnderway(trip, now, PREDICTION_LEAD_MS))
    .map((trip) => ({
      vehicle: {
        trip: describeTrip(trip),
        vehicle: describeVehicle(trip),
        position: locateVehicle(timetable, trip, now),
        timestamp: toEpochSeconds(now),
      },
    }));
  return encodeFeed(entities, now);
}
