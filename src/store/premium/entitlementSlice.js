import { createSlice } from '@reduxjs/toolkit';
import {
  entitlementSchema,
  isEntitledToPremium,
  isOutdatedLapse,
} from '../../domain/premium/entitlement.js';
import { selectNow } from '../appSlice.js';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    tier: 'free',
    store: null,
    willRenew: false,
    expiresAt: null,
    lastVerifiedAt: null,
  },
  reducers: {
    /** Dispatched only with the server's answer. */
    entitlementConfirmed: (state, { payload: entitlement }) =>
      isOutdatedLapse(entitlement, state) ? state : { ...state, ...entitlement },
  },
  selectors: {
    selectEntitlement: (entitlement) => entitlement,
    selectIsPremium: isEntitledToPremium,
  },
});

export const persistedEntitlement = {
  slice: entitlementSlice,
  version: 1,
  schema: entitlementSchema,
};

export const { entitlementConfirmed } = entitlementSlice.actions;

export const { selectEntitlement, selectIsPremium } = entitlementSlice.selectors;

/** selectIsPremium at the time of the last clock tick. */
export const selectIsPremiumNow = (state) => selectIsPremium(state, selectNow(state));
