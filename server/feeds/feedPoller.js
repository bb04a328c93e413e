import { describeError, fetchUpstream } from './fetchUpstream.js';
import { createRepeatingTask } from './repeatingTask.js';

const MAX_BACKOFF_FACTOR = 4;
/** Metra has had days on which half of all requests got a 500. */
const MAX_ATTEMPT_COUNT = 3;

async function readBuffer(chunks) {
  const parts = [];
  for await (const chunk of chunks) parts.push(chunk);
  return Buffer.concat(parts);
}

/**
 * Polls one URL with a timeout, a size limit and backoff. `parse(body)` receives a Buffer and throws
 * to reject it; the last accepted value then stays. `name` stands for the URL in logs.
 */
export function createFeedPoller({
  name,
  url,
  headers,
  parse,
  intervalMs,
  timeoutMs = 10_000,
  maxBytes = 30_000_000,
  clock,
  logger,
}) {
  let state = { value: null, fetchedAt: null, failureCount: 0, lastError: null };

  async function fetchBody(signal) {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await fetchUpstream({ url, headers, timeoutMs, maxBytes, signal }, readBuffer);
      } catch (error) {
        const isRetryable = error.status >= 500 && attempt < MAX_ATTEMPT_COUNT;
        if (!isRetryable) throw error;
      }
    }
  }

  const task = createRepeatingTask(async (signal) => {
    try {
      const value = await parse(await fetchBody(signal));
      if (state.failureCount > 0) logger.info({ feed: name }, 'Feed recovered');
      state = { value, fetchedAt: clock.now(), failureCount: 0, lastError: null };
      return intervalMs;
    } catch (error) {
      state = { ...state, failureCount: state.failureCount + 1, lastError: describeError(error) };
      if (!signal.aborted) logger.warn({ feed: name, reason: state.lastError }, 'Feed poll failed');
      return intervalMs * Math.min(2 ** (state.failureCount - 1), MAX_BACKOFF_FACTOR);
    }
  });

  return { start: task.start, stop: task.stop, poll: task.runNow, getState: () => state };
}
