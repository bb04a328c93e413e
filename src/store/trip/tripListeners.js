import { appForegrounded, hasReconnected, selectIsForeground, storeOpened } from '../appSlice.js';
import { REFRESH_CHECK_MS, refreshTrip, refreshTripIfDue } from './refreshTrip.js';
import { shareCreated } from './shareSlice.js';
import { deleteEndedShares } from './shareThunks.js';
import { tripTaskStatusChanged } from './tripRefreshSlice.js';
import { selectFollowedTrip } from './tripSlice.js';

const selectIsFollowing = (state) => selectFollowedTrip(state) !== null;

const hasFollowingChanged = (action, state, previousState) =>
  storeOpened.match(action) || selectIsFollowing(state) !== selectIsFollowing(previousState);

/** Thunk: runs the background task exactly while a trip is followed. */
export const syncTripTask =
  () =>
  async (dispatch, getState, { tripTask }) => {
    // Android starts a foreground service only from the foreground.
    if (selectIsFollowing(getState()) && selectIsForeground(getState())) {
      dispatch(tripTaskStatusChanged(await tripTask.start()));
    }
    // This follows the start, since the trip can end while the task is starting.
    if (!selectIsFollowing(getState())) {
      await tripTask.stop();
      dispatch(tripTaskStatusChanged('stopped'));
    }
  };

export function addTripListeners(startListening) {
  let refreshTimer;

  startListening({
    predicate: hasFollowingChanged,
    effect(_action, { dispatch, getState }) {
      clearInterval(refreshTimer);
      if (selectIsFollowing(getState())) {
        refreshTimer = setInterval(() => dispatch(refreshTripIfDue()), REFRESH_CHECK_MS);
      }
      return dispatch(syncTripTask());
    },
  });

  // The location permission can change while the app is in the background.
  startListening({
    predicate: (action, state) => appForegrounded.match(action) && selectIsFollowing(state),
    effect: (_action, { dispatch }) =>
      Promise.all([dispatch(refreshTripIfDue()), dispatch(syncTripTask())]),
  });

  startListening({
    predicate: hasReconnected,
    effect: (_action, { dispatch }) => dispatch(refreshTrip()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectFollowedTrip(state)?.shareToken !== selectFollowedTrip(previousState)?.shareToken ||
      shareCreated.match(action) ||
      appForegrounded.match(action) ||
      hasReconnected(action, state, previousState),
    effect: (_action, { dispatch }) => dispatch(deleteEndedShares()),
  });
}
