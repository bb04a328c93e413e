import GtfsRealtimeBindings from 'gtfs-realtime-bindings';
import { toInstant } from './fixtures.js';

const { FeedMessage } = GtfsRealtimeBindings.transit_realtime;

/** Encodes entities as a GTFS-Realtime feed. `timestamp` is in epoch milliseconds. */
export function encodeFeed(timestamp, entities) {
  const message = FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(timestamp / 1000) },
    entity: entities.map((entity, index) => ({ id: String(index), ...entity })),
  });
  return Buffer.from(FeedMessage.encode(message).finish());
}

function createStopUpdate([stopId, value]) {
  if (typeof value === 'object') return { stopId, ...value };
  if (['SKIPPED', 'NO_DATA'].includes(value)) return { stopId, scheduleRelationship: value };
  return { stopId, arrival: { time: toInstant(value) / 1000 } };
}

/** Each of `stops` is `[stopId, value]`: a Chicago time, 'SKIPPED', 'NO_DATA' or raw fields. */
export function createTripUpdate(trip, stops = [], fields = {}) {
  return { tripUpdate: { trip, stopTimeUpdate: stops.map(createStopUpdate), ...fields } };
}

export const createCancellation = (trip) =>
  createTripUpdate({ ...trip, scheduleRelationship: 'CANCELED' });

export function createPosition(trip, vehicleId, fields = {}) {
  const position = { latitude: 41.875, longitude: -87.625 };
  return { vehicle: { trip, vehicle: { id: vehicleId }, position, ...fields } };
}
