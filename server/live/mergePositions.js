import { parseVehiclePosition } from '../feeds/parseEntities.js';
import { getScheduledEnd } from '../timetable/serviceDay.js';
import { identifyAddedTrip } from './addedTrips.js';
import { forEachEntity } from './forEachEntity.js';
import { FINISHED_TRIP_RETENTION_MS, MAX_FEED_AGE_MS } from './liveTrip.js';
import { matchTrip } from './matchTrip.js';

/**
 * Merges a vehicle positions feed into the previous vehicles and resolves to a new Map by trip id.
 * A vehicle that leaves the feed keeps its last position until `expiresAt`.
 */
export async function mergePositions({ timetable, encodedEntities, feedTime, previous }) {
  const vehicles = new Map([...previous].filter(([, { retainUntil }]) => feedTime <= retainUntil));

  await forEachEntity(encodedEntities, (entity) => {
    const report = parseVehiclePosition(entity);
    if (!report || !(report.position || report.trip.isCancelled)) return;
    const instance = matchTrip(timetable, report.trip, feedTime);
    const trip = instance ?? identifyAddedTrip(timetable, report, feedTime);
    if (!trip) return;

    // Only L positions name the next stop, and an L trip never serves a platform twice.
    const nextPosition = instance?.pattern.gtfsStopIds.indexOf(report.trip.gtfsStopId) ?? -1;
    const endTime = Math.max(feedTime, instance ? getScheduledEnd(instance) : 0);
    vehicles.set(trip.id, {
      tripId: trip.id,
      route: instance?.pattern.route ?? trip.route,
      vehicleId: report.vehicleId,
      position: report.position,
      isCancelled: report.trip.isCancelled,
      passedSequence: instance?.pattern.sequences[nextPosition - 1] ?? -1,
      updatedAt: Math.min(report.timestamp ?? feedTime, feedTime),
      expiresAt: feedTime + MAX_FEED_AGE_MS,
      retainUntil: endTime + FINISHED_TRIP_RETENTION_MS,
    });
  });
  return vehicles;
}
