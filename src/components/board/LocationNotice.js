import { useNavigation } from '@react-navigation/native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useDispatch } from 'react-redux';
import { enablePreciseLocation } from '../../store/boards/locationTracking.js';
import Notice from '../common/Notice.js';

const NOTICES = {
  approximate: { title: 'Your location is approximate.', message: 'Walk times may be wrong.' },
  weak: { title: 'Your location signal is weak.', message: 'Walk times may be wrong.' },
  old: {
    title: 'Your location is out of date.',
    message: 'Walk times are from where you last were.',
  },
};

/** Warns when the `status` of useOrigin makes walk times doubtful, and offers a better origin. */
const LocationNotice = ({ status, style }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  if (!NOTICES[status]) return null;

  const preciseAction = {
    label: 'Use precise location',
    onPress: () => dispatch(enablePreciseLocation()),
  };
  const pointAction = {
    label: 'Choose a point',
    onPress: () => navigation.navigate('Search', { purpose: 'point' }),
  };

  return (
    <Notice
      icon={LocateOff}
      {...NOTICES[status]}
      actions={status === 'approximate' ? [preciseAction, pointAction] : [pointAction]}
      style={style}
    />
  );
};

export default LocationNotice;
