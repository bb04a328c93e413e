import bindings from 'gtfs-realtime-bindings';

import { formatGtfsTime } from '../sample/schedule.js';

const { FeedMessage } = bindings.transit_realtime;

export const toEpochSeconds = (epochMs) => Math.floor(epochMs / 1000);

/** Encodes entities, given as plain objects, as a complete GTFS-Realtime feed. */
export function encodeFeed(entities, now) {
  const message = FeedMessage.fromObject({
    header: {
      gtfsRealtimeVersion: '2.0',
      incrementality: 'FULL_DATASET',
      timestamp: toEpochSeconds(now),
    },
    entity: entities.map((entity, index) => ({ id: String(index + 1), ...entity })),
  });
  return Buffer.from(FeedMessage.encode(message).finish());
}

export const createTripDescriptor = (trip) => ({
  tripId: trip.gtfsTripId,
  routeId: trip.pattern.route.gtfsId,
  startDate: trip.serviceDate.replaceAll('-', ''),
  startTime: formatGtfsTime(trip.pattern.times[trip.column]),
  scheduleRelationship: trip.isCancelled ? 'CANCELED' : 'SCHEDULED',
});

/** Returns an update for each stop that the trip has yet to reach. */
export function createStopTimeUpdates(trip) {
  const { pattern, nextPosition, skippedStopIds } = trip;
  return trip.times.slice(nextPosition).map((time, index) => {
    const position = nextPosition + index;
    const stop = {
      stopId: pattern.gtfsStopIds[position],
      stopSequence: pattern.sequences[position],
    };
    return skippedStopIds.includes(pattern.stopIds[position])
      ? { ...stop, scheduleRelationship: 'SKIPPED' }
      : { ...stop, scheduleRelationship: 'SCHEDULED', arrival: { time: toEpochSeconds(time) } };
  });
}

/** Whether a trip that is not cancelled is running, or starts within `leadMs`. */
export const isUnderway = (trip, now, leadMs) =>
  !trip.isCancelled && trip.nextPosition !== -1 && trip.times[0] - leadMs <= now;
