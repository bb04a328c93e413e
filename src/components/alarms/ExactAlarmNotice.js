import Clock from 'lucide-react-native/icons/clock';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import {
  deliveryChanged,
  selectCanNotify,
  selectDelivery,
} from '../../store/alarms/deliverySlice.js';
import Notice from '../common/Notice.js';

/** The app cannot read this Android setting, so the warning becomes a hint once the rider has opened it. */
const ExactAlarmNotice = () => {
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const canNotify = useSelector(selectCanNotify);
  const { hasOpenedExactAlarmSettings } = useSelector(selectDelivery);
  if (!canNotify || !notifications.requiresExactAlarmOptIn()) return null;

  function openSetting() {
    dispatch(deliveryChanged({ hasOpenedExactAlarmSettings: true }));
    notifications.openExactAlarmSettings();
  }

  if (hasOpenedExactAlarmSettings) {
    return (
      <Notice
        tone="neutral"
        icon={Clock}
        message="Arriving late? Check “Alarms & reminders” for Catch 312."
        onPress={openSetting}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title="Android may deliver these late."
      message="Allow “Alarms & reminders” for Catch 312 to get them on the minute."
      actions={[{ label: 'Open the setting', onPress: openSetting }]}
    />
  );
};

export default ExactAlarmNotice;
