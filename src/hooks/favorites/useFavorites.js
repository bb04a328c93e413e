import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getFavoritesScope } from '../../domain/alerts/alerts.js';
import { findFavorite, getFavoriteLimit } from '../../domain/favorites.js';
import {
  addFavorite,
  favoriteRemoved,
  removeFavorite,
  selectFavorites,
} from '../../store/favorites/favoritesSlice.js';
import { useIsPremium } from '../premium/useIsPremium.js';
import { useStopCatalog } from '../useStopCatalog.js';

export const useFavorites = () => useSelector(selectFavorites);

export const useFavoriteLimit = () => getFavoriteLimit(useIsPremium());

/** Returns the { stopIds, routeIds } that the rider's favorites cover. */
export function useFavoritesScope() {
  const catalog = useStopCatalog();
  const favorites = useFavorites();
  return useMemo(() => getFavoritesScope(favorites, catalog), [catalog, favorites]);
}

/**
 * Returns a function of { stopId, routeId } that adds or removes that favorite. A sheet can turn
 * offersUndo off, because the toast would cover its rows.
 */
export function useFavoriteToggle({ onLimitReached, offersUndo = true }) {
  const dispatch = useDispatch();
  const favorites = useFavorites();

  return (target) => {
    const favorite = findFavorite(favorites, target);
    if (favorite) dispatch(offersUndo ? removeFavorite(favorite) : favoriteRemoved(favorite.id));
    else if (!dispatch(addFavorite(target))) onLimitReached();
  };
}
