import { MINUTE_MS } from '../../src/config/constants.js';
import {
  FAVORITES,
  getButton,
  getHeading,
  RECORDING_TIME,
  seedFavorites,
  serveManyAlerts,
  STOP_IDS,
} from '../support/alerts.js';
import { expect, test } from '../support/fixtures.js';
import { leaveUnanswered } from '../support/leaveUnanswered.js';
import { RIDES, startRide } from '../support/tripSteps.js';

const getStopLink = (stopId) => `catch312://stop/${stopId}`;
const scrollIntoView = (locator) => () =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('stop detail', async ({ app, page, scenario, captureScreen }) => {
  await scenario.addEvent({ type: 'elevatorOutage', stopId: STOP_IDS.fullerton });
  await app.open({ place: { lat: 41.9262, lon: -87.6495 }, link: getStopLink(STOP_IDS.fullerton) });
  await expect(page.getByRole('button', { name: /^Elevator out/ })).toBeVisible();
  await captureScreen('stop-detail');

  await getButton(page, 'Add to favorites').click();
  // Playwright would scroll the page to reach a row of a sheet that is still rising.
  await expect(page.getByText('0 of 3 favorites')).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'Red Line only' }).click();
  await captureScreen('favorite-options');
});

test('stop detail of a bus stop and a Metra station', async ({ app, page, captureScreen }) => {
  await app.open({ link: getStopLink(STOP_IDS.clarkBus) });
  await captureScreen('stop-detail-bus');

  await app.moveTo('canalAndMadison');
  await app.openLink(getStopLink(STOP_IDS.ogilvie));
  await app.waitForRequests();
  await captureScreen('stop-detail-metra');
  await captureScreen('stop-detail-transfers', {
    prepare: scrollIntoView(getHeading(page, 'Transfers')),
  });
});

test('stop detail from a followed trip', async ({ app, page, captureScreen }) => {
  await startRide(app, RIDES.redLine);
  await page.getByRole('button', { name: /^Fullerton/ }).click();
  await expect(page.getByText(/You reach Fullerton/)).toBeVisible();
  await app.waitForRequests();
  await captureScreen('stop-detail-connections');
});

test('stop detail states', async ({ app, page, scenario, captureScreen }) => {
  await app.open({ link: getStopLink('cta:40260') });
  await captureScreen('stop-detail-unknown');

  await app.openLink(getStopLink(STOP_IDS.belmont));
  await app.waitForRequests();
  await app.setOnline(false);
  await scenario.advanceTime(3 * MINUTE_MS);
  await captureScreen('stop-detail-offline');

  await scenario.updateSettings({ apiMode: 'serverError' });
  await app.openLink(getStopLink(STOP_IDS.chicago));
  await app.setOnline(true);
  await app.waitForRequests();
  await captureScreen('stop-detail-error');

  await scenario.updateSettings({ apiMode: 'empty' });
  await getButton(page, 'Retry').click();
  await app.waitForRequests();
  await captureScreen('stop-detail-empty');

  await leaveUnanswered(page, '**/v1/departures*');
  await app.openLink(getStopLink(STOP_IDS.ogilvie));
  await captureScreen('stop-detail-loading');
});

test('favorites', async ({ app, page, scenario, captureScreen }) => {
  await app.open({ link: 'catch312://favorites' });
  await captureScreen('favorites-empty');

  await seedFavorites(app, FAVORITES);
  await app.waitForRequests();
  await captureScreen('favorites');

  await app.setOnline(false);
  await scenario.advanceTime(3 * MINUTE_MS);
  await captureScreen('favorites-offline');
  await app.setOnline(true);

  await app.openLink(getStopLink(STOP_IDS.belmontBus));
  await getButton(page, 'Add to favorites').click();
  await captureScreen('favorite-limit');

  await getButton(page, 'Manage favorites').click();
  await captureScreen('favorites-editing');

  // The toast would expire between variants.
  async function removeAgain() {
    await seedFavorites(app, [FAVORITES[2]]);
    await getButton(page, 'Remove Ogilvie, Zone 1').dispatchEvent('click');
  }
  await captureScreen('favorites-undo', { prepare: removeAgain });
});

test('favorites after a lapse', async ({ app, page, captureScreen }) => {
  await app.open({ link: 'catch312://favorites' });
  await seedFavorites(app, [
    ...FAVORITES,
    { stopId: 'cta:40260', stopName: 'State/Lake' },
    { stopId: STOP_IDS.belmontBus, stopName: 'Belmont & Clark' },
  ]);
  await app.waitForRequests();
  await captureScreen('favorites-lapsed', {
    prepare: scrollIntoView(getHeading(page, 'Read-only')),
  });

  await getButton(page, 'Edit favorites').click();
  await captureScreen('favorites-lapsed-editing');
});

test('favorites before the first response', async ({ app, page, scenario, captureScreen }) => {
  await app.open({ place: 'stateAndMadison', link: 'catch312://favorites' });
  await scenario.updateSettings({ apiMode: 'serverError' });
  await seedFavorites(app, FAVORITES);
  await app.waitForRequests();
  await captureScreen('favorites-error');

  await leaveUnanswered(page, '**/v1/departures*');
  await page.reload({ waitUntil: 'commit' });
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await captureScreen('favorites-loading');
});

test('alerts', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.getByRole('button', { name: /more alerts?$/ }).click();
  await captureScreen('alerts');

  await page.getByRole('button', { name: /^Elevator out at Chicago/ }).click();
  await captureScreen('alert-detail-outage');

  await getButton(page, 'Back').click();
  await app.setOnline(false);
  await captureScreen('alerts-offline');

  await app.setOnline(true);
  await page.getByRole('button', { name: /^22 detour/ }).click();
  await captureScreen('alert-detail');
});

test('alert states', async ({ app, page, scenario, captureScreen }) => {
  await scenario.updateSettings({ apiMode: 'serverError', hasEverydayAlerts: false });
  await app.open({ link: 'catch312://alerts' });
  await captureScreen('alerts-error');

  await app.setOnline(false);
  await captureScreen('alerts-offline-empty');
  await app.setOnline(true);
  await app.waitForRequests();

  await getButton(page, 'Back').click();
  await leaveUnanswered(page, '**/v1/alerts');
  await app.openLink('catch312://alerts');
  await captureScreen('alerts-loading');
});

test('no alerts', async ({ app, page, scenario, captureScreen }) => {
  await scenario.updateSettings({ hasEverydayAlerts: false });
  await app.open({ link: 'catch312://alerts' });
  await captureScreen('alerts-empty');

  await app.openLink('catch312://alert/cta%3A999');
  await expect(getHeading(page, 'This alert has ended')).toBeVisible();
  await captureScreen('alert-detail-ended');
});

test.describe('52 alerts', () => {
  test.use({ startsAt: RECORDING_TIME });

  test('many alerts', async ({ app, page, captureScreen }) => {
    await serveManyAlerts(page);
    await app.open();
    await captureScreen('nearby-many-alerts');

    await page.getByRole('button', { name: /more alerts?$/ }).click();
    await captureScreen('alerts-many');

    await page
      .getByRole('button', { name: /detour/ })
      .first()
      .click();
    await captureScreen('alert-detail-long');
  });
});
