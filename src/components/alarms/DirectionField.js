import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { isSameDirection } from '../../domain/alarms/alarmChoices.js';
import { getSpokenDirection } from '../../domain/stops/routeNames.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { useTheme } from '../../hooks/useTheme.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import ListRow from '../common/ListRow.js';
import RouteBadge from '../common/RouteBadge.js';

/** A downtown terminal has dozens; a longer list than this folds to the chosen one. */
const MAX_UNFOLDED_COUNT = 2;

/** One choice among `directions` ([{ routeId, headsign }]). */
const DirectionField = ({ directions, value, onChange }) => {
  const catalog = useStopCatalog();
  const { isLargeText } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  function getRowProps({ routeId, headsign }) {
    const route = catalog.getRoute(routeId);
    const label = getSpokenDirection(route, headsign);
    return {
      label,
      title: isLargeText ? label : headsign,
      leading: !isLargeText && <RouteBadge route={route} />,
    };
  }

  function selectDirection(direction) {
    setIsExpanded(false);
    onChange(direction);
  }

  if (directions.length > MAX_UNFOLDED_COUNT && value.routeId !== null && !isExpanded) {
    return (
      <Card>
        <ListRow
          {...getRowProps(value)}
          aria-expanded={false}
          subtitle="Change route or direction"
          trailing={<Icon icon={ChevronDown} color="secondaryText" />}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }

  return (
    <Card isList role="radiogroup" aria-label="Route and direction">
      {directions.map((direction) => (
        <ListRow
          key={direction.routeId + direction.headsign}
          {...getRowProps(direction)}
          role="radio"
          aria-checked={isSameDirection(direction, value)}
          trailing={
            isSameDirection(direction, value) ? (
              <Icon icon={Check} color="primary" strokeWidth={3} />
            ) : (
              <View />
            )
          }
          onPress={() => selectDirection(direction)}
        />
      ))}
    </Card>
  );
};

export default DirectionField;
