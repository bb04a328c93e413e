import * as Notifications from 'expo-notifications';

/** Remote messages straight from APNs or FCM. The device token is not sent anywhere. */
export const createPush = () => ({
  /** Resolves to false where the device or the build has no push service. Shows no prompt. */
  register: () =>
    Notifications.getDevicePushTokenAsync().then(
      () => true,
      () => false,
    ),

  /** Calls listener(data) for each remote message. Returns the unsubscribe function. */
  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      if (request.trigger?.type === 'push') listener(request.content.data);
    });
    return () => subscription.remove();
  },
});
