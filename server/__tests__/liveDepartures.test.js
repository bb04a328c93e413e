import {
  BUS,
  createBusTrip,
  createCtaTables,
  LOOP_TRAIN,
  toInstant,
  toIso,
} from './support/fixtures.js';
import { createPosition, createTripUpdate } from './support/realtimeMessages.js';
import { cleanUp, startTestServer, startWithFeeds } from './support/testServer.js';

afterEach(cleanUp);

describe('predictions', () => {
  test('a prediction is merged over the scheduled time', async () => {
    const api = await startWithFeeds('12:05', {
      ctaTrips: [createTripUpdate(BUS, [['2', '12:13']], { vehicle: { id: '8099' } })],
    });

    const board = await api.getBoard('cta:2');

    expect(board.departures).toMatchObject([
      {
        scheduledAt: toIso('12:10'),
        predictedAt: toIso('12:13'),
        realtime: true,
        vehicleId: '8099',
      },
    ]);
    expect(board.feedStatuses.cta).toMatchObject({ status: 'live', updatedAt: toIso('12:05') });
  });

  test('the delay is carried past the last prediction', async () => {
    const api = await startWithFeeds('12:05', {
      ctaTrips: [createTripUpdate(BUS, [['2', '12:13']])],
    });

    expect(await api.getDepartures('cta:4')).toMatchObject([{ predictedAt: toIso('12:33') }]);
  });

  test('an update with only a sequence and a delay of 0 is an on-time prediction', async () => {
    const stop = [undefined, { stopSequence: 2, arrival: { delay: 0 } }];
    const api = await startWithFeeds('12:05', { ctaTrips: [createTripUpdate(BUS, [stop])] });

    expect(await api.getDepartures('cta:2')).toMatchObject([{ predictedAt: toIso('12:10') }]);
  });

  test('an arrival with neither time nor delay is no prediction', async () => {
    const api = await startWithFeeds('12:05', {
      ctaTrips: [createTripUpdate(BUS, [['2', { arrival: {} }]])],
    });

    expect(await api.getDepartures('cta:2')).toMatchObject([
      { predictedAt: null, realtime: false },
    ]);
  });

  test('a late trip whose scheduled time is long past is in the window', async () => {
    const api = await startWithFeeds('15:00', {
      ctaTrips: [createTripUpdate(BUS, [['2', '15:04']])],
    });

    expect(await api.getDepartures('cta:2')).toMatchObject([
      { scheduledAt: toIso('12:10'), predictedAt: toIso('15:04') },
    ]);
  });

  test('an early trip scheduled after the window is in it', async () => {
    const api = await startWithFeeds('11:05', {
      ctaTrips: [createTripUpdate(BUS, [['2', '12:04']])],
    });

    expect(await api.getDepartures('cta:2')).toMatchObject([{ predictedAt: toIso('12:04') }]);
  });

  test('a trip delayed out of the window is the next departure', async () => {
    const api = await startWithFeeds('11:15', {
      ctaTrips: [createTripUpdate(BUS, [['2', '12:25']])],
    });

    expect(await api.getBoard('cta:2')).toMatchObject({
      departures: [],
      nextDepartures: [{ predictedAt: toIso('12:25') }],
    });
  });

  test('an L update joins by platform, so a Loop train keeps its second visit', async () => {
    const api = await startWithFeeds('12:08', {
      ctaTrips: [
        createTripUpdate(LOOP_TRAIN, [
          ['30005', '12:15'],
          ['30004', '12:24'],
        ]),
      ],
    });

    expect(await api.getDepartures('cta:40002')).toMatchObject([
      { headsign: 'Kimball', predictedAt: toIso('12:24') },
    ]);
  });

  test("an L update at the station's other platform still joins", async () => {
    const api = await startWithFeeds('12:15', {
      ctaTrips: [createTripUpdate(LOOP_TRAIN, [['30006', '12:22']])],
    });

    expect(await api.getDepartures('cta:40003')).toMatchObject([
      { scheduledAt: toIso('12:20'), predictedAt: toIso('12:22') },
    ]);
  });

  test('a stop served twice joins by sequence', async () => {
    const cta = createCtaTables([
      createBusTrip('bus1', '12:00', { stopIds: ['1', '2', '3', '2', '5'] }),
    ]);
    const stop = ['2', { stopSequence: 4, arrival: { time: toInstant('12:19') / 1000 } }];
    const api = await startWithFeeds(
      '12:15',
      { ctaTrips: [createTripUpdate(BUS, [stop])] },
      { cta },
    );

    expect(await api.getDepartures('cta:2')).toMatchObject([{ sequence: 4 }]);
  });

  test.each([
    ['no start_date', undefined],
    ['the calendar date as start_date', '20270112'],
  ])("a trip after midnight with %s joins yesterday's service", async (_name, startDate) => {
    const cta = createCtaTables([createBusTrip('bus1', '24:10')]);
    const api = await startWithFeeds(
      '00:15',
      { ctaTrips: [createTripUpdate({ ...BUS, startDate }, [['2', '00:22']])] },
      { cta },
    );

    expect(await api.getDepartures('cta:2')).toMatchObject([
      { scheduledAt: toIso('00:20'), predictedAt: toIso('00:22') },
    ]);
  });

  test('a trip that has not started keeps the stops before its first update', async () => {
    const api = await startWithFeeds('11:40', {
      ctaTrips: [createTripUpdate(BUS, [['2', '12:10']])],
    });

    expect(await api.getDepartures('cta:1')).toMatchObject([{ scheduledAt: toIso('12:00') }]);
  });
});

describe('a trip that has passed a stop early', () => {
  const startEarlyBus = () =>
    startWithFeeds('12:12', { ctaTrips: [createTripUpdate(BUS, [['4', '12:20']])] });

  test('is not a departure there', async () => {
    const api = await startEarlyBus();

    expect(await api.getDepartures('cta:3')).toEqual([]);
  });

  test('does not return after it leaves the feed', async () => {
    const api = await startEarlyBus();
    api.setTime('12:17');
    await api.publish({ ctaTrips: [] });

    expect(await api.getDepartures('cta:3')).toEqual([]);
  });

  test('does not return after the feed goes stale', async () => {
    const api = await startEarlyBus();
    api.setTime('12:17');

    expect(await api.getDepartures('cta:3')).toEqual([]);
  });

  test('is in a window that starts in the past, at the time it passed', async () => {
    const api = await startEarlyBus();

    expect(await api.getDepartures('cta:3', { startTime: toIso('12:00') })).toMatchObject([
      { predictedAt: toIso('12:10') },
    ]);
  });

  test('is not a departure there when only its position says so', async () => {
    const api = await startTestServer({ now: toInstant('12:08') });
    await api.publish({ ctaPositions: [createPosition(LOOP_TRAIN, '007', { stopId: '30005' })] });

    expect(await api.getDepartures('cta:40002')).toMatchObject([{ sequence: 4 }]);
  });
});

describe('stale data', () => {
  test.each([
    ['12:08:00', 'live', toIso('12:23')],
    ['12:08:01', 'unavailable', null],
  ])('at %s a feed from 12:05 is %s', async (time, status, predictedAt) => {
    const api = await startWithFeeds('12:05', {
      ctaTrips: [createTripUpdate(BUS, [['2', '12:13']])],
    });
    api.setTime(time);

    expect(await api.getBoard('cta:3')).toMatchObject({
      departures: [{ predictedAt }],
      feedStatuses: { cta: { status } },
    });
  });

  test('a trip missing for one poll keeps its prediction', async () => {
    const api = await startWithFeeds('12:05', {
      ctaTrips: [createTripUpdate(BUS, [['2', '12:13']])],
    });
    api.setTime('12:05:30');
    await api.publish({ ctaTrips: [] });

    expect(await api.getDepartures('cta:2')).toMatchObject([{ predictedAt: toIso('12:13') }]);
  });
});
