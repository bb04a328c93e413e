import { appForegrounded } from '../appSlice.js';
import { alertsSlice, persistedAlerts, refreshAlerts } from './alertsSlice.js';

export const slices = [alertsSlice];

export const persistedSlices = [persistedAlerts];

/** A push message only prompts a refresh. Polling covers a failed registration or refresh. */
export function addListeners(startListening) {
  startListening({
    actionCreator: appForegrounded,
    async effect(_action, { dispatch, extra: { push }, unsubscribe }) {
      unsubscribe();
      push.onMessage(() => dispatch(refreshAlerts()).catch(() => {}));
      await push.register();
    },
  });
}
