import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { settingsChanged } from '../boards/settingsSlice.js';

/** The server's limit on one count in a batch. */
const MAX_EVENT_COUNT = 1000;

/** The queue holds a count for each event name: no time, order or payload. */
export const telemetrySlice = createSlice({
  name: 'telemetry',
  initialState: { counts: {} },
  reducers: {
    eventsCounted({ counts }, { payload: addedCounts }) {
      for (const [name, count] of Object.entries(addedCounts)) {
        counts[name] = Math.min((counts[name] ?? 0) + count, MAX_EVENT_COUNT);
      }
    },
    countsDequeued: () => ({ counts: {} }),
  },
  extraReducers(builder) {
    builder.addCase(settingsChanged, (state, { payload: changes }) =>
      changes.telemetry === false ? { counts: {} } : state,
    );
  },
  selectors: { selectTelemetryCounts: (state) => state.counts },
});

export const persistedTelemetry = {
  slice: telemetrySlice,
  version: 1,
  schema: z.object({ counts: z.record(z.string(), z.int().positive()) }),
  isCache: true,
};

export const { eventsCounted, countsDequeued } = telemetrySlice.actions;

export const { selectTelemetryCounts } = telemetrySlice.selectors;
