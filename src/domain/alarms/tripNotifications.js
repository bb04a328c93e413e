import { DAY_MS, MINUTE_MS } from '../../config/constants.js';
import { formatTimeOfDay } from '../../utils/chicagoTime.js';
import { formatCount } from '../../utils/text.js';
import { findRouteDetours } from '../alerts/alerts.js';
import { formatSummary, summarizeAlert } from '../alerts/alertSummary.js';
import { getAlertLink, LINKS } from '../links.js';
import { describeTrip, hasArrivalTime } from '../trip/tripText.js';

const MAX_ALERT_BEFORE_STOPS = 5;

/** One refresh can pass both the trigger stop and the alighting stop; the alert is still of use this long. */
const LATE_ALERT_MS = 2 * MINUTE_MS;

/** A detour can last months, and a rider may follow its route daily. */
const DETOUR_RETENTION_MS = 365 * DAY_MS;

/** The stops served before the alighting stop, from the boarding stop on. */
function listTriggerStops({ boardStop, rideStops }) {
  return [boardStop, ...rideStops.slice(0, -1).filter((stop) => !stop.skipped)];
}

/** Returns the stop whose passing fires the stop alert: the boarding stop, on a ride that is too short. */
export function findTriggerStop(progress, alertBeforeStops) {
  return listTriggerStops(progress).at(-alertBeforeStops) ?? progress.boardStop;
}

/** Returns the largest alertBeforeStops whose trigger stop is still ahead; 0 when none is. */
export function getMaxAlertBeforeStops(progress) {
  return Math.min(
    MAX_ALERT_BEFORE_STOPS,
    listTriggerStops(progress).filter((stop) => !stop.isBehind).length,
  );
}

function describeStopAlert(progress, triggerStop) {
  const { alightStop, rideStops } = progress;
  const stopCount = rideStops.filter(
    (stop) => stop.sequence > triggerStop.sequence && !stop.skipped && !stop.passed,
  ).length;
  const source = alightStop.predictedAt === null ? 'Scheduled' : 'Expected';
  return {
    title:
      stopCount === 1
        ? `Your stop is next: ${alightStop.stopName}`
        : `${formatCount(stopCount, 'stop')} to ${alightStop.stopName}`,
    body: `${source} at ${formatTimeOfDay(alightStop.expectedAt)}. Get ready to get off.`,
  };
}

/**
 * Returns the stop alert as a list of at most one notification. It is due when the vehicle has
 * passed the trigger stop, and otherwise at the last known time there, so it needs no signal. A trip
 * that will not reach the stop says so instead, because the rider is relying on the alert.
 */
export function planStopAlert(trip, progress, now) {
  const { phase, alightStop } = progress;
  const rideKey = [trip.tripId, trip.startedAt, trip.alightStopId].join('|');
  const alert = {
    id: `stopAlert|${rideKey}|${trip.alertBeforeStops}`,
    channel: 'stopAlert',
    url: LINKS.trip,
    fireAt: now,
    expiresAt: Date.parse(alightStop.expectedAt) + DAY_MS,
  };

  if (phase === 'ended') return [];
  if (phase === 'arrived') {
    const isRecent = now < Date.parse(alightStop.expectedAt) + LATE_ALERT_MS;
    return isRecent
      ? [{ ...alert, title: `This is your stop: ${alightStop.stopName}`, body: 'Get off here.' }]
      : [];
  }
  if (!hasArrivalTime(progress)) {
    const { title, detail } = describeTrip(progress, now);
    return [{ ...alert, id: `tripChange|${rideKey}|${title}`, title, body: `${detail}.` }];
  }
  const triggerStop = findTriggerStop(progress, trip.alertBeforeStops);
  const fireAt = triggerStop.passed ? now : Date.parse(triggerStop.expectedAt);
  return [{ ...alert, ...describeStopAlert(progress, triggerStop), fireAt }];
}

/** Returns one notification for each detour of the followed route. The alert's id makes it fire once. */
export function planDetourNotifications({ route, alerts, catalog }, now) {
  return findRouteDetours(alerts, route.id, now).map((alert) => ({
    id: `detour|${alert.id}`,
    channel: 'detours',
    title: 'Detour on your trip',
    body: formatSummary(summarizeAlert(alert, catalog, [route.id])),
    url: getAlertLink(alert.id),
    fireAt: now,
    expiresAt: now + DETOUR_RETENTION_MS,
  }));
}
