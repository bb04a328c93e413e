import { BOARD_REFRESH_MS, MINUTE_MS } from '../src/config/constants.js';
import {
  getButton,
  getHeading,
  RECORDING_TIME,
  serveManyAlerts,
  STOP_IDS,
} from './support/alerts.js';
import { expect, test } from './support/fixtures.js';

const getDisruptionBanners = (page) =>
  page.getByRole('button', { name: /^[^,]+(, \w+)* (detour|delays)\b/ });

test('a new detour reaches the banner and opens as plain text', async ({ app, page, scenario }) => {
  await app.open();
  await scenario.addEvent({ type: 'detour', routeId: 'cta:77' });
  await scenario.advanceTime(BOARD_REFRESH_MS);

  await page.getByRole('button', { name: /^77 detour/ }).click();

  await expect(getHeading(page, 'How does this affect my trip?')).toBeVisible();
  await expect(page.getByText('We’re sorry for the inconvenience.')).toBeVisible();
  await expect(page.getByText('Today, 8:12 AM')).toBeVisible();
});

test('a push message shows a detour before the next poll', async ({ app, page, scenario }) => {
  await app.open();
  await scenario.addEvent({ type: 'detour', routeId: 'cta:77' });

  await app.setFake('push', { message: { type: 'detour' } });

  await expect(page.getByRole('button', { name: /^77 detour/ })).toBeVisible({
    timeout: BOARD_REFRESH_MS / 3,
  });
});

test('a Metra delay, known only from its text, is on the Metra board', async ({ app, page }) => {
  await app.open({ place: 'canalAndMadison' });

  await page.getByRole('tab', { name: 'Metra' }).click();

  await expect(getButton(page, 'UP-NW delays near Des Plaines')).toBeVisible();
});

test('an outage leads from the board to the nearest working station', async ({
  app,
  page,
  scenario,
}) => {
  await scenario.addEvent({ type: 'elevatorOutage', stopId: STOP_IDS.belmont });
  await app.open({ settings: { stepFreeOnly: true } });

  await page.getByRole('button', { name: /^Belmont, L station, Elevator out/ }).click();
  await page.getByRole('button', { name: /Nearest working: Wellington/ }).click();
  await page.getByRole('button', { name: /^Wellington, Brown Line/ }).click();

  await expect(page.getByRole('img', { name: 'Map of Wellington' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Elevator out/ })).toHaveCount(0);
});

test('alerts stay listed while CTA’s feed fails', async ({ app, page, scenario }) => {
  await app.open({ link: 'catch312://alerts' });
  await scenario.addEvent({ type: 'feedOutage', agencyId: 'cta', fault: 'serverError' });

  await scenario.advanceTime(5 * MINUTE_MS);

  await expect(page.getByText('CTA alerts aren’t updating.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^22 detour/ })).toBeVisible();
});

test('Union Station lists Quincy as a transfer', async ({ app, page }) => {
  await app.open({ place: 'canalAndMadison', link: 'catch312://stop/metra:CUS' });

  await expect(getHeading(page, 'Transfers')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Quincy, L station/ })).toBeVisible();
});

test.describe('with 52 CTA alerts', () => {
  test.use({ startsAt: RECORDING_TIME });

  test('there is one banner, and the first stop is visible at 200% text', async ({ app, page }) => {
    const alerts = await serveManyAlerts(page);
    expect(alerts.length).toBeGreaterThan(50);

    await app.open({ fakes: { display: { fontScale: 2 } } });

    await expect(getDisruptionBanners(page)).toHaveCount(1);
    await expect(page.getByRole('button', { name: /^\d+ more alerts?$/ })).toBeInViewport();
    await expect(
      page.getByRole('button', { name: /(min walk|You’re here)$/ }).first(),
    ).toBeInViewport({ ratio: 1 });
  });
});
