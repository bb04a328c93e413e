import path from 'node:path';
import { writeGtfsZip } from '../../__tests__/support/gtfsZip.js';
import { createTemporaryDirectory } from '../../__tests__/support/testServer.js';
import { importTimetable } from '../importTimetable.js';
import { getActiveTrips, getStopTimes, getTripId } from '../tripReaders.js';

export const DATE = '2027-01-12';

export async function importTables(tables, agencyId = 'cta') {
  const zipPath = await writeGtfsZip(
    path.join(await createTemporaryDirectory(), 'gtfs.zip'),
    tables,
  );
  return importTimetable({ agencyId, zipPath });
}

/** Returns a timetable's content in a form that does not depend on the feed's row order. */
export function summarizeTimetable(timetable) {
  const trips = getActiveTrips(timetable, DATE).map((trip) => [
    trip.gtfsId,
    { id: getTripId(timetable, trip, DATE), route: trip.route, stopTimes: getStopTimes(trip) },
  ]);
  return {
    stops: Object.fromEntries(timetable.stops.map((stop) => [stop.id, stop])),
    trips: Object.fromEntries(trips),
  };
}
