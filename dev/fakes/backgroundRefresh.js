import { createFakeState } from './createFakeState.js';

/** runTask() acts as the system waking the app. */
export function createFakeBackgroundRefresh() {
  const state = createFakeState({ isAvailable: true, isEnabled: false });
  let definedTask;

  return {
    state,
    defineTask(task) {
      definedTask = task;
    },
    isAvailable: async () => state.get().isAvailable,
    setEnabled: async (isEnabled) => state.set({ isEnabled }),
    runTask: async () => state.get().isEnabled && definedTask(),
  };
}
