import { toDayNumber } from './serviceDates.js';

/** Returns every trip as a plain object. Request handlers read the patterns directly instead. */
export function getTrips(timetable) {
  return timetable.patterns.flatMap((pattern) =>
    pattern.gtfsTripIds.map((gtfsId, column) => ({
      gtfsId,
      route: pattern.route,
      directionId: pattern.directionId,
      serviceId: pattern.serviceIds[column],
      shapeId: pattern.shapeIds[column],
      startSeconds: pattern.times[column],
      endSeconds: pattern.times.at(column - pattern.tripCount),
      pattern,
      column,
    })),
  );
}

/** Returns the trips that run on a service date ('YYYY-MM-DD'). */
export function getActiveTrips(timetable, date) {
  const { serviceIds } = timetable.getServiceDay(toDayNumber(date));
  return getTrips(timetable).filter((trip) => serviceIds.has(trip.serviceId));
}

/** Returns a trip's stop times in order. `seconds` counts from the start of the service day. */
export function getStopTimes({ pattern, column }) {
  return pattern.stopIds.map((stopId, position) => ({
    stopId,
    gtfsStopId: pattern.gtfsStopIds[position],
    sequence: pattern.sequences[position],
    seconds: pattern.times[position * pattern.tripCount + column],
    headsign: pattern.headsigns[position],
    canBoard: pattern.canBoard[position],
    canAlight: pattern.canAlight[position],
  }));
}

/** Returns the API trip id of a trip on a service date, or null if it does not run then. */
export function getTripId(timetable, { pattern, column }, date) {
  const instances = timetable.getServiceDay(toDayNumber(date)).getInstances(pattern);
  return instances.find((instance) => instance.column === column)?.id ?? null;
}
