import { MINUTE_MS } from '../../src/config/constants.js';
import { expect, test } from '../support/fixtures.js';
import { leaveUnanswered } from '../support/leaveUnanswered.js';
import {
  advancePastStop,
  getPicker,
  getTripBar,
  getTripSummary,
  openPicker,
  RIDES,
  startRide,
} from '../support/tripSteps.js';

const REFRESH_MS = 30_000;
const STOP_TIMES_URL = '**/v1/trips/*/stop-times';

const answerTripNotFound = (route) =>
  route.fulfill({
    status: 404,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { code: 'trip_not_found', message: 'Unknown tripId' } },
  });

test('a Red Line trip from the picker to the arrival', async ({
  app,
  page,
  scenario,
  captureScreen,
}) => {
  await scenario.updateSettings({ hasEverydayAlerts: false });
  const trip = await startRide(app, RIDES.redLine);
  await captureScreen('trip-waiting');

  await advancePastStop(app, scenario, trip.boardSequence);
  await captureScreen('trip-departed');

  await scenario.advanceTime(1.5 * MINUTE_MS);
  await captureScreen('trip-riding');

  await getTripSummary(page).click();
  await captureScreen('trip-expanded');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getTripBar(page)).toBeVisible();
  await captureScreen('trip-bar');

  await openPicker(app, RIDES.redLine);
  await expect(page.getByText('Your usual stop')).toBeVisible();
  await captureScreen('trip-picker-replacing');

  await page.getByRole('button', { name: 'Close' }).click();
  await advancePastStop(app, scenario, trip.alightSequence);
  await captureScreen('trip-bar-arrived');

  await getTripBar(page).click();
  await captureScreen('trip-arrived');
});

test('the Alighting picker', async ({ app, page, scenario, captureScreen }) => {
  await scenario.addEvent({ type: 'skippedStop', routeId: 'cta:Red', stopId: 'cta:40650' });
  await app.open();
  await openPicker(app, RIDES.redLine);
  await expect(page.getByText('Board here')).toBeVisible();
  await captureScreen('trip-picker');

  await page.getByRole('button', { name: 'Close' }).click();
  await openPicker(app, RIDES.brownLine);
  await expect(page.getByText('Board here')).toBeVisible();
  await captureScreen('trip-picker-loop');

  await scenario.addEvent({ type: 'cancellation', routeId: 'cta:Brn' });
  await scenario.advanceTime(REFRESH_MS);
  await expect(getPicker(page).getByText('This train is cancelled')).toBeVisible();
  await captureScreen('trip-picker-cancelled');

  await page.getByRole('button', { name: 'Close' }).click();
  await app.setOnline(false);
  await openPicker(app, { chip: /^Red Line/ });
  await captureScreen('trip-picker-offline');
});

test('the Alighting picker while loading', async ({ app, page, captureScreen }) => {
  await app.open();
  await leaveUnanswered(page, STOP_TIMES_URL);
  await openPicker(app, RIDES.redLine);
  await expect(page.getByLabel('Loading stops')).toBeVisible();
  await captureScreen('trip-picker-loading');
});

test('the Alighting picker for an unknown trip', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.route(STOP_TIMES_URL, answerTripNotFound);
  await openPicker(app, RIDES.redLine);
  await expect(page.getByText('This trip can’t be followed')).toBeVisible();
  await captureScreen('trip-picker-unknown');
});

test('a trip that leaves the timetable', async ({ app, page, scenario, captureScreen }) => {
  await scenario.updateSettings({ hasEverydayAlerts: false });
  await startRide(app, RIDES.redLine);
  await page.route(STOP_TIMES_URL, answerTripNotFound);
  await scenario.advanceTime(REFRESH_MS);
  await expect(page.getByText(/no longer in the timetable/)).toBeVisible();
  await captureScreen('trip-unlisted');
});

test('a bus trip with a detour that goes offline, is lost and ends', async ({
  app,
  page,
  scenario,
  captureScreen,
}) => {
  const trip = await startRide(app, RIDES.bus);
  await advancePastStop(app, scenario, trip.boardSequence);
  await captureScreen('trip-bus-detour');

  await app.setOnline(false);
  await scenario.advanceTime(3 * MINUTE_MS);
  await captureScreen('trip-offline');

  await app.setOnline(true);
  await scenario.addEvent({ type: 'silentVehicle', tripId: trip.tripId });
  await scenario.advanceTime(6 * MINUTE_MS);
  await expect(page.getByText(/Lost track/)).toBeVisible();
  await captureScreen('trip-lost');

  await scenario.advanceTime(40 * MINUTE_MS);
  await expect(page.getByText(/Updates stopped/)).toBeVisible();
  await captureScreen('trip-ended');
});

test('an outage, a skipped stop and a cancellation', async ({
  app,
  page,
  scenario,
  captureScreen,
}) => {
  const trip = await startRide(app, RIDES.redLine, {
    fakes: { tripTask: { startResult: 'needsPermission' } },
  });
  await captureScreen('trip-outage-no-background');

  await app.setFake('tripTask', { startResult: 'running' });
  await app.setForeground(true);
  await scenario.addEvent({ type: 'skippedStop', tripId: trip.tripId, stopId: trip.alightStopId });
  await advancePastStop(app, scenario, trip.boardSequence);
  await captureScreen('trip-skipped');

  await scenario.addEvent({ type: 'cancellation', tripId: trip.tripId });
  await scenario.advanceTime(REFRESH_MS);
  await expect(page.getByRole('button', { name: /^Follow the/ })).toBeVisible();
  await captureScreen('trip-cancelled');
});

test('a Metra trip', async ({ app, scenario, captureScreen }) => {
  const trip = await startRide(app, RIDES.metra);
  await advancePastStop(app, scenario, trip.boardSequence);
  await captureScreen('trip-metra');
});

test('a Loop trip', async ({ app, scenario, captureScreen }) => {
  const trip = await startRide(app, RIDES.brownLine);
  await advancePastStop(app, scenario, trip.alightSequence - 4);
  await captureScreen('trip-loop');
});

test('no trip in progress', async ({ app, page, captureScreen }) => {
  await app.open({ link: 'catch312://trip' });
  await expect(page.getByText('No trip in progress')).toBeVisible();
  await captureScreen('trip-none');
});
