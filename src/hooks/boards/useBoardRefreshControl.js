import { useDispatch } from 'react-redux';
import { refreshAlerts } from '../../store/alerts/alertsSlice.js';
import { useRefreshControl } from '../useRefreshControl.js';

/** Returns the props of a RefreshControl that refreshes useDepartures' `connection` and the alerts. */
export function useBoardRefreshControl(connection) {
  const dispatch = useDispatch();
  // `connection` reports a failure; the alerts keep their last value.
  const refresh = () => Promise.allSettled([connection.refresh(), dispatch(refreshAlerts())]);
  return useRefreshControl({ ...connection, refresh });
}
