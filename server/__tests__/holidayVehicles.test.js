import { toInstant, toIso } from './support/fixtures.js';
import { createPosition } from './support/realtimeMessages.js';
import { cleanUp, startTestServer } from './support/testServer.js';

afterEach(cleanUp);

const BUS = { tripId: 'bus1', routeId: '22' };
const TRAIN = { tripId: 'loop1', routeId: 'Brn' };
const HOLIDAY_POSITIONS = [
  createPosition(TRAIN, '1225', { stopId: '30005' }),
  createPosition(BUS, '4374'),
];
const SEASON = {
  HOLIDAY_TRAIN_SEASON: '2027-01-10/2027-01-13',
  HOLIDAY_BUS_DATES: '2027-01-12, 2027-01-20',
};

async function startWithPositions(ctaPositions, { date, env } = {}) {
  const api = await startTestServer({ now: toInstant('12:15', date), env: { ...SEASON, ...env } });
  await api.publish({ ctaPositions });
  return { ...api, getVehicles: async () => (await api.getBody('/v1/holiday-vehicles')).vehicles };
}

test('the train and the bus are found by number, with their route and current headsign', async () => {
  const api = await startWithPositions(HOLIDAY_POSITIONS);

  expect(await api.getVehicles()).toMatchObject([
    {
      kind: 'train',
      tripId: 'cta:20270112:Brn:30001:43200',
      routeId: 'cta:Brn',
      headsign: 'Kimball',
      lat: 41.875,
      updatedAt: toIso('12:15'),
    },
    { kind: 'bus', vehicleId: '4374', routeId: 'cta:22', headsign: 'Harrison' },
  ]);
});

test.each([
  ['2027-01-09', []],
  ['2027-01-13', ['train']],
  ['2027-01-20', ['bus']],
])('on %s the running vehicles are %j', async (date, kinds) => {
  const api = await startWithPositions(HOLIDAY_POSITIONS, { date });

  expect((await api.getVehicles()).map(({ kind }) => kind)).toEqual(kinds);
});

test("a bus with the train's run number is not the train", async () => {
  const api = await startWithPositions([createPosition(BUS, '1225')]);

  expect(await api.getVehicles()).toEqual([]);
});

test('the numbers are configurable', async () => {
  const api = await startWithPositions([createPosition(BUS, '8000')], {
    env: { HOLIDAY_BUS_NUMBER: '8000' },
  });

  expect(await api.getVehicles()).toMatchObject([{ kind: 'bus' }]);
});

test('a train on an extra trip is listed once, on its latest trip', async () => {
  const api = await startWithPositions([createPosition(TRAIN, '1225')]);
  api.setTime('12:16');
  await api.publish({ ctaPositions: [createPosition({ ...TRAIN, tripId: 'extra' }, '1225')] });

  expect(await api.getVehicles()).toMatchObject([{ tripId: 'cta:20270112:Brn:added:extra' }]);
});

test('a stale position is not served', async () => {
  const api = await startWithPositions(HOLIDAY_POSITIONS);
  api.setTime('12:19');

  expect(await api.getVehicles()).toEqual([]);
});
