// The recordings are older than the timetables, so some tests extend the calendars backwards.
import { getZipPath, readBackdatedTables, readRecording } from './support/realFeeds.js';
import { cleanUp, FEED_PATHS, startTestServer } from './support/testServer.js';

const CTA_RECORDINGS = {
  ctaTrips: 'cta-gtfs-realtime/trip_updates_2026-12-04.pb',
  ctaPositions: 'cta-gtfs-realtime/vehicle_positions_2026-12-04.pb',
};
const CTA_RECORDED_AT = Date.parse('2026-12-04T19:56:00Z');

afterAll(cleanUp);

async function startWithRecordings(recordings, options) {
  const api = await startTestServer(options);
  for (const [feedName, fileName] of Object.entries(recordings)) {
    api.upstream.setResponse(FEED_PATHS[feedName], await readRecording(fileName));
  }
  await api.server.pollFeeds();
  return api;
}

describe('CTA L', () => {
  const GREEN_TRIP_ID = 'cta:20261204:G:30140:47280';
  let api;
  beforeAll(async () => {
    const cta = await readBackdatedTables('cta/rail-2026-12', '20261201');
    api = await startWithRecordings(CTA_RECORDINGS, { cta, now: CTA_RECORDED_AT });
  });

  test('a Green Line update with no stop_sequence is merged at its station', async () => {
    expect(await api.getDepartures('cta:40030')).toContainEqual(
      expect.objectContaining({
        tripId: GREEN_TRIP_ID,
        headsign: 'Harlem/Lake',
        scheduledAt: '2026-12-04T19:53:00.000Z',
        predictedAt: '2026-12-04T19:56:14.000Z',
        vehicleId: '007',
      }),
    );
  });

  test('that train has passed the 20 stops before Pulaski', async () => {
    const { stopTimes } = await api.getTrip(GREEN_TRIP_ID);

    expect(stopTimes.find(({ passed }) => !passed)).toMatchObject({
      sequence: 21,
      stopName: 'Pulaski',
    });
  });

  test('its position has no bearing', async () => {
    expect(await api.getVehicle(GREEN_TRIP_ID)).toMatchObject({
      lat: 41.884903,
      lon: -87.716522,
      bearing: null,
    });
  });

  test('the cancelled Blue Line trip is cancelled', async () => {
    expect((await api.getTrip('cta:20261204:Blue:30172:45360')).cancelled).toBe(true);
  });
});

test('a detoured J14 bus that the timetable lacks is still shown', async () => {
  const env = { CTA_GTFS_SOURCE: getZipPath('cta/full-size-partly-synthetic') };
  const api = await startWithRecordings(CTA_RECORDINGS, { env, now: CTA_RECORDED_AT });

  expect(await api.getDepartures('cta:5229')).toMatchObject([
    {
      routeId: 'cta:J14',
      vehicleId: '4311',
      scheduledAt: '2026-12-04T19:59:36.000Z',
      predictedAt: '2026-12-04T19:59:36.000Z',
    },
  ]);
});

test("CTA's missing-key response is reported, not decoded", async () => {
  const api = await startWithRecordings({ ctaTrips: 'cta-gtfs-realtime/error_missing_key.xml' });

  expect((await api.getBody('/health')).agencies.cta.tripUpdates.lastError).toMatch('errCd 100');
});

test("Metra's cancellations join by train number when the calendar suffix differs", async () => {
  const api = await startWithRecordings(
    { metraTrips: 'metra/trip_updates_cancelled_2026-06-10.pb' },
    {
      env: { METRA_GTFS_SOURCE: getZipPath('metra/schedule-2026-12') },
      now: Date.parse('2026-06-10T22:58:48Z'),
    },
  );

  for (const tripId of ['metra:20260610:MD-N:2141', 'metra:20260610:BNSF:1269']) {
    expect((await api.getTrip(tripId)).cancelled).toBe(true);
  }
});

describe('a complete Metra feed', () => {
  let api;
  beforeAll(async () => {
    const recordings = {
      metraTrips: 'metra/trip_updates_retired_api_2025-10-20.converted.pb',
      metraPositions: 'metra/positions_retired_api_2025-10-20.converted.pb',
    };
    const metra = await readBackdatedTables('metra/schedule-2026-12', '20251001');
    api = await startWithRecordings(recordings, { metra, now: Date.parse('2025-10-21T02:06:44Z') });
  });

  test('train 2252 is late at Bensenville by its predicted time, although its delay field is 0', async () => {
    const [departure] = await api.getDepartures('metra:BENSENVIL');

    expect(departure).toMatchObject({
      trainNumber: '2252',
      scheduledAt: '2025-10-21T02:04:00.000Z',
      predictedAt: '2025-10-21T02:07:28.000Z',
    });
  });

  test('train 2252 has passed Wood Dale and has a position', async () => {
    const tripId = 'metra:20251020:MD-W:2252';

    expect((await api.getTrip(tripId)).stopTimes.findLast(({ passed }) => passed).stopName).toBe(
      'Wood Dale',
    );
    expect(await api.getVehicle(tripId)).toMatchObject({ vehicleId: '8532', bearing: 116 });
  });
});
