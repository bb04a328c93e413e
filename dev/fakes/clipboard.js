import { createFakeState } from './createFakeState.js';

export function createFakeClipboard() {
  const state = createFakeState({ text: null });
  return { state, copyText: async (text) => state.set({ text }) };
}
