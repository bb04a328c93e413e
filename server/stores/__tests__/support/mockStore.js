import { once } from 'node:events';
import express from 'express';

/** Serves the routes that `addRoutes(app)` declares on a loopback port. */
export async function startMockStore(addRoutes) {
  const app = express();
  addRoutes(app);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** Responses from which nothing can be concluded about a purchase. */
export const OUTAGE_RESPONDERS = [
  ['status 401', (response) => response.status(401).end()],
  ['status 429', (response) => response.status(429).json({ errorCode: 4290000 })],
  ['status 500', (response) => response.status(500).json({ errorCode: 5000001 })],
  ['HTML', (response) => response.send('<html>Maintenance</html>')],
  ['JSON of another shape', (response) => response.json({ data: 'none' })],
  ['a closed connection', (response) => response.socket.destroy()],
];
