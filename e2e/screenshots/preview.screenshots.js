import { findAccessibilityFaults } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { DESKTOP_VIEWPORT, openDesktopPreview } from '../support/openDesktopPreview.js';
import { chooseStop, openPicker, RIDES } from '../support/tripSteps.js';

test.use({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 1 });

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

const capturePage = (page, name) => page.screenshot({ path: `screenshots/panel-${name}.png` });

test('each tab of the scenario panel', async ({ app, page, devServer }) => {
  const phone = await openDesktopPreview(app, devServer);
  await expect(phone.getByText(/^Live as of/).first()).toBeVisible();

  for (const name of ['Rider', 'Service', 'Network', 'Premium', 'Phone']) {
    await choose(page, name);
    await capturePage(page, name.toLowerCase());
  }
  expect(await findAccessibilityFaults(page)).toEqual([]);
});

test('the panel during a subscriber’s trip', async ({ app, page, devServer }) => {
  const phone = await openDesktopPreview(app, devServer);
  const framedApp = { ...app, page: phone };
  await choose(page, 'Premium');
  await choose(page, 'Active');
  await choose(page, 'Phone');
  await choose(page, 'Allowed');
  await phone
    .getByRole('button', { name: /^Clark & Belmont/ })
    .first()
    .click();
  await phone
    .getByRole('button', { name: /favorite/i })
    .first()
    .click();
  await page.reload();
  await openPicker(framedApp, RIDES.bus);
  await chooseStop(framedApp, RIDES.bus.stop);
  await choose(page, 'Service');
  await page.getByRole('checkbox', { name: 'Detour' }).click();
  await page.getByRole('checkbox', { name: '8 min late' }).click();
  await phone.getByRole('button', { name: /^Lock screen/ }).click();
  await phone.getByRole('switch', { name: /^Show on the lock screen/ }).click();
  await expect(page.getByRole('img', { name: /^Lock screen preview/ })).toBeVisible();
  await capturePage(page, 'trip');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 800, height: 700 });
  await capturePage(page, 'trip-dark-narrow');
});
