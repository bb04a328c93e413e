import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import pino from 'pino';
import request from 'supertest';
import { loadConfig } from '../../config.js';
import { createServer } from '../../createServer.js';
import { createCtaTables, createMetraTables, toInstant } from './fixtures.js';
import { createGtfsZip } from './gtfsZip.js';
import { createMockUpstream } from './mockUpstream.js';
import { encodeFeed } from './realtimeMessages.js';

export const FEED_PATHS = {
  ctaTrips: '/cta/TripUpdates.pb',
  ctaPositions: '/cta/VehiclePositions.pb',
  metraTrips: '/metra/tripupdates',
  metraPositions: '/metra/positions',
};

const cleanups = [];

/** Releases everything that this module started. Pass it to afterEach or afterAll. */
export async function cleanUp() {
  while (cleanups.length > 0) await cleanups.pop()();
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'catch312-test-'));
  cleanups.push(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function waitUntil(getCondition, timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  while (!(await getCondition())) {
    if (performance.now() > deadline)
      throw new Error(`The condition was false for ${timeoutMs} ms`);
    await setTimeout(10);
  }
}

/** Starts mock agencies, and returns them with the environment that points a server at them. */
export async function startAgencies({ cta = createCtaTables(), metra = createMetraTables() } = {}) {
  const upstream = await createMockUpstream();
  cleanups.push(upstream.close);
  upstream.setResponse('/cta.zip', await createGtfsZip(cta));
  upstream.setResponse('/metra.zip', await createGtfsZip(metra));
  const env = {
    PORT: '0',
    HOST: '127.0.0.1',
    CACHE_DIRECTORY: await createTemporaryDirectory(),
    CTA_GTFS_SOURCE: `${upstream.url}/cta.zip`,
    METRA_GTFS_SOURCE: `${upstream.url}/metra.zip`,
    CTA_REALTIME_URL: `${upstream.url}/cta`,
    METRA_REALTIME_URL: `${upstream.url}/metra`,
    CTA_ALERTS_URL: `${upstream.url}/alerts.aspx`,
    CTA_API_KEY: 'cta-test-key',
    METRA_API_TOKEN: 'metra-test-token',
    REALTIME_POLL_SECONDS: '3600',
    ALERTS_POLL_SECONDS: '3600',
  };
  return { upstream, env };
}

/** Starts the real server on mock agencies, with a clock that stands still at `now`. */
export async function startTestServer({
  now = toInstant('12:00'),
  env,
  agencies,
  storeVerifiers,
  ...tables
} = {}) {
  const { upstream, env: agencyEnv } = agencies ?? (await startAgencies(tables));
  let currentTime = now;
  const clock = { now: () => currentTime };
  const logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const config = loadConfig({ ...agencyEnv, ...env });
  const server = createServer({ config, clock, logger, storeVerifiers });
  const { port } = await server.start();
  cleanups.push(server.stop);
  await server.ready;
  const client = request(`http://127.0.0.1:${port}`);

  const getBody = async (url) => (await client.get(url).expect(200)).body;
  const getBoard = (stopIds, query = {}) =>
    getBody(`/v1/departures?${new URLSearchParams({ stopIds, ...query })}`);

  return {
    server,
    upstream,
    clock,
    client,
    logLines,
    getBody,
    getBoard,
    getDepartures: async (stopIds, query) => (await getBoard(stopIds, query)).departures,
    getTrip: (tripId) => getBody(`/v1/trips/${encodeURIComponent(tripId)}/stop-times`),
    getVehicle: async (tripId) =>
      (await getBody(`/v1/trips/${encodeURIComponent(tripId)}/vehicle`)).vehicle,

    setTime(time, date) {
      currentTime = toInstant(time, date);
    },

    /** Publishes entities by FEED_PATHS name, stamped with the clock's time, and polls them. */
    async publish(entitiesByFeed) {
      for (const [feedName, entities] of Object.entries(entitiesByFeed)) {
        upstream.setResponse(FEED_PATHS[feedName], encodeFeed(currentTime, entities));
      }
      await server.pollFeeds();
    },

    async replaceTimetable(agencyId, newTables) {
      const body = Buffer.isBuffer(newTables) ? newTables : await createGtfsZip(newTables);
      upstream.setResponse(`/${agencyId}.zip`, body);
      await server.timetableStore.refresh();
    },
  };
}

/** Starts a test server at a Chicago time and publishes live feeds; see `publish`. */
export async function startWithFeeds(time, entitiesByFeed, options) {
  const api = await startTestServer({ now: toInstant(time), ...options });
  await api.publish(entitiesByFeed);
  return api;
}
