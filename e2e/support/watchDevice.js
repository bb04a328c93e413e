const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const isExternalUrl = ({ protocol, hostname }) =>
  protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(hostname);

/** Records a page's API requests, and its faults: uncaught errors and blocked external requests. */
export async function watchDevice(page, serverUrl) {
  const faults = [];
  const requests = [];
  const pendingRequests = new Set();

  await page.context().route(isExternalUrl, (route) => {
    faults.push(`Request outside loopback: ${route.request().url()}`);
    return route.abort();
  });
  // Metro's socket would reload the app in mid-test whenever a source file is saved.
  await page.routeWebSocket(/./, () => {});
  page.on('pageerror', (error) => faults.push(`Page error: ${error.stack}`));
  page.on('console', (message) => {
    // Redux Toolkit catches an error in a listener and only logs it.
    if (message.text().startsWith('listenerMiddleware/error')) faults.push(message.text());
  });
  page.on('request', (request) => {
    if (!request.url().startsWith(`${serverUrl}/v1/`)) return;
    requests.push({ method: request.method(), url: request.url(), body: request.postData() });
    pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('domcontentloaded', () => pendingRequests.clear());

  return { faults, requests, countPendingRequests: () => pendingRequests.size };
}
