import { createFakeState, subscribeToField } from './createFakeState.js';

/** Setting isForeground to true again makes the app read the clock, as after a clock jump. */
export function createFakeLifecycle() {
  const state = createFakeState({ isForeground: true });
  return { state, subscribe: (listener) => subscribeToField(state, 'isForeground', listener) };
}
