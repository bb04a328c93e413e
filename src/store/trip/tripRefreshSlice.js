import { createSlice } from '@reduxjs/toolkit';
import { BACKOFF_DELAYS_MS } from '../../config/constants.js';
import { TRIP_REFRESH_MS } from '../../config/trip.js';
import { tripRefreshed, tripStarted } from './tripSlice.js';

const NO_FAILURE = { error: null, refusalCount: 0 };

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
      state.refusalCount = error.kind === 'network' ? 0 : state.refusalCount + 1;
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
    selectTripRefreshDelay: ({ refusalCount }) =>
      refusalCount === 0
        ? TRIP_REFRESH_MS
        : BACKOFF_DELAYS_MS[Math.min(refusalCount, BACKOFF_DELAYS_MS.length) - 1],
  },
});

export const { tripRefreshStarted, tripRefreshFailed, tripTaskStatusChanged } =
  tripRefreshSlice.actions;

export const { selectTripRefresh, selectTripRefreshDelay } = tripRefreshSlice.selectors;
