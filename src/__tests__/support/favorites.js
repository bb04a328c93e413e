import { screen } from '@testing-library/react-native';
import { favoriteAdded, selectFavorites } from '../../store/favorites/favoritesSlice.js';
import { getTimeAfterStart } from './records.js';

/** Returns the action that appends `stop` to the favorites, whatever the limit. */
export const createFavoriteAction = (stop, routeId = null) =>
  favoriteAdded({
    id: `${stop.id}|${routeId}`,
    stopId: stop.id,
    routeId,
    createdAt: getTimeAfterStart(0),
    stopName: stop.name,
  });

export const getFavoriteNames = ({ store }) =>
  selectFavorites(store.getState()).map(({ stopName }) => stopName);

/** Returns the names in the stop headings on screen, from the top. */
export const getListedStopNames = () =>
  screen
    .queryAllByLabelText(/, (\d+ min walk|[\d.]+ mi away)$/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .map((label) => label.split(', ')[0]);
