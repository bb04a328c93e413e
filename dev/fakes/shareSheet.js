import { createFakeState } from './createFakeState.js';

/** `shared` lists the { title, message } of each time that the sheet was opened. */
export function createFakeShareSheet() {
  const state = createFakeState({ shared: [] });
  return {
    state,
    open: async (content) => state.set({ shared: [...state.get().shared, content] }),
  };
}
