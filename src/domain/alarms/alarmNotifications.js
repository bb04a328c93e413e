import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { DAY_MS, MINUTE_MS } from '../../config/constants.js';
import {
  formatClockTime,
  formatTimeOfDay,
  getChicagoParts,
  WEEKDAY_NAMES,
} from '../../utils/chicagoTime.js';
import { getStopLink, LINKS } from '../links.js';
import { getSpokenDirection } from '../stops/routeNames.js';
import { getFireTime, OCCURRENCE_LIFETIME_MS } from './alarmSchedule.js';

/** iOS keeps 64 pending notifications; the rest are left for the renewal, notices and the followed trip. */
export const MAX_SCHEDULED_ALARMS = 58;

const RENEWAL_DELAY_MS = 30 * MINUTE_MS;

/** When a skipped departure postpones an alarm by more than this, a notice comes at the usual time. */
const MAX_UNANNOUNCED_DELAY_MS = 30 * MINUTE_MS;

/** A prediction older than this when the alarm fires is given with its time. */
const FRESH_PREDICTION_MS = 2 * MINUTE_MS;

/** Editing the departure or the lead makes a new notification; a new prediction does not. */
export const getAlarmNotificationId = ({ alarm, key }) => `alarm|${key}|${alarm.leadMinutes}`;

/** "The 8:15 is cancelled." */
function describeSkippedDeparture({ scheduledTime, cancelled }) {
  return `The ${formatClockTime(scheduledTime)} ${cancelled ? 'is cancelled' : 'isn’t tracked and may not come'}.`;
}

/** Says why a resolved occurrence does not have its usual departure; null when it does. */
export function describeChange({ skippedDepartures, isOffTimetable, targetTime }) {
  if (skippedDepartures.length > 0) return describeSkippedDeparture(skippedDepartures[0]);
  if (!isOffTimetable) return null;
  const weekday = WEEKDAY_NAMES[getChicagoParts(targetTime).weekday];
  return `The ${formatClockTime(targetTime)} isn’t on ${weekday}’s timetable.`;
}

function describeAlternative({ departure, departsAt }, stopName) {
  return departure
    ? `The next one leaves ${stopName} at ${formatTimeOfDay(departsAt)}.`
    : `Tap for other departures from ${stopName}.`;
}

function describeDeparture({ departure, departsAt }, stopName, firesAt) {
  const time = formatTimeOfDay(departsAt);
  if (!departure) return `Usually leaves ${stopName} at ${time}. Tap to check today’s times.`;
  if (departure.predictedTime === null) return `Scheduled to leave ${stopName} at ${time}.`;
  const isFresh = firesAt - departure.updatedAt <= FRESH_PREDICTION_MS;
  return `Expected at ${stopName} at ${time}${isFresh ? '' : `, as of ${formatClockTime(departure.updatedAt)}`}.`;
}

function createAlarmNotification(occurrence, { serviceName, stopName }, now) {
  const { departure, departsAt, fireAt, targetTime } = occurrence;
  const change = describeChange(occurrence);
  const firesAt = Math.max(fireAt, now);
  const minutes = differenceInMinutes(departsAt, firesAt, { roundingMethod: 'round' });
  const notification = {
    id: getAlarmNotificationId(occurrence),
    title: serviceName,
    body: change
      ? `${change} ${describeAlternative(occurrence, stopName)}`
      : describeDeparture(occurrence, stopName, firesAt),
    fireAt,
  };
  if (change && !departure) return notification;
  return {
    ...notification,
    title: `${serviceName} ${minutes < 1 ? 'is due' : `in ${minutes} min`}`,
    scheduledTime: departure?.scheduledTime ?? targetTime,
  };
}

/**
 * Returns the skipped departure that the alarm itself reports too late or not at all: one that is
 * cancelled after the alarm's firedRecord announced it, or one that postpones the alarm for long.
 */
function findUnreportedSkip({ skippedDepartures, departsAt }, firedRecord) {
  if (firedRecord) {
    return skippedDepartures.findLast(
      ({ cancelled, scheduledTime }) => cancelled && scheduledTime >= firedRecord.scheduledTime,
    );
  }
  const [first] = skippedDepartures;
  const isLongDelay = first && departsAt - first.scheduledTime > MAX_UNANNOUNCED_DELAY_MS;
  return isLongDelay ? first : undefined;
}

/** Returns the occurrence's alarm, and a notice of a skipped departure when it needs one. */
function planOccurrence(occurrence, { records, catalog }, now) {
  const { alarm, key, targetTime } = occurrence;
  const serviceName = getSpokenDirection(catalog.getRoute(alarm.routeId), alarm.headsign);
  const stopName = catalog.getStop(alarm.stopId)?.name ?? 'your stop';
  const commonFields = {
    channel: 'alarms',
    url: getStopLink(alarm.stopId),
    expiresAt: targetTime + OCCURRENCE_LIFETIME_MS,
  };
  const notification = {
    ...commonFields,
    ...createAlarmNotification(occurrence, { serviceName, stopName }, now),
  };

  const record = records[notification.id];
  const firedRecord = record?.fireAt <= now ? record : null;
  const skipped = findUnreportedSkip(occurrence, firedRecord);
  if (!skipped) return [notification];
  const notice = {
    ...commonFields,
    id: `alarmNotice|${key}|${skipped.tripId}`,
    title: serviceName,
    body: `${describeSkippedDeparture(skipped)} ${describeAlternative(occurrence, stopName)}`,
    fireAt: firedRecord ? now : getFireTime(alarm, skipped.scheduledTime),
  };
  return [notification, notice];
}

/**
 * Returns the reminder to open the app, due after lastOccurrence. Each sync postpones it, so it fires
 * only when the app has not run since the alarms were scheduled.
 */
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

/**
 * Returns the notifications for upcoming resolved `occurrences`, which are ordered soonest first.
 * `records` holds the notifications already handed to the system, by id.
 */
export function planAlarmNotifications({ occurrences, records, catalog }, now) {
  const notifications = occurrences.flatMap((occurrence) =>
    planOccurrence(occurrence, { records, catalog }, now),
  );
  const lastRepeating = occurrences.findLast(({ alarm }) => alarm.date === null);
  return lastRepeating ? [...notifications, createRenewal(lastRepeating)] : notifications;
}
