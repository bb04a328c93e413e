import { expect } from '@playwright/test';

const SHEET_POLL_MS = 300;

/** Each ride starts at `place`, on the first live time of the row whose chips match `chip`. */
export const RIDES = {
  redLine: {
    place: 'clarkAndBelmont',
    chip: /^Red Line to 95th.*live, (tight|comfortable)/,
    stop: 'Chicago',
  },
  brownLine: { place: 'clarkAndBelmont', chip: /^Brown Line to Loop.*live/, stop: 'Clark/Lake' },
  bus: {
    place: 'clarkAndBelmont',
    chip: /^22 bus to Harrison.*live, (tight|comfortable)/,
    stop: 'Clark & Fullerton',
  },
  metra: { place: 'canalAndMadison', tab: 'Metra', chip: /^Metra UP-N to/, stop: 'Evanston' },
};

export const getTrip = async (app) => (await app.getState()).trip.latest;

export const getPicker = (page) => page.getByRole('dialog', { name: 'Where are you getting off?' });

/** The summary at the top of the trip's sheet. */
export const getTripSummary = (page) =>
  page
    .getByRole('button', { name: / to .*/, expanded: false })
    .or(page.getByRole('button', { expanded: true }));

export const getTripBar = (page) => page.getByRole('button', { name: /^Your trip, / });

/** Resolves to the top of locator once the sheet that holds it is at rest. */
export async function waitForSheetRest(locator) {
  let top;
  await expect(async () => {
    const previousTop = top;
    top = (await locator.boundingBox()).y;
    expect(top).toBe(previousTop);
  }).toPass({ intervals: [SHEET_POLL_MS] });
  return top;
}

export const waitForTripSheet = (page) => waitForSheetRest(getTripSummary(page));

export async function openPicker({ page }, { tab, chip }) {
  if (tab) await page.getByRole('tab', { name: tab }).click();
  await page.getByRole('button', { name: chip }).first().click();
  await expect(getPicker(page)).toBeVisible();
}

export async function chooseStop(app, stopName) {
  await getPicker(app.page)
    .getByRole('button', { name: new RegExp(`^${stopName}`) })
    .first()
    .click();
  await expect(app.page.getByRole('button', { name: 'End trip' })).toBeVisible();
  await app.waitForRequests();
  await waitForTripSheet(app.page);
}

/** Launches the app and follows a ride. Resolves to the stored trip. */
export async function startRide(app, ride, openOptions) {
  await app.open({ place: ride.place, ...openOptions });
  await openPicker(app, ride);
  await chooseStop(app, ride.stop);
  return getTrip(app);
}

/** Advances the clock to just after the vehicle's predicted time at a stop of the trip. */
export async function advancePastStop(app, scenario, sequence) {
  const { stopTimes } = await getTrip(app);
  const { predictedAt, scheduledAt } = stopTimes.find((stopTime) => stopTime.sequence === sequence);
  await scenario.advanceTime(
    Math.max(20_000, Date.parse(predictedAt ?? scheduledAt) - scenario.getNow()),
  );
  await scenario.advanceUntil(async () => (await getTrip(app)).passedSequence >= sequence, {
    stepMs: 30_000,
  });
}

/** Shares the followed trip, and resolves to the message that the share sheet received. */
export async function shareTrip(app) {
  await app.page.getByRole('button', { name: 'Share trip' }).click();
  await expect.poll(async () => (await app.getFake('shareSheet')).shared).not.toEqual([]);
  return (await app.getFake('shareSheet')).shared.at(-1).message;
}
