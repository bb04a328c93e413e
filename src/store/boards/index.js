import { departuresSlice, persistedDepartures } from './departuresSlice.js';
import { filtersSlice } from './filtersSlice.js';
import { locationSlice, persistedLocation } from './locationSlice.js';
import { offlineScheduleSlice, persistedOfflineSchedule } from './offlineScheduleSlice.js';
import { persistedSettings, settingsSlice } from './settingsSlice.js';

export { addLocationListeners as addListeners } from './locationTracking.js';

export const slices = [
  settingsSlice,
  locationSlice,
  departuresSlice,
  filtersSlice,
  offlineScheduleSlice,
];

export const persistedSlices = [
  persistedSettings,
  persistedLocation,
  persistedDepartures,
  persistedOfflineSchedule,
];
