import { selectFavorites } from '../favorites/favoritesSlice.js';
import { refreshEntitlement } from '../premium/billingThunks.js';
import { selectEntitlement } from '../premium/entitlementSlice.js';
import { refreshAlarmLookups } from './alarmLookupsSlice.js';
import { selectAlarms } from './alarmsSlice.js';
import { deliveryChanged, readSystemSettings, selectDelivery } from './deliverySlice.js';
import { syncLockScreen } from './syncLockScreen.js';
import { syncNotifications } from './syncNotifications.js';
import { refreshWidgets } from './widgetsSlice.js';

/** Thunk: registers the periodic task while there is an alarm or a widget to keep current. */
export const syncBackgroundTask =
  () =>
  async (dispatch, getState, { backgroundRefresh, clock }) => {
    const state = getState();
    const now = clock.now();
    const hasWork =
      selectFavorites(state).length > 0 || selectAlarms(state).some(({ enabled }) => enabled);
    // The tier, not selectIsPremium: an unconfirmed renewal needs the task in order to be confirmed.
    const isEnabled = hasWork && selectEntitlement(state).tier === 'premium';
    dispatch(
      deliveryChanged({
        backgroundActiveAt: isEnabled ? (selectDelivery(state).backgroundActiveAt ?? now) : null,
      }),
    );
    await backgroundRefresh.setEnabled(isEnabled);
  };

/** Thunk: the work of the periodic task, and of Android's widget update. */
export const refreshInBackground =
  () =>
  async (dispatch, getState, { clock }) => {
    const now = clock.now();
    const { tier, expiresAt } = selectEntitlement(getState());
    if (tier === 'premium' && Date.parse(expiresAt) <= now) await dispatch(refreshEntitlement());
    if (selectDelivery(getState()).backgroundActiveAt !== null)
      dispatch(deliveryChanged({ backgroundActiveAt: now }));
    await Promise.all([
      dispatch(readSystemSettings()),
      dispatch(refreshAlarmLookups()),
      dispatch(refreshWidgets()),
    ]);
    await Promise.all([dispatch(syncNotifications()), dispatch(syncLockScreen())]);
  };
