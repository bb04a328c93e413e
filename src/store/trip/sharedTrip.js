import { applyTripUpdate, createTrip, getStopTime } from '../../domain/trip/tripState.js';
import { getStopCatalog } from '../stopCatalog.js';
import { fetchShare } from './shareThunks.js';
import { fetchTripUpdate } from './tripApi.js';

/** A share names no boarding stop, so its ride begins at the trip's first stop. */
function createSharedTrip({ tripId, alightStopId, alightSequence }, update, services) {
  const [firstStopTime, ...laterStopTimes] = update.stopTimes;
  const isAlightStop = (stopTime) => stopTime?.stopId === alightStopId;
  // A new timetable can renumber the sequences.
  const alightStopTime = [getStopTime(update, alightSequence), ...laterStopTimes].find(
    isAlightStop,
  );
  if (!alightStopTime) return null;

  const route = getStopCatalog(services).getRoute(update.routeId);
  const sequences = {
    boardSequence: firstStopTime.sequence,
    alightSequence: alightStopTime.sequence,
  };
  return createTrip({ tripId, route, update, ...sequences }, services.clock.now());
}

/**
 * Thunk: resolves to { trip, isShared } for a share code, given the previous result's `trip`.
 * `trip` is null when the code leads to none.
 */
export const fetchSharedTrip = (code, previousTrip) => async (dispatch, _getState, services) => {
  const share = await dispatch(fetchShare(code));
  const tripId = (share ?? previousTrip)?.tripId;
  // After the share has gone, one more update tells an arrival from a trip that was ended.
  const update = tripId ? await dispatch(fetchTripUpdate(tripId)) : null;
  const trip = previousTrip
    ? applyTripUpdate(previousTrip, update, services.clock.now())
    : update && createSharedTrip(share, update, services);
  return { trip, isShared: share !== null && trip !== null };
};
