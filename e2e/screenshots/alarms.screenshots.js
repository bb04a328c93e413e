import { DAY_MS, MINUTE_MS } from '../../src/config/constants.js';
import {
  addFavorite,
  BELMONT_LINK,
  getChoice,
  NOTIFICATIONS_ALLOWED,
  openAlarmEditor,
  saveAlarm,
} from '../support/alarmSteps.js';
import { expect, test } from '../support/fixtures.js';
import { advancePastStop, RIDES, startRide } from '../support/tripSteps.js';

const SUBSCRIBER = { isPremium: true, fakes: NOTIFICATIONS_ALLOWED };
const UNION_STATION_LINK = 'catch312://stop/metra:CUS';

const scrollTo = (locator) => ({
  prepare: () => locator.evaluate((element) => element.scrollIntoView()),
});

test('alarms, empty', async ({ app, captureScreen }) => {
  await app.open({ link: 'catch312://alarms' });
  await captureScreen('alarms-free');
  await app.setFake('billing', { subscription: 'active' });
  await expect(app.page.getByText('No alarms yet')).toBeVisible();
  await captureScreen('alarms-empty');
});

test('alarm editor', async ({ app, page, captureScreen }) => {
  const departureHeading = page.getByRole('heading', { name: 'Departure from Belmont' });
  await app.open({ isPremium: true });
  await openAlarmEditor(app, BELMONT_LINK);
  await captureScreen('alarm-editor');
  await page.getByRole('button', { expanded: false }).click();
  await captureScreen('alarm-editor-directions');
  await getChoice(page, 'Brown Line to Loop').click();

  await getChoice(page, 'Custom').click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await captureScreen(
    'alarm-editor-custom',
    scrollTo(page.getByRole('heading', { name: 'Repeat' })),
  );

  await app.setOnline(false);
  await getChoice(page, '5 PM').click();
  await captureScreen('alarm-editor-offline', scrollTo(departureHeading));
});

test('alarms', async ({ app, page, scenario, captureScreen }) => {
  await app.open(SUBSCRIBER);
  await openAlarmEditor(app, UNION_STATION_LINK);
  await saveAlarm(app, ['Weekdays', '5 PM', '30 minutes before']);
  await openAlarmEditor(app, BELMONT_LINK);
  await saveAlarm(app, ['5 minutes before']);
  await captureScreen('alarms');

  const [{ candidates }] = Object.values((await app.getState()).alarmLookups.byKey).sort(
    (a, b) => a.targetTime - b.targetTime,
  );
  await scenario.addEvent({ type: 'cancellation', tripId: candidates[0].tripId });
  await scenario.advanceTime(2 * MINUTE_MS);
  await captureScreen('alarms-cancelled');

  await page.getByRole('button', { name: /^Edit .*BNSF/ }).click();
  await app.waitForRequests();
  await captureScreen('alarm-editor-metra');
});

test('alarms that the system hinders', async ({ app, scenario, captureScreen }) => {
  await app.open({ isPremium: true, fakes: { notifications: { promptAnswer: 'denied' } } });
  await openAlarmEditor(app, BELMONT_LINK);
  await saveAlarm(app, ['Weekdays']);
  await captureScreen('alarms-denied');

  await app.setFake('notifications', { permission: 'granted', requiresExactAlarmOptIn: true });
  await app.setForeground(false);
  await scenario.advanceTime(4 * DAY_MS);
  await app.setForeground(true);
  await captureScreen('alarms-inexact');

  await app.setFake('billing', { subscription: 'lapsed' });
  await expect(app.page.getByText('Paused without Premium')).toBeVisible();
  await captureScreen('alarms-lapsed');
});

test('stop alert and lock screen', async ({ app, page, scenario, captureScreen }) => {
  const trip = await startRide(app, RIDES.redLine, { isPremium: true });
  await advancePastStop(app, scenario, trip.boardSequence + 1);
  await page.getByRole('button', { name: 'Stop alert, off' }).click();
  await captureScreen('stop-alert-permission');
  await page.getByRole('button', { name: 'Allow' }).click();
  await captureScreen('stop-alert');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Lock screen, off' }).click();
  await captureScreen('lock-screen');
  await app.setFake('lockScreen', { isAllowed: false });
  await page.getByRole('switch').click();
  await captureScreen('lock-screen-blocked');
});

test('widgets', async ({ app, page, captureScreen }) => {
  await app.open({ link: 'catch312://widgets' });
  await captureScreen('widgets-no-favorites');

  await addFavorite(app, 'cta:41320', 'Belmont');
  await addFavorite(app, 'cta:1298', 'Clark & Belmont');
  await app.setFake('billing', { subscription: 'active' });
  await expect(page.getByText('Widgets come with Premium')).toBeHidden();
  await app.waitForRequests();
  await captureScreen('widgets');
  await getChoice(page, 'Small').click();
  await captureScreen('widgets-small');
});
