import { expect, test } from '../support/fixtures.js';
import { DESKTOP_VIEWPORT, openDesktopPreview } from '../support/openDesktopPreview.js';

test.use({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 1 });

test('scenario panel', async ({ app, page, devServer }) => {
  const phone = await openDesktopPreview(app, devServer);
  await expect(phone.getByRole('heading', { name: 'Nearby' })).toBeVisible();
  await app.waitForRequests();

  for (const name of ['Rider', 'Service', 'Network', 'Premium', 'Phone']) {
    await page.getByRole('radio', { name, exact: true }).click();
    await page.screenshot({ path: `screenshots/panel-${name.toLowerCase()}.png` });
  }
});
