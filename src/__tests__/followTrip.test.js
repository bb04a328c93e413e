import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../config/constants.js';
import { selectOriginPoint } from '../store/boards/locationSlice.js';
import { tripStarted } from '../store/trip/tripSlice.js';
import { pressButton } from './support/controls.js';
import { createAlert, createDeparture, getTimeAfterStart } from './support/records.js';
import { advanceTime, openLink, renderApp, restartApp } from './support/renderApp.js';
import { createDeparturesHandler, createHttpError } from './support/testApi.js';
import { RIDER_POINT, STOPS } from './support/testNetwork.js';
import { getLatestTrip, getStopRows, renderFollowTrip } from './support/tripApp.js';
import {
  createFollowedTrip,
  createTripHandlers,
  createTripUpdate,
  TRIP_ID,
} from './support/tripRecords.js';

const STOP_TIMES_ROUTE = 'GET /v1/trips/:tripId/stop-times';
const DEPARTURE = createDeparture({ sequence: 2 });
const NEXT_DEPARTURE = createDeparture({ sequence: 2, inMinutes: 16 });

/** Serves DEPARTURE's trip with tripOptions, and NEXT_DEPARTURE's 6 minutes behind it. */
const createTwoTripHandlers = (tripOptions) => ({
  ...createTripHandlers(),
  'GET /v1/departures': createDeparturesHandler([DEPARTURE, NEXT_DEPARTURE]),
  [STOP_TIMES_ROUTE]: ({ route }) =>
    createTripUpdate(
      route.includes(encodeURIComponent(TRIP_ID)) ? tripOptions : { delayMinutes: 6 },
    ),
});

async function renderPicker({ trip, handlers, ...options } = {}) {
  const app = await renderApp({
    handlers: { ...createTwoTripHandlers(trip), ...handlers },
    ...options,
  });
  await pressButton(/^Red Line to 95th\/Dan Ryan, 10 minutes/);
  return app;
}

const createOutageHandler = (stop) => () => ({
  alerts: [
    createAlert({
      effect: 'elevator_outage',
      header: 'Elevator out of service',
      routeIds: [],
      stopIds: [stop.id],
    }),
  ],
});

describe('Alighting picker', () => {
  test('it offers neither a skipped stop nor one with no drop-off', async () => {
    await renderPicker({
      trip: { stopChanges: { 3: { skipped: true }, 4: { canAlight: false } } },
    });

    expect(getStopRows()).toEqual([
      'Clark/Division, 8:28 AM',
      'Chicago, 8:30 AM',
      'Grand, 8:32 AM',
      'Lake, 8:34 AM',
    ]);
  });

  test('a stop is spoken with its access and transfers', async () => {
    await renderPicker({ handlers: { 'GET /v1/alerts': createOutageHandler(STOPS.grand) } });

    expect(
      screen.getByLabelText('Fullerton, 8:24 AM, step-free, transfer to Brown Line'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Grand, 8:32 AM, Elevator out')).toBeOnTheScreen();
  });

  test('it marks the stop chosen last time', async () => {
    await renderPicker({ actions: [tripStarted(createFollowedTrip())] });

    expect(screen.getByRole('button', { name: /^Chicago.*Your usual stop/ })).toBeOnTheScreen();
  });

  test('it says that an unknown trip cannot be followed', async () => {
    await renderPicker({
      handlers: {
        [STOP_TIMES_ROUTE]: () => Promise.reject(createHttpError(404, 'trip_not_found')),
      },
    });

    expect(screen.getByText('This trip can’t be followed')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { services } = await renderPicker({
      handlers: { [STOP_TIMES_ROUTE]: () => Promise.reject(createHttpError(500)) },
    });

    Object.assign(services.api.handlers, createTripHandlers());
    await pressButton('Try again');

    expect(getStopRows()).toHaveLength(6);
  });

  test('a cancelled departure leads to the next one', async () => {
    await renderPicker({ trip: { cancelled: true } });

    await pressButton('Take the 8:28 instead');

    expect(getStopRows()).toContain('Chicago, 8:36 AM');
  });

  test('replacing a trip in progress can be undone', async () => {
    const app = await renderPicker({
      actions: [tripStarted({ ...createFollowedTrip(), tripId: 'cta:earlier' })],
    });
    expect(screen.getByText('Choosing a stop replaces your trip to Chicago.')).toBeOnTheScreen();

    await pressButton(/^Grand/);
    expect(getLatestTrip(app).tripId).toBe(TRIP_ID);
    await pressButton('Undo');

    expect(getLatestTrip(app).tripId).toBe('cta:earlier');
  });

  test('"Just left" lets a rider who is aboard choose among the stops ahead', async () => {
    const departure = createDeparture({
      sequence: 2,
      inMinutes: -3,
      scheduledAt: getTimeAfterStart(10),
    });
    const app = await renderApp({
      handlers: {
        ...createTripHandlers({ delayMinutes: -13 }),
        'GET /v1/departures': createDeparturesHandler([departure]),
      },
    });
    await openLink(app, `catch312://stop/${STOPS.belmont.id}`);

    await pressButton(/Left at 8:09, 3 min ago/);

    expect(getStopRows()[0]).toBe('North/Clybourn, 8:13 AM');
  });
});

describe('Follow Trip', () => {
  test('each next stop is announced once', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderFollowTrip({ trip: { delayMinutes: -9.5, alightSequence: 4 } });
    announce.mockClear();

    await advanceTime(5 * MINUTE_MS);

    expect(announce.mock.calls.flat()).toEqual([
      'Next stop: Fullerton. 2 stops to North/Clybourn.',
      'Next stop: North/Clybourn. This is your stop.',
      'Arrived at North/Clybourn',
    ]);
  });

  test('the trip survives a restart with no network', async () => {
    const app = await renderFollowTrip();

    await restartApp(app, (services) => services.network.state.set({ isOnline: false }));
    await pressButton(/^Your trip, Red Line/);

    expect(getStopRows()).toContain('Chicago, 8:30 AM');
    expect(screen.getByText(/You’re offline.*Last updated 8:12/)).toBeOnTheScreen();
  });

  test('End can be undone', async () => {
    await renderFollowTrip();

    await pressButton('End trip');
    expect(screen.queryByRole('button', { name: /^Your trip/ })).toBeNull();
    await pressButton('Undo');

    expect(
      screen.getByRole('button', { name: /^Your trip, Red Line, Board in 10 min/ }),
    ).toBeOnTheScreen();
  });

  test('a rider who missed the train can follow the next one to the same stop', async () => {
    const app = await renderFollowTrip({ handlers: createTwoTripHandlers() });

    await pressButton('Missed it? Follow the next train');

    expect(getLatestTrip(app)).toMatchObject({
      tripId: NEXT_DEPARTURE.tripId,
      alightStopId: STOPS.chicago.id,
    });
  });

  test('the camera follows the next train, though the rider had moved the map', async () => {
    const { map } = (await renderFollowTrip({ handlers: createTwoTripHandlers() })).services;
    act(() => map.drag());

    await pressButton('Missed it? Follow the next train');

    expect(map.getCamera()).not.toBeNull();
  });

  test('connections from a lost trip count from its last predicted time', async () => {
    const { services } = await renderFollowTrip({ trip: { delayMinutes: 7 } });
    act(() => services.network.state.set({ isOnline: false }));
    await advanceTime(14 * MINUTE_MS);

    await pressButton(/^Chicago, 8:30 AM/);

    expect(screen.getByText(/You reach Chicago at 8:37/)).toBeOnTheScreen();
  });

  test('the alighting stop can be changed with no network', async () => {
    const app = await renderFollowTrip();
    act(() => app.services.network.state.set({ isOnline: false }));

    await pressButton('Change my stop');
    await pressButton(/^Lake/);

    expect(getStopRows().at(-1)).toBe('Lake, 8:34 AM');
  });

  test('a cancelled trip offers the next departure', async () => {
    await renderFollowTrip({ handlers: createTwoTripHandlers({ cancelled: true }) });
    await advanceTime(20 * SECOND_MS);
    expect(screen.getByText('This train is cancelled')).toBeOnTheScreen();

    await pressButton('Follow the 8:28');

    expect(getStopRows()).toContain('Chicago, 8:36 AM');
  });

  test('a skipped alighting stop offers the stop before it', async () => {
    const app = await renderFollowTrip({ trip: { stopChanges: { 6: { skipped: true } } } });

    await pressButton('Get off before, at Clark/Division');

    expect(getLatestTrip(app).alightStopId).toBe(STOPS.clarkDivision.id);
  });

  test('an outage at the alighting stop names an alternative', async () => {
    await renderFollowTrip({ handlers: { 'GET /v1/alerts': createOutageHandler(STOPS.chicago) } });

    expect(
      screen.getByRole('button', { name: /Elevator out at Chicago.*Nearest working: Grand/s }),
    ).toBeOnTheScreen();
  });

  test('the first connections show under the alighting stop', async () => {
    const brownLine = createDeparture({
      inMinutes: 15,
      routeId: 'cta:Brn',
      headsign: 'Loop',
      stopId: STOPS.fullerton.id,
    });

    await renderFollowTrip({
      trip: { alightSequence: 3 },
      handlers: { 'GET /v1/departures': createDeparturesHandler([brownLine]) },
    });

    expect(
      screen.getByRole('button', { name: 'Then: Brown Line to Loop at 8:27' }),
    ).toBeOnTheScreen();
  });

  test('a trip that leaves the timetable says so and keeps its stops', async () => {
    await renderFollowTrip({
      handlers: {
        [STOP_TIMES_ROUTE]: () => Promise.reject(createHttpError(404, 'trip_not_found')),
      },
    });

    await advanceTime(20 * SECOND_MS);

    expect(screen.getByText(/This train is no longer in the timetable/)).toBeOnTheScreen();
    expect(getStopRows()).toHaveLength(5);
  });

  test('the stops are listed when the map fails', async () => {
    await renderFollowTrip({ prepare: (services) => services.map.state.set({ shouldFail: true }) });

    expect(screen.getByText(/The map didn’t load/)).toBeOnTheScreen();
    expect(getStopRows()).toHaveLength(5);
  });

  test('the background notice goes once location is allowed', async () => {
    const { services } = await renderFollowTrip({
      prepare({ location, tripTask }) {
        location.state.set({ permission: 'denied', promptAnswer: 'granted' });
        tripTask.state.set({ startResult: 'needsPermission' });
      },
    });
    expect(screen.getByText(/updates pause when you leave the app/)).toBeOnTheScreen();

    act(() => services.tripTask.state.set({ startResult: 'running' }));
    await pressButton('Turn on');

    expect(screen.queryByText(/updates pause/)).toBeNull();
  });

  test('location that is allowed from the notice also reaches the boards', async () => {
    const { store } = await renderFollowTrip({
      prepare({ location, tripTask }) {
        location.state.set({ permission: 'denied', promptAnswer: 'granted' });
        tripTask.state.set({ startResult: 'needsPermission' });
      },
    });

    await pressButton('Turn on');

    expect(selectOriginPoint(store.getState())).toEqual(RIDER_POINT);
  });
});
