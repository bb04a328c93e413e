import { refreshAlerts } from '../../src/store/alerts/alertsSlice.js';

/** What the scenario panel and the end-to-end tests can make the running app do. */
export function createAppControls({ services, store }) {
  const { clock, lifecycle, network, notifications, tripTask, backgroundRefresh } = services;

  const runBackgroundTasks = () => Promise.all([tripTask.runTask(), backgroundRefresh.runTask()]);

  /** A regained connection makes every visible screen poll at once. */
  async function reconnect() {
    network.state.set({ isOnline: false });
    // Lets React render the offline state, which ends before it is painted.
    await Promise.resolve();
    network.state.set({ isOnline: true });
  }

  return {
    runBackgroundTasks,

    setClock(reading) {
      clock.setReading(reading);
      notifications.deliverDue();
    },

    /** Makes the app reread the clock, its permissions and its data without waiting for a timer. */
    async refreshApp() {
      if (!lifecycle.state.get().isForeground) {
        await runBackgroundTasks();
        return;
      }
      lifecycle.state.set({ isForeground: true });
      if (!network.state.get().isOnline) return;
      await reconnect();
      // Alerts have a minimum age between polls. The screens report a scripted failure themselves.
      await Promise.allSettled([store.dispatch(refreshAlerts())]);
    },
  };
}
