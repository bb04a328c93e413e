import { createFakeServices } from '../../../../dev/fakes/createFakeServices.js';
import { TELEMETRY_EVENT_NAMES } from '../../../../server/services/telemetryService.js';
import { createFavoriteAction } from '../../../__tests__/support/favorites.js';
import { createHttpError, createTestApi } from '../../../__tests__/support/testApi.js';
import { createStopList, STOPS } from '../../../__tests__/support/testNetwork.js';
import { appBackgrounded, screenViewed } from '../../appSlice.js';
import { settingsChanged } from '../../boards/settingsSlice.js';
import { openStore } from '../../openStore.js';
import { TELEMETRY_EVENTS } from '../telemetryEvents.js';

const ROUTE = 'POST /v1/telemetry';

let api;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  api = createTestApi({}, () => true);
  store = await openStore(
    createFakeServices({
      api,
      clock: { now: Date.now },
      bundledData: { loadStopList: createStopList },
    }),
  );
  store.dispatch(settingsChanged({ hasOnboarded: true }));
});

/** Leaves the app, and returns the counts that this sent. */
async function sendBatch() {
  api.requests.length = 0;
  store.dispatch(appBackgrounded());
  await jest.advanceTimersByTimeAsync(0);
  return api.requests.find(({ route }) => route === ROUTE)?.body ?? null;
}

async function failBatch(status) {
  api.handlers[ROUTE] = () => Promise.reject(createHttpError(status));
  await sendBatch();
}

test('the app and the server agree on the event names', () => {
  expect(Object.keys(TELEMETRY_EVENTS).sort()).toEqual([...TELEMETRY_EVENT_NAMES].sort());
});

test('a batch holds event names and counts, and nothing of their payloads', async () => {
  store.dispatch(screenViewed('StopDetail'));
  store.dispatch(screenViewed('StopDetail'));
  store.dispatch(createFavoriteAction(STOPS.belmont));

  expect(await sendBatch()).toEqual({ counts: { stop_detail_viewed: 2, favorite_added: 1 } });
});

test('a count is sent once', async () => {
  store.dispatch(screenViewed('Nearby'));
  await sendBatch();

  expect(await sendBatch()).toBeNull();
});

test('a batch that meets an outage is sent with the next one', async () => {
  store.dispatch(screenViewed('Nearby'));
  await failBatch(503);
  store.dispatch(screenViewed('Nearby'));

  expect(await sendBatch()).toEqual({ counts: { nearby_viewed: 2 } });
});

test('a batch that the server refuses is dropped', async () => {
  store.dispatch(screenViewed('Nearby'));
  await failBatch(400);

  expect(await sendBatch()).toBeNull();
});

test('switching telemetry off empties the queue', async () => {
  store.dispatch(screenViewed('Nearby'));
  store.dispatch(settingsChanged({ telemetry: false }));
  store.dispatch(settingsChanged({ telemetry: true }));

  expect(await sendBatch()).toBeNull();
});

test.each([
  ['while telemetry is off', { telemetry: false }],
  ['before onboarding has disclosed it', { hasOnboarded: false }],
])('nothing is counted %s', async (_name, settings) => {
  store.dispatch(settingsChanged(settings));
  store.dispatch(screenViewed('Nearby'));

  expect(await sendBatch()).toBeNull();
});
