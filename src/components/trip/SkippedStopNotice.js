import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useDispatch } from 'react-redux';
import { getVehicleNoun } from '../../domain/stops/routeNames.js';
import { findAdjacentStopTimes } from '../../domain/trip/alighting.js';
import { changeAlightStop } from '../../store/trip/tripThunks.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';

/** Offers the stops on either side of an alighting stop that the vehicle skips. */
const SkippedStopNotice = ({ trip, stopName }) => {
  const dispatch = useDispatch();

  return (
    <>
      <Notice
        tone="danger"
        icon={MapPinOff}
        message={`This ${getVehicleNoun(trip.route)} is skipping ${stopName}. Choose where to get off instead.`}
      />
      {findAdjacentStopTimes(trip).map((stopTime) => (
        <Button
          key={stopTime.sequence}
          isCompact
          variant="secondary"
          label={`Get off ${stopTime.sequence < trip.alightSequence ? 'before' : 'after'}, at ${stopTime.stopName}`}
          onPress={() => dispatch(changeAlightStop(stopTime))}
        />
      ))}
    </>
  );
};

export default SkippedStopNotice;
