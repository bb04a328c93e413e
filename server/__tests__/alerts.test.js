import {
  createCtaAlert,
  createMetraAlert,
  CTA_ALERTS_PATH,
  encodeCtaAlerts,
  publishAlerts,
} from './support/alertFeeds.js';
import { toIso } from './support/fixtures.js';
import { cleanUp, startTestServer } from './support/testServer.js';

afterEach(cleanUp);

const getIds = (alerts) => alerts.map(({ id }) => id);

test('a CTA alert is served as an Alert record with a plain-text body', async () => {
  const alerts = await publishAlerts(await startTestServer(), { cta: [createCtaAlert()] });

  expect(alerts).toEqual([
    {
      id: 'cta:1',
      effect: 'detour',
      header: 'Temporary Reroute',
      body: 'Buses use Halsted.',
      routeIds: ['cta:22'],
      stopIds: [],
      modes: null,
      url: null,
      activeFrom: toIso('09:00'),
      activeTo: null,
    },
  ]);
});

test('alerts that have not started or have ended are not served', async () => {
  const alerts = await publishAlerts(await startTestServer(), {
    cta: [
      createCtaAlert({ AlertId: '1', EventStart: '2027-01-12T12:01:00' }),
      createCtaAlert({ AlertId: '2', EventEnd: '2027-01-12T12:00:00' }),
      createCtaAlert({ AlertId: '3' }),
    ],
  });

  expect(getIds(alerts)).toEqual(['cta:3']);
});

test('a malformed alert is skipped and logged, and the rest are served', async () => {
  const api = await startTestServer();

  const alerts = await publishAlerts(api, {
    cta: [createCtaAlert({ EventStart: 'soon' }), null, createCtaAlert({ AlertId: '2' })],
    metra: [createMetraAlert({ header: '' }), createMetraAlert({ header: 'Bike policy' })],
  });

  expect(getIds(alerts)).toEqual(['metra:1', 'cta:2']);
  expect(api.logLines.filter((line) => line.includes('Skipped a malformed alert'))).toHaveLength(3);
});

describe.each([
  ['an HTTP error', (_request, response) => response.writeHead(500).end()],
  ['an HTML page', '<html>Maintenance</html>'],
  ['an error code', encodeCtaAlerts(undefined, { ErrorCode: '900' })],
  ['only malformed alerts', encodeCtaAlerts([{}, {}])],
])('when the feed answers with %s', (_name, failure) => {
  test('its last alerts stay until they end', async () => {
    const api = await startTestServer();
    await publishAlerts(api, {
      cta: [
        createCtaAlert({ EventEnd: '2027-01-12T13:00:00' }),
        createCtaAlert({ AlertId: '2', Headline: 'Open-ended' }),
      ],
    });
    api.upstream.setResponse(CTA_ALERTS_PATH, failure);

    const alertsBeforeEnd = await publishAlerts(api, {});
    api.setTime('13:00');
    const alertsAfterEnd = await publishAlerts(api, {});

    expect(getIds(alertsBeforeEnd)).toEqual(['cta:1', 'cta:2']);
    expect(getIds(alertsAfterEnd)).toEqual(['cta:2']);
  });
});

test('feedStatuses tells a failing feed from one that was never read', async () => {
  const api = await startTestServer();
  await publishAlerts(api, { cta: [] });
  api.upstream.setResponse(CTA_ALERTS_PATH, 'not JSON');

  await api.server.pollFeeds();
  await api.server.pollFeeds();

  expect((await api.getBody('/v1/alerts')).feedStatuses).toEqual({
    cta: 'stale',
    metra: 'unavailable',
  });
});

test('CTA alerts need no credential, and Metra is not polled without one', async () => {
  const api = await startTestServer({ env: { CTA_API_KEY: '', METRA_API_TOKEN: '' } });

  await publishAlerts(api, { cta: [createCtaAlert()] });

  expect((await api.getBody('/v1/alerts')).feedStatuses).toEqual({
    cta: 'live',
    metra: 'unconfigured',
  });
});

test('Metra’s copies for each line are merged', async () => {
  const alerts = await publishAlerts(await startTestServer(), {
    metra: ['BNSF', 'UP-N'].map((routeId) =>
      createMetraAlert({ routeId, header: `Metra Alert ${routeId} - Trains delayed by weather` }),
    ),
  });

  expect(alerts).toMatchObject([
    { header: 'Trains delayed by weather', routeIds: ['metra:BNSF', 'metra:UP-N'] },
  ]);
});

test('detours that share a summary and differ in their streets are not merged', async () => {
  const alerts = await publishAlerts(await startTestServer(), {
    cta: [
      createCtaAlert({ services: ['B9'], FullDescription: 'Buses use Damen.' }),
      createCtaAlert({ AlertId: '2', services: ['B50'], FullDescription: 'Buses use Western.' }),
    ],
  });

  expect(alerts.map(({ body }) => body)).toEqual(['Buses use Damen.', 'Buses use Western.']);
});

test('outages with the same text at two stations are not merged', async () => {
  const outage = { Impact: 'Elevator Status', Headline: 'Elevator at Western Out of Service' };

  const alerts = await publishAlerts(await startTestServer(), {
    cta: [
      createCtaAlert({ ...outage, services: ['T41480'] }),
      createCtaAlert({ ...outage, AlertId: '2', services: ['T40310'] }),
    ],
  });

  expect(alerts.map(({ stopIds }) => stopIds)).toEqual([['cta:41480'], ['cta:40310']]);
});

test('a Metra alert with no period keeps the time at which it was first seen', async () => {
  const api = await startTestServer();
  const metra = [createMetraAlert({ header: 'Trains delayed' })];
  await publishAlerts(api, { metra });
  api.setTime('12:30');

  expect(await publishAlerts(api, { metra })).toMatchObject([{ activeFrom: toIso('12:00') }]);
});

test('a Metra outage attaches to the station in its header, not to the alternative', async () => {
  const alerts = await publishAlerts(await startTestServer(), {
    metra: [
      createMetraAlert({ header: 'Lisle elevator out of service', description: 'Use Naperville.' }),
    ],
  });

  expect(alerts).toMatchObject([
    { effect: 'elevator_outage', stopIds: ['metra:LISLE'], routeIds: [] },
  ]);
});

test('an unchanged list is answered with 304', async () => {
  const api = await startTestServer();
  await publishAlerts(api, { cta: [createCtaAlert()] });
  const { headers } = await api.client.get('/v1/alerts');

  const response = await api.client.get('/v1/alerts').set('If-None-Match', headers.etag);

  expect(response.status).toBe(304);
});
