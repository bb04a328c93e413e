import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { VisibleRouteKeysContext } from '../hooks/useIsScreenVisible.js';
import { useTheme } from '../hooks/useTheme.js';
import { screenViewed } from '../store/appSlice.js';
import { selectSettings } from '../store/boards/settingsSlice.js';
import { useDeepLinks } from './deepLinks.js';
import MainTabs from './MainTabs.js';
import { ROUTES } from './routes/index.js';

const Stack = createNativeStackNavigator();

// "Contained" keeps a sheet in the app's view hierarchy, under toasts and inside the gesture root.
const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

const SHEET_NAMES = new Set(ROUTES.filter((route) => route.isSheet).map((route) => route.name));

function getVisibleRouteKeys({ routes }) {
  const pageIndex = routes.findLastIndex((route) => !SHEET_NAMES.has(route.name));
  return routes
    .slice(pageIndex)
    .flatMap(({ key, state }) => (state ? [key, state.routes[state.index].key] : [key]));
}

const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const dispatch = useDispatch();
  const navigationRef = useNavigationContainerRef();
  const hasOnboarded = useSelector((state) => selectSettings(state).hasOnboarded);
  const [visibleRouteKeys, setVisibleRouteKeys] = useState([]);
  useDeepLinks(navigationRef, visibleRouteKeys.length > 0);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  function handleStateChange() {
    const routeKeys = getVisibleRouteKeys(navigationRef.getRootState());
    if (routeKeys.join() === visibleRouteKeys.join()) return;
    setVisibleRouteKeys(routeKeys);
    dispatch(screenViewed(navigationRef.getCurrentRoute().name));
  }

  return (
    <VisibleRouteKeysContext value={visibleRouteKeys}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        onReady={handleStateChange}
        onStateChange={handleStateChange}
      >
        <Stack.Navigator
          initialRouteName={hasOnboarded ? 'Tabs' : 'Onboarding'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Tabs" component={MainTabs} />
          {ROUTES.map(({ name, getComponent, isSheet, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent}
              options={isSheet ? SHEET_OPTIONS : options}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </VisibleRouteKeysContext>
  );
};

export default RootNavigator;
