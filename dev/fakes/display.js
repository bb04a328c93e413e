import { createFakeState } from './createFakeState.js';

export function createFakeDisplay() {
  const state = createFakeState({ colorScheme: 'light', fontScale: 1 });
  return {
    state,
    getColorScheme: () => state.get().colorScheme,
    getFontScale: () => state.get().fontScale,
    subscribe: state.subscribe,
  };
}
