import pg from 'pg';
import { HttpError } from '../errors.js';
import { migrateDatabase } from './migrateDatabase.js';

const CONNECTION_TIMEOUT_MS = 3_000;
const QUERY_TIMEOUT_MS = 3_000;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE = /^(08|53|57)/;

const createUnavailableError = () =>
  new HttpError(503, 'database_unavailable', 'The database is unavailable; retry later');

function createUnconfiguredDatabase() {
  return {
    query: () => Promise.reject(createUnavailableError()),
    getState: () => 'unconfigured',
    close: async () => {},
  };
}

/**
 * Returns a connection pool whose `query` resolves to rows, and rejects with a 503 while PostgreSQL
 * is unset or unreachable. The first query that reaches PostgreSQL migrates it, so a server that
 * starts during an outage recovers without a restart.
 */
export function createDatabase({ databaseUrl, logger }) {
  if (!databaseUrl) return createUnconfiguredDatabase();

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  let state = null;
  let migration = null;

  // Only the code is logged: a message can hold an address or a row's values.
  function markDown(error) {
    if (state !== 'down') logger.error({ errorCode: error.code }, 'PostgreSQL is unavailable');
    state = 'down';
  }

  function markUp() {
    if (state !== 'up') logger.info('PostgreSQL is available');
    state = 'up';
  }

  async function ensureMigrated() {
    migration ??= migrateDatabase(databaseUrl);
    try {
      await migration;
    } catch (error) {
      migration = null;
      markDown(error);
      throw createUnavailableError();
    }
  }

  async function query(text, values) {
    await ensureMigrated();
    try {
      const { rows } = await pool.query(text, values);
      markUp();
      return rows;
    } catch (error) {
      if (error instanceof pg.DatabaseError && !OUTAGE_SQLSTATE.test(error.code)) {
        throw new Error(`Query failed with SQLSTATE ${error.code}: ${text}`);
      }
      markDown(error);
      throw createUnavailableError();
    }
  }

  pool.on('error', markDown);

  return {
    query,
    getState: () => state ?? 'down',
    close: async () => {
      if (!pool.ending) await pool.end();
    },
  };
}
