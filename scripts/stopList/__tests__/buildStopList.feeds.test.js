import path from 'node:path';
import { importTimetable } from '../../../server/timetable/importTimetable.js';
import { createStopCatalog } from '../../../src/domain/stops/stopCatalog.js';
import { buildStopList } from '../buildStopList.js';

const importFeed = (agencyId, fileName) =>
  importTimetable({
    agencyId,
    zipPath: path.join(process.env.FEED_DATA_DIRECTORY, 'gtfs', agencyId, fileName),
  });

let catalog;

beforeAll(async () => {
  const cta = await importFeed('cta', 'full-size-partly-synthetic.zip');
  const metra = await importFeed('metra', 'schedule-2026-12.zip');
  catalog = createStopCatalog(JSON.parse(JSON.stringify(buildStopList({ cta, metra }))));
});

test('108 of the 143 L stations are step-free', () => {
  const stations = catalog.stations.filter(({ mode }) => mode === 'rail');

  expect(stations).toHaveLength(143);
  expect(stations.filter(({ stepFree }) => stepFree)).toHaveLength(108);
});

test('a station has the lines of all its platforms, in the order of CTA signs', () => {
  expect(catalog.getStop('cta:40380')).toMatchObject({
    name: 'Clark/Lake',
    routeIds: ['cta:Blue', 'cta:Brn', 'cta:G', 'cta:Org', 'cta:P', 'cta:Pink'],
  });
});

test('a bus stop has the direction of its description', () => {
  expect(catalog.getStop('cta:2357')).toMatchObject({
    name: 'State & Balbo',
    direction: 'Northbound',
  });
});

test('a Metra station has its clean name and fare zone', () => {
  expect(catalog.getStop('metra:OTC')).toMatchObject({
    name: 'Ogilvie',
    fareZone: 1,
    stepFree: true,
  });
});

test.each([
  ['unknown access', 'metra:GLADSTONEP', null],
  ['partial access', 'metra:RIVERSIDE', null],
  ['access that the feed omits', 'metra:CICERO', true],
])('a Metra station with %s (%s) has stepFree %s', (_description, stopId, expectedStepFree) => {
  expect(catalog.getStop(stopId).stepFree).toBe(expectedStepFree);
});

test.each([
  ['a platform', 'cta:30074'],
  ['a station with no trips', 'metra:RAVINIAPK'],
])('%s is not listed', (_description, stopId) => {
  expect(catalog.getStop(stopId)).toBeUndefined();
});

test('bus routes are in numeric order whatever their prefix', () => {
  const names = catalog.routes.map(({ shortName }) => shortName);

  expect(names.filter((name) => ['8', '8A', '9', 'X9', '12', 'J14'].includes(name))).toEqual([
    '8',
    '8A',
    '9',
    'X9',
    '12',
    'J14',
  ]);
});
