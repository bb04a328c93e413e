import { weakMapMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo } from 'react';
import { createSearchIndex, searchStops, sortSearchIndex } from '../domain/stopSearch.js';
import { useStopCatalog } from './useStopCatalog.js';

const getSearchIndex = weakMapMemoize(createSearchIndex);

/** Returns the stops that match `query`, best first and then nearest to `point`. */
export function useStopSearch(query, point) {
  const catalog = useStopCatalog();
  // The index is built in a second render, so that the screen opens first.
  const hasOpened = useDeferredValue(true, false);
  const index = useMemo(
    () => (hasOpened ? sortSearchIndex(getSearchIndex(catalog), point) : []),
    [catalog, hasOpened, point],
  );
  return useMemo(() => searchStops(index, query), [index, query]);
}
