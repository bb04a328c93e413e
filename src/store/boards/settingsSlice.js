import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { filtersCleared } from './filtersSlice.js';
import { scheduleRemoved, scheduleSaved } from './offlineScheduleSlice.js';

export const TIGHT_MINUTES_RANGE = { min: 1, max: 10 };

const DEFAULT_SETTINGS = {
  walkSpeedMps: 1.3,
  tightMinutes: 3,
  telemetry: true,
  offlineScheduleVersion: null,
  sort: 'distance',
  stepFreeOnly: false,
  hasOnboarded: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(filtersCleared, (state) => ({ ...state, stepFreeOnly: false }))
      .addCase(scheduleSaved, (state, { payload }) => ({
        ...state,
        offlineScheduleVersion: payload.version,
      }))
      .addCase(scheduleRemoved, (state) => ({ ...state, offlineScheduleVersion: null })),
  selectors: { selectSettings: (state) => state },
});

export const persistedSettings = {
  slice: settingsSlice,
  version: 1,
  schema: z.object({
    walkSpeedMps: z.literal([1, 1.3, 1.6]),
    tightMinutes: z.int().min(TIGHT_MINUTES_RANGE.min).max(TIGHT_MINUTES_RANGE.max),
    telemetry: z.boolean(),
    offlineScheduleVersion: z.string().nullable(),
    sort: z.enum(['distance', 'earliest']),
    stepFreeOnly: z.boolean(),
    hasOnboarded: z.boolean(),
  }),
};

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
