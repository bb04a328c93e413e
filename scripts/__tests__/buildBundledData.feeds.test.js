import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ALL_MODES } from '../../src/config/map.js';
import { toPoint } from '../../src/domain/map/features.js';
import { createPath, locateOnPath } from '../../src/domain/map/path.js';
import { findTappedStop } from '../../src/domain/map/systemStops.js';
import { createStopCatalog } from '../../src/domain/stops/stopCatalog.js';
import { findTransfers } from '../../src/domain/stops/transfers.js';
import { openArchive } from '../basemap/openArchive.js';
import { buildBundledData } from '../buildBundledData.js';
import { createTemporaryPaths, readTileAt } from './testSources.js';

const getPath = createTemporaryPaths();
const getSource = (name) => path.join(process.env.FEED_DATA_DIRECTORY, name);
const readJson = (fileName) => JSON.parse(readFileSync(getPath(fileName), 'utf8'));

let catalog;
let systemMap;
let archive;

beforeAll(async () => {
  await buildBundledData({
    ctaGtfsSource: getSource('gtfs/cta/full-size-partly-synthetic.zip'),
    metraGtfsSource: getSource('gtfs/metra/schedule-2026-12.zip'),
    basemapSources: ['geo/chicago.pmtiles', 'geo/chicago-region-z7-11.pmtiles'].map(getSource),
    outputDirectory: getPath(),
  });
  catalog = createStopCatalog(readJson('stopList.json'));
  systemMap = readJson('systemMap.json');
  archive = await openArchive(getPath('basemap.pmtiles'));
}, 300_000);

/** Returns the strand of a line that passes nearest to a station's marker, with its distance. */
function findNearestStrand({ strands }, stopId) {
  const point = toPoint(systemMap.stations[stopId].coordinate);
  return strands
    .map(({ offset, coordinates }) => ({
      offset,
      ...locateOnPath(createPath(coordinates.map(toPoint)), point),
    }))
    .sort((first, second) => first.offsetMeters - second.offsetMeters)[0];
}

function tapStation(stopId) {
  const tap = { ...toPoint(systemMap.stations[stopId].coordinate), zoom: 14 };
  return findTappedStop(catalog, tap, { modes: ALL_MODES, isStepFreeOnly: false });
}

test('the basemap is 20 MB or less', () => {
  expect(statSync(getPath('basemap.pmtiles')).size).toBeLessThanOrEqual(20_000_000);
});

test('real tiles ask for the OpenStreetMap credit', () => {
  expect(readJson('basemap.json')).toEqual({ usesOpenStreetMap: true });
});

test.each([7, 10, 12, 14])(
  'every Metra station has a road in its tile at zoom %i',
  async (zoom) => {
    const namesWithoutRoads = [];
    for (const station of catalog.stations.filter(({ mode }) => mode === 'commuter')) {
      if (!(await readTileAt(archive, station, zoom)).roads) namesWithoutRoads.push(station.name);
    }

    expect(namesWithoutRoads).toEqual([]);
  },
);

test('the lake is drawn beside Kenosha, where no source has a detailed tile', async () => {
  expect((await readTileAt(archive, { lat: 42.586, lon: -87.805 }, 14)).water).toBeDefined();
});

test('every route of the stop list has a line', () => {
  const routeIds = [...systemMap.railLines, ...systemMap.busLines].map(({ routeId }) => routeId);

  expect(routeIds.sort()).toEqual(catalog.routes.map(({ id }) => id).sort());
});

test('every station lies on each of its lines', () => {
  const strayStopIds = systemMap.railLines.flatMap((line) =>
    line.stationIds.filter((stopId) => findNearestStrand(line, stopId).offsetMeters > 150),
  );

  expect(strayStopIds).toEqual([]);
});

test.each([
  ['Clark/Lake', 'cta:40380', 6],
  ['Adams/Wabash', 'cta:40680', 5],
  ['Quincy', 'cta:40040', 4],
  ['Fullerton', 'cta:41220', 3],
])('the lines at %s run side by side, one strand each', (_name, stopId, lineCount) => {
  expect(catalog.getStop(stopId).routeIds).toHaveLength(lineCount);
  expect(systemMap.stations[stopId].strandCount).toBe(lineCount);
});

test('a tap on Clark/Lake gives its six lines and transfers to buses', () => {
  const station = tapStation('cta:40380');

  expect(station.routeIds).toHaveLength(6);
  expect(findTransfers(catalog, station).map(({ shortName }) => shortName)).toEqual(
    expect.arrayContaining(['22', '24', '134', '156']),
  );
});

test('a tap on Union Station gives transfers to the L at Clinton and Quincy', () => {
  const transfers = findTransfers(catalog, tapStation('metra:CUS')).filter(
    ({ mode }) => mode === 'rail',
  );

  expect(transfers.map(({ id }) => id).sort()).toEqual([
    'cta:Blue',
    'cta:Brn',
    'cta:Org',
    'cta:P',
    'cta:Pink',
  ]);
});
