/** Observable state of a fake. Tests and the scenario panel read it and script the fake through it. */
export function createFakeState(initialState) {
  let state = initialState;
  const listeners = new Set();

  return {
    get: () => state,
    set(changes) {
      const previousState = state;
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state, previousState));
    },
    /** Calls listener(state, previousState) after each set. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls listener with one field of a fake's state, now and after each set. */
export function subscribeToField(state, field, listener) {
  listener(state.get()[field]);
  return state.subscribe((nextState) => listener(nextState[field]));
}
