import { createAction } from '@reduxjs/toolkit';
import { entitlementConfirmed } from './entitlementSlice.js';

export const subscriptionStarted = createAction('premium/subscriptionStarted');
export const subscriptionRestored = createAction('premium/subscriptionRestored');

/** Returns a thunk that stores the entitlement of a BillingResult and resolves to its outcome. */
const createBillingThunk =
  (callBilling, confirmedAction) =>
  async (dispatch, _getState, { billing }) => {
    const { outcome, entitlement } = await callBilling(billing);
    if (entitlement) dispatch(entitlementConfirmed(entitlement));
    if (outcome === 'confirmed' && confirmedAction) dispatch(confirmedAction());
    return outcome;
  };

export const purchasePremium = (planId) =>
  createBillingThunk((billing) => billing.purchase(planId), subscriptionStarted);

/** Restores by recovery code or, without one, from the phone's store account. */
export const restorePremium = (code) =>
  createBillingThunk((billing) => billing.restore(code), subscriptionRestored);

/** Picks up renewals, lapses and unfinished purchases. A failure changes nothing. */
export const refreshEntitlement = () => createBillingThunk((billing) => billing.status());
