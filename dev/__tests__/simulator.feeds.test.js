import path from 'node:path';

import { importTimetable } from '../../server/timetable/importTimetable.js';
import { MINUTE_MS } from '../../src/config/constants.js';
import { getDistanceMeters } from '../../src/utils/geometry.js';
import { METRA_LINES } from '../sample/metraLines.js';
import { RAIL_TRACKS } from '../sample/railTracks.js';
import { locateVehicle } from '../simulator/locateVehicle.js';
import { simulateTrips } from '../simulator/simulateTrips.js';
import { startTestServer, STOP_IDS, WEEKDAY_MORNING } from './support/devServer.js';

const getFeedPath = (name) => path.join(process.env.FEED_DATA_DIRECTORY, 'gtfs', name);

const ZIP_PATHS = {
  cta: getFeedPath('cta/full-size-partly-synthetic.zip'),
  metra: getFeedPath('metra/schedule-2026-12.zip'),
};

const SAMPLE_TRACKS = {
  cta: Object.values(RAIL_TRACKS),
  metra: METRA_LINES.map(({ track }) => track),
};

describe.each(['cta', 'metra'])('the real %s timetable', (agencyId) => {
  let timetable;

  beforeAll(async () => {
    timetable = await importTimetable({ agencyId, zipPath: ZIP_PATHS[agencyId] });
  });

  test('has each sample station under the same id, within 300 m', () => {
    const isMisplaced = (station) => {
      const realStation = timetable.getStop(`${agencyId}:${station.id}`);
      return !realStation || getDistanceMeters(station, realStation) > 300;
    };
    const stations = SAMPLE_TRACKS[agencyId].flat().filter(({ id }) => id);

    expect(stations.filter(isMisplaced)).toEqual([]);
  });

  test('puts 99% of simulated vehicles within 150 m of a stop at its time', () => {
    const state = { events: [], hasEverydayDelays: true };
    const errorsMeters = simulateTrips({ timetable, state, now: WEEKDAY_MORNING }).map((trip) => {
      const position = Math.floor((trip.times.length - 1) * 0.75);
      const { latitude, longitude } = locateVehicle(timetable, trip, trip.times[position] - 1);
      const stop = timetable.getStop(trip.pattern.stopIds[position]);
      return getDistanceMeters({ lat: latitude, lon: longitude }, stop);
    });

    const closeCount = errorsMeters.filter((meters) => meters < 150).length;
    expect(closeCount / errorsMeters.length).toBeGreaterThan(0.99);
  });
});

describe('the dev server on the real timetables', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer({
      env: { CTA_GTFS_SOURCE: ZIP_PATHS.cta, METRA_GTFS_SOURCE: ZIP_PATHS.metra },
    });
  });

  afterAll(() => server.stop());

  test.each([STOP_IDS.belmont, 'metra:NAPERVILLE'])('has live trains at %s', async (stopId) => {
    const [{ tripId, realtime }] = await server.fetchDepartures(stopId);

    expect(realtime).toBe(true);
    expect(await server.fetchVehicle(tripId)).toMatchObject({ tripId });
  });

  test('moves a train past its stop', async () => {
    const [{ tripId, sequence }] = await server.fetchDepartures(STOP_IDS.belmont);

    await server.control.advanceClock(10 * MINUTE_MS);

    expect(await server.fetchStopTimes(tripId)).toContainEqual(
      expect.objectContaining({ sequence, passed: true }),
    );
  });
});
