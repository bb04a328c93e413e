import { act, screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../config/constants.js';
import { selectAlarms } from '../store/alarms/alarmsSlice.js';
import { registerBackgroundTasks } from '../store/openStore.js';
import { entitlementConfirmed } from '../store/premium/entitlementSlice.js';
import {
  advanceTo,
  createPrediction,
  getChicagoTime,
  renderWithAlarm,
  returnToAppAt,
  TRAIN_840,
} from './support/alarmApp.js';
import {
  allowNotifications,
  createAlarm,
  createEndingTimetableHandler,
  createTimetableHandler,
} from './support/alarmRecords.js';
import { pressControl } from './support/controls.js';
import { advanceTime, flushEffects, openLink, restartApp } from './support/renderApp.js';
import { createHttpError } from './support/testApi.js';

async function closeAppFor(app, durationMs) {
  await app.store.flushWrites();
  screen.unmount();
  await jest.advanceTimersByTimeAsync(durationMs);
}

describe('firing', () => {
  test('an alarm fires each day with no refresh for three days', async () => {
    const app = await renderWithAlarm();

    await closeAppFor(app, 3 * DAY_MS);

    expect(app.getNotifications().delivered.map(({ deliveredAt }) => deliveredAt)).toEqual(
      [11, 12, 13].map((day) => getChicagoTime('08:30', day)),
    );
  });

  test('a prediction that jumps inside the lead fires at once, and only once', async () => {
    const app = await renderWithAlarm();
    await returnToAppAt(app, '08:26');

    app.changesByTime[TRAIN_840] = createPrediction('08:34');
    await advanceTo('08:28');
    await returnToAppAt(app, '08:32');

    const { delivered } = app.getNotifications();
    expect(delivered).toHaveLength(1);
    expect(delivered[0].deliveredAt).toBeLessThanOrEqual(getChicagoTime('08:27'));
  });

  test('a prediction that moves later after the alarm fired does not fire it again', async () => {
    const app = await renderWithAlarm();
    await returnToAppAt(app, '08:31');

    app.changesByTime[TRAIN_840] = createPrediction('08:45');
    await advanceTo('08:33');
    await returnToAppAt(app, '08:37');

    expect(app.getNotifications().delivered).toMatchObject([
      { deliveredAt: getChicagoTime('08:30') },
    ]);
  });

  test('an alarm that fired while the app was closed does not fire again after a restart', async () => {
    const app = await renderWithAlarm();

    await restartApp(app, () => jest.setSystemTime(getChicagoTime('08:32')));
    await advanceTime(MINUTE_MS);

    expect(app.getNotifications().delivered).toHaveLength(1);
  });

  test('a cancellation moves the alarm to the next departure, and the list says so', async () => {
    const app = await renderWithAlarm();
    await openLink(app, 'catch312://alarms');

    app.changesByTime[TRAIN_840] = { cancelled: true };
    await advanceTime(2 * MINUTE_MS);

    expect(app.getNotifications().pending[0].fireAt).toBe(getChicagoTime('08:50'));
    expect(screen.getByText('The 8:40 is cancelled. Moved to the next one.')).toBeOnTheScreen();
  });

  test('a cancellation after the alarm fired is reported once, across a restart too', async () => {
    const app = await renderWithAlarm();
    await returnToAppAt(app, '08:31');

    app.changesByTime[TRAIN_840] = { cancelled: true };
    await advanceTo('08:33');
    await restartApp(app, () => jest.setSystemTime(getChicagoTime('08:55')));

    expect(app.getNotifications().delivered.map(({ body }) => body)).toEqual([
      'Scheduled to leave Belmont at 8:40 AM.',
      'The 8:40 is cancelled. The next one leaves Belmont at 9:00 AM.',
    ]);
  });

  test('an alarm for a train that is already running early follows that train', async () => {
    const handler = createTimetableHandler({ [TRAIN_840]: createPrediction('08:38') });

    const app = await renderWithAlarm({ handler });

    expect(app.getNotifications().pending[0].fireAt).toBe(getChicagoTime('08:28'));
  });

  test('an alarm keeps its usual time on a date beyond the timetable’s end', async () => {
    const handler = createEndingTimetableHandler(getChicagoTime('00:00', 12));

    const app = await renderWithAlarm({ handler });

    expect(app.getNotifications().pending[1]).toMatchObject({
      fireAt: getChicagoTime('08:30', 12),
      body: 'Usually leaves Belmont at 8:40 AM. Tap to check today’s times.',
    });
  });

  test('an alarm keeps its usual time while the server is down', async () => {
    const handler = () => Promise.reject(createHttpError(503));

    const app = await renderWithAlarm({ handler });

    expect(app.getNotifications().pending[0].fireAt).toBe(getChicagoTime('08:30'));
  });

  test('an alarm with no weekdays switches itself off after its departure', async () => {
    const app = await renderWithAlarm({
      alarms: [createAlarm({ weekdays: [], date: '2027-01-11' })],
    });

    const { store } = await restartApp(app, () => jest.setSystemTime(getChicagoTime('08:41')));

    expect(selectAlarms(store.getState())).toMatchObject([{ enabled: false }]);
  });

  test('a tap on the notification opens the stop, from a cold start too', async () => {
    const app = await renderWithAlarm();

    await restartApp(app, ({ notifications }) =>
      notifications.state.set({ tapped: notifications.state.get().pending[0] }),
    );

    expect(screen.getByRole('button', { name: 'Set an alarm' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Belmont' })).toBeOnTheScreen();
  });
});

describe('scheduling', () => {
  test('many alarms stay within iOS’s 64 pending notifications, soonest first', async () => {
    const alarms = Array.from({ length: 14 }, (_, index) =>
      createAlarm({
        id: `alarm-${index}`,
        departureTime: `${index + 10}:00`,
        weekdays: [0, 1, 2, 3, 4, 5, 6],
      }),
    );

    const { pending } = (await renderWithAlarm({ alarms })).getNotifications();

    expect(pending.length).toBeLessThanOrEqual(60);
    expect(pending[0].fireAt).toBe(getChicagoTime('09:50'));
  });

  test('each occurrence in the week ahead takes one request', async () => {
    const app = await renderWithAlarm({ alarms: [createAlarm({ departureTime: '17:00' })] });
    await advanceTime(2 * MINUTE_MS);

    expect(app.services.api.requests.filter(({ params }) => params.startTime)).toHaveLength(6);
  });

  test('the background task extends the week', async () => {
    const app = await renderWithAlarm();
    registerBackgroundTasks(app.services);
    await closeAppFor(app, 3 * DAY_MS);

    await app.services.backgroundRefresh.runTask();

    expect(app.getNotifications().pending).toContainEqual(
      expect.objectContaining({
        fireAt: getChicagoTime('08:30', 21),
        body: 'Scheduled to leave Belmont at 8:40 AM.',
      }),
    );
  });

  test('a lapse cancels the pending notifications and keeps the alarms', async () => {
    const app = await renderWithAlarm();
    await openLink(app, 'catch312://alarms');

    act(() => void app.store.dispatch(entitlementConfirmed({ tier: 'free' })));
    await flushEffects();

    expect(app.getNotifications().pending).toEqual([]);
    expect(screen.getByText('Paused without Premium')).toBeOnTheScreen();
  });
});

describe('the Alarms screen', () => {
  async function openAlarms(options) {
    const app = await renderWithAlarm(options);
    await openLink(app, 'catch312://alarms');
    return app;
  }

  test('switching an alarm off cancels its notifications', async () => {
    const app = await openAlarms();

    await pressControl('switch', /Rings today at 8:30 AM/);

    expect(app.getNotifications().pending).toEqual([]);
  });

  test('an edit replaces the alarm’s notifications', async () => {
    const app = await openAlarms();

    await pressControl('button', /^Edit 8:40 AM/);
    await pressControl('radio', '5 PM');
    await pressControl('radio', '5:20 PM');
    await pressControl('button', 'Save alarm');

    expect(screen.getByText('Rings today at 5:10 PM')).toBeOnTheScreen();
    expect(app.getNotifications().pending[0].fireAt).toBe(getChicagoTime('17:10'));
  });

  test('the lead can be edited offline', async () => {
    const app = await openAlarms();
    act(() => app.services.network.state.set({ isOnline: false }));

    await pressControl('button', /^Edit 8:40 AM/);
    await pressControl('radio', '5 minutes before');
    await pressControl('button', 'Save alarm');

    expect(app.getNotifications().pending[0].fireAt).toBe(getChicagoTime('08:35'));
  });

  test('a deleted alarm can be restored', async () => {
    await openAlarms();
    await pressControl('button', /^Edit 8:40 AM/);
    await pressControl('button', 'Delete alarm');
    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();

    await pressControl('button', 'Undo');

    expect(screen.getByText('Rings today at 8:30 AM')).toBeOnTheScreen();
  });

  test('denied notifications lead to the setting, and alarms resume once allowed', async () => {
    const app = await openAlarms({
      prepare: ({ notifications }) => notifications.state.set({ permission: 'denied' }),
    });

    await pressControl('button', 'Open settings');
    allowNotifications(app.services);
    act(() => app.services.lifecycle.state.set({ isForeground: true }));
    await flushEffects();

    expect(app.services.links.state.get().settingsOpenCount).toBe(1);
    expect(app.getNotifications().pending[0].fireAt).toBe(getChicagoTime('08:30'));
  });

  test('a phone that needs the exact alarm setting is offered it', async () => {
    const prepare = ({ notifications }) =>
      notifications.state.set({ permission: 'granted', requiresExactAlarmOptIn: true });
    const app = await openAlarms({ prepare });

    await pressControl('button', 'Open the setting');

    expect(app.getNotifications().exactAlarmSettingsOpenCount).toBe(1);
  });

  test('days without a background run are reported', async () => {
    const app = await restartApp(await renderWithAlarm(), () =>
      jest.setSystemTime(getChicagoTime('09:00', 15)),
    );

    await openLink(app, 'catch312://alarms');

    expect(screen.getByText(/isn’t refreshing in the background/)).toBeOnTheScreen();
  });
});
