import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getFireTime } from '../../domain/alarms/alarmSchedule.js';
import { describeFireTime } from '../../domain/alarms/alarmText.js';
import { getExpectedTime, isDependable } from '../../domain/departures.js';
import { useAlarmForm } from '../../hooks/alarms/useAlarmForm.js';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate.js';
import { useNow } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { useTheme } from '../../hooks/useTheme.js';
import { removeAlarm, saveAlarm } from '../../store/alarms/alarmsSlice.js';
import { requestNotificationPermission, selectDelivery } from '../../store/alarms/deliverySlice.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import Screen from '../common/Screen.js';
import SectionLabel from '../common/SectionLabel.js';
import DepartureField from './DepartureField.js';
import DirectionField from './DirectionField.js';
import LeadField from './LeadField.js';
import NotificationNotice from './NotificationNotice.js';
import RepeatField from './RepeatField.js';

function describeDraft({ alarm, selectedChoice }, now) {
  if (!alarm) return 'Choose a departure';
  const departure = selectedChoice?.departure;
  if (!departure || !isDependable(departure)) return null;
  return describeFireTime(getFireTime(alarm, getExpectedTime(departure)), now);
}

/** Edits savedAlarm, or without one, a new alarm at stopId. */
const AlarmForm = ({ stopId, savedAlarm }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const { haptics } = useServices();
  const { isLargeText } = useTheme();
  const { notificationPermission } = useSelector(selectDelivery);
  const stop = useStopCatalog().getStop(stopId);
  const form = useAlarmForm(stopId, savedAlarm);
  const { draft, directions, changeDraft } = form;
  const summaryText = describeDraft(form, useNow());

  function handleSave() {
    dispatch(saveAlarm(form.alarm));
    haptics.playSuccess();
    if (notificationPermission === 'undetermined') dispatch(requestNotificationPermission());
    // The list shows the fire time and any warning. popTo opens it if it is not on the stack.
    navigation.popTo('Alarms');
  }

  function handleDelete() {
    navigation.goBack();
    dispatch(removeAlarm(savedAlarm));
  }

  const summary = summaryText && (
    <AppText variant="label" weight="semibold" aria-live="polite" style={styles.summary}>
      {summaryText}
    </AppText>
  );

  return (
    <Screen
      title={savedAlarm ? 'Edit alarm' : 'New alarm'}
      actions={
        savedAlarm && (
          <IconButton icon={Trash} color="tooLate" label="Delete alarm" onPress={handleDelete} />
        )
      }
      footer={
        <>
          {!isLargeText && summary}
          <Button
            label="Save alarm"
            disabled={!form.alarm}
            onPress={() => requirePremium('alarms', handleSave)}
          />
        </>
      }
    >
      <NotificationNotice subject="your alarm" />
      <SectionLabel>{stop ? `Departure from ${stop.name}` : 'Departure'}</SectionLabel>
      {directions.length > 0 && (
        <DirectionField directions={directions} value={draft} onChange={changeDraft} />
      )}
      <DepartureField form={form} />
      <SectionLabel>Repeat</SectionLabel>
      <RepeatField weekdays={draft.weekdays} onChange={(weekdays) => changeDraft({ weekdays })} />
      <SectionLabel>Ring</SectionLabel>
      <LeadField
        leadMinutes={draft.leadMinutes}
        onChange={(leadMinutes) => changeDraft({ leadMinutes })}
      />
      {isLargeText && summary}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { textAlign: 'center' },
});

export default AlarmForm;
