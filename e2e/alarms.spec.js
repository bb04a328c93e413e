import { DAY_MS, MINUTE_MS } from '../src/config/constants.js';
import {
  addFavorite,
  BELMONT_LINK,
  getChoice,
  NOTIFICATIONS_ALLOWED,
  openAlarmEditor,
  saveAlarm,
} from './support/alarmSteps.js';
import { expect, test } from './support/fixtures.js';
import { advancePastStop, RIDES, startRide } from './support/tripSteps.js';

const SUBSCRIBER = { isPremium: true, fakes: NOTIFICATIONS_ALLOWED };

const getNotifications = (app) => app.getFake('notifications');

async function getAlarmDeparture(app) {
  const lookups = Object.values((await app.getState()).alarmLookups.byKey);
  return lookups.sort((a, b) => a.targetTime - b.targetTime)[0].candidates[0];
}

test('an alarm moves with a delay, fires before the predicted time, and opens its stop', async ({
  app,
  page,
  scenario,
}) => {
  await scenario.updateSettings({ hasEverydayDelays: false });
  await app.open({ isPremium: true });
  await openAlarmEditor(app, BELMONT_LINK);
  await saveAlarm(app, ['5 minutes before']);
  const { tripId, scheduledTime } = await getAlarmDeparture(app);

  await scenario.addEvent({ type: 'delay', tripId, minutes: 6 });
  await scenario.advanceUntil(async () => (await getNotifications(app)).delivered.length > 0, {
    stepMs: 2 * MINUTE_MS,
  });

  const { delivered } = await getNotifications(app);
  const departures = await scenario.fetchDepartures('cta:41320');
  const predictedTime = Date.parse(
    departures.find((departure) => departure.tripId === tripId).predictedAt,
  );
  expect(predictedTime).toBeGreaterThan(scheduledTime + 5 * MINUTE_MS);
  expect(delivered).toMatchObject([{ fireAt: predictedTime - 5 * MINUTE_MS }]);

  await app.setFake('notifications', { tapped: delivered[0] });
  await expect(page.getByRole('heading', { name: 'Belmont', exact: true })).toBeVisible();
});

test('a weekday alarm made from the Alarms screen fires each day with no network, and not again after a restart', async ({
  app,
  page,
  scenario,
}) => {
  await app.open({ ...SUBSCRIBER, link: 'catch312://alarms' });
  await page.getByRole('button', { name: 'New alarm' }).click();
  await page.getByRole('textbox').fill('union station');
  await page
    .getByRole('button', { name: /^Union Station/ })
    .first()
    .click();
  await getChoice(page, 'Weekdays').click();
  await saveAlarm(app, ['5 PM']);

  await app.setOnline(false);
  await app.setForeground(false);
  await scenario.advanceTime(3 * DAY_MS);
  await app.restart();

  const { delivered } = await getNotifications(app);
  expect(delivered.map(({ fireAt }) => (fireAt - delivered[0].fireAt) / DAY_MS)).toEqual([0, 1, 2]);
  expect(delivered[2].body).toMatch(/^Scheduled to leave Union Station at 5:\d\d PM/);
});

test('the stop alert fires in a tunnel, and the lock screen trip ends with the ride', async ({
  app,
  page,
  scenario,
}) => {
  const trip = await startRide(app, RIDES.redLine, SUBSCRIBER);
  await page.getByRole('button', { name: 'Lock screen, off' }).click();
  await page.getByRole('switch').click();
  await advancePastStop(app, scenario, trip.boardSequence);
  expect((await app.getFake('lockScreen')).content.title).toMatch(/stops to Chicago/);

  await app.setOnline(false);
  const [{ fireAt }] = (await getNotifications(app)).pending;
  await scenario.advanceTime(fireAt - scenario.getNow() + MINUTE_MS / 2);
  expect((await getNotifications(app)).delivered).toMatchObject([
    { title: 'Your stop is next: Chicago' },
  ]);

  await app.setOnline(true);
  await advancePastStop(app, scenario, trip.alightSequence);
  expect((await app.getFake('lockScreen')).content).toBeNull();
  expect((await getNotifications(app)).delivered).toHaveLength(1);
});

test('a detour on the followed route is notified once', async ({ app, scenario }) => {
  await startRide(app, RIDES.bus, SUBSCRIBER);
  await scenario.advanceTime(MINUTE_MS);

  await app.restart();

  const detours = (await getNotifications(app)).delivered.filter(
    ({ channel }) => channel === 'detours',
  );
  expect(detours).toMatchObject([{ body: expect.stringMatching(/^22 detour/) }]);
});

test('the widgets get hours of a favorite’s departures', async ({ app, scenario }) => {
  await app.open(SUBSCRIBER);
  await addFavorite(app, 'cta:41320', 'Belmont');
  await app.waitForRequests();

  const { timeline } = await app.getFake('widgets');

  const laterEntry = timeline.findLast(
    ({ startsAt }) => startsAt <= scenario.getNow() + 300 * MINUTE_MS,
  );
  expect(laterEntry.content).toMatchObject({
    ageText: 'Scheduled · Wed 8:12 AM',
    stops: [{ stopName: 'Belmont' }],
  });
});
