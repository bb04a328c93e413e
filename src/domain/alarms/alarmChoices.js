import { MINUTE_MS } from '../../config/constants.js';
import { parseChicagoTime } from '../../utils/chicagoTime.js';
import { isDependable } from '../departures.js';
import { findNextDate, toDepartureTime } from './alarmSchedule.js';

const DEFAULT_LEAD_MINUTES = 10;

/** Keeps a suggested alarm from ringing before the rider has saved it. */
const EDITING_MARGIN_MINUTES = 3;

export const getHour = (departureTime) => Number(departureTime.slice(0, 2));

export const getHourStart = (hour) => `${String(hour).padStart(2, '0')}:00`;

export const isSameDirection = (first, second) =>
  first.routeId === second.routeId && first.headsign === second.headsign;

/** Returns the distinct { routeId, headsign } of records that have both, in a stable order. */
export function listDirections(records) {
  const entries = records
    .filter(({ routeId }) => routeId !== null)
    .map(({ routeId, headsign }) => [`${routeId} ${headsign}`, { routeId, headsign }]);
  return [...new Map(entries)]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, direction]) => direction);
}

/** Returns a new alarm for the stop's first departure that leaves time for the default lead. */
export function suggestAlarm(stopId, departures, now) {
  const earliestTime = now + (DEFAULT_LEAD_MINUTES + EDITING_MARGIN_MINUTES) * MINUTE_MS;
  const departure = departures.find(
    (item) => isDependable(item) && Date.parse(item.scheduledAt) > earliestTime,
  );
  return {
    stopId,
    routeId: departure?.routeId ?? null,
    headsign: departure?.headsign ?? null,
    departureTime: toDepartureTime(departure?.scheduledAt ?? earliestTime),
    leadMinutes: DEFAULT_LEAD_MINUTES,
    weekdays: [],
  };
}

/**
 * Returns the startTimes to request for the next occurrence of the draft's hour. The current hour
 * needs two: null (now) for its remaining minutes, and its next date for the minutes that have passed.
 */
export function listHourWindows({ departureTime, weekdays }, now) {
  const hourStart = getHourStart(getHour(departureTime));
  const dates = [hourStart.replace(':00', ':59'), hourStart].map((time) =>
    findNextDate({ departureTime: time, weekdays }, now),
  );
  return [...new Set(dates)]
    .map((date) => parseChicagoTime(date, hourStart))
    .map((startTime) => (startTime > now ? new Date(startTime).toISOString() : null));
}

/**
 * Returns the departures of the draft's direction and hour that an alarm saved now would first fire
 * for, as [{ departureTime, date, departure }] in time order.
 */
export function listDepartureChoices(draft, departures, now) {
  const entries = departures
    .filter((departure) => isSameDirection(departure, draft))
    .map((departure) => {
      const departureTime = toDepartureTime(departure.scheduledAt);
      return {
        departureTime,
        date: findNextDate({ departureTime, weekdays: draft.weekdays }, now),
        departure,
      };
    })
    .filter(({ departureTime, date, departure }) => {
      const offsetMs = Date.parse(departure.scheduledAt) - parseChicagoTime(date, departureTime);
      return (
        getHour(departureTime) === getHour(draft.departureTime) &&
        offsetMs >= 0 &&
        offsetMs < MINUTE_MS
      );
    })
    .map((choice) => [`${choice.date} ${choice.departureTime}`, choice]);
  return [...new Map(entries)]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, choice]) => choice);
}

/** Returns the first choice at or after departureTime, or else the latest one. */
export function findSelectedChoice(choices, departureTime) {
  const byTimeOfDay = [...choices].sort((a, b) => (a.departureTime < b.departureTime ? -1 : 1));
  return byTimeOfDay.find((choice) => choice.departureTime >= departureTime) ?? byTimeOfDay.at(-1);
}
