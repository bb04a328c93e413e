import { createFakeState } from './createFakeState.js';

export function createFakeDisplay() {
  const state = createFakeState({ fontScale: 1 });
  return { state, getFontScale: () => state.get().fontScale, subscribe: state.subscribe };
}
