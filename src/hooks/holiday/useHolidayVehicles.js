import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BOARD_REFRESH_MS, MINUTE_MS } from '../../config/constants.js';
import {
  refreshHolidayVehicles,
  selectHolidayTripIds,
  selectHolidayVehicles,
} from '../../store/holiday/holidaySlice.js';
import { usePolling } from '../usePolling.js';

// The server knows the season, so an app with last year's schedule still finds the vehicles.
const IDLE_REFRESH_MS = 5 * MINUTE_MS;

/** Polls the holiday train and bus. Returns { vehicles, error, refresh }. */
export function useHolidayVehicles() {
  const dispatch = useDispatch();
  const vehicles = useSelector(selectHolidayVehicles);
  const load = useCallback(() => dispatch(refreshHolidayVehicles()), [dispatch]);
  const { error, refresh } = usePolling(load, {
    intervalMs: vehicles.length > 0 ? BOARD_REFRESH_MS : IDLE_REFRESH_MS,
  });
  return { vehicles, error, refresh };
}

/** Returns the Set of trip ids that the holiday vehicles are running. It does not poll. */
export const useHolidayTripIds = () => useSelector(selectHolidayTripIds);
