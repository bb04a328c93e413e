import { createApiClient } from '../../services/apiClient.js';

/** Throw from a handler to answer with an HTTP error. */
export const createHttpError = (status, code = 'error') =>
  Object.assign(new Error(`HTTP ${status}`), {
    response: { status, data: { error: { code, message: code } } },
  });

/** Returns a handler that answers every request with an HTTP error. */
export const createFailingHandler = (status, code) => () => {
  throw createHttpError(status, code);
};

/** Returns a handler of GET /v1/departures that serves the requested stops' records. */
export const createDeparturesHandler =
  (departures, bodyFields) =>
  ({ params }) => {
    const stopIds = params.stopIds.split(',');
    const generatedAt = new Date().toISOString();
    const feedStatus = { status: 'live', updatedAt: generatedAt, hasTimetable: true };
    return {
      generatedAt,
      departures: departures.filter(({ stopId }) => stopIds.includes(stopId)),
      nextDepartures: [],
      unknownStopIds: [],
      feedStatuses: { cta: feedStatus, metra: feedStatus },
      ...bodyFields,
    };
  };

const DEFAULT_HANDLERS = {
  'GET /v1/departures': createDeparturesHandler([]),
  'GET /v1/alerts': () => ({ alerts: [] }),
  'GET /v1/holiday-vehicles': () => ({ vehicles: [] }),
  'POST /v1/telemetry': () => '',
};

const matchesRoute = (pattern, route) =>
  new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);

/**
 * The real API client with its transport replaced. `handlers` maps "GET /v1/trips/:tripId/vehicle"
 * to a function from the request to the response body, and may be changed during a test.
 * `requests` records every request.
 */
export function createTestApi(initialHandlers, isOnline) {
  const handlers = { ...DEFAULT_HANDLERS, ...initialHandlers };
  const requests = [];
  const client = createApiClient('http://api.test');

  client.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    if (!isOnline()) throw new Error('Network Error');
    const pattern = Object.keys(handlers).find((key) => matchesRoute(key, request.route));
    if (!pattern) throw createHttpError(404, 'not_found');
    return {
      status: 200,
      headers: {},
      config,
      data: JSON.stringify(await handlers[pattern](request)),
    };
  };

  return Object.assign(client, { handlers, requests });
}
