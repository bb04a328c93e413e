import { once } from 'node:events';
import pino from 'pino';

import { DatabaseSetupError, prepareDatabase } from '../server/database.js';
import { startDevServer } from '../server/startDevServer.js';
import { buildDevData } from './buildDevData.js';
import { spawnExpo } from './expo.js';

const DATABASE_NAME = 'catch312_dev';

async function findDatabaseUrl(env) {
  try {
    return (await prepareDatabase({ name: DATABASE_NAME, env })).url;
  } catch (error) {
    if (!(error instanceof DatabaseSetupError)) throw error;
    console.warn(`\n${error.message}\nUntil then, Premium and trip sharing are unavailable.\n`);
    return undefined;
  }
}

function describeAgency(source, credential) {
  return `${source || 'sample timetable'}, ${credential ? 'live feeds' : 'simulated vehicles'}`;
}

function printSummary({ isPhone, metroPort, devServer, env }) {
  const opening = isPhone
    ? 'Scan the QR code below with a development build on this network.'
    : `Open http://localhost:${metroPort}`;
  console.log(`
  Catch 312 is running. ${opening}

  Server  ${devServer.url}
  CTA     ${describeAgency(env.CTA_GTFS_SOURCE, env.CTA_API_KEY)}
  Metra   ${describeAgency(env.METRA_GTFS_SOURCE, env.METRA_API_TOKEN)}
  Map     ${env.BASEMAP_SOURCES || 'sample basemap'}

  The first load bundles the app, which takes about a minute. Press Ctrl+C to stop.
`);
}

/** Runs the dev server and Metro until Metro exits or a signal arrives. Resolves to an exit code. */
export async function runPreview({ isPhone, serverPort, metroPort, env }) {
  await buildDevData({ env, onBuildStart: () => console.log('Building the stop list and map…') });
  const databaseUrl = await findDatabaseUrl(env);
  console.log('Importing the timetables…');
  const devServer = await startDevServer({
    port: serverPort,
    host: isPhone ? '0.0.0.0' : undefined,
    env,
    databaseUrl,
    logger: pino({ level: env.LOG_LEVEL ?? 'warn' }),
  });
  printSummary({ isPhone, metroPort, devServer, env });

  const metro = spawnExpo({
    entryName: isPhone ? 'phone' : 'browser',
    args: ['start', '--port', String(metroPort), isPhone ? '--dev-client' : '--localhost'],
    env: { EXPO_PUBLIC_DEV_SERVER_PORT: String(devServer.port) },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill(signal));
  const [exitCode] = await once(metro, 'exit');
  await devServer.stop();
  return exitCode ?? 0;
}
