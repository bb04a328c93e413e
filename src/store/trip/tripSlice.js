import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import { MINUTE_MS } from '../../config/constants.js';
import { getTripProgress } from '../../domain/trip/tripProgress.js';
import {
  advanceTrip,
  applyTripUpdate,
  getStopTime,
  isTripInProgress,
} from '../../domain/trip/tripState.js';
import { clockTicked } from '../appSlice.js';
import { createLenientArraySchema } from '../schemas.js';
import { followedTripSchema } from './tripSchemas.js';

/** An arrived or ended trip stays on screen this long, unless the rider dismisses it. */
const FINISHED_TRIP_RETENTION_MS = 10 * MINUTE_MS;

const MAX_RECENT_RIDES = 40;

function addRecentRide(recentRides, trip) {
  const { routeId, boardStopId, alightStopId } = trip;
  const { headsign } = getStopTime(trip, trip.boardSequence);
  const otherRides = recentRides.filter(
    (ride) => ride.routeId !== routeId || ride.headsign !== headsign,
  );
  return [{ routeId, headsign, boardStopId, alightStopId }, ...otherRides].slice(
    0,
    MAX_RECENT_RIDES,
  );
}

export const tripSlice = createSlice({
  name: 'trip',
  initialState: { latest: null, recentRides: [] },
  reducers: {
    /** Payload: the result of createTrip. It replaces any other trip. */
    tripStarted(state, { payload: trip }) {
      state.latest = trip;
      state.recentRides = addRecentRide(state.recentRides, trip);
    },
    /** Payload: { tripId, update, now }; see applyTripUpdate. */
    tripRefreshed(state, { payload: { tripId, update, now } }) {
      if (state.latest?.tripId === tripId)
        state.latest = applyTripUpdate(state.latest, update, now);
    },
    /** Payload: { sequence, now }. It counts as a new ride, with no share and a new stop alert. */
    alightStopChanged(state, { payload: { sequence, now } }) {
      if (!isTripInProgress(state.latest)) return;
      Object.assign(state.latest, {
        alightStopId: getStopTime(state.latest, sequence).stopId,
        alightSequence: sequence,
        startedAt: new Date(now).toISOString(),
        shareToken: null,
      });
      state.recentRides = addRecentRide(state.recentRides, state.latest);
    },
    tripEnded(state, { payload: now }) {
      if (!isTripInProgress(state.latest)) return;
      state.latest.state = 'ended';
      state.latest.finishedAt = new Date(now).toISOString();
    },
    tripDismissed(state) {
      if (!isTripInProgress(state.latest)) state.latest = null;
    },
    /** Undoes the end of the trip in the payload. Its share is deleted by then. */
    tripResumed(state, { payload: trip }) {
      if (!isTripInProgress(state.latest)) state.latest = { ...trip, shareToken: null };
    },
    alertBeforeStopsChanged(state, { payload: alertBeforeStops }) {
      if (state.latest) state.latest.alertBeforeStops = alertBeforeStops;
    },
    shareTokenChanged(state, { payload: shareToken }) {
      if (state.latest) state.latest.shareToken = shareToken;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clockTicked, (state, { payload: now }) => {
      const finishedAt = state.latest?.finishedAt;
      const isExpired = finishedAt && now - Date.parse(finishedAt) >= FINISHED_TRIP_RETENTION_MS;
      state.latest = isExpired ? null : advanceTrip(state.latest, now);
    }),
  selectors: {
    /** The trip in any state, until it is dismissed. */
    selectLatestTrip: (state) => state.latest,
    /** The trip while it is active or lost; otherwise null. */
    selectFollowedTrip: (state) => (isTripInProgress(state.latest) ? state.latest : null),
    selectRecentRides: (state) => state.recentRides,
  },
});

export const persistedTrip = {
  slice: tripSlice,
  version: 1,
  schema: z.object({
    latest: followedTripSchema.nullable().catch(null),
    recentRides: createLenientArraySchema(
      z.object({
        routeId: z.string(),
        headsign: z.string(),
        boardStopId: z.string(),
        alightStopId: z.string(),
      }),
    ),
  }),
};

export const {
  tripStarted,
  tripRefreshed,
  alightStopChanged,
  tripEnded,
  tripDismissed,
  tripResumed,
  alertBeforeStopsChanged,
  shareTokenChanged,
} = tripSlice.actions;

export const { selectLatestTrip, selectFollowedTrip, selectRecentRides } = tripSlice.selectors;

/** (state, now): the progress of the latest trip, or null. */
export const selectTripProgress = createSelector(
  [selectLatestTrip, (_state, now) => now],
  (trip, now) => trip && getTripProgress(trip, now),
  // The default memoizers would keep one result for every value of `now`.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
