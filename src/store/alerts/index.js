import { appForegrounded } from '../appSlice.js';
import { alertsSlice, persistedAlerts, refreshAlerts } from './alertsSlice.js';
import { favoritesSlice, persistedFavorites } from './favoritesSlice.js';

export const slices = [alertsSlice, favoritesSlice];

export const persistedSlices = [persistedAlerts, persistedFavorites];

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
