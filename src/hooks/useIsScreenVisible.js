import { NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** Keys of the routes on screen: the focused one and, under a sheet, the one that shows through. */
export const VisibleRouteKeysContext = createContext(null);

/** True while the caller's screen can be seen. Outside any screen, always true. */
export function useIsScreenVisible() {
  const route = useContext(NavigationRouteContext);
  const visibleRouteKeys = useContext(VisibleRouteKeysContext);
  return !route || visibleRouteKeys.includes(route.key);
}
