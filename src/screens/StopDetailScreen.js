import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import EmptyState from '../components/common/EmptyState.js';
import Screen from '../components/common/Screen.js';
import StopDetail from '../components/stop/StopDetail.js';
import { useStopCatalog } from '../hooks/useStopCatalog.js';

const StopDetailScreen = ({ navigation, route: { params } }) => {
  const stop = useStopCatalog().getStop(params.stopId);

  if (!stop) {
    return (
      <Screen title="Stop">
        <EmptyState
          icon={MapPinOff}
          tone="neutral"
          title="We can’t find that stop"
          message="It may have closed, or be newer than this version of the app."
          actions={[
            {
              label: 'Search stops',
              icon: Search,
              onPress: () => navigation.replace('Search', { purpose: 'stop' }),
            },
          ]}
        />
      </Screen>
    );
  }
  // A link to another stop reuses this screen; the key resets its scroll position and expanded rows.
  return <StopDetail key={stop.id} stop={stop} transfer={params.transfer} />;
};

export default StopDetailScreen;
