import { useNavigation } from '@react-navigation/native';
import Earth from 'lucide-react-native/icons/earth';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useDispatch } from 'react-redux';
import { useBoardFilter } from '../../hooks/boards/useBoardFilter.js';
import { enableLocation, locationRetried } from '../../store/boards/locationTracking.js';
import EmptyState from '../common/EmptyState.js';
import BoardSkeleton from './BoardSkeleton.js';

/** Explains the emptyReason of useBoard, with the actions that resolve it. */
const BoardEmptyState = ({ board, reason }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { clearFilter } = useBoardFilter(board);
  if (reason === 'locating') return <BoardSkeleton label="Finding your location" />;

  const pointActions = [
    {
      label: 'Search for a stop',
      icon: Search,
      onPress: () => navigation.navigate('Search', { purpose: 'point' }),
    },
    {
      label: 'Choose on the map',
      icon: MapIcon,
      onPress: () => navigation.navigate('PointPicker'),
    },
  ];
  const states = {
    denied: {
      icon: MapPin,
      title: 'Where are you starting from?',
      message: 'Location is off for Catch 312. Turn it on, or choose a starting point.',
      actions: [
        { label: 'Use my location', icon: LocateFixed, onPress: () => dispatch(enableLocation()) },
        ...pointActions,
      ],
    },
    noFix: {
      icon: LocateOff,
      title: 'Can’t find your location',
      message: 'Check that location services are on, or choose a starting point.',
      actions: [
        { label: 'Try again', icon: LocateFixed, onPress: () => dispatch(locationRetried()) },
        ...pointActions,
      ],
    },
    outOfRegion: {
      icon: Earth,
      title: 'You’re outside the Chicago area',
      message: 'Choose a starting point to see what leaves near it.',
      actions: pointActions,
    },
    noCloseStop: {
      icon: MapPinOff,
      title: 'No bus or L stop is close',
      message: 'There is none within half a mile, but a Metra station may be.',
      actions: [
        { label: 'See Metra', icon: TrainFront, onPress: () => navigation.navigate('Metra') },
      ],
    },
    filtered: {
      icon: FunnelX,
      title: 'Nothing matches your filters',
      message: 'Clear them to see every departure near you.',
      actions: [{ label: 'Clear filters', onPress: clearFilter }],
    },
  };

  return <EmptyState {...states[reason]} />;
};

export default BoardEmptyState;
