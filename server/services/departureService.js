import { getAgencyId } from '../feeds/agencies.js';
import { isFeedLive } from '../live/liveTrip.js';
import { isTimetableCurrent } from '../timetable/agencyTimetable.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../timetable/serviceDates.js';
import { getScheduledTime } from '../timetable/serviceDay.js';
import { findBoardings, findFirstBoarding, findUnscheduledBoardings } from './findBoardings.js';
import { formatInstant } from './formatInstant.js';

const WINDOW_MS = HOUR_MS;
const NEXT_DEPARTURE_HORIZON_MS = DAY_MS;
/** A route and headsign with fewer departures than this in the window also gets its next one. */
const MIN_DEPARTURE_COUNT = 2;
const UNTRACKED_AFTER_MS = 5 * MINUTE_MS;

function isUntracked({ instance, isCarried }, snapshot, now) {
  return (
    !isCarried &&
    now - getScheduledTime(instance, 0) > UNTRACKED_AFTER_MS &&
    snapshot.trackedModes.has(instance.pattern.route.mode) &&
    isFeedLive(snapshot.feedTime, now)
  );
}

function toDeparture(boarding, snapshot, now) {
  const { instance, position, predictedTime } = boarding;
  const { pattern } = instance;
  return {
    tripId: instance.id,
    stopId: boarding.stopId,
    routeId: pattern.route.id,
    headsign: pattern.headsigns[position],
    sequence: boarding.sequence,
    scheduledAt: formatInstant(boarding.scheduledTime),
    predictedAt: formatInstant(predictedTime),
    realtime: predictedTime !== null,
    vehicleId: boarding.vehicleId,
    cancelled: boarding.isCancelled,
    untracked: isUntracked(boarding, snapshot, now),
    trainNumber: instance.trainNumber,
    express: pattern.expressFlags?.[position] ?? null,
  };
}

/** Returns the departures at one agency's stops as `{ time, departure }` entries. */
function findAgencyDepartures(snapshot, stopIds, from, now) {
  const { timetable } = snapshot;
  const createRange = (start, end) => ({
    from: start,
    to: end,
    serviceDays: timetable.getServiceDays(start, end),
  });
  const windowRange = createRange(from, from + WINDOW_MS);
  const laterRange = createRange(windowRange.to + 1, from + NEXT_DEPARTURE_HORIZON_MS);
  const inWindow = [];
  const afterWindow = [];

  for (const stopId of stopIds) {
    inWindow.push(...findUnscheduledBoardings(snapshot, stopId, windowRange, now));
    for (const group of timetable.getBoardingGroups(stopId)) {
      const boardings = findBoardings(snapshot, group, windowRange, now);
      inWindow.push(...boardings);
      if (boardings.filter(({ isCancelled }) => !isCancelled).length >= MIN_DEPARTURE_COUNT)
        continue;
      const nextBoarding = findFirstBoarding(snapshot, group, laterRange, now);
      if (nextBoarding) afterWindow.push(nextBoarding);
    }
  }
  const toEntry = (boarding) => ({
    time: boarding.time,
    departure: toDeparture(boarding, snapshot, now),
  });
  return { inWindow: inWindow.map(toEntry), afterWindow: afterWindow.map(toEntry) };
}

const sortDepartures = (entries) =>
  entries.sort((a, b) => a.time - b.time).map(({ departure }) => departure);

function getFeedStatus(snapshot, from, now) {
  const feedTime = snapshot?.feedTime ?? null;
  return {
    status: isFeedLive(feedTime, now) ? 'live' : 'unavailable',
    updatedAt: formatInstant(feedTime),
    hasTimetable: isTimetableCurrent(snapshot?.timetable, from),
  };
}

/** `agencyFeeds` is a Map from agency id to the result of createAgencyFeed. */
export function createDepartureService({ agencyFeeds, clock }) {
  /** Returns the body of GET /v1/departures. `startTime` is in epoch milliseconds. */
  function getDepartures({ stopIds, startTime }) {
    const now = clock.now();
    const from = startTime ?? now;
    const unknownStopIds = stopIds.filter((stopId) => !agencyFeeds.has(getAgencyId(stopId)));
    const feedStatuses = {};
    let inWindow = [];
    let afterWindow = [];

    for (const [agencyId, agencyFeed] of agencyFeeds) {
      const snapshot = agencyFeed.getSnapshot();
      feedStatuses[agencyId] = getFeedStatus(snapshot, from, now);
      const agencyStopIds = stopIds.filter((stopId) => getAgencyId(stopId) === agencyId);
      if (!snapshot || agencyStopIds.length === 0) continue;

      unknownStopIds.push(
        ...agencyStopIds.filter((stopId) => !snapshot.timetable.isPublicStop(stopId)),
      );
      const found = findAgencyDepartures(snapshot, agencyStopIds, from, now);
      inWindow = inWindow.concat(found.inWindow);
      afterWindow = afterWindow.concat(found.afterWindow);
    }

    return {
      generatedAt: formatInstant(now),
      departures: sortDepartures(inWindow),
      nextDepartures: sortDepartures(afterWindow),
      unknownStopIds,
      feedStatuses,
    };
  }

  return { getDepartures };
}
