import {
  createBusTrip,
  createCtaTables,
  createMetraTables,
  createMetraTrip,
  createService,
  toInstant,
  toIso,
} from './support/fixtures.js';
import { cleanUp, startTestServer } from './support/testServer.js';

afterEach(cleanUp);

const getTimes = (departures) => departures.map(({ scheduledAt }) => scheduledAt);
const startWithBuses = (trips, { now, tables } = {}) =>
  startTestServer({ cta: createCtaTables(trips, tables), now });

test('a scheduled departure has the documented shape', async () => {
  const api = await startTestServer();

  expect(await api.getBoard('cta:3')).toEqual({
    generatedAt: toIso('12:00'),
    departures: [
      {
        tripId: 'cta:20270112:22:1:43200',
        stopId: 'cta:3',
        routeId: 'cta:22',
        headsign: 'Harrison',
        sequence: 3,
        scheduledAt: toIso('12:20'),
        predictedAt: null,
        realtime: false,
        vehicleId: null,
        cancelled: false,
        untracked: false,
        trainNumber: null,
        express: null,
      },
    ],
    nextDepartures: [],
    unknownStopIds: [],
    feedStatuses: {
      cta: { status: 'unavailable', updatedAt: null, hasTimetable: true },
      metra: { status: 'unavailable', updatedAt: null, hasTimetable: true },
    },
  });
});

test('the window is the next 60 minutes, both ends included', async () => {
  const api = await startWithBuses(
    ['11:59', '12:00', '13:00', '13:01'].map((start) => createBusTrip(start, start)),
  );

  expect(getTimes(await api.getDepartures('cta:1'))).toEqual([toIso('12:00'), toIso('13:00')]);
});

test('departures of several stops and both agencies are ordered by time', async () => {
  const api = await startTestServer();

  const departures = await api.getDepartures('cta:4,cta:1,metra:LISLE');

  expect(departures.map(({ stopId }) => stopId)).toEqual(['cta:1', 'metra:LISLE', 'cta:4']);
});

test('startTime moves the window', async () => {
  const api = await startTestServer();

  const departures = await api.getDepartures('cta:1', { startTime: '2027-01-19T11:30:00-06:00' });

  expect(getTimes(departures)).toEqual([toIso('12:00', '2027-01-19')]);
});

test('a route with fewer than two departures in the window also gets its next one', async () => {
  const api = await startWithBuses(
    ['12:30', '18:00', '15:00'].map((start) => createBusTrip(start, start)),
  );

  expect(getTimes((await api.getBoard('cta:1')).nextDepartures)).toEqual([toIso('15:00')]);
});

test('a route with two departures in the window gets no next one', async () => {
  const api = await startWithBuses(
    ['12:10', '12:30', '15:00'].map((start) => createBusTrip(start, start)),
  );

  expect((await api.getBoard('cta:1')).nextDepartures).toEqual([]);
});

test('the next departure can be on the next service date', async () => {
  const api = await startWithBuses([createBusTrip('morning', '06:00')]);

  expect(getTimes((await api.getBoard('cta:1')).nextDepartures)).toEqual([
    toIso('06:00', '2027-01-13'),
  ]);
});

test('after midnight, trips of both service dates depart', async () => {
  const trips = [createBusTrip('yesterday', '24:20'), createBusTrip('today', '00:30')];
  const api = await startWithBuses(trips, { now: toInstant('00:10') });

  expect(await api.getDepartures('cta:1')).toMatchObject([
    { tripId: 'cta:20270111:22:1:87600', scheduledAt: toIso('00:20') },
    { tripId: 'cta:20270112:22:1:1800', scheduledAt: toIso('00:30') },
  ]);
});

test('calendar exceptions remove one service and add another outside its period', async () => {
  const trips = [
    createBusTrip('regular', '12:10'),
    createBusTrip('holiday', '12:20', { service_id: 'sunday' }),
  ];
  const tables = {
    calendar: [createService('daily', '1111111'), createService('sunday', '0000001', '20270601')],
    calendar_dates: [
      { service_id: 'daily', date: '20270112', exception_type: 2 },
      { service_id: 'sunday', date: '20270112', exception_type: 1 },
    ],
  };
  const api = await startWithBuses(trips, { tables });

  expect(getTimes(await api.getDepartures('cta:1'))).toEqual([toIso('12:20')]);
});

test.each([
  ['spring', '2027-03-14T08:00:00-05:00'],
  ['autumn', '2027-11-07T08:00:00-06:00'],
])('an 08:00 trip leaves at 8 a.m. on the %s clock-change day', async (_season, time) => {
  const api = await startWithBuses([createBusTrip('bus', '08:00')], { now: Date.parse(time) });

  expect(getTimes(await api.getDepartures('cta:1'))).toEqual([new Date(time).toISOString()]);
});

test('a Loop train departs twice from one station, with the headsign of each visit', async () => {
  const api = await startTestServer();

  expect(await api.getDepartures('cta:40002')).toMatchObject([
    { headsign: 'Loop', sequence: 2, scheduledAt: toIso('12:10') },
    { headsign: 'Kimball', sequence: 4, scheduledAt: toIso('12:30') },
  ]);
});

test("a trip's last stop is not a departure", async () => {
  const api = await startTestServer();

  expect(await api.getDepartures('cta:5,metra:CUS')).toEqual([]);
});

test('a no-boarding stop is not a departure, and a flag stop is', async () => {
  const stopColumns = { 2: { pickup_type: 1 }, 3: { pickup_type: 3 } };
  const api = await startWithBuses([createBusTrip('bus', '12:00', { stopColumns })]);

  expect(await api.getDepartures('cta:2,cta:3')).toMatchObject([{ stopId: 'cta:3' }]);
});

test('a bus stop whose parent is an L station keeps its own departures', async () => {
  const api = await startTestServer();

  expect(await api.getDepartures('cta:2,cta:40001')).toMatchObject([
    { stopId: 'cta:40001', routeId: 'cta:Brn' },
    { stopId: 'cta:2', routeId: 'cta:22' },
  ]);
});

test('two trips that leave one stop together have different ids', async () => {
  const api = await startWithBuses([
    createBusTrip('a', '12:00'),
    createBusTrip('b', '12:00', { stopIds: ['1', '2'] }),
  ]);

  const [first, second] = await api.getDepartures('cta:1');

  expect(first.tripId).not.toBe(second.tripId);
});

test('a Metra departure has its train number, a clean headsign and whether it runs express', async () => {
  const trips = [
    createMetraTrip('BNSF_BN1200_V4_A', '12:00'),
    createMetraTrip('BNSF_1202_8_2009_5682524', '12:05', {
      stopIds: ['AURORA', 'NAPERVILLE', 'CUS'],
    }),
  ];
  const api = await startTestServer({ metra: createMetraTables(trips) });

  expect(await api.getDepartures('metra:NAPERVILLE')).toMatchObject([
    {
      tripId: 'metra:20270112:BNSF:1200',
      trainNumber: '1200',
      express: false,
      headsign: 'Union Station',
    },
    { tripId: 'metra:20270112:BNSF:1202', trainNumber: '1202', express: true },
  ]);
});

test('a train that skips one station is neither express nor all-stops', async () => {
  const stopIds = ['AURORA', 'NAPERVILLE', 'BERWYN', '35TH', 'CUS'];
  const trips = [
    createMetraTrip('BNSF_BN1200_V4_A', '14:00'),
    createMetraTrip('BNSF_BN1202_V4_A', '12:00', { stopIds }),
  ];
  const api = await startTestServer({ metra: createMetraTables(trips) });

  expect(await api.getDepartures('metra:NAPERVILLE')).toMatchObject([{ express: null }]);
});

test('unknown ids, platforms and entrances are reported without failing the other stops', async () => {
  const api = await startTestServer();
  const unknownStopIds = ['35TH', 'pace:1', 'cta:35TH', 'cta:30001', 'cta:60001', 'metra:1'];

  const board = await api.getBoard([...unknownStopIds, 'cta:1', 'cta:9'].join());

  expect(board.unknownStopIds).toEqual(unknownStopIds);
  expect(board.departures).toHaveLength(1);
});
