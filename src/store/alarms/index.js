import { alarmLookupsSlice, persistedAlarmLookups } from './alarmLookupsSlice.js';
import { alarmsSlice, persistedAlarms } from './alarmsSlice.js';
import { refreshInBackground } from './backgroundRefresh.js';
import { deliverySlice, persistedDelivery } from './deliverySlice.js';
import { notificationsSlice, persistedNotifications } from './notificationsSlice.js';
import { persistedWidgets, publishWidgets, widgetsSlice } from './widgetsSlice.js';

export { addListeners } from './listeners.js';

export const slices = [
  alarmsSlice,
  alarmLookupsSlice,
  deliverySlice,
  notificationsSlice,
  widgetsSlice,
];

export const persistedSlices = [
  persistedAlarms,
  persistedAlarmLookups,
  persistedDelivery,
  persistedNotifications,
  persistedWidgets,
];

export function registerBackgroundTasks(services, runThunk) {
  services.backgroundRefresh.defineTask(() => runThunk(refreshInBackground()));
  services.widgets.defineRefreshTask(async () => {
    // A new or resized widget is drawn from the stored data, so it does not wait for the network.
    await runThunk(publishWidgets());
    await runThunk(refreshInBackground());
  });
}
