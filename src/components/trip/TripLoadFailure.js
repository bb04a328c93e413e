import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import EmptyState from '../common/EmptyState.js';

function describeFailure(error) {
  if (!error || error.kind === 'network') {
    return {
      icon: WifiOff,
      title: 'No connection',
      message: 'This trip will load when you’re back online.',
    };
  }
  if (error.code === 'too_many_attempts') {
    return {
      icon: CloudAlert,
      title: 'Too many tries',
      message: 'Wait a few minutes, then check the code and try again.',
    };
  }
  return {
    icon: CloudAlert,
    title: 'Couldn’t load this trip',
    message: 'The service isn’t answering right now.',
  };
}

/** A trip that has not loaded, because the phone is offline or the request failed with `error`. */
const TripLoadFailure = ({ error, isRetrying, onRetry }) => (
  <EmptyState
    {...describeFailure(error)}
    actions={[{ label: 'Try again', isBusy: isRetrying, onPress: onRetry }]}
  />
);

export default TripLoadFailure;
