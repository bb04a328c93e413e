import { createTestDatabase } from '../../../dev/server/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createCluster, getFailure } from './support/replica.js';

const DATABASE_UNAVAILABLE = { status: 503, code: 'database_unavailable' };

let database;
let proxy;
let cluster;

beforeEach(async () => {
  database = await createTestDatabase({ shouldMigrate: false });
  proxy = await startDatabaseProxy(database.url);
  cluster = createCluster({ databaseUrl: proxy.url });
});

afterEach(async () => {
  await cluster.stop();
  proxy.close();
  await database.drop();
});

test('every database route answers 503 without DATABASE_URL', async () => {
  const replica = cluster.startReplica({ databaseUrl: null });

  const responses = await Promise.all([
    replica.postPurchase(),
    replica.getEntitlement('CODE'),
    replica.postShare('CODE'),
    replica.getShare('CODE'),
    replica.postTelemetry({ counts: { app_opened: 1 } }),
  ]);

  expect(responses.map(getFailure)).toEqual(Array(5).fill(DATABASE_UNAVAILABLE));
});

test('replicas that start together both migrate and serve', async () => {
  const replicas = [cluster.startReplica(), cluster.startReplica(), cluster.startReplica()];

  await Promise.all(replicas.map(({ services }) => services.start()));

  expect(replicas.map(({ services }) => services.getHealth().database)).toEqual(['up', 'up', 'up']);
});

test('a server that starts during an outage migrates when PostgreSQL returns', async () => {
  proxy.refuseConnections();
  const replica = cluster.startReplica();
  await replica.services.start();

  proxy.forwardTraffic();

  expect((await replica.postPurchase()).status).toBe(200);
});

describe('when PostgreSQL stops', () => {
  let replica;
  let code;

  beforeEach(async () => {
    replica = cluster.startReplica();
    code = await replica.subscribe();
    proxy.refuseConnections();
  });

  test('a subscriber gets 503, not the free tier', async () => {
    expect(getFailure(await replica.getEntitlement(code))).toEqual(DATABASE_UNAVAILABLE);
  });

  test('health reports it', async () => {
    await replica.services.deleteExpiredRows();

    expect(replica.services.getHealth()).toEqual({ database: 'down' });
  });

  test('it is logged once, without its address', async () => {
    await replica.getEntitlement(code);
    await replica.getEntitlement(code);

    const outageLines = cluster.logLines.filter((line) => line.includes('unavailable'));

    expect(outageLines).toEqual([expect.not.stringContaining('127.0.0.1')]);
  });

  test('the subscriber is served again once it returns', async () => {
    await replica.getEntitlement(code);
    proxy.forwardTraffic();

    expect((await replica.getEntitlement(code)).body.entitlement.tier).toBe('premium');
  });
});

test('a query that PostgreSQL never answers times out, and the next one succeeds', async () => {
  const replica = cluster.startReplica();
  const code = await replica.subscribe();

  proxy.discardTraffic();
  const timedOutResponse = await replica.getEntitlement(code);
  proxy.forwardTraffic();
  const nextResponse = await replica.getEntitlement(code);

  expect([timedOutResponse.status, nextResponse.status]).toEqual([503, 200]);
});
