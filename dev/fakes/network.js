import { createFakeState, subscribeToField } from './createFakeState.js';

export function createFakeNetwork() {
  const state = createFakeState({ isOnline: true });
  return { state, subscribe: (listener) => subscribeToField(state, 'isOnline', listener) };
}
