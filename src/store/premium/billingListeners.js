import {
  appForegrounded,
  hasReconnected,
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
    predicate: (action, state, previousState) =>
      (appForegrounded.match(action) && selectIsOnline(state)) ||
      hasReconnected(action, state, previousState),
    effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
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
