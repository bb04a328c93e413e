import { deliverySlice, persistedDelivery } from './deliverySlice.js';

export const slices = [deliverySlice];

export const persistedSlices = [persistedDelivery];
