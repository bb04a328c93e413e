import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import SearchX from 'lucide-react-native/icons/search-x';
import { useSelector } from 'react-redux';
import { getTripProgress } from '../../domain/trip/tripProgress.js';
import { isTripInProgress } from '../../domain/trip/tripState.js';
import { describeSharedTrip, hasArrivalTime } from '../../domain/trip/tripText.js';
import { useAlerts } from '../../hooks/alerts/useAlerts.js';
import { useSharedTrip } from '../../hooks/trip/useSharedTrip.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useNow } from '../../hooks/useNow.js';
import { selectIsOnline } from '../../store/appSlice.js';
import { formatTimeOfDay } from '../../utils/chicagoTime.js';
import Card from '../common/Card.js';
import EmptyState from '../common/EmptyState.js';
import Notice from '../common/Notice.js';
import Screen from '../common/Screen.js';
import DetourBanner from './DetourBanner.js';
import RideStopRow, { getListedStops } from './RideStopRow.js';
import StopListSkeleton from './StopListSkeleton.js';
import TripLoadFailure from './TripLoadFailure.js';
import TripSignalNotice from './TripSignalNotice.js';
import TripView from './TripView.js';

function describeOutcome({ phase, alightStop }) {
  if (phase !== 'arrived') {
    return {
      icon: Flag,
      tone: 'neutral',
      title: 'This trip is no longer shared',
      message: 'The rider ended it or stopped sharing.',
    };
  }
  return {
    icon: CircleCheck,
    tone: 'success',
    title: `Arrived at ${alightStop.stopName}`,
    message: `The trip ended at ${formatTimeOfDay(alightStop.time)}, and its code has expired.`,
  };
}

/** Returns the next stop or a disruption. The viewer has no choice to make, so none is offered. */
function getAnnouncement(progress, now) {
  const { title, detail } = describeSharedTrip(progress, now);
  if (!hasArrivalTime(progress)) return title;
  return progress.phase === 'riding' ? detail : null;
}

/** Another rider's trip, read-only. */
const SharedTrip = ({ code }) => {
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const { status, trip, error, isRefreshing, refresh } = useSharedTrip(code);
  const progress = trip && getTripProgress(trip, now);
  const isInProgress = status === 'shared' && isTripInProgress(trip);
  const outcome = progress && !isInProgress && describeOutcome(progress);
  useAlerts();
  useAnnouncement(outcome ? outcome.title : progress && getAnnouncement(progress, now));

  if (isInProgress) {
    return (
      <TripView
        trip={trip}
        progress={progress}
        summary={describeSharedTrip(progress, now)}
        stops={getListedStops(progress)}
        renderStop={(stop) => (
          <RideStopRow stop={stop} progress={progress} boardNote="First stop" />
        )}
      >
        <Notice
          tone="neutral"
          icon={Eye}
          title="Shared with you."
          message="This shows the vehicle, not the rider’s phone."
        />
        <TripSignalNotice trip={trip} progress={progress} error={error} />
        <DetourBanner routeId={trip.routeId} />
      </TripView>
    );
  }

  function renderContent() {
    if (outcome)
      return (
        <EmptyState
          {...outcome}
          actions={[{ label: 'Done', onPress: () => navigation.popTo('Tabs') }]}
        />
      );
    if (status === 'notFound') {
      return (
        <EmptyState
          icon={SearchX}
          title="No trip has this code"
          message="The trip may have ended, or the code may be mistyped."
          actions={[{ label: 'Enter a code', onPress: () => navigation.popTo('SharedTripEntry') }]}
        />
      );
    }
    if (error || !isOnline)
      return <TripLoadFailure error={error} isRetrying={isRefreshing} onRetry={refresh} />;
    return (
      <Card>
        <StopListSkeleton label="Loading the shared trip" />
      </Card>
    );
  }

  return <Screen title="Shared trip">{renderContent()}</Screen>;
};

export default SharedTrip;
