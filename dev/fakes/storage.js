import { createFakeState } from './createFakeState.js';

export function createFakeStorage() {
  const state = createFakeState({ items: {} });
  return {
    state,
    getItem: async (key) => state.get().items[key] ?? null,
    setItem: async (key, value) => state.set({ items: { ...state.get().items, [key]: value } }),
    async removeItem(key) {
      const { [key]: _removedValue, ...items } = state.get().items;
      state.set({ items });
    },
  };
}
