import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { requestNotificationPermission, selectDelivery } from '../../store/alarms/deliverySlice.js';
import Notice from '../common/Notice.js';

/** Asks for the notification permission, or leads to the setting once it is denied. `subject` names what needs it. */
const NotificationNotice = ({ subject }) => {
  const dispatch = useDispatch();
  const { links } = useServices();
  const { notificationPermission } = useSelector(selectDelivery);

  if (notificationPermission === 'undetermined') {
    return (
      <Notice
        icon={Bell}
        title="Allow notifications"
        message={`so ${subject} can reach you.`}
        actions={[{ label: 'Allow', onPress: () => dispatch(requestNotificationPermission()) }]}
      />
    );
  }
  if (notificationPermission === 'denied') {
    return (
      <Notice
        tone="danger"
        icon={BellOff}
        title="Notifications are off,"
        message={`so ${subject} can’t reach you.`}
        actions={[{ label: 'Open settings', onPress: links.openSettings }]}
      />
    );
  }
  return null;
};

export default NotificationNotice;
