import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { BOARD_REFRESH_MS } from '../../config/constants.js';
import { getReplacementOrigin } from '../../domain/replacementRide.js';
import { getExpectedTime } from '../../domain/tripState.js';
import { getVehicleNoun } from '../../domain/tripText.js';
import { usePolledThunk } from '../../hooks/usePolledThunk.js';
import { findReplacementRide, followRide } from '../../store/trip/tripThunks.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';

const formatStopTime = (stopTime) => formatClockTime(getExpectedTime(stopTime));

function describeRide(ride, noun, originName) {
  if (!ride) return 'Look for another way to your stop.';
  const { boardStopTime, alightStopTime } = ride;
  return `The next ${noun} leaves ${originName} at ${formatStopTime(boardStopTime)} and reaches ${alightStopTime.stopName} at ${formatStopTime(alightStopTime)}.`;
}

/** The next choice when the followed vehicle is cancelled or skips the boarding stop. */
const ReplacementRide = ({ progress }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { data: ride } = usePolledThunk(
    useMemo(() => findReplacementRide(), []),
    { intervalMs: BOARD_REFRESH_MS },
  );
  const { stopId, stopName } = getReplacementOrigin(progress);

  return (
    <>
      <Notice
        tone="danger"
        icon={CircleX}
        message={describeRide(ride, getVehicleNoun(progress.route), stopName)}
      />
      {ride && (
        <Button
          isCompact
          label={`Follow the ${formatStopTime(ride.boardStopTime)}`}
          onPress={() => dispatch(followRide(ride))}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        label={`Departures from ${stopName}`}
        onPress={() => navigation.push('StopDetail', { stopId })}
      />
    </>
  );
};

export default ReplacementRide;
