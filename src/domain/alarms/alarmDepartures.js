import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../config/constants.js';
import { getFireTime, MAX_WAIT_MS } from './alarmSchedule.js';

/** Enough to move an alarm past several cancellations in a row. */
const MAX_CANDIDATE_COUNT = 5;

/** Predictions are requested for an alarm this close to firing. */
const LIVE_RANGE_MS = HOUR_MS;
const LIVE_REFRESH_MS = MINUTE_MS;
/** The server's window goes by predicted time, so it opens this early to hold an early vehicle. */
const EARLY_MARGIN_MS = 10 * MINUTE_MS;

/** A first departure later than this after departureTime replaces the usual one, as on a holiday. */
const MAX_TIMETABLE_SHIFT_MS = 15 * MINUTE_MS;

/** A timetable can change, so one that is this old is read again in the last day and a half. */
const TIMETABLE_MAX_AGE_MS = 12 * HOUR_MS;
const TIMETABLE_RECHECK_RANGE_MS = 36 * HOUR_MS;

/** The candidate departures of one occurrence, in scheduled order. Times are epoch ms. */
export const lookupSchema = z.object({
  stopId: z.string(),
  routeId: z.string(),
  headsign: z.string(),
  targetTime: z.number(),
  fetchedAt: z.number(),
  candidates: z.array(
    z.object({
      tripId: z.string(),
      scheduledTime: z.number(),
      predictedTime: z.number().nullable(),
      cancelled: z.boolean(),
      untracked: z.boolean(),
      updatedAt: z.number(),
    }),
  ),
});

/** Returns `lookup` with the matching Departure records added or updated; itself when none match. */
export function mergeDepartures(lookup, departures, updatedAt) {
  const updates = departures
    .filter(
      ({ stopId, routeId, headsign }) =>
        stopId === lookup.stopId && routeId === lookup.routeId && headsign === lookup.headsign,
    )
    .map(({ tripId, scheduledAt, predictedAt, cancelled, untracked }) => ({
      tripId,
      scheduledTime: Date.parse(scheduledAt),
      predictedTime: predictedAt === null ? null : Date.parse(predictedAt),
      cancelled,
      untracked,
      updatedAt,
    }))
    .filter(
      ({ scheduledTime }) =>
        scheduledTime >= lookup.targetTime && scheduledTime <= lookup.targetTime + MAX_WAIT_MS,
    );
  if (updates.length === 0) return lookup;

  const candidatesByTripId = new Map(
    [...lookup.candidates, ...updates].map((item) => [item.tripId, item]),
  );
  const candidates = [...candidatesByTripId.values()].sort(
    (a, b) => a.scheduledTime - b.scheduledTime,
  );
  return { ...lookup, candidates: candidates.slice(0, MAX_CANDIDATE_COUNT) };
}

/** Builds an occurrence's lookup from the departures of the window around its targetTime. */
export function createLookup({ alarm, targetTime }, departures, fetchedAt) {
  const { stopId, routeId, headsign } = alarm;
  return mergeDepartures(
    { stopId, routeId, headsign, targetTime, fetchedAt, candidates: [] },
    departures,
    fetchedAt,
  );
}

/**
 * Returns the occurrence with what its lookup says:
 * - departure: the candidate that drives the alarm, or undefined
 * - skippedDepartures: the cancelled and untracked candidates before it
 * - isOffTimetable: true when the day's timetable has no departure near targetTime
 * - departsAt, fireAt: epoch ms
 * Without a usable candidate the alarm keeps its usual time, so that it never fails silently.
 */
export function resolveOccurrence(occurrence, lookups) {
  const { key, alarm, targetTime } = occurrence;
  const candidates = lookups[key]?.candidates ?? [];
  const departure = candidates.find(({ cancelled, untracked }) => !cancelled && !untracked);
  const departsAt =
    departure?.predictedTime ?? (departure ?? candidates[0])?.scheduledTime ?? targetTime;
  const hasUsualDeparture = candidates.some(
    ({ scheduledTime }) => scheduledTime <= targetTime + MAX_TIMETABLE_SHIFT_MS,
  );
  return {
    ...occurrence,
    departure,
    skippedDepartures: departure ? candidates.slice(0, candidates.indexOf(departure)) : candidates,
    isOffTimetable: key in lookups && !hasUsualDeparture,
    departsAt,
    fireAt: getFireTime(alarm, departsAt),
  };
}

function needsTimetable({ key, targetTime }, lookups, now) {
  const lookup = lookups[key];
  if (!lookup) return true;
  // Close to targetTime the lookup holds predictions, which a new timetable lookup would discard.
  const isRecheckable =
    targetTime > now + 2 * LIVE_RANGE_MS && targetTime < now + TIMETABLE_RECHECK_RANGE_MS;
  return isRecheckable && now - lookup.fetchedAt > TIMETABLE_MAX_AGE_MS;
}

/**
 * Returns the times of the candidates whose prediction is due for a refresh. A skipped one counts
 * until its scheduled time, because its vehicle can still appear.
 */
function listPredictionTimes({ alarm, departure, skippedDepartures }, now) {
  return [...skippedDepartures.filter(({ scheduledTime }) => scheduledTime > now), departure]
    .filter((candidate) => candidate && now - candidate.updatedAt >= LIVE_REFRESH_MS)
    .map(({ scheduledTime, predictedTime }) => Math.min(scheduledTime, predictedTime ?? Infinity))
    .filter((time) => getFireTime(alarm, time) <= now + LIVE_RANGE_MS);
}

/**
 * Returns the requests that upcoming resolved occurrences need, as [{ startTime, stopIds,
 * newLookups }]. `newLookups` lists the occurrences whose lookup the response replaces. Occurrences
 * with the same startTime share a request; a null startTime is the present.
 */
export function planDepartureRequests(occurrences, lookups, now) {
  const requestsByStartTime = new Map();

  function addStop(departureTime, stopId) {
    const windowStart = departureTime - EARLY_MARGIN_MS;
    const startTime = windowStart > now ? windowStart : null;
    const request = requestsByStartTime.get(startTime) ?? {
      startTime,
      stopIds: [],
      newLookups: [],
    };
    requestsByStartTime.set(startTime, request);
    if (!request.stopIds.includes(stopId)) request.stopIds.push(stopId);
    return request;
  }

  for (const occurrence of occurrences) {
    if (needsTimetable(occurrence, lookups, now)) {
      addStop(occurrence.targetTime, occurrence.alarm.stopId).newLookups.push(occurrence);
    } else {
      listPredictionTimes(occurrence, now).forEach((time) =>
        addStop(time, occurrence.alarm.stopId),
      );
    }
  }
  return [...requestsByStartTime.values()];
}
