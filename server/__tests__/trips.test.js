import polyline from '@mapbox/polyline';
import {
  BUS,
  createBusTrip,
  createCtaTables,
  LOOP_TRAIN,
  toInstant,
  toIso,
} from './support/fixtures.js';
import {
  createCancellation,
  createPosition,
  createTripUpdate,
} from './support/realtimeMessages.js';
import { cleanUp, startTestServer, startWithFeeds } from './support/testServer.js';

afterEach(cleanUp);

const BUS_ID = 'cta:20270112:22:1:43200';
const TRAIN_ID = 'cta:20270112:Brn:30001:43200';

async function getPassedSequences(api, tripId) {
  const { stopTimes } = await api.getTrip(tripId);
  return stopTimes.filter(({ passed }) => passed).map(({ sequence }) => sequence);
}

describe('stop times', () => {
  test('a live trip has the documented shape', async () => {
    const timestamp = toInstant('12:04:30') / 1000;
    const api = await startWithFeeds('12:05', {
      ctaTrips: [createTripUpdate(LOOP_TRAIN, [['30003', '12:12']], { timestamp })],
    });

    const trip = await api.getTrip(TRAIN_ID);

    expect(trip).toMatchObject({
      routeId: 'cta:Brn',
      cancelled: false,
      updatedAt: toIso('12:04:30'),
    });
    expect(trip.stopTimes[1]).toEqual({
      tripId: TRAIN_ID,
      stopId: 'cta:40002',
      stopName: 'Merchandise Mart',
      sequence: 2,
      headsign: 'Loop',
      scheduledAt: toIso('12:10'),
      predictedAt: toIso('12:12'),
      passed: false,
      skipped: false,
      canAlight: true,
    });
  });

  test('the timetable alone marks no stop as passed', async () => {
    const api = await startWithFeeds('12:25', { ctaTrips: [] });

    expect(await getPassedSequences(api, BUS_ID)).toEqual([]);
    expect((await api.getTrip(BUS_ID)).updatedAt).toBeNull();
  });

  test("a Loop train has passed a station's first visit and not its second", async () => {
    const api = await startWithFeeds('12:25', {
      ctaTrips: [createTripUpdate(LOOP_TRAIN, [['30004', '12:30']])],
    });

    expect(await getPassedSequences(api, TRAIN_ID)).toEqual([1, 2, 3]);
  });

  test('a stop that stays in the feed with a past time is passed', async () => {
    const api = await startWithFeeds('12:15', {
      ctaTrips: [
        createTripUpdate(BUS, [
          ['2', '12:10'],
          ['3', '12:20'],
        ]),
      ],
    });

    expect(await getPassedSequences(api, BUS_ID)).toEqual([1, 2]);
  });

  test('a trip that leaves the feed on reaching its last stop has passed it', async () => {
    const api = await startWithFeeds('12:39', {
      ctaTrips: [createTripUpdate(BUS, [['5', '12:40']])],
    });
    api.setTime('12:39:30');
    await api.publish({ ctaTrips: [] });

    expect(await getPassedSequences(api, BUS_ID)).toEqual([1, 2, 3, 4, 5]);
  });

  test('a trip that leaves the feed in mid-route keeps its progress and never arrives', async () => {
    const api = await startWithFeeds('12:15', {
      ctaTrips: [createTripUpdate(BUS, [['3', '12:21']])],
    });
    for (const time of ['12:16', '12:45']) {
      api.setTime(time);
      await api.publish({ ctaTrips: [] });
    }

    expect(await getPassedSequences(api, BUS_ID)).toEqual([1, 2]);
    expect(await api.getTrip(BUS_ID)).toMatchObject({ updatedAt: toIso('12:15') });
  });

  test('a skipped stop stays skipped after it is passed', async () => {
    const api = await startWithFeeds('12:05', {
      ctaTrips: [
        createTripUpdate(BUS, [
          ['2', 'SKIPPED'],
          ['3', '12:20'],
        ]),
      ],
    });
    api.setTime('12:15');
    await api.publish({ ctaTrips: [createTripUpdate(BUS, [['3', '12:20']])] });

    expect((await api.getTrip(BUS_ID)).stopTimes[1]).toMatchObject({
      skipped: true,
      passed: true,
      predictedAt: null,
    });
  });

  test('a stop with no drop-off cannot be alighted at', async () => {
    const cta = createCtaTables([
      createBusTrip('bus1', '12:00', { stopColumns: { 3: { drop_off_type: 1 } } }),
    ]);
    const api = await startTestServer({ cta });

    const { stopTimes } = await api.getTrip(BUS_ID);

    expect(stopTimes.map(({ canAlight }) => canAlight)).toEqual([false, true, false, true, true]);
  });

  test('a cancelled trip says so', async () => {
    const api = await startWithFeeds('11:50', { ctaTrips: [createCancellation(BUS)] });

    expect((await api.getTrip(BUS_ID)).cancelled).toBe(true);
  });

  test('the polyline is the shape in sequence order', async () => {
    const shapes = [
      { shape_id: 's', shape_pt_lat: 41.9, shape_pt_lon: -87.7, shape_pt_sequence: 10 },
      { shape_id: 's', shape_pt_lat: 41.8, shape_pt_lon: -87.6, shape_pt_sequence: 9 },
    ];
    const api = await startTestServer({
      cta: createCtaTables([createBusTrip('bus1', '12:00', { shape_id: 's' })], { shapes }),
    });

    expect(polyline.decode((await api.getTrip(BUS_ID)).encodedPolyline)).toEqual([
      [41.8, -87.6],
      [41.9, -87.7],
    ]);
  });

  test('a trip with no shape is drawn through its stops', async () => {
    const api = await startTestServer();

    expect(polyline.decode((await api.getTrip(BUS_ID)).encodedPolyline)).toHaveLength(5);
  });

  test('a timetable with new GTFS trip ids keeps the trip, its progress and its predictions', async () => {
    const api = await startWithFeeds('12:15', {
      ctaTrips: [createTripUpdate(BUS, [['3', '12:23']])],
    });
    const expectedTrip = await api.getTrip(BUS_ID);

    await api.replaceTimetable('cta', createCtaTables([createBusTrip('renamed', '12:00')]));

    expect(await api.getDepartures('cta:40002')).toEqual([]);
    expect(await api.getTrip(BUS_ID)).toEqual(expectedTrip);
  });

  test("a feed that still has the previous timetable's trip ids joins by start time", async () => {
    const cta = createCtaTables([createBusTrip('renamed', '12:00')]);
    const update = createTripUpdate({ ...BUS, startTime: '12:00:00' }, [['3', '12:23']]);
    const api = await startWithFeeds('12:15', { ctaTrips: [update] }, { cta });

    expect(await api.getDepartures('cta:3')).toMatchObject([{ tripId: BUS_ID, realtime: true }]);
  });

  test('a start time that fits two trips joins neither', async () => {
    const cta = createCtaTables([createBusTrip('a', '12:00'), createBusTrip('b', '12:00')]);
    const update = createTripUpdate({ ...BUS, startTime: '12:00:00' }, [['3', '12:23']]);
    const api = await startWithFeeds('12:15', { ctaTrips: [update] }, { cta });

    expect((await api.getTrip(BUS_ID)).updatedAt).toBeNull();
  });
});

describe('vehicle', () => {
  test('a position has the documented shape', async () => {
    const position = { latitude: 41.78056, longitude: -87.5, bearing: 0 };
    const timestamp = toInstant('12:04') / 1000;
    const api = await startWithFeeds('12:05', {
      ctaPositions: [createPosition(BUS, '8099', { position, timestamp })],
    });

    expect(await api.getVehicle(BUS_ID)).toEqual({
      vehicleId: '8099',
      tripId: BUS_ID,
      lat: 41.78056,
      lon: -87.5,
      bearing: 0,
      updatedAt: toIso('12:04'),
    });
  });

  test('an absent bearing is null', async () => {
    const api = await startWithFeeds('12:05', {
      ctaPositions: [createPosition(LOOP_TRAIN, '007')],
    });

    expect(await api.getVehicle(TRAIN_ID)).toMatchObject({ vehicleId: '007', bearing: null });
  });

  test('a position of 0,0 is no position', async () => {
    const api = await startWithFeeds('12:05', {
      ctaPositions: [createPosition(BUS, '8099', { position: { latitude: 0, longitude: 0 } })],
    });

    expect(await api.getVehicle(BUS_ID)).toBeNull();
  });

  test.each([
    ['12:06', expect.objectContaining({ updatedAt: toIso('12:05') })],
    ['12:09', null],
  ])(
    'a vehicle missing since 12:05 is kept for 3 minutes (at %s)',
    async (time, expectedVehicle) => {
      const api = await startWithFeeds('12:05', { ctaPositions: [createPosition(BUS, '8099')] });
      api.setTime(time);
      await api.publish({ ctaPositions: [] });

      expect(await api.getVehicle(BUS_ID)).toEqual(expectedVehicle);
    },
  );
});

describe.each(['stop-times', 'vehicle'])('%s', (resource) => {
  test('unknown and malformed trip ids get a 404', async () => {
    const api = await startTestServer();

    for (const tripId of [
      'x',
      'pace:20270112:22:1:43200',
      'cta:20270230:22',
      'cta:99991231:22',
      'cta:20270112:22:1:1',
    ]) {
      const { body } = await api.client.get(`/v1/trips/${tripId}/${resource}`).expect(404);
      expect(body.error.code).toBe('trip_not_found');
    }
  });

  test('a finished trip is served for two more hours', async () => {
    const api = await startTestServer({ now: toInstant('14:40') });
    await api.client.get(`/v1/trips/${BUS_ID}/${resource}`).expect(200);

    api.setTime('14:41');

    await api.client.get(`/v1/trips/${BUS_ID}/${resource}`).expect(404);
  });
});
