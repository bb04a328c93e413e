import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../config/constants.js';
import { selectOriginPoint } from '../store/boards/locationSlice.js';
import { pressButton } from './support/controls.js';
import { createDeparture } from './support/records.js';
import { advanceTime, restartApp } from './support/renderApp.js';
import { createDeparturesHandler, createHttpError } from './support/testApi.js';
import { RIDER_POINT, STOPS } from './support/testNetwork.js';
import { getLatestTrip, getStopRows, renderFollowTrip } from './support/tripApp.js';
import {
  createOutageHandler,
  createTwoTripHandlers,
  NEXT_DEPARTURE,
  STOP_TIMES_ROUTE,
} from './support/tripScenarios.js';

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
