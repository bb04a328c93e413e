import LocateOff from 'lucide-react-native/icons/locate-off';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { locationRetried } from '../../store/boards/locationTracking.js';
import { syncTripTask } from '../../store/trip/tripListeners.js';
import { selectTripRefresh } from '../../store/trip/tripRefreshSlice.js';
import Notice from '../common/Notice.js';

/** Says that the trip will not refresh in the background, and offers the setting. */
const TripTaskNotice = () => {
  const dispatch = useDispatch();
  const { links, location } = useServices();
  const { taskStatus } = useSelector(selectTripRefresh);
  if (taskStatus === 'running' || taskStatus === 'stopped') return null;

  async function turnOnLocation() {
    const { status } = await location.getPermission();
    if (status === 'blocked' || status === 'granted') return links.openSettings();
    await location.requestPermission();
    dispatch(locationRetried());
    return dispatch(syncTripTask());
  }

  return (
    <Notice
      icon={LocateOff}
      title="Location is off,"
      message="so updates pause when you leave the app."
      actions={[{ label: 'Turn on', onPress: turnOnLocation }]}
    />
  );
};

export default TripTaskNotice;
