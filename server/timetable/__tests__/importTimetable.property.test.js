import fc from 'fast-check';
import { createBusTrip, createCtaTables } from '../../__tests__/support/fixtures.js';
import { formatCsv } from '../../__tests__/support/gtfsZip.js';
import { cleanUp } from '../../__tests__/support/testServer.js';
import { importTables, summarizeTimetable } from './support.js';

afterEach(cleanUp);

const headsign = fc.constantFrom('Loop', 'Howard, via Clark', 'The "Mart"', 'Café');

const trip = fc.record({
  startMinute: fc.nat(27 * 60),
  stopIds: fc.array(fc.constantFrom('1', '2', '3', '4', '5', '9'), { minLength: 2, maxLength: 8 }),
  headsign,
  noPickupStopId: fc.constantFrom('1', '3', null),
});

function createTables(trips) {
  const busTrips = trips.map(({ startMinute, stopIds }, index) =>
    createBusTrip(`trip${index}`, `00:${startMinute}`, { stopIds }),
  );
  busTrips.forEach(({ stopTimes }, index) => {
    for (const row of stopTimes) {
      row.stop_headsign = trips[index].headsign;
      row.pickup_type = Number(row.stop_id === trips[index].noPickupStopId);
    }
  });
  return createCtaTables(busTrips);
}

const feed = fc.array(trip, { minLength: 1, maxLength: 12 }).chain((trips) => {
  const tables = createTables(trips);
  return fc.record({
    trips: fc.constant(trips),
    rows: fc.shuffledSubarray(tables.stop_times, { minLength: tables.stop_times.length }),
    format: fc.record({
      separator: fc.constantFrom(',', ', '),
      lineBreak: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    }),
  });
});

test('every trip reads back as written, in any row order and spelling, with a unique id', async () => {
  const property = fc.asyncProperty(feed, async ({ trips, rows, format }) => {
    const timetable = await importTables({
      ...createTables(trips),
      stop_times: formatCsv(rows, format),
    });
    const importedTrips = summarizeTimetable(timetable).trips;

    trips.forEach(({ startMinute, stopIds, headsign: expectedHeadsign, noPickupStopId }, index) => {
      const expectedStopTimes = stopIds.map((stopId, position) => ({
        stopId: `cta:${stopId}`,
        seconds: (startMinute + position * 10) * 60,
        headsign: expectedHeadsign,
        canBoard: stopId !== noPickupStopId && position < stopIds.length - 1,
      }));
      expect(importedTrips[`trip${index}`].stopTimes).toMatchObject(expectedStopTimes);
    });
    expect(new Set(Object.values(importedTrips).map(({ id }) => id)).size).toBe(trips.length);
  });

  await fc.assert(property, { seed: 312, numRuns: 60 });
});
