import { toIso } from './support/fixtures.js';
import { createTripUpdate, encodeFeed } from './support/realtimeMessages.js';
import { cleanUp, FEED_PATHS, startTestServer, waitUntil } from './support/testServer.js';

afterEach(cleanUp);

const FEEDS = {
  ctaTrips: [createTripUpdate({ tripId: 'bus1' }, [['3', '12:22']])],
  metraTrips: [createTripUpdate({ tripId: 'BNSF_BN1200_V4_A' }, [['LISLE', '12:24']])],
};

function sendEndlessBody(_request, response) {
  const chunk = Buffer.alloc(1 << 20);
  response.on('drain', () => response.write(chunk)).write(chunk);
}

const FAULTS = [
  ['hangs', () => () => {}, 'No complete response'],
  ['answers 500', () => (_request, response) => response.writeHead(500).end(), 'HTTP 500'],
  ['drops the connection', () => (request) => request.socket.destroy(), 'fetch failed'],
  ['sends HTML', () => '<!DOCTYPE html><h1>Maintenance</h1>', 'XML or HTML'],
  [
    'sends an XML error with HTTP 200',
    () => '<?xml version="1.0"?><errCd>100</errCd>',
    'errCd 100',
  ],
  ['sends garbage', () => Buffer.from([10, 200, 3, 255, 255]), 'not GTFS-Realtime'],
  ['sends nothing', () => '', 'no header timestamp'],
  ['sends an endless body', () => sendEndlessBody, /exceeds the maximum|No complete response/],
  ['freezes its timestamp', (now) => encodeFeed(now, []), /^null$/],
  ['is stamped in the future', (now) => encodeFeed(now * 1000, []), 'in the future'],
];

describe.each([
  { agencyId: 'cta', stopId: 'cta:3', otherAgencyId: 'metra' },
  { agencyId: 'metra', stopId: 'metra:LISLE', otherAgencyId: 'cta' },
])('$agencyId', ({ agencyId, stopId, otherAgencyId }) => {
  test.each(FAULTS)(
    'while the feed %s, riders get scheduled times and the other agency stays live',
    async (_name, createResponse, expectedError) => {
      const api = await startTestServer({ env: { UPSTREAM_TIMEOUT_SECONDS: '1' } });
      await api.publish(FEEDS);
      for (const feedName of ['Trips', 'Positions']) {
        api.upstream.setResponse(FEED_PATHS[agencyId + feedName], createResponse(api.clock.now()));
      }

      api.setTime('12:04');
      await api.publish({ [`${otherAgencyId}Trips`]: [] });

      expect(await api.getBoard(stopId)).toMatchObject({
        departures: [{ scheduledAt: toIso('12:20'), predictedAt: null, realtime: false }],
        feedStatuses: {
          [agencyId]: { status: 'unavailable' },
          [otherAgencyId]: { status: 'live' },
        },
      });
      const { tripUpdates, positions } = (await api.getBody('/health')).agencies[agencyId];
      expect(String(tripUpdates.lastError)).toMatch(expectedError);
      expect(String(positions.lastError)).toMatch(expectedError);
    },
  );
});

test('live times return by themselves after an outage', async () => {
  const api = await startTestServer({ env: { REALTIME_POLL_SECONDS: '0.02' } });
  await waitUntil(() => api.upstream.getRequests(FEED_PATHS.ctaTrips).length > 3);

  api.upstream.setResponse(FEED_PATHS.ctaTrips, encodeFeed(api.clock.now(), FEEDS.ctaTrips));
  await waitUntil(async () => (await api.getDepartures('cta:3'))[0].realtime);

  expect((await api.getBody('/health')).agencies.cta.tripUpdates).toMatchObject({
    status: 'live',
    lastError: null,
  });
});

test('a single 500 is retried within the poll', async () => {
  const api = await startTestServer();
  api.upstream.setResponse(FEED_PATHS.metraTrips, (_request, response) => {
    api.upstream.setResponse(FEED_PATHS.metraTrips, encodeFeed(api.clock.now(), FEEDS.metraTrips));
    response.writeHead(500).end();
  });

  await api.server.pollFeeds();

  expect(await api.getDepartures('metra:LISLE')).toMatchObject([{ realtime: true }]);
});

test('an older copy of the feed does not replace a newer one', async () => {
  const api = await startTestServer();
  await api.publish(FEEDS);
  const olderUpdate = createTripUpdate({ tripId: 'bus1' }, [['3', '12:29']]);
  api.upstream.setResponse(
    FEED_PATHS.ctaTrips,
    encodeFeed(api.clock.now() - 30_000, [olderUpdate]),
  );

  await api.server.pollFeeds();

  expect(await api.getDepartures('cta:3')).toMatchObject([{ predictedAt: toIso('12:22') }]);
});

test("riders' requests cause no upstream request", async () => {
  const api = await startTestServer();
  const requestCount = api.upstream.getRequestCount();

  await Promise.all(['cta:1', 'cta:404', 'metra:LISLE'].map((stopId) => api.getBoard(stopId)));
  await api.getTrip('cta:20270112:22:1:43200');
  await api.getBody('/v1/alerts');

  expect(api.upstream.getRequestCount()).toBe(requestCount);
});
