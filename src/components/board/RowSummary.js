import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { SPACING, TONES } from '../../config/theme.js';
import { getRowNotes } from '../../domain/boards/departureText.js';
import { getSpokenDirection } from '../../domain/stops/routeNames.js';
import { useRouteDisruptions } from '../../hooks/alerts/useAlerts.js';
import { useOpenDeparture } from '../../hooks/boards/useOpenDeparture.js';
import { useTheme } from '../../hooks/useTheme.js';
import { ALERT_EFFECTS } from '../alerts/alertEffects.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import RouteBadge from '../common/RouteBadge.js';
import Touchable from '../common/Touchable.js';
import RowNotes from './RowNotes.js';

/** With less room than this, a headsign would break inside a word, so the chips wrap below it. */
const MIN_WIDTH = 140;

/**
 * A row's badge, headsign, marks and notes, which a screen reader speaks as one item. A tap is a
 * shortcut to the chip of the row's leading time.
 */
const RowSummary = ({ row, board, route }) => {
  const openDeparture = useOpenDeparture();
  const { departure } = row.leadTime ?? row.times[0];
  const { fontScale, isLargeText } = useTheme();
  const disruption = ALERT_EFFECTS[useRouteDisruptions().get(route.id)];
  const isFavorite = board.favoriteRouteIds.includes(route.id);
  const notes = getRowNotes(row, board);
  const label = [
    getSpokenDirection(route, row.headsign),
    isFavorite && 'favorite',
    disruption?.name,
    ...notes.map(({ text }) => text),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role="group"
      label={label}
      tabIndex={-1}
      onPress={() => openDeparture(departure)}
      style={[styles.target, !isLargeText && { flexGrow: 1, flexBasis: MIN_WIDTH * fontScale }]}
    >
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
          {!isLargeText && <RowNotes notes={notes} isStacked={route.mode !== 'commuter'} />}
        </View>
      </View>
      {isLargeText && <RowNotes notes={notes} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xxs },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  headsign: { flexShrink: 1 },
});

export default RowSummary;
