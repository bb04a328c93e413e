import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const { AndroidImportance, AndroidNotificationVisibility, SchedulableTriggerInputTypes } =
  Notifications;

/** From this API level, Android denies exact alarms until the rider allows them. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

const ALERT_CHANNEL = { importance: AndroidImportance.HIGH, enableVibrate: true };

/** Android's notification channels, which the rider can tune one by one. */
const CHANNELS = {
  alarms: { ...ALERT_CHANNEL, name: 'Departure alarms' },
  stopAlert: {
    ...ALERT_CHANNEL,
    name: 'Stop alert',
    vibrationPattern: [0, 500, 200, 500, 200, 500],
  },
  detours: { ...ALERT_CHANNEL, name: 'Detours on your trip' },
  trip: {
    name: 'Trip on the lock screen',
    importance: AndroidImportance.LOW,
    sound: null,
    showBadge: false,
  },
};

const TIME_SENSITIVE_CHANNELS = ['alarms', 'stopAlert'];

async function createChannel(channel) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channel, {
    ...CHANNELS[channel],
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });
}

/** Android 13 reports "denied" before the first request, so canAskAgain decides. */
function toPermission({ granted, status, canAskAgain }) {
  if (granted && status === 'granted') return 'granted';
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

/** Shows a notification at fireAt (epoch ms), or now without it. Replaces a pending one of that id. */
async function schedule({ id, channel, title, body, url, fireAt }) {
  const isOngoing = channel === 'trip';
  await createChannel(channel);
  if (!fireAt) await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { channel, url },
      sound: !isOngoing,
      sticky: isOngoing,
      autoDismiss: !isOngoing,
      interruptionLevel: TIME_SENSITIVE_CHANNELS.includes(channel) ? 'timeSensitive' : 'active',
    },
    trigger: fireAt
      ? { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: channel }
      : { channelId: channel },
  });
}

/** Calls listener(url) for the tap that launched the app, and for each later one. */
function subscribeToLinks(listener) {
  function handleResponse(response) {
    const url = response?.notification.request.content.data?.url;
    if (!url) return;
    Notifications.clearLastNotificationResponse();
    listener(url);
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications() {
  // Without a handler, a notification that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: !request.content.sticky,
      shouldShowList: true,
      shouldPlaySound: !request.content.sticky,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule,
    subscribeToLinks,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),

    /** Calls listener(channel) for each notification that arrives while the app is open. */
    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.content.data?.channel),
      );
      return () => subscription.remove();
    },

    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    /** Resolves to 'granted', 'denied' or 'undetermined' (the system can still ask). */
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel('alarms');
      const options = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(options));
    },

    /** expo-notifications cannot read whether exact alarms are allowed, only use them when they are. */
    requiresExactAlarmOptIn: () =>
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL,

    openExactAlarmSettings: () =>
      Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  };
}
