import { MINUTE_MS, SECOND_MS } from '../../server/timetable/serviceDates.js';
import { getScheduledEnd, getScheduledTime } from '../../server/timetable/serviceDay.js';
import { hashText } from './hashText.js';

/** Longer than the largest delay, and than the 80 minutes for which CTA keeps a cancellation. */
const LOOKBEHIND_MS = 90 * MINUTE_MS;
const LOOKAHEAD_MS = 60 * MINUTE_MS;

/** A trip's delay at its last stop is drawn from its mode's list. */
const EVERYDAY_DELAY_SECONDS = {
  bus: [-45, 0, 20, 50, 80, 120, 180, 280],
  rail: [0, 10, 25, 40, 60, 100],
  commuter: [0, 0, 0, 0, 60, 120, 360],
};

const HOLIDAY_VEHICLE_IDS = { 'cta:Red': '1225', 'cta:22': '4374' };
const HOLIDAY_HEAD_START_MS = 15 * MINUTE_MS;
const HOLIDAY_TRIP_INTERVAL_MS = 40 * MINUTE_MS;

function listInstances(timetable, from, to) {
  return timetable.getServiceDays(from, to).flatMap((serviceDay) =>
    timetable.patterns.flatMap((pattern) =>
      serviceDay
        .getInstances(pattern)
        .filter((trip) => getScheduledTime(trip, 0) <= to && getScheduledEnd(trip) >= from)
        .map((instance) => ({ instance, serviceDate: serviceDay.date })),
    ),
  );
}

/** Returns the time at each stop. An injected delay leaves the stops already passed unchanged. */
function getActualTimes(instance, delayEvents, hasEverydayDelays) {
  const { stopIds, route } = instance.pattern;
  const delays = EVERYDAY_DELAY_SECONDS[route.mode];
  const finalDelaySeconds = hasEverydayDelays ? delays[hashText(instance.id) % delays.length] : 0;

  return stopIds.map((_, position) => {
    const delayShare = (1 + position / (stopIds.length - 1)) / 2;
    const delayMs = Math.round(finalDelaySeconds * delayShare) * SECOND_MS;
    return delayEvents.reduce(
      (time, event) => (time > event.startsAt ? time + event.minutes * MINUTE_MS : time),
      getScheduledTime(instance, position) + delayMs,
    );
  });
}

/** Gives the holiday vehicle ids to a southbound train and bus that have recently set out. */
function assignHolidayVehicles(trips, event, now) {
  const intervalStart = now - ((now - event.startsAt) % HOLIDAY_TRIP_INTERVAL_MS);
  for (const [routeId, vehicleId] of Object.entries(HOLIDAY_VEHICLE_IDS)) {
    const [trip] = trips
      .filter(({ pattern }) => pattern.route.id === routeId && pattern.directionId === 0)
      .filter(({ times }) => times[0] >= intervalStart - HOLIDAY_HEAD_START_MS)
      .sort((first, second) => first.times[0] - second.times[0]);
    if (trip) trip.holidayVehicleId = vehicleId;
  }
}

/** Returns the trips around `now` as they actually run, with the scenario's events applied. */
export function simulateTrips({ timetable, state, now }) {
  const instances = listInstances(timetable, now - LOOKBEHIND_MS, now + LOOKAHEAD_MS);

  const trips = instances.flatMap(({ instance, serviceDate }) => {
    const { id, pattern, column } = instance;
    const findEvents = (type) =>
      state.events.filter(
        (event) =>
          event.type === type &&
          (event.tripId ? event.tripId === id : event.routeId === pattern.route.id),
      );
    if (findEvents('silentVehicle').length > 0) return [];

    const times = getActualTimes(instance, findEvents('delay'), state.hasEverydayDelays);
    return {
      ...instance,
      serviceDate,
      gtfsTripId: pattern.gtfsTripIds[column],
      times,
      /** -1 once the trip has ended. */
      nextPosition: times.findIndex((time) => time > now),
      isCancelled: findEvents('cancellation').some((event) => event.startsAt < times.at(-1)),
      isDetoured: findEvents('detour').length > 0,
      skippedStopIds: findEvents('skippedStop').map((event) => event.stopId),
      holidayVehicleId: null,
    };
  });

  const holidayEvent = state.events.find((event) => event.type === 'holidayService');
  if (holidayEvent) assignHolidayVehicles(trips, holidayEvent, now);
  return trips;
}
