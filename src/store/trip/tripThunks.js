import { getExpectedTime, listAllDepartures } from '../../domain/departures.js';
import { getVehicleNoun } from '../../domain/stops/routeNames.js';
import { getRecentDepartures, RECENT_WINDOW_MS } from '../../domain/trip/recentDepartures.js';
import {
  chooseReplacementRide,
  getReplacementCandidates,
  getReplacementOrigin,
} from '../../domain/trip/replacementRide.js';
import { createTrip } from '../../domain/trip/tripState.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import { toastDismissed, toastShown } from '../appSlice.js';
import { fetchStopDepartures } from '../boards/departuresApi.js';
import { getStopCatalog } from '../stopCatalog.js';
import { fetchTripUpdate } from './tripApi.js';
import {
  alightStopChanged,
  selectFollowedTrip,
  selectTripProgress,
  tripDismissed,
  tripEnded,
  tripResumed,
  tripStarted,
} from './tripSlice.js';

/** A share names one trip and one stop, so it does not survive a change of either. */
const appendShareNote = (message, trip) =>
  trip.shareToken ? `${message} Sharing has stopped.` : message;

/** Thunk: follows a ride, { departure, update, boardStopTime, alightStopTime }, instead of any other. */
export const followRide =
  ({ departure, update, boardStopTime, alightStopTime }) =>
  (dispatch, getState, services) => {
    const previousTrip = selectFollowedTrip(getState());
    const trip = createTrip(
      {
        tripId: departure.tripId,
        route: getStopCatalog(services).getRoute(update.routeId),
        boardSequence: boardStopTime.sequence,
        alightSequence: alightStopTime.sequence,
        update,
      },
      services.clock.now(),
    );
    dispatch(
      tripStarted({
        ...trip,
        alertBeforeStops: previousTrip?.alertBeforeStops ?? trip.alertBeforeStops,
      }),
    );
    if (!previousTrip) {
      // An earlier trip's Undo no longer applies.
      dispatch(toastDismissed());
      return;
    }

    const boardTime = formatClockTime(getExpectedTime(boardStopTime));
    const message = `Now following the ${boardTime} ${getVehicleNoun(trip.route)} to ${alightStopTime.stopName}.`;
    const undoAction = tripStarted({ ...previousTrip, shareToken: null });
    dispatch(
      toastShown({
        message: appendShareNote(message, previousTrip),
        button: { label: 'Undo', action: undoAction },
      }),
    );
  };

export const changeAlightStop =
  (stopTime) =>
  (dispatch, getState, { clock }) => {
    const trip = selectFollowedTrip(getState());
    if (stopTime.sequence === trip.alightSequence) return;
    dispatch(alightStopChanged({ sequence: stopTime.sequence, now: clock.now() }));
    dispatch(
      toastShown({ message: appendShareNote(`Now getting off at ${stopTime.stopName}.`, trip) }),
    );
  };

export const endTrip =
  () =>
  (dispatch, getState, { clock }) => {
    const trip = selectFollowedTrip(getState());
    if (!trip) return;
    dispatch(tripEnded(clock.now()));
    dispatch(tripDismissed());
    dispatch(
      toastShown({
        message: appendShareNote('Trip ended.', trip),
        button: { label: 'Undo', action: tripResumed(trip) },
      }),
    );
  };

/** Thunk: resolves to the ride after the followed one, between the same stops, or to null. */
export const findReplacementRide =
  () =>
  async (dispatch, getState, { clock }) => {
    const now = clock.now();
    const trip = selectFollowedTrip(getState());
    const { stopId, expectedAt } = getReplacementOrigin(selectTripProgress(getState(), now));
    const earliestTime = Math.max(now, Date.parse(expectedAt));

    const entriesByStopId = await dispatch(
      fetchStopDepartures([stopId], new Date(earliestTime).toISOString()),
    );
    const departures = listAllDepartures(entriesByStopId[stopId]);
    const candidates = await Promise.all(
      getReplacementCandidates(departures, trip, earliestTime).map(async (departure) => ({
        departure,
        update: await dispatch(fetchTripUpdate(departure.tripId)),
      })),
    );
    return chooseReplacementRide(candidates, trip.alightStopId);
  };

/** Thunk: switches to the next ride, or says why it cannot. */
export const followNextRide = () => async (dispatch, getState) => {
  const trip = selectFollowedTrip(getState());
  try {
    const ride = await dispatch(findReplacementRide());
    // The rider can end or replace the trip during the requests.
    if (selectFollowedTrip(getState())?.startedAt !== trip.startedAt) return;
    dispatch(
      ride
        ? followRide(ride)
        : toastShown({ message: `No later ${getVehicleNoun(trip.route)} goes to your stop soon.` }),
    );
  } catch {
    dispatch(
      toastShown({
        message: 'Couldn’t load the next departure. Check your connection and try again.',
      }),
    );
  }
};

/** Thunk: resolves to the departures that have just left stopId. */
export const fetchRecentDepartures =
  (stopId) =>
  async (dispatch, _getState, { clock }) => {
    const now = clock.now();
    const entriesByStopId = await dispatch(
      fetchStopDepartures([stopId], new Date(now - RECENT_WINDOW_MS).toISOString()),
    );
    return getRecentDepartures(entriesByStopId[stopId].departures, now);
  };
