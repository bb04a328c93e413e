import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../config/constants.js';
import { pressButton } from '../support/controls.js';
import { createAlert, createDeparture } from '../support/records.js';
import { advanceTime, renderApp } from '../support/renderApp.js';
import { createDeparturesHandler } from '../support/testApi.js';
import { STOPS } from '../support/testNetwork.js';
import { getLatestTrip, getStopRows, renderFollowTrip } from '../support/tripApp.js';
import { createTripHandlers } from '../support/tripRecords.js';

const getVehiclePoint = () =>
  screen.getByTestId('map-marker', { includeHiddenElements: true }).props.point;

test('acceptance check 6: a stop 5 stops ahead shows the vehicle, 5 remaining stops and the arrival time', async () => {
  await renderApp({
    handlers: {
      ...createTripHandlers(),
      'GET /v1/departures': createDeparturesHandler([createDeparture({ sequence: 2 })]),
    },
  });

  await pressButton(/^Red Line to 95th\/Dan Ryan, 10 minutes/);
  await pressButton(/^Grand/);

  expect(getVehiclePoint().lat).toBeCloseTo(STOPS.sheridan.lat, 4);
  expect(getStopRows()).toEqual([
    'Belmont, 8:22 AM',
    'Fullerton, 8:24 AM',
    'North/Clybourn, 8:26 AM',
    'Clark/Division, 8:28 AM',
    'Chicago, 8:30 AM',
    'Grand, 8:32 AM',
  ]);
  expect(screen.getByRole('button', { name: /^Belmont, 8:22 AM, Board here/ })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Board in 10 min.*arriving 8:32 AM, live/ }),
  ).toBeOnTheScreen();
});

test('acceptance check 7: a detour shows in Follow Trip and on Nearby, and opens the full notice', async () => {
  const detour = createAlert({ routeIds: ['cta:Red'], body: 'Trains run on the elevated tracks.' });
  const { services } = await renderFollowTrip();
  expect(screen.queryByRole('button', { name: /detour/i })).toBeNull();

  services.api.handlers['GET /v1/alerts'] = () => ({ alerts: [detour] });
  await advanceTime(20 * SECOND_MS);
  await pressButton(/^Red Line detour/);
  expect(screen.getByText(detour.body)).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Back');
  await pressButton(/^Your trip: Red Line detour/);
  expect(screen.getByText(detour.body)).toBeOnTheScreen();
});

test('acceptance check 8: after 5 minutes with no updates the trip is lost and shows scheduled times', async () => {
  const app = await renderFollowTrip({ trip: { delayMinutes: 7 } });
  await advanceTime(9 * MINUTE_MS);
  const lastPoint = getVehiclePoint();
  expect(getStopRows()).toContain('Chicago, 8:37 AM');

  Object.assign(app.services.api.handlers, createTripHandlers({ isLive: false }));
  await advanceTime(4 * MINUTE_MS);
  expect(getLatestTrip(app).state).toBe('active');
  await advanceTime(MINUTE_MS);

  expect(getLatestTrip(app).state).toBe('lost');
  expect(screen.getByText(/Showing its last position and scheduled times/)).toBeOnTheScreen();
  expect(getStopRows()).toContain('Chicago, 8:30 AM');
  expect(getVehiclePoint()).toEqual(lastPoint);
});
