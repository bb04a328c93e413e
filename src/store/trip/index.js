import { persistedTrip, tripSlice } from './tripSlice.js';

export const slices = [tripSlice];

export const persistedSlices = [persistedTrip];
