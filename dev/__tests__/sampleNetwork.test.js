import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildStopList } from '../../scripts/stopList/buildStopList.js';
import { importTimetable } from '../../server/timetable/importTimetable.js';
import { getStopTimes, getTrips } from '../../server/timetable/tripReaders.js';
import { createStopCatalog } from '../../src/domain/stops/stopCatalog.js';
import { getDistanceMeters } from '../../src/utils/geometry.js';
import { PLACES } from '../sample/places.js';
import { writeSampleFeeds } from '../sample/writeSampleFeeds.js';
import { STOP_IDS } from './support/devServer.js';

let outputDirectory;
let cta;
let metra;
let catalog;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'catch312-test-'));
  const feeds = await writeSampleFeeds({ outputDirectory, now: Date.parse('2031-12-31T12:00Z') });
  cta = await importTimetable({ agencyId: 'cta', zipPath: feeds.ctaZipPath });
  metra = await importTimetable({ agencyId: 'metra', zipPath: feeds.metraZipPath });
  catalog = createStopCatalog(buildStopList({ cta, metra }));
});

afterAll(() => rm(outputDirectory, { recursive: true }));

const countRoutes = (mode) => catalog.routes.filter((route) => route.mode === mode).length;

test('the importer accepts every row', () => {
  expect([cta.skippedRowCount, metra.skippedRowCount]).toEqual([0, 0]);
});

test('the network has eight L lines, four Metra lines and eleven bus routes', () => {
  expect(['rail', 'commuter', 'bus'].map(countRoutes)).toEqual([8, 4, 11]);
});

test('108 of the 143 L stations are step-free', () => {
  const stations = catalog.stations.filter(({ mode }) => mode === 'rail');

  expect(stations).toHaveLength(143);
  expect(stations.filter(({ stepFree }) => stepFree)).toHaveLength(108);
});

test.each(['2031-12-31', '2032-01-01', '2032-02-29'])('there is service on %s', (date) => {
  expect([cta.hasServiceOn(date), metra.hasServiceOn(date)]).toEqual([true, true]);
});

test('every route starts a trip in every hour of the day', () => {
  const hoursByRouteId = new Map(catalog.routes.map(({ id }) => [id, new Set()]));
  for (const { route, startSeconds } of [...getTrips(cta), ...getTrips(metra)]) {
    hoursByRouteId.get(route.id).add(Math.floor(startSeconds / 3600));
  }

  expect([...hoursByRouteId].filter(([, hours]) => hours.size < 24)).toEqual([]);
});

test('each trip reaches each stop later than the one before', () => {
  const hasIncreasingTimes = (trip) =>
    getStopTimes(trip).every(
      ({ seconds }, index, stopTimes) => index === 0 || seconds > stopTimes[index - 1].seconds,
    );

  expect([...getTrips(cta), ...getTrips(metra)].every(hasIncreasingTimes)).toBe(true);
});

test.each([
  ['cta:Brn', 'Washington/Wells', 'Kimball'],
  ['cta:Org', 'Harold Washington Library', 'Midway'],
  ['cta:Pink', 'Clark/Lake', '54th/Cermak'],
])('%s changes its headsign on entering the Loop at %s', (routeId, stationName, headsign) => {
  const [{ stopIds, headsigns }] = cta.getRoutePatterns(routeId);
  const position = headsigns.indexOf(headsign);

  expect(headsigns[position - 1]).toBe('Loop');
  expect(cta.getStop(stopIds[position]).name).toBe(stationName);
});

test('a Loop round trip repeats a station but never a platform', () => {
  const [{ stopIds, gtfsStopIds }] = cta.getRoutePatterns('cta:Brn');

  expect(stopIds.filter((stopId) => stopId === STOP_IDS.belmont)).toHaveLength(2);
  expect(new Set(gtfsStopIds).size).toBe(gtfsStopIds.length);
});

test('every stop lies on its shape', () => {
  const offsetsMeters = [cta, metra].flatMap((timetable) =>
    timetable.patterns.flatMap(({ stopIds, shapeIds }) => {
      const shape = timetable.getShape(shapeIds[0]);
      return stopIds.map((stopId) =>
        Math.min(...shape.map((point) => getDistanceMeters(point, timetable.getStop(stopId)))),
      );
    }),
  );

  expect(Math.max(...offsetsMeters)).toBeLessThan(25);
});

test('the default rider is near Belmont station and both directions of the 22 and the 77', () => {
  const stops = catalog.findStopsWithin(PLACES.clarkAndBelmont, 250).map(({ stop }) => stop);

  expect(stops.map(({ name, direction }) => `${name} ${direction ?? ''}`.trim())).toEqual(
    expect.arrayContaining([
      'Belmont',
      'Clark & Belmont Northbound',
      'Clark & Belmont Southbound',
      'Belmont & Clark Eastbound',
      'Belmont & Clark Westbound',
    ]),
  );
});
