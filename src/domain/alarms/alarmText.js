import {
  addCalendarDays,
  formatTimeOfDay,
  getChicagoParts,
  parseChicagoTime,
  SHORT_WEEKDAY_NAMES,
  WEEKDAY_NAMES,
} from '../../utils/chicagoTime.js';
import { describeChange, getAlarmNotificationId } from './alarmNotifications.js';

const REPEAT_NAMES = { '': 'Once', 12345: 'Weekdays', '06': 'Weekends', '0123456': 'Every day' };

/** Any date without a clock change. */
const REFERENCE_DATE = '2000-01-01';

/** "8:15 AM" for '08:15' */
export const formatDepartureTime = (departureTime) =>
  formatTimeOfDay(parseChicagoTime(REFERENCE_DATE, departureTime));

/** "Weekdays", "Once", "Mon, Wed" */
export function formatWeekdays(weekdays) {
  const sortedWeekdays = [...weekdays].sort();
  return (
    REPEAT_NAMES[sortedWeekdays.join('')] ??
    sortedWeekdays.map((day) => SHORT_WEEKDAY_NAMES[day]).join(', ')
  );
}

/** "today", "tomorrow", "Friday", or "next Monday" for a week ahead. */
export function formatDay(time, now) {
  const { date, weekday } = getChicagoParts(time);
  const today = getChicagoParts(now).date;
  if (date === today) return 'today';
  if (date === addCalendarDays(today, 1)) return 'tomorrow';
  return `${date >= addCalendarDays(today, 7) ? 'next ' : ''}${WEEKDAY_NAMES[weekday]}`;
}

/** "Rings tomorrow at 8:05 AM" */
export function describeFireTime(fireAt, now) {
  return fireAt <= now
    ? 'Rings right away'
    : `Rings ${formatDay(fireAt, now)} at ${formatTimeOfDay(fireAt)}`;
}

function getWarning(occurrence) {
  const change = describeChange(occurrence);
  if (occurrence.departure) return change && `${change} Moved to the next one.`;
  return change ?? 'Not checked against the timetable yet.';
}

/** Returns the { text, warning } of an enabled alarm, from its upcoming occurrences and the notification records. */
export function describeAlarmStatus(occurrences, records, now) {
  const next = occurrences.find(
    (occurrence) => !records[getAlarmNotificationId(occurrence)]?.isDelivered,
  );
  if (next) return { text: describeFireTime(next.fireAt, now), warning: getWarning(next) };
  if (occurrences.length === 0) return { text: 'Won’t ring', warning: null };
  return { text: 'Already rang', warning: describeChange(occurrences[0]) };
}
