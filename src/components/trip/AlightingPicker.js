import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { TRIP_REFRESH_MS } from '../../config/trip.js';
import { canAlightAt, getOnwardStopTimes } from '../../domain/trip/alighting.js';
import { findMatchingStopTime, getStopTime } from '../../domain/trip/tripState.js';
import { usePolledThunk } from '../../hooks/usePolledThunk.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { selectIsOnline } from '../../store/appSlice.js';
import { fetchTripUpdate } from '../../store/trip/tripApi.js';
import { selectFollowedTrip } from '../../store/trip/tripSlice.js';
import { changeAlightStop, followRide } from '../../store/trip/tripThunks.js';
import EmptyState from '../common/EmptyState.js';
import Notice from '../common/Notice.js';
import AlightingList from './AlightingList.js';
import CancelledDeparture from './CancelledDeparture.js';
import DepartureSummary from './DepartureSummary.js';
import StopListSkeleton from './StopListSkeleton.js';
import TripLoadFailure from './TripLoadFailure.js';

/** Loads a departure's stops, and follows the trip to the one that the rider chooses. */
const AlightingPicker = ({ departure }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const followedTrip = useSelector(selectFollowedTrip);
  const route = useStopCatalog().getRoute(departure.routeId);
  const thunk = useMemo(() => fetchTripUpdate(departure.tripId), [departure.tripId]);
  // The followed trip has its own stops, so its alighting stop can be changed in a tunnel.
  const isFollowed =
    followedTrip?.tripId === departure.tripId && followedTrip.boardSequence === departure.sequence;
  const { data, error, isRefreshing, refresh } = usePolledThunk(thunk, {
    intervalMs: TRIP_REFRESH_MS,
    isEnabled: !isFollowed,
  });
  const update = isFollowed ? followedTrip : data;

  const boardStopTime = update && findMatchingStopTime(update.stopTimes, departure);
  const cancelled = update ? update.cancelled : departure.cancelled;
  const { predictedAt } = boardStopTime ?? departure;
  const summary = (
    <DepartureSummary
      departure={{ ...departure, cancelled, predictedAt, realtime: predictedAt !== null }}
      hasDeparted={boardStopTime?.passed}
      isUnlisted={update === null}
    />
  );

  function chooseStop(alightStopTime) {
    dispatch(
      isFollowed
        ? changeAlightStop(alightStopTime)
        : followRide({ departure, update, boardStopTime, alightStopTime }),
    );
    navigation.popTo('FollowTrip');
  }

  function renderPlaceholder() {
    if (cancelled) return <CancelledDeparture departure={departure} route={route} />;
    if (update !== undefined) {
      return (
        <EmptyState
          icon={CalendarX}
          title="This trip can’t be followed"
          message="It has finished, or is no longer in the timetable."
          actions={[{ label: 'Back to departures', onPress: () => navigation.goBack() }]}
        />
      );
    }
    if (error || !isOnline)
      return <TripLoadFailure error={error} isRetrying={isRefreshing} onRetry={refresh} />;
    return <StopListSkeleton label="Loading stops" />;
  }

  if (
    cancelled ||
    !boardStopTime ||
    !getOnwardStopTimes(update.stopTimes, boardStopTime.sequence).some(canAlightAt)
  ) {
    return (
      <BottomSheetScrollView>
        {summary}
        {renderPlaceholder()}
      </BottomSheetScrollView>
    );
  }

  const header = (
    <>
      {summary}
      {followedTrip && !isFollowed && (
        <Notice
          icon={ArrowLeftRight}
          message={`Choosing a stop replaces your trip to ${getStopTime(followedTrip, followedTrip.alightSequence).stopName}.`}
          style={styles.notice}
        />
      )}
    </>
  );
  return (
    <AlightingList
      route={route}
      update={update}
      boardStopTime={boardStopTime}
      header={header}
      onChoose={chooseStop}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});

export default AlightingPicker;
