import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readOfflineSchedule } from '../../store/boards/offlineScheduleFile.js';
import { selectOfflineSchedule } from '../../store/boards/offlineScheduleSlice.js';
import { useIsPremium } from '../premium/useIsPremium.js';

/** Returns a subscriber's downloaded L schedule while isNeeded, and otherwise null. */
export function useOfflineSchedule(isNeeded) {
  const dispatch = useDispatch();
  const isEnabled = useIsPremium() && isNeeded;
  const summary = useSelector((state) => selectOfflineSchedule(state).summary);
  const schedule = useSelector((state) => selectOfflineSchedule(state).schedule);

  useEffect(() => {
    if (isEnabled && summary && !schedule) dispatch(readOfflineSchedule());
  }, [dispatch, isEnabled, schedule, summary]);

  return isEnabled ? schedule : null;
}
