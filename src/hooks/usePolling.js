import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground, selectIsOnline } from '../store/appSlice.js';
import { getRefreshDelayMs } from '../utils/backoff.js';
import { useIsScreenVisible } from './useIsScreenVisible.js';
import { useServices } from './useServices.js';

/**
 * Calls the memoized async `load` every intervalMs while the screen is visible, the app is in the
 * foreground and the phone is online. A rejection backs off. A new `load` runs at once, unless a
 * backoff is in progress. Returns { error, isRefreshing, refresh }; `refresh` loads now.
 */
export function usePolling(load, { intervalMs, isEnabled = true }) {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const [lastAttempt, setLastAttempt] = useState({
    load: null,
    endedAt: 0,
    failureCount: 0,
    error: null,
  });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const latestAttemptId = useRef(0);

  const attemptLoad = useCallback(async () => {
    const attemptId = ++latestAttemptId.current;
    const error = await load().then(
      () => null,
      (reason) => reason,
    );
    if (attemptId !== latestAttemptId.current) return;
    const endedAt = clock.now();
    setLastAttempt(({ failureCount }) => ({
      load,
      endedAt,
      failureCount: error ? failureCount + 1 : 0,
      error,
    }));
  }, [clock, load]);

  const wasOffline = useRef(false);

  useEffect(() => {
    if (!isOnline) wasOffline.current = true;
    if (!isEnabled || !isVisible || !isForeground || !isOnline) return undefined;

    const { endedAt, failureCount } = lastAttempt;
    const delayMs = getRefreshDelayMs(intervalMs, failureCount);
    const isOutdated = wasOffline.current || (lastAttempt.load !== load && failureCount === 0);
    const remainingMs = isOutdated ? 0 : Math.min(endedAt + delayMs - clock.now(), delayMs);
    wasOffline.current = false;
    if (remainingMs <= 0) {
      attemptLoad();
      return undefined;
    }
    const timer = setTimeout(attemptLoad, remainingMs);
    return () => clearTimeout(timer);
  }, [
    attemptLoad,
    clock,
    intervalMs,
    isEnabled,
    isForeground,
    isOnline,
    isVisible,
    lastAttempt,
    load,
  ]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await attemptLoad();
    setIsRefreshing(false);
  }, [attemptLoad]);

  return { error: lastAttempt.error, isRefreshing, refresh };
}
