import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import RouteBadge from './RouteBadge.js';

const RouteBadgeList = ({ routeIds }) => {
  const catalog = useStopCatalog();

  return (
    <View style={styles.list}>
      {routeIds.map((routeId) => (
        <RouteBadge key={routeId} isSmall route={catalog.getRoute(routeId)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});

export default RouteBadgeList;
