import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { createTripTask } from '../tripTask.js';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

/** Defines the task, then runs it as the system does in appState. Resolves to the task's listener. */
async function runTask(appState) {
  const listener = jest.fn();
  createTripTask().define(listener);
  AppState.currentState = appState;
  const [[, executor]] = TaskManager.defineTask.mock.calls;
  await executor({ data: { locations: [{ coords: { latitude: 41.94, longitude: -87.65 } }] } });
  return listener;
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

test('the listener runs in the background and receives no coordinates', async () => {
  expect((await runTask('background')).mock.calls).toEqual([[]]);
});

test('the listener does not run in the foreground', async () => {
  expect(await runTask('active')).not.toHaveBeenCalled();
});

test('start requests updates for the defined task, without pauses and with a foreground service', async () => {
  const tripTask = createTripTask();
  tripTask.define(jest.fn());

  expect(await tripTask.start()).toBe('running');
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TaskManager.defineTask.mock.calls[0][0],
    expect.objectContaining({
      timeInterval: 20_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'Following your trip' }),
    }),
  );
});

test('start reports a missing permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createTripTask().start()).toBe('needsPermission');
});

test('start reports that location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await createTripTask().start()).toBe('unavailable');
});

test('start reports a refusal by the system', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValue(
    new Error('ForegroundServiceStartNotAllowed'),
  );

  expect(await createTripTask().start()).toBe('unavailable');
});

test.each([
  [true, 1],
  [false, 0],
])(
  'when the task’s registration is %s, stop makes %i native calls',
  async (isRegistered, callCount) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await createTripTask().stop();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  },
);
