import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createBusTrip, createCtaTables } from '../../__tests__/support/fixtures.js';
import { createGtfsZip, formatCsv } from '../../__tests__/support/gtfsZip.js';
import { cleanUp, createTemporaryDirectory } from '../../__tests__/support/testServer.js';
import { MAX_UNPACKED_BYTES, MAX_ZIP_BYTES } from '../gtfsArchive.js';
import { importTimetable } from '../importTimetable.js';
import { getTrainNumber } from '../metraTrains.js';
import { cleanName } from '../names.js';
import { importTables, summarizeTimetable } from './support.js';

afterEach(cleanUp);

const mapTables = (tables, transform) =>
  Object.fromEntries(Object.entries(tables).map(([name, records]) => [name, transform(records)]));
const reverseColumns = (record) => Object.fromEntries(Object.entries(record).reverse());
const quote = (value) => `"${value}"`;

async function importBusStopTimes(stopColumns) {
  const timetable = await importTables(
    createCtaTables([createBusTrip('bus', '12:00', { stopColumns })]),
  );
  return summarizeTimetable(timetable).trips.bus.stopTimes;
}

describe('spelling', () => {
  // Enough trips that stop_times.txt spans several stream chunks.
  const tables = createCtaTables(
    Array.from({ length: 300 }, (_, index) => createBusTrip(`bus${index}`, `05:${index}`)),
  );

  test.each([
    ['a byte order mark', (records) => `\uFEFF${formatCsv(records)}`],
    [
      'a byte order mark before a quote',
      (records) => `\uFEFF${formatCsv(records, { formatValue: quote })}`,
    ],
    ['LF line ends', (records) => formatCsv(records, { lineBreak: '\n' })],
    ['CR line ends', (records) => formatCsv(records, { lineBreak: '\r' })],
    [
      'CRLF after the header only',
      (records) => formatCsv(records, { lineBreak: '\n' }).replace('\n', '\r\n'),
    ],
    [
      'LF after the header only',
      (records) => formatCsv(records, { formatValue: quote }).replace('\r\n', '\n'),
    ],
    ['no final line end', (records) => formatCsv(records).trimEnd()],
    ['every value quoted', (records) => formatCsv(records, { formatValue: quote })],
    ['spaces after commas', (records) => formatCsv(records, { separator: ',  ' })],
    [
      'spaces around quoted values',
      (records) => formatCsv(records, { separator: ' , ', formatValue: quote }),
    ],
    ['blank rows', (records) => `\r\n${formatCsv(records, { lineBreak: '\r\n\r\n' })}`],
    ['rows of spaces', (records) => formatCsv(records, { lineBreak: '\n  \n' })],
    ['rows of commas', (records) => formatCsv([{}, ...records, {}])],
    ['reordered columns', (records) => records.map(reverseColumns)],
    ['an unknown column', (records) => records.map((record) => ({ notice: 'a, "b"', ...record }))],
    ['reversed rows', (records) => records.toReversed()],
  ])('a feed with %s gives the same timetable', async (_name, transform) => {
    const expected = summarizeTimetable(await importTables(tables));

    expect(summarizeTimetable(await importTables(mapTables(tables, transform)))).toEqual(expected);
  });

  test('a feed zipped inside a directory gives the same timetable', async () => {
    const nested = Object.fromEntries(
      Object.entries(tables).map(([name, table]) => [`gtfs/${name}`, table]),
    );

    expect(summarizeTimetable(await importTables(nested))).toEqual(
      summarizeTimetable(await importTables(tables)),
    );
  });

  test('a repeated stop_times row counts once', async () => {
    const repeated = { ...tables, stop_times: [...tables.stop_times, tables.stop_times[1]] };

    expect(summarizeTimetable(await importTables(repeated)).trips.bus0.stopTimes).toHaveLength(5);
  });
});

describe('stop times', () => {
  test('a time can have a one-digit hour', async () => {
    const [first] = await importBusStopTimes({ 1: { departure_time: '9:05:01' } });

    expect(first.seconds).toBe(32_701);
  });

  test('a blank time between timepoints is interpolated', async () => {
    const blank = { arrival_time: '', departure_time: '' };

    const stopTimes = await importBusStopTimes({ 2: blank, 3: blank });

    expect(stopTimes.map(({ seconds }) => seconds)).toEqual([
      43_200, 43_800, 44_400, 45_000, 45_600,
    ]);
  });

  test("a blank headsign takes the previous stop's", async () => {
    const stopTimes = await importBusStopTimes({
      2: { stop_headsign: 'Loop' },
      3: { stop_headsign: '' },
    });

    expect(stopTimes[2].headsign).toBe('Loop');
  });

  test('a stray row with an unknown stop is skipped and counted', async () => {
    const stopIds = [...Array(50).fill(['1', '2']).flat(), '404'];

    const timetable = await importTables(
      createCtaTables([createBusTrip('bus', '00:00', { stopIds })]),
    );

    expect(timetable).toMatchObject({ stopTimeCount: 100, skippedRowCount: 1 });
  });
});

describe('refusals', () => {
  const tables = createCtaTables();
  const { stop_times: stopTimes, ...withoutStopTimes } = tables;

  async function importBytes(bytes, fileSize = bytes.length) {
    const zipPath = path.join(await createTemporaryDirectory(), 'gtfs.zip');
    await writeFile(zipPath, bytes);
    await truncate(zipPath, fileSize);
    return importTimetable({ agencyId: 'cta', zipPath });
  }

  test.each([
    ['The GTFS zip has no stop_times.txt', withoutStopTimes],
    ['The GTFS feed has no trips', createCtaTables([])],
    ['stop_times.txt: 5 rows name an unknown trip_id', { ...tables, trips: tables.trips.slice(1) }],
    [
      'stops.txt: stop "1" has no stop_lat',
      { ...tables, stops: tables.stops.with(0, { ...tables.stops[0], stop_lat: '' }) },
    ],
    [
      'stops.txt: stop "30001" has an unknown parent_station',
      { ...tables, stops: tables.stops.filter((stop) => stop.stop_id !== '40001') },
    ],
    ['No trip has a service_id with a service date', { ...tables, calendar: '' }],
    [
      'stops.txt: the first line is not a comma-separated header with stop_id',
      { ...tables, stops: formatCsv(tables.stops, { separator: ';' }) },
    ],
    [
      'stop_times.txt: the time "noon" is not HH:MM:SS',
      { ...tables, stop_times: [{ ...stopTimes[0], departure_time: 'noon' }] },
    ],
    [
      'stop_times.txt: the row "bus1,12:00:00" has fewer than 7 columns',
      { ...tables, stop_times: formatCsv(stopTimes).replace('\r\n', '\r\nbus1,12:00:00\r\n') },
    ],
    [
      'calendar.txt: end_date "20270230" is not YYYYMMDD',
      { ...tables, calendar: [{ ...tables.calendar[0], end_date: '20270230' }] },
    ],
    [
      'frequencies.txt: frequency-based trips are not supported',
      { ...tables, frequencies: [{ trip_id: 'bus1', headway_secs: 600 }] },
    ],
  ])('%s', async (message, invalidTables) => {
    await expect(importTables(invalidTables)).rejects.toThrow(message);
  });

  test('a zip past the size limit is refused before it is read', async () => {
    await expect(importBytes(Buffer.alloc(1), MAX_ZIP_BYTES + 1)).rejects.toThrow(
      `the maximum is ${MAX_ZIP_BYTES}`,
    );
  });

  test('a zip that would unpack past the size limit is refused before it is inflated', async () => {
    const bytes = await createGtfsZip(tables);
    const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02', 0, 'latin1') + 24;
    bytes.writeUInt32LE(MAX_UNPACKED_BYTES + 1, uncompressedSizeOffset);

    await expect(importBytes(bytes)).rejects.toThrow(`the maximum is ${MAX_UNPACKED_BYTES}`);
  });
});

test.each([
  ['Belmont (Red/Brown/Purple)', 'rail', 'Belmont'],
  ['Austin-Blue', 'rail', 'Austin'],
  ['Lake (Subway)', 'rail', 'Lake'],
  ["Western (Blue - O'Hare Branch)", 'rail', "Western (O'Hare Branch)"],
  ['Sox-35th', 'rail', 'Sox-35th'],
  ['Chicago OTC', 'commuter', 'Ogilvie'],
  ['Lake Forest.', 'commuter', 'Lake Forest'],
  ['Main St.', 'commuter', 'Main St.'],
  ['Berwyn &  Broadway (Red Line) ', 'bus', 'Berwyn & Broadway (Red Line)'],
])('the name "%s" (%s) is cleaned to "%s"', (name, mode, expected) => {
  expect(cleanName(name, mode)).toBe(expected);
});

test.each([
  ['BNSF_BN1200_V4_A', '1200'],
  ['UP-NW_UNW672_V3_AA', '672'],
  ['BNSF_1200_8_2009_5682524', '1200'],
  ['MD-N_MNNX01_V1_B', 'NX01'],
  ['ME_BX02_V6_B', 'BX02'],
  ['unexpected', null],
])('the train number of %s is %s', (gtfsTripId, expected) => {
  expect(getTrainNumber(gtfsTripId)).toBe(expected);
});
