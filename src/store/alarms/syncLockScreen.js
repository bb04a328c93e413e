import { getLockScreenContent } from '../../domain/widgets/lockScreenContent.js';
import { selectIsForeground } from '../appSlice.js';
import { selectIsPremium } from '../premium/entitlementSlice.js';
import { selectFollowedTrip, selectTripProgress } from '../trip/tripSlice.js';
import { deliveryChanged, selectDelivery } from './deliverySlice.js';
import { serializeThunk } from './serializeThunk.js';

function selectContent(state, now) {
  const isShown =
    selectDelivery(state).isLockScreenEnabled &&
    selectIsPremium(state, now) &&
    selectFollowedTrip(state);
  return isShown ? getLockScreenContent(selectTripProgress(state, now), now) : null;
}

/** Thunk: shows, updates or removes the trip on the lock screen. Unchanged content is sent only with `force`. */
export const syncLockScreen = serializeThunk(
  ({ force = false } = {}) =>
    async (dispatch, getState, { clock, lockScreen }) => {
      const content = selectContent(getState(), clock.now());
      const lockScreenKey = JSON.stringify(content);
      if (!force && lockScreenKey === selectDelivery(getState()).lockScreenKey) return;

      if (!content) {
        await lockScreen.hide();
        dispatch(deliveryChanged({ lockScreenKey, isLockScreenBlocked: false }));
        return;
      }
      // iOS starts a Live Activity only in the foreground, so a failure elsewhere says nothing.
      const isForeground = selectIsForeground(getState());
      const isShown = await lockScreen.show(content);
      dispatch(
        deliveryChanged({ lockScreenKey, ...(isForeground && { isLockScreenBlocked: !isShown }) }),
      );
    },
);
