import { openPointPicker, selectStation, tapMap, zoomMap } from '../support/mapActions.js';
import { expect, test } from '../support/fixtures.js';

const toggle = (page, name) => page.getByRole('checkbox', { name }).click();

test('system map at city and region zoom', async ({ app, page, captureScreen }) => {
  await app.open({ link: 'catch312://map' });
  await expect(page.getByRole('button', { name: 'Lines and stations' })).toBeVisible();
  await captureScreen('system-map-city');

  await zoomMap(page, -3);
  await captureScreen('system-map-region');
});

test('system map with buses and the step-free filter', async ({ app, page, captureScreen }) => {
  await app.open({ link: 'catch312://map' });
  await toggle(page, 'Step-free');
  await expect(page.getByText('Elevator out at 1 station')).toBeVisible();
  await captureScreen('system-map-step-free');

  await toggle(page, 'Step-free');
  await toggle(page, 'Bus routes');
  await page.getByRole('button', { name: 'Show where I am' }).click();
  await captureScreen('system-map-buses');
});

test('system map with a station sheet', async ({ app, page, captureScreen }) => {
  await app.open({ link: 'catch312://map' });
  await selectStation(page, 'Brown Line', 'Quincy');
  await captureScreen('system-map-station');

  await app.setOnline(false);
  await selectStation(page, 'BNSF', 'Union Station');
  await captureScreen('system-map-station-offline');
});

test('lines and stations', async ({ app, page, captureScreen }) => {
  await app.open({ link: 'catch312://map' });
  await page.getByRole('button', { name: 'Lines and stations' }).click();
  await captureScreen('lines');

  await page.getByRole('button', { name: /^Brown Line/ }).click();
  await captureScreen('line-stations', {
    prepare: () => page.getByRole('button', { name: /^Merchandise Mart/ }).scrollIntoViewIfNeeded(),
  });
});

test('point picker', async ({ app, page, captureScreen }) => {
  await openPointPicker(app);
  await captureScreen('point-picker');

  await tapMap(page);
  await expect(page.getByRole('heading', { name: /^Near / })).toBeVisible();
  await captureScreen('point-picker-pin');
});

test('system map that fails to load', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await app.open({ link: 'catch312://map' });
  await expect(page.getByRole('button', { name: 'Reload map' })).toBeVisible();
  await captureScreen('system-map-failure');
});
