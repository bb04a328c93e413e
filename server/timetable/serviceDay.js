import { getTrainNumber } from './metraTrains.js';
import { getActiveServiceIds } from './serviceCalendar.js';
import { getServiceDayStart, parseGtfsDate, SECOND_MS, toDate } from './serviceDates.js';

/** Returns a trip instance's scheduled time at a stop position, in epoch milliseconds. */
export function getScheduledTime({ pattern, column, dayStart }, position) {
  return dayStart + pattern.times[position * pattern.tripCount + column] * SECOND_MS;
}

export const getScheduledEnd = (instance) =>
  getScheduledTime(instance, instance.pattern.stopIds.length - 1);

export const getGtfsTripId = ({ pattern, column }) => pattern.gtfsTripIds[column];

/** A trip id is `<agency>:<YYYYMMDD>:<route>:<key>`, where the key outlives a feed version. */
export function formatTripId({ agencyId, date, gtfsRouteId, key }) {
  return [agencyId, date.replaceAll('-', ''), gtfsRouteId, key].join(':');
}

/** Returns a trip id's route and service date; `dayNumber` is null when the id is malformed. */
export function parseTripId(tripId) {
  const [agencyId, gtfsDate = '', gtfsRouteId] = tripId.split(':');
  return { dayNumber: parseGtfsDate(gtfsDate), routeId: `${agencyId}:${gtfsRouteId}` };
}

/**
 * The trips of one service date. A trip instance is one trip on one date:
 * `{ id, pattern, column, dayStart, trainNumber, isAdded }`. Each route's are built on first use.
 */
export function createServiceDay({ agencyId, calendar, patternsByRouteId }, dayNumber) {
  const date = toDate(dayNumber);
  const startsAt = getServiceDayStart(date);
  const serviceIds = getActiveServiceIds(calendar, dayNumber);
  const instancesByPattern = new Map();
  const instancesById = new Map();

  function createInstance(pattern, column) {
    const trainNumber = agencyId === 'metra' ? getTrainNumber(pattern.gtfsTripIds[column]) : null;
    const key = trainNumber ?? `${pattern.gtfsStopIds[0]}:${pattern.times[column]}`;
    const baseId = formatTripId({ agencyId, date, gtfsRouteId: pattern.route.gtfsId, key });
    // Two buses can leave one stop together, as school trips do.
    let id = baseId;
    for (let ordinal = 2; instancesById.has(id); ordinal += 1) id = `${baseId}:${ordinal}`;

    const instance = { id, pattern, column, dayStart: startsAt, trainNumber, isAdded: false };
    instancesById.set(id, instance);
    return instance;
  }

  function loadRoute(routeId) {
    for (const pattern of patternsByRouteId.get(routeId) ?? []) {
      if (instancesByPattern.has(pattern)) return;
      const instances = [];
      pattern.serviceIds.forEach((serviceId, column) => {
        if (serviceIds.has(serviceId)) instances.push(createInstance(pattern, column));
      });
      instancesByPattern.set(pattern, instances);
    }
  }

  return {
    date,
    startsAt,
    serviceIds,

    /** Returns the pattern's trip instances in order of their first departure. */
    getInstances(pattern) {
      if (!instancesByPattern.has(pattern)) loadRoute(pattern.route.id);
      return instancesByPattern.get(pattern);
    },

    getInstance(routeId, tripId) {
      loadRoute(routeId);
      return instancesById.get(tripId) ?? null;
    },
  };
}
