import { addBillingListeners } from './billingListeners.js';
import { entitlementSlice, persistedEntitlement } from './entitlementSlice.js';
import { restoreFormSlice } from './restoreFormSlice.js';
import { addTelemetryListeners } from './telemetryListeners.js';
import { persistedTelemetry, telemetrySlice } from './telemetrySlice.js';

export const slices = [entitlementSlice, restoreFormSlice, telemetrySlice];

export const persistedSlices = [persistedEntitlement, persistedTelemetry];

export function addListeners(startListening) {
  addBillingListeners(startListening);
  addTelemetryListeners(startListening);
}
