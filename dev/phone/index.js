import { registerRootComponent, reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../src/App.js';
import { createClipboard } from '../../src/services/clipboard.js';
import { createDisplay } from '../../src/services/display.js';
import { createHaptics } from '../../src/services/haptics.js';
import { createLinks } from '../../src/services/links.js';
import { createMap } from '../../src/services/map.js';
import { createScreenReader } from '../../src/services/screenReader.js';
import PanelTheme from '../panel/PanelTheme.js';
import { createPreview } from '../preview/createPreview.js';
import PreviewLoader from '../preview/PreviewLoader.js';
import PanelModal from './PanelModal.js';

// The dev server runs on the computer from which the phone loaded this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

const pendingPreview = createPreview({
  serverUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`,
  restartApp: () => reloadAppAsync(),
  // The panel scripts none of these, so the phone's own serve.
  createPlatformServices: (bundledData) => ({
    clipboard: createClipboard(),
    display: createDisplay(),
    haptics: createHaptics(),
    links: createLinks(),
    map: createMap(bundledData),
    screenReader: createScreenReader(),
  }),
});

registerRootComponent(() => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <PreviewLoader pendingPreview={pendingPreview}>
      {(preview) => (
        <>
          <App services={preview.services} />
          <PanelTheme>
            <PanelModal preview={preview} />
          </PanelTheme>
        </>
      )}
    </PreviewLoader>
  </SafeAreaProvider>
));
