import { refreshTripIfDue } from './refreshTrip.js';
import { persistedShares, shareSlice } from './shareSlice.js';
import { tripRefreshSlice } from './tripRefreshSlice.js';
import { persistedTrip, tripSlice } from './tripSlice.js';

export { addTripListeners as addListeners } from './tripListeners.js';

export const slices = [tripSlice, tripRefreshSlice, shareSlice];

export const persistedSlices = [persistedTrip, persistedShares];

export function registerBackgroundTasks({ tripTask }, runThunk) {
  tripTask.define(() => runThunk(refreshTripIfDue()));
}
