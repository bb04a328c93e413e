import { createSlice } from '@reduxjs/toolkit';
import { TRIP_REFRESH_MS } from '../../config/trip.js';
import { getRefreshDelayMs } from '../../utils/backoff.js';
import { tripRefreshed, tripStarted } from './tripSlice.js';

const NO_FAILURE = { error: null, serverErrorCount: 0 };

/** How the followed trip is being refreshed. It is not stored, so a restart refreshes at once. */
export const tripRefreshSlice = createSlice({
  name: 'tripRefresh',
  initialState: { startedAt: 0, ...NO_FAILURE, taskStatus: 'stopped' },
  reducers: {
    tripRefreshStarted(state, { payload: now }) {
      state.startedAt = now;
    },
    /** A network error does not back off: the signal returns at the end of the tunnel. */
    tripRefreshFailed(state, { payload: error }) {
      state.error = error;
      state.serverErrorCount = error.kind === 'network' ? 0 : state.serverErrorCount + 1;
    },
    /** Payload: 'stopped', or the result of services.tripTask.start. */
    tripTaskStatusChanged(state, { payload: taskStatus }) {
      state.taskStatus = taskStatus;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(tripRefreshed, (state) => ({ ...state, ...NO_FAILURE }))
      .addCase(tripStarted, (state, { payload: trip }) => ({
        ...state,
        ...NO_FAILURE,
        startedAt: Date.parse(trip.fetchedAt),
      })),
  selectors: {
    selectTripRefresh: (state) => state,
    selectTripRefreshDelay: ({ serverErrorCount }) =>
      getRefreshDelayMs(TRIP_REFRESH_MS, serverErrorCount),
  },
});

export const { tripRefreshStarted, tripRefreshFailed, tripTaskStatusChanged } =
  tripRefreshSlice.actions;

export const { selectTripRefresh, selectTripRefreshDelay } = tripRefreshSlice.selectors;
