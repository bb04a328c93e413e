import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADII, SHADOWS, SPACING } from '../../config/theme.js';
import { getSpokenRouteName } from '../../domain/stops/routeNames.js';
import {
  describeTrip,
  formatStopsLeft,
  getSpokenArrival,
  getTripAnnouncement,
  hasArrivalTime,
} from '../../domain/trip/tripText.js';
import { useTripProgress } from '../../hooks/trip/useTripProgress.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useNow } from '../../hooks/useNow.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import { tripDismissed } from '../../store/trip/tripSlice.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import RouteBadge from '../common/RouteBadge.js';
import Touchable from '../common/Touchable.js';

// The bar is pinned, so at full scale it would cover the board. Follow Trip has the same text.
const MAX_TEXT_SCALE = 1.3;

/** Leads back to Follow Trip from above the tabs. Being always mounted, it announces the trip. */
const TripBar = () => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useNow();
  const progress = useTripProgress();
  useAnnouncement(progress && getTripAnnouncement(progress));

  if (!progress) return null;

  const { phase, route, boardStop, timeSource } = progress;
  const { title, detail } = describeTrip(progress, now);
  const hasArrival = hasArrivalTime(progress);
  const subtitle =
    hasArrival && phase === 'waiting'
      ? `${boardStop.stopName}, then ${formatStopsLeft(progress)}`
      : detail;
  const spokenParts = [
    'Your trip',
    getSpokenRouteName(route),
    title,
    subtitle,
    hasArrival && getSpokenArrival(progress),
  ];

  return (
    <View style={styles.bar}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('FollowTrip')}
        style={styles.summary}
      >
        {!isLargeText && <RouteBadge route={route} />}
        <View style={styles.text}>
          <AppText variant="row" weight="semibold" color="inverseText" maxScale={MAX_TEXT_SCALE}>
            {title}
          </AppText>
          <AppText variant="secondary" color="inverseSecondaryText" maxScale={MAX_TEXT_SCALE}>
            {subtitle}
          </AppText>
        </View>
        {hasArrival && (
          <View style={styles.arrival}>
            <AppText variant="heading" color="inverseText" maxScale={MAX_TEXT_SCALE}>
              {formatClockTime(progress.arrivesAt)}
            </AppText>
            <AppText variant="secondary" color="inverseSecondaryText" maxScale={MAX_TEXT_SCALE}>
              {timeSource === 'scheduled' ? 'scheduled' : 'arrival'}
            </AppText>
          </View>
        )}
      </Touchable>
      {(phase === 'arrived' || phase === 'ended') && (
        <IconButton
          icon={X}
          variant="plain"
          color="inverseText"
          label="Dismiss trip"
          onPress={() => dispatch(tripDismissed())}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    ...SHADOWS.floating,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.sm + SPACING.xxs,
  },
  text: { flex: 1 },
  arrival: { alignItems: 'flex-end' },
  dismiss: { marginRight: SPACING.xs },
}));

export default TripBar;
