import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createApiClient } from './apiClient.js';
import { createAppShell } from './appShell.js';
import { createBackgroundRefresh } from './backgroundRefresh.js';
import { createBilling } from './billing.js';
import { createBundledData } from './bundledData.js';
import { createClipboard } from './clipboard.js';
import { createDisplay } from './display.js';
import { createFiles } from './files.js';
import { createHaptics } from './haptics.js';
import { createLifecycle } from './lifecycle.js';
import { createLinks } from './links.js';
import { createLocation } from './location.js';
import { createLockScreen } from './lockScreen.js';
import { createMap } from './map.js';
import { createNetwork } from './network.js';
import { createNotifications } from './notifications.js';
import { createPush } from './push.js';
import { createScreenReader } from './screenReader.js';
import { createSecureStorage } from './secureStorage.js';
import { createShareSheet } from './shareSheet.js';
import { createStoreClient } from './storeClient.js';
import { createTripTask } from './tripTask.js';
import { createWidgets } from './widgets.js';

/** Creates the phone's adapters. dev/fakes/ has a stand-in for each. */
export function createServices({ apiUrl }) {
  const api = createApiClient(apiUrl);
  const bundledData = createBundledData();
  const notifications = createNotifications();
  const secureStorage = createSecureStorage();

  return {
    api,
    appShell: createAppShell(),
    backgroundRefresh: createBackgroundRefresh(),
    billing: createBilling({ storeClient: createStoreClient(), api, secureStorage }),
    bundledData,
    clipboard: createClipboard(),
    clock: { now: Date.now },
    createUuid: randomUUID,
    display: createDisplay(),
    files: createFiles(),
    haptics: createHaptics(),
    lifecycle: createLifecycle(),
    links: createLinks(),
    location: createLocation(),
    lockScreen: createLockScreen(notifications),
    map: createMap(bundledData),
    network: createNetwork(),
    notifications,
    push: createPush(),
    screenReader: createScreenReader(),
    secureStorage,
    shareSheet: createShareSheet(),
    storage: AsyncStorage,
    tripTask: createTripTask(),
    widgets: createWidgets(),
  };
}
