import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Forwards a loopback port to PostgreSQL, so that a test can stage an outage of its own. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let mode = 'forward';

  const server = createServer((client) => {
    if (mode === 'refuse') return client.destroy();
    const upstream = connect(target);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on('data', (chunk) => mode === 'forward' && peer.write(chunk));
      socket.on('error', () => peer.destroy());
      socket.on('close', () => peer.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  function refuseConnections() {
    mode = 'refuse';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    refuseConnections,
    discardTraffic() {
      mode = 'discard';
    },
    forwardTraffic() {
      mode = 'forward';
    },
    close() {
      refuseConnections();
      server.close();
    },
  };
}
