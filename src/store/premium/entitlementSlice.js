import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getSubscriptionState, isEntitledToPremium } from '../../domain/entitlement.js';
import { instantSchema } from '../schemas.js';

/** The server's Entitlement without its customerCode, which is kept in secure storage. */
export const entitlementSchema = z.object({
  tier: z.enum(['free', 'premium']),
  store: z.enum(['appStore', 'googlePlay']).nullable(),
  willRenew: z.boolean(),
  expiresAt: instantSchema.nullable(),
  lastVerifiedAt: instantSchema.nullable(),
});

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
    entitlementConfirmed: (state, { payload: entitlement }) => ({ ...state, ...entitlement }),
  },
  selectors: {
    selectEntitlement: (entitlement) => entitlement,
    selectIsPremium: isEntitledToPremium,
    selectSubscriptionState: getSubscriptionState,
  },
});

export const persistedEntitlement = {
  slice: entitlementSlice,
  version: 1,
  schema: entitlementSchema,
};

export const { entitlementConfirmed } = entitlementSlice.actions;

export const { selectEntitlement, selectIsPremium, selectSubscriptionState } =
  entitlementSlice.selectors;
