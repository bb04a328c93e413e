import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getVehicleNoun } from '../../domain/stops/routeNames.js';
import { followNextRide } from '../../store/trip/tripThunks.js';
import Button from '../common/Button.js';

const MissedRideButton = ({ route }) => {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function switchRide() {
    setIsBusy(true);
    await dispatch(followNextRide());
    setIsBusy(false);
  }

  return (
    <Button
      isCompact
      variant="secondary"
      isBusy={isBusy}
      label={`Missed it? Follow the next ${getVehicleNoun(route)}`}
      onPress={switchRide}
    />
  );
};

export default MissedRideButton;
