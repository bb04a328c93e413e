import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { getExpectedTime } from '../../domain/departures.js';
import { getSpokenDirection } from '../../domain/stops/routeNames.js';
import { useConnections } from '../../hooks/trip/useConnections.js';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import AppText from '../common/AppText.js';
import RouteBadge from '../common/RouteBadge.js';
import Touchable from '../common/Touchable.js';

const formatTimes = ({ departures }) =>
  departures.map((departure) => formatClockTime(getExpectedTime(departure))).join(', ');

/** The first connections at the alighting stop. A tap opens all of them in Stop Detail. */
const Connections = ({ stop, routeId, expectedAt, style }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const catalog = useStopCatalog();
  const arrivesAt = Math.max(Date.parse(expectedAt), useNow());
  const connections = useConnections({ stop, routeId, arrivesAt });
  if (connections.length === 0) return null;

  const spokenConnections = connections.map(
    (connection) =>
      `${getSpokenDirection(catalog.getRoute(connection.routeId), connection.headsign)} at ${formatTimes(connection)}`,
  );
  const transfer = { fromStopId: stop.id, arrivesAt: new Date(arrivesAt).toISOString() };

  return (
    <Touchable
      label={`Then: ${spokenConnections.join('; ')}`}
      onPress={() => navigation.push('StopDetail', { stopId: stop.id, transfer })}
      style={[styles.connections, style]}
    >
      <AppText variant="secondary" color="secondaryText" style={styles.lead}>
        Then
      </AppText>
      <View style={styles.rows}>
        {connections.map((row) => (
          <View key={row.key} style={styles.row}>
            <RouteBadge route={catalog.getRoute(row.routeId)} />
            <AppText variant="secondary" color="secondaryText" style={styles.text}>
              {row.headsign}{' '}
              <AppText weight="semibold" color="text">
                {formatTimes(row)}
              </AppText>
            </AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
};

const useStyles = createUseStyles(({ isLargeText }) => ({
  connections: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
  lead: { marginTop: 6 },
  rows: { flex: isLargeText ? undefined : 1, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
}));

export default Connections;
