import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 3_000;
const MIGRATION_TIMEOUT_MS = 60_000;

/**
 * Applies the pending migrations and returns their names. Replicas that start together queue on an
 * advisory lock, so each migration runs once.
 */
export async function migrateDatabase(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: MIGRATION_TIMEOUT_MS,
  });
  // A lost connection also rejects the pending query. An unhandled event would end the process.
  client.on('error', () => {});
  await client.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
