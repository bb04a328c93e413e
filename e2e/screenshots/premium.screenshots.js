import { DAY_MS } from '../../src/config/constants.js';
import { expect, test } from '../support/fixtures.js';
import {
  getSubscribeButton,
  getSubscriberHeading,
  PREMIUM_LINK,
  submitRecoveryCode,
} from '../support/premiumSteps.js';

const scrollTo = (locator, block = 'center') => ({
  prepare: () => locator.evaluate((element, options) => element.scrollIntoView(options), { block }),
});

async function openSettings(app) {
  await app.open();
  await app.page.getByRole('tab', { name: 'Settings' }).click();
}

test('settings', async ({ app, page, captureScreen }) => {
  await openSettings(app);
  await captureScreen('settings');
  await captureScreen('settings-end', scrollTo(page.getByText('Catch 312 version')));
});

for (const name of ['About', 'Privacy']) {
  test(name.toLowerCase(), async ({ app, page, captureScreen }) => {
    await openSettings(app);
    await page.getByRole('button', { name }).click();
    await captureScreen(name.toLowerCase());
  });
}

test('premium offer', async ({ app, page, captureScreen }) => {
  await app.open({ link: PREMIUM_LINK });
  await expect(getSubscribeButton(page)).toBeVisible();
  await captureScreen('premium');
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await captureScreen('premium-restore', scrollTo(page.getByText('No subscription found')));
});

test('premium from a locked feature', async ({ app, page, captureScreen }) => {
  await openSettings(app);
  await page.getByRole('button', { name: 'Offline L schedule' }).click();
  await expect(getSubscribeButton(page)).toBeVisible();
  await captureScreen('premium-locked-feature');
});

for (const [script, message] of [
  ['refusal', 'The purchase didn’t go through'],
  ['pending', 'Waiting for approval'],
  ['timeout', 'We couldn’t confirm your purchase yet'],
]) {
  test(`premium after a purchase: ${script}`, async ({ app, page, captureScreen }) => {
    await app.open({ link: PREMIUM_LINK, fakes: { billing: { script } } });
    await getSubscribeButton(page).click();
    await captureScreen(`premium-${script}`, scrollTo(page.getByText(message)));
  });
}

test('premium without the store', async ({ app, page, captureScreen }) => {
  await app.open({ link: PREMIUM_LINK, fakes: { billing: { script: 'storeOutage' } } });
  await captureScreen('premium-store-outage', scrollTo(page.getByText('Can’t reach the store')));
});

test('premium for a subscriber', async ({ app, page, captureScreen }) => {
  await app.open({ link: PREMIUM_LINK, isPremium: true });
  await expect(getSubscriberHeading(page)).toBeVisible();
  await captureScreen(
    'premium-subscriber',
    scrollTo(page.getByRole('img', { name: 'Recovery code' })),
  );
});

test('premium with an unconfirmed renewal', async ({ app, page, scenario, captureScreen }) => {
  await app.open({ link: PREMIUM_LINK, isPremium: true });
  await app.setOnline(false);
  // The browser's clock takes at most 24 days in one step.
  await scenario.advanceTime(16 * DAY_MS);
  await scenario.advanceTime(15 * DAY_MS);
  await expect(page.getByText('We couldn’t confirm your renewal')).toBeVisible();
  await captureScreen('premium-grace');
});

test('premium after a lapse', async ({ app, page, captureScreen }) => {
  await app.open({ link: PREMIUM_LINK, isPremium: true });
  await app.setFake('billing', { subscription: 'lapsed' });
  await expect(getSubscribeButton(page)).toBeVisible();
  await captureScreen('premium-lapsed');
});

test('recovery code entry with a wrong code', async ({ app, page, captureScreen }) => {
  await app.open({ link: PREMIUM_LINK });
  await submitRecoveryCode(page, '7K2M-9QX4-H3TV-B8ND');
  await expect(page.getByText('That code doesn’t match')).toBeVisible();
  await captureScreen('recovery-code-entry');
});
