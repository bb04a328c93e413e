import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { TRIP_REFRESH_MS } from '../../config/trip.js';
import { advanceTrip } from '../../domain/trip/tripState.js';
import { fetchSharedTrip } from '../../store/trip/sharedTrip.js';
import { useNow } from '../useNow.js';
import { usePolling } from '../usePolling.js';

function getStatus(result) {
  if (!result) return 'loading';
  if (result.isShared) return 'shared';
  return result.trip ? 'ended' : 'notFound';
}

/**
 * Polls a share until it ends. Returns usePolling's result plus { status, trip }; `status` is
 * 'loading', 'shared', 'ended' or 'notFound'. Nothing of it is stored on this phone.
 */
export function useSharedTrip(code) {
  const dispatch = useDispatch();
  const now = useNow();
  const [result, setResult] = useState(null);
  const latestTrip = useRef(null);

  const load = useCallback(async () => {
    const newResult = await dispatch(fetchSharedTrip(code, latestTrip.current));
    latestTrip.current = newResult.trip;
    setResult(newResult);
  }, [code, dispatch]);

  const polling = usePolling(load, {
    intervalMs: TRIP_REFRESH_MS,
    isEnabled: result?.isShared ?? true,
  });
  return { ...polling, status: getStatus(result), trip: advanceTrip(result?.trip, now) };
}
