import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme.js';
import { getSpokenDirection } from '../../domain/stops/routeNames.js';
import { describeArrival, getSpokenArrival, hasArrivalTime } from '../../domain/trip/tripText.js';
import { useNow } from '../../hooks/useNow.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import AppText from '../common/AppText.js';
import RouteBadge from '../common/RouteBadge.js';
import Touchable from '../common/Touchable.js';

/** The trip's summary. A tap resizes the sheet, for a rider who cannot drag it. */
const TripHeader = ({ progress, summary: { title, detail }, isExpanded, onPress }) => {
  const styles = useStyles();
  const now = useNow();
  const { phase, route, headsign, timeSource } = progress;
  const hasArrival = hasArrivalTime(progress);
  const isDisrupted = !hasArrival && phase !== 'arrived' && phase !== 'ended';
  const shownDetail = hasArrival && phase === 'waiting' && detail;
  const label = [
    title,
    shownDetail,
    getSpokenDirection(route, headsign),
    hasArrival && getSpokenArrival(progress),
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.header}
    >
      <View style={styles.columns}>
        <View style={styles.titles}>
          <View style={styles.route}>
            <RouteBadge route={route} />
            <AppText variant="label" weight="regular" color="secondaryText" style={styles.headsign}>
              to {headsign}
            </AppText>
          </View>
          <AppText variant="sheetTitle" color={isDisrupted ? 'tooLate' : 'text'}>
            {title}
          </AppText>
        </View>
        {hasArrival && (
          <View style={styles.arrival}>
            <AppText variant="display" color={timeSource === 'stale' ? 'secondaryText' : 'text'}>
              {formatClockTime(progress.arrivesAt)}
            </AppText>
            <View style={styles.source}>
              {timeSource === 'live' && <View style={styles.liveDot} />}
              <AppText variant="secondary" color="secondaryText">
                {describeArrival(progress, now)}
              </AppText>
            </View>
          </View>
        )}
      </View>
      {Boolean(shownDetail) && (
        <AppText variant="label" weight="regular" color="secondaryText">
          {shownDetail}
        </AppText>
      )}
    </Touchable>
  );
};

const useStyles = createUseStyles(({ colors, isLargeText }) => ({
  header: { gap: SPACING.xs },
  columns: {
    flexDirection: isLargeText ? 'column' : 'row',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  titles: { flex: isLargeText ? undefined : 1, gap: SPACING.xs },
  route: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headsign: { flexShrink: 1 },
  arrival: isLargeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md }
    : { alignItems: 'flex-end', marginTop: -SPACING.xxs },
  source: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  liveDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.live },
}));

export default TripHeader;
