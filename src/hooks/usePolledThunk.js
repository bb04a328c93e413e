import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePolling } from './usePolling.js';

/**
 * Polls the memoized `thunk` for data that only one screen needs. Returns usePolling's result plus
 * `data`: the last result, which outlives a failed request, or undefined before the first.
 */
export function usePolledThunk(thunk, options) {
  const dispatch = useDispatch();
  const [data, setData] = useState();
  const load = useCallback(async () => setData(await dispatch(thunk)), [dispatch, thunk]);
  return { ...usePolling(load, options), data };
}
