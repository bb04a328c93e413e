import { AxiosError } from 'axios';
import { createApiClient } from '../../src/services/apiClient.js';
import { createAppShell } from '../../src/services/appShell.js';
import { settingsChanged } from '../../src/store/boards/settingsSlice.js';
import { openStore, registerBackgroundTasks } from '../../src/store/openStore.js';
import { createFakeBundledData } from '../fakes/bundledData.js';
import { createFakeServices } from '../fakes/createFakeServices.js';
import { DEFAULT_PLACE_ID, getPlacePoint } from '../sample/places.js';
import { createControlClient } from '../server/controlClient.js';
import { createMovableClock } from '../server/movableClock.js';
import { createAppControls } from './appControls.js';
import { eraseFakes, persistFakes } from './persistFakes.js';

function failRequestsWhileOffline({ api, network }) {
  api.interceptors.request.use((config) => {
    if (network.state.get().isOnline) return config;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
}

/**
 * Assembles the app's services from the fakes and `createPlatformServices(bundledData)`, on the dev
 * server's clock.
 * `fakes` (state by service name) and `settings` seed a fresh install; `restartApp` reloads the app.
 */
export async function createPreview({
  serverUrl,
  createPlatformServices,
  restartApp,
  fakes = {},
  settings,
}) {
  const control = createControlClient(serverUrl);
  const clock = createMovableClock();
  clock.setReading((await control.getState()).clock);

  const bundledData = createFakeBundledData();
  const services = createFakeServices({
    api: createApiClient(serverUrl),
    appShell: createAppShell(),
    bundledData,
    clock,
    ...createPlatformServices(bundledData),
  });
  failRequestsWhileOffline(services);

  const isFreshInstall = !(await persistFakes(services));
  if (isFreshInstall) {
    services.location.state.set({ point: getPlacePoint(DEFAULT_PLACE_ID) });
    Object.entries(fakes).forEach(([name, state]) => services[name].state.set(state));
  }
  registerBackgroundTasks(services);
  const store = await openStore(services);
  if (isFreshInstall && settings) store.dispatch(settingsChanged(settings));

  return {
    services,
    store,
    control,
    restartApp,
    ...createAppControls({ services, store }),
    async reinstallApp() {
      await eraseFakes();
      restartApp();
    },
  };
}
