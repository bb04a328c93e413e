import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import cors from 'cors';
import pino from 'pino';

import { loadConfig } from '../../server/config.js';
import { createServer } from '../../server/createServer.js';
import { getChicagoDate, toDate, toDayNumber } from '../../server/timetable/serviceDates.js';
import { writeSampleFeeds } from '../sample/writeSampleFeeds.js';
import { createAgencySimulator } from '../simulator/createAgencySimulator.js';
import { createSimulatorApp, getSimulatorEnv } from '../simulator/createSimulatorApp.js';
import { createControlClient } from './controlClient.js';
import { createControlRoutes } from './controlRoutes.js';
import { createFakeStoreVerifiers, DEV_RECOVERY_CODE_SECRET } from './fakeStoreVerifier.js';
import { createMovableClock } from './movableClock.js';
import { createStandInRoutes } from './standInRoutes.js';

const LOOPBACK_HOST = '127.0.0.1';
const HOLIDAY_DAY_COUNT = 30;

/** The server looks for the holiday vehicles only in season, so the season starts today. */
function getHolidayEnv(now) {
  const firstDay = toDayNumber(getChicagoDate(now));
  const dates = Array.from({ length: HOLIDAY_DAY_COUNT }, (_, index) => toDate(firstDay + index));
  return {
    HOLIDAY_TRAIN_SEASON: `${dates[0]}/${dates.at(-1)}`,
    HOLIDAY_BUS_DATES: dates.join(','),
  };
}

/** Fills in the sample network for each agency whose GTFS source `env` does not give. */
async function getSourceEnv(env, { outputDirectory, now }) {
  if (env.CTA_GTFS_SOURCE && env.METRA_GTFS_SOURCE) return {};
  const { ctaZipPath, metraZipPath } = await writeSampleFeeds({ outputDirectory, now });
  return {
    CTA_GTFS_SOURCE: env.CTA_GTFS_SOURCE || ctaZipPath,
    METRA_GTFS_SOURCE: env.METRA_GTFS_SOURCE || metraZipPath,
  };
}

/** An agency is simulated unless `env` has its credential. */
function getFeedEnv(env, simulatorUrl, now) {
  const simulatorEnv = getSimulatorEnv(simulatorUrl);
  return {
    ...(!env.CTA_API_KEY && { ...simulatorEnv.cta, ...getHolidayEnv(now) }),
    ...(!env.METRA_API_TOKEN && simulatorEnv.metra),
  };
}

/**
 * Starts the real server against the agency simulator, and resolves once it serves live data.
 * `env` holds the server's variables; nothing is read from process.env. `startsAt` (epoch ms) and
 * `isPaused` set the clock.
 */
export async function startDevServer({
  port = 0,
  host = LOOPBACK_HOST,
  env = {},
  databaseUrl,
  startsAt,
  isPaused,
  logger = pino({ level: 'silent' }),
} = {}) {
  const clock = createMovableClock({ startsAt, isPaused });
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'catch312-dev-'));
  let server;

  const simulator = createAgencySimulator({
    clock,
    getTimetable: (agencyId) => server.timetableStore.getTimetable(agencyId),
  });
  const simulatorServer = createSimulatorApp(simulator).listen(0, LOOPBACK_HOST);

  async function stop() {
    await server?.stop();
    simulatorServer.close();
    simulatorServer.closeAllConnections();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  try {
    await once(simulatorServer, 'listening');
    const simulatorUrl = `http://${LOOPBACK_HOST}:${simulatorServer.address().port}`;
    const { scenario } = simulator;
    server = createServer({
      config: loadConfig({
        CACHE_DIRECTORY: path.join(temporaryDirectory, 'cache'),
        RECOVERY_CODE_SECRET: DEV_RECOVERY_CODE_SECRET,
        ...env,
        ...(await getSourceEnv(env, { outputDirectory: temporaryDirectory, now: clock.now() })),
        ...getFeedEnv(env, simulatorUrl, clock.now()),
        PORT: String(port),
        HOST: host,
        DATABASE_URL: databaseUrl,
      }),
      clock,
      logger,
      storeVerifiers: createFakeStoreVerifiers({ clock }),
      middleware: [
        cors({ exposedHeaders: 'X-Uncompressed-Length' }),
        createControlRoutes({ clock, scenario, pollFeeds: () => server.pollFeeds() }),
        createStandInRoutes({ clock, scenario }),
      ],
    });

    const address = await server.start();
    await server.ready;
    // The first polls can precede the import, while the simulator has nothing to run.
    await server.pollFeeds();
    const url = `http://${LOOPBACK_HOST}:${address.port}`;
    return { url, port: address.port, clock, control: createControlClient(url), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
