import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts a loopback HTTP server that stands in for the agencies. */
export async function createMockUpstream() {
  const handlers = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    requests.push({ pathname, searchParams, headers: request.headers });
    const handler = handlers.get(pathname);
    if (typeof handler === 'function') handler(request, response);
    else response.writeHead(handler === undefined ? 404 : 200).end(handler);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Sets a path's response body, or its `(request, response)` handler. */
    setResponse: (pathname, handler) => handlers.set(pathname, handler),
    getRequests: (pathname) => requests.filter((request) => request.pathname === pathname),
    getRequestCount: () => requests.length,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
