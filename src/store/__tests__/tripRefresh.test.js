import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { START_TIME } from '../../__tests__/support/records.js';
import { createHttpError, createTestApi } from '../../__tests__/support/testApi.js';
import { createStopList } from '../../__tests__/support/testNetwork.js';
import { createFollowedTrip, createTripHandlers } from '../../__tests__/support/tripRecords.js';
import { MINUTE_MS, SECOND_MS } from '../../config/constants.js';
import { appBackgrounded, appForegrounded, connectionChanged } from '../appSlice.js';
import { openStore, registerBackgroundTasks } from '../openStore.js';
import { endTrip } from '../trip/tripThunks.js';
import { selectLatestTrip, tripStarted } from '../trip/tripSlice.js';

const STOP_TIMES_ROUTE = 'GET /v1/trips/:tripId/stop-times';

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

/** Follows a trip with no screen mounted. requestSeconds has the time of each stop-times request. */
async function startTrip({ respond } = {}) {
  const handlers = createTripHandlers();
  const requestSeconds = [];
  function recordRequest() {
    requestSeconds.push((Date.now() - START_TIME) / SECOND_MS);
    return (respond ?? handlers[STOP_TIMES_ROUTE])();
  }
  const services = createFakeServices({
    api: createTestApi({ ...handlers, [STOP_TIMES_ROUTE]: recordRequest }, () => true),
    bundledData: { loadStopList: createStopList },
    clock: { now: () => Date.now() },
  });
  registerBackgroundTasks(services);
  const store = await openStore(services);
  store.dispatch(appForegrounded());
  store.dispatch(tripStarted(createFollowedTrip()));
  await jest.advanceTimersByTimeAsync(0);
  return { services, store, requestSeconds };
}

/** Android pauses timers in the background: the clock moves, and only the task runs. */
async function runTaskAt(services, elapsedMs) {
  jest.setSystemTime(START_TIME + elapsedMs);
  await services.tripTask.runTask();
}

const rejectAsOffline = () => Promise.reject(new Error('Network Error'));

test('the timer refreshes every 20 s, in the background too', async () => {
  const { store, requestSeconds } = await startTrip();
  store.dispatch(appBackgrounded());

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(requestSeconds).toEqual([20, 40, 60]);
});

test('the task refreshes the trip and the alerts while timers are paused', async () => {
  const { services, store } = await startTrip();

  await runTaskAt(services, 13 * MINUTE_MS);

  expect(selectLatestTrip(store.getState()).passedSequence).toBe(3);
  expect(services.api.requests.map(({ route }) => route)).toContain('GET /v1/alerts');
});

test('the timer and the task share one throttle', async () => {
  const { services, requestSeconds } = await startTrip();

  for (let step = 0; step < 12; step++) {
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
    await services.tripTask.runTask();
  }

  expect(requestSeconds).toEqual([20, 40, 60]);
});

test('server errors back off at 30 s, 60 s and 120 s', async () => {
  const { requestSeconds } = await startTrip({
    respond: () => Promise.reject(createHttpError(503)),
  });

  await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

  expect(requestSeconds).toEqual([20, 50, 110, 230, 350]);
});

test('network errors do not back off', async () => {
  const { requestSeconds } = await startTrip({ respond: rejectAsOffline });

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(requestSeconds).toEqual([20, 40, 60]);
});

test('a trip becomes lost in the background', async () => {
  const { store } = await startTrip({ respond: rejectAsOffline });
  store.dispatch(appBackgrounded());

  await jest.advanceTimersByTimeAsync(13 * MINUTE_MS);

  expect(selectLatestTrip(store.getState()).state).toBe('lost');
});

test('a returning connection refreshes at once', async () => {
  const { store, requestSeconds } = await startTrip();

  store.dispatch(connectionChanged(false));
  store.dispatch(connectionChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(requestSeconds).toEqual([0]);
});

test('the task stops when the trip arrives in the background', async () => {
  const { services, store } = await startTrip();
  store.dispatch(appBackgrounded());
  expect(services.tripTask.state.get().isRunning).toBe(true);

  await runTaskAt(services, 19 * MINUTE_MS);

  expect(services.tripTask.state.get().isRunning).toBe(false);
});

test('an ended trip makes no more requests', async () => {
  const { store, requestSeconds } = await startTrip();

  store.dispatch(endTrip());
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(requestSeconds).toEqual([]);
});
