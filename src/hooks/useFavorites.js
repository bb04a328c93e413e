import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getFavoritesScope } from '../domain/alerts.js';
import { findFavorite } from '../domain/favorites.js';
import { addFavorite, removeFavorite, selectFavorites } from '../store/alerts/favoritesSlice.js';
import { useStopCatalog } from './useStopCatalog.js';

export const useFavorites = () => useSelector(selectFavorites);

/** Returns the { stopIds, routeIds } that the rider's favorites cover. */
export function useFavoritesScope() {
  const catalog = useStopCatalog();
  const favorites = useFavorites();
  return useMemo(() => getFavoritesScope(favorites, catalog), [catalog, favorites]);
}

/** Returns a function of { stopId, routeId } that adds or removes that favorite. */
export function useFavoriteToggle({ onLimitReached }) {
  const dispatch = useDispatch();
  const favorites = useFavorites();

  return (target) => {
    const favorite = findFavorite(favorites, target);
    if (favorite) dispatch(removeFavorite(favorite));
    else if (!dispatch(addFavorite(target))) onLimitReached();
  };
}
