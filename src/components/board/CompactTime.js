import Rss from 'lucide-react-native/icons/rss';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import {
  formatCountdown,
  MAX_COUNTDOWN_MINUTES,
  STATUS_NAMES,
} from '../../domain/boards/departureText.js';
import { formatTimeOfDay } from '../../utils/chicagoTime.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

function getLines({ departsAt, minutes }, showsClock) {
  const [clockTime, dayPeriod] = formatTimeOfDay(departsAt).split(' ');
  if (minutes >= MAX_COUNTDOWN_MINUTES) return [clockTime, dayPeriod];
  if (showsClock) return [clockTime, formatCountdown(minutes)];
  return [minutes === 0 ? '<1' : String(minutes), 'min'];
}

/** The two lines of a square TimeChip. */
const CompactTime = ({ time, appearance: { color, icon, hasSignal }, showsClock }) => {
  const [value, unit] = getLines(time, showsClock);
  const isCancelled = time.status === 'cancelled';

  return (
    <>
      <View style={styles.value}>
        <AppText variant="countdown" color={color} style={isCancelled && styles.cancelled}>
          {value}
        </AppText>
        {hasSignal && (
          <Icon icon={Rss} color={color} size={9} strokeWidth={3} style={styles.signal} />
        )}
      </View>
      <View style={styles.unit}>
        {icon && !isCancelled && <Icon icon={icon} color={color} size={11} strokeWidth={3} />}
        <AppText variant="caption" weight="semibold" color={color}>
          {isCancelled ? STATUS_NAMES.cancelled : unit}
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  value: { flexDirection: 'row' },
  signal: { marginTop: SPACING.xxs, marginLeft: 1 },
  unit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, marginTop: -1 },
  cancelled: { textDecorationLine: 'line-through' },
});

export default CompactTime;
