import { useSelector } from 'react-redux';
import { needsReplacement } from '../../domain/replacementRide.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { selectTripRefresh } from '../../store/trip/tripRefreshSlice.js';
import OutageNotice from '../alerts/OutageNotice.js';
import BackgroundRefreshNotice from './BackgroundRefreshNotice.js';
import DetourBanner from './DetourBanner.js';
import ReplacementRide from './ReplacementRide.js';
import SkippedStopNotice from './SkippedStopNotice.js';
import TripSignalNotice from './TripSignalNotice.js';

/** What has gone wrong with the rider's trip in progress, most urgent first. */
const TripNotices = ({ trip, progress }) => {
  const { error } = useSelector(selectTripRefresh);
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
      {progress.alightStop.skipped && (
        <SkippedStopNotice trip={trip} stopName={progress.alightStop.stopName} />
      )}
      <TripSignalNotice trip={trip} progress={progress} error={error} />
      <DetourBanner routeId={trip.routeId} />
      {alightStop && <OutageNotice stop={alightStop} routeId={trip.routeId} isStopNamed />}
      <BackgroundRefreshNotice />
    </>
  );
};

export default TripNotices;
