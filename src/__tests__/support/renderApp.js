import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { createFakeMap } from '../../../dev/fakes/map.js';
import App from '../../App.js';
import { SECOND_MS } from '../../config/constants.js';
import { settingsChanged } from '../../store/boards/settingsSlice.js';
import { openStore } from '../../store/openStore.js';
import { START_TIME } from './records.js';
import { createTestApi } from './testApi.js';
import { createStopList, RIDER_POINT } from './testNetwork.js';
import { createSystemMap } from './testSystemMap.js';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

/** Advances the fake clock, in steps so that each timer's effects can schedule the next. */
export async function advanceTime(durationMs) {
  const stepMs = 5 * SECOND_MS;
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
  }
}

/** Runs pending promises and the renders that they cause, without advancing the clock. */
export async function flushEffects() {
  for (let pass = 0; pass < 3; pass++) await act(() => jest.advanceTimersByTimeAsync(0));
}

function createTestServices({
  handlers,
  stopList = createStopList(),
  systemMap = createSystemMap(stopList),
}) {
  const services = createFakeServices({
    api: createTestApi(handlers, () => services.network.state.get().isOnline),
    appShell: { version: '1.0.0', loadFonts: async () => {}, hideSplashScreen() {} },
    bundledData: { loadStopList: () => stopList, loadSystemMap: () => systemMap },
    clock: { now: () => Date.now() },
    map: createFakeMap(),
  });
  services.location.state.set({ permission: 'granted', point: RIDER_POINT });
  return services;
}

async function mountApp(services) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await flushEffects();
  return { services, store: await openStore(services) };
}

/**
 * Renders the whole app on fakes at START_TIME, for an onboarded rider at RIDER_POINT. Options:
 * handlers (see createTestApi), stopList, systemMap, hasOnboarded, prepare(services) to script the
 * fakes before launch, and actions to dispatch before the first render.
 */
export async function renderApp({ hasOnboarded = true, prepare, actions = [], ...options } = {}) {
  const services = createTestServices(options);
  await prepare?.(services);
  const store = await openStore(services);
  if (hasOnboarded) store.dispatch(settingsChanged({ hasOnboarded }));
  actions.forEach(store.dispatch);
  return mountApp(services);
}

/** Closes the app and starts it cold on the same device. prepare(services) runs while it is closed. */
export async function restartApp({ services, store }, prepare) {
  await store.flushWrites();
  screen.unmount();
  jest.clearAllTimers();
  await prepare?.(services);
  return mountApp({ ...services });
}

export async function openLink({ services }, url) {
  act(() => services.links.state.set({ incomingLink: { url } }));
  await flushEffects();
}

/** Changes the state of one fake, and lets the app react. */
export async function setFakeState({ services }, name, changes) {
  act(() => services[name].state.set(changes));
  await flushEffects();
}

export const disconnectNetwork = (services) => services.network.state.set({ isOnline: false });
