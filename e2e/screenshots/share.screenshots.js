import { expect, test } from '../support/fixtures.js';
import { leaveUnanswered } from '../support/leaveUnanswered.js';
import {
  advancePastStop,
  getTrip,
  getTripSummary,
  RIDES,
  shareTrip,
  startRide,
} from '../support/tripSteps.js';

test('a shared trip', async ({ app, page, secondApp, scenario, captureScreen }) => {
  await scenario.updateSettings({ hasEverydayAlerts: false });
  const trip = await startRide(secondApp, RIDES.redLine, { isPremium: true });
  await advancePastStop(secondApp, scenario, trip.boardSequence);
  await shareTrip(secondApp);

  await app.open({ link: `catch312://share/${(await getTrip(secondApp)).shareToken}` });
  await expect(page.getByText('Shared with you.')).toBeVisible();
  await captureScreen('share-viewer');

  await advancePastStop(secondApp, scenario, trip.alightSequence);
  await expect(page.getByText('Arrived at Chicago')).toBeVisible();
  await captureScreen('share-arrived');
});

test('the sender’s view of a share', async ({ app, page, scenario, captureScreen }) => {
  await scenario.updateSettings({ hasEverydayAlerts: false });
  await startRide(app, RIDES.redLine, { isPremium: true });
  await shareTrip(app);
  await captureScreen('share-sender');

  await getTripSummary(page).click();
  await expect(page.getByRole('button', { name: 'Stop sharing' })).toBeInViewport();
  await captureScreen('share-sender-expanded');
});

test('a shared trip while loading', async ({ app, page, captureScreen }) => {
  await app.open();
  await leaveUnanswered(page, '**/v1/shares/*');
  await app.openLink('catch312://share/AAAA1111');
  await expect(page.getByLabel('Loading the shared trip')).toBeVisible();
  await captureScreen('share-loading');
});

test('a wrong share code', async ({ app, page, captureScreen }) => {
  await app.open({ link: 'catch312://share/AAAA1111' });
  await expect(page.getByText('No trip has this code')).toBeVisible();
  await captureScreen('share-not-found');

  await page.getByRole('button', { name: 'Enter a code' }).click();
  await captureScreen('share-entry');

  await page.getByLabel('Trip code').fill('AAAA-1111');
  await page.getByRole('button', { name: 'Follow trip' }).click();
  await expect(page.getByText(/ask for a new one/)).toBeVisible();
  await captureScreen('share-entry-error');
});
