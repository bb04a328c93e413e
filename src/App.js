import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import FailureView from './components/common/FailureView.js';
import { ServicesContext } from './hooks/useServices.js';
import { useStartup } from './hooks/useStartup.js';
import { ThemeContext, useSystemTheme } from './hooks/useTheme.js';
import AppContent from './navigation/AppContent.js';

/** `services` holds the platform adapters. The entry point also supplies the safe area. */
const App = ({ services }) => {
  const theme = useSystemTheme(services.display);
  const { store, hasFailed, retry } = useStartup(services);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <StatusBar style="auto" />
          {hasFailed && <FailureView onRetry={retry} />}
          {store && (
            <Provider store={store}>
              <AppContent />
            </Provider>
          )}
        </ThemeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

export default App;
