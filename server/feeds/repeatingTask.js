/**
 * Runs `run(signal)` repeatedly, never twice at once. `run` must not reject; it resolves to the
 * delay in milliseconds before the next run.
 */
export function createRepeatingTask(run) {
  const controller = new AbortController();
  let isStarted = false;
  let timer = null;
  let currentRun = null;

  async function runAndSchedule() {
    clearTimeout(timer);
    const delayMs = await run(controller.signal);
    if (isStarted && !controller.signal.aborted) timer = setTimeout(runNow, delayMs);
  }

  /** Starts a run, or joins the one in progress. */
  function runNow() {
    currentRun ??= runAndSchedule().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return {
    runNow,
    start() {
      isStarted = true;
      return runNow();
    },
    async stop() {
      controller.abort();
      clearTimeout(timer);
      await currentRun;
    },
  };
}
