import { getSpokenRouteName } from './stops/routeNames.js';
import { getStopKind } from './stops/stopText.js';

export const FREE_FAVORITE_LIMIT = 3;
export const PREMIUM_FAVORITE_LIMIT = 10;

export const getFavoriteLimit = (isPremium) =>
  isPremium ? PREMIUM_FAVORITE_LIMIT : FREE_FAVORITE_LIMIT;

/** routeId is null for the whole stop. */
export const findFavorite = (favorites, { stopId, routeId }) =>
  favorites.find((favorite) => favorite.stopId === stopId && favorite.routeId === routeId);

/** Returns the favorites with `favorite` at `index`, and every position renumbered. */
export function insertFavorite(favorites, favorite, index) {
  const others = favorites.filter(({ id }) => id !== favorite.id);
  return renumberFavorites([...others.slice(0, index), favorite, ...others.slice(index)]);
}

export const renumberFavorites = (favorites) =>
  favorites.map((favorite, position) => ({ ...favorite, position }));

/** "2 of 3 favorites" */
export const formatFavoriteUsage = (favoriteCount, limit) =>
  favoriteCount > limit
    ? `${favoriteCount} favorites, ${limit} on the free plan`
    : `${favoriteCount} of ${limit} favorites`;

/** Says what a rider at or, after a lapse, over the limit must do to add a favorite. */
export function describeFavoriteLimit(favoriteCount, isPremium) {
  const limit = getFavoriteLimit(isPremium);
  const removalCount = favoriteCount - limit + 1;
  const removal = `Remove ${removalCount > 1 ? removalCount : 'one'} to add another`;
  if (isPremium) return `You can keep up to ${limit} favorites. ${removal}.`;
  return `The free plan keeps ${limit} favorites. ${removal}, or get Premium for up to ${PREMIUM_FAVORITE_LIMIT}.`;
}

/** False once the favorite's stop, or its route at that stop, has left the stop list. */
function isInService({ stopId, routeId }, catalog) {
  const stop = catalog.getStop(stopId);
  return Boolean(stop) && (routeId === null || stop.routeIds.includes(routeId));
}

/** Returns a target of useStopBoards, keyed by favorite id, for each favorite in service. */
export const getFavoriteTargets = (favorites, catalog) =>
  favorites
    .filter((favorite) => isInService(favorite, catalog))
    .map(({ id, stopId, routeId }) => ({
      key: id,
      stop: catalog.getStop(stopId),
      routeIds: routeId ? [routeId] : undefined,
    }));

/** Returns { title, subtitle }, such as "Belmont" and "L station · Red Line only". */
export function describeFavorite(favorite, catalog) {
  const stop = catalog.getStop(favorite.stopId);
  if (!stop) return { title: favorite.stopName, subtitle: 'This stop is no longer in service' };
  if (favorite.routeId === null) return { title: stop.name, subtitle: getStopKind(stop) };

  const routeName = getSpokenRouteName(catalog.getRoute(favorite.routeId));
  const subtitle = isInService(favorite, catalog)
    ? `${getStopKind(stop)} · ${routeName} only`
    : `The ${routeName} no longer stops here`;
  return { title: stop.name, subtitle };
}
