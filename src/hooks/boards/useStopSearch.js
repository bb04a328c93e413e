import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { DOWNTOWN } from '../../config/map.js';
import { findSuggestedStops } from '../../domain/boards/nearbySet.js';
import { createSearchIndex, searchStops, sortSearchIndex } from '../../domain/stops/stopSearch.js';
import { isInRegion } from '../../utils/geometry.js';
import { useFavorites } from '../favorites/useFavorites.js';
import { useStopCatalog } from '../useStopCatalog.js';
import { useOrigin } from './useOrigin.js';

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

const loadSearchIndex = weakMapMemoize((catalog) => createSearchIndex(catalog, yieldToEventLoop));

/**
 * Returns { stops, isSuggested, point }: the matches of `query`, or the rider's favorites and the
 * closest stops while it is blank or the index is loading. `point` is the rider's position in the
 * region, or null.
 */
export function useStopSearch(query) {
  const catalog = useStopCatalog();
  const favorites = useFavorites();
  const { anchor } = useOrigin();
  // Fixed at the first render, so that results keep their order while the rider moves.
  const [point] = useState(anchor && isInRegion(anchor) ? anchor : null);
  const center = point ?? DOWNTOWN;
  const [index, setIndex] = useState(null);
  const isSuggested = index === null || query.trim() === '';

  useEffect(() => {
    loadSearchIndex(catalog).then((entries) => setIndex(sortSearchIndex(entries, center)));
  }, [catalog, center]);

  const stops = useMemo(() => {
    if (!isSuggested) return searchStops(index, query);
    const favoriteStops = favorites.map(({ stopId }) => catalog.getStop(stopId)).filter(Boolean);
    return [...new Set([...favoriteStops, ...findSuggestedStops(catalog, center)])];
  }, [catalog, center, favorites, index, isSuggested, query]);

  return { stops, isSuggested, point };
}
