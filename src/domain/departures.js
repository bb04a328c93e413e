import { MINUTE_MS } from '../config/constants.js';

/** The span of one departures response. */
export const WINDOW_MINUTES = 60;

export const WINDOW_MS = WINDOW_MINUTES * MINUTE_MS;

export const WINDOW_STEP_MS = 5 * MINUTE_MS;

/** Returns `time` as a request's startTime, rounded down so that a small change causes no request. */
export const getWindowStart = (time) => new Date(time - (time % WINDOW_STEP_MS)).toISOString();

/** Returns the predicted time of a departure or stop time, or else the scheduled one, in epoch ms. */
export const getExpectedTime = ({ predictedAt, scheduledAt }) =>
  Date.parse(predictedAt ?? scheduledAt);

/** A cancelled or untracked departure drives neither "Leave in" nor an alarm. */
export const isDependable = (departure) => !departure.cancelled && !departure.untracked;

/** Departures with the same key share a row. */
export const getHeadsignKey = ({ routeId, headsign }) => `${routeId}|${headsign}`;

/** Returns the departures of an entry or a response, those beyond its window included. */
export const listAllDepartures = (entry) =>
  entry ? [...entry.departures, ...entry.nextDepartures] : [];
