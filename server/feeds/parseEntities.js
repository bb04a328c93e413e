import GtfsRealtimeBindings from 'gtfs-realtime-bindings';
import { DAY_MS, parseGtfsDate, parseGtfsTime, SECOND_MS } from '../timetable/serviceDates.js';
import { getField, getInstant } from './realtimeFeed.js';

const { TripDescriptor, TripUpdate } = GtfsRealtimeBindings.transit_realtime;
const { CANCELED, DELETED, SCHEDULED } = TripDescriptor.ScheduleRelationship;
const { NO_DATA, SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

const getText = (message, name) => message?.[name].trim() || null;

/** `gtfsStopId` is the next stop of the trip, or null. */
function parseTrip(trip, gtfsStopId) {
  // A detoured CTA bus has a shortened trip_id, and the timetable's id in modified_trip.
  const affectedTripId = getText(trip.modifiedTrip, 'affectedTripId');
  const isCancelled = [CANCELED, DELETED].includes(trip.scheduleRelationship);
  return {
    gtfsTripId: affectedTripId ?? getText(trip, 'tripId'),
    gtfsRouteId: getText(trip, 'routeId'),
    startDay: parseGtfsDate(trip.startDate),
    startSeconds: parseGtfsTime(trip.startTime),
    directionId: getField(trip, 'directionId'),
    gtfsStopId,
    isCancelled,
    isExtra: !isCancelled && trip.scheduleRelationship !== SCHEDULED,
    isDetoured: affectedTripId !== null,
  };
}

function parseStopUpdate(update, feedTime) {
  const { arrival, departure, scheduleRelationship } = update;
  const hasPrediction = scheduleRelationship !== SKIPPED && scheduleRelationship !== NO_DATA;
  const time = getInstant(departure, 'time') ?? getInstant(arrival, 'time') ?? NaN;
  const delayMs = (getField(departure, 'delay') ?? getField(arrival, 'delay') ?? NaN) * SECOND_MS;
  // A value that is absent, or wrong by a day or more, is no prediction.
  return {
    gtfsStopId: getText(update, 'stopId'),
    sequence: getField(update, 'stopSequence'),
    time: hasPrediction && Math.abs(time - feedTime) < DAY_MS ? time : null,
    delayMs: hasPrediction && Math.abs(delayMs) < DAY_MS ? delayMs : null,
    isSkipped: scheduleRelationship === SKIPPED,
  };
}

const getVehicleId = (vehicle) => getText(vehicle, 'id') ?? getText(vehicle, 'label');

/** Returns an entity's trip update as a plain object, or null when it has none. */
export function parseTripUpdate({ tripUpdate, isDeleted }, feedTime) {
  if (!tripUpdate || isDeleted) return null;
  const stopUpdates = tripUpdate.stopTimeUpdate.map((update) => parseStopUpdate(update, feedTime));
  return {
    trip: parseTrip(tripUpdate.trip, stopUpdates[0]?.gtfsStopId ?? null),
    vehicleId: getVehicleId(tripUpdate.vehicle),
    timestamp: getInstant(tripUpdate, 'timestamp'),
    stopUpdates,
  };
}

/** The feeds send 32-bit floats, whose digits after the sixth decimal are noise. */
const roundCoordinate = (degrees) => Math.round(degrees * 1e6) / 1e6;

function parsePosition(position) {
  // A vehicle with no fix reports 0,0.
  if (!position?.latitude || !position.longitude) return null;
  if (Math.abs(position.latitude) > 90 || Math.abs(position.longitude) > 180) return null;
  const bearing = getField(position, 'bearing');
  return {
    lat: roundCoordinate(position.latitude),
    lon: roundCoordinate(position.longitude),
    bearing: Number.isFinite(bearing) ? Math.round(bearing) % 360 : null,
  };
}

/** Returns an entity's vehicle position as a plain object, or null when it has none on a trip. */
export function parseVehiclePosition({ id, vehicle, isDeleted }) {
  if (!vehicle?.trip || isDeleted) return null;
  return {
    trip: parseTrip(vehicle.trip, getText(vehicle, 'stopId')),
    vehicleId: getVehicleId(vehicle.vehicle) ?? id,
    timestamp: getInstant(vehicle, 'timestamp'),
    position: parsePosition(vehicle.position),
  };
}
