import { MINUTE_MS } from '../../config/constants.js';
import { formatClockTime, formatTimeOfDay } from '../../utils/chicagoTime.js';
import { formatCount } from '../../utils/text.js';
import { getSpokenDirection, getVehicleNoun } from '../stops/routeNames.js';

const SOURCE_NAMES = { live: 'live', stale: 'estimated', scheduled: 'scheduled' };

const getMinutesUntil = (time, now) => Math.floor((Date.parse(time) - now) / MINUTE_MS);

/** "8 min", "1 hr 5 min" */
function formatMinutes(minutes) {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} hr ${minutes % 60} min`;
}

/** "4 stops to Chicago" */
export function formatStopsLeft({ stopCount, alightStop, isEstimated, phase }) {
  const prefix = isEstimated && phase === 'riding' ? 'About ' : '';
  return `${prefix}${formatCount(stopCount, 'stop')} to ${alightStop.stopName}`;
}

function describeApproach({ route, boardStop, previousStop, approachStopCount, isEstimated }) {
  const boarding = `${boardStop.stopName} at ${formatClockTime(boardStop.time)}`;
  const noun = getVehicleNoun(route);
  const distance = `${formatCount(approachStopCount, 'stop')} away`;
  if (!previousStop) return `${boarding} · Your ${noun} hasn’t set out yet`;
  if (isEstimated) return `${boarding} · Your ${noun} should be about ${distance}`;
  return `${boarding} · Your ${noun} left ${previousStop.stopName}, ${distance}`;
}

function describeWaiting(progress, now) {
  const { boardStop } = progress;
  const minutes = getMinutesUntil(boardStop.time, now);
  return {
    title: minutes < 1 ? `Due at ${boardStop.stopName}` : `Board in ${formatMinutes(minutes)}`,
    detail: describeApproach(progress),
  };
}

/** Returns the { title, detail } of a trip with no arrival ahead of it, or null. */
function describeOutcome({ phase, route, boardStop, alightStop }) {
  const ride = `${boardStop.stopName} to ${alightStop.stopName}`;
  if (phase === 'arrived') return { title: `Arrived at ${alightStop.stopName}`, detail: ride };
  if (phase === 'ended') return { title: 'Trip ended', detail: ride };
  if (phase === 'cancelled')
    return {
      title: `This ${getVehicleNoun(route)} is cancelled`,
      detail: 'Take another departure',
    };
  if (phase === 'waiting' && boardStop.skipped)
    return { title: `Not stopping at ${boardStop.stopName}`, detail: 'Take another departure' };
  if (alightStop.skipped)
    return { title: `Not stopping at ${alightStop.stopName}`, detail: 'Choose another stop' };
  return null;
}

/** False when the vehicle will not bring the rider to the alighting stop, or already has. */
export const hasArrivalTime = (progress) => describeOutcome(progress) === null;

/** Returns the { title, detail } that sum up a trip's progress, in the app and on the lock screen. */
export function describeTrip(progress, now) {
  const { phase, nextStop, alightStop, isEstimated } = progress;
  if (!hasArrivalTime(progress)) return describeOutcome(progress);
  if (phase === 'waiting') return describeWaiting(progress, now);
  if (isEstimated && Date.parse(alightStop.expectedAt) < now) {
    return { title: `Due at ${alightStop.stopName}`, detail: 'No live update to confirm it' };
  }
  return {
    title: formatStopsLeft(progress),
    detail: `${isEstimated ? 'Probably next' : 'Next'}: ${nextStop.stopName}`,
  };
}

/** The same for the viewer of a share, who boards nothing and has no choice to make. */
export function describeSharedTrip(progress, now) {
  const { phase, boardStop } = progress;
  if (phase !== 'waiting' || !hasArrivalTime(progress)) return describeTrip(progress, now);
  return {
    title: formatStopsLeft(progress),
    detail: `Leaves ${boardStop.stopName} at ${formatClockTime(boardStop.time)}`,
  };
}

/** "8 min · live": the line under the arrival time. */
export function describeArrival({ phase, arrivesAt, timeSource }, now) {
  const source = SOURCE_NAMES[timeSource];
  if (phase === 'waiting') return `arrival · ${source}`;
  const minutes = getMinutesUntil(arrivesAt, now);
  if (minutes >= 1) return `${formatMinutes(minutes)} · ${source}`;
  return timeSource === 'live' ? 'Due · live' : source;
}

/** Returns the sentence for the screen reader. It changes with the next stop, not with the clock. */
export function getTripAnnouncement(progress) {
  const { phase, route, headsign, boardStop, alightStop, nextStop, isLost } = progress;
  if (!hasArrivalTime(progress)) return describeOutcome(progress).title;
  const lostPrefix = isLost ? 'No live updates. ' : '';
  if (phase === 'waiting') {
    return `${lostPrefix}Waiting at ${boardStop.stopName} for the ${getSpokenDirection(route, headsign)}.`;
  }
  const suffix = nextStop === alightStop ? 'This is your stop.' : `${formatStopsLeft(progress)}.`;
  return `${lostPrefix}Next stop: ${nextStop.stopName}. ${suffix}`;
}

/** "arriving 8:29 AM, live" */
export function getSpokenArrival({ arrivesAt, timeSource }) {
  return `arriving ${formatTimeOfDay(arrivesAt)}, ${SOURCE_NAMES[timeSource]}`;
}
