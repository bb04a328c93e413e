import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { createTimetable } from './createTimetable.js';
import { parseGtfs } from './parseGtfs.js';

/** Imports a GTFS zip in the calling thread. `agencyId` is 'cta' or 'metra'. */
export async function importTimetable({ agencyId, zipPath }) {
  return createTimetable(await parseGtfs({ agencyId, zipPath }));
}

/** Imports a GTFS zip in a worker thread, whose memory is released when it ends. */
export async function importTimetableInWorker({ agencyId, zipPath, signal }) {
  const worker = new Worker(new URL('./importWorker.js', import.meta.url), {
    workerData: { agencyId, zipPath },
  });
  try {
    const [data] = await once(worker, 'message', { signal });
    // Lets waiting requests run between deserializing and indexing.
    await setImmediate();
    return createTimetable(data);
  } finally {
    await worker.terminate();
  }
}
