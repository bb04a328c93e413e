import { parseNumber } from './parseTables.js';
import { parseGtfsTime } from './serviceDates.js';

export const NO_TIME = -1;
export const NO_PICKUP = 1;
export const NO_DROP_OFF = 2;

/**
 * Holds CTA's 6 million rows without growing. Pages that are never written take no memory, and the
 * allocator returns blocks this large to the system, where it would keep smaller ones.
 */
const INITIAL_CAPACITY = 9_000_000;

/** A stray row is no reason to refuse a feed, but many mean that its files do not belong together. */
const MAX_SKIPPED_FRACTION = 0.01;

/** Remembers the last result, since consecutive rows nearly always share their trip and headsign. */
function memoizeLast(getValue) {
  let lastText;
  let lastValue;
  return (text) => {
    if (text !== lastText) {
      lastText = text;
      lastValue = getValue(text);
    }
    return lastValue;
  };
}

function parseTime(text) {
  if (text === '') return NO_TIME;
  const seconds = parseGtfsTime(text.trim());
  if (seconds === null) throw new Error(`the time "${text}" is not HH:MM:SS`);
  return seconds;
}

/** Reads pickup_type or drop_off_type. Types 2 and 3, such as a flag stop, are served on request. */
function isUnavailable(type) {
  if (type === '0' || type === '') return false;
  if (!/^\s*[0-3]?\s*$/.test(type))
    throw new Error(`the pickup or drop-off type "${type}" is not 0 to 3`);
  return type.trim() === '1';
}

function parseSequence(text) {
  const sequence = parseNumber(text, 'stop_sequence');
  if (sequence >>> 0 !== sequence) {
    throw new Error(`stop_sequence "${text}" is not a non-negative integer`);
  }
  return sequence;
}

function createTable(capacity, previousTable = {}) {
  const table = {
    tripIndexes: new Uint32Array(capacity),
    stopIndexes: new Uint32Array(capacity),
    sequences: new Uint32Array(capacity),
    times: new Int32Array(capacity),
    headsignIndexes: new Uint32Array(capacity),
    restrictions: new Uint8Array(capacity),
  };
  for (const [name, column] of Object.entries(previousTable)) table[name].set(column);
  return table;
}

function createIndexLookup(records) {
  const indexes = new Map(records.map(({ gtfsId }, index) => [gtfsId, index]));
  return (gtfsId) => indexes.get(gtfsId) ?? indexes.get(gtfsId.trim());
}

/**
 * Streams stop_times.txt into one typed array a column, in file order. A row that names an unknown
 * trip or stop is skipped and counted.
 */
export async function parseStopTimes(archive, { trips, stops }) {
  const getTripIndex = memoizeLast(createIndexLookup(trips));
  const getStopIndex = createIndexLookup(stops);
  const headsignIndexes = new Map();
  const getHeadsignIndex = memoizeLast((text) => {
    const headsign = text.trim();
    if (!headsignIndexes.has(headsign)) headsignIndexes.set(headsign, headsignIndexes.size);
    return headsignIndexes.get(headsign);
  });
  let table = createTable(INITIAL_CAPACITY);
  let rowCount = 0;
  let skippedRowCount = 0;
  let firstSkippedRow = null;

  const requiredColumns = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
  await archive.readRows('stop_times.txt', requiredColumns, (columns) => {
    const getOptional = (row, index) => (index === undefined ? '' : row[index]);
    return (row) => {
      const tripIndex = getTripIndex(row[columns.trip_id]);
      const stopIndex = getStopIndex(row[columns.stop_id]);
      if (tripIndex === undefined || stopIndex === undefined) {
        skippedRowCount += 1;
        firstSkippedRow ??= row;
        return;
      }

      if (rowCount === table.times.length) table = createTable(rowCount * 2, table);
      table.tripIndexes[rowCount] = tripIndex;
      table.stopIndexes[rowCount] = stopIndex;
      table.sequences[rowCount] = parseSequence(row[columns.stop_sequence]);
      table.times[rowCount] = parseTime(row[columns.departure_time] || row[columns.arrival_time]);
      table.headsignIndexes[rowCount] = getHeadsignIndex(getOptional(row, columns.stop_headsign));
      table.restrictions[rowCount] =
        (isUnavailable(getOptional(row, columns.pickup_type)) ? NO_PICKUP : 0) |
        (isUnavailable(getOptional(row, columns.drop_off_type)) ? NO_DROP_OFF : 0);
      rowCount += 1;
    };
  });

  if (skippedRowCount > rowCount * MAX_SKIPPED_FRACTION) {
    throw new Error(
      `stop_times.txt: ${skippedRowCount} rows name an unknown trip_id or stop_id, such as "${firstSkippedRow}"`,
    );
  }
  return { ...table, headsigns: [...headsignIndexes.keys()], rowCount, skippedRowCount };
}
