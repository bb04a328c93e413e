import { MINUTE_MS } from '../timetable/serviceDates.js';
import { getScheduledTime } from '../timetable/serviceDay.js';

const MAX_LAST_STOP_EXTRA_DELAY_MS = 5 * MINUTE_MS;

/** Returns the request for one of Metra's GTFS-Realtime feeds, or null without a token. */
export function getMetraRequest({ metraRealtimeUrl, metraApiToken }, feedName) {
  if (!metraApiToken) return null;
  return {
    url: `${metraRealtimeUrl}/${feedName}`,
    headers: { Authorization: `Bearer ${metraApiToken}` },
  };
}

/** Metra's prediction for the last stop can be up to an hour late until it is the next stop. */
function correctLastStop({ instance, times, passedCount }) {
  const last = times.length - 1;
  const previous = times.findLastIndex((time, position) => position < last && !Number.isNaN(time));
  if (previous < passedCount) return;

  const previousDelay = times[previous] - getScheduledTime(instance, previous);
  const expectedTime = getScheduledTime(instance, last) + previousDelay;
  if (times[last] - expectedTime > MAX_LAST_STOP_EXTRA_DELAY_MS) times[last] = expectedTime;
}

export const metra = {
  id: 'metra',
  getGtfsSource: (config) => config.metraGtfsSource,
  getTripUpdatesRequest: (config) => getMetraRequest(config, 'tripupdates'),
  getPositionsRequest: (config) => getMetraRequest(config, 'positions'),
  /** Metra says to assume the timetable for a train with no update. */
  tracksAllTrips: false,
  correctPredictions: correctLastStop,
};
