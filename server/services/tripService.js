import { HttpError } from '../errors.js';
import { getAgencyId } from '../feeds/agencies.js';
import {
  countPassedStops,
  FINISHED_TRIP_RETENTION_MS,
  getEndTime,
  getLiveTime,
} from '../live/liveTrip.js';
import { DAY_MS } from '../timetable/serviceDates.js';
import { getScheduledTime, parseTripId } from '../timetable/serviceDay.js';
import { getEncodedPolyline } from './encodedPolylines.js';
import { formatInstant } from './formatInstant.js';

/** Covers every trip that /v1/departures can return. */
const MAX_SERVICE_DATE_DISTANCE_MS = 10 * DAY_MS;

/** Returns a vehicle as a VehiclePosition record, or null when it has no current position. */
export function toVehiclePosition(vehicle, now) {
  if (!vehicle?.position || now > vehicle.expiresAt) return null;
  const { vehicleId, tripId, position, updatedAt } = vehicle;
  return { vehicleId, tripId, ...position, updatedAt: formatInstant(updatedAt) };
}

const getStopName = (timetable, stopId) => timetable.getStop(stopId)?.name ?? stopId;

function describePatternStops(trip, now) {
  const { timetable, instance, liveTrip } = trip;
  const { pattern } = instance;
  const passedCount = countPassedStops(trip);
  return pattern.stopIds.map((stopId, position) => ({
    tripId: instance.id,
    stopId,
    stopName: getStopName(timetable, stopId),
    sequence: pattern.sequences[position],
    headsign: pattern.headsigns[position],
    scheduledAt: formatInstant(getScheduledTime(instance, position)),
    predictedAt: formatInstant(liveTrip ? getLiveTime(liveTrip, position, now) : null),
    passed: position < passedCount,
    skipped: liveTrip?.skippedPositions.includes(position) ?? false,
    canAlight: pattern.canAlight[position],
  }));
}

function describeDetourStops({ timetable, instance, liveTrip }, now) {
  return (liveTrip?.detourStops ?? []).map(({ stopId, sequence, position, time, isPassed }) => ({
    tripId: instance.id,
    stopId,
    stopName: getStopName(timetable, stopId),
    sequence,
    headsign: instance.pattern.headsigns[position],
    scheduledAt: formatInstant(time),
    predictedAt: formatInstant(isPassed || now <= liveTrip.expiresAt ? time : null),
    passed: isPassed || position + 1 < liveTrip.passedCount,
    skipped: false,
    canAlight: true,
  }));
}

function describeTrip(trip, now) {
  const { instance, liveTrip, vehicle } = trip;
  const stopTimes = [...describePatternStops(trip, now), ...describeDetourStops(trip, now)];
  const positionTime = vehicle?.position ? vehicle.updatedAt : 0;
  const hasPredictions = now <= liveTrip?.expiresAt && liveTrip.updatedAt !== null;

  return {
    stopTimes: stopTimes.sort((a, b) => a.sequence - b.sequence),
    routeId: instance.pattern.route.id,
    cancelled: Boolean(liveTrip?.isCancelled || (vehicle?.isCancelled && !hasPredictions)),
    updatedAt: formatInstant(Math.max(liveTrip?.updatedAt ?? 0, positionTime) || null),
  };
}

/** `agencyFeeds` is a Map from agency id to the result of createAgencyFeed. */
export function createTripService({ agencyFeeds, clock }) {
  function lookUpTrip(tripId, now) {
    const agencyFeed = agencyFeeds.get(getAgencyId(tripId));
    const { dayNumber } = parseTripId(tripId);
    if (!agencyFeed || dayNumber === null) return null;
    if (Math.abs(dayNumber * DAY_MS - now) > MAX_SERVICE_DATE_DISTANCE_MS) return null;

    const snapshot = agencyFeed.getSnapshot();
    if (!snapshot) {
      throw new HttpError(503, 'timetable_unavailable', "The agency's timetable is not loaded");
    }
    const liveTrip = snapshot.liveTrips.get(tripId);
    const instance = liveTrip?.instance ?? snapshot.timetable.getInstance(tripId);
    if (!instance || now > getEndTime(instance, liveTrip) + FINISHED_TRIP_RETENTION_MS) return null;
    return {
      timetable: snapshot.timetable,
      instance,
      liveTrip,
      vehicle: snapshot.vehicles.get(tripId),
    };
  }

  function requireTrip(tripId, now) {
    const trip = lookUpTrip(tripId, now);
    if (!trip)
      throw new HttpError(404, 'trip_not_found', 'tripId: names no current or upcoming trip');
    return trip;
  }

  return {
    /** Returns `{ stopTimes, routeId, cancelled, updatedAt }`, or null for an unknown or old trip. */
    findTrip(tripId) {
      const now = clock.now();
      const trip = lookUpTrip(tripId, now);
      return trip && describeTrip(trip, now);
    },

    getStopTimes(tripId) {
      const now = clock.now();
      const trip = requireTrip(tripId, now);
      return {
        ...describeTrip(trip, now),
        encodedPolyline: getEncodedPolyline(trip.timetable, trip.instance),
      };
    },

    getVehicle(tripId) {
      const now = clock.now();
      return { vehicle: toVehiclePosition(requireTrip(tripId, now).vehicle, now) };
    },
  };
}
