import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectFavorites } from '../store/favorites/favoritesSlice.js';
import { entitlementConfirmed } from '../store/premium/entitlementSlice.js';
import { pressButton, pressControl } from './support/controls.js';
import { createFavoriteAction, getFavoriteNames, getListedStopNames } from './support/favorites.js';
import { PREMIUM_ACTION } from './support/premium.js';
import { createDeparture } from './support/records.js';
import { flushEffects, openLink, renderApp, restartApp } from './support/renderApp.js';
import { createDeparturesHandler } from './support/testApi.js';
import { createStop, STOPS } from './support/testNetwork.js';

const { belmont, clarkBus, fullerton, grand, lake, ogilvie, sheridan } = STOPS;

const handlers = {
  'GET /v1/departures': createDeparturesHandler([
    createDeparture(),
    createDeparture({ routeId: 'cta:Brn', headsign: 'Kimball' }),
  ]),
};

async function renderFavorites(stops, actions = []) {
  const app = await renderApp({
    handlers,
    actions: [...actions, ...stops.map((stop) => createFavoriteAction(stop))],
  });
  await openLink(app, 'catch312://favorites');
  return app;
}

const openStop = (app, stop) => openLink(app, `catch312://stop/${stop.id}`);
const getEditRow = (name) => screen.getByRole('group', { name: new RegExp(`^${name},`) });
const getActionLabels = (name) =>
  getEditRow(name).props.accessibilityActions.map(({ label }) => label);

async function runAction(name, actionName) {
  fireEvent(getEditRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushEffects();
}

describe('adding', () => {
  test('the star of a stop with one route stores a Favorite that survives a restart', async () => {
    const app = await renderApp({ handlers });
    await openStop(app, clarkBus);

    await pressButton('Add to favorites');
    const { store } = await restartApp(app);

    expect(selectFavorites(store.getState())).toEqual([
      {
        id: expect.any(String),
        stopId: clarkBus.id,
        routeId: null,
        position: 0,
        createdAt: '2027-01-11T14:12:00.000Z',
        stopName: 'Clark & Belmont',
      },
    ]);
  });

  test('a favorite of one route shows only that route', async () => {
    const app = await renderApp({ handlers });
    await openStop(app, belmont);
    await pressButton('Add to favorites');

    fireEvent.press(screen.getByRole('checkbox', { name: 'Brown Line only' }));
    await openLink(await restartApp(app), 'catch312://favorites');

    expect(screen.getByText('Kimball')).toBeOnTheScreen();
    expect(screen.queryByText('95th/Dan Ryan')).toBeNull();
  });

  test('a subscriber’s 11th favorite is refused without a link to Premium', async () => {
    const tenStops = Object.values(STOPS).filter((stop) => stop !== grand && stop !== lake);
    const app = await renderFavorites(tenStops, [PREMIUM_ACTION]);
    await openStop(app, grand);

    await pressButton('Add to favorites');

    expect(screen.getByText(/You can keep up to 10 favorites/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See Premium' })).toBeNull();
    expect(getFavoriteNames(app)).toHaveLength(10);
  });
});

describe('editing', () => {
  test('a screen reader action moves a favorite', async () => {
    await renderFavorites([belmont, clarkBus, ogilvie]);
    await pressButton('Edit favorites');

    await runAction('Ogilvie', 'moveUp');
    await pressButton('Done editing');

    expect(getListedStopNames()).toEqual(['Belmont', 'Ogilvie', 'Clark & Belmont']);
  });

  test('no action moves a favorite past either end', async () => {
    await renderFavorites([belmont, ogilvie]);

    await pressButton('Edit favorites');

    expect(getActionLabels('Belmont')).toEqual(['Move down', 'Remove']);
    expect(getActionLabels('Ogilvie')).toEqual(['Move up', 'Remove']);
  });

  test('Undo restores a removed favorite to its position', async () => {
    const app = await renderFavorites([belmont, clarkBus, ogilvie]);
    await pressButton('Edit favorites');
    await pressButton('Remove Clark & Belmont, Southbound');
    expect(getFavoriteNames(app)).toEqual(['Belmont', 'Ogilvie']);

    await pressButton('Undo');

    expect(getFavoriteNames(app)).toEqual(['Belmont', 'Clark & Belmont', 'Ogilvie']);
  });

  test('Undo is withdrawn once another favorite has been added', async () => {
    const app = await renderFavorites([belmont, clarkBus, ogilvie]);
    await openStop(app, clarkBus);
    await pressButton('Remove from favorites');
    await openStop(app, sheridan);

    await pressButton('Add to favorites');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('after a lapse with five favorites', () => {
  async function renderLapse() {
    const app = await renderFavorites(
      [belmont, clarkBus, ogilvie, fullerton, lake],
      [PREMIUM_ACTION],
    );
    act(() => void app.store.dispatch(entitlementConfirmed({ tier: 'free' })));
    return app;
  }

  test('all five stay visible', async () => {
    await renderLapse();

    expect(getListedStopNames()).toEqual([
      'Belmont',
      'Clark & Belmont',
      'Ogilvie',
      'Fullerton',
      'Lake',
    ]);
    expect(screen.getByText('Premium has ended.')).toBeOnTheScreen();
  });

  test('an extra can be removed but not moved', async () => {
    const app = await renderLapse();
    await pressButton('Edit favorites');
    expect(getActionLabels('Fullerton')).toEqual(['Remove']);

    await runAction('Fullerton', 'remove');

    expect(getFavoriteNames(app)).toEqual(['Belmont', 'Clark & Belmont', 'Ogilvie', 'Lake']);
  });

  test('a favorite that is unchecked in its stop’s options can be restored', async () => {
    const app = await renderLapse();
    await openStop(app, belmont);
    await pressButton('Edit favorite');
    await pressControl('checkbox', 'Whole stop');

    await pressButton('Undo');

    expect(getFavoriteNames(app)).toHaveLength(5);
  });

  test('adding is blocked', async () => {
    const app = await renderLapse();
    await openStop(app, grand);

    await pressButton('Add to favorites');

    expect(screen.getByText(/Remove 3 to add another/)).toBeOnTheScreen();
    expect(getFavoriteNames(app)).toHaveLength(5);
  });
});

test('a favorite whose stop has left the stop list keeps its name and says so', async () => {
  await renderFavorites([createStop('cta:40260', 'State/Lake', 0, ['cta:Brn'])]);

  expect(screen.getByText('State/Lake')).toBeOnTheScreen();
  expect(screen.getByText('This stop is no longer in service')).toBeOnTheScreen();
});

test('a favorite whose stop has left the server’s timetable says so and is kept', async () => {
  const app = await renderApp({
    handlers: { 'GET /v1/departures': createDeparturesHandler([], { unknownStopIds: [lake.id] }) },
    actions: [createFavoriteAction(lake)],
  });

  await openLink(app, 'catch312://favorites');

  expect(screen.getByText('Not in the current timetable')).toBeOnTheScreen();
  expect(getFavoriteNames(app)).toEqual(['Lake']);
});

test('with no favorites, the tab says how to add one', async () => {
  await renderFavorites([]);

  expect(screen.getByText(/Tap the star on a stop/)).toBeOnTheScreen();
});
