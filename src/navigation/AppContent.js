import { ErrorBoundary } from 'react-error-boundary';
import FailureView from '../components/common/FailureView.js';
import Toast from '../components/common/Toast.js';
import { useDeviceMonitor } from '../hooks/useDeviceMonitor.js';
import RootNavigator from './RootNavigator.js';

const renderFailure = ({ resetErrorBoundary }) => (
  <FailureView onRetry={() => resetErrorBoundary()} />
);

/** Everything that needs the store. Recovery from a render error restarts at the first screen. */
const AppContent = () => {
  useDeviceMonitor();

  return (
    <ErrorBoundary fallbackRender={renderFailure}>
      <RootNavigator />
      <Toast />
    </ErrorBoundary>
  );
};

export default AppContent;
