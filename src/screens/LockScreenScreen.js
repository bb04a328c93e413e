import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDispatch, useSelector } from 'react-redux';
import NotificationNotice from '../components/alarms/NotificationNotice.js';
import Card from '../components/common/Card.js';
import Notice from '../components/common/Notice.js';
import SheetScreen from '../components/common/SheetScreen.js';
import SwitchRow from '../components/common/SwitchRow.js';
import LockScreenPreview from '../components/widgets/LockScreenPreview.js';
import { getLockScreenContent } from '../domain/widgets/lockScreenContent.js';
import { useTripProgress } from '../hooks/trip/useTripProgress.js';
import { useNow } from '../hooks/useNow.js';
import { useServices } from '../hooks/useServices.js';
import { createUseStyles } from '../hooks/useTheme.js';
import {
  deliveryChanged,
  requestNotificationPermission,
  selectDelivery,
} from '../store/alarms/deliverySlice.js';
import { selectFollowedTrip } from '../store/trip/tripSlice.js';

const LockScreenScreen = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { links, lockScreen } = useServices();
  const now = useNow();
  const trip = useSelector(selectFollowedTrip);
  const progress = useTripProgress();
  const { isLockScreenEnabled, isLockScreenBlocked } = useSelector(selectDelivery);
  const isNotification = lockScreen.requiresNotificationPermission();

  function handleSwitch(isOn) {
    dispatch(deliveryChanged({ isLockScreenEnabled: isOn }));
    if (isOn && isNotification) dispatch(requestNotificationPermission());
  }

  return (
    <SheetScreen title="Lock screen">
      {isNotification && <NotificationNotice subject="trip updates" />}
      {!isNotification && isLockScreenBlocked && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title="Your trip can’t be shown."
          message="Turn on Live Activities for Catch 312."
          actions={[{ label: 'Open settings', onPress: links.openSettings }]}
        />
      )}
      {trip && <LockScreenPreview content={getLockScreenContent(progress, now)} />}
      <Card style={styles.card}>
        <SwitchRow
          icon={Smartphone}
          title="Show on the lock screen"
          subtitle={`As a ${isNotification ? 'silent notification' : 'Live Activity'}, on every trip`}
          isOn={isLockScreenEnabled}
          onChange={handleSwitch}
        />
      </Card>
    </SheetScreen>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  card: { borderWidth: 1, borderColor: colors.divider },
}));

export default LockScreenScreen;
