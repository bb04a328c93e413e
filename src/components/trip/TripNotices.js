import { useSelector } from 'react-redux';
import { getMissLikelihood, needsReplacement } from '../../domain/trip/replacementRide.js';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { selectTripRefresh } from '../../store/trip/tripRefreshSlice.js';
import OutageNotice from '../alerts/OutageNotice.js';
import DetourBanner from './DetourBanner.js';
import MissedRideButton from './MissedRideButton.js';
import ReplacementRide from './ReplacementRide.js';
import SkippedStopNotice from './SkippedStopNotice.js';
import TripSignalNotice from './TripSignalNotice.js';
import TripTaskNotice from './TripTaskNotice.js';

/** What needs the rider's attention during a trip, most urgent first. */
const TripNotices = ({ trip, progress }) => {
  const now = useNow();
  const { error } = useSelector(selectTripRefresh);
  const { skipped, stopName } = progress.alightStop;
  const alightStop = useStopCatalog().getStop(trip.alightStopId);

  if (needsReplacement(progress)) {
    return (
      <>
        <ReplacementRide key={trip.startedAt} progress={progress} />
        <DetourBanner routeId={trip.routeId} />
      </>
    );
  }
  return (
    <>
      {skipped && <SkippedStopNotice trip={trip} stopName={stopName} />}
      {!skipped && getMissLikelihood(progress, now) === 'likely' && (
        <MissedRideButton route={trip.route} />
      )}
      <TripSignalNotice trip={trip} progress={progress} error={error} />
      <DetourBanner routeId={trip.routeId} />
      {alightStop && !skipped && (
        <OutageNotice stop={alightStop} routeId={trip.routeId} isStopNamed />
      )}
      <TripTaskNotice />
    </>
  );
};

export default TripNotices;
