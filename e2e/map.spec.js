import { expect, test } from './support/fixtures.js';
import { openPointPicker, selectStation, tapMap } from './support/mapActions.js';

test('a tap on a station of the system map opens its transfers and live departures', async ({
  app,
  page,
}) => {
  await app.open({ link: 'catch312://map' });
  await selectStation(page, 'Blue Line', 'Clark/Lake');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Clark/Lake' })).toBeHidden();

  // The camera centered the station between the filters and the sheet.
  await tapMap(page, { x: 195, y: 290 });

  await expect(page.getByRole('heading', { name: 'Clark/Lake' })).toBeVisible();
  await expect(page.getByRole('img', { name: '22 bus' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Blue Line to .*, live/ }).first()).toBeVisible();
});

test('offline, the system map shows Union Station’s zone and transfers', async ({ app, page }) => {
  await app.open({ link: 'catch312://map', fakes: { network: { isOnline: false } } });

  await selectStation(page, 'BNSF', 'Union Station');

  await expect(page.getByText('Zone 1').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Blue Line' })).toBeVisible();
  await expect(page.getByText('Times need a connection').filter({ visible: true })).toBeVisible();
});

test('a point tapped on the map starts the board, and its coordinates stay on the device', async ({
  app,
  page,
}) => {
  await openPointPicker(app);

  await tapMap(page, { x: 295, y: 425 });
  await page.getByRole('button', { name: 'Use this place' }).click();

  await expect(page.getByText(/min walk/).first()).toBeVisible();
  await app.waitForRequests();
  expect(JSON.stringify(app.requests)).not.toMatch(/41\.\d{3}|87\.\d{3}/);
});
