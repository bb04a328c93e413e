import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import * as alarms from './alarms/index.js';
import * as alerts from './alerts/index.js';
import { api } from './api.js';
import { appSlice, clockTicked, storeOpened } from './appSlice.js';
import * as boards from './boards/index.js';
import * as favorites from './favorites/index.js';
import * as holiday from './holiday/index.js';
import { loadPersistedState, startPersistence } from './persistence.js';
import * as premium from './premium/index.js';
import * as trip from './trip/index.js';

/**
 * Each area exports slices and persistedSlices, and optionally addListeners(startListening) and
 * registerBackgroundTasks(services, runThunk).
 */
const AREAS = [boards, alerts, favorites, trip, holiday, premium, alarms];

const storesByServices = new WeakMap();

async function createStore(services) {
  const persistedSlices = AREAS.flatMap((area) => area.persistedSlices);
  const listeners = createListenerMiddleware({ extra: services });
  const store = configureStore({
    reducer: combineSlices(api, appSlice, ...AREAS.flatMap((area) => area.slices)),
    preloadedState: await loadPersistedState(services.storage, persistedSlices),
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole saved board on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  const flushWrites = startPersistence(store, services.storage, persistedSlices);

  store.dispatch(clockTicked(services.clock.now()));
  AREAS.forEach((area) => area.addListeners?.(listeners.startListening));
  store.dispatch(storeOpened());
  return { ...store, flushWrites };
}

/** Resolves to the one store that the screens and the background tasks share. */
export function openStore(services) {
  if (!storesByServices.has(services)) {
    const pendingStore = createStore(services).catch((error) => {
      storesByServices.delete(services);
      throw error;
    });
    storesByServices.set(services, pendingStore);
  }
  return storesByServices.get(services);
}

/** Runs a thunk for a background task, and resolves once the state that it changed is stored. */
async function runInBackground(services, thunk) {
  const store = await openStore(services);
  store.dispatch(clockTicked(services.clock.now()));
  try {
    return await store.dispatch(thunk);
  } finally {
    await store.flushWrites();
  }
}

/** Call at module scope in the entry file: the system can start a task without mounting the app. */
export function registerBackgroundTasks(services) {
  const runThunk = (thunk) => runInBackground(services, thunk);
  AREAS.forEach((area) => area.registerBackgroundTasks?.(services, runThunk));
}
