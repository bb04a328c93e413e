import { createTestDatabase } from '../../../../dev/server/database.js';
import { createCluster } from './replica.js';

/** Gives each test of a file an empty database and a cluster with one `replica`. */
export function setUpCluster() {
  const context = {};

  beforeAll(async () => {
    context.database = await createTestDatabase();
  });

  beforeEach(async () => {
    await context.database.query(
      'TRUNCATE entitlements, shares, failed_attempts, telemetry_counts',
    );
    Object.assign(context, createCluster({ databaseUrl: context.database.url }));
    context.replica = context.startReplica();
  });

  afterEach(() => context.stop());

  afterAll(() => context.database.drop());

  return context;
}
