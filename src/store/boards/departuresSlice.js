import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { HOUR_MS } from '../../config/constants.js';
import { departureSchema, fetchStopDepartures } from './departuresApi.js';

/** These bound the saved board, which is parsed at every cold start. */
const MAX_ENTRY_COUNT = 80;
const MAX_ENTRY_AGE_MS = 2 * HOUR_MS;

function omitOldEntries(entriesByStopId) {
  const newestFirst = Object.entries(entriesByStopId).sort(
    ([, a], [, b]) => b.fetchedAt - a.fetchedAt,
  );
  return Object.fromEntries(
    newestFirst
      .slice(0, MAX_ENTRY_COUNT)
      .filter(([, entry]) => newestFirst[0][1].fetchedAt - entry.fetchedAt <= MAX_ENTRY_AGE_MS),
  );
}

/** The last departures of each stop. Being persisted, it is also the saved board. */
export const departuresSlice = createSlice({
  name: 'departures',
  initialState: { entriesByStopId: {} },
  reducers: {
    departuresRefreshed(state, { payload: newEntries }) {
      for (const [stopId, entry] of Object.entries(newEntries)) {
        const savedEntry = state.entriesByStopId[stopId];
        // A server without a timetable knows nothing that could replace the saved times.
        if (savedEntry && entry.status === 'noTimetable') savedEntry.status = entry.status;
        else state.entriesByStopId[stopId] = entry;
      }
      state.entriesByStopId = omitOldEntries(state.entriesByStopId);
    },
  },
  selectors: {
    selectEntriesByStopId: (state) => state.entriesByStopId,
    selectStopDepartures: (state, stopId) => state.entriesByStopId[stopId],
  },
});

export const persistedDepartures = {
  slice: departuresSlice,
  version: 1,
  isCache: true,
  schema: z.object({
    entriesByStopId: z.record(
      z.string(),
      z.object({
        departures: z.array(departureSchema),
        nextDepartures: z.array(departureSchema),
        fetchedAt: z.number(),
        status: z.enum(['live', 'scheduled', 'noTimetable', 'unknownStop']),
      }),
    ),
  }),
};

export const { departuresRefreshed } = departuresSlice.actions;
export const { selectEntriesByStopId, selectStopDepartures } = departuresSlice.selectors;

/** Thunk: fetches and saves the departures of stopIds. A failure rejects and changes nothing. */
export const refreshDepartures = (stopIds) => async (dispatch) => {
  dispatch(departuresRefreshed(await dispatch(fetchStopDepartures(stopIds))));
};
