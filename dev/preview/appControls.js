import { refreshAlerts } from '../../src/store/alerts/alertsSlice.js';
import {
  refreshDepartures,
  selectEntriesByStopId,
} from '../../src/store/boards/departuresSlice.js';
import { refreshHolidayVehicles } from '../../src/store/holiday/holidaySlice.js';

/** What the scenario panel and the end-to-end tests can make the running app do. */
export function createAppControls({ services, store }) {
  const runBackgroundTasks = () =>
    Promise.all([services.tripTask.runTask(), services.backgroundRefresh.runTask()]);

  return {
    runBackgroundTasks,

    setClock(reading) {
      services.clock.setReading(reading);
      services.notifications.deliverDue();
    },

    /** Makes the app reread the clock, its permissions and its data without waiting for a timer. */
    refreshApp() {
      if (!services.lifecycle.state.get().isForeground) return runBackgroundTasks();

      services.lifecycle.state.set({ isForeground: true });
      const stopIds = Object.keys(selectEntriesByStopId(store.getState()));
      const thunks = [refreshAlerts(), refreshHolidayVehicles(), refreshDepartures(stopIds)];
      // A scripted failure is reported by the screen's own next poll.
      return Promise.allSettled(thunks.map((thunk) => store.dispatch(thunk)));
    },
  };
}
