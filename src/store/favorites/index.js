import { favoritesSlice, persistedFavorites } from './favoritesSlice.js';

export const slices = [favoritesSlice];

export const persistedSlices = [persistedFavorites];
