import { MINUTE_MS } from '../src/config/constants.js';
import { expect, test } from './support/fixtures.js';
import { advancePastStop, getTrip, RIDES, shareTrip, startRide } from './support/tripSteps.js';

const getLink = (message) => /catch312:\/\/\S+/.exec(message)[0];

const fetchShareStatus = async (devServer, code) =>
  (await fetch(`${devServer.url}/v1/shares/${code}`)).status;

test('a share is followed on a second device, and expires on arrival', async ({
  app,
  secondApp,
  scenario,
  devServer,
}) => {
  const trip = await startRide(app, RIDES.redLine, { isPremium: true });
  const link = getLink(await shareTrip(app));
  const { shareToken } = await getTrip(app);
  const viewer = secondApp.page;

  await secondApp.open({ link });
  await advancePastStop(app, scenario, trip.boardSequence);
  await expect(viewer.getByText('4 stops to Chicago')).toBeVisible();
  await expect(viewer.getByRole('button', { name: 'End trip' })).toBeHidden();

  await advancePastStop(app, scenario, trip.alightSequence);
  await expect(viewer.getByText('Arrived at Chicago')).toBeVisible();
  expect(await fetchShareStatus(devServer, shareToken)).toBe(404);

  await viewer.getByRole('button', { name: 'Done' }).click();
  await secondApp.openLink(link);
  await expect(viewer.getByText('No trip has this code')).toBeVisible();
});

test('a typed code opens the trip, until its creator ends it', async ({
  app,
  page,
  secondApp,
  scenario,
}) => {
  await startRide(app, RIDES.redLine, { isPremium: true });
  const [, code] = /code (\S+)/.exec(await shareTrip(app));
  const viewer = secondApp.page;

  await secondApp.open();
  await viewer.getByRole('tab', { name: 'Settings' }).click();
  await viewer.getByRole('button', { name: /^Follow a shared trip/ }).click();
  await viewer
    .getByLabel('Trip code')
    .fill(code.toLowerCase().replaceAll('0', 'o').replace('-', ' '));
  await viewer.getByRole('button', { name: 'Follow trip' }).click();
  await expect(viewer.getByText('Shared with you.')).toBeVisible();

  await page.getByRole('button', { name: 'End trip' }).click();
  await app.waitForRequests();
  await scenario.advanceTime(MINUTE_MS);

  await expect(viewer.getByText('This trip is no longer shared')).toBeVisible();
});

test('a share that is ended offline is deleted when the connection returns', async ({
  app,
  page,
  devServer,
}) => {
  await startRide(app, RIDES.redLine, { isPremium: true });
  await shareTrip(app);
  const { shareToken } = await getTrip(app);

  await app.setOnline(false);
  await page.getByRole('button', { name: 'End trip' }).click();
  await app.waitForRequests();
  expect(await fetchShareStatus(devServer, shareToken)).toBe(200);

  await app.setOnline(true);
  await expect.poll(async () => (await app.getState()).shares.codes).toEqual([]);
  expect(await fetchShareStatus(devServer, shareToken)).toBe(404);
});
