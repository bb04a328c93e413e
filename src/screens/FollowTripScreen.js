import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button.js';
import EmptyState from '../components/common/EmptyState.js';
import Screen from '../components/common/Screen.js';
import RideStopRow, { getListedStops } from '../components/trip/RideStopRow.js';
import TripActions from '../components/trip/TripActions.js';
import TripFooter from '../components/trip/TripFooter.js';
import TripNotices from '../components/trip/TripNotices.js';
import TripOutcome from '../components/trip/TripOutcome.js';
import TripView from '../components/trip/TripView.js';
import { getTripProgress } from '../domain/trip/tripProgress.js';
import { isTripInProgress } from '../domain/trip/tripState.js';
import { describeTrip, hasArrivalTime } from '../domain/trip/tripText.js';
import { useNow } from '../hooks/useNow.js';
import { selectStopAlertSequence } from '../store/alarms/tripSelectors.js';
import { selectLatestTrip, tripDismissed } from '../store/trip/tripSlice.js';
import { endTrip } from '../store/trip/tripThunks.js';

const FollowTripScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const now = useNow();
  const stopAlertSequence = useSelector(selectStopAlertSequence);
  const latestTrip = useSelector(selectLatestTrip);
  // The screen keeps its content while it slides away.
  const [closingTrip, setClosingTrip] = useState(null);
  const trip = latestTrip ?? closingTrip;

  if (!trip) {
    return (
      <Screen title="Your trip">
        <EmptyState
          icon={Route}
          title="No trip in progress"
          message="Tap a departure time and pick your stop to follow a ride."
          actions={[
            {
              label: 'See departures',
              onPress: () => navigation.popTo('Tabs', { screen: 'Nearby' }),
            },
          ]}
        />
      </Screen>
    );
  }

  function closeTrip(action) {
    setClosingTrip(trip);
    dispatch(action);
    navigation.popTo('Tabs');
  }

  const progress = getTripProgress(trip, now);
  const isInProgress = isTripInProgress(trip);
  // With no arrival there is nothing to share or to be alerted to.
  const hasArrival = hasArrivalTime(progress);
  const handleEnd = () => closeTrip(endTrip());

  return (
    <TripView
      // Another vehicle starts with the camera following it and the sheet at its summary.
      key={trip.tripId}
      trip={trip}
      progress={progress}
      summary={describeTrip(progress, now)}
      stops={getListedStops(progress)}
      renderStop={(stop) => (
        <RideStopRow
          stop={stop}
          progress={progress}
          boardNote="Board here"
          hasStopAlert={stop.sequence === stopAlertSequence}
        />
      )}
      footer={isInProgress ? <TripFooter trip={trip} progress={progress} /> : null}
    >
      {isInProgress ? (
        <>
          {hasArrival && <TripActions trip={trip} onEnd={handleEnd} />}
          <TripNotices trip={trip} progress={progress} />
          {!hasArrival && (
            <Button isCompact variant="danger" label="End trip" onPress={handleEnd} />
          )}
        </>
      ) : (
        <TripOutcome trip={trip} progress={progress} onDone={() => closeTrip(tripDismissed())} />
      )}
    </TripView>
  );
};

export default FollowTripScreen;
