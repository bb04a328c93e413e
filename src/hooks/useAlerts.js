import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BOARD_REFRESH_MS } from '../config/constants.js';
import {
  refreshAlerts,
  selectActiveAlerts,
  selectElevatorOutages,
  selectRouteDisruptions,
} from '../store/alerts/alertsSlice.js';
import { usePolling } from './usePolling.js';

/** Polls the alerts while the screen is visible, and returns usePolling's result. */
export function useAlertPolling({ maxAgeMs } = {}) {
  const dispatch = useDispatch();
  const load = useCallback(() => dispatch(refreshAlerts({ maxAgeMs })), [dispatch, maxAgeMs]);
  return usePolling(load, { intervalMs: BOARD_REFRESH_MS });
}

/** Polls, and returns the alerts in effect. Callers that poll at about the same time share a request. */
export function useAlerts() {
  useAlertPolling({ maxAgeMs: BOARD_REFRESH_MS / 2 });
  return useSelector(selectActiveAlerts);
}

/** Returns a Map from stopId to its elevator outages. It does not poll; useAlerts on the screen does. */
export const useElevatorOutages = () => useSelector(selectElevatorOutages);

/** Returns a Map from routeId to "delay" or "detour". It does not poll either. */
export const useRouteDisruptions = () => useSelector(selectRouteDisruptions);
