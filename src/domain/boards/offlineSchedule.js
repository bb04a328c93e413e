import { DAY_MS, SECOND_MS } from '../../config/constants.js';
import { WINDOW_MS } from '../departures.js';

/** A service date's trips run past midnight, so its times span up to this long. */
const SERVICE_DATE_SPAN_MS = 2 * DAY_MS;

export const isScheduleExpired = ({ validThrough }, now) => now > Date.parse(validThrough);

function createDeparture(stopId, { routeId, headsign }, departsAt) {
  return {
    tripId: null,
    stopId,
    routeId,
    headsign,
    scheduledAt: new Date(departsAt).toISOString(),
    predictedAt: null,
    realtime: false,
    vehicleId: null,
    sequence: null,
    cancelled: false,
    untracked: false,
  };
}

/** Returns each service date's [{ routeId, headsign, times (epoch ms) }] within a day from `now`. */
function findUpcomingServices(schedule, stopId, now) {
  return schedule.dates.flatMap(({ startsAt, patternIndexes }) => {
    const dateStartsAt = Date.parse(startsAt);
    if (dateStartsAt > now + DAY_MS || dateStartsAt + SERVICE_DATE_SPAN_MS < now) return [];
    return patternIndexes
      .flatMap((index) => schedule.patterns[index]?.[stopId] ?? [])
      .map((service) => ({
        ...service,
        times: service.times
          .map((seconds) => dateStartsAt + seconds * SECOND_MS)
          .filter((time) => time >= now && time <= now + DAY_MS),
      }));
  });
}

/**
 * Returns a departures entry for an L station from the downloaded schedule, or undefined when the
 * schedule does not have the station. An expired schedule gives no times.
 */
export function getScheduledEntry(schedule, stopId, now) {
  if (!schedule.patterns.some((pattern) => stopId in pattern)) return undefined;
  const entry = { departures: [], nextDepartures: [], fetchedAt: null, status: 'offlineSchedule' };
  if (isScheduleExpired(schedule, now)) return { ...entry, status: 'scheduleExpired' };

  const services = findUpcomingServices(schedule, stopId, now);
  const windowEndsAt = now + WINDOW_MS;
  const departures = services.flatMap((service) =>
    service.times
      .filter((time) => time <= windowEndsAt)
      .map((time) => createDeparture(stopId, service, time)),
  );
  if (departures.length > 0) return { ...entry, departures };
  // The next service date may lie beyond the schedule, so an empty window there is inconclusive.
  if (isScheduleExpired(schedule, windowEndsAt)) return { ...entry, status: 'scheduleExpired' };

  const nextDepartures = services
    .filter(({ times }) => times.length > 0)
    .map((service) => createDeparture(stopId, service, Math.min(...service.times)));
  return { ...entry, nextDepartures };
}
