import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BOARD_REFRESH_MS } from '../../config/constants.js';
import { getExpectedTime } from '../../domain/departures.js';
import { getVehicleNoun } from '../../domain/stops/routeNames.js';
import { getReplacementOrigin } from '../../domain/trip/replacementRide.js';
import { usePolledThunk } from '../../hooks/usePolledThunk.js';
import { selectIsOnline } from '../../store/appSlice.js';
import { findReplacementRide, followRide } from '../../store/trip/tripThunks.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';

const formatStopTime = (stopTime) => formatClockTime(getExpectedTime(stopTime));

function describeRide(ride, noun, originName) {
  if (ride === undefined) return `Looking for the next ${noun}…`;
  if (ride === null) return `No other ${noun} goes from ${originName} to your stop soon.`;
  const { boardStopTime, alightStopTime } = ride;
  return `The next ${noun} leaves ${originName} at ${formatStopTime(boardStopTime)} and reaches ${alightStopTime.stopName} at ${formatStopTime(alightStopTime)}.`;
}

/** The next choice when the followed vehicle is cancelled or skips the boarding stop. */
const ReplacementRide = ({ progress }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { data: ride, error } = usePolledThunk(
    useMemo(() => findReplacementRide(), []),
    { intervalMs: BOARD_REFRESH_MS },
  );
  const isOnline = useSelector(selectIsOnline);
  const hasFailed = ride === undefined && (error !== null || !isOnline);
  const { stopId, stopName } = getReplacementOrigin(progress);

  return (
    <>
      <Notice
        icon={Clock}
        message={
          hasFailed
            ? 'Couldn’t load the next departure.'
            : describeRide(ride, getVehicleNoun(progress.route), stopName)
        }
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
