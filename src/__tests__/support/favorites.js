import { favoriteAdded } from '../../store/alerts/favoritesSlice.js';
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
