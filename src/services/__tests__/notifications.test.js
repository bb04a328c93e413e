import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createNotifications } from '../notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALARM = {
  id: 'alarm',
  channel: 'alarms',
  title: 'Title',
  body: 'Body',
  url: 'catch312://trip',
};
const isAndroid = Platform.OS === 'android';

const createResponse = (url) => ({ notification: { request: { content: { data: { url } } } } });
const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

afterEach(() => jest.resetAllMocks());

test('an alarm is scheduled for its instant, with sound, as time-sensitive', async () => {
  await createNotifications().schedule({ ...ALARM, fireAt: 5000 });

  expect(getLastRequest()).toMatchObject({
    identifier: 'alarm',
    content: {
      title: 'Title',
      data: { url: ALARM.url },
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: 'date', date: 5000, channelId: 'alarms' },
  });
});

test('showing a notification now cancels its pending copy', async () => {
  await createNotifications().schedule(ALARM);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alarm');
  expect(getLastRequest().trigger).toEqual({ channelId: 'alarms' });
});

test('the trip’s notification is ongoing and silent', async () => {
  await createNotifications().schedule({ ...ALARM, channel: 'trip' });

  expect(getLastRequest().content).toMatchObject({
    sticky: true,
    autoDismiss: false,
    sound: false,
  });
});

test('only Android gets a channel, shown on the lock screen', async () => {
  await createNotifications().schedule(ALARM);

  const expectedCall = [
    'alarms',
    expect.objectContaining({ importance: 6, lockscreenVisibility: 1 }),
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [expectedCall] : [],
  );
});

test.each([
  [false, true],
  [true, false],
])(
  'in the open app, a notification with sticky %s has banner and sound %s',
  async (sticky, isAlerting) => {
    createNotifications();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification({ request: { content: { sticky } } });

    expect(behavior).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: isAlerting,
      shouldPlaySound: isAlerting,
    });
  },
);

test.each([
  ['granted', { granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [
    'not yet asked on iOS',
    { granted: false, status: 'undetermined', canAskAgain: true },
    'undetermined',
  ],
  [
    'not yet asked on Android 13',
    { granted: false, status: 'denied', canAskAgain: true },
    'undetermined',
  ],
  ['refused', { granted: false, status: 'denied', canAskAgain: false }, 'denied'],
  [
    'granted with notifications switched off',
    { granted: true, status: 'denied', canAskAgain: true },
    'denied',
  ],
])('the permission when %s', async (_name, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expectedPermission);
});

test('getPendingIds lists the scheduled identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alarm' }]);

  expect(await createNotifications().getPendingIds()).toEqual(['alarm']);
});

test('the tap that launched the app and later taps give their links, and are not kept for a replay', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('catch312://alarms'));

  createNotifications().subscribeToLinks(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
    createResponse('catch312://trip'),
  );

  expect(listener.mock.calls).toEqual([['catch312://alarms'], ['catch312://trip']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test('a delivery in the open app gives its channel', () => {
  const listener = jest.fn();
  createNotifications().subscribeToDeliveries(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0]({
    request: { content: { data: { channel: 'stopAlert' } } },
  });

  expect(listener).toHaveBeenCalledWith('stopAlert');
});

test.each([
  [33, false],
  [34, isAndroid],
])('at system version %i, requiresExactAlarmOptIn is %s', (version, isRequired) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createNotifications().requiresExactAlarmOptIn()).toBe(isRequired);
});

test('openExactAlarmSettings sends Android’s intent', () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  createNotifications().openExactAlarmSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
