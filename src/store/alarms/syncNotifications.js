import { planAlarmNotifications } from '../../domain/alarms/alarmNotifications.js';
import { getNotificationChanges } from '../../domain/alarms/notificationChanges.js';
import { planDetourNotifications, planStopAlert } from '../../domain/alarms/tripNotifications.js';
import { selectAlerts } from '../alerts/alertsSlice.js';
import { selectIsPremium } from '../premium/entitlementSlice.js';
import { getStopCatalog } from '../stopCatalog.js';
import { selectFollowedTrip, selectLatestTrip, selectTripProgress } from '../trip/tripSlice.js';
import { selectScheduledOccurrences } from './alarmLookupsSlice.js';
import { deliveryChanged, selectCanNotify, selectDelivery } from './deliverySlice.js';
import { recordsUpdated, selectNotificationRecords } from './notificationsSlice.js';
import { serializeThunk } from './serializeThunk.js';

function planNotifications(state, services, now) {
  if (!selectIsPremium(state, now) || !selectCanNotify(state)) return [];
  const catalog = getStopCatalog(services);
  const latestTrip = selectLatestTrip(state);
  const followedTrip = selectFollowedTrip(state);
  const hasStopAlert = latestTrip && selectDelivery(state).isStopAlertEnabled;

  return [
    ...(hasStopAlert ? planStopAlert(latestTrip, selectTripProgress(state, now), now) : []),
    ...(followedTrip
      ? planDetourNotifications(
          { route: followedTrip.route, alerts: selectAlerts(state), catalog },
          now,
        )
      : []),
    ...planAlarmNotifications(
      {
        occurrences: selectScheduledOccurrences(state, now),
        records: selectNotificationRecords(state),
        catalog,
      },
      now,
    ),
  ];
}

/** Calls the system for each item at once, and resolves to the items that succeeded. The next sync retries the rest. */
async function applyToEach(items, apply) {
  const results = await Promise.allSettled(items.map(apply));
  return items.filter((_item, index) => results[index].status === 'fulfilled');
}

/** Thunk: makes the system's notifications match the state. See getNotificationChanges for rescheduleAll. */
export const syncNotifications = serializeThunk(
  ({ rescheduleAll = false } = {}) =>
    async (dispatch, getState, services) => {
      const { notifications, clock } = services;
      const records = selectNotificationRecords(getState());
      if (!selectIsPremium(getState(), clock.now()) && Object.keys(records).length === 0) return;
      // The stored records say nothing of the permission, and an unread one would cancel them all.
      if (selectDelivery(getState()).notificationPermission === null) {
        dispatch(deliveryChanged({ notificationPermission: await notifications.getPermission() }));
      }

      const pendingIds = await notifications.getPendingIds();
      const now = clock.now();
      const planned = planNotifications(getState(), services, now);
      const changes = getNotificationChanges({ planned, records, pendingIds, now, rescheduleAll });

      const cancelled = await applyToEach(changes.toCancel, ({ id }) => notifications.cancel(id));
      const presented = await applyToEach(changes.toPresent, ({ fireAt, ...content }) =>
        notifications.schedule(content),
      );
      const scheduled = await applyToEach(changes.toSchedule, (notification) =>
        notifications.schedule(notification),
      );

      const savedRecords = [
        ...[...changes.toConfirm, ...presented].map((item) => ({ ...item, isDelivered: true })),
        ...scheduled.map((item) => ({ ...item, isDelivered: false })),
      ];
      if (savedRecords.length + cancelled.length > 0) {
        dispatch(recordsUpdated({ savedRecords, removedIds: cancelled.map(({ id }) => id) }));
      }
    },
);
