import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/controls.js';
import {
  createFavoriteAction,
  getFavoriteNames,
  getListedStopNames,
} from '../support/favorites.js';
import { createAlert, createDeparture } from '../support/records.js';
import { openLink, renderApp } from '../support/renderApp.js';
import { createDeparturesHandler } from '../support/testApi.js';
import { STOPS } from '../support/testNetwork.js';

const departures = Object.values(STOPS).map((stop) =>
  createDeparture({ stopId: stop.id, routeId: stop.routeIds[0], inMinutes: 20 }),
);
const handlers = { 'GET /v1/departures': createDeparturesHandler(departures) };

test('acceptance check 4: a free rider’s 4th favorite is refused with a link to Premium', async () => {
  const app = await renderApp({
    handlers,
    actions: [STOPS.belmont, STOPS.clarkBus, STOPS.ogilvie].map((stop) =>
      createFavoriteAction(stop),
    ),
  });
  await openLink(app, `catch312://stop/${STOPS.sheridan.id}`);

  await pressButton('Add to favorites');

  expect(screen.getByText(/The free plan keeps 3 favorites/)).toBeOnTheScreen();
  expect(getFavoriteNames(app)).toEqual(['Belmont', 'Clark & Belmont', 'Ogilvie']);
  expect(app.services.haptics.state.get().played).toEqual(['warning']);

  await pressButton('See Premium');

  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
});

test('acceptance check 5: a favorite is first on its own board, and Favorites lists it', async () => {
  await renderApp({
    handlers,
    actions: [createFavoriteAction(STOPS.sheridan), createFavoriteAction(STOPS.ogilvie)],
  });
  expect(getListedStopNames()).toEqual([
    'Sheridan',
    'Clark & Belmont',
    'Belmont',
    'Belmont & Halsted',
  ]);

  await pressControl('tab', 'Metra');
  expect(getListedStopNames()).toEqual(['Ogilvie', 'Ravenswood']);

  await pressControl('tab', 'Favorites');
  expect(getListedStopNames()).toEqual(['Sheridan', 'Ogilvie']);
});

test('acceptance check 9: the step-free filter keeps a station with an outage, and flags it', async () => {
  const outage = createAlert({
    effect: 'elevator_outage',
    header: 'Elevator at Belmont Out of Service',
    routeIds: [],
    stopIds: [STOPS.belmont.id],
  });
  await renderApp({ handlers: { ...handlers, 'GET /v1/alerts': () => ({ alerts: [outage] }) } });
  expect(getListedStopNames()).toContain('Sheridan');

  await pressControl('checkbox', 'Step-free only');

  expect(getListedStopNames()).toEqual(['Clark & Belmont', 'Belmont', 'Belmont & Halsted']);
  expect(
    screen.getByRole('button', { name: /^Belmont, L station, Elevator out/ }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Elevator out')).toHaveLength(1);
});
