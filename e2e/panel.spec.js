import { expect, test as baseTest } from './support/fixtures.js';
import { DESKTOP_VIEWPORT, openDesktopPreview } from './support/openDesktopPreview.js';

const DARK_TEXT_COLOR = 'rgb(238, 243, 248)';

const test = baseTest.extend({
  phone: async ({ app, devServer }, provide) => provide(await openDesktopPreview(app, devServer)),
});

// An emulated color scheme would override the one that the panel gives the frame.
test.use({ viewport: DESKTOP_VIEWPORT, colorScheme: null });

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('the panel moves the rider', async ({ page, phone }) => {
  await selectOption(page, 'Evanston');

  await expect(phone.getByText('Davis', { exact: true })).toBeVisible();
});

test('a clock jump reaches the board at once', async ({ page, phone }) => {
  await expect(phone.getByText(/Live as of 8:12/)).toBeVisible();

  await page.getByRole('button', { name: 'Advance the clock by 5 min' }).click();

  await expect(phone.getByText(/Live as of 8:17/)).toBeVisible({ timeout: 10_000 });
});

test('an injected detour shows on the board until it is removed', async ({ page, phone }) => {
  await selectOption(page, 'Service');
  await selectOption(page, '77');

  await page.getByRole('checkbox', { name: 'Detour' }).click();
  await expect(phone.getByText('77 detour')).toBeVisible();

  await page.getByRole('button', { name: 'Remove 77: detour' }).click();
  await expect(phone.getByText('77 detour')).toBeHidden();
});

test('a pushed detour shows on the board', async ({ page, phone }) => {
  await selectOption(page, 'Phone');

  await page.getByRole('button', { name: 'Push a detour message' }).click();

  await expect(phone.getByText(/Line detour/)).toBeVisible({ timeout: 10_000 });
});

test('the app accepts the fixed records of the stand-in API', async ({ page, phone }) => {
  await selectOption(page, 'Network');

  await selectOption(page, 'Fixed JSON');

  await expect(phone.getByText('Harrison', { exact: true })).toHaveCount(0);
  await expect(phone.getByText('95th/Dan Ryan', { exact: true })).toBeVisible();
});

test('Reinstall erases the saved state', async ({ page, phone }) => {
  await selectOption(page, 'Evanston');
  await expect(phone.getByText('Davis', { exact: true })).toBeVisible();
  await selectOption(page, 'Phone');

  await page.getByRole('button', { name: 'Reinstall' }).click();

  await expect(phone.getByText(/near Clark & Belmont/)).toBeVisible();
});

test('the dark setting reaches the app in the frame', async ({ page, phone }) => {
  await selectOption(page, 'Dark');

  await expect(phone.getByRole('heading', { name: 'Nearby' })).toHaveCSS('color', DARK_TEXT_COLOR);
});
