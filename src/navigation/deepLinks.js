import { getActionFromState, getStateFromPath, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { LINK_PREFIX } from '../config/constants.js';
import { useServices } from '../hooks/useServices.js';
import { findTopPageIndex, ROUTES } from './routes/index.js';

const LINK_CONFIG = {
  screens: {
    Tabs: { screens: { Nearby: 'nearby', Favorites: 'favorites' } },
    ...Object.fromEntries(ROUTES.filter(({ path }) => path).map(({ name, path }) => [name, path])),
  },
};

/** Returns the navigation action of a catch312:// URL, or undefined for any other text. */
function getLinkAction(url) {
  if (!url.toLowerCase().startsWith(LINK_PREFIX)) return undefined;
  // Screens read their params as trusted objects, so a link supplies path params only.
  const [path] = url.slice(LINK_PREFIX.length).split(/[?#]/);
  try {
    const state = getStateFromPath(path, LINK_CONFIG);
    if (!state) return undefined;
    const action = getActionFromState(state, LINK_CONFIG);
    // A screen without params, such as Follow Trip, is returned to instead of opened a second time.
    return { ...action, payload: { ...action.payload, pop: !state.routes[0].params } };
  } catch {
    return undefined; // Invalid percent-encoding.
  }
}

/** iOS would present a page that opens above a sheet as a second modal. */
function closeSheets(navigationRef) {
  const { routes } = navigationRef.getRootState();
  const sheetCount = routes.length - 1 - findTopPageIndex(routes);
  if (sheetCount > 0) navigationRef.dispatch(StackActions.pop(sheetCount));
}

/** Opens links and tapped notifications over the current screen, those that launched the app too. */
export function useDeepLinks(navigationRef, isReady) {
  const { links, notifications } = useServices();

  useEffect(() => {
    if (!isReady) return undefined;
    function openLink(url) {
      const action = getLinkAction(url);
      if (!action || !navigationRef.isReady()) return;
      closeSheets(navigationRef);
      navigationRef.dispatch(action);
    }
    const unsubscribers = [links.subscribe(openLink), notifications.subscribeToLinks(openLink)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [isReady, links, navigationRef, notifications]);
}
