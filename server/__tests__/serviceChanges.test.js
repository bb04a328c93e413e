import { BUS, createBusTrip, createCtaTables, toIso } from './support/fixtures.js';
import { createCancellation, createTripUpdate } from './support/realtimeMessages.js';
import { cleanUp, startWithFeeds } from './support/testServer.js';

afterEach(cleanUp);

const DETOURED_BUS = { tripId: '1', routeId: '22', modifiedTrip: { affectedTripId: 'bus1' } };

describe('cancellations', () => {
  test('a cancelled trip stays cancelled after it leaves the feed and the feed goes stale', async () => {
    const api = await startWithFeeds('11:30', { ctaTrips: [createCancellation(BUS)] });
    api.setTime('11:40');
    await api.publish({ ctaTrips: [] });
    api.setTime('12:25');

    expect(await api.getDepartures('cta:4')).toMatchObject([{ cancelled: true, realtime: false }]);
  });

  test('a cancellation can name the trip in modified_trip only', async () => {
    const api = await startWithFeeds('11:30', {
      ctaTrips: [createCancellation({ ...DETOURED_BUS, tripId: undefined })],
    });

    expect(await api.getDepartures('cta:1')).toMatchObject([{ cancelled: true }]);
  });

  test('a reinstated trip is no longer cancelled', async () => {
    const api = await startWithFeeds('11:30', { ctaTrips: [createCancellation(BUS)] });
    await api.publish({ ctaTrips: [createTripUpdate(BUS, [['1', '12:01']])] });

    expect(await api.getDepartures('cta:1')).toMatchObject([{ cancelled: false, realtime: true }]);
  });

  test('the next departure is never a cancelled one', async () => {
    const cta = createCtaTables([createBusTrip('bus1', '12:00'), createBusTrip('bus2', '13:00')]);
    const api = await startWithFeeds('10:00', { ctaTrips: [createCancellation(BUS)] }, { cta });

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
    const api = await startWithFeeds('12:05', {
      ctaTrips: [
        createTripUpdate(BUS, [
          ['2', '12:13'],
          ['3', 'SKIPPED'],
        ]),
      ],
    });

    expect(await api.getDepartures('cta:3,cta:4')).toMatchObject([
      { stopId: 'cta:4', predictedAt: toIso('12:33') },
    ]);
  });

  test('a skipped stop with no prediction does not mark the stops before it as passed', async () => {
    const api = await startWithFeeds('12:05', {
      ctaTrips: [createTripUpdate(BUS, [['4', 'SKIPPED']])],
    });

    expect(await api.getDepartures('cta:3,cta:4')).toMatchObject([{ stopId: 'cta:3' }]);
  });

  test('a detoured bus joins its scheduled trip by affected_trip_id', async () => {
    const api = await startWithFeeds('12:05', { ctaTrips: [detour] });

    expect(await api.getDepartures('cta:4')).toMatchObject([
      { scheduledAt: toIso('12:30'), predictedAt: toIso('12:35') },
    ]);
  });

  test('a detoured bus departs from the stop that it serves instead of the one it bypasses', async () => {
    const api = await startWithFeeds('12:05', { ctaTrips: [detour] });

    expect(await api.getDepartures('cta:3,cta:9')).toMatchObject([
      { stopId: 'cta:9', scheduledAt: toIso('12:19'), predictedAt: toIso('12:19') },
    ]);
  });
});

describe('a detour stop', () => {
  const BUS_ID = 'cta:20270112:22:1:43200';
  const STOP_UPDATES = [
    ['2', '12:11'],
    ['9', '12:19'],
    ['4', '12:35'],
  ];
  const createFeeds = (passedCount) => ({
    ctaTrips: [createTripUpdate(DETOURED_BUS, STOP_UPDATES.slice(passedCount))],
  });

  test('is in the stop times, after the stop that it replaces', async () => {
    const api = await startWithFeeds('12:05', createFeeds(0));

    expect((await api.getTrip(BUS_ID)).stopTimes.slice(2, 5)).toMatchObject([
      { stopId: 'cta:3', sequence: 3, skipped: true },
      { stopName: 'LaSalle & North', sequence: 3.001, predictedAt: toIso('12:19') },
      { stopId: 'cta:4', sequence: 4 },
    ]);
  });

  test('has the same sequence as a departure', async () => {
    const api = await startWithFeeds('12:15', createFeeds(1));

    expect(await api.getDepartures('cta:9')).toMatchObject([{ sequence: 3.001 }]);
  });

  test.each([
    ['is next', '12:15', 1, false],
    ['has left the feed', '12:20', 2, true],
  ])('that %s keeps its sequence', async (_name, time, passedCount, passed) => {
    const api = await startWithFeeds('12:05', createFeeds(0));
    api.setTime(time);
    await api.publish(createFeeds(passedCount));

    expect((await api.getTrip(BUS_ID)).stopTimes[3]).toMatchObject({ sequence: 3.001, passed });
  });

  test('is removed when the detour ends before the bus reaches it', async () => {
    const api = await startWithFeeds('12:05', createFeeds(0));
    await api.publish({ ctaTrips: [createTripUpdate(BUS, [['2', '12:11']])] });

    expect((await api.getTrip(BUS_ID)).stopTimes.map(({ stopId }) => stopId)).not.toContain(
      'cta:9',
    );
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
    const api = await startWithFeeds('14:00', { ctaTrips: [addedTrip] });

    expect(await api.getDepartures('cta:4,cta:5')).toMatchObject([
      { headsign: 'Harrison', scheduledAt: toIso('14:15'), predictedAt: toIso('14:15') },
    ]);
  });

  test('an added trip keeps its id and sequences as it passes stops', async () => {
    const api = await startWithFeeds('14:00', { ctaTrips: [addedTrip] });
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

  test('an added trip that gains a stop departs once from each of the others', async () => {
    const api = await startWithFeeds('14:00', { ctaTrips: [addedTrip] });
    await api.publish({
      ctaTrips: [
        createTripUpdate(EXTRA_BUS, [
          ['9', '14:04'],
          ['4', '14:15'],
          ['5', '14:25'],
        ]),
      ],
    });

    expect(await api.getDepartures('cta:4')).toMatchObject([{ predictedAt: toIso('14:15') }]);
  });

  test('an added trip disappears when its predictions expire', async () => {
    const api = await startWithFeeds('14:00', { ctaTrips: [addedTrip] });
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
      const api = await startWithFeeds(time, { ctaTrips: updates }, { cta });

      expect((await api.getDepartures('cta:4')).at(-1)).toMatchObject({
        scheduledAt: toIso('12:30'),
        untracked,
      });
    },
  );
});
