import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { findTransfers } from '../../domain/stops/transfers.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import AppText from '../common/AppText.js';
import RouteBadge from '../common/RouteBadge.js';

/** "Transfers" and a badge for each route that a rider can change to at `stop`. */
const TransferBadges = ({ stop }) => {
  const routes = findTransfers(useStopCatalog(), stop);
  if (routes.length === 0) return null;

  return (
    <View style={styles.row}>
      <AppText variant="secondary" color="secondaryText">
        Transfers
      </AppText>
      {routes.map((route) => (
        <RouteBadge key={route.id} route={route} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
  },
});

export default TransferBadges;
