import { useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import FailureView from '../components/common/FailureView.js';
import Toast from '../components/common/Toast.js';
import { useDeviceMonitor } from '../hooks/useDeviceMonitor.js';
import { selectLatestTrip } from '../store/trip/tripSlice.js';
import { useDeepLinks } from './deepLinks.js';
import RootNavigator from './RootNavigator.js';

const renderFailure = ({ resetErrorBoundary }) => (
  <FailureView onRetry={() => resetErrorBoundary()} />
);

/** Everything that needs the store. Recovery from a render error restarts at the first screen. */
const AppContent = () => {
  const navigationRef = useNavigationContainerRef();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const hasTripBar = useSelector((state) => Boolean(selectLatestTrip(state)));
  useDeviceMonitor();
  // Outside the error boundary, so that a recovery does not reopen the link that launched the app.
  useDeepLinks(navigationRef, isNavigationReady);

  return (
    <ErrorBoundary fallbackRender={renderFailure}>
      <RootNavigator navigationRef={navigationRef} onReady={() => setIsNavigationReady(true)} />
      <Toast clearsTripBar={hasTripBar} />
    </ErrorBoundary>
  );
};

export default AppContent;
