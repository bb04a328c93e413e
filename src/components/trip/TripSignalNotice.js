import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { getVehicleNoun } from '../../domain/stops/routeNames.js';
import { selectIsOnline } from '../../store/appSlice.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import Notice from '../common/Notice.js';

function describeSignal({ trip, progress, error, isOnline }) {
  const noun = getVehicleNoun(trip.route);
  const lastUpdated = `Last updated ${formatClockTime(trip.fetchedAt)}.`;
  const fallback = progress.isLost ? `Showing scheduled times. ${lastUpdated}` : lastUpdated;

  // A network error is not shown while the data is still fresh.
  if (!isOnline || (error?.kind === 'network' && progress.isEstimated)) {
    return { tone: 'info', icon: WifiOff, title: 'You’re offline.', message: fallback };
  }
  if (error && error.kind !== 'network') {
    return {
      tone: 'warning',
      icon: CloudAlert,
      title: 'Can’t get updates right now.',
      message: fallback,
    };
  }
  if (trip.isUnlisted) {
    return {
      tone: 'warning',
      icon: CalendarX,
      title: `This ${noun} is no longer in the timetable.`,
      message: fallback,
    };
  }
  if (!progress.isLost) return null;
  return {
    tone: 'warning',
    icon: SatelliteDish,
    title: trip.liveAt
      ? `Lost track of this ${noun} at ${formatClockTime(trip.liveAt)}.`
      : `No live updates from this ${noun}.`,
    message: trip.vehicle
      ? 'Showing its last position and scheduled times.'
      : 'Showing scheduled times.',
  };
}

/** Says why a trip's times are not live. `error` is that of the last refresh, if it failed. */
const TripSignalNotice = ({ trip, progress, error }) => {
  const isOnline = useSelector(selectIsOnline);
  const notice =
    progress.phase !== 'cancelled' && describeSignal({ trip, progress, error, isOnline });
  return notice ? <Notice {...notice} /> : null;
};

export default TripSignalNotice;
