import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { withGtfsArchive } from '../../timetable/gtfsArchive.js';

const getDataPath = (relativePath) => path.join(process.env.FEED_DATA_DIRECTORY, relativePath);

export const getZipPath = (name) => getDataPath(`gtfs/${name}.zip`);
export const readRecording = (name) => readFile(getDataPath(`recordings/${name}`));

/** Returns a real feed's tables with its first service period extended back to `startDate`. */
export function readBackdatedTables(name, startDate) {
  return withGtfsArchive(getZipPath(name), async (archive) => {
    const tables = {};
    for (const table of ['stops', 'routes', 'trips', 'stop_times', 'calendar']) {
      tables[table] = await archive.readRecords(`${table}.txt`, [], (record) => record);
    }
    const [firstDate] = tables.calendar.map((service) => service.start_date).sort();
    for (const service of tables.calendar) {
      if (service.start_date === firstDate) service.start_date = startDate;
    }
    return tables;
  });
}
