import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ExactAlarmNotice from '../components/alarms/ExactAlarmNotice.js';
import NotificationNotice from '../components/alarms/NotificationNotice.js';
import AppText from '../components/common/AppText.js';
import Card from '../components/common/Card.js';
import SheetScreen from '../components/common/SheetScreen.js';
import Stepper from '../components/common/Stepper.js';
import SwitchRow from '../components/common/SwitchRow.js';
import { SPACING } from '../config/theme.js';
import { findTriggerStop, getMaxAlertBeforeStops } from '../domain/alarms/tripNotifications.js';
import { useTripProgress } from '../hooks/trip/useTripProgress.js';
import { createUseStyles } from '../hooks/useTheme.js';
import { deliveryChanged, requestNotificationPermission } from '../store/alarms/deliverySlice.js';
import { selectIsStopAlertOn } from '../store/alarms/tripSelectors.js';
import { alertBeforeStopsChanged, selectFollowedTrip } from '../store/trip/tripSlice.js';
import { formatClockTime } from '../utils/chicagoTime.js';
import { formatCount } from '../utils/text.js';

function describeTrigger(progress, alertBeforeStops) {
  const { stopName, isBehind, expectedAt } = findTriggerStop(progress, alertBeforeStops);
  if (isBehind) return `You’re past ${stopName}.`;
  return `Rings at ${stopName}, around ${formatClockTime(expectedAt)}, even with no signal.`;
}

const StopAlertScreen = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const trip = useSelector(selectFollowedTrip);
  const progress = useTripProgress();
  const isOn = useSelector(selectIsStopAlertOn);

  function handleSwitch(isStopAlertEnabled) {
    dispatch(deliveryChanged({ isStopAlertEnabled }));
    if (isStopAlertEnabled) dispatch(requestNotificationPermission());
  }

  return (
    <SheetScreen title="Stop alert">
      <NotificationNotice subject="the stop alert" />
      {isOn && <ExactAlarmNotice />}
      <Card isList style={styles.card}>
        <SwitchRow
          icon={BellRing}
          title="Alert me before my stop"
          subtitle="With sound, on every trip"
          isOn={isOn}
          onChange={handleSwitch}
        />
        {isOn && trip && (
          <View style={styles.trigger}>
            <Stepper
              label="stops before"
              text={`${formatCount(trip.alertBeforeStops, 'stop')} before`}
              value={trip.alertBeforeStops}
              min={1}
              max={getMaxAlertBeforeStops(progress)}
              onChange={(stopCount) => dispatch(alertBeforeStopsChanged(stopCount))}
            />
            <AppText variant="secondary" color="secondaryText" style={styles.centered}>
              {describeTrigger(progress, trip.alertBeforeStops)}
            </AppText>
          </View>
        )}
      </Card>
    </SheetScreen>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.divider },
  trigger: { gap: SPACING.sm, padding: SPACING.lg },
  centered: { textAlign: 'center' },
}));

export default StopAlertScreen;
