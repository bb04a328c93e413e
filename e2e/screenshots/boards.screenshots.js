import { expect, test } from '../support/fixtures.js';

const MINUTE_MS = 60_000;
const SLOW_BYTES_PER_SECOND = 1500;

const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('nearby', async ({ app, page, captureScreen }) => {
  await app.open();
  await expect(page.getByRole('heading', { name: 'Belmont', exact: true })).toBeVisible();
  await captureScreen('nearby');
});

test('nearby downtown, with its filters', async ({ app, page, captureScreen }) => {
  await app.open({ place: 'stateAndMadison' });
  await captureScreen('nearby-downtown');

  await tapButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Red Line' }).click();
  await page.getByRole('switch', { name: /Catchable only/ }).click();
  await captureScreen('board-filter');

  await tapButton(page, 'Done');
  await captureScreen('nearby-filtered');
});

test('nearby with cancelled and untracked departures and an outage', async ({
  app,
  page,
  scenario,
  captureScreen,
}) => {
  await scenario.addEvent({ type: 'cancellation', routeId: 'cta:77' });
  await scenario.addEvent({ type: 'silentVehicle', routeId: 'cta:22' });
  await scenario.addEvent({ type: 'elevatorOutage', stopId: 'cta:41320' });
  await scenario.advanceTime(60 * MINUTE_MS);
  await app.open();
  await captureScreen('nearby-disrupted');

  await page.getByRole('checkbox', { name: 'L trains only' }).click();
  await captureScreen('nearby-outage');
});

test('nearby offline', async ({ app, page, scenario, captureScreen }) => {
  await app.open();
  await app.setOnline(false);
  await scenario.advanceTime(5 * MINUTE_MS);
  await expect(page.getByText('Last updated 8:12')).toBeVisible();
  await captureScreen('nearby-offline');
});

test('nearby with a failing server', async ({ app, page, scenario, captureScreen }) => {
  await scenario.updateSettings({ apiMode: 'serverError' });
  await app.open();
  await expect(page.getByText('Can’t update times.')).toBeVisible();
  await captureScreen('nearby-error');
});

test('nearby without departures', async ({ app, scenario, captureScreen }) => {
  await scenario.updateSettings({ apiMode: 'empty' });
  await app.open();
  await captureScreen('nearby-empty');
});

test('nearby without live times', async ({ app, page, scenario, captureScreen }) => {
  await scenario.addEvent({ type: 'feedOutage', agencyId: 'cta', fault: 'serverError' });
  await scenario.advanceTime(4 * MINUTE_MS);
  await app.open();
  await expect(page.getByText('Live times unavailable.')).toBeVisible();
  await captureScreen('nearby-scheduled');
});

test('nearby while locating, and with no fix', async ({ app, page, scenario, captureScreen }) => {
  await app.open({ fakes: { location: { point: null } } });
  await captureScreen('nearby-loading');

  await scenario.advanceTime(MINUTE_MS);
  await expect(page.getByText('Can’t find your location')).toBeVisible();
  await captureScreen('nearby-no-fix');
});

const LOCATION_STATES = {
  'nearby-denied': { fakes: { location: { permission: 'denied' } } },
  'nearby-approximate': { fakes: { location: { isPrecise: false } } },
  'nearby-out-of-region': { place: 'milwaukee' },
  'nearby-no-close-stop': { place: 'montroseHarbor' },
};

for (const [name, options] of Object.entries(LOCATION_STATES)) {
  test(name, async ({ app, captureScreen }) => {
    await app.open(options);
    await captureScreen(name);
  });
}

test('metra', async ({ app, page, captureScreen }) => {
  await app.open({ place: 'canalAndMadison' });
  await openTab(page, 'Metra');
  await app.waitForRequests();
  await captureScreen('metra');

  await app.moveTo('clarkAndBelmont');
  await app.waitForRequests();
  await captureScreen('metra-farther');

  await app.moveTo('naperville');
  await app.waitForRequests();
  await captureScreen('metra-suburb');
});

test('search and the manual point', async ({ app, page, captureScreen }) => {
  await app.open();
  await tapButton(page, 'Search stops');
  await captureScreen('search');

  await page.getByRole('button', { name: /Change starting point/ }).click();
  await page.getByRole('textbox').fill('zzz');
  await captureScreen('search-empty');

  await page.getByRole('textbox').fill('clark and lake');
  await captureScreen('search-results');

  await page.getByRole('button', { name: /^Clark\/Lake/ }).click();
  await app.waitForRequests();
  await captureScreen('nearby-manual-point');
});

test('onboarding', async ({ app, page, captureScreen }) => {
  await app.open({ hasOnboarded: false, fakes: { location: { promptAnswer: 'denied' } } });
  await captureScreen('onboarding-1');
  await tapButton(page, 'Continue');
  await captureScreen('onboarding-2');
  await tapButton(page, 'Continue');
  await captureScreen('onboarding-3');
  await tapButton(page, 'Continue');
  await captureScreen('onboarding-denied');
});

test('offline schedule', async ({ app, page, scenario, captureScreen }) => {
  await app.open({ isPremium: true });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Offline L schedule/ }).click();
  await captureScreen('offline-schedule-empty');

  await tapButton(page, 'Download');
  await expect(page.getByText('Ready to use offline')).toBeVisible();
  await captureScreen('offline-schedule');

  await app.setFake('files', { hasFreeSpace: false });
  await tapButton(page, 'Update');
  await expect(page.getByText('Couldn’t save the schedule.')).toBeVisible();
  await captureScreen('offline-schedule-error');

  await tapButton(page, 'Back');
  await openTab(page, 'Nearby');
  await page.getByRole('checkbox', { name: 'L trains only' }).click();
  await app.setOnline(false);
  await scenario.advanceTime(5 * MINUTE_MS);
  await expect(page.getByText('L times are from your offline schedule.')).toBeVisible();
  await captureScreen('nearby-offline-schedule');

  await page
    .getByRole('button', { name: /^Red Line to Howard/ })
    .first()
    .click();
  await captureScreen('nearby-offline-schedule-tap');
});

test('offline schedule while it downloads', async ({ app, page, captureScreen }) => {
  await app.open({ isPremium: true });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Offline L schedule/ }).click();
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: SLOW_BYTES_PER_SECOND,
    uploadThroughput: -1,
  });

  await tapButton(page, 'Download');
  await expect(page.getByText(/^Downloading… .+ of /)).toBeVisible();
  await captureScreen('offline-schedule-downloading');
});
