import { expect, test } from '../support/fixtures.js';

async function openGuidePage({ app, page }, name) {
  await app.open();
  await page.getByRole('tab', { name: 'Guide' }).click();
  await page.getByRole('button', { name }).click();
}

const createScrollOptions = (page, text) => ({
  prepare: () =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView()),
});

test('guide home', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Guide' }).click();
  await captureScreen('guide');
});

test('fares', async ({ app, page, captureScreen }) => {
  await openGuidePage({ app, page }, /^Fares/);
  await captureScreen('guide-fares-cta');
  await page.getByRole('radio', { name: 'Metra' }).click();
  await captureScreen('guide-fares-metra', createScrollOptions(page, 'Full fare from zone 1'));
  await page.getByRole('radio', { name: 'Savings' }).click();
  await captureScreen('guide-fares-savings', createScrollOptions(page, 'Who pays less'));
});

test('how to pay', async ({ app, page, captureScreen }) => {
  await openGuidePage({ app, page }, /^How to pay/);
  await captureScreen('guide-payment');
});

test('symbols', async ({ app, page, captureScreen }) => {
  await openGuidePage({ app, page }, /^Symbols/);
  await captureScreen('guide-symbols');
  await captureScreen('guide-symbols-routes', createScrollOptions(page, 'Routes'));
  await captureScreen('guide-symbols-alerts', createScrollOptions(page, 'Alerts'));
  await captureScreen('guide-symbols-map', createScrollOptions(page, 'On the map'));
  await captureScreen('guide-symbols-status', createScrollOptions(page, 'Status'));
});

test('tutorials', async ({ app, page, captureScreen }) => {
  await openGuidePage({ app, page }, /^Tutorials/);
  await captureScreen('guide-tutorials');
  await page.getByRole('button', { name: /^Reading the board/ }).click();
  await captureScreen('guide-tutorial-board');
  for (const name of ['trip', 'bus', 'l', 'metra']) {
    await page.getByRole('button', { name: /^Next: / }).click();
    await captureScreen(`guide-tutorial-${name}`);
  }
});

test('holiday service out of season', async ({ app, page, captureScreen }) => {
  await openGuidePage({ app, page }, /^Holiday train and bus/);
  await captureScreen('guide-holiday-over');
});

test.describe('in season', () => {
  test.use({ startsAt: '2026-12-15T15:00:00-06:00' });

  test('holiday service running', async ({ app, page, scenario, captureScreen }) => {
    await scenario.addEvent({ type: 'holidayService' });
    const { vehicles } = await scenario.fetchJson('/v1/holiday-vehicles');
    await app.open({ place: { lat: vehicles[0].lat - 0.004, lon: vehicles[0].lon } });
    await expect(page.getByText(/is close by/)).toBeVisible();
    await captureScreen('nearby-holiday');
    await page.getByRole('tab', { name: 'Guide' }).click();
    await captureScreen('guide-holiday-entry');
    await page.getByRole('button', { name: /Running now/ }).click();
    await captureScreen('guide-holiday-running');
  });
});
