import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import Card from '../common/Card.js';
import RouteBadge from '../common/RouteBadge.js';

const RailLineBadges = () => {
  const lines = useStopCatalog().routes.filter(({ mode }) => mode === 'rail');

  return (
    <Card isPadded style={styles.card}>
      {lines.map((line) => (
        <RouteBadge key={line.id} route={line} style={styles.badge} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  badge: { flexGrow: 1, minWidth: '22%' },
});

export default RailLineBadges;
