import { createFakeState } from './createFakeState.js';

export function createFakeHaptics() {
  const state = createFakeState({ played: [] });
  const recordEffect = async (effect) => state.set({ played: [...state.get().played, effect] });
  return {
    state,
    playSelection: () => recordEffect('selection'),
    playSuccess: () => recordEffect('success'),
    playWarning: () => recordEffect('warning'),
  };
}
