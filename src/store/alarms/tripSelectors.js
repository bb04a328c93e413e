import { selectNow } from '../appSlice.js';
import { selectIsPremium } from '../premium/entitlementSlice.js';
import { selectCanNotify, selectDelivery } from './deliverySlice.js';

export const selectIsStopAlertOn = (state) =>
  selectIsPremium(state, selectNow(state)) &&
  selectDelivery(state).isStopAlertEnabled &&
  selectCanNotify(state);

export const selectIsLockScreenOn = (state) => {
  const { isLockScreenEnabled, isLockScreenBlocked } = selectDelivery(state);
  return selectIsPremium(state, selectNow(state)) && isLockScreenEnabled && !isLockScreenBlocked;
};

export const selectStopAlertSequence = () => null;
