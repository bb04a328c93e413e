import { useSyncExternalStore } from 'react';

export const useFakeState = ({ state }) => useSyncExternalStore(state.subscribe, state.get);

/** Reads the app's Redux state from outside its Provider. */
export const useAppState = ({ store }, selector) =>
  useSyncExternalStore(store.subscribe, () => selector(store.getState()));
