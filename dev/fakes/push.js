import { createFakeState } from './createFakeState.js';

/** Setting a new `message` delivers it, provided that push is available. */
export function createFakePush() {
  const state = createFakeState({ isAvailable: true, isRegistered: false, message: null });

  return {
    state,
    async register() {
      state.set({ isRegistered: state.get().isAvailable });
      return state.get().isRegistered;
    },
    onMessage: (listener) =>
      state.subscribe(({ isAvailable, isRegistered, message }, previousState) => {
        if (isAvailable && isRegistered && message !== previousState.message) listener(message);
      }),
  };
}
