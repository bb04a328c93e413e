import { loadConfig } from '../config.js';
import { toIso } from './support/fixtures.js';
import { cleanUp, FEED_PATHS, startTestServer } from './support/testServer.js';

afterEach(cleanUp);

const TOO_MANY_STOP_IDS = Array.from({ length: 41 }, (_, index) => `cta:${index}`).join();

test.each([
  ['', 'stopIds: is required once'],
  ['stopIds=,', 'stopIds: is empty'],
  ['stopIds=cta:1&stopIds=cta:2', 'stopIds: is required once'],
  [`stopIds=${TOO_MANY_STOP_IDS}`, 'stopIds: has 41 entries; the maximum is 40'],
  [`stopIds=${'x'.repeat(65)}`, 'stopIds: has an entry longer than 64 characters'],
  ['stopIds=cta:1&startTime=2027-01-12T12:00:00', 'startTime: is not an ISO 8601 time'],
  [`stopIds=cta:1&startTime=${toIso('11:40')}`, 'startTime: must be from 15 minutes ago'],
  [`stopIds=cta:1&startTime=${toIso('13:00', '2027-01-20')}`, 'startTime: must be from'],
])('a malformed query gets a 400 that names the parameter (%#)', async (query, message) => {
  const api = await startTestServer();

  const { body } = await api.client.get(`/v1/departures?${query}`).expect(400);

  expect(body).toEqual({
    error: { code: 'invalid_request', message: expect.stringContaining(message) },
  });
});

test('spaces and repeats in stopIds change nothing', async () => {
  const api = await startTestServer();

  expect(await api.getBoard(' cta:1, cta:1,cta:2,')).toEqual(await api.getBoard('cta:1,cta:2'));
});

test.each([
  ['/v1/unknown', 404, 'not_found'],
  ['/v1/trips/%E0%A4%A/vehicle', 400, 'invalid_request'],
])('%s gets a JSON error', async (url, status, code) => {
  const api = await startTestServer();

  const { body } = await api.client.get(url).expect(status);

  expect(body.error.code).toBe(code);
});

test('a board is compressed, not cacheable, and has security headers', async () => {
  const api = await startTestServer();

  const { headers } = await api.client
    .get('/v1/departures?stopIds=cta:1,cta:2,cta:3,cta:4')
    .set('Accept-Encoding', 'gzip, deflate, br');

  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test.each(['', 'identity', 'gzip;q=0'])(
  'a client that accepts "%s" gets plain JSON',
  async (encoding) => {
    const api = await startTestServer();

    const { body, headers } = await api.client
      .get('/v1/departures?stopIds=cta:1')
      .set('Accept-Encoding', encoding);

    expect(headers).not.toHaveProperty('content-encoding');
    expect(body.departures).toHaveLength(1);
  },
);

describe('rate limit', () => {
  const env = { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '1' };
  const getFrom = (api, address, url = '/v1/departures?stopIds=cta:1') =>
    api.client.get(url).set('X-Forwarded-For', address);

  test('an address past the limit gets a 429 with Retry-After', async () => {
    const api = await startTestServer({ env });
    await getFrom(api, '192.0.2.1').expect(200);

    const { body } = await getFrom(api, '192.0.2.1').expect(429).expect('Retry-After', /^\d+$/);

    expect(body.error.code).toBe('rate_limited');
  });

  test('another address and /health are not affected', async () => {
    const api = await startTestServer({ env });
    await getFrom(api, '192.0.2.1').expect(200);

    await getFrom(api, '192.0.2.2').expect(200);
    await getFrom(api, '192.0.2.1', '/health').expect(200);
  });
});

test('logs and /health hold route patterns, and no stop, trip, address or key', async () => {
  const api = await startTestServer();
  api.upstream.setResponse(FEED_PATHS.ctaTrips, (request) => request.socket.destroy());
  await api.server.pollFeeds();
  await api.getBoard('cta:40002');
  await api.getTrip('cta:20270112:22:1:43200');
  await api.client.get('/v1/cta:40002');

  const output = JSON.stringify(await api.getBody('/health')) + api.logLines.join('');

  expect(output).toContain('"route":"/v1/trips/:tripId/stop-times"');
  expect(output).not.toMatch(/cta(:|%3A)\d|127\.0\.0\.1|test-key|test-token/);
});

describe('configuration', () => {
  test('a blank variable takes its default', () => {
    expect(loadConfig({ PORT: ' ', CTA_API_KEY: '' })).toMatchObject({
      port: 3000,
      ctaApiKey: null,
      realtimePollMs: 20_000,
    });
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ NODE_ENV: 'production' }, 'TRUST_PROXY'],
    [{ CTA_REALTIME_URL: 'localhost' }, 'CTA_REALTIME_URL'],
    [{ HOLIDAY_TRAIN_SEASON: '2027-11-26' }, 'HOLIDAY_TRAIN_SEASON'],
    [{ HOLIDAY_BUS_DATES: '11/26/2027' }, 'HOLIDAY_BUS_DATES'],
  ])('%j is refused with a message that names %s', (env, variableName) => {
    expect(() => loadConfig(env)).toThrow(`${variableName}: `);
  });
});
