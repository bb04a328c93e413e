import { appendToGroup } from './groups.js';
import { cleanName } from './names.js';
import { NO_DROP_OFF, NO_PICKUP, NO_TIME } from './parseStopTimes.js';

/** Returns a function that gives a trip's row indexes in stop_sequence order (a counting sort). */
function groupRowsByTrip({ tripIndexes, sequences, rowCount }, tripCount) {
  const offsets = new Uint32Array(tripCount + 1);
  for (let row = 0; row < rowCount; row += 1) offsets[tripIndexes[row] + 1] += 1;
  for (let trip = 0; trip < tripCount; trip += 1) offsets[trip + 1] += offsets[trip];

  const rowIndexes = new Uint32Array(rowCount);
  const cursors = offsets.slice();
  for (let row = 0; row < rowCount; row += 1) rowIndexes[cursors[tripIndexes[row]]++] = row;

  return function getTripRows(tripIndex) {
    const rows = rowIndexes.subarray(offsets[tripIndex], offsets[tripIndex + 1]);
    const isAfterPrevious = (row, index) =>
      index === 0 || sequences[row] > sequences[rows[index - 1]];
    if (rows.every(isAfterPrevious)) return rows;
    // The filter drops repeated rows.
    return rows.sort((a, b) => sequences[a] - sequences[b]).filter(isAfterPrevious);
  };
}

/** Fills the times that GTFS allows to be blank between two timepoints. */
function interpolateTimes(times, rows, trip) {
  if (times[rows[0]] === NO_TIME || times[rows.at(-1)] === NO_TIME) {
    throw new Error(`stop_times.txt: trip "${trip.gtfsId}" has no time at its first or last stop`);
  }
  let previous = 0;
  for (let index = 1; index < rows.length; index += 1) {
    if (times[rows[index]] === NO_TIME) continue;
    for (let blank = previous + 1; blank < index; blank += 1) {
      const step = (times[rows[index]] - times[rows[previous]]) / (index - previous);
      times[rows[blank]] = times[rows[previous]] + step * (blank - previous);
    }
    previous = index;
  }
}

function getPatternKey(trip, rows, table) {
  const values = new Uint32Array(rows.length * 3);
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index];
    values[index * 3] = table.stopIndexes[row];
    values[index * 3 + 1] = table.sequences[row];
    values[index * 3 + 2] = table.headsignIndexes[row] * 4 + table.restrictions[row];
  }
  const stopsKey = Buffer.from(values.buffer).toString('latin1');
  return `${trip.routeIndex}|${trip.directionId}|${trip.headsign}|${stopsKey}`;
}

/** Returns the stop that riders see: an L platform's station, or the stop itself. */
function getPublicStop(stop, mode, stopsById) {
  const isPlatform = mode === 'rail' && stop.parentStationId !== null;
  const publicStop = isPlatform ? stopsById.get(stop.parentStationId) : stop;
  if (!publicStop)
    throw new Error(`stops.txt: stop "${stop.gtfsId}" has an unknown parent_station`);
  if (publicStop.lat === null || publicStop.lon === null) {
    throw new Error(`stops.txt: stop "${publicStop.gtfsId}" has no stop_lat or stop_lon`);
  }
  return publicStop;
}

function createPattern(members, { table, stops, routes, stopsById }) {
  const { trip } = members[0];
  const rows = Array.from(members[0].rows);
  const route = routes[trip.routeIndex];
  const gtfsStops = rows.map((row) => stops[table.stopIndexes[row]]);
  const publicStops = gtfsStops.map((stop) => getPublicStop(stop, route.mode, stopsById));
  const ownHeadsigns = rows.map((row) => table.headsigns[table.headsignIndexes[row]]);

  let headsign = ownHeadsigns.find(Boolean) ?? publicStops.at(-1).name;
  const headsigns = ownHeadsigns.map((ownHeadsign) => {
    headsign = ownHeadsign || trip.headsign || headsign;
    return cleanName(headsign, route.mode);
  });

  const tripCount = members.length;
  const times = new Int32Array(rows.length * tripCount);
  members.forEach((member, column) => {
    for (let position = 0; position < rows.length; position += 1) {
      times[position * tripCount + column] = table.times[member.rows[position]];
    }
  });

  const isAllowed = (row, restriction) => (table.restrictions[row] & restriction) === 0;
  return {
    route,
    directionId: trip.directionId,
    stopIds: publicStops.map((stop) => stop.id),
    gtfsStopIds: gtfsStops.map((stop) => stop.gtfsId),
    sequences: rows.map((row) => table.sequences[row]),
    headsigns,
    // Both agencies allow pickup at the last stop, although nothing departs from it.
    canBoard: rows.map((row, position) => position < rows.length - 1 && isAllowed(row, NO_PICKUP)),
    canAlight: rows.map((row, position) => position > 0 && isAllowed(row, NO_DROP_OFF)),
    tripCount,
    gtfsTripIds: members.map((member) => member.trip.gtfsId),
    serviceIds: members.map((member) => member.trip.serviceId),
    shapeIds: members.map((member) => member.trip.shapeId),
    times,
  };
}

/**
 * Groups the trips that serve the same stops in the same way into patterns. A pattern stores its
 * stops once, and its times as a matrix with one row a stop position and one column a trip:
 * `times[position * tripCount + column]`, in seconds from the start of the service day.
 */
export function buildPatterns({ table, trips, stops, routes }) {
  const getTripRows = groupRowsByTrip(table, trips.length);
  const membersByKey = new Map();
  trips.forEach((trip, tripIndex) => {
    const rows = getTripRows(tripIndex);
    if (rows.length < 2) return;
    interpolateTimes(table.times, rows, trip);
    const key = getPatternKey(trip, rows, table);
    appendToGroup(membersByKey, key, { trip, rows });
  });

  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  return Array.from(membersByKey.values(), (members) => {
    members.sort((a, b) => table.times[a.rows[0]] - table.times[b.rows[0]]);
    return createPattern(members, { table, stops, routes, stopsById });
  });
}
