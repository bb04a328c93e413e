import { createFakeState } from './createFakeState.js';

/** `startResult` scripts what start resolves to. runTask is the system reporting a position. */
export function createFakeTripTask() {
  const state = createFakeState({ startResult: 'running', isRunning: false });
  let taskListener = null;

  return {
    state,
    define(listener) {
      taskListener = listener;
    },
    async start() {
      const { startResult } = state.get();
      state.set({ isRunning: startResult === 'running' });
      return startResult;
    },
    stop: async () => state.set({ isRunning: false }),
    async runTask() {
      if (state.get().isRunning) await taskListener();
    },
  };
}
