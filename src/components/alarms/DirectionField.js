import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { isSameDirection } from '../../domain/alarmChoices.js';
import { getSpokenRouteName } from '../../domain/routeNames.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { useTheme } from '../../hooks/useTheme.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/ListRow.js';
import RouteBadge from '../common/RouteBadge.js';

/** One choice among `directions` ([{ routeId, headsign }]). */
const DirectionField = ({ directions, value, onChange }) => {
  const catalog = useStopCatalog();
  const { isLargeText } = useTheme();

  return (
    <Card isList role="radiogroup" aria-label="Route and direction">
      {directions.map((direction) => {
        const route = catalog.getRoute(direction.routeId);
        const label = `${getSpokenRouteName(route)} to ${direction.headsign}`;
        const isSelected = isSameDirection(direction, value);
        return (
          <ListRow
            key={label}
            role="radio"
            aria-checked={isSelected}
            label={label}
            leading={!isLargeText && <RouteBadge route={route} />}
            title={isLargeText ? label : direction.headsign}
            trailing={isSelected ? <Icon icon={Check} color="primary" strokeWidth={3} /> : <View />}
            onPress={() => onChange(direction)}
          />
        );
      })}
    </Card>
  );
};

export default DirectionField;
