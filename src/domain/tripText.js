import { MINUTE_MS } from '../config/constants.js';
import { formatClockTime, formatTimeOfDay } from '../utils/chicagoTime.js';
import { formatCount } from '../utils/text.js';
import { getSpokenRouteName } from './routeNames.js';

export const getVehicleNoun = (route) => (route.mode === 'bus' ? 'bus' : 'train');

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
  if (isEstimated) return boarding;
  const noun = getVehicleNoun(route);
  if (!previousStop) return `${boarding} · Your ${noun} hasn’t set out yet`;
  return `${boarding} · Your ${noun} left ${previousStop.stopName}, ${formatCount(approachStopCount, 'stop')} away`;
}

function describeWaiting(progress, now) {
  const { boardStop } = progress;
  if (boardStop.skipped)
    return { title: `Not stopping at ${boardStop.stopName}`, detail: 'Take another departure' };
  const minutes = getMinutesUntil(boardStop.time, now);
  return {
    title: minutes < 1 ? `Due at ${boardStop.stopName}` : `Board in ${formatMinutes(minutes)}`,
    detail: describeApproach(progress),
  };
}

function describeRiding(progress) {
  const { alightStop, nextStop, isEstimated } = progress;
  if (alightStop.skipped)
    return { title: `Not stopping at ${alightStop.stopName}`, detail: 'Choose another stop' };
  return {
    title: formatStopsLeft(progress),
    detail: `${isEstimated ? 'Probably next' : 'Next'}: ${nextStop.stopName}`,
  };
}

/** Returns the { title, detail } that sum up a trip's progress, in the app and on the lock screen. */
export function describeTrip(progress, now) {
  const { phase, route, boardStop, alightStop } = progress;
  const ride = `${boardStop.stopName} to ${alightStop.stopName}`;
  if (phase === 'waiting') return describeWaiting(progress, now);
  if (phase === 'riding') return describeRiding(progress);
  if (phase === 'arrived') return { title: `Arrived at ${alightStop.stopName}`, detail: ride };
  if (phase === 'ended') return { title: 'Trip ended', detail: ride };
  return { title: `This ${getVehicleNoun(route)} is cancelled`, detail: 'Take another departure' };
}

/** The same for the viewer of a share, who boards nothing and has no choice to make. */
export function describeSharedTrip(progress, now) {
  const { phase, boardStop } = progress;
  if (phase !== 'waiting') return describeTrip(progress, now);
  return {
    title: formatStopsLeft(progress),
    detail: `Leaves ${boardStop.stopName} at ${formatClockTime(boardStop.time)}`,
  };
}

/** False when the vehicle will not bring the rider to the alighting stop, or already has. */
export function hasArrivalTime({ phase, boardStop, alightStop }) {
  return !alightStop.skipped && (phase === 'riding' || (phase === 'waiting' && !boardStop.skipped));
}

/** "8 min · live": the line under the arrival time. */
export function describeArrival({ phase, arrivesAt, timeSource }, now) {
  const source = timeSource === 'stale' ? 'estimated' : timeSource;
  if (phase === 'waiting') return `arrival · ${source}`;
  const minutes = getMinutesUntil(arrivesAt, now);
  if (minutes >= 1) return `${formatMinutes(minutes)} · ${source}`;
  return timeSource === 'live' ? 'Due · live' : source;
}

/** Returns the sentence for the screen reader. It changes with the next stop, not with the clock. */
export function getTripAnnouncement(progress) {
  const { phase, route, headsign, boardStop, alightStop, nextStop, isLost } = progress;
  if (!hasArrivalTime(progress)) {
    const skippedStop = [alightStop, boardStop].find((stop) => stop.skipped);
    const isSkipping = skippedStop && (phase === 'waiting' || phase === 'riding');
    return isSkipping ? `Not stopping at ${skippedStop.stopName}` : describeTrip(progress).title;
  }
  const lostPrefix = isLost ? 'No live updates. ' : '';
  if (phase === 'waiting') {
    return `${lostPrefix}Waiting at ${boardStop.stopName} for the ${getSpokenRouteName(route)} to ${headsign}.`;
  }
  const suffix = nextStop === alightStop ? 'This is your stop.' : `${formatStopsLeft(progress)}.`;
  return `${lostPrefix}Next stop: ${nextStop.stopName}. ${suffix}`;
}

/** "arriving 8:29 AM, live" */
export function getSpokenArrival({ arrivesAt, timeSource }) {
  return `arriving ${formatTimeOfDay(arrivesAt)}, ${timeSource === 'stale' ? 'estimated' : timeSource}`;
}
