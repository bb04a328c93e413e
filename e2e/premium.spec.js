import { MINUTE_MS } from '../src/config/constants.js';
import { FAVORITES, getButton, seedFavorites, STOP_IDS } from './support/alerts.js';
import { expect, test } from './support/fixtures.js';
import {
  copyRecoveryCode,
  getSubscribeButton,
  getSubscriberHeading,
  PREMIUM_LINK,
  submitRecoveryCode,
} from './support/premiumSteps.js';

const FIVE_FAVORITES = [
  ...FAVORITES,
  { stopId: STOP_IDS.fullerton, stopName: 'Fullerton' },
  { stopId: STOP_IDS.chicago, stopName: 'Chicago' },
];

const getTier = async (app) => (await app.getState()).entitlement.tier;

test('a rider subscribes from a locked feature, and keeps Premium after a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Offline L schedule' }).click();
  await expect(page.getByText('Get offline L schedules with Premium')).toBeVisible();

  await getSubscribeButton(page).click();
  await getButton(page, 'Continue').click();
  await app.restart();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(
    page.getByRole('button', { name: 'Premium is on, Renews Feb 12, 2027' }),
  ).toBeVisible();
});

test('a purchase that the server missed completes at the next launch', async ({
  app,
  page,
  scenario,
}) => {
  await app.open({ link: PREMIUM_LINK });
  await scenario.updateSettings({ apiMode: 'serverError' });
  await getSubscribeButton(page).click();
  await expect(page.getByText('We couldn’t confirm your purchase yet')).toBeVisible();

  await scenario.updateSettings({ apiMode: 'server' });
  await app.restart();

  await expect.poll(() => getTier(app)).toBe('premium');
  expect(await app.getFake('billing')).toMatchObject({ isFinished: true });
});

test.describe('a second device that restores with the recovery code', () => {
  test.beforeEach(async ({ app, secondApp }) => {
    await app.open({ isPremium: true, link: PREMIUM_LINK });
    const typedCode = (await copyRecoveryCode(app)).toLowerCase().replaceAll('-', ' ');
    await secondApp.open({ link: PREMIUM_LINK });
    await submitRecoveryCode(secondApp.page, typedCode);
    await expect(getSubscriberHeading(secondApp.page)).toBeVisible();
  });

  test('has the same subscription', async ({ app, secondApp }) => {
    expect(await copyRecoveryCode(secondApp)).toBe(await copyRecoveryCode(app));
  });

  test('learns of a lapse when it returns to the foreground', async ({
    app,
    secondApp,
    scenario,
  }) => {
    await secondApp.setForeground(false);
    await app.setFake('billing', { subscription: 'lapsed' });
    await scenario.advanceTime(MINUTE_MS);

    await secondApp.setForeground(true);

    await expect(secondApp.page.getByText('Your subscription has ended.')).toBeVisible();
  });
});

test.describe('after a lapse with five favorites', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ isPremium: true });
    await seedFavorites(app, FIVE_FAVORITES);
    await app.setFake('billing', { subscription: 'lapsed' });
    await page.getByRole('tab', { name: 'Favorites' }).click();
    await expect(page.getByRole('heading', { name: 'Read-only' })).toBeVisible();
  });

  test('all five stay, and the last two are read-only', async ({ page }) => {
    await getButton(page, 'Edit favorites').click();

    await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(5);
    await expect(page.getByLabel(/, read-only$/)).toHaveCount(2);
  });

  test('another cannot be added', async ({ app, page }) => {
    await app.openLink(`catch312://stop/${STOP_IDS.belmontBus}`);

    await getButton(page, 'Add to favorites').click();

    await expect(page.getByText('Remove 3 to add another')).toBeVisible();
  });

  test('subscribing again unlocks them', async ({ page }) => {
    await page.getByRole('button', { name: /^Premium has ended/ }).click();

    await getSubscribeButton(page).click();
    await getButton(page, 'Continue').click();

    await expect(getButton(page, 'Edit favorites')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Read-only' })).toBeHidden();
  });
});
