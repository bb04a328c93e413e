import { LOOP_TRAIN, toIso } from './support/fixtures.js';
import { createPosition, createTripUpdate } from './support/realtimeMessages.js';
import { cleanUp, startWithFeeds } from './support/testServer.js';

afterEach(cleanUp);

const TRAIN_ID = 'cta:20270112:Brn:30001:43200';

const createRunUpdate = (runNumber, stops) =>
  createTripUpdate(LOOP_TRAIN, stops, { vehicle: { id: runNumber } });

async function getPassedCount(api) {
  const { stopTimes } = await api.getTrip(TRAIN_ID);
  return stopTimes.filter(({ passed }) => passed).length;
}

describe('a train whose position names the second station', () => {
  const ctaPositions = [createPosition(LOOP_TRAIN, '401', { stopId: '30003' })];

  test('still departs from its terminal before its start time', async () => {
    const api = await startWithFeeds('11:56', { ctaPositions });

    expect(await api.getDepartures('cta:40001')).toMatchObject([{ scheduledAt: toIso('12:00') }]);
  });

  test.each([
    ['11:56', 0],
    ['12:01', 1],
  ])('has at %s passed %i stops', async (time, expectedCount) => {
    const api = await startWithFeeds(time, { ctaPositions });

    expect(await getPassedCount(api)).toBe(expectedCount);
  });
});

describe('a train that was tagged with a later trip', () => {
  async function startAfterCorrection() {
    const api = await startWithFeeds('11:45', {
      ctaPositions: [createPosition(LOOP_TRAIN, '402', { stopId: '30004' })],
    });
    api.setTime('12:02');
    await api.publish({
      ctaTrips: [createRunUpdate('401', [['30003', '12:11']])],
      ctaPositions: [],
    });
    return api;
  }

  test("leaves no progress once that trip's own train has predictions", async () => {
    expect(await getPassedCount(await startAfterCorrection())).toBe(1);
  });

  test('hides no departure of that trip after those predictions expire', async () => {
    const api = await startAfterCorrection();
    api.setTime('12:06');

    expect(await api.getDepartures('cta:40003')).toMatchObject([{ tripId: TRAIN_ID }]);
  });
});

describe.each([
  ['first', (entities) => entities],
  ['last', (entities) => entities.toReversed()],
])('two trains on one trip, with the punctual one %s in the feed', (_order, arrange) => {
  const feeds = {
    ctaTrips: arrange([
      createRunUpdate('401', [['30003', '12:11']]),
      createRunUpdate('402', [
        ['30004', '12:08'],
        ['30002', '12:18'],
      ]),
    ]),
    ctaPositions: arrange([
      createPosition(LOOP_TRAIN, '401', { stopId: '30003' }),
      createPosition(LOOP_TRAIN, '402', { stopId: '30004' }),
    ]),
  };

  test('are both on the board, and the punctual one keeps the trip', async () => {
    const api = await startWithFeeds('12:05', feeds);

    expect(await api.getDepartures('cta:40002')).toMatchObject([
      { vehicleId: '402', predictedAt: toIso('12:08'), headsign: 'Kimball' },
      { vehicleId: '401', predictedAt: toIso('12:11'), tripId: TRAIN_ID },
      { vehicleId: '401', predictedAt: toIso('12:31'), tripId: TRAIN_ID },
    ]);
  });

  test('each have their own position', async () => {
    const api = await startWithFeeds('12:05', feeds);
    // Positions join to the trip updates of an earlier poll.
    await api.publish(feeds);
    const [{ tripId: addedTripId }] = await api.getDepartures('cta:40002');

    expect(await api.getVehicle(TRAIN_ID)).toMatchObject({ vehicleId: '401' });
    expect(await api.getVehicle(addedTripId)).toMatchObject({ vehicleId: '402' });
  });
});
