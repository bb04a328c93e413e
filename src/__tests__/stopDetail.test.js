import { screen } from '@testing-library/react-native';
import { DELAY, DETOUR_TEXT, OUTAGE, renderAlerts } from './support/alertApp.js';
import { pressButton, queryButton } from './support/controls.js';
import { getListedStopNames } from './support/favorites.js';
import { createAlert, createDeparture } from './support/records.js';
import { openLink, renderApp } from './support/renderApp.js';
import { createDeparturesHandler, createFailingHandler } from './support/testApi.js';
import { STOPS } from './support/testNetwork.js';
import { renderFollowTrip } from './support/tripApp.js';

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
    const app = await renderApp({ handlers: { 'GET /v1/alerts': createFailingHandler(500) } });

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
