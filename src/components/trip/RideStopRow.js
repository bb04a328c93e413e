import { useNavigation } from '@react-navigation/native';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import StopTimeRow from './StopTimeRow.js';

/** Returns the stops that a trip's list shows: until departure, the boarding stop leads it. */
export function getListedStops({ phase, boardStop, remainingStops }) {
  if (phase === 'waiting') return [boardStop, ...remainingStops];
  return phase === 'riding' ? remainingStops : [];
}

/** A stop of a trip in progress. A tap opens Stop Detail, with the connections from this vehicle. */
const RideStopRow = ({ stop, progress, boardNote, hasStopAlert }) => {
  const navigation = useNavigation();
  const isListed = Boolean(useStopCatalog().getStop(stop.stopId));
  const { phase, route, boardStop, alightStop, nextStop, isEstimated } = progress;
  const isBoardStop = stop === boardStop;
  const nextNote =
    phase === 'riding' && stop === nextStop && (isEstimated ? 'Probably next' : 'Next');
  // A lost trip lists scheduled times, but a connection must allow for its last known delay.
  const transfer =
    isBoardStop || stop.skipped
      ? undefined
      : { fromStopId: stop.stopId, arrivesAt: stop.expectedAt };

  return (
    <StopTimeRow
      stopTime={stop}
      time={stop.time}
      route={route}
      note={isBoardStop ? boardNote : nextNote}
      isKeyStop={isBoardStop || stop === alightStop}
      isFirst={isBoardStop}
      isLast={stop === alightStop}
      isMuted={stop.isBehind}
      hasStopAlert={hasStopAlert}
      onPress={
        isListed
          ? () => navigation.push('StopDetail', { stopId: stop.stopId, transfer })
          : undefined
      }
    />
  );
};

export default RideStopRow;
