import { createFakeState } from './createFakeState.js';

/** `timeline` is the last [{ startsAt, content }] published. requestRefresh() acts as Android's update. */
export function createFakeWidgets() {
  const state = createFakeState({ timeline: [] });
  let refresh;

  return {
    state,
    publish: async (timeline) => state.set({ timeline }),
    defineRefreshTask(task) {
      refresh = task;
    },
    requestRefresh: () => refresh(),
  };
}
