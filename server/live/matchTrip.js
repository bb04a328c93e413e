import { getTrainNumber } from '../timetable/metraTrains.js';
import { DAY_MS, HOUR_MS } from '../timetable/serviceDates.js';
import { formatTripId, getScheduledEnd, getScheduledTime } from '../timetable/serviceDay.js';

/** Beyond half a day, another date's instance of a daily trip is nearer. */
const MAX_SCHEDULE_DISTANCE_MS = 12 * HOUR_MS;
const MAX_START_DATE_DISTANCE_MS = 3 * DAY_MS;

function findByTripId(timetable, { gtfsTripId }, serviceDay) {
  const pattern = timetable.getTripPattern(gtfsTripId);
  if (!pattern) return null;
  const column = pattern.gtfsTripIds.indexOf(gtfsTripId);
  return serviceDay.getInstances(pattern).find((instance) => instance.column === column) ?? null;
}

/** Metra's live id can have another calendar suffix, or another format, than the timetable's. */
function findByTrainNumber(timetable, { gtfsTripId, gtfsRouteId }, { date }) {
  const key = getTrainNumber(gtfsTripId);
  const route = gtfsRouteId ?? gtfsTripId.split('_')[0];
  return timetable.getInstance(formatTripId({ agencyId: 'metra', date, gtfsRouteId: route, key }));
}

/**
 * CTA's trip ids change between timetable versions, and the live feed can switch at another moment
 * than this server. The route and start time then identify the trip, if only one trip fits.
 */
function findByStartTime(timetable, trip, serviceDay) {
  if (trip.isExtra || trip.startSeconds === null) return null;
  const candidates = timetable
    .getRoutePatterns(`${timetable.agencyId}:${trip.gtfsRouteId}`)
    .filter(({ directionId }) => trip.directionId === null || trip.directionId === directionId)
    .filter(({ gtfsStopIds }) => trip.gtfsStopId === null || gtfsStopIds.includes(trip.gtfsStopId))
    .flatMap((pattern) => serviceDay.getInstances(pattern))
    .filter(({ pattern, column }) => pattern.times[column] === trip.startSeconds);
  return candidates.length === 1 ? candidates[0] : null;
}

function findOnDay(timetable, trip, serviceDay) {
  const findFallback = timetable.agencyId === 'metra' ? findByTrainNumber : findByStartTime;
  return findByTripId(timetable, trip, serviceDay) ?? findFallback(timetable, trip, serviceDay);
}

function getScheduleDistance(instance, time) {
  return Math.max(getScheduledTime(instance, 0) - time, time - getScheduledEnd(instance), 0);
}

function findNearest(timetable, trip, time) {
  let nearest = null;
  let nearestDistance = MAX_SCHEDULE_DISTANCE_MS;
  for (const serviceDay of timetable.getServiceDays(
    time - nearestDistance,
    time + nearestDistance,
  )) {
    const instance = findOnDay(timetable, trip, serviceDay);
    if (instance && getScheduleDistance(instance, time) < nearestDistance) {
      nearest = instance;
      nearestDistance = getScheduleDistance(instance, time);
    }
  }
  return nearest;
}

/**
 * Returns the trip instance that a live trip descriptor names, or null. `time` is an instant at
 * which the trip runs: its first prediction, or else the feed's time.
 */
export function matchTrip(timetable, trip, time) {
  if (trip.gtfsTripId === null) return null;
  if (trip.startDay === null) return findNearest(timetable, trip, time);
  if (Math.abs(trip.startDay * DAY_MS - time) > MAX_START_DATE_DISTANCE_MS) return null;

  const instance = findOnDay(timetable, trip, timetable.getServiceDay(trip.startDay));
  // A cancellation can be announced long ahead, so its date is never second-guessed.
  if (trip.isCancelled) return instance;
  if (instance && getScheduleDistance(instance, time) < MAX_SCHEDULE_DISTANCE_MS) return instance;
  // After midnight, start_date can be the calendar date instead of the service date.
  return findNearest(timetable, trip, time);
}
