import { RADII } from '../../config/theme.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import RouteBadge from '../common/RouteBadge.js';
import Touchable from '../common/Touchable.js';

/** A route in the filter sheet. A selected one has a ring. */
const RouteOption = ({ route, isSelected, onPress }) => {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      label={getSpokenRouteName(route)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <RouteBadge route={route} />
    </Touchable>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  option: {
    justifyContent: 'center',
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.chip,
    backgroundColor: colors.muted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));

export default RouteOption;
