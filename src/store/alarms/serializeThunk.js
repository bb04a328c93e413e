/** Returns a thunk creator whose runs on one store never overlap: each waits for the one before. */
export function serializeThunk(createThunk) {
  const lastRunsByServices = new WeakMap();

  return (argument) => (dispatch, _getState, services) => {
    const runThunk = () => dispatch(createThunk(argument));
    const run = (lastRunsByServices.get(services) ?? Promise.resolve()).then(runThunk, runThunk);
    lastRunsByServices.set(services, run);
    return run;
  };
}
