import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { selectIsBackgroundBlocked } from '../../store/alarms/deliverySlice.js';
import Notice from '../common/Notice.js';

/** `message` says what follows for the feature on screen. */
const BackgroundRefreshNotice = ({ message }) => {
  const { links } = useServices();
  const isBlocked = useSelector(selectIsBackgroundBlocked);
  if (!isBlocked) return null;

  return (
    <Notice
      tone="warning"
      icon={RefreshCwOff}
      title="Catch 312 isn’t refreshing in the background."
      message={message}
      actions={[{ label: 'Open settings', onPress: links.openSettings }]}
    />
  );
};

export default BackgroundRefreshNotice;
