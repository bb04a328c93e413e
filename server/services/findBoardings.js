import { countStopsPassedByVehicle, getLiveTime } from '../live/liveTrip.js';
import { getScheduledTime } from '../timetable/serviceDay.js';

/*
 * A boarding is one trip's departure from one stop. Its `time` is the prediction, or else the
 * schedule, and `isCarried` says whether a live feed has reported the trip.
 */

/** Returns when a live trip leaves a stop position, or NaN if it does not. */
function getDepartureTime(liveTrip, position, now) {
  if (liveTrip.skippedPositions.includes(position)) return NaN;
  const liveTime = getLiveTime(liveTrip, position, now);
  if (liveTime !== null) return liveTime;
  // An early vehicle that was due before its predictions expired has left, whatever the timetable says.
  if (liveTrip.times[position] <= liveTrip.expiresAt) return NaN;
  return getScheduledTime(liveTrip.instance, position);
}

/**
 * Calls `visit(time, instance, position, liveTrip)` for each departure of a boarding group (one
 * route and headsign at one stop) from `range.from` to `range.to`, inclusive. `visit` may lower
 * `range.to`. Live trips are searched by their own times, so any delay is found.
 */
function visitDepartures(snapshot, group, range, now, visit) {
  for (const { pattern, position } of group) {
    for (const liveTrip of snapshot.liveTripsByPattern.get(pattern) ?? []) {
      const time = getDepartureTime(liveTrip, position, now);
      if (range.from <= time && time <= range.to)
        visit(time, liveTrip.instance, position, liveTrip);
    }
    for (const serviceDay of range.serviceDays) {
      for (const instance of serviceDay.getInstances(pattern)) {
        const time = getScheduledTime(instance, position);
        if (time < range.from || time > range.to || snapshot.liveTrips.has(instance.id)) continue;
        visit(time, instance, position, null);
      }
    }
  }
}

/** Returns a boarding, or null if the trip's position shows that it has left before its time. */
function createBoarding(snapshot, now, time, instance, position, liveTrip) {
  const predictedTime = liveTrip && getLiveTime(liveTrip, position, now);
  const vehicle = predictedTime === null ? snapshot.vehicles.get(instance.id) : undefined;
  if (time >= now && position < countStopsPassedByVehicle({ instance, liveTrip, vehicle }))
    return null;
  return {
    stopId: instance.pattern.stopIds[position],
    sequence: instance.pattern.sequences[position],
    time,
    instance,
    position,
    scheduledTime: getScheduledTime(instance, position),
    predictedTime,
    isCancelled: Boolean(liveTrip?.isCancelled || vehicle?.isCancelled),
    isCarried: Boolean(liveTrip || vehicle),
    vehicleId: liveTrip?.vehicleId ?? vehicle?.vehicleId ?? null,
  };
}

/** Returns a boarding group's departures in a range. */
export function findBoardings(snapshot, group, range, now) {
  const boardings = [];
  visitDepartures(snapshot, group, range, now, (time, instance, position, liveTrip) => {
    const boarding = createBoarding(snapshot, now, time, instance, position, liveTrip);
    if (boarding) boardings.push(boarding);
  });
  return boardings;
}

/** Returns a boarding group's first departure in a range that is not cancelled, or null. */
export function findFirstBoarding(snapshot, group, range, now) {
  const shrinkingRange = { ...range };
  let first = null;
  visitDepartures(snapshot, group, shrinkingRange, now, (time, instance, position, liveTrip) => {
    const boarding = createBoarding(snapshot, now, time, instance, position, liveTrip);
    if (!boarding || boarding.isCancelled) return;
    first = boarding;
    shrinkingRange.to = time;
  });
  return first;
}

/** Returns the departures of added trips and detours at a stop. Their schedule is the prediction. */
export function findUnscheduledBoardings(snapshot, stopId, range, now) {
  return (snapshot.unscheduledByStopId.get(stopId) ?? [])
    .filter(
      ({ time, liveTrip }) => range.from <= time && time <= range.to && now <= liveTrip.expiresAt,
    )
    .map(({ time, position, sequence, liveTrip }) => ({
      stopId,
      sequence,
      time,
      instance: liveTrip.instance,
      position,
      scheduledTime: time,
      predictedTime: time,
      isCancelled: false,
      isCarried: true,
      vehicleId: liveTrip.vehicleId,
    }));
}
