import { buildPatterns } from './buildPatterns.js';
import { withGtfsArchive } from './gtfsArchive.js';
import { getExpressFlags } from './metraTrains.js';
import { parseStopTimes } from './parseStopTimes.js';
import {
  assertNoFrequencies,
  parseRoutes,
  parseShapes,
  parseStops,
  parseTrips,
} from './parseTables.js';
import { parseCalendar } from './serviceCalendar.js';

function getLatestTime(patterns) {
  let latestTime = 0;
  for (const { times, tripCount } of patterns) {
    for (const time of times.subarray(-tripCount)) latestTime = Math.max(latestTime, time);
  }
  return latestTime;
}

/** Parses and validates a GTFS zip into plain data that can be sent to another process. */
export function parseGtfs({ agencyId, zipPath }) {
  return withGtfsArchive(zipPath, async (archive) => {
    await assertNoFrequencies(archive);
    const stops = await parseStops(archive, agencyId);
    const routes = await parseRoutes(archive, agencyId);
    const trips = await parseTrips(archive, routes);
    const table = await parseStopTimes(archive, { trips, stops });
    const patterns = buildPatterns({ table, trips, stops, routes });
    if (patterns.length === 0) throw new Error('The GTFS feed has no trips with stop times');

    for (const pattern of patterns) {
      pattern.expressFlags = agencyId === 'metra' ? getExpressFlags(pattern, patterns) : null;
    }
    const usedServiceIds = new Set(patterns.flatMap(({ serviceIds }) => serviceIds));
    return {
      agencyId,
      stops,
      routes,
      patterns,
      latestTime: getLatestTime(patterns),
      calendar: await parseCalendar(archive, usedServiceIds),
      shapes: await parseShapes(archive),
      stopTimeCount: table.rowCount,
      skippedRowCount: table.skippedRowCount,
    };
  });
}
