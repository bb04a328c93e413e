import { createFeedPoller } from '../feeds/feedPoller.js';
import { readFeedMessage } from '../feeds/realtimeFeed.js';
import { isFeedLive, MAX_FEED_AGE_MS } from './liveTrip.js';
import { mergePositions } from './mergePositions.js';
import { mergeTripUpdates } from './mergeTripUpdates.js';
import { createTripIndex, migrateLiveTrips } from './tripIndex.js';

/** Polls one agency's trip updates and positions, and holds them merged over its timetable. */
export function createAgencyFeed({ agency, config, clock, logger, timetableStore }) {
  let tripIndex = null;
  let positions = { vehicles: new Map(), feedTime: null };

  /** Returns the trip index of the current timetable, or null while there is no timetable. */
  function getTripIndex() {
    const timetable = timetableStore.getTimetable(agency.id);
    if (timetable && tripIndex?.timetable !== timetable) {
      const liveTrips = migrateLiveTrips(tripIndex?.liveTrips ?? new Map(), timetable);
      tripIndex = createTripIndex({
        agency,
        timetable,
        liveTrips,
        feedTime: tripIndex?.feedTime ?? null,
      });
    }
    return tripIndex;
  }

  /** Returns the input of a merge, or null when the feed is not to be merged. */
  function prepareMerge(body, previous, previousFeedTime) {
    const { timestamp, encodedEntities } = readFeedMessage(body);
    const now = clock.now();
    if (timestamp > now + MAX_FEED_AGE_MS) throw new Error('The header timestamp is in the future');

    const timetable = timetableStore.getTimetable(agency.id);
    const isClockSetBack = now < previousFeedTime;
    // A cache in front of the agency can answer with an older copy.
    if (!timetable || (timestamp < previousFeedTime && !isClockSetBack)) return null;
    return {
      agency,
      timetable,
      encodedEntities,
      feedTime: Math.min(timestamp, now),
      previous: isClockSetBack ? new Map() : previous,
    };
  }

  async function applyTripUpdates(body) {
    const current = getTripIndex();
    const input = prepareMerge(body, current?.liveTrips, current?.feedTime);
    if (!input) return;
    const liveTrips = await mergeTripUpdates(input);
    tripIndex = createTripIndex({ ...input, liveTrips });

    // The agency may have moved to a timetable that this server has not downloaded yet.
    const carriedTrips = [...liveTrips.values()].filter(
      ({ missingSince }) => missingSince === null,
    );
    const addedCount = carriedTrips.filter(({ instance }) => instance.isAdded).length;
    if (addedCount * 2 > carriedTrips.length) timetableStore.requestRefresh(agency.id);
  }

  async function applyPositions(body) {
    const input = prepareMerge(body, positions.vehicles, positions.feedTime);
    if (!input) return;
    const vehicles = await mergePositions({ ...input, liveTrips: getTripIndex().liveTrips });
    positions = { vehicles, feedTime: input.feedTime };
  }

  function createPoller(feedName, request, parse) {
    if (!request) return null;
    return createFeedPoller({
      ...request,
      name: `${agency.id}.${feedName}`,
      parse,
      intervalMs: config.realtimePollMs,
      timeoutMs: config.upstreamTimeoutMs,
      clock,
      logger,
    });
  }

  const tripUpdatesPoller = createPoller(
    'tripUpdates',
    agency.getTripUpdatesRequest(config),
    applyTripUpdates,
  );
  const positionsPoller = createPoller(
    'positions',
    agency.getPositionsRequest(config),
    applyPositions,
  );
  const pollers = [tripUpdatesPoller, positionsPoller].filter(Boolean);

  function getFeedHealth(poller, feedTime = null) {
    if (!poller) return { status: 'unconfigured', ageSeconds: null, lastError: null };
    const now = clock.now();
    return {
      status: isFeedLive(feedTime, now) ? 'live' : 'unavailable',
      ageSeconds: feedTime === null ? null : Math.round((now - feedTime) / 1000),
      lastError: poller.getState().lastError,
    };
  }

  return {
    start: () => Promise.all(pollers.map((poller) => poller.start())),
    stop: () => Promise.all(pollers.map((poller) => poller.stop())),
    poll: () => Promise.all(pollers.map((poller) => poller.poll())),

    /** Returns the timetable with its live trips and vehicles, or null while there is no timetable. */
    getSnapshot: () => getTripIndex() && { ...tripIndex, vehicles: positions.vehicles },

    getHealth: () => ({
      tripUpdates: getFeedHealth(tripUpdatesPoller, tripIndex?.feedTime),
      positions: getFeedHealth(positionsPoller, positions.feedTime),
    }),
  };
}
