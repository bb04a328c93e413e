import { findTriggerStop } from '../../domain/alarms/tripNotifications.js';
import { selectNow } from '../appSlice.js';
import { selectIsPremiumNow } from '../premium/entitlementSlice.js';
import { selectFollowedTrip, selectTripProgress } from '../trip/tripSlice.js';
import { selectCanNotify, selectDelivery } from './deliverySlice.js';

export const selectIsStopAlertOn = (state) =>
  selectIsPremiumNow(state) && selectDelivery(state).isStopAlertEnabled && selectCanNotify(state);

export function selectIsLockScreenOn(state) {
  const { isLockScreenEnabled, isLockScreenBlocked } = selectDelivery(state);
  return selectIsPremiumNow(state) && isLockScreenEnabled && !isLockScreenBlocked;
}

/** The sequence of the stop whose passing fires the stop alert; null when the alert is off. */
export function selectStopAlertSequence(state) {
  const trip = selectFollowedTrip(state);
  if (!trip || !selectIsStopAlertOn(state)) return null;
  return findTriggerStop(selectTripProgress(state, selectNow(state)), trip.alertBeforeStops)
    .sequence;
}
