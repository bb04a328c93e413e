// The expected times were worked out from the feeds' calendar, trips and stop_times rows.
import { getActiveTrips, getTripId } from '../timetable/tripReaders.js';
import { getZipPath } from './support/realFeeds.js';
import { cleanUp, startTestServer } from './support/testServer.js';

let api;
beforeAll(async () => {
  const env = {
    CTA_GTFS_SOURCE: getZipPath('cta/full-size-partly-synthetic'),
    METRA_GTFS_SOURCE: getZipPath('metra/schedule-2026-12'),
  };
  api = await startTestServer({ env });
});
afterAll(cleanUp);

const formatTime = (isoTime) =>
  new Date(isoTime).toLocaleTimeString('en-GB', { timeZone: 'America/Chicago' });

async function listDepartures(stopId, time, date) {
  api.setTime(time, date);
  return (await api.getDepartures(stopId)).map(
    ({ scheduledAt, trainNumber, routeId, headsign }) =>
      `${formatTime(scheduledAt)} ${trainNumber ?? routeId} ${headsign}`,
  );
}

test('every stop_times row is imported', () => {
  const { getTimetable } = api.server.timetableStore;

  expect(getTimetable('cta')).toMatchObject({ stopTimeCount: 2_691_895, skippedRowCount: 0 });
  expect(getTimetable('metra')).toMatchObject({ stopTimeCount: 69_913, skippedRowCount: 0 });
});

test('Naperville on a weekday morning', async () => {
  expect(await listDepartures('metra:NAPERVILLE', '07:00')).toEqual([
    '07:02:00 1306 Union Station',
    '07:04:00 1205 Aurora',
    '07:17:00 1228 Union Station',
    '07:32:00 1230 Union Station',
    '07:34:00 1211 Aurora',
    '07:41:00 1242 Union Station',
    '07:47:00 1236 Union Station',
  ]);
});

test('Naperville on Christmas Day has the Sunday trains', async () => {
  expect(await listDepartures('metra:NAPERVILLE', '07:00', '2026-12-25')).toEqual([
    '07:16:00 2004 Union Station',
    '07:35:00 2001 Aurora',
  ]);
});

test("Union Station after midnight has yesterday's last trains and no arrivals", async () => {
  expect(await listDepartures('metra:CUS', '00:15')).toEqual([
    '00:32:00 2159 Fox Lake',
    '00:33:00 1295 Aurora',
  ]);
});

test('Belmont at night has both lines, and one Brown Line train before and after the Loop', async () => {
  expect(await listDepartures('cta:41320', '01:30')).toEqual([
    '01:32:30 cta:Brn Loop',
    '01:33:00 cta:Brn Kimball',
    '01:34:00 cta:Red Howard',
    '01:36:00 cta:Red 95th/Dan Ryan',
    '01:47:30 cta:Brn Loop',
    '01:48:00 cta:Brn Kimball',
    '01:49:00 cta:Red Howard',
    '01:51:00 cta:Red 95th/Dan Ryan',
    '02:03:00 cta:Brn Kimball',
    '02:04:00 cta:Red Howard',
    '02:06:00 cta:Red 95th/Dan Ryan',
    '02:18:00 cta:Brn Kimball',
    '02:19:00 cta:Red Howard',
    '02:21:00 cta:Red 95th/Dan Ryan',
  ]);
});

test('Addison at midnight has trains of both service dates', async () => {
  const departures = await listDepartures('cta:41420', '00:00');

  expect(
    departures.filter((text) => text.endsWith('Howard')).map((text) => text.slice(0, 8)),
  ).toEqual([
    '00:01:30',
    '00:09:00',
    '00:16:30',
    '00:24:00',
    '00:31:30',
    '00:39:30',
    '00:47:30',
    '00:55:30',
  ]);
});

test('bus 50 in the morning rush', async () => {
  const times = [
    '08:03:11',
    '08:14:11',
    '08:25:11',
    '08:33:41',
    '08:41:41',
    '08:49:41',
    '08:57:41',
  ];

  expect(await listDepartures('cta:8913', '08:00')).toEqual(
    times.map((time) => `${time} cta:50 Ashland/Clark`),
  );
});

test('King Drive has no outbound boarding', async () => {
  expect(await listDepartures('cta:41140', '12:00')).toEqual([
    '12:10:00 cta:G Harlem/Lake',
    '12:30:00 cta:G Harlem/Lake',
    '12:50:00 cta:G Harlem/Lake',
  ]);
});

test.each(['cta', 'metra'])(
  'every %s trip of a weekday has its own id, which finds it',
  (agencyId) => {
    const timetable = api.server.timetableStore.getTimetable(agencyId);

    const mismatches = getActiveTrips(timetable, '2027-01-12').filter((trip) => {
      const instance = timetable.getInstance(getTripId(timetable, trip, '2027-01-12'));
      return instance.pattern !== trip.pattern || instance.column !== trip.column;
    });

    expect(mismatches).toEqual([]);
  },
);

test('no station name keeps a line suffix', () => {
  const stations = api.server.timetableStore
    .getTimetable('cta')
    .stops.filter(({ locationType }) => locationType === 1);

  expect(stations).toHaveLength(143);
  expect(
    stations.filter(({ name }) => /Red|Blue|Brown|Green|Orange|Pink|Purple|Subway/.test(name)),
  ).toEqual([]);
});
