import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { getVehicleNoun } from '../../domain/stops/routeNames.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import OutageNotice from '../alerts/OutageNotice.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Connections from './Connections.js';

function describeEnd({ route, cancelled }, { alightStop }) {
  const noun = getVehicleNoun(route);
  if (cancelled) return `This ${noun} was cancelled.`;
  if (alightStop.skipped) return `This ${noun} didn’t stop at ${alightStop.stopName}.`;
  return `Updates stopped before this ${noun} reached ${alightStop.stopName}. It was due at ${formatClockTime(alightStop.expectedAt)}.`;
}

/** The rider's trip after it has arrived, or has ended by itself. */
const TripOutcome = ({ trip, progress, onDone }) => {
  const navigation = useNavigation();
  const stop = useStopCatalog().getStop(trip.alightStopId);
  const { phase, boardStop, alightStop } = progress;

  if (phase === 'ended') {
    return (
      <>
        <Notice tone="neutral" icon={Flag} message={describeEnd(trip, progress)} />
        <Button isCompact label="Done" onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <Notice
        tone="success"
        icon={CircleCheck}
        title={`You got here at ${formatClockTime(alightStop.time)}`}
        message={`from ${boardStop.stopName}.`}
      />
      {stop && <OutageNotice stop={stop} routeId={trip.routeId} isStopNamed />}
      <Button isCompact label="Done" onPress={onDone} />
      {stop && (
        <>
          <Button
            isCompact
            variant="secondary"
            label={`Departures from ${stop.name}`}
            onPress={() => navigation.push('StopDetail', { stopId: stop.id })}
          />
          <Connections stop={stop} routeId={trip.routeId} expectedAt={alightStop.expectedAt} />
        </>
      )}
    </>
  );
};

export default TripOutcome;
