import { Platform } from 'react-native';

const NOTIFICATION_ID = 'lockScreenTrip';

function createLiveActivityAdapter() {
  const loadActivity = () => require('../widgets/ios/tripActivity.js').default;

  return {
    requiresNotificationPermission: () => false,

    async show(content) {
      const staleDate = new Date(content.staleAt);
      try {
        const [instance] = loadActivity().getInstances();
        if (instance) await instance.update(content, staleDate);
        else loadActivity().start(content, content.url, staleDate);
        return true;
      } catch {
        return false; // Live Activities are switched off, or the app is in the background.
      }
    },

    async hide() {
      await Promise.all(
        loadActivity()
          .getInstances()
          .map((instance) => instance.end('immediate')),
      );
    },
  };
}

function createOngoingNotificationAdapter(notifications) {
  return {
    requiresNotificationPermission: () => true,

    async show({ title, subtitle, routeText, arrivalTime, statusText, staleText, url }) {
      if ((await notifications.getPermission()) !== 'granted') return false;
      // A notification has no stale state, so it always gives its age.
      const details = [subtitle, routeText, [staleText, statusText].filter(Boolean).join(' · ')];
      await notifications.schedule({
        id: NOTIFICATION_ID,
        channel: 'trip',
        title: arrivalTime ? `${title} · Arrive ${arrivalTime}` : title,
        body: details.join('\n'),
        url,
      });
      return true;
    },

    hide: () => notifications.dismiss(NOTIFICATION_ID),
  };
}

/** show(content) starts or updates the trip on the lock screen, and resolves to false when the system refuses. */
export const createLockScreen = (notifications) =>
  Platform.OS === 'ios'
    ? createLiveActivityAdapter()
    : createOngoingNotificationAdapter(notifications);
