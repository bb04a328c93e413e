import { DAY_MS, MINUTE_MS } from '../config/constants.js';
import { formatClockTime, formatTimeOfDay } from '../utils/chicagoTime.js';
import { OCCURRENCE_LIFETIME_MS } from './alarmSchedule.js';
import { getStopLink, LINKS } from './links.js';
import { getSpokenRouteName } from './routeNames.js';

/** iOS keeps 64 pending notifications; the rest are left for the renewal and the followed trip. */
export const MAX_SCHEDULED_ALARMS = 58;

const RENEWAL_DELAY_MS = 30 * MINUTE_MS;

/** A prediction older than this when the alarm fires is given with its time. */
const FRESH_PREDICTION_MS = 2 * MINUTE_MS;

/** Editing the departure or the lead makes a new notification; a new prediction does not. */
export const getAlarmNotificationId = ({ alarm, key }) => `alarm|${key}|${alarm.leadMinutes}`;

/** "The 8:15 is cancelled." */
export function describeSkippedDeparture({ scheduledTime, cancelled }) {
  return `The ${formatClockTime(scheduledTime)} ${cancelled ? 'is cancelled' : 'isn’t tracked and may not come'}.`;
}

function describeDeparture({ departure, departsAt }, stopName, firesAt) {
  const time = formatTimeOfDay(departsAt);
  if (!departure) return `Usually leaves ${stopName} at ${time}. Tap to check today’s times.`;
  if (departure.predictedTime === null) return `Scheduled to leave ${stopName} at ${time}.`;
  const isFresh = firesAt - departure.updatedAt <= FRESH_PREDICTION_MS;
  return `Expected at ${stopName} at ${time}${isFresh ? '' : `, as of ${formatClockTime(departure.updatedAt)}`}.`;
}

function getMessage(occurrence, catalog, now) {
  const { alarm, departure, skippedDeparture, departsAt, fireAt } = occurrence;
  const service = `${getSpokenRouteName(catalog.getRoute(alarm.routeId))} to ${alarm.headsign}`;
  const stopName = catalog.getStop(alarm.stopId)?.name ?? 'your stop';
  const firesAt = Math.max(fireAt, now);
  const minutes = Math.round((departsAt - firesAt) / MINUTE_MS);
  const title = `${service} ${minutes < 1 ? 'is due' : `in ${minutes} min`}`;
  if (!skippedDeparture) return { title, body: describeDeparture(occurrence, stopName, firesAt) };

  const change = describeSkippedDeparture(skippedDeparture);
  if (!departure)
    return { title: service, body: `${change} Tap for other departures from ${stopName}.` };
  return {
    title,
    body: `${change} The next one leaves ${stopName} at ${formatTimeOfDay(departsAt)}.`,
  };
}

/** Follows the last scheduled alarm. Every run of the app moves it on, so it fires only if none comes. */
function createRenewal(lastOccurrence) {
  const fireAt = lastOccurrence.targetTime + RENEWAL_DELAY_MS;
  return {
    id: `alarmRenewal|${fireAt}`,
    channel: 'alarms',
    title: 'Open Catch 312 to keep your alarms',
    body: 'It needs the new week’s timetable to set them.',
    url: LINKS.alarms,
    fireAt,
    expiresAt: fireAt + DAY_MS,
  };
}

/** Returns the notifications for upcoming resolved occurrences, which are ordered soonest first. */
export function planAlarmNotifications(occurrences, catalog, now) {
  const scheduled = occurrences.filter(({ fireAt }) => fireAt !== null);
  const notifications = scheduled.map((occurrence) => ({
    ...getMessage(occurrence, catalog, now),
    id: getAlarmNotificationId(occurrence),
    channel: 'alarms',
    url: getStopLink(occurrence.alarm.stopId),
    fireAt: occurrence.fireAt,
    expiresAt: occurrence.targetTime + OCCURRENCE_LIFETIME_MS,
  }));
  const lastRepeating = scheduled.findLast(({ alarm }) => alarm.date === null);
  const needsRenewal = lastRepeating && lastRepeating.targetTime > now + DAY_MS;
  return needsRenewal ? [...notifications, createRenewal(lastRepeating)] : notifications;
}
