import { act, screen } from '@testing-library/react-native';
import { BOARD_REFRESH_MS, MINUTE_MS } from '../config/constants.js';
import { pressControl } from './support/controls.js';
import { createFavoriteAction, getListedStopNames } from './support/favorites.js';
import { createAlert, createDeparture, getTimeAfterStart } from './support/records.js';
import { advanceTime, flushEffects, openLink, renderApp, restartApp } from './support/renderApp.js';
import { createDeparturesHandler, createHttpError } from './support/testApi.js';
import { STOPS } from './support/testNetwork.js';
import { pressButton, renderFollowTrip } from './support/tripApp.js';

const DETOUR_TEXT = '22 detour at Clark & Addison';

const DELAY = createAlert({
  id: 'cta:delay',
  effect: 'delay',
  header: 'Delays at Belmont',
  routeIds: ['cta:Red'],
  activeFrom: getTimeAfterStart(-5),
});

const OUTAGE = createAlert({
  id: 'cta:outage',
  effect: 'elevator_outage',
  header: 'Elevator at Belmont Out of Service',
  body: 'The Loop-bound platform elevator is out of service.',
  routeIds: [],
  stopIds: [STOPS.belmont.id],
});

const DEPARTURES = [
  ...[6, 12, 18, 24].map((inMinutes) => createDeparture({ inMinutes })),
  createDeparture({ stopId: STOPS.clarkBus.id, routeId: 'cta:22', headsign: 'Harrison' }),
];

const renderAlerts = (alerts, options) =>
  renderApp({
    handlers: {
      'GET /v1/departures': createDeparturesHandler(DEPARTURES),
      'GET /v1/alerts': () => ({ alerts }),
    },
    ...options,
  });

function setAlertsResponse({ services }, handler) {
  services.api.handlers['GET /v1/alerts'] = handler;
}

function throwServerError() {
  throw createHttpError(500);
}

const queryButton = (name) => screen.queryByRole('button', { name });
const goOffline = (services) => services.network.state.set({ isOnline: false });

describe('the board’s banner', () => {
  test('shows the newest disruption and counts the others on the board', async () => {
    await renderAlerts([
      createAlert(),
      DELAY,
      OUTAGE,
      createAlert({ id: 'cta:far', routeIds: ['cta:8'] }),
    ]);

    expect(queryButton('Red Line delays at Belmont')).toBeOnTheScreen();
    expect(queryButton('1 more alert')).toBeOnTheScreen();
    expect(queryButton(DETOUR_TEXT)).toBeNull();
  });

  test('shows a favorite’s disruption before a newer one', async () => {
    await renderAlerts([createAlert(), DELAY], { actions: [createFavoriteAction(STOPS.clarkBus)] });

    expect(queryButton(DETOUR_TEXT)).toBeOnTheScreen();
  });

  test('stays after a failed poll and goes when its alert ends', async () => {
    const app = await renderAlerts([createAlert({ activeTo: getTimeAfterStart(1) })]);
    setAlertsResponse(app, throwServerError);

    await advanceTime(BOARD_REFRESH_MS);
    expect(queryButton(DETOUR_TEXT)).toBeOnTheScreen();

    await advanceTime(BOARD_REFRESH_MS);
    expect(queryButton(DETOUR_TEXT)).toBeNull();
  });

  test('is restored on a cold start with no network', async () => {
    await restartApp(await renderAlerts([createAlert()]), goOffline);

    expect(queryButton(DETOUR_TEXT)).toBeOnTheScreen();
  });

  test('ignores a malformed record', async () => {
    await renderAlerts([{ id: 'cta:broken' }, createAlert()]);

    expect(queryButton(DETOUR_TEXT)).toBeOnTheScreen();
  });
});

describe('push', () => {
  test('a message refreshes the alerts at once', async () => {
    const app = await renderAlerts([]);
    setAlertsResponse(app, () => ({ alerts: [createAlert()] }));

    act(() => app.services.push.state.set({ message: { type: 'detour' } }));
    await flushEffects();

    expect(queryButton(DETOUR_TEXT)).toBeOnTheScreen();
  });

  test('polling finds a new alert when push is unavailable', async () => {
    const app = await renderAlerts([], {
      prepare: ({ push }) => push.state.set({ isAvailable: false }),
    });
    setAlertsResponse(app, () => ({ alerts: [createAlert()] }));

    await advanceTime(BOARD_REFRESH_MS);

    expect(queryButton(DETOUR_TEXT)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('"+1" opens every alert, the board’s first', async () => {
    await renderAlerts([
      createAlert({ id: 'cta:far', routeIds: ['cta:8'] }),
      OUTAGE,
      createAlert(),
      DELAY,
    ]);

    await pressButton('1 more alert');

    expect(
      screen.getAllByText(/ at (Belmont|Clark & Addison)$/).map((text) => text.children[0]),
    ).toEqual([
      'Red Line delays at Belmont',
      DETOUR_TEXT,
      'Elevator out at Belmont',
      '8 detour at Clark & Addison',
    ]);
  });

  test('the Guide leads to it', async () => {
    await renderAlerts([createAlert({ routeIds: ['cta:8'] })]);
    await pressControl('tab', 'Guide');

    await pressButton(/^Service alerts/);

    expect(screen.getByText('8 detour at Clark & Addison')).toBeOnTheScreen();
  });

  test('a failed first load offers a retry', async () => {
    const app = await renderApp({ handlers: { 'GET /v1/alerts': throwServerError } });
    await openLink(app, 'catch312://alerts');
    expect(screen.getByText('Couldn’t load alerts')).toBeOnTheScreen();
    setAlertsResponse(app, () => ({ alerts: [] }));

    await pressButton('Try again');

    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  test('offline, it gives the time of the last update', async () => {
    const app = await renderAlerts([createAlert()]);
    act(() => goOffline(app.services));
    await advanceTime(MINUTE_MS);

    await openLink(app, 'catch312://alerts');

    expect(screen.getByText('You’re offline. Last updated 8:12.')).toBeOnTheScreen();
  });

  test('it does not claim that all is well while an agency’s feed is down', async () => {
    const feedStatuses = { cta: 'unavailable', metra: 'live' };
    const app = await renderApp({
      handlers: { 'GET /v1/alerts': () => ({ alerts: [], feedStatuses }) },
    });

    await openLink(app, 'catch312://alerts');

    expect(screen.getByText(/CTA alerts aren’t updating/)).toBeOnTheScreen();
    expect(screen.queryByText(/report no delays/)).toBeNull();
  });
});

describe('Alert Detail', () => {
  test('gives the full notice, routes, stops and times', async () => {
    await renderAlerts([
      createAlert({ stopIds: [STOPS.clarkBus.id], activeTo: getTimeAfterStart(24 * 60) }),
    ]);

    await pressButton(DETOUR_TEXT);

    expect(screen.getByText('Buses use Halsted between Addison and Belmont.')).toBeOnTheScreen();
    expect(screen.getByText('Clark')).toBeOnTheScreen();
    expect(queryButton('Clark & Belmont, 22 bus')).toBeOnTheScreen();
    expect(screen.getByText('Today, 7:12 AM')).toBeOnTheScreen();
    expect(screen.getByText('Jan 12, 8:12 AM')).toBeOnTheScreen();
  });

  test('markup stays text, and an unknown route or stop is still readable', async () => {
    const body = '<script>alert(1)</script> **Use** Halsted';
    const app = await renderAlerts([
      createAlert({ body, routeIds: ['cta:X99'], stopIds: ['cta:0'] }),
    ]);

    await openLink(app, 'catch312://alert/cta%3Aalert-1');

    expect(screen.getByText(body)).toBeOnTheScreen();
    expect(screen.getByText('X99 detour at Clark & Addison')).toBeOnTheScreen();
    expect(screen.queryByText(/cta:/)).toBeNull();
  });

  test('an alert that ends while it is open stays readable', async () => {
    const app = await renderAlerts([createAlert()]);
    await pressButton(DETOUR_TEXT);
    setAlertsResponse(app, () => ({ alerts: [] }));

    await advanceTime(BOARD_REFRESH_MS);

    expect(screen.getByText('This alert has ended.')).toBeOnTheScreen();
    expect(screen.getByText(/Buses use Halsted/)).toBeOnTheScreen();
  });

  test('a link to an alert that is no longer served says that it has ended', async () => {
    await openLink(await renderAlerts([]), 'catch312://alert/cta%3Aold');

    expect(screen.getByText('This alert has ended')).toBeOnTheScreen();
  });

  test('the agency’s page opens outside the app', async () => {
    const { services } = await renderAlerts([createAlert({ url: 'https://example.com/alert' })]);
    await pressButton(DETOUR_TEXT);

    await pressButton('Open on CTA’s website');

    expect(services.links.state.get().openedUrls).toEqual(['https://example.com/alert']);
  });
});

describe('Stop Detail', () => {
  async function renderStop(stopId, alerts = []) {
    await openLink(await renderAlerts(alerts), `catch312://stop/${stopId}`);
  }

  test('expands to every departure', async () => {
    await renderStop(STOPS.belmont.id);

    await pressButton('Show all times');

    expect(
      screen.getAllByRole('button', { name: /^Red Line to 95th.*minutes, live/ }),
    ).toHaveLength(4);
  });

  test('lists the stops within 400 m, stations first, with their departures', async () => {
    await renderStop(STOPS.belmont.id);

    expect(getListedStopNames()).toEqual(['Sheridan', 'Clark & Belmont', 'Belmont & Halsted']);
    expect(queryButton(/^22 bus to Harrison, 10 minutes/)).toBeOnTheScreen();
  });

  test('an outage names its platform and the nearest working stations', async () => {
    await renderStop(STOPS.belmont.id, [OUTAGE]);

    expect(
      queryButton(
        /^Elevator out to the Loop-bound platform.\s+Nearest working: Fullerton, Clark\/Division$/,
      ),
    ).toBeOnTheScreen();
  });

  test('another station of the line does not show the outage', async () => {
    await renderStop(STOPS.fullerton.id, [OUTAGE]);

    expect(screen.queryByText(/Elevator out/)).toBeNull();
  });

  test('shows the stop’s own disruptions and notices only', async () => {
    const notice = createAlert({ id: 'cta:note', effect: 'other', header: 'Stop moved' });

    await renderStop(STOPS.clarkBus.id, [createAlert(), notice, DELAY]);

    expect(queryButton(DETOUR_TEXT)).toBeOnTheScreen();
    expect(queryButton('Stop moved, 22 bus')).toBeOnTheScreen();
    expect(queryButton(/^Red Line delays/)).toBeNull();
  });

  test('a step-free station warns when its elevator status is not known', async () => {
    const app = await renderApp({ handlers: { 'GET /v1/alerts': throwServerError } });

    await openLink(app, `catch312://stop/${STOPS.belmont.id}`);

    expect(screen.getByText('Elevator status may be out of date.')).toBeOnTheScreen();
  });

  test('opened from a followed trip, it colors departures from the arrival there', async () => {
    const connections = [11, 13, 20].map((inMinutes) =>
      createDeparture({
        inMinutes,
        stopId: STOPS.fullerton.id,
        routeId: 'cta:Brn',
        headsign: 'Loop',
      }),
    );
    await renderFollowTrip({
      handlers: { 'GET /v1/departures': createDeparturesHandler(connections) },
    });

    await pressButton(/^Fullerton/);
    await pressButton('Show all times');

    expect(screen.getByText('You reach Fullerton at 8:24.')).toBeOnTheScreen();
    expect(queryButton(/^Brown Line to Loop, 11 minutes, live, too late/)).toBeOnTheScreen();
    expect(queryButton(/^Brown Line to Loop, 13 minutes, live, tight/)).toBeOnTheScreen();
    expect(queryButton(/^Brown Line to Loop, 20 minutes, live, comfortable/)).toBeOnTheScreen();
  });

  test('a Metra station gives its fare zone', async () => {
    await renderStop(STOPS.ogilvie.id);

    expect(screen.getByText(/^Zone 1/)).toBeOnTheScreen();
  });

  test('a link to an unknown stop offers a search', async () => {
    await renderStop('cta:0');

    expect(queryButton('Search stops')).toBeOnTheScreen();
  });
});
