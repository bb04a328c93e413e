import fc from 'fast-check';
import { createBusTrip, createCtaTables, toInstant } from '../../__tests__/support/fixtures.js';
import {
  createCancellation,
  createTripUpdate,
  encodeFeed,
} from '../../__tests__/support/realtimeMessages.js';
import { cleanUp } from '../../__tests__/support/testServer.js';
import { cta } from '../../feeds/cta.js';
import { readFeedMessage } from '../../feeds/realtimeFeed.js';
import { createDepartureService } from '../../services/departureService.js';
import { importTables } from '../../timetable/__tests__/support.js';
import { HOUR_MS, MINUTE_MS } from '../../timetable/serviceDates.js';
import { mergeTripUpdates } from '../mergeTripUpdates.js';
import { createTripIndex } from '../tripIndex.js';

const STOP_IDS = ['1', '2', '3', '4', '5'];
const STARTS = ['11:00', '11:30', '11:50', '12:00', '12:20', '12:55', '13:20'];
const NOON = toInstant('12:00');
const OPTIONS = { seed: 312, numRuns: 200 };

let timetable;
beforeAll(async () => {
  timetable = await importTables(
    createCtaTables(STARTS.map((start) => createBusTrip(start, start))),
  );
});
afterAll(cleanUp);

/** One simulated bus for each of STARTS. It holds its delay and stays in the feed until it ends. */
const fleet = fc.tuple(
  ...STARTS.map((start) =>
    fc.record({
      start: fc.constant(start),
      delayMinutes: fc.integer({ min: -15, max: 90 }),
      state: fc.constantFrom('tracked', 'tracked', 'cancelled', 'absent'),
      predictionCount: fc.integer({ min: 1, max: 5 }),
    }),
  ),
);

const getScheduledTime = (bus, position) => toInstant(bus.start) + position * 10 * MINUTE_MS;
const getActualTime = (bus, position) =>
  getScheduledTime(bus, position) + bus.delayMinutes * MINUTE_MS;

function createEntities(buses, now) {
  return buses.flatMap((bus) => {
    if (bus.state === 'cancelled') return createCancellation({ tripId: bus.start });
    const stops = STOP_IDS.map((stopId, position) => [
      stopId,
      { arrival: { time: getActualTime(bus, position) / 1000 } },
    ])
      .filter((_, position) => getActualTime(bus, position) >= now)
      .slice(0, bus.predictionCount);
    return bus.state === 'tracked' && stops.length > 0
      ? createTripUpdate({ tripId: bus.start }, stops)
      : [];
  });
}

function merge(entities, feedTime, previous = new Map()) {
  const { encodedEntities } = readFeedMessage(encodeFeed(feedTime, entities));
  return mergeTripUpdates({ agency: cta, timetable, encodedEntities, feedTime, previous });
}

function getDepartures(liveTrips, feedTime, now) {
  const snapshot = {
    ...createTripIndex({ agency: cta, timetable, liveTrips, feedTime }),
    vehicles: new Map(),
  };
  const agencyFeeds = new Map([['cta', { getSnapshot: () => snapshot }]]);
  const service = createDepartureService({ agencyFeeds, clock: { now: () => now } });
  return service.getDepartures({ stopIds: STOP_IDS.map((stopId) => `cta:${stopId}`) }).departures;
}

const getKey = ({ stopId, scheduledAt }) => `${stopId} ${Date.parse(scheduledAt)}`;
const getTime = ({ predictedAt, scheduledAt }) => Date.parse(predictedAt ?? scheduledAt);

test("the board is exactly the simulated buses' next hour, in time order", async () => {
  const property = fc.asyncProperty(fleet, async (buses) => {
    const expected = buses.flatMap((bus) => {
      const isLive = bus.state === 'tracked' && getActualTime(bus, 4) >= NOON;
      return STOP_IDS.slice(0, -1)
        .map((stopId, position) => ({
          key: `cta:${stopId} ${getScheduledTime(bus, position)}`,
          time: isLive ? getActualTime(bus, position) : getScheduledTime(bus, position),
          cancelled: bus.state === 'cancelled',
        }))
        .filter(({ time }) => NOON <= time && time <= NOON + HOUR_MS);
    });

    const departures = getDepartures(await merge(createEntities(buses, NOON), NOON), NOON, NOON);

    const actual = departures.map((departure) => ({
      key: getKey(departure),
      time: getTime(departure),
      cancelled: departure.cancelled,
    }));
    const compareKeys = (a, b) => a.key.localeCompare(b.key);
    expect(actual.toSorted(compareKeys)).toEqual(expected.toSorted(compareKeys));
    expect(actual).toEqual(actual.toSorted((a, b) => a.time - b.time));
  });

  await fc.assert(property, OPTIONS);
});

test('a bus seen past a stop never returns there, whatever the feed does next', async () => {
  const polls = fc.array(
    fc.record({
      minutes: fc.integer({ min: 1, max: 8 }),
      outcome: fc.constantFrom('full', 'empty', 'failed'),
    }),
  );
  const property = fc.asyncProperty(fleet, polls, async (buses, steps) => {
    const passedKeys = new Set();
    let liveTrips = new Map();
    let feedTime = null;
    let now = NOON;
    for (const { minutes, outcome } of steps) {
      now += minutes * MINUTE_MS;
      if (outcome !== 'failed') {
        feedTime = now;
        liveTrips = await merge(
          outcome === 'full' ? createEntities(buses, now) : [],
          now,
          liveTrips,
        );
      }
      for (const bus of buses) {
        if (outcome !== 'full' || bus.state !== 'tracked' || getActualTime(bus, 4) < now) continue;
        const passedStopIds = STOP_IDS.filter((_, position) => getActualTime(bus, position) < now);
        passedStopIds.forEach((stopId, position) =>
          passedKeys.add(`cta:${stopId} ${getScheduledTime(bus, position)}`),
        );
      }

      expect(
        getDepartures(liveTrips, feedTime, now)
          .map(getKey)
          .filter((key) => passedKeys.has(key)),
      ).toEqual([]);
    }
  });

  await fc.assert(property, OPTIONS);
});

test('arbitrary updates give valid departures inside the window', async () => {
  const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
  const time = fc.oneof(
    fc.integer({ min: -7200, max: 7200 }).map((offset) => NOON / 1000 + offset),
    fc.maxSafeInteger(),
  );
  const stopTimeUpdate = fc.record({
    stopId: optional(fc.constantFrom(...STOP_IDS, '9', '30001', 'unknown')),
    stopSequence: optional(fc.nat(7)),
    arrival: optional(fc.record({ time: optional(time), delay: optional(fc.integer()) })),
    scheduleRelationship: fc.nat(3),
  });
  const trip = fc.record({
    tripId: optional(fc.constantFrom('12:00', '12:20', 'extra')),
    routeId: optional(fc.constantFrom('22', 'unknown')),
    startDate: optional(fc.constantFrom('20270112', '20270111', '99999999')),
    scheduleRelationship: fc.nat(3),
  });
  const feeds = fc.array(
    fc.array(
      fc.record({ tripUpdate: fc.record({ trip, stopTimeUpdate: fc.array(stopTimeUpdate) }) }),
    ),
    { maxLength: 3 },
  );
  const property = fc.asyncProperty(feeds, async (entityLists) => {
    let liveTrips = new Map();
    for (const entities of entityLists) liveTrips = await merge(entities, NOON, liveTrips);

    const times = getDepartures(liveTrips, NOON, NOON).map(getTime);
    const predictions = [...liveTrips.values()].flatMap((liveTrip) =>
      liveTrip.times.filter(Boolean),
    );

    expect(times.filter((value) => !(NOON <= value && value <= NOON + HOUR_MS))).toEqual([]);
    expect(predictions.filter((value) => Math.abs(value - NOON) > 72 * HOUR_MS)).toEqual([]);
  });

  await fc.assert(property, OPTIONS);
});
