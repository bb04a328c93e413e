import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import {
  describeAlarmStatus,
  formatDepartureTime,
  formatWeekdays,
} from '../../domain/alarms/alarmText.js';
import { getSpokenDirection } from '../../domain/stops/routeNames.js';
import { useIsPremium } from '../../hooks/premium/useIsPremium.js';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate.js';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { selectUpcomingOccurrences } from '../../store/alarms/alarmLookupsSlice.js';
import { alarmDisabled, saveAlarm } from '../../store/alarms/alarmsSlice.js';
import { selectCanNotify } from '../../store/alarms/deliverySlice.js';
import { selectNotificationRecords } from '../../store/alarms/notificationsSlice.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import RouteBadge from '../common/RouteBadge.js';
import Toggle from '../common/Toggle.js';
import Touchable from '../common/Touchable.js';

function useAlarmStatus(alarm) {
  const now = useNow();
  const isPremium = useIsPremium();
  const canNotify = useSelector(selectCanNotify);
  const occurrences = useSelector((state) => selectUpcomingOccurrences(state, now));
  const records = useSelector(selectNotificationRecords);

  if (!alarm.enabled) return { text: 'Off' };
  if (!isPremium) return { text: 'Paused without Premium' };
  if (!canNotify) return { text: 'Needs notifications' };
  const ownOccurrences = occurrences.filter((occurrence) => occurrence.alarm.id === alarm.id);
  return { ...describeAlarmStatus(ownOccurrences, records, now), isActive: true };
}

const AlarmCard = ({ alarm }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const catalog = useStopCatalog();
  const { text, warning, isActive } = useAlarmStatus(alarm);

  const route = catalog.getRoute(alarm.routeId);
  const time = formatDepartureTime(alarm.departureTime);
  const name = `${time} ${getSpokenDirection(route, alarm.headsign)}`;
  const stopName = catalog.getStop(alarm.stopId)?.name ?? 'A former stop';
  const details = [stopName, formatWeekdays(alarm.weekdays), `${alarm.leadMinutes} min before`];
  const statusColor = isActive ? 'primary' : 'secondaryText';

  const toggleAlarm = () =>
    alarm.enabled
      ? dispatch(alarmDisabled(alarm.id))
      : requirePremium('alarms', () => dispatch(saveAlarm(alarm)));

  return (
    <Card isList>
      <Touchable
        label={`Edit ${[name, ...details].join(', ')}`}
        onPress={() => navigation.navigate('AlarmEditor', { alarmId: alarm.id })}
        style={styles.summary}
      >
        <AppText variant="title" color={alarm.enabled ? 'text' : 'secondaryText'}>
          {time}
        </AppText>
        <View style={styles.line}>
          <RouteBadge route={route} isSmall />
          <AppText variant="row" style={styles.shrinking}>
            {alarm.headsign}
          </AppText>
        </View>
        <AppText variant="secondary" color="secondaryText">
          {details.join(' · ')}
        </AppText>
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={alarm.enabled}
        label={[name, text, warning].filter(Boolean).join('. ')}
        onPress={toggleAlarm}
        style={styles.status}
      >
        <Icon
          icon={isActive ? AlarmClock : AlarmClockOff}
          color={statusColor}
          size={18}
          style={styles.statusIcon}
        />
        <View style={styles.statusText}>
          <AppText variant="label" weight="semibold" color={statusColor}>
            {text}
          </AppText>
          {Boolean(warning) && (
            <AppText variant="secondary" color="tight">
              {warning}
            </AppText>
          )}
        </View>
        <Toggle isOn={alarm.enabled} />
      </Touchable>
    </Card>
  );
};

const useStyles = createUseStyles(({ isLargeText }) => ({
  summary: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  shrinking: { flexShrink: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  statusIcon: { display: isLargeText ? 'none' : 'flex' },
  statusText: { flex: 1, gap: SPACING.xxs },
}));

export default AlarmCard;
