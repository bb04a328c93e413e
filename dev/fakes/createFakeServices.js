import { nanoid } from '@reduxjs/toolkit';
import { createFakeBackgroundRefresh } from './backgroundRefresh.js';
import { createFakeBilling } from './billing.js';
import { createFakeClipboard } from './clipboard.js';
import { createFakeDisplay } from './display.js';
import { createFakeFiles } from './files.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeLifecycle } from './lifecycle.js';
import { createFakeLinks } from './links.js';
import { createFakeLocation } from './location.js';
import { createFakeLockScreen } from './lockScreen.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifications } from './notifications.js';
import { createFakePush } from './push.js';
import { createFakeScreenReader } from './screenReader.js';
import { createFakeShareSheet } from './shareSheet.js';
import { createFakeStorage } from './storage.js';
import { createFakeTripTask } from './tripTask.js';
import { createFakeWidgets } from './widgets.js';

/**
 * Creates a stand-in for each device adapter; its `state` scripts it and shows what it received.
 * The caller supplies the services that differ between the previews and Jest: api, appShell,
 * bundledData, clock and map. It may replace any other.
 */
export function createFakeServices(entryServices) {
  const services = { secureStorage: createFakeStorage(), ...entryServices };

  return {
    createUuid: nanoid,
    backgroundRefresh: createFakeBackgroundRefresh(services),
    billing: createFakeBilling(services),
    clipboard: createFakeClipboard(services),
    display: createFakeDisplay(),
    files: createFakeFiles(services),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    location: createFakeLocation(services),
    lockScreen: createFakeLockScreen(services),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(services),
    push: createFakePush(services),
    screenReader: createFakeScreenReader(),
    shareSheet: createFakeShareSheet(services),
    storage: createFakeStorage(),
    tripTask: createFakeTripTask(services),
    widgets: createFakeWidgets(services),
    ...services,
  };
}
