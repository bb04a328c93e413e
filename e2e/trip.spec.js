import { MINUTE_MS } from '../src/config/constants.js';
import { expect, test } from './support/fixtures.js';
import {
  advancePastStop,
  getPicker,
  getTrip,
  getTripBar,
  getTripSummary,
  openPicker,
  RIDES,
  startRide,
  waitForSheetRest,
  waitForTripSheet,
} from './support/tripSteps.js';

/** Advances until the trip is no longer active, and resolves to passedSequence at each step. */
async function rideToEnd(app, scenario, stepMs) {
  const passedSequences = [];
  async function isFinished() {
    const { state, passedSequence } = await getTrip(app);
    passedSequences.push(passedSequence);
    return state !== 'active';
  }
  await scenario.advanceUntil(isFinished, { stepMs });
  return passedSequences;
}

/** Drags down by distance pixels, or up when it is negative, from the middle of locator. */
async function dragVertically(locator, distance) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distance, { steps: 30 });
  await mouse.up();
}

const sortAscending = (numbers) => numbers.toSorted((first, second) => first - second);

test('a bus is followed to the arrival', async ({ app, page, scenario }) => {
  const trip = await startRide(app, RIDES.bus);
  await expect(page.getByRole('button', { name: /^Board in \d+ min/ })).toBeVisible();

  await advancePastStop(app, scenario, trip.boardSequence);
  await expect(page.getByRole('button', { name: /^4 stops to Clark & Fullerton/ })).toBeVisible();

  await rideToEnd(app, scenario, 2 * MINUTE_MS);
  expect((await getTrip(app)).state).toBe('arrived');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getTripBar(page)).toBeHidden();
});

test('a Brown Line train is followed around the Loop to its second visit of a station', async ({
  app,
  page,
  scenario,
}) => {
  await app.open();
  await openPicker(app, RIDES.brownLine);
  const martRows = getPicker(page).getByRole('button', { name: /^Merchandise Mart/ });
  await martRows.nth(1).click();
  await expect(page.getByRole('button', { name: 'End trip' })).toBeVisible();
  const { stopTimes, alightStopId } = await getTrip(app);
  const [firstVisit, secondVisit] = stopTimes.filter(({ stopId }) => stopId === alightStopId);

  const passedSequences = await rideToEnd(app, scenario, 3 * MINUTE_MS);

  expect(await getTrip(app)).toMatchObject({
    state: 'arrived',
    alightSequence: secondVisit.sequence,
  });
  expect(
    passedSequences.some(
      (sequence) => sequence > firstVisit.sequence && sequence < secondVisit.sequence,
    ),
  ).toBe(true);
  expect(passedSequences).toEqual(sortAscending(passedSequences));
  await expect(
    page.getByRole('button', { name: /^Arrived at Merchandise Mart.*Kimball/ }),
  ).toBeVisible();
});

test('a Metra train arrives at its last stop, where it leaves the feed', async ({
  app,
  page,
  scenario,
}) => {
  await startRide(app, {
    place: 'evanston',
    tab: 'Metra',
    chip: /^Metra UP-N to Ogilvie/,
    stop: 'Ogilvie',
  });

  await rideToEnd(app, scenario, 2 * MINUTE_MS);

  expect((await getTrip(app)).state).toBe('arrived');
  await expect(page.getByRole('button', { name: /^Arrived at Ogilvie/ })).toBeVisible();
});

test('a trip is lost after six minutes offline, and recovers', async ({ app, page, scenario }) => {
  const trip = await startRide(app, { ...RIDES.redLine, stop: 'Roosevelt' });
  await advancePastStop(app, scenario, trip.boardSequence);

  await app.setOnline(false);
  await scenario.advanceTime(6 * MINUTE_MS);
  await expect(page.getByText(/You’re offline. Showing scheduled times/)).toBeVisible();
  expect(await getTrip(app)).toMatchObject({ state: 'lost', passedSequence: trip.boardSequence });

  await app.setOnline(true);
  await expect(page.getByRole('button', { name: /^\d+ stops to Roosevelt.*live$/ })).toBeVisible();
  const recoveredTrip = await getTrip(app);
  expect(recoveredTrip.state).toBe('active');
  expect(recoveredTrip.passedSequence).toBeGreaterThan(trip.boardSequence);
});

test('a trip survives a restart', async ({ app, page, scenario }) => {
  const trip = await startRide(app, RIDES.redLine);
  await advancePastStop(app, scenario, trip.boardSequence);

  await app.restart();
  await getTripBar(page).click();

  await expect(page.getByRole('button', { name: /^Fullerton.*Next/ })).toBeVisible();
});

test('a cancelled trip is replaced by the next departure', async ({ app, page, scenario }) => {
  const trip = await startRide(app, RIDES.redLine);
  await scenario.addEvent({ type: 'cancellation', tripId: trip.tripId });
  await scenario.advanceTime(MINUTE_MS);

  await page.getByRole('button', { name: /^Follow the \d/ }).click();

  const nextTrip = await getTrip(app);
  expect(nextTrip.tripId).not.toBe(trip.tripId);
  expect(nextTrip).toMatchObject({
    boardStopId: trip.boardStopId,
    alightStopId: trip.alightStopId,
  });
});

test('an upcoming stop opens Stop Detail, and the map returns afterwards', async ({
  app,
  page,
}) => {
  await startRide(app, RIDES.redLine);

  await page.getByRole('button', { name: /^Fullerton, / }).click();
  await expect(page.getByRole('heading', { name: 'Fullerton', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('img', { name: /^Map of your ride/ })).toBeVisible();
});

test('dragging the sheet up expands it', async ({ app, page }) => {
  await startRide(app, RIDES.redLine);

  await dragVertically(getTripSummary(page), -260);

  await expect(getTripSummary(page)).toHaveAttribute('aria-expanded', 'true');
});

test('dragging the sheet down leaves only the summary on screen', async ({ app, page }) => {
  await startRide(app, RIDES.redLine);

  await dragVertically(getTripSummary(page), 280);
  await waitForTripSheet(page);

  await expect(getTripSummary(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Fullerton, / })).not.toBeInViewport();
});

test('dragging the picker down closes it without starting a trip', async ({ app, page }) => {
  await app.open();
  await openPicker(app, RIDES.redLine);
  const stopRow = getPicker(page).getByRole('button', { name: /^Fullerton, / });
  await expect(stopRow).toBeInViewport();
  await waitForSheetRest(stopRow);

  // Well past half of the sheet's height, so that it closes whatever the release velocity.
  await dragVertically(stopRow, 480);

  await expect(getPicker(page)).toBeHidden();
  expect(await getTrip(app)).toBeNull();
});
