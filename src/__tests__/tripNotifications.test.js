import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../config/constants.js';
import { registerBackgroundTasks } from '../store/openStore.js';
import { tripStarted } from '../store/trip/tripSlice.js';
import { allowNotifications } from './support/alarmRecords.js';
import { pressControl } from './support/controls.js';
import { PREMIUM_ACTION } from './support/premium.js';
import { createAlert, getEpochAfterStart } from './support/records.js';
import {
  advanceTime,
  flushEffects,
  openLink,
  renderApp,
  restartApp,
  setFakeState,
} from './support/renderApp.js';
import { createFollowedTrip, createTripHandlers } from './support/tripRecords.js';

const getDelivered = ({ services }) => services.notifications.state.get().delivered;

/** Starts 11 minutes in, aboard. The train passes Clark/Division at minute 16 and Chicago at 18. */
function renderRide({ isPremium = true, prepare = allowNotifications, alerts = [] } = {}) {
  jest.setSystemTime(getEpochAfterStart(11));
  return renderApp({
    handlers: { ...createTripHandlers(), 'GET /v1/alerts': () => ({ alerts }) },
    actions: [
      ...(isPremium ? [PREMIUM_ACTION] : []),
      tripStarted(createFollowedTrip({ atMinutes: 11 })),
    ],
    prepare,
  });
}

describe('the stop alert', () => {
  test('fires once, with haptics, one stop ahead', async () => {
    const app = await renderRide();

    await advanceTime(8 * MINUTE_MS);

    expect(getDelivered(app)).toMatchObject([
      { title: 'Your stop is next: Chicago', deliveredAt: getEpochAfterStart(16) },
    ]);
    expect(app.services.haptics.state.get().played).toContain('warning');
  });

  test('fires with no network and the app closed', async () => {
    const app = await renderRide();
    await setFakeState(app, 'network', { isOnline: false });
    screen.unmount();

    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    expect(getDelivered(app)).toMatchObject([
      { channel: 'stopAlert', deliveredAt: getEpochAfterStart(16) },
    ]);
  });

  test('moves with the prediction', async () => {
    const app = await renderRide();

    Object.assign(app.services.api.handlers, createTripHandlers({ delayMinutes: 3 }));
    await advanceTime(MINUTE_MS);

    expect(app.services.notifications.state.get().pending).toMatchObject([
      { fireAt: getEpochAfterStart(19) },
    ]);
  });

  test('does not fire again after a restart', async () => {
    const app = await renderRide();

    await restartApp(app, () => jest.setSystemTime(getEpochAfterStart(16.5)));
    await advanceTime(MINUTE_MS);

    expect(getDelivered(app)).toHaveLength(1);
  });

  test('asks for the permission when it is switched on, and can be moved earlier', async () => {
    const app = await renderRide({ prepare: null });
    await openLink(app, 'catch312://trip');

    await pressControl('button', 'Stop alert, off');
    await pressControl('switch', /Alert me before my stop/);
    await pressControl('button', 'Increase stops before');

    expect(app.services.notifications.state.get().pending).toMatchObject([
      { title: '2 stops to Chicago', fireAt: getEpochAfterStart(14) },
    ]);
  });

  test('is cancelled when the rider ends the trip', async () => {
    const app = await renderRide();
    await openLink(app, 'catch312://trip');

    await pressControl('button', 'End trip');

    expect(app.services.notifications.state.get().pending).toEqual([]);
  });

  test('gives way to the news of a cancellation in the background', async () => {
    const app = await renderRide();
    registerBackgroundTasks(app.services);
    await setFakeState(app, 'lifecycle', { isForeground: false });

    Object.assign(app.services.api.handlers, createTripHandlers({ cancelled: true }));
    jest.setSystemTime(getEpochAfterStart(12));
    await act(() => app.services.tripTask.runTask());
    await flushEffects();

    expect(app.services.notifications.state.get()).toMatchObject({
      pending: [],
      delivered: [{ title: 'This train is cancelled' }],
    });
  });
});

describe('the detour notification', () => {
  const alerts = [createAlert({ routeIds: ['cta:Red'] }), createAlert({ id: 'cta:other-route' })];

  test('is sent once for an alert on the followed route, across a restart too', async () => {
    const app = await renderRide({ alerts });
    await advanceTime(MINUTE_MS);

    await restartApp(app);
    await advanceTime(MINUTE_MS);

    expect(getDelivered(app)).toMatchObject([
      { title: 'Detour on your trip', url: 'catch312://alert/cta%3Aalert-1' },
    ]);
  });

  test('is not sent on the free tier, and neither is the stop alert', async () => {
    const app = await renderRide({ alerts, isPremium: false });

    await advanceTime(MINUTE_MS);

    expect(app.services.notifications.state.get()).toMatchObject({ pending: [], delivered: [] });
  });
});

describe('the lock screen trip', () => {
  async function showOnLockScreen(options) {
    const app = await renderRide(options);
    await openLink(app, 'catch312://trip');
    await pressControl('button', 'Lock screen, off');
    await pressControl('switch', /Show on the lock screen/);
    return app.services.lockScreen.state;
  }

  test('follows the vehicle', async () => {
    const lockScreen = await showOnLockScreen();

    await advanceTime(2 * MINUTE_MS);

    expect(lockScreen.get().content).toMatchObject({
      title: '3 stops to Chicago',
      subtitle: 'Next: North/Clybourn',
      arrivalTime: '8:30',
    });
  });

  test('ends with the trip', async () => {
    const lockScreen = await showOnLockScreen();

    await advanceTime(8 * MINUTE_MS);

    expect(lockScreen.get().content).toBeNull();
  });

  test('offers the setting when the system refuses it', async () => {
    await showOnLockScreen({
      prepare: ({ lockScreen }) => lockScreen.state.set({ isAllowed: false }),
    });

    expect(screen.getByText(/Turn on Live Activities/)).toBeOnTheScreen();
  });
});
