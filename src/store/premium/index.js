import { entitlementSlice, persistedEntitlement } from './entitlementSlice.js';

export const slices = [entitlementSlice];

export const persistedSlices = [persistedEntitlement];
