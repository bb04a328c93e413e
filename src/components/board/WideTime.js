import Rss from 'lucide-react-native/icons/rss';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import {
  formatCountdown,
  MAX_COUNTDOWN_MINUTES,
  STATUS_NAMES,
} from '../../domain/boards/departureText.js';
import { formatClockTime, formatTimeOfDay } from '../../utils/chicagoTime.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

function getValue({ departsAt, minutes }, showsClock) {
  if (minutes >= MAX_COUNTDOWN_MINUTES) return formatTimeOfDay(departsAt);
  return showsClock ? formatClockTime(departsAt) : formatCountdown(minutes);
}

/** The line of a full-width TimeChip. */
const WideTime = ({ time, appearance: { color, icon, hasSignal }, showsClock }) => {
  const isCancelled = time.status === 'cancelled';
  const statusName = time.isStale && !isCancelled ? null : STATUS_NAMES[time.status];

  return (
    <>
      <View style={styles.value}>
        {icon && <Icon icon={icon} color={color} size={16} strokeWidth={2.6} />}
        <AppText
          variant="label"
          weight="bold"
          color={color}
          style={isCancelled && styles.cancelled}
        >
          {getValue(time, showsClock)}
        </AppText>
        {hasSignal && <Icon icon={Rss} color={color} size={10} strokeWidth={3} />}
      </View>
      {Boolean(statusName) && (
        <AppText variant="caption" color={color}>
          {statusName}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  value: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 35,
  },
  cancelled: { textDecorationLine: 'line-through' },
});

export default WideTime;
