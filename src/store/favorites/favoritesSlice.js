import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  findFavorite,
  getFavoriteLimit,
  insertFavorite,
  renumberFavorites,
} from '../../domain/favorites.js';
import { selectToast, toastDismissed, toastShown } from '../appSlice.js';
import { selectIsPremium } from '../premium/entitlementSlice.js';
import { createLenientArraySchema, instantSchema } from '../schemas.js';
import { getStopCatalog } from '../stopCatalog.js';

const favoriteSchema = z.object({
  id: z.string(),
  stopId: z.string(),
  routeId: z.string().nullable(),
  position: z.int(),
  createdAt: instantSchema,
  /** Names the favorite after its stop has left the stop list. */
  stopName: z.string(),
});

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: { items: [] },
  reducers: {
    /** Inserts the favorite at its position. */
    favoriteAdded: ({ items }, { payload: favorite }) => ({
      items: insertFavorite(items, favorite, favorite.position ?? items.length),
    }),
    favoriteRemoved: ({ items }, { payload: id }) => ({
      items: renumberFavorites(items.filter((favorite) => favorite.id !== id)),
    }),
    favoriteMoved(state, { payload: { id, position } }) {
      const favorite = state.items.find((item) => item.id === id);
      if (favorite) state.items = insertFavorite(state.items, favorite, position);
    },
  },
  selectors: {
    /** Ordered by position. */
    selectFavorites: (state) => state.items,
  },
});

export const persistedFavorites = {
  slice: favoritesSlice,
  version: 1,
  schema: z.object({
    items: createLenientArraySchema(favoriteSchema).transform(renumberFavorites),
  }),
};

export const { favoriteAdded, favoriteRemoved, favoriteMoved } = favoritesSlice.actions;
export const { selectFavorites } = favoritesSlice.selectors;

/** Thunk: appends a favorite. Returns false, and adds nothing, at the tier's limit. */
export const addFavorite =
  ({ stopId, routeId = null }) =>
  (dispatch, getState, services) => {
    const now = services.clock.now();
    const favorites = selectFavorites(getState());
    if (findFavorite(favorites, { stopId, routeId })) return true;
    if (favorites.length >= getFavoriteLimit(selectIsPremium(getState(), now))) {
      services.haptics.playWarning();
      return false;
    }

    // An Undo that is still on screen would restore a duplicate, or a favorite over the limit.
    if (favoriteAdded.match(selectToast(getState())?.button?.action)) dispatch(toastDismissed());
    dispatch(
      favoriteAdded({
        id: services.createUuid(),
        stopId,
        routeId,
        position: favorites.length,
        createdAt: new Date(now).toISOString(),
        stopName: getStopCatalog(services).getStop(stopId).name,
      }),
    );
    services.haptics.playSuccess();
    return true;
  };

/** Thunk: removes a favorite and offers to undo that. */
export const removeFavorite = (favorite) => (dispatch) => {
  dispatch(favoriteRemoved(favorite.id));
  dispatch(
    toastShown({
      message: `Removed ${favorite.stopName}`,
      button: { label: 'Undo', action: favoriteAdded(favorite) },
    }),
  );
};
