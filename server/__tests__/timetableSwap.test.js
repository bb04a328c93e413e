import {
  BUS,
  createBusTrip,
  createCtaTables,
  createMetraTables,
  createMetraTrip,
  createService,
  toInstant,
  toIso,
} from './support/fixtures.js';
import { createPosition, createTripUpdate } from './support/realtimeMessages.js';
import { cleanUp, startTestServer, startWithFeeds } from './support/testServer.js';

afterEach(cleanUp);

describe('a version whose service starts today', () => {
  async function startAfterMidnight() {
    const api = await startTestServer({
      now: toInstant('00:05', '2027-01-13'),
      metra: createMetraTables([createMetraTrip('BNSF_BN1299_V4_A', '24:30')]),
    });
    await api.replaceTimetable(
      'metra',
      createMetraTables([createMetraTrip('BNSF_BN1200_V5_A', '05:00')], {
        calendar: [createService('daily', '1111111', '20270113')],
      }),
    );
    return api;
  }

  test("does not remove yesterday's last train", async () => {
    const api = await startAfterMidnight();

    expect(await api.getDepartures('metra:AURORA')).toMatchObject([{ trainNumber: '1299' }]);
  });

  test('takes over when that train has arrived', async () => {
    const api = await startAfterMidnight();
    api.setTime('01:21', '2027-01-13');

    await api.server.timetableStore.refresh();

    expect((await api.getBoard('metra:AURORA')).nextDepartures).toMatchObject([
      { trainNumber: '1200' },
    ]);
  });
});

describe('a running trip that the new version lacks', () => {
  const BUS_ID = 'cta:20270112:22:1:43200';

  async function startAfterSwap() {
    const api = await startWithFeeds('12:15', {
      ctaTrips: [createTripUpdate(BUS, [['3', '12:23']])],
    });
    await api.replaceTimetable('cta', createCtaTables([createBusTrip('later', '15:00')]));
    api.setTime('12:24');
    await api.publish({
      ctaTrips: [createTripUpdate(BUS, [['4', '12:34']])],
      ctaPositions: [createPosition(BUS, '8099')],
    });
    return api;
  }

  test('keeps its id and advances', async () => {
    const { stopTimes } = await (await startAfterSwap()).getTrip(BUS_ID);

    expect(stopTimes.slice(2, 4)).toMatchObject([
      { sequence: 3, passed: true },
      { sequence: 4, passed: false, predictedAt: toIso('12:34') },
    ]);
  });

  test('keeps its position', async () => {
    const api = await startAfterSwap();

    expect(await api.getVehicle(BUS_ID)).toMatchObject({ vehicleId: '8099' });
  });

  test('is on the board once', async () => {
    const api = await startAfterSwap();

    expect(await api.getDepartures('cta:4')).toMatchObject([{ tripId: BUS_ID }]);
  });
});
