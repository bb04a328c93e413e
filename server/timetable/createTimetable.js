import { appendToGroup } from './groups.js';
import { LOCATION_TYPE } from './parseTables.js';
import { getActiveServiceIds } from './serviceCalendar.js';
import { DAY_MS, getServiceDayStart, SECOND_MS, toDate, toDayNumber } from './serviceDates.js';
import { createServiceDay, parseTripId } from './serviceDay.js';

/** Requests reach from two days back to ten days ahead. */
const MAX_CACHED_DAY_COUNT = 16;

function indexPatterns(patterns) {
  const patternsByRouteId = new Map();
  const patternsByStopId = new Map();
  const patternsByGtfsTripId = new Map();
  // Ordering by content makes the ordinals in trip ids independent of the feed's row order.
  const sortedPatterns = patterns
    .map((pattern) => ({ pattern, key: pattern.gtfsStopIds.join() }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key));
  for (const { pattern } of sortedPatterns) {
    appendToGroup(patternsByRouteId, pattern.route.id, pattern);
    for (const stopId of new Set(pattern.stopIds)) appendToGroup(patternsByStopId, stopId, pattern);
    for (const gtfsTripId of pattern.gtfsTripIds) patternsByGtfsTripId.set(gtfsTripId, pattern);
  }
  return { patternsByRouteId, patternsByStopId, patternsByGtfsTripId };
}

/** Groups the pattern positions at which riders can board at a stop by route and headsign. */
function createBoardingGroups(stopId, patterns) {
  const groups = new Map();
  for (const pattern of patterns) {
    pattern.stopIds.forEach((patternStopId, position) => {
      if (patternStopId !== stopId || !pattern.canBoard[position]) return;
      appendToGroup(groups, `${pattern.route.id}|${pattern.headsigns[position]}`, {
        pattern,
        position,
      });
    });
  }
  return [...groups.values()];
}

/** Indexes the result of parseGtfs. The timetable is immutable, apart from its caches. */
export function createTimetable(data) {
  const { agencyId, stops, routes, patterns, calendar, shapes, latestTime } = data;
  const { patternsByRouteId, patternsByStopId, patternsByGtfsTripId } = indexPatterns(patterns);
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  const routesById = new Map(routes.map((route) => [route.id, route]));
  const platformIds = new Set(
    patterns.flatMap(({ route, gtfsStopIds }) => (route.mode === 'rail' ? gtfsStopIds : [])),
  );
  const boardingGroupsByStopId = new Map();
  const serviceDays = new Map();

  function getServiceDay(dayNumber) {
    if (!serviceDays.has(dayNumber)) {
      if (serviceDays.size === MAX_CACHED_DAY_COUNT) {
        serviceDays.delete(serviceDays.keys().next().value);
      }
      const index = { agencyId, calendar, patternsByRouteId };
      serviceDays.set(dayNumber, createServiceDay(index, dayNumber));
    }
    return serviceDays.get(dayNumber);
  }

  /** Returns the service days that can have a stop time between two instants. */
  function getServiceDays(from, to) {
    const earliestStart = from - latestTime * SECOND_MS;
    const days = [];
    // A Chicago service day starts on the UTC date of the same name.
    for (let day = Math.floor(earliestStart / DAY_MS); day * DAY_MS <= to; day += 1) {
      const serviceDay = getServiceDay(day);
      if (earliestStart <= serviceDay.startsAt && serviceDay.startsAt <= to) days.push(serviceDay);
    }
    return days;
  }

  /** Returns the trip instance that an API trip id names, or null. */
  function getInstance(tripId) {
    const { dayNumber, routeId } = parseTripId(tripId);
    return dayNumber === null ? null : getServiceDay(dayNumber).getInstance(routeId, tripId);
  }

  /** Whether the API answers for a stop: entrances and L platforms stay inside the server. */
  function isPublicStop(stopId) {
    if (patternsByStopId.has(stopId)) return true;
    const stop = stopsById.get(stopId);
    return Boolean(
      stop && stop.locationType <= LOCATION_TYPE.station && !platformIds.has(stop.gtfsId),
    );
  }

  function getBoardingGroups(stopId) {
    if (!patternsByStopId.has(stopId)) return [];
    if (!boardingGroupsByStopId.has(stopId)) {
      boardingGroupsByStopId.set(
        stopId,
        createBoardingGroups(stopId, patternsByStopId.get(stopId)),
      );
    }
    return boardingGroupsByStopId.get(stopId);
  }

  /** Returns a shape as `[{ lat, lon }]`, or null. */
  function getShape(shapeId) {
    const values = shapes.get(shapeId);
    if (!values) return null;
    return Array.from({ length: values.length / 2 }, (_, index) => ({
      lat: values[index * 2],
      lon: values[index * 2 + 1],
    }));
  }

  return {
    agencyId,
    stops,
    routes,
    patterns,
    calendar,
    stopTimeCount: data.stopTimeCount,
    skippedRowCount: data.skippedRowCount,
    startsAt: getServiceDayStart(toDate(calendar.firstDay)),
    firstDate: toDate(calendar.firstDay),
    lastDate: toDate(calendar.lastDay),
    expiresAt:
      getServiceDayStart(toDate(calendar.lastDay)) + Math.max(DAY_MS, latestTime * SECOND_MS),
    hasServiceOn: (date) => getActiveServiceIds(calendar, toDayNumber(date)).size > 0,
    getStop: (stopId) => stopsById.get(stopId) ?? null,
    getRoute: (routeId) => routesById.get(routeId) ?? null,
    getRoutePatterns: (routeId) => patternsByRouteId.get(routeId) ?? [],
    getTripPattern: (gtfsTripId) => patternsByGtfsTripId.get(gtfsTripId) ?? null,
    isPublicStop,
    getBoardingGroups,
    getServiceDay,
    getServiceDays,
    getInstance,
    getShape,
  };
}
