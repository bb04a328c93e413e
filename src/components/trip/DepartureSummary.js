import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { describeTime } from '../../domain/boards/catchStatus.js';
import { getSpokenTime } from '../../domain/boards/departureText.js';
import { getWalk } from '../../domain/boards/walkTime.js';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import { selectOriginPoint } from '../../store/boards/locationSlice.js';
import { selectSettings } from '../../store/boards/settingsSlice.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import TimeChip from '../board/TimeChip.js';
import AppText from '../common/AppText.js';
import RouteBadge from '../common/RouteBadge.js';

/** The departure that the Alighting picker is about. isUnlisted: the server no longer has its trip. */
const DepartureSummary = ({ departure, hasDeparted, isUnlisted }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const now = useNow();
  const catalog = useStopCatalog();
  const origin = useSelector(selectOriginPoint);
  const { walkSpeedMps, tightMinutes } = useSelector(selectSettings);
  const route = catalog.getRoute(departure.routeId);
  const stop = catalog.getStop(departure.stopId);
  const time = describeTime(departure, {
    now,
    walk: stop && getWalk(origin, stop, walkSpeedMps),
    tightMinutes,
  });
  const verb = departure.cancelled ? 'Was to leave' : hasDeparted ? 'Left' : 'Leaves';
  const leaving = [verb, stop?.name, 'at', formatClockTime(time.departsAt)]
    .filter(Boolean)
    .join(' ');

  return (
    <View style={styles.summary}>
      <View style={styles.route}>
        <RouteBadge route={route} />
        <View accessible style={styles.text}>
          <AppText variant="row">{departure.headsign}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {departure.trainNumber ? `Train ${departure.trainNumber} · ${leaving}` : leaving}
          </AppText>
        </View>
      </View>
      {!hasDeparted && !isUnlisted && (
        <TimeChip
          time={time}
          label={getSpokenTime(time, route)}
          showsClock={route.mode === 'commuter'}
          isWide={isLargeText}
        />
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors, isLargeText }) => ({
  summary: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  route: {
    flex: isLargeText ? undefined : 1,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    columnGap: SPACING.sm + SPACING.xxs,
    minHeight: 46,
  },
  text: { flexShrink: 1 },
}));

export default DepartureSummary;
