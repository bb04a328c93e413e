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
    if (controller.signal.aborted) return;
    const delayMs = await run(controller.signal);
    if (isStarted && !controller.signal.aborted) timer = setTimeout(runOrJoin, delayMs);
  }

  function runOrJoin() {
    currentRun ??= runAndSchedule().finally(() => {
      currentRun = null;
    });
    return currentRun;
  }

  return {
    /** Resolves after a run that began after this call. */
    async runNow() {
      await currentRun;
      await runOrJoin();
    },
    start() {
      isStarted = true;
      return runOrJoin();
    },
    async stop() {
      controller.abort();
      clearTimeout(timer);
      await currentRun;
    },
  };
}
