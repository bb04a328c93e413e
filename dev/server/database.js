import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { migrateDatabase } from '../../server/db/migrateDatabase.js';

/** The socket directories of Linux and macOS packages, then TCP. */
const LOCAL_HOSTS = ['/var/run/postgresql', '/tmp', 'localhost'];
const CONNECTION_TIMEOUT_MS = 3_000;

const SETUP_INSTRUCTIONS = `Start PostgreSQL (Linux: "sudo service postgresql start"; macOS: "brew services start postgresql")
with a role for your user (Linux: "sudo -u postgres createuser --createdb $USER"),
or set DATABASE_URL, for example to postgresql://user:password@localhost:5432/postgres.
The role must be allowed to create databases.`;

/** No PostgreSQL server could be used. The message tells the developer what to do. */
export class DatabaseSetupError extends Error {
  name = 'DatabaseSetupError';

  constructor(summary) {
    super(`${summary}\n${SETUP_INSTRUCTIONS}`);
  }
}

async function runQuery(databaseUrl, text, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function getCandidateUrls(env) {
  if (env.DATABASE_URL) return [env.DATABASE_URL];
  const user = encodeURIComponent(env.PGUSER ?? userInfo().username);
  const hosts = env.PGHOST ? [env.PGHOST] : LOCAL_HOSTS;
  return hosts.map((host) => `postgresql://${user}@${encodeURIComponent(host)}/postgres`);
}

async function findServerUrl(env) {
  const reasons = [];
  for (const url of getCandidateUrls(env)) {
    try {
      await runQuery(url, 'SELECT 1');
      return url;
    } catch (error) {
      reasons.push(error.message || error.code);
    }
  }
  throw new DatabaseSetupError(`Cannot connect to PostgreSQL: ${reasons.join('; ')}.`);
}

async function createDatabaseIfMissing(serverUrl, name) {
  const rows = await runQuery(serverUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length > 0) return;
  try {
    await runQuery(serverUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    throw new DatabaseSetupError(`Cannot create the database ${name}: ${error.message}.`);
  }
}

/**
 * Creates the database `name` unless it exists, on the server of DATABASE_URL or else the local
 * one, and migrates it. Returns `{ url, query, drop }`, or throws a DatabaseSetupError.
 */
export async function prepareDatabase({ name, env = process.env, shouldMigrate = true }) {
  const serverUrl = await findServerUrl(env);
  await createDatabaseIfMissing(serverUrl, name);
  const url = new URL(serverUrl);
  url.pathname = name;
  if (shouldMigrate) await migrateDatabase(url.href);
  return {
    url: url.href,
    query: (text, values) => runQuery(url.href, text, values),
    drop: () =>
      runQuery(serverUrl, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  };
}

/** Creates an empty database with a unique name, so that test runs can overlap. */
export function createTestDatabase(options) {
  return prepareDatabase({ name: `catch312_test_${randomBytes(6).toString('hex')}`, ...options });
}
