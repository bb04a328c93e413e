import { isAnyOf } from '@reduxjs/toolkit';
import {
  appForegrounded,
  connectionChanged,
  selectIsOnline,
  storeOpened,
  toastShown,
} from '../appSlice.js';
import { refreshEntitlement } from './billingThunks.js';
import { entitlementConfirmed, selectEntitlement } from './entitlementSlice.js';

const LAPSE_MESSAGE = 'Premium has ended. Your favorites and alarms are still saved.';

export function addBillingListeners(startListening) {
  startListening({
    actionCreator: storeOpened,
    effect(_action, { dispatch, extra: { billing } }) {
      billing.subscribe(
        ({ entitlement }) => entitlement && dispatch(entitlementConfirmed(entitlement)),
      );
    },
  });

  startListening({
    matcher: isAnyOf(appForegrounded, connectionChanged),
    effect(action, { dispatch, getState, getOriginalState }) {
      const isDue = appForegrounded.match(action) || !selectIsOnline(getOriginalState());
      if (isDue && selectIsOnline(getState())) dispatch(refreshEntitlement());
    },
  });

  startListening({
    actionCreator: entitlementConfirmed,
    effect(_action, { dispatch, getState, getOriginalState }) {
      const { tier } = selectEntitlement(getState());
      const hadPremium = selectEntitlement(getOriginalState()).tier === 'premium';
      if (hadPremium && tier === 'free') dispatch(toastShown({ message: LAPSE_MESSAGE }));
    },
  });
}
