import path from 'node:path';
import { importTimetable } from '../../../server/timetable/importTimetable.js';
import { findStepFreeAlternatives } from '../../../src/domain/stepFree.js';
import { createStopCatalog } from '../../../src/domain/stopCatalog.js';
import {
  findCloseStops,
  findTransfers,
  L_STATION_IDS_BY_METRA_ID,
} from '../../../src/domain/transfers.js';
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

test.each(Object.entries(L_STATION_IDS_BY_METRA_ID))(
  '%s is within 500 m of %j',
  (metraStopId, stationIds) => {
    const closeStopIds = findCloseStops(catalog, catalog.getStop(metraStopId))
      .filter(({ distanceMeters }) => distanceMeters < MAX_PAIR_DISTANCE_METERS)
      .map(({ stop }) => stop.id);

    expect(closeStopIds).toEqual(expect.arrayContaining(stationIds));
  },
);

test('the alternatives to Western on the Brown Line are its neighbors', () => {
  const alternatives = findStepFreeAlternatives({
    catalog,
    stop: catalog.getStop('cta:41480'),
    outages: new Map(),
  });

  expect(alternatives.map(({ name }) => name)).toEqual(['Rockwell', 'Damen']);
});

test('Lake on the Red Line has transfers to the Blue Line, the Loop and Metra Electric', () => {
  const routes = findTransfers(catalog, catalog.getStop('cta:41660'));

  expect(routes.map(({ shortName }) => shortName)).toEqual([
    'Blue',
    'Brn',
    'Grn',
    'Org',
    'Pink',
    'Pur',
    'ME',
  ]);
});
