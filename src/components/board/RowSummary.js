import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { SPACING, TONES } from '../../config/theme.js';
import { getRowNotes } from '../../domain/departureText.js';
import { getSpokenRouteName } from '../../domain/routeNames.js';
import { useRouteDisruptions } from '../../hooks/useAlerts.js';
import { useTheme } from '../../hooks/useTheme.js';
import { ALERT_EFFECTS } from '../alerts/alertEffects.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import RouteBadge from '../common/RouteBadge.js';
import RowNotes from './RowNotes.js';

/** A row's badge, headsign, marks and notes, which a screen reader speaks as one item. */
const RowSummary = ({ row, board, route }) => {
  const { isLargeText } = useTheme();
  const disruption = ALERT_EFFECTS[useRouteDisruptions().get(route.id)];
  const isFavorite = board.favoriteRouteIds.includes(route.id);
  const notes = getRowNotes(row, board);
  const label = [
    `${getSpokenRouteName(route)} to ${row.headsign}`,
    isFavorite && 'favorite',
    disruption?.name,
    ...notes.map(({ text }) => text),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible role="group" aria-label={label} style={!isLargeText && styles.fill}>
      <View style={styles.summary}>
        <RouteBadge route={route} />
        <View style={styles.fill}>
          <View style={styles.title}>
            <AppText variant="row" style={styles.headsign}>
              {row.headsign}
            </AppText>
            {isFavorite && <Icon icon={Star} color="favorite" fill="favorite" size={13} />}
            {disruption && (
              <Icon icon={disruption.icon} color={TONES[disruption.tone].color} size={14} />
            )}
          </View>
          {!isLargeText && <RowNotes notes={notes} />}
        </View>
      </View>
      {isLargeText && <RowNotes notes={notes} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xxs },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  headsign: { flexShrink: 1 },
});

export default RowSummary;
