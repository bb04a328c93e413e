import { createFakeState } from './createFakeState.js';

export function createFakeScreenReader() {
  const state = createFakeState({ focusedView: null });
  return { state, moveFocus: (view) => state.set({ focusedView: view }) };
}
