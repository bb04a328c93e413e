import path from 'node:path';
import { importTimetable } from '../../../server/timetable/importTimetable.js';
import { findStepFreeAlternatives } from '../../../src/domain/stops/stepFree.js';
import { createStopCatalog } from '../../../src/domain/stops/stopCatalog.js';
import {
  findCloseStops,
  findTransfers,
  STATION_PAIRS,
} from '../../../src/domain/stops/transfers.js';
import { buildStopList } from '../buildStopList.js';

const MAX_PAIR_DISTANCE_METERS = 500;

const getZipPath = (relativePath) =>
  path.join(process.env.FEED_DATA_DIRECTORY, 'gtfs', relativePath);

let catalog;

beforeAll(async () => {
  const cta = await importTimetable({
    agencyId: 'cta',
    zipPath: getZipPath('cta/rail-2026-12.zip'),
  });
  const metra = await importTimetable({
    agencyId: 'metra',
    zipPath: getZipPath('metra/schedule-2026-12.zip'),
  });
  catalog = createStopCatalog(buildStopList({ cta, metra }));
});

test.each(STATION_PAIRS)('%s is within 500 m of %s', (stopId, pairedStopId) => {
  const closeStopIds = findCloseStops(catalog, catalog.getStop(stopId))
    .filter(({ distanceMeters }) => distanceMeters < MAX_PAIR_DISTANCE_METERS)
    .map(({ stop }) => stop.id);

  expect(closeStopIds).toContain(pairedStopId);
});

test('the alternatives to Western on the Brown Line are its neighbors', () => {
  const alternatives = findStepFreeAlternatives({
    catalog,
    stop: catalog.getStop('cta:41480'),
    outages: new Map(),
  });

  expect(alternatives.map(({ name }) => name)).toEqual(['Rockwell', 'Damen']);
});

test.each([
  ['Lake (Red)', 'cta:41660', ['Blue', 'Brn', 'Grn', 'Org', 'Pink', 'Pur', 'ME']],
  ['Monroe (Red)', 'cta:41090', []],
  ['Jackson (Red)', 'cta:40560', ['Blue', 'Brn', 'Org', 'Pink', 'Pur', 'ME']],
  ['Library', 'cta:40850', ['Blue', 'Red', 'ME']],
  ['Adams/Wabash', 'cta:40680', ['ME']],
  ['LaSalle/Van Buren', 'cta:40160', ['RI']],
])('the transfers at %s (%s) are %j', (_name, stopId, expectedRouteNames) => {
  const routes = findTransfers(catalog, catalog.getStop(stopId));

  expect(routes.map(({ shortName }) => shortName)).toEqual(expectedRouteNames);
});
