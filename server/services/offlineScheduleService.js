import { createHash } from 'node:crypto';
import { HttpError } from '../errors.js';
import { isTimetableCurrent } from '../timetable/agencyTimetable.js';
import { getActiveServiceIds } from '../timetable/serviceCalendar.js';
import {
  getChicagoDate,
  getServiceDayStart,
  toDate,
  toDayNumber,
} from '../timetable/serviceDates.js';
import { formatInstant } from './formatInstant.js';

/** CTA publishes about 11 weeks at a time. */
const MAX_DAY_COUNT = 120;

/** Returns a day pattern for each L service id: `{ [stopId]: [{ routeId, headsign, times }] }`. */
function buildDayPatterns(timetable) {
  const railPatterns = timetable.patterns.filter(({ route }) => route.mode === 'rail');
  const dayPatterns = new Map();

  function getTimes(serviceId, stopId, routeId, headsign) {
    if (!dayPatterns.has(serviceId)) dayPatterns.set(serviceId, {});
    const rows = (dayPatterns.get(serviceId)[stopId] ??= []);
    const row = rows.find((other) => other.routeId === routeId && other.headsign === headsign);
    if (row) return row.times;
    rows.push({ routeId, headsign, times: [] });
    return rows.at(-1).times;
  }

  for (const {
    route,
    stopIds,
    headsigns,
    canBoard,
    serviceIds,
    times,
    tripCount,
  } of railPatterns) {
    stopIds.forEach((stopId, position) => {
      if (!canBoard[position]) return;
      serviceIds.forEach((serviceId, column) => {
        getTimes(serviceId, stopId, route.id, headsigns[position]).push(
          times[position * tripCount + column],
        );
      });
    });
  }
  for (const dayPattern of dayPatterns.values()) {
    for (const row of Object.values(dayPattern).flat()) row.times.sort((a, b) => a - b);
  }
  return dayPatterns;
}

function buildSchedule(timetable, today) {
  const dayPatterns = buildDayPatterns(timetable);
  const serviceIds = [...dayPatterns.keys()];
  const patterns = [...dayPatterns.values()];

  const dates = [];
  const lastDay = Math.min(toDayNumber(timetable.lastDate), toDayNumber(today) + MAX_DAY_COUNT);
  // Yesterday's trips run past midnight.
  for (let day = toDayNumber(today) - 1; day <= lastDay; day += 1) {
    const activeIds = getActiveServiceIds(timetable.calendar, day);
    const patternIndexes = serviceIds.flatMap((id, index) => (activeIds.has(id) ? index : []));
    if (patternIndexes.length === 0) continue;
    const date = toDate(day);
    dates.push({ date, startsAt: formatInstant(getServiceDayStart(date)), patternIndexes });
  }
  if (dates.length === 0) return null;

  // The next date's own trips start at its midnight, so the schedule is incomplete from then on.
  const validThrough = formatInstant(
    getServiceDayStart(toDate(toDayNumber(dates.at(-1).date) + 1)) - 1,
  );
  const version = createHash('sha256')
    .update(JSON.stringify([patterns, timetable.calendar, validThrough]))
    .digest('hex')
    .slice(0, 12);
  return { version, validThrough, patterns, dates };
}

export function createOfflineScheduleService({ clock, timetableStore }) {
  const cachesByTimetable = new WeakMap();

  /** Returns the body of GET /v1/offline-schedule as JSON text, built once a day and timetable. */
  function getScheduleJson() {
    const now = clock.now();
    const today = getChicagoDate(now);
    const timetable = timetableStore.getTimetable('cta');
    if (isTimetableCurrent(timetable, now) && cachesByTimetable.get(timetable)?.today !== today) {
      const schedule = buildSchedule(timetable, today);
      cachesByTimetable.set(timetable, { today, json: schedule && JSON.stringify(schedule) });
    }

    const cache = cachesByTimetable.get(timetable);
    if (cache?.today !== today || !cache.json) {
      throw new HttpError(503, 'timetable_unavailable', 'There is no current L timetable');
    }
    return cache.json;
  }

  return { getScheduleJson };
}
