import * as Location from 'expo-location';
import { createLocation } from '../location.js';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const createPosition = (timestamp) => ({
  timestamp,
  coords: { latitude: 41.94, longitude: -87.65, accuracy: 12 },
});
const flushPromises = () => new Promise(setImmediate);

test.each([
  [
    { status: 'granted', ios: { accuracy: 'full' } },
    { status: 'granted', isPrecise: true },
  ],
  [
    { status: 'granted', ios: { accuracy: 'reduced' } },
    { status: 'granted', isPrecise: false },
  ],
  [
    { status: 'granted', android: { accuracy: 'coarse' } },
    { status: 'granted', isPrecise: false },
  ],
  [{ status: 'denied', canAskAgain: true }, { status: 'denied' }],
  [{ status: 'denied', canAskAgain: false }, { status: 'blocked' }],
])('the permission response %j reads as %j', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await createLocation().getPermission()).toMatchObject(expected);
});

describe('watchPosition', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };

  beforeEach(() => {
    jest.clearAllMocks();
    Location.getLastKnownPositionAsync.mockResolvedValue(createPosition(1000));
    Location.watchPositionAsync.mockResolvedValue(subscription);
  });

  test('starts with the last known fix', async () => {
    createLocation().watchPosition(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledWith({
      lat: 41.94,
      lon: -87.65,
      accuracyMeters: 12,
      fixedAt: 1000,
    });
  });

  test('ignores a last known fix that arrives after a newer one', async () => {
    createLocation().watchPosition(listener);
    Location.watchPositionAsync.mock.calls[0][1](createPosition(2000));
    await flushPromises();

    expect(listener.mock.calls.map(([fix]) => fix.fixedAt)).toEqual([2000]);
  });

  test('removes a subscription that starts after the watch was stopped', async () => {
    const stopWatching = createLocation().watchPosition(listener);
    stopWatching();
    await flushPromises();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test('reports no fix while location services are off', async () => {
    Location.getLastKnownPositionAsync.mockRejectedValue(
      new Error('Location services are disabled'),
    );
    Location.watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    createLocation().watchPosition(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
