import { act, screen } from '@testing-library/react-native';
import { BOARD_REFRESH_MS, MINUTE_MS } from '../config/constants.js';
import { DELAY, DETOUR_TEXT, OUTAGE, renderAlerts } from './support/alertApp.js';
import { pressButton, pressControl, queryButton } from './support/controls.js';
import { createFavoriteAction } from './support/favorites.js';
import { createAlert, getTimeAfterStart } from './support/records.js';
import {
  advanceTime,
  disconnectNetwork,
  flushEffects,
  openLink,
  renderApp,
  restartApp,
} from './support/renderApp.js';
import { createFailingHandler } from './support/testApi.js';
import { STOPS } from './support/testNetwork.js';

function setAlertsResponse({ services }, handler) {
  services.api.handlers['GET /v1/alerts'] = handler;
}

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
    setAlertsResponse(app, createFailingHandler(500));

    await advanceTime(BOARD_REFRESH_MS);
    expect(queryButton(DETOUR_TEXT)).toBeOnTheScreen();

    await advanceTime(BOARD_REFRESH_MS);
    expect(queryButton(DETOUR_TEXT)).toBeNull();
  });

  test('is restored on a cold start with no network', async () => {
    await restartApp(await renderAlerts([createAlert()]), disconnectNetwork);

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
    const app = await renderApp({ handlers: { 'GET /v1/alerts': createFailingHandler(500) } });
    await openLink(app, 'catch312://alerts');
    expect(screen.getByText('Couldn’t load alerts')).toBeOnTheScreen();
    setAlertsResponse(app, () => ({ alerts: [] }));

    await pressButton('Try again');

    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  test('offline, it gives the time of the last update', async () => {
    const app = await renderAlerts([createAlert()]);
    act(() => disconnectNetwork(app.services));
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
