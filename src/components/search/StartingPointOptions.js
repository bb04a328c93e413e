import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useDispatch } from 'react-redux';
import { useOrigin } from '../../hooks/boards/useOrigin.js';
import { enableLocation } from '../../store/boards/locationTracking.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';

/** The ways to set where walks start, shown while the search field is empty. */
const StartingPointOptions = ({ purpose }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isManual } = useOrigin();

  function returnToLocation() {
    dispatch(enableLocation());
    navigation.goBack();
  }

  return (
    <Card isList>
      {purpose === 'point' ? (
        <ListRow
          icon={MapIcon}
          title="Choose on the map"
          onPress={() => navigation.replace('PointPicker')}
        />
      ) : (
        <ListRow
          icon={MapPin}
          title="Change starting point"
          subtitle="See what leaves near another place"
          onPress={() => navigation.setParams({ purpose: 'point' })}
        />
      )}
      {isManual && (
        <ListRow icon={LocateFixed} title="Use my location" onPress={returnToLocation} />
      )}
    </Card>
  );
};

export default StartingPointOptions;
