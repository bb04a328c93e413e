import { MINUTE_MS } from '../../src/config/constants.js';
import { getDistanceMeters } from '../../src/utils/geometry.js';
import { RAIL_TRACKS } from '../sample/railTracks.js';
import { getDelayMinutes, startTestServer, STOP_IDS } from './support/devServer.js';

const { belmont, fullerton, clarkAndBelmontSouthbound, ogilvie, unionStation } = STOP_IDS;

let server;

beforeAll(async () => {
  server = await startTestServer();
});

// The server keeps a cancellation after its event is removed, so each test gets trips of its own day.
beforeEach(async () => {
  await server.control.reset();
  await server.control.updateSettings({ hasEverydayAlerts: false, hasEverydayDelays: false });
  await server.control.advanceClock(24 * 60 * MINUTE_MS);
});

afterAll(() => server.stop());

const findDeparture = async (stopId, routeId, headsign) =>
  (await server.fetchDepartures(stopId, routeId)).find(
    (departure) =>
      departure.headsign === headsign &&
      Date.parse(departure.scheduledAt) > server.clock.now() + MINUTE_MS,
  );

const findRedLineTrain = () => findDeparture(belmont, 'cta:Red', '95th/Dan Ryan');

const advanceTo = (time) => server.control.advanceClock(Date.parse(time) - server.clock.now());

test.each([belmont, clarkAndBelmontSouthbound, ogilvie])(
  'the board of %s starts with live times and ends with scheduled ones',
  async (stopId) => {
    const departures = await server.fetchDepartures(stopId);

    expect([departures[0].realtime, departures.at(-1).realtime]).toEqual([true, false]);
  },
);

test('no running trip is untracked', async () => {
  const departures = await server.fetchDepartures(`${belmont},${clarkAndBelmontSouthbound}`);

  expect(departures.filter(({ untracked }) => untracked)).toEqual([]);
});

test('everyday delays vary and stay within five minutes', async () => {
  await server.control.updateSettings({ hasEverydayDelays: true });

  const departures = await server.fetchDepartures(`${belmont},${clarkAndBelmontSouthbound}`);
  const delays = departures.filter(({ realtime }) => realtime).map(getDelayMinutes);

  expect(new Set(delays).size).toBeGreaterThan(3);
  expect(Math.max(...delays.map(Math.abs))).toBeLessThan(5);
});

test('a train is at a station at its predicted time', async () => {
  const { tripId, predictedAt } = await findRedLineTrain();

  await advanceTo(predictedAt);

  const station = RAIL_TRACKS.lakeview.find(({ name }) => name === 'Belmont');
  expect(getDistanceMeters(await server.fetchVehicle(tripId), station)).toBeLessThan(5);
});

test('a Loop train that returns through a station is located there again', async () => {
  const { tripId } = await findDeparture(belmont, 'cta:Brn', 'Loop');
  const returnVisit = (await server.fetchStopTimes(tripId)).findLast((s) => s.stopId === fullerton);

  await advanceTo(returnVisit.predictedAt);

  const station = RAIL_TRACKS.lakeview.find(({ name }) => name === 'Fullerton');
  expect(getDistanceMeters(await server.fetchVehicle(tripId), station)).toBeLessThan(5);
});

test('a southbound bus reports a southerly bearing', async () => {
  const { tripId } = await findDeparture(clarkAndBelmontSouthbound, 'cta:22', 'Harrison');

  const { bearing } = await server.fetchVehicle(tripId);

  expect(Math.abs(bearing - 180)).toBeLessThan(45);
});

test('a delay moves the stops ahead and leaves the passed ones passed', async () => {
  const { tripId } = await findRedLineTrain();
  const countPassed = (stopTimes) => stopTimes.filter(({ passed }) => passed).length;
  const passedCount = countPassed(await server.fetchStopTimes(tripId));

  await server.control.addEvent({ type: 'delay', tripId, minutes: 8 });

  const stopTimes = await server.fetchStopTimes(tripId);
  expect(countPassed(stopTimes)).toBe(passedCount);
  expect(getDelayMinutes(stopTimes.at(-1))).toBe(8);
});

test('a cancellation of one trip spares the rest of its route', async () => {
  const { tripId } = await findRedLineTrain();

  await server.control.addEvent({ type: 'cancellation', tripId });

  const cancelled = (await server.fetchDepartures(belmont)).filter((d) => d.cancelled);
  expect(cancelled.map((departure) => departure.tripId)).toEqual([tripId]);
});

test('a skipped stop is marked on the trip', async () => {
  const { tripId } = await findRedLineTrain();

  await server.control.addEvent({ type: 'skippedStop', tripId, stopId: fullerton });

  const skipped = (await server.fetchStopTimes(tripId)).filter((stopTime) => stopTime.skipped);
  expect(skipped.map(({ stopId }) => stopId)).toEqual([fullerton]);
});

test('a silent vehicle stops updating its trip', async () => {
  const { tripId } = await findRedLineTrain();
  const lastReportAt = new Date(server.clock.now()).toISOString();

  await server.control.addEvent({ type: 'silentVehicle', tripId });
  await server.control.advanceClock(MINUTE_MS);

  const { updatedAt } = await server.fetchJson(`/v1/trips/${tripId}/stop-times`);
  expect(updatedAt).toBe(lastReportAt);
});

test('a detoured bus keeps its trip despite the shortened trip_id', async () => {
  const departures = await server.fetchDepartures(clarkAndBelmontSouthbound);

  await server.control.addEvent({ type: 'detour', routeId: 'cta:22' });

  expect(await server.fetchDepartures(clarkAndBelmontSouthbound)).toEqual(departures);
});

test('Metra trains match their trips despite wrong suffixes and last-stop predictions', async () => {
  const inbound = await server.fetchDepartures('metra:CLYBOURN,metra:HALSTED,metra:MUSEUM');
  const live = inbound.filter(({ realtime }) => realtime);

  const trips = await Promise.all(live.map(({ tripId }) => server.fetchStopTimes(tripId)));

  expect(trips.length).toBeGreaterThan(10);
  expect(new Set(trips.map((stopTimes) => getDelayMinutes(stopTimes.at(-1))))).toEqual(
    new Set([0]),
  );
});

test('Union Station has both express and all-stops trains at rush hour', async () => {
  const departures = await server.fetchDepartures(unionStation);

  expect(new Set(departures.map(({ express }) => express))).toEqual(new Set([true, false]));
});

test.each([
  [
    { type: 'detour', routeId: 'cta:77' },
    { effect: 'detour', routeIds: ['cta:77'] },
  ],
  [
    { type: 'detour', routeId: 'metra:BNSF' },
    { effect: 'detour', routeIds: ['metra:BNSF'] },
  ],
  [
    { type: 'delay', routeId: 'cta:Red', minutes: 8 },
    { effect: 'delay', routeIds: ['cta:Red'] },
  ],
  [
    { type: 'delay', routeId: 'metra:ME', minutes: 8 },
    { effect: 'delay', routeIds: ['metra:ME'] },
  ],
  [
    { type: 'elevatorOutage', stopId: belmont },
    { effect: 'elevator_outage', stopIds: [belmont] },
  ],
  [
    { type: 'elevatorOutage', stopId: ogilvie },
    { effect: 'elevator_outage', stopIds: [ogilvie] },
  ],
])('the event %j becomes one alert', async (event, expectedAlert) => {
  await server.control.addEvent(event);

  expect(await server.fetchAlerts()).toMatchObject([expectedAlert]);
});

test('removing an event ends its alert', async () => {
  const { events } = await server.control.addEvent({ type: 'detour', routeId: 'cta:77' });

  await server.control.removeEvent(events[0].id);

  expect(await server.fetchAlerts()).toEqual([]);
});

test.each(['frozen', 'serverError', 'errorPage'])(
  'the feed fault %s makes only that agency unavailable',
  async (fault) => {
    await server.control.addEvent({ type: 'feedOutage', agencyId: 'cta', fault });
    await server.control.advanceClock(4 * MINUTE_MS);

    const { feedStatuses } = await server.fetchBoard(belmont);
    expect(feedStatuses).toMatchObject({
      cta: { status: 'unavailable' },
      metra: { status: 'live' },
    });
  },
);

test.each([0, 39, 41])(
  'the holiday train and bus run %i minutes after the start',
  async (minutes) => {
    await server.control.addEvent({ type: 'holidayService' });
    await server.control.advanceClock(minutes * MINUTE_MS);

    const { vehicles } = await server.fetchJson('/v1/holiday-vehicles');
    expect(vehicles.map(({ kind }) => kind).sort()).toEqual(['bus', 'train']);
  },
);
