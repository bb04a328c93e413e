import { holidaySlice } from './holidaySlice.js';

export const slices = [holidaySlice];

export const persistedSlices = [];
