import * as Notifications from 'expo-notifications';
import { createPush } from '../push.js';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
}));

test('register resolves to true when the system issues a device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });

  await expect(createPush().register()).resolves.toBe(true);
});

test('register resolves to false when push is unavailable', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No push service'));

  await expect(createPush().register()).resolves.toBe(false);
});

test('onMessage reports remote messages and ignores local notifications', () => {
  const listener = jest.fn();
  createPush().onMessage(listener);
  const [receiveNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

  receiveNotification({ request: { trigger: null, content: { data: { type: 'alarm' } } } });
  receiveNotification({
    request: { trigger: { type: 'push' }, content: { data: { type: 'detour' } } },
  });

  expect(listener.mock.calls).toEqual([[{ type: 'detour' }]]);
});
