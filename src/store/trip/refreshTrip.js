import { SECOND_MS } from '../../config/constants.js';
import { TRIP_REFRESH_MS } from '../../config/trip.js';
import { refreshAlerts } from '../alerts/alertsSlice.js';
import { clockTicked } from '../appSlice.js';
import { fetchTripUpdate } from './tripApi.js';
import {
  selectTripRefresh,
  selectTripRefreshDelay,
  tripRefreshFailed,
  tripRefreshStarted,
} from './tripRefreshSlice.js';
import { selectFollowedTrip, tripRefreshed } from './tripSlice.js';

/** The timer asks this often whether a refresh is due. It divides every refresh delay. */
export const REFRESH_CHECK_MS = 5 * SECOND_MS;

/** Timers and location updates come slightly early as often as slightly late. */
const DUE_TOLERANCE_MS = REFRESH_CHECK_MS / 2;

/** Thunk: refreshes the followed trip and the alerts now. It never rejects. */
export const refreshTrip =
  () =>
  async (dispatch, getState, { clock }) => {
    const trip = selectFollowedTrip(getState());
    if (!trip) return;
    dispatch(tripRefreshStarted(clock.now()));

    const [tripResult] = await Promise.allSettled([
      dispatch(fetchTripUpdate(trip.tripId)).then((update) =>
        dispatch(tripRefreshed({ tripId: trip.tripId, update, now: clock.now() })),
      ),
      dispatch(refreshAlerts({ maxAgeMs: TRIP_REFRESH_MS / 2 })),
    ]);
    if (tripResult.status === 'rejected')
      dispatch(tripRefreshFailed({ kind: tripResult.reason.kind }));
    // In the background nothing else advances the clock, on which "lost" and "ended" depend.
    dispatch(clockTicked(clock.now()));
  };

/** Thunk: the one throttle that both the timer and the background task go through. */
export const refreshTripIfDue =
  () =>
  async (dispatch, getState, { clock }) => {
    const state = getState();
    // The difference is negative after the phone's clock is set back.
    const elapsedMs = Math.abs(clock.now() - selectTripRefresh(state).startedAt);
    if (elapsedMs >= selectTripRefreshDelay(state) - DUE_TOLERANCE_MS)
      await dispatch(refreshTrip());
  };
