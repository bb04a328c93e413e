import { MINUTE_MS } from '../../src/config/constants.js';
import { startTestServer, STOP_IDS, WEEKDAY_MORNING } from './support/devServer.js';

const { belmont, ogilvie } = STOP_IDS;

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterEach(() => server.control.reset());

afterAll(() => server.stop());

const requestBoard = () => fetch(`${server.url}/v1/departures?stopIds=${belmont}`);
const listFieldNames = (record) => Object.keys(record).sort();

test('two servers give the same board at the same clock reading', async () => {
  const otherServer = await startTestServer({ startsAt: server.clock.now() });
  const otherBoard = await otherServer.fetchBoard(belmont).finally(otherServer.stop);

  expect(otherBoard).toEqual(await server.fetchBoard(belmont));
});

test('a clock jump is in the live data as soon as it is answered', async () => {
  const { clock } = await server.control.advanceClock(30 * MINUTE_MS);

  const { feedStatuses } = await server.fetchBoard(belmont);
  expect(clock.now).toBeGreaterThanOrEqual(WEEKDAY_MORNING + 30 * MINUTE_MS);
  expect(Date.parse(feedStatuses.cta.updatedAt)).toBe(clock.now);
});

test('the clock does not move back', async () => {
  await expect(server.control.advanceClock(-1)).rejects.toThrow('advanceMs');
});

test('an event without a target is refused with the missing fields', async () => {
  await expect(server.control.addEvent({ type: 'cancellation' })).rejects.toThrow(
    'routeId or tripId is required',
  );
});

test('the browser preview may read responses from its own origin', async () => {
  const response = await requestBoard();

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

test('premium routes answer 503 without a database', async () => {
  const response = await fetch(`${server.url}/v1/shares/ABCD2345`);

  expect(response.status).toBe(503);
});

describe('the stand-in API', () => {
  test.each([
    ['rateLimited', 429],
    ['serverError', 500],
  ])('apiMode %s answers %i', async (apiMode, expectedStatus) => {
    await server.control.updateSettings({ apiMode });

    expect((await requestBoard()).status).toBe(expectedStatus);
  });

  test('apiMode unreachable drops the connection', async () => {
    await server.control.updateSettings({ apiMode: 'unreachable' });

    await expect(requestBoard()).rejects.toThrow('fetch failed');
  });

  test('apiMode empty has no departures and no alerts', async () => {
    await server.control.updateSettings({ apiMode: 'empty' });

    expect(await server.fetchDepartures(belmont)).toEqual([]);
    expect(await server.fetchAlerts()).toEqual([]);
  });

  test('apiMode fixed has records with the same fields as the server', async () => {
    async function fetchFieldNames() {
      const [departure] = await server.fetchDepartures(belmont, 'cta:Red');
      const records = [
        await server.fetchBoard(belmont),
        departure,
        (await server.fetchDepartures(ogilvie))[0],
        await server.fetchJson(`/v1/trips/${departure.tripId}/stop-times`),
        (await server.fetchStopTimes(departure.tripId))[0],
        await server.fetchVehicle(departure.tripId),
        await server.fetchJson('/v1/alerts'),
        (await server.fetchAlerts())[0],
      ];
      return records.map(listFieldNames);
    }
    const expectedFieldNames = await fetchFieldNames();

    await server.control.updateSettings({ apiMode: 'fixed' });

    expect(await fetchFieldNames()).toEqual(expectedFieldNames);
  });
});
