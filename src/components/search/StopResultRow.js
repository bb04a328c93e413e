import Bus from 'lucide-react-native/icons/bus';
import TrainFront from 'lucide-react-native/icons/train-front';
import TramFront from 'lucide-react-native/icons/tram-front';
import { getUnprefixedId } from '../../domain/agencies.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { getStopKind } from '../../domain/stops/stopText.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { getDistanceMeters } from '../../utils/geometry.js';
import { formatList, formatMiles } from '../../utils/text.js';
import ListRow from '../common/ListRow.js';
import RouteBadgeList from '../common/RouteBadgeList.js';

const MODE_ICONS = { bus: Bus, rail: TramFront, commuter: TrainFront };

/** A stop with its direction or lines, and its distance from `point` when there is one. */
const StopResultRow = ({ stop, point, onPress }) => {
  const routes = stop.routeIds.map(useStopCatalog().getRoute);
  const details = [
    stop.mode === 'commuter' ? 'Metra station' : getStopKind(stop),
    stop.mode === 'bus' && `Stop ${getUnprefixedId(stop.id)}`,
    point && formatMiles(getDistanceMeters(point, stop)),
  ].filter(Boolean);

  return (
    <ListRow
      icon={MODE_ICONS[stop.mode]}
      tone={stop.mode === 'bus' ? 'neutral' : 'info'}
      title={stop.name}
      subtitle={details.join(' · ')}
      label={[stop.name, ...details, formatList(routes.map(getSpokenRouteName))].join(', ')}
      onPress={onPress}
    >
      <RouteBadgeList routeIds={stop.routeIds} />
    </ListRow>
  );
};

export default StopResultRow;
