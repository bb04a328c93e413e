import { once } from 'node:events';
import { createServer } from 'node:net';
import { createTestDatabase, prepareDatabase } from '../database.js';

test('preparing an existing database keeps its rows', async () => {
  const database = await createTestDatabase();
  await database.query(`INSERT INTO telemetry_counts VALUES ('2027-01-11', 'app_opened', 1)`);

  const reopened = await prepareDatabase({ name: new URL(database.url).pathname.slice(1) });
  const rows = await reopened.query('SELECT event_name FROM telemetry_counts');
  await database.drop();

  expect(rows).toEqual([{ event_name: 'app_opened' }]);
});

test('an unreachable server gives instructions', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const env = { DATABASE_URL: `postgresql://user@127.0.0.1:${server.address().port}/postgres` };

  const error = await prepareDatabase({ name: 'unused', env }).catch((reason) => reason);
  server.close();

  expect(error.message).toMatch(/^Cannot connect to PostgreSQL.*Start PostgreSQL.*DATABASE_URL/s);
});
