import { MINUTE_MS } from '../../config/constants.js';
import { getExpectedTime } from '../departures.js';

export const LOST_AFTER_MS = 5 * MINUTE_MS;
const END_AFTER_ARRIVAL_MS = 30 * MINUTE_MS;

/** The passedSequence of a trip that has passed no stop. */
const NO_SEQUENCE = -1;

const toInstant = (epochMs) => new Date(epochMs).toISOString();

/** Returns the latest of ISO 8601 times, ignoring absent ones, or null when all are absent. */
function findLatestInstant(instants) {
  const times = instants.filter(Boolean).map((instant) => Date.parse(instant));
  return times.length > 0 ? toInstant(Math.max(...times)) : null;
}

export const getStopTime = (trip, sequence) =>
  trip.stopTimes.find((stopTime) => stopTime.sequence === sequence);

export const isTripInProgress = (trip) => trip?.state === 'active' || trip?.state === 'lost';

/**
 * Finds the same visit to a stop in another list of stop times. A new timetable can renumber the
 * sequences, and a Loop trip visits a station twice, so the nearest scheduled time decides.
 */
export function findMatchingStopTime(stopTimes, { stopId, scheduledAt }) {
  const getOffsetMs = (stopTime) =>
    Math.abs(Date.parse(stopTime.scheduledAt) - Date.parse(scheduledAt));
  return stopTimes
    .filter((stopTime) => stopTime.stopId === stopId)
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second))[0];
}

/** Returns the trip's sequences as numbered in stopTimes, or null when one of its two stops is absent. */
function renumberSequences(trip, stopTimes) {
  const findSequence = (stopTime) => findMatchingStopTime(stopTimes, stopTime)?.sequence;
  const isUnchanged = trip.stopTimes.every(
    ({ stopId, sequence }, index) =>
      stopTimes[index]?.stopId === stopId && stopTimes[index].sequence === sequence,
  );
  if (isUnchanged) return { passedSequence: trip.passedSequence };

  const boardSequence = findSequence(getStopTime(trip, trip.boardSequence));
  const alightSequence = findSequence(getStopTime(trip, trip.alightSequence));
  if (boardSequence === undefined || alightSequence === undefined) return null;
  const passedSequences = trip.stopTimes
    .filter(({ sequence }) => sequence <= trip.passedSequence)
    .map((stopTime) => findSequence(stopTime) ?? NO_SEQUENCE);
  return {
    boardSequence,
    alightSequence,
    passedSequence: Math.max(NO_SEQUENCE, ...passedSequences),
  };
}

/** Keeps each stop's last prediction while the vehicle is silent, as the best estimate there is. */
function keepPredictions(stopTimes, previousStopTimes) {
  return stopTimes.map((stopTime) => {
    const previous = findMatchingStopTime(previousStopTimes, stopTime);
    return { ...stopTime, predictedAt: stopTime.predictedAt ?? previous?.predictedAt ?? null };
  });
}

function getState(trip, now) {
  const alightStopTime = getStopTime(trip, trip.alightSequence);
  // Past a skipped stop, the rider can still get off at the following one.
  const exitStopTime = trip.stopTimes.find(
    ({ sequence, skipped }) => sequence >= trip.alightSequence && !skipped,
  );
  if (!trip.cancelled && trip.passedSequence >= (exitStopTime ?? alightStopTime).sequence) {
    return alightStopTime.skipped ? 'ended' : 'arrived';
  }

  const silentSince = findLatestInstant([
    trip.liveAt,
    trip.startedAt,
    trip.stopTimes[0].scheduledAt,
  ]);
  if (now - Date.parse(silentSince) < LOST_AFTER_MS) return 'active';
  return now - getExpectedTime(alightStopTime) < END_AFTER_ARRIVAL_MS ? 'lost' : 'ended';
}

/** Applies the rules that depend on the time. Returns the same object when nothing changes. */
export function advanceTrip(trip, now) {
  if (!isTripInProgress(trip)) return trip;
  const state = getState(trip, now);
  if (state === trip.state) return trip;
  const advancedTrip = { ...trip, state };
  return isTripInProgress(advancedTrip)
    ? advancedTrip
    : { ...advancedTrip, finishedAt: toInstant(now) };
}

/**
 * Merges `update`, the stop-times response plus `vehicle`, into a trip in progress. A null update
 * means that the server does not know the trip; the stored stops then stay in use.
 */
export function applyTripUpdate(trip, update, now) {
  if (!isTripInProgress(trip)) return trip;
  const sequences = update && renumberSequences(trip, update.stopTimes);
  if (!sequences) return advanceTrip({ ...trip, isUnlisted: true }, now);

  const stopTimes = update.vehicle
    ? update.stopTimes
    : keepPredictions(update.stopTimes, trip.stopTimes);
  const passedSequence = Math.max(
    sequences.passedSequence,
    stopTimes.findLast(({ passed }) => passed)?.sequence ?? NO_SEQUENCE,
  );
  const updatedTrip = {
    ...trip,
    ...sequences,
    passedSequence,
    stopTimes: stopTimes.map((stopTime) => ({
      ...stopTime,
      passed: stopTime.sequence <= passedSequence,
    })),
    encodedPolyline: update.encodedPolyline,
    vehicle: update.vehicle ?? trip.vehicle,
    cancelled: update.cancelled,
    isUnlisted: false,
    liveAt: findLatestInstant([trip.liveAt, update.updatedAt, update.vehicle?.updatedAt]),
    fetchedAt: toInstant(now),
  };
  return advanceTrip(updatedTrip, now);
}

/** Returns a FollowedTrip between two sequences of update.stopTimes. It holds all that it needs offline. */
export function createTrip({ tripId, route, boardSequence, alightSequence, update }, now) {
  const trip = {
    tripId,
    routeId: route.id,
    route,
    boardStopId: getStopTime(update, boardSequence).stopId,
    boardSequence,
    alightStopId: getStopTime(update, alightSequence).stopId,
    alightSequence,
    startedAt: toInstant(now),
    finishedAt: null,
    state: 'active',
    alertBeforeStops: 1,
    shareToken: null,
    stopTimes: update.stopTimes,
    vehicle: null,
    passedSequence: NO_SEQUENCE,
    liveAt: null,
  };
  return applyTripUpdate(trip, update, now);
}
