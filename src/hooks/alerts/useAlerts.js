import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BOARD_REFRESH_MS } from '../../config/constants.js';
import {
  refreshAlerts,
  selectActiveAlerts,
  selectAlertFeedStatuses,
  selectAlertResponseCount,
  selectAlertsFetchedAt,
  selectElevatorOutages,
  selectRouteDisruptions,
} from '../../store/alerts/alertsSlice.js';
import { selectIsOnline } from '../../store/appSlice.js';
import { usePolling } from '../usePolling.js';

/** Polls the alerts while the screen is visible, and returns usePolling's result. */
function useAlertPolling({ maxAgeMs } = {}) {
  const dispatch = useDispatch();
  const load = useCallback(() => dispatch(refreshAlerts({ maxAgeMs })), [dispatch, maxAgeMs]);
  return usePolling(load, { intervalMs: BOARD_REFRESH_MS });
}

/** Polls, and returns the alerts in effect. Callers that poll at about the same time share a request. */
export function useAlerts() {
  useAlertPolling({ maxAgeMs: BOARD_REFRESH_MS / 2 });
  return useSelector(selectActiveAlerts);
}

/** For a screen about the alerts themselves. `problem` is null, "offline" or "failed". */
export function useAlertFeed() {
  const { error, isRefreshing, refresh } = useAlertPolling();
  const isOnline = useSelector(selectIsOnline);
  const feedStatuses = useSelector(selectAlertFeedStatuses);
  const requestProblem = error ? 'failed' : null;

  return {
    alerts: useSelector(selectActiveAlerts),
    fetchedAt: useSelector(selectAlertsFetchedAt),
    problem: isOnline ? requestProblem : 'offline',
    outdatedAgencyIds: Object.keys(feedStatuses).filter(
      (agencyId) => feedStatuses[agencyId] !== 'live',
    ),
    isRefreshing,
    refresh,
  };
}

/**
 * Returns { alert, hasEnded, feed }. An alert that ends while it is being read is still returned. One
 * that is not stored has ended only if a later response lacks it too.
 */
export function useAlert(alertId) {
  const feed = useAlertFeed();
  const responseCount = useSelector(selectAlertResponseCount);
  const [initialResponseCount] = useState(responseCount);
  const [lastAlert, setLastAlert] = useState(null);
  const activeAlert = feed.alerts.find(({ id }) => id === alertId);
  if (activeAlert && activeAlert !== lastAlert) setLastAlert(activeAlert);

  const alert = activeAlert ?? (lastAlert?.id === alertId ? lastAlert : null);
  const hasEnded = !activeAlert && (alert !== null || responseCount > initialResponseCount);
  return { alert, hasEnded, feed };
}

/** Returns a Map from stopId to its elevator outages. It does not poll; useAlerts on the screen does. */
export const useElevatorOutages = () => useSelector(selectElevatorOutages);

/** Returns a Map from routeId to "delay" or "detour". It does not poll either. */
export const useRouteDisruptions = () => useSelector(selectRouteDisruptions);
