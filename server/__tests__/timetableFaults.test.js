import { MAX_ZIP_BYTES } from '../timetable/gtfsArchive.js';
import {
  createBusTrip,
  createCtaTables,
  createService,
  toInstant,
  toIso,
} from './support/fixtures.js';
import { createGtfsZip } from './support/gtfsZip.js';
import { createTripUpdate } from './support/realtimeMessages.js';
import { cleanUp, startAgencies, startTestServer, waitUntil } from './support/testServer.js';

afterEach(cleanUp);

const createLaterTables = (tables) => createCtaTables([createBusTrip('later', '12:30')], tables);
const getFirstTime = async (api) => (await api.getDepartures('cta:1'))[0]?.scheduledAt;
const getTimetableHealth = async (api) => (await api.getBody('/health')).agencies.cta.timetable;

test('a new version is picked up on schedule', async () => {
  const api = await startTestServer({ env: { TIMETABLE_REFRESH_SECONDS: '0.05' } });

  api.upstream.setResponse('/cta.zip', await createGtfsZip(createLaterTables()));
  await waitUntil(async () => (await getFirstTime(api)) !== toIso('12:00'));

  expect(await getFirstTime(api)).toBe(toIso('12:30'));
});

test('a new version is picked up early when the live feed stops matching', async () => {
  const api = await startTestServer({ now: toInstant('11:50') });
  api.upstream.setResponse('/cta.zip', await createGtfsZip(createLaterTables()));
  api.setTime('12:00');

  await api.publish({
    ctaTrips: [createTripUpdate({ tripId: 'later', routeId: '22' }, [['1', '12:31']])],
  });
  await waitUntil(async () => (await getFirstTime(api)) !== toIso('12:00'));
  await api.server.pollFeeds();

  expect(await api.getDepartures('cta:1')).toMatchObject([
    { scheduledAt: toIso('12:30'), predictedAt: toIso('12:31') },
  ]);
});

test('a refresh is a conditional request', async () => {
  const agencies = await startAgencies();
  const zip = await createGtfsZip(createCtaTables());
  agencies.upstream.setResponse('/cta.zip', ({ headers }, response) =>
    headers['if-none-match'] === '"v1"'
      ? response.writeHead(304).end()
      : response.writeHead(200, { ETag: '"v1"' }).end(zip),
  );
  const api = await startTestServer({ agencies });

  await api.server.timetableStore.refresh();

  expect(api.upstream.getRequests('/cta.zip').at(-1).headers['if-none-match']).toBe('"v1"');
  expect(await getTimetableHealth(api)).toMatchObject({ status: 'current', lastError: null });
});

test.each([
  ['an HTML page', async () => Buffer.from('<html>Not found</html>'), 'not a complete zip'],
  [
    'a truncated zip',
    async () => (await createGtfsZip(createLaterTables())).subarray(0, 600),
    'not a complete zip',
  ],
  ['a feed with no trips', async () => createCtaTables([]), 'no trips'],
  [
    'a feed with no service today',
    async () => createLaterTables({ calendar: [createService('daily', '1111111', '20270113')] }),
    'no service on 2027-01-12',
  ],
])('%s never replaces a good timetable', async (_name, createBody, expectedError) => {
  const api = await startTestServer();

  await api.replaceTimetable('cta', await createBody());

  expect(await getFirstTime(api)).toBe(toIso('12:00'));
  expect((await getTimetableHealth(api)).lastError).toMatch(expectedError);
});

test('a version published early takes over on its first service date', async () => {
  const api = await startTestServer();
  await api.replaceTimetable(
    'cta',
    createLaterTables({ calendar: [createService('daily', '1111111', '20270113')] }),
  );

  api.setTime('12:00', '2027-01-13');
  await api.server.timetableStore.refresh();

  expect(await getFirstTime(api)).toBe(toIso('12:30', '2027-01-13'));
});

test('a download past the size limit is refused from its Content-Length', async () => {
  const api = await startTestServer();
  api.upstream.setResponse('/cta.zip', (_request, response) =>
    response.writeHead(200, { 'Content-Length': MAX_ZIP_BYTES + 1 }).flushHeaders(),
  );

  await api.server.timetableStore.refresh();

  expect((await getTimetableHealth(api)).lastError).toMatch(`the maximum is ${MAX_ZIP_BYTES}`);
});

test('a timetable is replaced under load with no failed or empty response', async () => {
  const api = await startTestServer();
  const times = new Set();
  let isReplaced = false;
  async function requestUntilReplaced() {
    while (!isReplaced) times.add(await getFirstTime(api));
    times.add(await getFirstTime(api));
  }

  const clients = Array.from({ length: 4 }, requestUntilReplaced);
  await api.replaceTimetable('cta', createLaterTables());
  isReplaced = true;
  await Promise.all(clients);

  expect([...times]).toEqual([toIso('12:00'), toIso('12:30')]);
});

test('the server restarts from its cache with both agencies down', async () => {
  const agencies = await startAgencies();
  const firstRun = await startTestServer({ agencies });
  await firstRun.replaceTimetable('cta', Buffer.from('<html></html>'));
  await firstRun.server.stop();
  for (const zipPath of ['/cta.zip', '/metra.zip'])
    agencies.upstream.setResponse(zipPath, () => {});

  const api = await startTestServer({ agencies });

  expect(await api.getDepartures('cta:1,metra:AURORA')).toHaveLength(2);
});

test("one agency's missing timetable leaves the other untouched", async () => {
  const api = await startTestServer({ cta: {} });

  expect(await api.getBoard('cta:1,metra:AURORA')).toMatchObject({
    departures: [{ stopId: 'metra:AURORA' }],
    unknownStopIds: [],
    feedStatuses: { cta: { hasTimetable: false }, metra: { hasTimetable: true } },
  });
  expect(await getTimetableHealth(api)).toMatchObject({ status: 'missing' });
});

test('a trip of an agency with no timetable gets a 503, not a 404', async () => {
  const api = await startTestServer({ cta: {} });

  const { body } = await api.client.get('/v1/trips/cta:20270112:22:1:43200/stop-times').expect(503);

  expect(body.error.code).toBe('timetable_unavailable');
});

test('/health answers 503 while there is no timetable at all', async () => {
  const api = await startTestServer({ cta: {}, metra: {} });

  const { body } = await api.client.get('/health').expect(503);

  expect(body.status).toBe('unavailable');
});

test('an expired timetable loads, and shows in /health and feedStatuses', async () => {
  const api = await startTestServer({ now: toInstant('12:00', '2028-01-01') });

  expect(await api.getBody('/health')).toMatchObject({
    status: 'degraded',
    agencies: { cta: { timetable: { status: 'expired', lastDate: '2027-12-31' } } },
  });
  expect((await api.getBoard('cta:1')).feedStatuses.cta.hasTimetable).toBe(false);
});

test("a window that starts after the timetable's end has no timetable", async () => {
  const api = await startTestServer({ now: toInstant('12:00', '2027-12-30') });

  const board = await api.getBoard('cta:1', { startTime: toIso('12:00', '2028-01-02') });

  expect(board.feedStatuses.cta.hasTimetable).toBe(false);
});
