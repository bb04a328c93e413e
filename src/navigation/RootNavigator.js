import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { VisibleRouteKeysContext } from '../hooks/useIsScreenVisible.js';
import { useTheme } from '../hooks/useTheme.js';
import { screenViewed } from '../store/appSlice.js';
import { selectSettings } from '../store/boards/settingsSlice.js';
import MainTabs from './MainTabs.js';
import RouteLayout from './RouteLayout.js';
import { findTopPageIndex, ROUTES } from './routes/index.js';

const Stack = createNativeStackNavigator();

// "Contained" keeps a sheet in the app's view hierarchy, under toasts and inside the gesture root.
const SHEET_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

const renderRouteLayout = ({ children }) => <RouteLayout>{children}</RouteLayout>;

function getVisibleRouteKeys({ routes }) {
  return routes
    .slice(findTopPageIndex(routes))
    .flatMap(({ key, state }) => (state ? [key, state.routes[state.index].key] : [key]));
}

const RootNavigator = ({ navigationRef, onReady }) => {
  const { colors, isDark } = useTheme();
  const dispatch = useDispatch();
  const hasOnboarded = useSelector((state) => selectSettings(state).hasOnboarded);
  const [visibleRouteKeys, setVisibleRouteKeys] = useState([]);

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

  function handleReady() {
    handleStateChange();
    onReady();
  }

  return (
    <VisibleRouteKeysContext value={visibleRouteKeys}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        onReady={handleReady}
        onStateChange={handleStateChange}
      >
        <Stack.Navigator
          initialRouteName={hasOnboarded ? 'Tabs' : 'Onboarding'}
          screenOptions={{ headerShown: false }}
          screenLayout={renderRouteLayout}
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
