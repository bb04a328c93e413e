import GtfsRealtimeBindings from 'gtfs-realtime-bindings';
import { parseGtfsDate, SECOND_MS } from '../timetable/serviceDates.js';
import { getField, getInstant } from './realtimeFeed.js';

const { TripDescriptor, TripUpdate } = GtfsRealtimeBindings.transit_realtime;
const { CANCELED, DELETED } = TripDescriptor.ScheduleRelationship;
const { NO_DATA, SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship;

const getText = (message, name) => message?.[name].trim() || null;

function parseTrip(trip) {
  // A detoured CTA bus has a shortened trip_id, and the timetable's id in modified_trip.
  const affectedTripId = getText(trip.modifiedTrip, 'affectedTripId');
  return {
    gtfsTripId: affectedTripId ?? getText(trip, 'tripId'),
    gtfsRouteId: getText(trip, 'routeId'),
    startDay: parseGtfsDate(trip.startDate),
    isCancelled: [CANCELED, DELETED].includes(trip.scheduleRelationship),
    isDetoured: affectedTripId !== null,
  };
}

function parseStopUpdate(update) {
  const { arrival, departure, scheduleRelationship } = update;
  const hasPrediction = scheduleRelationship !== SKIPPED && scheduleRelationship !== NO_DATA;
  const delaySeconds = getField(departure, 'delay') ?? getField(arrival, 'delay');
  return {
    gtfsStopId: getText(update, 'stopId'),
    sequence: getField(update, 'stopSequence'),
    time: hasPrediction ? (getInstant(departure, 'time') ?? getInstant(arrival, 'time')) : null,
    delayMs: hasPrediction && delaySeconds !== null ? delaySeconds * SECOND_MS : null,
    isSkipped: scheduleRelationship === SKIPPED,
  };
}

const getVehicleId = (vehicle) => getText(vehicle, 'id') ?? getText(vehicle, 'label');

/** Returns an entity's trip update as a plain object, or null when it has none. */
export function parseTripUpdate({ tripUpdate, isDeleted }) {
  if (!tripUpdate || isDeleted) return null;
  return {
    trip: parseTrip(tripUpdate.trip),
    vehicleId: getVehicleId(tripUpdate.vehicle),
    timestamp: getInstant(tripUpdate, 'timestamp'),
    stopUpdates: tripUpdate.stopTimeUpdate.map(parseStopUpdate),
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
    trip: parseTrip(vehicle.trip),
    vehicleId: getVehicleId(vehicle.vehicle) ?? id,
    timestamp: getInstant(vehicle, 'timestamp'),
    position: parsePosition(vehicle.position),
    nextGtfsStopId: getText(vehicle, 'stopId'),
  };
}
