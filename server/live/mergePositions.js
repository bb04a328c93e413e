import { parseVehiclePosition } from '../feeds/parseEntities.js';
import { getScheduledEnd, getScheduledTime } from '../timetable/serviceDay.js';
import { identifyAddedTrip, indexAddedTrips } from './addedTrips.js';
import { forEachEntity } from './forEachEntity.js';
import { FINISHED_TRIP_RETENTION_MS, MAX_FEED_AGE_MS } from './liveTrip.js';
import { matchTrip } from './matchTrip.js';

/** Returns the instance of a position's trip, as the trip updates have resolved it, or null. */
function resolveInstance(timetable, { trip, vehicleId }, addedTrips, feedTime) {
  const addedTrip = addedTrips.get(trip.gtfsTripId);
  if (addedTrip?.missingSince === null && addedTrip.vehicleId === vehicleId)
    return addedTrip.instance;
  return matchTrip(timetable, trip, feedTime) ?? addedTrip?.instance ?? null;
}

/** Only L positions name the next stop, and an L trip never serves a platform twice. */
function getPassedSequence(instance, nextGtfsStopId, feedTime) {
  if (!instance || instance.isAdded) return -1;
  const nextPosition = instance.pattern.gtfsStopIds.indexOf(nextGtfsStopId);
  // A train that waits at its terminal can already name the second station.
  if (nextPosition === 1 && feedTime < getScheduledTime(instance, 0)) return -1;
  return instance.pattern.sequences[nextPosition - 1] ?? -1;
}

/**
 * Merges a vehicle positions feed into the previous vehicles and resolves to a new Map by trip id.
 * A vehicle that leaves the feed keeps its last position until `expiresAt`.
 */
export async function mergePositions({
  timetable,
  encodedEntities,
  feedTime,
  previous,
  liveTrips,
}) {
  const addedTrips = indexAddedTrips(liveTrips);
  const vehicles = new Map([...previous].filter(([, { retainUntil }]) => feedTime <= retainUntil));

  await forEachEntity(encodedEntities, (entity) => {
    const report = parseVehiclePosition(entity);
    if (!report || !(report.position || report.trip.isCancelled)) return;
    const instance = resolveInstance(timetable, report, addedTrips, feedTime);
    const trip = instance ?? identifyAddedTrip(timetable, report, feedTime);
    if (!trip) return;

    const endTime = Math.max(feedTime, instance ? getScheduledEnd(instance) : 0);
    vehicles.set(trip.id, {
      tripId: trip.id,
      route: instance?.pattern.route ?? trip.route,
      vehicleId: report.vehicleId,
      position: report.position,
      isCancelled: report.trip.isCancelled,
      passedSequence: getPassedSequence(instance, report.trip.gtfsStopId, feedTime),
      updatedAt: Math.min(report.timestamp ?? feedTime, feedTime),
      expiresAt: feedTime + MAX_FEED_AGE_MS,
      retainUntil: endTime + FINISHED_TRIP_RETENTION_MS,
    });
  });
  return vehicles;
}
