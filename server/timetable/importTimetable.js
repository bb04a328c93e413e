import { fork } from 'node:child_process';

import { createTimetable } from './createTimetable.js';
import { parseGtfs } from './parseGtfs.js';

const IMPORT_PROCESS_URL = new URL('./importProcess.js', import.meta.url);

/** Imports a GTFS zip in the calling thread. `agencyId` is 'cta' or 'metra'. */
export async function importTimetable({ agencyId, zipPath }) {
  return createTimetable(await parseGtfs({ agencyId, zipPath }));
}

/** Collects the messages that importProcess.js sends into the result of parseGtfs. */
function parseInChildProcess({ agencyId, zipPath, signal }) {
  return new Promise((resolve, reject) => {
    const lists = { stops: [], patterns: [], shapes: [] };
    fork(IMPORT_PROCESS_URL, [agencyId, zipPath], {
      serialization: 'advanced',
      execArgv: [],
      signal,
    })
      .on('message', ({ listName, items, remainder, error }) => {
        if (error) reject(error);
        else if (items) lists[listName].push(...items);
        else resolve({ ...remainder, ...lists, shapes: new Map(lists.shapes) });
      })
      .on('error', reject)
      .on('close', (exitCode, signalName) => {
        reject(new Error(`The import process ended with ${signalName ?? exitCode} and no result`));
      });
  });
}

/**
 * Imports a GTFS zip without blocking the caller. A worker thread would leave tens of megabytes
 * with the allocator after each import; a process returns all of its memory.
 */
export async function importTimetableInBackground({ agencyId, zipPath, signal }) {
  const data = await parseInChildProcess({ agencyId, zipPath, signal });
  // Each message has its own copies of the routes.
  const routesById = new Map(data.routes.map((route) => [route.id, route]));
  for (const pattern of data.patterns) pattern.route = routesById.get(pattern.route.id);
  return createTimetable(data);
}
