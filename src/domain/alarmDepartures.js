import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../config/constants.js';
import { MAX_WAIT_MS } from './alarmSchedule.js';

/** Enough to move an alarm past several cancellations in a row. */
const MAX_CANDIDATE_COUNT = 5;

/** Predictions are requested for an alarm this close to firing. */
const LIVE_RANGE_MS = HOUR_MS;
const LIVE_REFRESH_MS = MINUTE_MS;
/** The server's window goes by predicted time, so it opens this early to hold an early vehicle. */
const EARLY_MARGIN_MS = 10 * MINUTE_MS;

/** A timetable can change, so one that is this old is read again in the last day and a half. */
const TIMETABLE_MAX_AGE_MS = 12 * HOUR_MS;
const TIMETABLE_RECHECK_RANGE_MS = 36 * HOUR_MS;

/** The departures that one occurrence may mean, in scheduled order. Times are epoch ms. */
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

/** Builds an occurrence's lookup from the departures of the window that starts at its targetTime. */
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
 * - skippedDeparture: the first candidate, when it is cancelled or untracked
 * - departsAt, fireAt: epoch ms; null when nothing is scheduled
 * Without a lookup, or when no candidate is usable, the alarm keeps the time that it would have had.
 */
export function resolveOccurrence(occurrence, lookups) {
  const candidates = lookups[occurrence.key]?.candidates;
  if (candidates?.length === 0) return { ...occurrence, departsAt: null, fireAt: null };

  const departure = candidates?.find(({ cancelled, untracked }) => !cancelled && !untracked);
  const skippedDeparture = departure === candidates?.[0] ? undefined : candidates[0];
  const departsAt =
    departure?.predictedTime ??
    (departure ?? skippedDeparture)?.scheduledTime ??
    occurrence.targetTime;
  const fireAt = departsAt - occurrence.alarm.leadMinutes * MINUTE_MS;
  return { ...occurrence, departure, skippedDeparture, departsAt, fireAt };
}

/** True until the resolved occurrence's departure has left, or should have. */
export const isUpcoming = ({ departsAt, targetTime }, now) => (departsAt ?? targetTime) > now;

function needsTimetable({ key, targetTime }, lookups, now) {
  const lookup = lookups[key];
  if (!lookup) return true;
  // Closer than this the window holds predictions, and a replacement could lose an early vehicle.
  const isRecheckable =
    targetTime > now + 2 * LIVE_RANGE_MS && targetTime < now + TIMETABLE_RECHECK_RANGE_MS;
  return isRecheckable && now - lookup.fetchedAt > TIMETABLE_MAX_AGE_MS;
}

function needsPrediction({ fireAt, departure, skippedDeparture }, now) {
  const candidate = departure ?? skippedDeparture;
  return (
    Boolean(candidate) &&
    fireAt <= now + LIVE_RANGE_MS &&
    now - candidate.updatedAt >= LIVE_REFRESH_MS
  );
}

/**
 * Returns the requests that upcoming resolved occurrences need, as [{ startTime, stopIds,
 * newLookups }]. `newLookups` lists the occurrences whose lookup the response replaces. Occurrences
 * with the same startTime share a request; a null startTime is the present.
 */
export function planDepartureRequests(occurrences, lookups, now) {
  const requestsByStartTime = new Map();

  function addStop(startTime, stopId) {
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
    } else if (needsPrediction(occurrence, now)) {
      const { scheduledTime } = occurrence.departure ?? occurrence.skippedDeparture;
      const startTime = Math.min(occurrence.departsAt, scheduledTime) - EARLY_MARGIN_MS;
      addStop(startTime > now ? startTime : null, occurrence.alarm.stopId);
    }
  }
  return [...requestsByStartTime.values()];
}
