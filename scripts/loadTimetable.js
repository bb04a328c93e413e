import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describeError, fetchUpstream } from '../server/feeds/fetchUpstream.js';
import { importTimetable } from '../server/timetable/importTimetable.js';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;
const MAX_DOWNLOAD_BYTES = 500_000_000;

async function downloadZip(url, zipPath) {
  const { signal } = new AbortController();
  await fetchUpstream(
    { url, timeoutMs: DOWNLOAD_TIMEOUT_MS, maxBytes: MAX_DOWNLOAD_BYTES, signal },
    (chunks) => writeFile(zipPath, chunks),
  );
  return zipPath;
}

/** Imports the GTFS zip at a URL or a file path. A download is saved in downloadDirectory. */
export async function loadTimetable(agencyId, source, downloadDirectory) {
  try {
    const zipPath = /^https?:\/\//i.test(source)
      ? await downloadZip(source, path.join(downloadDirectory, `${agencyId}.zip`))
      : source;
    return await importTimetable({ agencyId, zipPath });
  } catch (error) {
    const variableName = `${agencyId.toUpperCase()}_GTFS_SOURCE`;
    throw new Error(
      `Cannot read ${variableName} (${source}) as a GTFS zip: ${describeError(error)}`,
      { cause: error },
    );
  }
}
