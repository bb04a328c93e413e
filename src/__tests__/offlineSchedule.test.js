import { act, screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS, RECOVERY_CODE_KEY } from '../config/constants.js';
import { selectSettings } from '../store/boards/settingsSlice.js';
import { entitlementConfirmed } from '../store/premium/entitlementSlice.js';
import { renderBoard } from './support/boardApp.js';
import { pressControl } from './support/controls.js';
import { createOfflineSchedule } from './support/offlineSchedule.js';
import { PREMIUM_ACTION } from './support/premium.js';
import { restartApp } from './support/renderApp.js';
import { createHttpError } from './support/testApi.js';

const SCHEDULE_ROUTE = 'GET /v1/offline-schedule';
const SCHEDULED_LABEL = 'Red Line to Howard, 5 minutes, scheduled, comfortable';

async function openScheduleScreen() {
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Offline L schedule/);
}

async function downloadSchedule(handler = () => createOfflineSchedule()) {
  const app = await renderBoard({
    handlers: { [SCHEDULE_ROUTE]: handler },
    actions: [PREMIUM_ACTION],
  });
  await app.services.secureStorage.setItem(RECOVERY_CODE_KEY, 'CODE');
  await openScheduleScreen();
  await pressControl('button', 'Download');
  return app;
}

const restartOffline = (app, elapsedMs = 3 * MINUTE_MS) =>
  restartApp(app, (services) => {
    services.network.state.set({ isOnline: false });
    jest.advanceTimersByTime(elapsedMs);
  });

test('a free rider is sent to Premium', async () => {
  await renderBoard();

  await openScheduleScreen();

  expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
});

test('a running download shows the received share of the uncompressed size', async () => {
  const { services } = await downloadSchedule();
  const headers = { 'X-Uncompressed-Length': '800000' };
  const event = { target: { getResponseHeader: (name) => headers[name] } };
  services.api.defaults.adapter = ({ onDownloadProgress }) =>
    new Promise(() => onDownloadProgress({ loaded: 200_000, event }));

  await pressControl('button', 'Update');

  expect(screen.getByRole('progressbar', { name: 'Downloading' })).toHaveAccessibilityValue({
    now: 25,
  });
  expect(screen.getByText('Downloading… 200 kB of 800 kB')).toBeOnTheScreen();
});

test('a finished download shows its size and last date, and stores its version', async () => {
  const { store } = await downloadSchedule();

  expect(screen.getByText('1 kB on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Valid through Jan 12, 2027')).toBeOnTheScreen();
  expect(selectSettings(store.getState()).offlineScheduleVersion).toBe('v1');
});

test.each([
  [
    'an interrupted download',
    () => Promise.reject(new Error('Network Error')),
    true,
    /The download didn’t finish/,
  ],
  [
    'a malformed schedule',
    () => createOfflineSchedule({ patterns: [] }),
    true,
    /isn’t available right now/,
  ],
  [
    'a refused code',
    () => Promise.reject(createHttpError(403)),
    true,
    /couldn’t confirm your subscription/,
  ],
  [
    'a full disk',
    () => createOfflineSchedule({ patterns: [{}] }),
    false,
    /Couldn’t save the schedule/,
  ],
])(
  '%s is reported and leaves the previous schedule whole',
  async (_name, handler, hasFreeSpace, message) => {
    const app = await downloadSchedule();
    app.services.api.handlers[SCHEDULE_ROUTE] = handler;
    app.services.files.state.set({ hasFreeSpace });

    await pressControl('button', 'Update');
    expect(screen.getByText(message)).toBeOnTheScreen();

    await restartOffline(app);
    expect(screen.getByLabelText(SCHEDULED_LABEL)).toBeOnTheScreen();
  },
);

test('live times under 2 minutes old take precedence', async () => {
  await restartOffline(await downloadSchedule(), MINUTE_MS);

  expect(
    screen.getByLabelText('Red Line to Howard, 11 minutes, live, comfortable'),
  ).toBeOnTheScreen();
});

test('an expired schedule says so and shows no times', async () => {
  await restartOffline(await downloadSchedule(), 2 * DAY_MS);

  expect(screen.getByText('Your offline schedule has expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/to Howard/)).toBeNull();
});

test('the Metra board does not mention an expired L schedule', async () => {
  await restartOffline(await downloadSchedule(), 2 * DAY_MS);

  await pressControl('tab', 'Metra');

  expect(screen.getByText('You’re offline. Times need a connection.')).toBeOnTheScreen();
});

test('a tap on a time of the schedule says why it cannot be followed', async () => {
  await restartOffline(await downloadSchedule());

  await pressControl('button', SCHEDULED_LABEL);

  expect(screen.getByText(/Following a ride needs a connection/)).toBeOnTheScreen();
});

test('a lapse keeps the file and stops using it', async () => {
  const app = await downloadSchedule();
  act(() => app.store.dispatch(entitlementConfirmed({ tier: 'free' })));

  await restartOffline(app);
  expect(screen.queryByLabelText(SCHEDULED_LABEL)).toBeNull();

  await openScheduleScreen();
  expect(screen.getByText('Paused without Premium')).toBeOnTheScreen();
});

test('a damaged file asks for a new download', async () => {
  const app = await downloadSchedule();
  await app.services.files.replaceText('offline-schedule.json', '{"version":');

  await restartOffline(app);
  await openScheduleScreen();

  expect(screen.getByText(/The saved schedule couldn’t be read/)).toBeOnTheScreen();
});

test('Remove deletes the file', async () => {
  const { services } = await downloadSchedule();

  await pressControl('button', 'Remove');

  expect(await services.files.readText('offline-schedule.json')).toBeNull();
  expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
});
