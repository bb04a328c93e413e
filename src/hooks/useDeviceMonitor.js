import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CLOCK_TICK_MS } from '../config/constants.js';
import {
  appBackgrounded,
  appForegrounded,
  clockTicked,
  connectionChanged,
  selectIsForeground,
} from '../store/appSlice.js';
import { useServices } from './useServices.js';

/** Keeps the store's clock, connection and foreground state current while the app is mounted. */
export function useDeviceMonitor() {
  const { clock, lifecycle, network } = useServices();
  const dispatch = useDispatch();
  const isForeground = useSelector(selectIsForeground);

  useEffect(
    () => network.subscribe((isOnline) => dispatch(connectionChanged(isOnline))),
    [dispatch, network],
  );

  useEffect(
    () =>
      lifecycle.subscribe((isNowForeground) => {
        dispatch(clockTicked(clock.now()));
        dispatch(isNowForeground ? appForegrounded() : appBackgrounded());
      }),
    [clock, dispatch, lifecycle],
  );

  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(() => dispatch(clockTicked(clock.now())), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, [clock, dispatch, isForeground]);
}
