import { createBusTrip, createCtaTables, toInstant, toIso } from './support/fixtures.js';
import {
  createCancellation,
  createPosition,
  createTripUpdate,
} from './support/realtimeMessages.js';
import { cleanUp, startTestServer } from './support/testServer.js';

afterEach(cleanUp);

// The bus leaves stop 1 at 12:00 and reaches stops 2 to 5 ten minutes apart.
const BUS = { tripId: 'bus1', routeId: '22', startDate: '20270112' };
const DETOURED_BUS = { tripId: '1', routeId: '22', modifiedTrip: { affectedTripId: 'bus1' } };
const TRAIN = { tripId: 'loop1', routeId: 'Brn', startDate: '20270112' };

async function startWithUpdates(time, ctaTrips, options) {
  const api = await startTestServer({ now: toInstant(time), ...options });
  await api.publish({ ctaTrips });
  return api;
}

describe('predictions', () => {
  test('a prediction is merged over the scheduled time', async () => {
    const api = await startWithUpdates('12:05', [
      createTripUpdate(BUS, [['2', '12:13']], { vehicle: { id: '8099' } }),
    ]);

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
    const api = await startWithUpdates('12:05', [createTripUpdate(BUS, [['2', '12:13']])]);

    expect(await api.getDepartures('cta:4')).toMatchObject([{ predictedAt: toIso('12:33') }]);
  });

  test('an update with only a sequence and a delay of 0 is an on-time prediction', async () => {
    const stop = [undefined, { stopSequence: 2, arrival: { delay: 0 } }];
    const api = await startWithUpdates('12:05', [createTripUpdate(BUS, [stop])]);

    expect(await api.getDepartures('cta:2')).toMatchObject([{ predictedAt: toIso('12:10') }]);
  });

  test('an arrival with neither time nor delay is no prediction', async () => {
    const api = await startWithUpdates('12:05', [createTripUpdate(BUS, [['2', { arrival: {} }]])]);

    expect(await api.getDepartures('cta:2')).toMatchObject([
      { predictedAt: null, realtime: false },
    ]);
  });

  test('a late trip whose scheduled time is long past is in the window', async () => {
    const api = await startWithUpdates('15:00', [createTripUpdate(BUS, [['2', '15:04']])]);

    expect(await api.getDepartures('cta:2')).toMatchObject([
      { scheduledAt: toIso('12:10'), predictedAt: toIso('15:04') },
    ]);
  });

  test('an early trip scheduled after the window is in it', async () => {
    const api = await startWithUpdates('11:05', [createTripUpdate(BUS, [['2', '12:04']])]);

    expect(await api.getDepartures('cta:2')).toMatchObject([{ predictedAt: toIso('12:04') }]);
  });

  test('a trip delayed out of the window is the next departure', async () => {
    const api = await startWithUpdates('11:15', [createTripUpdate(BUS, [['2', '12:25']])]);

    expect(await api.getBoard('cta:2')).toMatchObject({
      departures: [],
      nextDepartures: [{ predictedAt: toIso('12:25') }],
    });
  });

  test('an L update joins by platform, so a Loop train keeps its second visit', async () => {
    const api = await startWithUpdates('12:08', [
      createTripUpdate(TRAIN, [
        ['30005', '12:15'],
        ['30004', '12:24'],
      ]),
    ]);

    expect(await api.getDepartures('cta:40002')).toMatchObject([
      { headsign: 'Kimball', predictedAt: toIso('12:24') },
    ]);
  });

  test("an L update at the station's other platform still joins", async () => {
    const api = await startWithUpdates('12:15', [createTripUpdate(TRAIN, [['30006', '12:22']])]);

    expect(await api.getDepartures('cta:40003')).toMatchObject([
      { scheduledAt: toIso('12:20'), predictedAt: toIso('12:22') },
    ]);
  });

  test('a stop served twice joins by sequence', async () => {
    const cta = createCtaTables([
      createBusTrip('bus1', '12:00', { stopIds: ['1', '2', '3', '2', '5'] }),
    ]);
    const stop = ['2', { stopSequence: 4, arrival: { time: toInstant('12:19') / 1000 } }];
    const api = await startWithUpdates('12:15', [createTripUpdate(BUS, [stop])], { cta });

    expect(await api.getDepartures('cta:2')).toMatchObject([{ sequence: 4 }]);
  });

  test.each([
    ['no start_date', undefined],
    ['the calendar date as start_date', '20270112'],
  ])("a trip after midnight with %s joins yesterday's service", async (_name, startDate) => {
    const cta = createCtaTables([createBusTrip('bus1', '24:10')]);
    const api = await startWithUpdates(
      '00:15',
      [createTripUpdate({ ...BUS, startDate }, [['2', '00:22']])],
      { cta },
    );

    expect(await api.getDepartures('cta:2')).toMatchObject([
      { scheduledAt: toIso('00:20'), predictedAt: toIso('00:22') },
    ]);
  });

  test('a trip that has not started keeps the stops before its first update', async () => {
    const api = await startWithUpdates('11:40', [createTripUpdate(BUS, [['2', '12:10']])]);

    expect(await api.getDepartures('cta:1')).toMatchObject([{ scheduledAt: toIso('12:00') }]);
  });
});

describe('a trip that has passed a stop early', () => {
  const startEarlyBus = () => startWithUpdates('12:12', [createTripUpdate(BUS, [['4', '12:20']])]);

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
    await api.publish({ ctaPositions: [createPosition(TRAIN, '007', { stopId: '30005' })] });

    expect(await api.getDepartures('cta:40002')).toMatchObject([{ sequence: 4 }]);
  });
});

describe('stale data', () => {
  test.each([
    ['12:08:00', 'live', toIso('12:23')],
    ['12:08:01', 'unavailable', null],
  ])('at %s a feed from 12:05 is %s', async (time, status, predictedAt) => {
    const api = await startWithUpdates('12:05', [createTripUpdate(BUS, [['2', '12:13']])]);
    api.setTime(time);

    expect(await api.getBoard('cta:3')).toMatchObject({
      departures: [{ predictedAt }],
      feedStatuses: { cta: { status } },
    });
  });

  test('a trip missing for one poll keeps its prediction', async () => {
    const api = await startWithUpdates('12:05', [createTripUpdate(BUS, [['2', '12:13']])]);
    api.setTime('12:05:30');
    await api.publish({ ctaTrips: [] });

    expect(await api.getDepartures('cta:2')).toMatchObject([{ predictedAt: toIso('12:13') }]);
  });
});

describe('cancellations', () => {
  test('a cancelled trip stays cancelled after it leaves the feed and the feed goes stale', async () => {
    const api = await startWithUpdates('11:30', [createCancellation(BUS)]);
    api.setTime('11:40');
    await api.publish({ ctaTrips: [] });
    api.setTime('12:25');

    expect(await api.getDepartures('cta:4')).toMatchObject([{ cancelled: true, realtime: false }]);
  });

  test('a cancellation can name the trip in modified_trip only', async () => {
    const api = await startWithUpdates('11:30', [
      createCancellation({ ...DETOURED_BUS, tripId: undefined }),
    ]);

    expect(await api.getDepartures('cta:1')).toMatchObject([{ cancelled: true }]);
  });

  test('a reinstated trip is no longer cancelled', async () => {
    const api = await startWithUpdates('11:30', [createCancellation(BUS)]);
    await api.publish({ ctaTrips: [createTripUpdate(BUS, [['1', '12:01']])] });

    expect(await api.getDepartures('cta:1')).toMatchObject([{ cancelled: false, realtime: true }]);
  });

  test('the next departure is never a cancelled one', async () => {
    const cta = createCtaTables([createBusTrip('bus1', '12:00'), createBusTrip('bus2', '13:00')]);
    const api = await startWithUpdates('10:00', [createCancellation(BUS)], { cta });

    expect((await api.getBoard('cta:1')).nextDepartures).toMatchObject([
      { scheduledAt: toIso('13:00') },
    ]);
  });
});

describe('detours and skipped stops', () => {
  const detour = createTripUpdate(DETOURED_BUS, [
    ['2', '12:11'],
    ['9', '12:19'],
    ['4', '12:35'],
  ]);

  test('a skipped stop is not a departure, and the delay continues after it', async () => {
    const api = await startWithUpdates('12:05', [
      createTripUpdate(BUS, [
        ['2', '12:13'],
        ['3', 'SKIPPED'],
      ]),
    ]);

    expect(await api.getDepartures('cta:3,cta:4')).toMatchObject([
      { stopId: 'cta:4', predictedAt: toIso('12:33') },
    ]);
  });

  test('a detoured bus joins its scheduled trip by affected_trip_id', async () => {
    const api = await startWithUpdates('12:05', [detour]);

    expect(await api.getDepartures('cta:4')).toMatchObject([
      { scheduledAt: toIso('12:30'), predictedAt: toIso('12:35') },
    ]);
  });

  test('a detoured bus departs from the stop that it serves instead of the one it bypasses', async () => {
    const api = await startWithUpdates('12:05', [detour]);

    expect(await api.getDepartures('cta:3,cta:9')).toMatchObject([
      { stopId: 'cta:9', scheduledAt: toIso('12:19'), predictedAt: toIso('12:19') },
    ]);
  });

  test('a detour stop that is next has the sequence of the scheduled stop before it', async () => {
    const update = createTripUpdate(DETOURED_BUS, [
      ['9', '12:19'],
      ['4', '12:35'],
    ]);
    const api = await startWithUpdates('12:15', [update]);

    expect(await api.getDepartures('cta:9')).toMatchObject([{ sequence: 3 }]);
  });
});

describe('added trips', () => {
  const EXTRA_BUS = { tripId: 'extra', routeId: '22', scheduleRelationship: 'ADDED' };
  const addedTrip = createTripUpdate(EXTRA_BUS, [
    ['3', '14:05'],
    ['4', '14:15'],
    ['5', '14:25'],
  ]);

  test('an unmatched prediction is shown, scheduled at its predicted time', async () => {
    const api = await startWithUpdates('14:00', [addedTrip]);

    expect(await api.getDepartures('cta:4,cta:5')).toMatchObject([
      { headsign: 'Harrison', scheduledAt: toIso('14:15'), predictedAt: toIso('14:15') },
    ]);
  });

  test('an added trip keeps its id and sequences as it passes stops', async () => {
    const api = await startWithUpdates('14:00', [addedTrip]);
    const [{ tripId, sequence }] = await api.getDepartures('cta:4');
    api.setTime('14:06');
    await api.publish({
      ctaTrips: [
        createTripUpdate(EXTRA_BUS, [
          ['4', '14:16'],
          ['5', '14:26'],
        ]),
      ],
    });

    expect(await api.getDepartures('cta:4')).toMatchObject([{ tripId, sequence }]);
    expect((await api.getTrip(tripId)).stopTimes.map(({ passed }) => passed)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('an added trip disappears when its predictions expire', async () => {
    const api = await startWithUpdates('14:00', [addedTrip]);
    api.setTime('14:04');

    expect(await api.getDepartures('cta:4')).toEqual([]);
  });
});

describe('untracked', () => {
  const cta = createCtaTables([
    createBusTrip('bus1', '12:00'),
    createBusTrip('bus2', '11:50'),
    createBusTrip('bus3', '11:40'),
  ]);
  const otherBuses = [
    createTripUpdate({ tripId: 'bus2' }, [['5', '12:30']]),
    createTripUpdate({ tripId: 'bus3' }, [['5', '12:20']]),
  ];

  test.each([
    ['is 6 minutes past its start while most buses are tracked', '12:06', otherBuses, true],
    ['is only 5 minutes past its start', '12:05', otherBuses, false],
    ['is one of most buses that the feed lacks', '12:06', otherBuses.slice(1), false],
  ])(
    'a trip that the feed has not carried and that %s',
    async (_name, time, updates, untracked) => {
      const api = await startWithUpdates(time, updates, { cta });

      expect((await api.getDepartures('cta:4')).at(-1)).toMatchObject({
        scheduledAt: toIso('12:30'),
        untracked,
      });
    },
  );
});
