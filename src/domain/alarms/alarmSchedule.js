import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../config/constants.js';
import { addCalendarDays, getChicagoParts, parseChicagoTime } from '../../utils/chicagoTime.js';

export const MIN_LEAD_MINUTES = 1;
export const MAX_LEAD_MINUTES = 60;

/** The server accepts a startTime up to 8 days ahead, which covers a weekly alarm's next occurrence. */
const HORIZON_MS = 8 * DAY_MS - HOUR_MS;

/** A departure scheduled later than this after departureTime is not the one that the rider meant. */
export const MAX_WAIT_MS = 3 * HOUR_MS;

/** An occurrence is over this long after departureTime, which leaves an hour for a delay. */
export const OCCURRENCE_LIFETIME_MS = MAX_WAIT_MS + HOUR_MS;

/** departureTime and weekdays (0 is Sunday) are Chicago's. An alarm with no weekdays fires on `date`. */
export const alarmSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  routeId: z.string(),
  headsign: z.string(),
  departureTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  leadMinutes: z.int().min(MIN_LEAD_MINUTES).max(MAX_LEAD_MINUTES),
  weekdays: z.array(z.int().min(0).max(6)),
  date: z.iso.date().nullable(),
  enabled: z.boolean(),
});

/** Returns Chicago's 'HH:MM' at `time`. */
export function toDepartureTime(time) {
  const { minuteOfDay } = getChicagoParts(time);
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export const getFireTime = (alarm, departsAt) => departsAt - alarm.leadMinutes * MINUTE_MS;

/** Returns the Chicago dates from yesterday to 8 days ahead that fall on `weekdays`; all, for none. */
function listDates(weekdays, now) {
  const today = getChicagoParts(now);
  const dayOffsets = [-1, 0, 1, 2, 3, 4, 5, 6, 7, 8];
  return dayOffsets
    .filter(
      (offset) => weekdays.length === 0 || weekdays.includes((today.weekday + offset + 7) % 7),
    )
    .map((offset) => addCalendarDays(today.date, offset));
}

/** Returns the first date on `weekdays` whose departureTime is still ahead. */
export function findNextDate({ departureTime, weekdays }, now) {
  return listDates(weekdays, now).find((date) => parseChicagoTime(date, departureTime) > now);
}

/** Returns the alarm switched on. One that fires once gets its next date. */
export function enableAlarm(alarm, now) {
  return {
    ...alarm,
    enabled: true,
    date: alarm.weekdays.length === 0 ? findNextDate(alarm, now) : null,
  };
}

/**
 * Returns the enabled alarms' occurrences within the horizon, soonest first. Each is { alarm,
 * targetTime, key }; `key` names its departures, and is shared by alarms that differ only in lead.
 */
export function listOccurrences(alarms, now) {
  return alarms
    .filter((alarm) => alarm.enabled)
    .flatMap((alarm) =>
      (alarm.date ? [alarm.date] : listDates(alarm.weekdays, now)).map((date) => {
        const targetTime = parseChicagoTime(date, alarm.departureTime);
        return {
          alarm,
          targetTime,
          key: [alarm.stopId, alarm.routeId, alarm.headsign, targetTime].join('|'),
        };
      }),
    )
    .filter(
      ({ targetTime }) =>
        now < targetTime + OCCURRENCE_LIFETIME_MS && targetTime <= now + HORIZON_MS,
    )
    .sort((first, second) => first.targetTime - second.targetTime);
}
