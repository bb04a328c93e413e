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
