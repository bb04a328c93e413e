import { screen } from '@testing-library/react-native';
import { tripStarted } from '../store/trip/tripSlice.js';
import { pressButton } from './support/controls.js';
import { createDeparture, getTimeAfterStart } from './support/records.js';
import { openLink, renderApp } from './support/renderApp.js';
import { createDeparturesHandler, createHttpError } from './support/testApi.js';
import { STOPS } from './support/testNetwork.js';
import { getLatestTrip, getStopRows } from './support/tripApp.js';
import { createFollowedTrip, createTripHandlers, TRIP_ID } from './support/tripRecords.js';
import {
  createOutageHandler,
  createTwoTripHandlers,
  STOP_TIMES_ROUTE,
} from './support/tripScenarios.js';

async function renderPicker({ trip, handlers, ...options } = {}) {
  const app = await renderApp({
    handlers: { ...createTwoTripHandlers(trip), ...handlers },
    ...options,
  });
  await pressButton(/^Red Line to 95th\/Dan Ryan, 10 minutes/);
  return app;
}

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
