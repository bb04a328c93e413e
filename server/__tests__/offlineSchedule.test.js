import { createFakePurchase } from '../../dev/fakes/fakePurchase.js';
import { createTestDatabase } from '../../dev/server/database.js';
import {
  createFakeStoreVerifiers,
  DEV_RECOVERY_CODE_SECRET,
} from '../../dev/server/fakeStoreVerifier.js';
import {
  createBusTrip,
  createCtaTables,
  createLoopTrip,
  createService,
  toInstant,
  toIso,
} from './support/fixtures.js';
import { cleanUp, startTestServer } from './support/testServer.js';

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterEach(cleanUp);
afterAll(() => database.drop());

const TRIPS = [
  createLoopTrip('late', '24:10'),
  createLoopTrip('noon', '12:00'),
  createLoopTrip('owl', '01:00', { service_id: 'tuesday' }),
  createBusTrip('bus', '12:00'),
];
const calendar = [
  createService('daily', '1111111', '20270101', '20270113'),
  createService('tuesday', '0100000', '20270101', '20270113'),
];

async function startAsSubscriber() {
  const api = await startTestServer({
    cta: createCtaTables(TRIPS, { calendar }),
    env: { DATABASE_URL: database.url, RECOVERY_CODE_SECRET: DEV_RECOVERY_CODE_SECRET },
    storeVerifiers: createFakeStoreVerifiers({ clock: { now: () => toInstant('12:00') } }),
  });
  const { body } = await api.client
    .post('/v1/entitlements')
    .send(createFakePurchase({ subscriptionId: 'rider' }));
  const download = () =>
    api.client.get('/v1/offline-schedule').auth(body.entitlement.customerCode, { type: 'bearer' });
  return { ...api, download };
}

test('the schedule needs a recovery code', async () => {
  const api = await startAsSubscriber();

  await api.client.get('/v1/offline-schedule').expect(401);
});

test('a header gives the size of the schedule before compression', async () => {
  const api = await startAsSubscriber();

  const { headers, text } = await api.download().expect(200);

  expect(headers['x-uncompressed-length']).toBe(String(Buffer.byteLength(text)));
});

test('a day pattern has the L departures by station and headsign, in time order', async () => {
  const api = await startAsSubscriber();

  const { body } = await api.download().expect(200);

  const [patternIndex] = body.dates[0].patternIndexes;
  expect(body.patterns[patternIndex]).toEqual({
    'cta:40001': [{ routeId: 'cta:Brn', headsign: 'Loop', times: [43_200, 87_000] }],
    'cta:40002': [
      { routeId: 'cta:Brn', headsign: 'Loop', times: [43_800, 87_600] },
      { routeId: 'cta:Brn', headsign: 'Kimball', times: [45_000, 88_800] },
    ],
    'cta:40003': [{ routeId: 'cta:Brn', headsign: 'Kimball', times: [44_400, 88_200] }],
  });
});

test('the dates run from yesterday to the last service date', async () => {
  const api = await startAsSubscriber();

  const { body } = await api.download();

  expect(
    body.dates.map(({ date, startsAt, patternIndexes }) => [date, startsAt, patternIndexes.length]),
  ).toEqual([
    ['2027-01-11', toIso('00:00', '2027-01-11'), 1],
    ['2027-01-12', toIso('00:00', '2027-01-12'), 2],
    ['2027-01-13', toIso('00:00', '2027-01-13'), 1],
  ]);
  expect(body.validThrough).toBe(toIso('23:59:59', '2027-01-13'));
});

test('the version changes with the timetable, not with the date', async () => {
  const api = await startAsSubscriber();
  const getVersion = async () => (await api.download()).body.version;
  const version = await getVersion();

  api.setTime('12:00', '2027-01-13');
  expect(await getVersion()).toBe(version);

  await api.replaceTimetable('cta', createCtaTables(TRIPS.slice(1), { calendar }));
  expect(await getVersion()).not.toBe(version);
});

test('an expired timetable gives a 503', async () => {
  const api = await startAsSubscriber();
  api.setTime('12:00', '2027-01-14');

  const { body } = await api.download().expect(503);

  expect(body.error.code).toBe('timetable_unavailable');
});
