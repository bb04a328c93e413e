import { MINUTE_MS } from '../timetable/serviceDates.js';
import { getScheduledTime } from '../timetable/serviceDay.js';
import { mergeDetourStops } from './detourStops.js';
import { createLiveTrip, getPassingTime, MAX_FEED_AGE_MS } from './liveTrip.js';
import { findPublicStop, matchStop } from './matchStops.js';

/** A stop that stays listed with a time this far in the past has been served. */
const SERVED_STOP_AGE_MS = MINUTE_MS;

/** Splits stop updates into those for the pattern's positions and those for detour stops. */
function matchStopUpdates(timetable, instance, stopUpdates) {
  const updatesByPosition = new Array(instance.pattern.stopIds.length).fill(null);
  const detourStops = [];
  let lastPosition = null;
  for (const update of stopUpdates) {
    const position = matchStop(timetable, instance, update);
    if (position !== -1) {
      updatesByPosition[position] = update;
      lastPosition = position;
      for (const detourStop of detourStops) detourStop.position ??= Math.max(position - 1, 0);
    } else if (update.time !== null) {
      const stop = findPublicStop(timetable, instance.pattern.route, update.gtfsStopId);
      if (stop) detourStops.push({ stopId: stop.id, time: update.time, position: null });
    }
  }
  for (const detourStop of detourStops) detourStop.position ??= lastPosition;
  return { updatesByPosition, detourStops };
}

/** Prefers the time, since Metra sends a delay of 0 with a late time. NaN means no prediction. */
const getDelay = ({ time, delayMs }, scheduledTime) =>
  time === null ? (delayMs ?? NaN) : time - scheduledTime;

/** Fills `times` and `skippedPositions`, carrying each delay forward to the stops with no update. */
function predictStops(liveTrip, updatesByPosition, { isDetoured }) {
  const { instance, times, skippedPositions } = liveTrip;
  const firstUpdated = updatesByPosition.findIndex(Boolean);
  const lastUpdated = updatesByPosition.findLastIndex(Boolean);
  let delayMs = NaN;
  let previousTime = 0;
  for (let position = firstUpdated; position < times.length; position += 1) {
    const update = updatesByPosition[position];
    // A detoured bus lists the stops that it serves, so a gap in the list is bypassed.
    if (update ? update.isSkipped : isDetoured && position < lastUpdated) {
      skippedPositions.push(position);
      continue;
    }
    const scheduledTime = getScheduledTime(instance, position);
    if (update) delayMs = getDelay(update, scheduledTime);
    if (Number.isNaN(delayMs)) continue;
    previousTime = Math.max(previousTime, scheduledTime + delayMs);
    times[position] = previousTime;
  }
}

/** Returns the delay at the first predicted stop, or 0. */
function getLeadingDelay({ instance, times }) {
  const position = times.findIndex((time) => !Number.isNaN(time));
  return position === -1 ? 0 : times[position] - getScheduledTime(instance, position);
}

function countPassedStops(liveTrip, firstUpdated, previous, updateTime) {
  // A trip that is still to start can have its first update after the origin.
  const earliestStart =
    getScheduledTime(liveTrip.instance, 0) + Math.min(getLeadingDelay(liveTrip), 0);
  if (earliestStart > updateTime && previous.passedCount === 0) return 0;

  const lastServed = liveTrip.times.findLastIndex((time) => time < updateTime - SERVED_STOP_AGE_MS);
  return Math.max(firstUpdated, lastServed + 1);
}

/** Gives each passed stop a time in the past, so that the timetable cannot bring it back. */
function recordPassedStops(liveTrip, previous, feedTime) {
  const { instance, times, passedCount, skippedPositions } = liveTrip;
  const delayMs = getLeadingDelay(liveTrip);
  for (let position = 0; position < passedCount; position += 1) {
    if (skippedPositions.includes(position)) continue;
    if (previous.skippedPositions.includes(position) && Number.isNaN(times[position])) {
      skippedPositions.push(position);
      continue;
    }
    const estimate =
      times[position] || previous.times[position] || getScheduledTime(instance, position) + delayMs;
    times[position] = getPassingTime(estimate, feedTime);
  }
}

/** Returns the live trip that results from one trip update. `previous` is left unchanged. */
export function applyTripUpdate({ agency, timetable, instance, update, previous, feedTime }) {
  const history = previous ?? createLiveTrip(instance);
  const liveTrip = createLiveTrip(instance);
  liveTrip.isCancelled = update.trip.isCancelled;
  liveTrip.vehicleId = update.vehicleId;
  liveTrip.expiresAt = feedTime + MAX_FEED_AGE_MS;
  liveTrip.passedCount = Math.min(history.passedCount, liveTrip.times.length);
  liveTrip.updatedAt = history.updatedAt;

  const stopUpdates = liveTrip.isCancelled ? [] : update.stopUpdates;
  const { updatesByPosition, detourStops } = matchStopUpdates(timetable, instance, stopUpdates);
  const firstUpdated = updatesByPosition.findIndex(Boolean);
  if (firstUpdated !== -1) {
    const updateTime = Math.min(update.timestamp ?? feedTime, feedTime);
    predictStops(liveTrip, updatesByPosition, update.trip);
    const passedCount = countPassedStops(liveTrip, firstUpdated, history, updateTime);
    if (liveTrip.times.some(Boolean)) {
      // Predictions override earlier progress: a train is sometimes tagged with the wrong trip.
      liveTrip.passedCount = passedCount;
      liveTrip.updatedAt = updateTime;
      agency.correctPredictions(liveTrip);
    } else if (updatesByPosition.some((stopUpdate) => stopUpdate?.isSkipped === false)) {
      // A list of NO_DATA stops shows where the vehicle is. A skipped stop alone does not.
      liveTrip.passedCount = Math.max(liveTrip.passedCount, passedCount);
    }
  }
  recordPassedStops(liveTrip, history, feedTime);
  liveTrip.detourStops = mergeDetourStops(liveTrip, detourStops, history.detourStops, feedTime);
  return liveTrip;
}
