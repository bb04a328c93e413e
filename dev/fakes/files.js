import { createFakeState } from './createFakeState.js';

export function createFakeFiles() {
  const state = createFakeState({ textsByName: {}, hasFreeSpace: true });
  const setText = (name, text) =>
    state.set({ textsByName: { ...state.get().textsByName, [name]: text } });

  return {
    state,
    readText: async (name) => state.get().textsByName[name] ?? null,
    async replaceText(name, text) {
      if (!state.get().hasFreeSpace) throw new Error(`No space left to write ${name}`);
      setText(name, text);
      return text.length;
    },
    remove: async (name) => setText(name, undefined),
  };
}
