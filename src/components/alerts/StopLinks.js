import { useNavigation } from '@react-navigation/native';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import RouteBadgeList from '../common/RouteBadgeList.js';
import SectionLabel from '../common/SectionLabel.js';

/** A titled list of stops that open Stop Detail. */
const StopLinks = ({ title, stops }) => {
  const navigation = useNavigation();
  const catalog = useStopCatalog();
  if (stops.length === 0) return null;

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card isList>
        {stops.map(({ id, name, routeIds }) => (
          <ListRow
            key={id}
            title={name}
            label={[name, ...routeIds.map(catalog.getRoute).map(getSpokenRouteName)].join(', ')}
            onPress={() => navigation.push('StopDetail', { stopId: id })}
          >
            <RouteBadgeList routeIds={routeIds} />
          </ListRow>
        ))}
      </Card>
    </>
  );
};

export default StopLinks;
