import path from 'node:path';
import { describeError } from '../server/feeds/fetchUpstream.js';
import { fetchGtfsZip } from '../server/timetable/fetchGtfsZip.js';
import { importTimetable } from '../server/timetable/importTimetable.js';

/** Imports the GTFS zip at a URL or a file path, through a copy in workDirectory. */
export async function loadTimetable(agencyId, source, workDirectory) {
  const zipPath = path.join(workDirectory, `${agencyId}.zip`);
  try {
    await fetchGtfsZip({ source, outputPath: zipPath });
    return await importTimetable({ agencyId, zipPath });
  } catch (error) {
    const variableName = `${agencyId.toUpperCase()}_GTFS_SOURCE`;
    throw new Error(
      `Cannot read ${variableName} (${source}) as a GTFS zip: ${describeError(error)}`,
      { cause: error },
    );
  }
}
