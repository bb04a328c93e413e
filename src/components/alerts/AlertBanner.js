import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../config/theme.js';
import { formatSummary, summarizeAlert } from '../../domain/alerts/alertSummary.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { useTheme } from '../../hooks/useTheme.js';
import { formatCount } from '../../utils/text.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';
import { ALERT_EFFECTS } from './alertEffects.js';

/**
 * One alert in a few words; a tap opens the full notice. With moreCount, "+2" calls onMorePress.
 * The title names the alert's routes that are in routeIds.
 */
const AlertBanner = ({ alert, routeIds, isOnTrip, moreCount = 0, onMorePress }) => {
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  const summary = summarizeAlert(alert, useStopCatalog(), routeIds);
  const { icon, tone } = ALERT_EFFECTS[alert.effect];
  const { color, tint } = TONES[tone];
  const title = isOnTrip ? `Your trip: ${summary.title}` : summary.title;
  const chevron = !isLargeText && <Icon icon={ChevronRight} color={color} size={17} />;

  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Touchable
        label={formatSummary({ ...summary, title })}
        accessibilityHint="Opens the full notice"
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        style={[styles.summary, moreCount > 0 && styles.summaryBeforeMore]}
      >
        <Icon icon={icon} color={color} size={19} />
        <AppText variant="label" weight="regular" color={color} style={styles.text}>
          <AppText weight="semibold">{title}</AppText>
          {Boolean(summary.detail) && ` ${summary.detail}`}
        </AppText>
        {moreCount === 0 && chevron}
      </Touchable>
      {moreCount > 0 && (
        <Touchable
          label={formatCount(moreCount, 'more alert')}
          onPress={onMorePress}
          style={styles.more}
        >
          <AppText variant="label" weight="semibold" color={color}>
            +{moreCount}
          </AppText>
          {chevron}
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: RADII.button },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  summaryBeforeMore: { paddingRight: 0 },
  text: { flex: 1 },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
});

export default AlertBanner;
